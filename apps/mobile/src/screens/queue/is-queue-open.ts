import type { Queue } from '@pare/contracts';
import { getEngine } from '../../stores/engine-store';

/** Copies that are neither saved nor discarded. They use space and keep their sources reserved. */
export function countUnsavedCopies(queue: Queue): number {
  const counts = getEngine().queues.getQueueSummary(queue.id)?.countByState;
  return counts ? counts.encoded + counts.saving : 0;
}

/** The queue has work left, for Pare or for the user. */
export function isQueueOpen(queue: Queue): boolean {
  return queue.state !== 'finished' || countUnsavedCopies(queue) > 0;
}
