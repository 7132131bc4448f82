import { type CancellationSignal, throwIfCancelled } from '@pare/contracts';

/**
 * A JavaScript thread that is blocked for 50 ms shows as lag, and the slices of concurrent loops run
 * back to back. Indexing, a view and the survey make three.
 */
const SLICE_DURATION_MS = 12;

export interface TimeSlicer {
  isSliceOver(): boolean;
  /** Lets the event loop run, then starts a new slice. Rejects with `cancelled` once aborted. */
  yieldToEventLoop(): Promise<void>;
}

/** For long loops: `if (slicer.isSliceOver()) await slicer.yieldToEventLoop();` */
export function createTimeSlicer(signal?: CancellationSignal): TimeSlicer {
  let sliceEndMs = performance.now() + SLICE_DURATION_MS;
  return {
    isSliceOver: () => performance.now() >= sliceEndMs,
    async yieldToEventLoop() {
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      throwIfCancelled(signal);
      sliceEndMs = performance.now() + SLICE_DURATION_MS;
    },
  };
}
