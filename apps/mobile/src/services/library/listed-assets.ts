import type { Asset } from '@pare/contracts';
import type { AssetRecord, NativeMedia } from '@pare/native-media';
import type { Include, PhotoIdentifier } from '@react-native-camera-roll/camera-roll';
import type { NativeLibraries, PhonePlatform } from '../native-libraries';
import { getKind, getUprightSize } from './asset-records';

export type PhotoNode = PhotoIdentifier['node'];

/**
 * For a size or a duration, Android's camera-roll opens the file, omits the asset if that fails, and
 * truncates to whole seconds. On iOS these two are free, but a name or a byte count is slow.
 */
export const INCLUDED_FIELDS: Record<PhonePlatform['os'], Include[]> = {
  ios: ['imageSize', 'playableDuration'],
  android: [],
};

/** Converting more records at once would block the JavaScript thread for over a frame. */
const RECORDS_PER_CALL = 500;

function getCommonFields(
  node: PhotoNode,
): Pick<Asset, 'id' | 'displayDateMs' | 'modifiedAtMs' | 'thumbnailUri'> {
  return {
    id: node.id,
    // An iOS asset without a creation date has the timestamp 0.
    displayDateMs: Math.round((node.timestamp || node.modificationTimestamp) * 1000),
    modifiedAtMs: Math.round(node.modificationTimestamp * 1000),
    thumbnailUri: node.image.uri,
  };
}

function toIosAsset(node: PhotoNode): Asset {
  const { width, height, playableDuration } = node.image;
  const isVideo = node.type === 'video';
  const photoKind = node.subTypes.includes('PhotoLive') ? 'live' : 'photo';
  return {
    ...getCommonFields(node),
    kind: isVideo ? 'video' : photoKind,
    width,
    height,
    durationSec: isVideo ? playableDuration : null,
  };
}

function toAndroidAsset(node: PhotoNode, record: AssetRecord): Asset {
  const commonFields = getCommonFields(node);
  return {
    ...commonFields,
    // The file's time is in whole seconds, and favouriting changes the details but not that time.
    modifiedAtMs: commonFields.modifiedAtMs + Number(record.isFavorite),
    kind: getKind(record),
    ...getUprightSize(record),
    durationSec: record.isVideo ? record.durationMs / 1000 : null,
  };
}

async function readAndroidAssets(media: NativeMedia, nodes: PhotoNode[]): Promise<Asset[]> {
  const assets: Asset[] = [];
  for (let start = 0; start < nodes.length; start += RECORDS_PER_CALL) {
    const batch = nodes.slice(start, start + RECORDS_PER_CALL);
    const records = await media.library.readAssets(batch.map((node) => node.id));
    const recordsById = new Map(records.map((record) => [record.assetId, record]));
    for (const node of batch) {
      const record = recordsById.get(node.id);
      if (record) assets.push(toAndroidAsset(node, record));
    }
  }
  return assets;
}

export async function convertNodes(
  { platform, media }: NativeLibraries,
  nodes: PhotoNode[],
): Promise<Asset[]> {
  if (platform.os === 'android') return readAndroidAssets(media, nodes);
  return nodes.filter(({ type }) => type === 'image' || type === 'video').map(toIosAsset);
}
