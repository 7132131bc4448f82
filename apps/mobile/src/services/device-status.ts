import { createEmitter, type Device, type DeviceStatus } from '@pare/contracts';
import type { NetInfoState } from '@react-native-community/netinfo';
import type { ServiceContext } from './service-context';

export function createStatusMonitor({
  netInfo,
  foreground,
}: ServiceContext): Pick<Device, 'subscribe' | 'getStatus'> {
  const changes = createEmitter<DeviceStatus>();
  let status: DeviceStatus = { isOnline: true, isForeground: foreground.isForeground() };

  function setStatus(next: DeviceStatus): void {
    if (next.isOnline === status.isOnline && next.isForeground === status.isForeground) return;
    status = next;
    changes.emit(status);
  }

  /** An unknown connection counts as online: the download then reports what is true. */
  function applyConnection({ isConnected }: NetInfoState): void {
    setStatus({ ...status, isOnline: isConnected !== false });
  }

  async function refreshStatus(): Promise<DeviceStatus> {
    const connection = await netInfo.refresh().catch(() => null);
    if (connection) applyConnection(connection);
    return status;
  }

  // Must precede every other netinfo call. By default it polls a Google host on iOS.
  netInfo.configure({ reachabilityShouldRun: () => false });
  netInfo.addEventListener(applyConnection);
  foreground.subscribe(() => {
    setStatus({ ...status, isForeground: foreground.isForeground() });
    // iOS delivers no network events to a suspended app.
    if (status.isForeground) void refreshStatus();
  });

  return { subscribe: changes.subscribe, getStatus: refreshStatus };
}
