import type {
  AssetDetails,
  AssetFlags,
  Fingerprint,
  MediaKind,
  PixelSize,
  TriState,
} from '@pare/contracts';
import type { AssetRecord, ResourceRecord } from '@pare/native-media';

// Values of PhotoKit's PHAssetResourceType, PHAssetMediaSubtype and PHAsset.PlaybackStyle.
const RESOURCE_TYPES = {
  original: [1, 2],
  edited: [5, 6],
  adjustmentData: [7],
  pairedVideo: [9, 10],
};
/** Leaves out sidecars and proxies, whose sizes may change without an edit. */
const MEDIA_RESOURCE_TYPES = [
  ...RESOURCE_TYPES.original,
  ...RESOURCE_TYPES.edited,
  ...RESOURCE_TYPES.pairedVideo,
];
const SUBTYPE_BITS = { live: 1 << 3, spatial: 1 << 10, highFrameRate: 1 << 17 };
const ANIMATED_PLAYBACK_STYLE = 2;

const RAW_TYPE_PATTERN =
  /raw-image$|^image\/x-(adobe|canon|fuji|nikon|olympus|panasonic|pentax|samsung|sony)-/;
const PNG_TYPES = ['public.png', 'image/png'];

function findResource(
  { resources }: AssetRecord,
  role: keyof typeof RESOURCE_TYPES,
): ResourceRecord | undefined {
  return resources.find(({ resourceType }) => RESOURCE_TYPES[role].includes(resourceType));
}

function hasSubtype(record: AssetRecord, subtype: keyof typeof SUBTYPE_BITS): boolean {
  return (record.subtypeMask & SUBTYPE_BITS[subtype]) !== 0;
}

export function isSlowMotion(record: AssetRecord): boolean {
  return hasSubtype(record, 'highFrameRate');
}

export function hasEditHistory(record: AssetRecord): boolean {
  return Boolean(findResource(record, 'adjustmentData') ?? findResource(record, 'edited'));
}

export function getKind(record: AssetRecord): MediaKind {
  if (record.isVideo) return 'video';
  // With Live switched off in Photos, the subtype is gone but the video remains.
  if (hasSubtype(record, 'live') || findResource(record, 'pairedVideo')) return 'live';
  const current = findResource(record, 'edited') ?? findResource(record, 'original');
  return current && PNG_TYPES.includes(current.contentType) ? 'png' : 'photo';
}

export function getUprightSize({ width, height, rotationDegrees }: AssetRecord): PixelSize {
  return rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** The library marks only some of the files that have a property, so no mark means `unknown`. */
function getFlags(record: AssetRecord): AssetFlags {
  const unknownForVideo: TriState = record.isVideo ? 'unknown' : 'no';
  const unknownForPhoto: TriState = record.isVideo ? 'no' : 'unknown';
  const isRaw = record.resources.some(({ contentType }) => RAW_TYPE_PATTERN.test(contentType));
  return {
    isRaw: isRaw ? 'yes' : unknownForPhoto,
    isSlowMotion: isSlowMotion(record) ? 'yes' : unknownForVideo,
    isSpatial: hasSubtype(record, 'spatial') ? 'yes' : 'unknown',
    isAnimated: record.playbackStyle === ANIMATED_PLAYBACK_STYLE ? 'yes' : unknownForPhoto,
    isHdr: 'unknown',
    hasGainMap: unknownForPhoto,
  };
}

export function toDetails(record: AssetRecord): AssetDetails {
  return {
    id: record.assetId,
    kind: getKind(record),
    // Every edited resource is named FullSizeRender.
    fileName: findResource(record, 'original')?.fileName ?? '',
    bytes: record.resources.reduce((total, resource) => total + resource.bytes, 0),
    isCloudOnly: record.isCloudOnly,
    isFavorite: record.isFavorite,
    representsBurst: record.representsBurst,
    flags: getFlags(record),
  };
}

export function toFingerprint(record: AssetRecord): Fingerprint {
  return {
    resourceBytes: record.resources
      .filter(({ resourceType }) => MEDIA_RESOURCE_TYPES.includes(resourceType))
      .map(({ bytes }) => bytes)
      .sort((first, second) => first - second),
    ...getUprightSize(record),
    durationMs: record.isVideo ? record.durationMs : null,
    // Some Android galleries rotate a photo in the library only, and leave its file as it is.
    editMarker: `${record.editedAtMs ?? 0}/${record.rotationDegrees}`,
  };
}
