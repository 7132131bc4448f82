import { PareError } from './errors';

/** The part of `AbortSignal` that both Hermes and Node implement. */
export interface CancellationSignal {
  readonly aborted: boolean;
  addEventListener(type: 'abort', listener: () => void): void;
  removeEventListener(type: 'abort', listener: () => void): void;
}

export function throwIfCancelled(signal: CancellationSignal | undefined): void {
  if (signal?.aborted) {
    throw new PareError('cancelled', 'The operation was cancelled');
  }
}
