import type { DiagnosticsLog } from '@pare/contracts';
import { createTimeSlicer } from '@pare/formats';
import pLimit from 'p-limit';

/**
 * Applies idempotent writes strictly in order. A write that fails stays at the head and is tried
 * again by the next flush, so the store always holds a state that a crash could also have left.
 */
export class WriteQueue {
  private readonly pendingWrites = new Set<{ write(): Promise<void> }>();
  private readonly runExclusive = pLimit(1);

  constructor(private readonly log: Pick<DiagnosticsLog, 'recordEvent'>) {}

  get isEmpty(): boolean {
    return this.pendingWrites.size === 0;
  }

  enqueue(write: () => Promise<void>): void {
    this.pendingWrites.add({ write });
  }

  /** Resolves once every write enqueued so far is stored. For an intent, which must be. */
  flush(): Promise<void> {
    return this.runExclusive(async () => {
      const slicer = createTimeSlicer();
      for (const pending of this.pendingWrites) {
        if (slicer.isSliceOver()) await slicer.yieldToEventLoop();
        await pending.write();
        this.pendingWrites.delete(pending);
      }
    });
  }

  /** Like `flush`, but logs a failure. For changes that launch recovery can do without. */
  async tryFlush(): Promise<void> {
    await this.flush().catch(() => this.log.recordEvent('store-write-failed'));
  }
}
