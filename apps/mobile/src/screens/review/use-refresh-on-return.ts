import { useEffect } from 'react';
import { getRuntime } from '../../stores/engine-store';

/** Calls `refresh` when the app returns to the foreground and when library access changes. */
export function useRefreshOnReturn(refresh: () => void): void {
  useEffect(() => {
    const { engine, services } = getRuntime();
    let wasForeground = true;
    const subscriptions = [
      engine.access.subscribe(refresh),
      services.device.subscribe(({ isForeground }) => {
        if (isForeground && !wasForeground) {
          refresh();
        }
        wasForeground = isForeground;
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [refresh]);
}
