import {
  getErrorCode,
  getErrorMessage,
  PareError,
  type Engine,
  type Job,
  type Loss,
  type Preset,
} from '@pare/contracts';
import { createMediaPipeline, getLosses, getOpenedFacts } from '@pare/core';
import type { Sandbox } from '../services';

export interface PlannedJob extends Job {
  /** What the copy of an eligible source would lack. */
  plannedLosses?: Loss[];
}

/** The jobs of a new queue as they would be just before encoding. The queue is not started. */
export async function planAssets(
  sandbox: Sandbox,
  { queues, capabilities }: Engine,
  assetIds: string[],
  preset: Preset,
): Promise<PlannedJob[]> {
  const pipeline = createMediaPipeline(sandbox.services, capabilities);

  async function planJob(job: Job): Promise<PlannedJob> {
    try {
      const [lookup] = await sandbox.services.library.lookUpAssets([job.sourceAssetId]);
      if (lookup.presence !== 'present') {
        throw new PareError('asset-missing', `The source's presence is ${lookup.presence}`);
      }
      const source = { uri: sandbox.getAssetUri(lookup.id), snapshot: lookup.snapshot };
      const outcome = await pipeline.planWork(source, preset);
      if (outcome.status === 'skipped') {
        return { ...job, state: 'skipped', skipReason: outcome.reason };
      }
      const facts = getOpenedFacts(lookup.snapshot, outcome.work.plan.source, 'unknown');
      return { ...job, plannedLosses: getLosses(facts, outcome.work.preset, capabilities) };
    } catch (error) {
      return {
        ...job,
        state: 'failed',
        error: getErrorCode(error),
        errorDetail: getErrorMessage(error),
      };
    }
  }

  const { queueId } = await queues.createQueue({ assetIds, preset, compressAgain: true });
  const plannedJobs: PlannedJob[] = [];
  for (const job of queueId === null ? [] : queues.getQueueJobs(queueId)) {
    plannedJobs.push(await planJob(job));
  }
  return plannedJobs;
}
