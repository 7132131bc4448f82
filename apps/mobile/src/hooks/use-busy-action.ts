import { useState } from 'react';
import { runAction } from '../stores/toast-store';

/** `runAction` with a flag that is set until the action settles. */
export function useBusyAction(): [isBusy: boolean, run: (action: Promise<unknown>) => void] {
  const [isBusy, setIsBusy] = useState(false);
  function runBusyAction(action: Promise<unknown>): void {
    setIsBusy(true);
    runAction(action.finally(() => setIsBusy(false)));
  }
  return [isBusy, runBusyAction];
}
