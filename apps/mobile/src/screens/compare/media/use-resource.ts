import { useEffect, useState } from 'react';

type Loader<Value> = (signal: AbortSignal) => Promise<Value>;

/**
 * The result of the current `loader`, or `null` while it runs. Its signal aborts when `loader`
 * changes or the component unmounts. Both arguments must be memoised.
 */
export function useResource<Value>(
  loader: Loader<Value>,
  onError: (error: unknown) => void,
): Value | null {
  const [result, setResult] = useState<{ loader: Loader<Value>; value: Value } | null>(null);
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    loader(signal).then(
      (value) => {
        if (!signal.aborted) setResult({ loader, value });
      },
      (error: unknown) => {
        if (!signal.aborted) onError(error);
      },
    );
    return () => controller.abort();
  }, [loader, onError]);
  return result?.loader === loader ? result.value : null;
}
