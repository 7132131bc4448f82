import type {
  AssetDetails,
  AssetFlags,
  AudioTrackInfo,
  EncoderCapabilities,
  ImageInfo,
  Inspection,
  LibraryItem,
  MediaInfo,
  Preset,
  VideoInfo,
} from '@pare/contracts';

import { applyPresetChange, BUILT_IN_PRESETS } from '../../presets';

export const NO_METADATA = {
  capturedAt: null,
  location: null,
  cameraMake: null,
  cameraModel: null,
};

export const IOS_CAPABILITIES: EncoderCapabilities = {
  videoCodecs: ['hevc', 'h264'],
  videoContainer: 'mov',
  hdrTransfers: ['hlg', 'pq'],
  passthroughAudioCodecs: ['aac', 'pcm'],
  maxAacChannelCount: 6,
  photoFormats: ['heic', 'jpeg'],
  heicKeepsGainMap: true,
  heicKeepsAlpha: true,
  colorProfileFormats: ['heic', 'jpeg'],
  decodableImageFormats: ['jpeg', 'heic', 'png', 'gif'],
  decodableVideoContainers: ['mp4', 'mov'],
  decodableVideoCodecs: ['h264', 'hevc'],
  decodableAudioCodecs: ['aac', 'pcm', 'amr', 'ac3'],
};

export const ANDROID_CAPABILITIES: EncoderCapabilities = {
  ...IOS_CAPABILITIES,
  videoContainer: 'mp4',
  hdrTransfers: ['hlg'],
  passthroughAudioCodecs: ['aac'],
  maxAacChannelCount: 2,
  heicKeepsGainMap: false,
  heicKeepsAlpha: false,
  colorProfileFormats: ['jpeg'],
};

export const MINIMAL_CAPABILITIES: EncoderCapabilities = {
  ...ANDROID_CAPABILITIES,
  videoCodecs: ['h264'],
  hdrTransfers: [],
  photoFormats: ['jpeg'],
};

export function createPreset(change: Partial<Preset> = {}) {
  return applyPresetChange(BUILT_IN_PRESETS.balanced, change);
}

export function createAudioTrack(overrides: Partial<AudioTrackInfo> = {}): AudioTrackInfo {
  return {
    trackIndex: 0,
    codec: 'aac',
    channelCount: 2,
    sampleRateHz: 48_000,
    bitsPerSec: 192_000,
    durationSec: 60,
    ...overrides,
  };
}

/** 100 MB and 60 s of 1080p30. */
export function createVideoInfo(overrides: Partial<VideoInfo> = {}): VideoInfo {
  return {
    type: 'video',
    bytes: 100_000_000,
    container: 'mp4',
    codec: 'h264',
    displaySize: { width: 1920, height: 1080 },
    rotation: 0,
    cleanAperture: null,
    durationSec: 60,
    frameCount: 1800,
    framesPerSec: 30,
    maxFrameDurationSec: 1 / (overrides.framesPerSec ?? 30),
    videoBitsPerSec: 13_100_000,
    bitDepth: 8,
    color: { primaries: 1, transfer: 1, matrix: 1, isFullRange: false },
    hdrTransfer: null,
    hasDolbyVision: false,
    hasHdr10Plus: false,
    hasLogTransfer: false,
    hasAlphaChannel: false,
    hasDepth: false,
    hasSubtitles: false,
    hasEditHistory: false,
    isSlowMotion: false,
    isSpatial: false,
    isSpherical: false,
    videoTrackIndex: 0,
    videoTrackCount: 1,
    audioTracks: [createAudioTrack()],
    metadata: NO_METADATA,
    ...overrides,
  };
}

export function createImageInfo(overrides: Partial<ImageInfo> = {}): ImageInfo {
  return {
    type: 'image',
    bytes: 4_000_000,
    format: 'jpeg',
    displaySize: { width: 4032, height: 3024 },
    orientation: 1,
    bitDepth: 8,
    colorProfile: 'srgb',
    hdrTransfer: null,
    hasGainMap: false,
    hasAlphaChannel: false,
    hasDepth: false,
    hasExtraImages: false,
    hasSoundClip: false,
    hasEditHistory: false,
    isAnimated: false,
    isSpatial: false,
    isSpherical: false,
    embeddedVideoBytes: 0,
    hasLivePhotoIdentifier: false,
    metadata: NO_METADATA,
    ...overrides,
  };
}

type ItemOptions = Partial<
  Omit<AssetDetails, 'flags'> & Inspection & { flags: Partial<AssetFlags> }
>;

/** An inspected item. The library's own flags are unknown unless `flags` sets them. */
export function createItem(
  info: MediaInfo,
  { flags, hasTransparency = 'no', hasEditHistory = false, ...details }: ItemOptions = {},
): LibraryItem {
  const kind = details.kind ?? (info.type === 'video' ? 'video' : 'photo');
  return {
    asset: {
      id: 'asset',
      kind,
      displayDateMs: 0,
      modifiedAtMs: 0,
      ...('displaySize' in info ? info.displaySize : { width: 0, height: 0 }),
      durationSec: info.type === 'video' ? info.durationSec : null,
      thumbnailUri: '',
    },
    details: {
      id: 'asset',
      kind,
      fileName: 'IMG_0001',
      bytes: info.bytes,
      isCloudOnly: false,
      isFavorite: false,
      flags: {
        isRaw: 'unknown',
        isSlowMotion: 'unknown',
        isSpatial: 'unknown',
        isAnimated: 'unknown',
        isHdr: 'unknown',
        hasGainMap: 'unknown',
        ...flags,
      },
      ...details,
    },
    inspection: { info, hasTransparency, hasEditHistory },
  };
}

export function createUninspectedItem(info: MediaInfo, options?: ItemOptions): LibraryItem {
  return { ...createItem(info, options), inspection: null };
}
