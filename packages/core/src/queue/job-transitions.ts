import type { JobState } from '@pare/contracts';

/** Every allowed transition of a job. `docs/architecture/state-machine.md` has the causes. */
const JOB_TRANSITIONS: Record<JobState, readonly JobState[]> = {
  queued: ['fetching', 'encoding', 'cancelled', 'failed'],
  fetching: ['encoding', 'paused', 'cancelled', 'failed'],
  encoding: ['encoded', 'paused', 'cancelled', 'skipped', 'failed'],
  paused: ['fetching', 'encoding', 'cancelled', 'failed'],
  encoded: ['saving', 'discarded', 'queued'],
  saving: ['saved', 'encoded', 'discarded', 'queued', 'failed'],
  failed: ['queued', 'cancelled'],
  saved: [],
  discarded: [],
  cancelled: [],
  skipped: [],
};

/** A run is in progress. */
export const RUNNING_STATES: readonly JobState[] = ['fetching', 'encoding'];

/** The job has no output yet. */
export const REMAINING_STATES: readonly JobState[] = ['queued', ...RUNNING_STATES, 'paused'];

/** The job may still produce a copy without the user asking again. */
export const LIVE_STATES: readonly JobState[] = [...REMAINING_STATES, 'encoded', 'saving'];

export function canTransition(from: JobState, to: JobState): boolean {
  return JOB_TRANSITIONS[from].includes(to);
}
