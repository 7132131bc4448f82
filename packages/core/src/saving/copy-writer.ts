import { APP_ALBUM_TITLE, type AssetSnapshot, type Job, PareError } from '@pare/contracts';

import { createFailureLogger } from '../diagnostics';
import type { EngineContext } from '../engine/context';
import { readWorkFileSize } from '../engine/work-files';
import { isSameFingerprint, toWritableAttributes } from '../ledger';
import type { JobRecord, SaveIntent } from '../queue/records';
import { createCopyFileName, createCopyToken } from './copy-file-name';

/** Also `false` for a file that a power cut has truncated. */
export async function hasOutputFile({ services }: EngineContext, job: Job): Promise<boolean> {
  if (job.tempOutputPath === null) return false;
  return (await readWorkFileSize(services.files, job.tempOutputPath)) === job.outputBytes;
}

async function ensureAppAlbum({ services, settings, log }: EngineContext): Promise<string | null> {
  const knownId = settings.getSettings().albumId;
  const albumId = await services.library.ensureAlbum(knownId, APP_ALBUM_TITLE);
  if (albumId !== null && albumId !== knownId) {
    // Without the id, the next save finds the album by its title.
    await settings.setAlbumId(albumId).catch(createFailureLogger(log, 'store-write-failed'));
  }
  return albumId;
}

/** `null` means that none of these assets exists. It rejects when the library cannot tell. */
async function lookUpCopy(
  { services }: EngineContext,
  assetIds: string[],
): Promise<AssetSnapshot | null> {
  const lookups = assetIds.length > 0 ? await services.library.lookUpAssets(assetIds) : [];
  const copy = lookups.find((lookup) => lookup.presence === 'present');
  if (!copy && lookups.some((lookup) => lookup.presence === 'unknown')) {
    throw new PareError('access-denied', "The copy's presence is unknown");
  }
  return copy?.snapshot ?? null;
}

/** `null` means that the intent's save did not happen. It rejects when the library cannot tell. */
export async function findCopy(
  context: EngineContext,
  { token, capturedAtMs, needsFullAccess }: SaveIntent,
): Promise<AssetSnapshot | null> {
  const { library } = context.services;
  const canSeeCopy = !needsFullAccess || (await library.getAccess()) === 'granted';
  const copy = await lookUpCopy(context, await library.findAssetsByToken(token, capturedAtMs));
  if (!copy && !canSeeCopy) {
    throw new PareError('access-denied', 'Only full access can tell whether the copy was saved');
  }
  return copy;
}

/** Saves the job's output as a new asset. `storeIntent` resolves before the library is called. */
export async function writeCopy(
  context: EngineContext,
  { job, output }: JobRecord,
  storeIntent: (intent: SaveIntent) => Promise<void>,
): Promise<{ intent: SaveIntent; copy: AssetSnapshot }> {
  const { library } = context.services;
  const { sourceAssetId, sourceFingerprint, tempOutputPath, report } = job;
  const isComplete = output && report && sourceFingerprint && tempOutputPath;
  if (!isComplete || !(await hasOutputFile(context, job))) {
    throw new PareError('file-missing', "The job's output is missing");
  }

  const [source] = await library.lookUpAssets([sourceAssetId]);
  if (source.presence === 'unknown') {
    throw new PareError('access-denied', "The source's presence is unknown");
  }
  // A missing source is no obstacle: its output may be all that is left of it.
  const snapshot = source.presence === 'present' ? source.snapshot : null;
  if (snapshot && !isSameFingerprint(snapshot.fingerprint, sourceFingerprint)) {
    throw new PareError('source-changed', "The source's fingerprint changed after it was read");
  }
  const attributes = snapshot
    ? toWritableAttributes(snapshot.attributes, output.attributes)
    : output.attributes;

  const appAlbumId = await ensureAppAlbum(context);
  const intent: SaveIntent = {
    token: createCopyToken(sourceAssetId, job.id),
    capturedAtMs: attributes.capturedAtMs,
    needsFullAccess: context.system.access.getAccess() === 'granted',
    isInAppAlbum: appAlbumId !== null,
    original: {
      assetId: sourceAssetId,
      fileName: job.sourceFileName,
      bytes: job.sourceBytes,
      thumbnailUri: job.sourceThumbnailUri,
      fingerprint: sourceFingerprint,
    },
    report,
    outputDigest: output.digest,
  };
  await storeIntent(intent);

  const assetId = await library.saveAsset({
    workPath: tempOutputPath,
    fileName: createCopyFileName(job.sourceFileName, intent.token, tempOutputPath),
    mediaType: report.output.durationSec === null ? 'image' : 'video',
    appAlbumId,
    attributes,
  });
  const copy = await lookUpCopy(context, [assetId]);
  if (!copy) throw new PareError('save-failed', 'The saved asset is missing');
  return { intent, copy };
}
