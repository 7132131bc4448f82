import type { Queue } from '@pare/contracts';

export type QueueStatus = Pick<Queue, 'state' | 'pauseReason'>;

export const RUNNING: QueueStatus = { state: 'running', pauseReason: null };
export const PAUSED_BY_USER: QueueStatus = { state: 'paused', pauseReason: 'user' };
export const FINISHED: QueueStatus = { state: 'finished', pauseReason: null };

interface QueueConditions {
  hasPendingJobs: boolean;
  isSaving: boolean;
  hasAccess: boolean;
  isForeground: boolean;
}

/** The status that follows from a queue's jobs and the system, without an action of the user's. */
export function getNextStatus(status: QueueStatus, conditions: QueueConditions): QueueStatus {
  const { hasPendingJobs, isSaving, hasAccess, isForeground } = conditions;
  const { state, pauseReason } = status;
  const isActive = state === 'running' || pauseReason === 'background' || pauseReason === 'access';

  if (isActive && !hasAccess) return { state: 'paused', pauseReason: 'access' };
  if (!hasPendingJobs) return isSaving ? status : FINISHED;
  // A job has come back, as when its output went missing.
  if (state === 'finished') return PAUSED_BY_USER;
  if (!isActive) return status;
  return isForeground ? RUNNING : { state: 'paused', pauseReason: 'background' };
}
