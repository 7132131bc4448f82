import {
  type AccessService,
  createEmitter,
  type DeviceStatus,
  type DiagnosticsLog,
  type LibraryAccess,
  type Services,
  type Subscribable,
} from '@pare/contracts';

import { logFailure } from '../diagnostics';

/** The latest library access and device status. Notifies after a change of the status. */
export interface SystemMonitor extends Subscribable {
  access: AccessService;
  hasAccess(): boolean;
  getStatus(): DeviceStatus;
  /** `null` when the system cannot tell or the query fails. */
  readFreeBytes(): Promise<number | null>;
  /** Asks the system again, because a failure can arrive before the event that explains it. */
  refresh(): Promise<void>;
  dispose(): void;
}

export async function createSystemMonitor(
  { library, device }: Services,
  log: DiagnosticsLog,
): Promise<SystemMonitor> {
  const accessEmitter = createEmitter();
  const statusEmitter = createEmitter();
  const logQueryFailure = logFailure(log, 'system-query-failed');
  let [access, status] = await Promise.all([library.getAccess(), device.getStatus()]);

  function setAccess(nextAccess: LibraryAccess): void {
    if (nextAccess === access) return;
    access = nextAccess;
    log.recordEvent('access-changed', { access });
    accessEmitter.emit();
  }

  function setStatus(nextStatus: DeviceStatus): void {
    const { isForeground, isOnline } = nextStatus;
    if (isForeground === status.isForeground && isOnline === status.isOnline) return;
    // Android sends no event when the user changes access in the system's settings.
    if (isForeground && !status.isForeground) refreshAccess().catch(logQueryFailure);
    status = nextStatus;
    statusEmitter.emit();
  }

  // An event that arrives during a query is newer than the query's answer.
  async function refreshAccess(): Promise<void> {
    const accessBefore = access;
    const answer = await library.getAccess();
    if (access === accessBefore) setAccess(answer);
  }

  async function refreshStatus(): Promise<void> {
    const statusBefore = status;
    const answer = await device.getStatus();
    if (status === statusBefore) setStatus(answer);
  }

  const unsubscribeFromDevice = device.subscribe(setStatus);
  const unsubscribeFromLibrary = library.subscribe((event) => {
    if (event.type === 'access-changed') setAccess(event.access);
  });

  return {
    access: {
      subscribe: accessEmitter.subscribe,
      getAccess: () => access,
      requestAccess: async () => setAccess(await library.requestAccess()),
    },
    subscribe: statusEmitter.subscribe,
    hasAccess: () => access === 'granted' || access === 'limited',
    getStatus: () => status,
    readFreeBytes: () => device.getFreeBytes().catch(() => null),
    async refresh() {
      await Promise.all([refreshAccess(), refreshStatus()]).catch(logQueryFailure);
    },
    dispose() {
      unsubscribeFromDevice();
      unsubscribeFromLibrary();
    },
  };
}
