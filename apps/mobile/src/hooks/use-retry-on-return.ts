import { useEffect, useRef } from 'react';
import { useIsForeground } from './use-is-foreground';

/**
 * Retries a failure once after each return to the foreground. The systems take decoders away from
 * an app in the background, and the resulting error can arrive before or after the return.
 */
export function useRetryOnReturn(hasFailed: boolean, onRetry: () => void): void {
  const isForeground = useIsForeground();
  const canRetryRef = useRef(false);

  useEffect(() => {
    if (!isForeground) {
      canRetryRef.current = true;
    } else if (hasFailed && canRetryRef.current) {
      canRetryRef.current = false;
      onRetry();
    }
  }, [hasFailed, isForeground, onRetry]);
}
