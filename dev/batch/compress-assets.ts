import type { Engine, Job, Preset } from '@pare/contracts';

/** Runs one queue to its end and saves every encoded job. Resolves in the order of `assetIds`. */
export async function compressAssets(
  { queues }: Engine,
  assetIds: string[],
  preset: Preset,
): Promise<Job[]> {
  const { queueId } = await queues.createQueue({ assetIds, preset, compressAgain: true });
  if (queueId === null) {
    return [];
  }
  await queues.startQueue(queueId, { autoSave: true });
  await queues.waitUntilIdle();
  // Auto-save leaves the copies that save little or score low.
  for (const job of queues.getQueueJobs(queueId).filter(({ state }) => state === 'encoded')) {
    // A job that cannot be saved keeps its error, and must not stop the others.
    await queues.saveJob(job.id).catch(() => {});
  }
  const jobsByAssetId = new Map(
    queues.getQueueJobs(queueId).map((job) => [job.sourceAssetId, job]),
  );
  return assetIds.flatMap((assetId) => jobsByAssetId.get(assetId) ?? []);
}
