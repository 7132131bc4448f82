import pLimit from 'p-limit';

/**
 * Applies idempotent writes strictly in order. A write that fails stays at the head and is tried
 * again by the next flush, so the store always holds a state that a crash could also have left.
 */
export class WriteQueue {
  private readonly pendingWrites: (() => Promise<void>)[] = [];
  private readonly runExclusive = pLimit(1);

  enqueue(write: () => Promise<void>): void {
    this.pendingWrites.push(write);
  }

  /** Resolves once every write enqueued so far is stored. */
  flush(): Promise<void> {
    return this.runExclusive(async () => {
      while (this.pendingWrites.length > 0) {
        await this.pendingWrites[0]();
        this.pendingWrites.shift();
      }
    });
  }
}
