import type { Engine, Job, Preset } from '@pare/contracts';

/** A smaller picture is a format test file, whose size is mostly headers. */
const MIN_PIXEL_COUNT = 1_000_000;

function formatPercent(fraction: number): string {
  return `${(fraction * 100).toFixed(1)}%`;
}

function isMeasurablePhoto({ mediaKind, report }: Job): boolean {
  const { width = 0, height = 0 } = report?.source.displaySize ?? {};
  return mediaKind !== 'video' && width * height >= MIN_PIXEL_COUNT;
}

function describeErrors({ estimator, libraryIndex }: Engine, jobs: Job[], preset: Preset): string {
  const items = jobs.map((job) => libraryIndex.getItem(job.sourceAssetId)!);
  const errors = items
    .map(
      (item, index) => estimator.estimateItem(item, preset).outputBytes! / jobs[index].outputBytes!,
    )
    .map((ratio) => Math.abs(ratio - 1))
    .sort((first, second) => first - second);
  const totalBytes = jobs.reduce((sum, job) => sum + job.outputBytes!, 0);
  const totalError = estimator.estimateSelection(items, preset).outputBytes / totalBytes - 1;
  return `median ${formatPercent(errors[errors.length >> 1])}, total ${formatPercent(totalError)}`;
}

/** Lines that say how far the estimates of Settings are from the copies that `jobs` made. */
export async function measureEstimates(
  engine: Engine,
  jobs: Job[],
  preset: Preset,
): Promise<string[]> {
  const { estimator, libraryIndex } = engine;
  const { signal } = new AbortController();
  const photoJobs = jobs.filter(isMeasurablePhoto);
  const groups = Object.entries({
    photos: photoJobs.filter((job) => job.mediaKind !== 'png'),
    PNGs: photoJobs.filter((job) => job.mediaKind === 'png'),
  }).filter(([, groupJobs]) => groupJobs.length > 0);
  const describeGroups = (stage: string) =>
    groups.map(
      ([name, groupJobs]) =>
        `Estimate error, ${groupJobs.length} ${name}, ${stage}: ${describeErrors(engine, groupJobs, preset)}`,
    );

  const assetIds = photoJobs.map((job) => job.sourceAssetId);
  await libraryIndex.load();
  await libraryIndex.inspectItems(assetIds, signal);
  const formulaLines = describeGroups('formula');
  await estimator.calibrate(
    assetIds.map((assetId) => libraryIndex.getItem(assetId)!),
    preset,
    signal,
  );
  return [...formulaLines, ...describeGroups('calibrated')];
}
