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

export function canTransition(from: JobState, to: JobState): boolean {
  return JOB_TRANSITIONS[from].includes(to);
}
