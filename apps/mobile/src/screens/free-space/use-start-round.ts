import { t } from 'i18next';
import { useBusyAction } from '../../hooks/use-busy-action';
import { getRuntime } from '../../stores/engine-store';
import { showToast } from '../../stores/toast-store';

async function handleStartResult(hasStarted: boolean): Promise<void> {
  if (hasStarted) {
    await getRuntime().services.device.requestNotificationPermission();
  } else {
    showToast(t('freeSpace:notices.roundEmpty'));
  }
}

export function useStartRound(): [isStarting: boolean, run: (start: Promise<boolean>) => void] {
  const [isStarting, runBusyAction] = useBusyAction();
  return [isStarting, (start) => runBusyAction(start.then(handleStartResult))];
}
