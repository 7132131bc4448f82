import {
  type AssetSnapshot,
  type CreateQueueRequest,
  type CreateQueueResult,
  type Estimator,
  type Job,
  type LibraryIndex,
  LIMITS,
  PareError,
} from '@pare/contracts';
import * as v from 'valibot';

import type { EngineContext } from '../engine/context';
import type { Ledger } from '../ledger';
import { presetSchema } from '../presets';
import { isCopyFileName } from '../saving';
import { mapBatches } from '../utils';
import { QueueModel } from './queue-model';
import type { QueueRegistry } from './queue-registry';
import type { JobRecord } from './records';

const ASSETS_PER_BATCH = 200;

export interface CreateQueueDependencies {
  registry: QueueRegistry;
  ledger: Ledger;
  libraryIndex: LibraryIndex;
  estimator: Estimator;
}

type Source = Pick<AssetSnapshot, 'details' | 'thumbnailUri'>;

/** Asks the library only about assets that the index has no details of. Leaves out absent ones. */
async function loadSources(
  { services }: EngineContext,
  libraryIndex: LibraryIndex,
  assetIds: string[],
): Promise<Source[]> {
  const sources = new Map<string, Source>();
  for (const assetId of assetIds) {
    const item = libraryIndex.getItem(assetId);
    if (item?.details) {
      sources.set(assetId, { details: item.details, thumbnailUri: item.asset.thumbnailUri });
    }
  }
  const uncachedIds = assetIds.filter((assetId) => !sources.has(assetId));
  const lookups = uncachedIds.length > 0 ? await services.library.lookUpAssets(uncachedIds) : [];
  for (const lookup of lookups) {
    if (lookup.presence === 'present') sources.set(lookup.id, lookup.snapshot);
  }
  return assetIds.flatMap((assetId) => sources.get(assetId) ?? []);
}

function createJob(
  id: string,
  queueId: string,
  { details, thumbnailUri }: Source,
  estimatedOutputBytes: number | null,
): Job {
  return {
    id,
    queueId,
    sourceAssetId: details.id,
    sourceFileName: details.fileName,
    sourceThumbnailUri: thumbnailUri,
    mediaKind: details.kind,
    sourceBytes: details.bytes,
    sourceIsCloudOnly: details.isCloudOnly,
    sourceFingerprint: null,
    isHdr: details.flags.isHdr === 'yes',
    hasGainMap: details.flags.hasGainMap === 'yes',
    state: 'queued',
    estimatedOutputBytes,
    tempOutputPath: null,
    outputBytes: null,
    report: null,
    savedAssetId: null,
    skipReason: null,
    error: null,
    errorDetail: null,
    mismatchedProperties: [],
    compareClipStartSec: 0,
  };
}

export async function createQueue(
  context: EngineContext,
  { registry, ledger, libraryIndex, estimator }: CreateQueueDependencies,
  request: CreateQueueRequest,
): Promise<CreateQueueResult> {
  const assetIds = [...new Set(request.assetIds)];
  if (assetIds.length > LIMITS.maxJobsPerQueue) {
    const message = `assetIds has ${assetIds.length} items; the limit is ${LIMITS.maxJobsPerQueue}`;
    throw new PareError('too-many-jobs', message);
  }
  if (!context.system.hasAccess()) {
    throw new PareError('access-denied', 'A queue cannot be created without library access');
  }
  const model = new QueueModel({
    id: context.createId(),
    createdAt: new Date(context.now()).toISOString(),
    presetSnapshot: v.parse(presetSchema, request.preset),
    state: 'draft',
    pauseReason: null,
    autoSave: false,
  });

  function estimateOutputBytes({ details }: Source): number | null {
    const item = libraryIndex.getItem(details.id);
    return item ? estimator.estimateItem(item, request.preset).outputBytes : null;
  }

  await ledger.load();
  let sortIndex = 0;
  const records = await mapBatches(assetIds, ASSETS_PER_BATCH, async (batch) =>
    (await loadSources(context, libraryIndex, batch)).map((source): JobRecord => ({
      job: createJob(context.createId(), model.id, source, estimateOutputBytes(source)),
      sortIndex: sortIndex++,
      knownCopyCount: ledger.getCopyJobIds(source.details.id).length,
      crashCount: 0,
      output: null,
      saveIntent: null,
    })),
  );

  // Nothing is awaited from here to `addQueue`, so two requests cannot both take a source.
  const idleRecords = records.filter(({ job }) => !registry.hasLiveJob(job.sourceAssetId));
  const newRecords = idleRecords.filter(
    ({ job }) =>
      request.compressAgain ||
      !(libraryIndex.isCompressed(job.sourceAssetId) || isCopyFileName(job.sourceFileName)),
  );
  if (newRecords.length > 0) registry.addQueue(model, newRecords);
  await context.writes.tryFlush();

  return {
    queueId: newRecords.length > 0 ? model.id : null,
    alreadyCompressedCount: idleRecords.length - newRecords.length,
    alreadyQueuedCount: records.length - idleRecords.length,
    missingCount: assetIds.length - records.length,
  };
}
