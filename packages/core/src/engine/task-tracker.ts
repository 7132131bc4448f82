import type { DiagnosticsLog } from '@pare/contracts';

import { createFailureLogger } from '../diagnostics';

/** Tracks background work, so that it can be awaited and no failure is lost. */
export class TaskTracker {
  private readonly pendingTasks = new Set<Promise<unknown>>();

  constructor(private readonly log: DiagnosticsLog) {}

  get isIdle(): boolean {
    return this.pendingTasks.size === 0;
  }

  trackTask(task: Promise<unknown>, failureEvent: string): void {
    const trackedTask: Promise<unknown> = task
      .catch(createFailureLogger(this.log, failureEvent))
      .finally(() => this.pendingTasks.delete(trackedTask));
    this.pendingTasks.add(trackedTask);
  }

  async waitUntilIdle(): Promise<void> {
    while (!this.isIdle) await Promise.all([...this.pendingTasks]);
  }
}
