import { type CancellationSignal, throwIfCancelled } from '@pare/contracts';

/** Leaves room under the 50 ms after which a blocked JavaScript thread shows as lag. */
const SLICE_DURATION_MS = 24;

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
