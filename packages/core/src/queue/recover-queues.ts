import { type Job, PareError, RUNNING_STATES } from '@pare/contracts';

import type { EngineContext } from '../engine/context';
import { removeWorkFile } from '../engine/work-files';
import type { CopySaver } from '../saving/copy-saver';
import { MAX_CONSECUTIVE_CRASHES, REQUEUED, toErrorFields } from './job-rules';
import type { QueueRegistry } from './queue-registry';
import { PAUSED_BY_USER } from './queue-status';

/** Returns the error with which the job must stop, once it has crashed the app too often. */
function countCrash({ log }: EngineContext, registry: QueueRegistry, job: Job): PareError | null {
  const crashCount = registry.getJobRecord(job.id).crashCount + 1;
  registry.updateJob(job.id, {}, { crashCount });
  log.recordEvent('job-crashed', { state: job.state, mediaKind: job.mediaKind, crashCount });
  return crashCount < MAX_CONSECUTIVE_CRASHES
    ? null
    : new PareError(
        'repeated-crash',
        `The app crashed ${crashCount} consecutive times in this job`,
      );
}

/** Settles intents, requeues jobs, then removes orphan files, before any work file is used. */
export async function recoverQueues(
  context: EngineContext,
  registry: QueueRegistry,
  saver: CopySaver,
): Promise<void> {
  const models = registry.listOpenModels();
  const listJobs = (): Job[] => models.flatMap((model) => model.listJobs());
  // Listed first: the read-back of an adopted copy goes on in the background, and may download.
  const workPaths = new Set(await context.services.files.listWorkPaths());

  for (const job of listJobs()) {
    if (job.state !== 'saving') continue;
    await saver.settleJob(job.id, job.error === null ? countCrash(context, registry, job) : null);
  }

  for (const job of listJobs()) {
    if (RUNNING_STATES.includes(job.state)) {
      const hasCrashed = registry.getModelOfJob(job.id).queue.state === 'running';
      const error = hasCrashed ? countCrash(context, registry, job) : null;
      registry.updateJob(
        job.id,
        error ? { state: 'failed', ...toErrorFields(error) } : { state: 'paused' },
      );
    } else if (job.tempOutputPath !== null) {
      const hasOutput = workPaths.delete(job.tempOutputPath);
      if (!hasOutput && job.state === 'encoded') registry.updateJob(job.id, REQUEUED);
    }
  }
  for (const model of models) {
    if (model.queue.state === 'running') registry.updateQueue(model, PAUSED_BY_USER);
  }
  await context.writes.tryFlush();

  for (const orphanPath of workPaths) await removeWorkFile(context, orphanPath);
  if (workPaths.size > 0) context.log.recordEvent('orphans-swept', { fileCount: workPaths.size });
}
