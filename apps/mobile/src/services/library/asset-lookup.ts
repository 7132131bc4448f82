import type { AssetAttributes, AssetLookup, AssetSnapshot, LibraryAccess } from '@pare/contracts';
import { inspectUri } from '@pare/core';
import { toEpochMs } from '@pare/formats';
import { type AssetRecord, parseNativeError } from '@pare/native-media';
import { toGeoLocation } from '../coordinates';
import type { ServiceContext } from '../service-context';
import { LOCATION_PERMISSION } from './access';
import { hasEditHistory, toDetails, toFingerprint } from './asset-records';

/**
 * MediaStore has no date for a file that lacks one, or whose time zone it cannot guess. Galleries
 * show the former under its modification time, which its copy would otherwise replace with now.
 */
async function readFileDateMs(
  { files }: ServiceContext,
  record: AssetRecord,
): Promise<number | null> {
  const info = await inspectUri(files, record.uri).catch(() => null);
  if (!info || !('metadata' in info)) return null;
  const { capturedAt } = info.metadata;
  return capturedAt === null ? record.editedAtMs || null : toEpochMs(capturedAt);
}

/** Android keeps a location only in the file, where the pipeline reads and verifies it. */
async function readAndroidAttributes(
  context: ServiceContext,
  record: AssetRecord,
): Promise<AssetAttributes> {
  return {
    capturedAtMs: record.capturedAtMs ?? (await readFileDateMs(context, record)),
    location: (await context.androidPermissions.check(LOCATION_PERMISSION)) ? null : 'unknown',
    isFavorite: record.isFavorite,
    albumIds: [],
  };
}

async function readIosAttributes(
  { media }: ServiceContext,
  record: AssetRecord,
  access: LibraryAccess,
): Promise<AssetAttributes> {
  return {
    capturedAtMs: record.capturedAtMs ?? null,
    location: toGeoLocation(record.location),
    isFavorite: record.isFavorite,
    albumIds:
      access === 'granted' ? await media.library.listContainingAlbumIds(record.assetId) : 'unknown',
  };
}

async function readSnapshot(
  context: ServiceContext,
  record: AssetRecord,
  access: LibraryAccess,
): Promise<AssetSnapshot> {
  return {
    details: toDetails(record),
    thumbnailUri: record.uri,
    fingerprint: toFingerprint(record),
    attributes:
      context.platform.os === 'ios'
        ? await readIosAttributes(context, record, access)
        : await readAndroidAttributes(context, record),
    hasEditHistory: hasEditHistory(record),
  };
}

async function readLookups(
  context: ServiceContext,
  assetIds: readonly string[],
): Promise<AssetLookup[]> {
  const { library } = context.media;
  // Read first: access can widen during the query, while narrowing it ends the process.
  const access = await library.getAccess();
  const lookups = new Map<string, AssetLookup>();
  for (const record of await library.readAssets([...new Set(assetIds)])) {
    const id = record.assetId;
    lookups.set(
      id,
      record.isHidden
        ? { id, presence: 'unknown' }
        : { id, presence: 'present', snapshot: await readSnapshot(context, record, access) },
    );
  }
  const presence = access === 'granted' ? 'missing' : 'unknown';
  return assetIds.map((id) => lookups.get(id) ?? { id, presence });
}

export async function lookUpAssets(
  context: ServiceContext,
  assetIds: readonly string[],
): Promise<AssetLookup[]> {
  try {
    return await readLookups(context, assetIds);
  } catch (error) {
    if (parseNativeError(error).code !== 'access-denied') throw error;
    return assetIds.map((id) => ({ id, presence: 'unknown' }));
  }
}
