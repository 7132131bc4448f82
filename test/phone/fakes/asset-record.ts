import type { AssetRecord, ResourceRecord } from '@pare/native-media';
import { toCoordinates } from '../../../apps/mobile/src/services/coordinates';
import type { MemoryAsset } from '../../stand-ins';
import { CONTENT_URI_PREFIX, type PhoneState } from './phone-state';

/** The modification time of every unedited file on Android. */
export const FILE_TIME_MS = Date.UTC(2020, 1, 2);
const LIVE_SUBTYPE_BIT = 1 << 3;

const CONTENT_TYPES = {
  ios: { video: 'public.mpeg-4', photo: 'public.jpeg', live: 'public.jpeg', png: 'public.png' },
  android: { video: 'video/mp4', photo: 'image/jpeg', live: 'image/jpeg', png: 'image/png' },
};

export function getLibraryUri({ isIos }: PhoneState, assetId: string): string {
  return (isIos ? 'ph://' : CONTENT_URI_PREFIX) + assetId;
}

function listResources({ platform, isIos }: PhoneState, asset: MemoryAsset): ResourceRecord[] {
  const { kind, fileName, bytes } = asset;
  const contentType = CONTENT_TYPES[platform.os][kind];
  const resources = [{ resourceType: kind === 'video' ? 2 : 1, fileName, contentType, bytes }];
  if (isIos && kind === 'live') {
    const pairedVideo = { fileName: 'Paired.mov', contentType: 'com.apple.quicktime-movie' };
    resources.push({ resourceType: 9, ...pairedVideo, bytes: asset.pairedVideoBytes });
  }
  if (isIos && asset.editCount > 0) {
    const resourceType = kind === 'video' ? 6 : 5;
    resources.unshift({ resourceType, fileName: 'FullSizeRender', contentType, bytes });
  }
  return resources;
}

export function createAssetRecord(state: PhoneState, asset: MemoryAsset): AssetRecord {
  const { id, width, height, isCloudOnly, isFavorite, editCount } = asset;
  return {
    assetId: id,
    uri: getLibraryUri(state, id),
    isVideo: asset.kind === 'video',
    width,
    height,
    rotationDegrees: 0,
    durationMs: Math.round((asset.durationSec ?? 0) * 1000),
    subtypeMask: state.isIos && asset.kind === 'live' ? LIVE_SUBTYPE_BIT : 0,
    playbackStyle: 0,
    resources: listResources(state, asset),
    isCloudOnly,
    isFavorite,
    isHidden: false,
    representsBurst: false,
    capturedAtMs: asset.capturedAtMs ?? undefined,
    editedAtMs: state.isIos && editCount === 0 ? undefined : FILE_TIME_MS + editCount * 1000,
    location: state.isIos ? toCoordinates(asset.location) : undefined,
    ...state.recordOverrides.get(id),
  };
}
