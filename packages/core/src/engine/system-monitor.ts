import {
  type AccessService,
  createEmitter,
  type DeviceStatus,
  type DiagnosticsLog,
  hasLibraryAccess,
  type LibraryAccess,
  type Services,
  type Subscribable,
} from '@pare/contracts';

import { createFailureLogger } from '../diagnostics';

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

interface Observer<Value> {
  applyEvent(value: Value): void;
  runQuery(): Promise<void>;
}

/** Drops a query's answer if an event, or the answer to a later query, has arrived before it. */
function createObserver<Value>(
  queryValue: () => Promise<Value>,
  setValue: (value: Value) => void,
): Observer<Value> {
  let nextSequenceNumber = 0;
  let appliedSequenceNumber = -1;

  function applyValue(sequenceNumber: number, value: Value): void {
    if (sequenceNumber < appliedSequenceNumber) return;
    appliedSequenceNumber = sequenceNumber;
    setValue(value);
  }

  return {
    applyEvent: (value) => applyValue(nextSequenceNumber++, value),
    async runQuery() {
      const sequenceNumber = nextSequenceNumber++;
      applyValue(sequenceNumber, await queryValue());
    },
  };
}

export async function createSystemMonitor(
  { library, device }: Services,
  log: DiagnosticsLog,
): Promise<SystemMonitor> {
  const accessEmitter = createEmitter();
  const statusEmitter = createEmitter();
  const logQueryFailure = createFailureLogger(log, 'system-query-failed');
  let access: LibraryAccess = 'undetermined';
  let status: DeviceStatus = { isForeground: true, isOnline: true };

  const accessObserver = createObserver(() => library.getAccess(), setAccess);
  const statusObserver = createObserver(() => device.getStatus(), setStatus);
  const queryAll = (): Promise<unknown> =>
    Promise.all([accessObserver.runQuery(), statusObserver.runQuery()]);

  function setAccess(nextAccess: LibraryAccess): void {
    if (nextAccess === access) return;
    access = nextAccess;
    accessEmitter.emit();
  }

  function setStatus(nextStatus: DeviceStatus): void {
    const { isForeground, isOnline } = nextStatus;
    if (isForeground === status.isForeground && isOnline === status.isOnline) return;
    // Android sends no event when the user changes access in the system's settings.
    if (isForeground && !status.isForeground) accessObserver.runQuery().catch(logQueryFailure);
    status = nextStatus;
    statusEmitter.emit();
  }

  const subscriptions = [
    device.subscribe(statusObserver.applyEvent),
    library.subscribe((event) => {
      if (event.type === 'access-changed') accessObserver.applyEvent(event.access);
    }),
  ];
  const dispose = (): void => subscriptions.forEach((unsubscribe) => unsubscribe());
  try {
    await queryAll();
  } catch (error) {
    dispose();
    throw error;
  }
  accessEmitter.subscribe(() => log.recordEvent('access-changed', { access }));

  return {
    access: {
      subscribe: accessEmitter.subscribe,
      getAccess: () => access,
      requestAccess: () => library.requestAccess().then(accessObserver.applyEvent),
    },
    subscribe: statusEmitter.subscribe,
    hasAccess: () => hasLibraryAccess(access),
    getStatus: () => status,
    readFreeBytes: () => device.getFreeBytes().catch(() => null),
    async refresh() {
      await queryAll().catch(logQueryFailure);
    },
    dispose,
  };
}
