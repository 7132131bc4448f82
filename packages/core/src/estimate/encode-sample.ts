import {
  type CancellationSignal,
  FREE_SPACE_RESERVE_BYTES,
  type MediaPipeline,
  type OpenAsset,
  PareError,
  type PipelineSource,
  type Preset,
  type Services,
} from '@pare/contracts';

export interface SampleDependencies {
  services: Services;
  pipeline: MediaPipeline;
  openAsset: OpenAsset;
  createId: () => string;
}

async function encodeSource(
  { services, pipeline, createId }: SampleDependencies,
  source: PipelineSource,
  preset: Preset,
  signal: CancellationSignal,
): Promise<number | null> {
  const planned = await pipeline.planWork(source, { ...preset, targetCoversPhotos: false });
  if (planned.status === 'skipped' || planned.work.plan.type === 'video') {
    return null;
  }
  const freeBytes = (await services.device.getFreeBytes()) ?? Infinity;
  if (freeBytes < planned.work.estimatedOutputBytes + FREE_SPACE_RESERVE_BYTES) {
    return null;
  }
  const context = { runId: createId(), signal, onProgress: () => {} };
  const outcome = await pipeline.encodeWork(planned.work, context);
  if (outcome.status === 'rejected') {
    return null;
  }
  await services.files.remove(outcome.output.workPath);
  return outcome.output.bytes;
}

/** The size of a local photo's copy before any size target, or `null` if it gives no copy. */
export async function encodeSample(
  dependencies: SampleDependencies,
  assetId: string,
  preset: Preset,
  signal: CancellationSignal,
): Promise<number | null> {
  try {
    const [lookup] = await dependencies.services.library.lookUpAssets([assetId]);
    if (lookup.presence !== 'present') {
      return null;
    }
    const file = await dependencies.openAsset(assetId, { allowDownload: false, signal });
    const source = { uri: file.uri, snapshot: lookup.snapshot };
    return await encodeSource(dependencies, source, preset, signal).finally(() => file.close());
  } catch (error) {
    // The estimate stands without this sample, and the item's own job will report its fault.
    if (error instanceof PareError) return null;
    throw error;
  }
}
