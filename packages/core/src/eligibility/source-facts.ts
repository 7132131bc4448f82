import type {
  AssetDetails,
  AssetFlags,
  AssetSnapshot,
  AudioTrackInfo,
  Inspection,
  LibraryItem,
  MediaInfo,
  MediaKind,
  PixelSize,
  TriState,
} from '@pare/contracts';
import { getAssetFlags } from '@pare/formats';

import { getStillBytes, type VideoMeasures } from '../planning';

/** What is known about a source, be it only the library's listing or the file's own header. */
export interface SourceFacts {
  kind: MediaKind;
  flags: AssetFlags;
  hasTransparency: TriState;
  hasEditHistory: boolean;
  representsBurst: boolean;
  isLocationHidden: boolean;
  displaySize: PixelSize;
  /** All resources together, which is what a deletion frees. `null` while unknown. */
  assetBytes: number | null;
  /** A photo without the video of a Live or motion photo. 0 for a video, and while unknown. */
  stillBytes: number;
  /** `null` for a photo, and while the size or duration is unknown. */
  video: VideoMeasures | null;
  /** `null` until the file has been inspected. */
  info: MediaInfo | null;
}

const UNKNOWN_FLAGS: AssetFlags = {
  isRaw: 'unknown',
  isSlowMotion: 'unknown',
  isSpatial: 'unknown',
  isAnimated: 'unknown',
  isHdr: 'unknown',
  hasGainMap: 'unknown',
};

// What phones typically record. These stand in for a header that has not been read.
const TYPICAL_LIVE_STILL_SHARE = 0.4;
const TYPICAL_FRAMES_PER_SEC = 30;
const TYPICAL_AUDIO_TRACKS: AudioTrackInfo[] = [
  {
    trackIndex: 0,
    codec: 'aac',
    channelCount: 2,
    sampleRateHz: 48_000,
    bitsPerSec: 160_000,
    durationSec: 0,
  },
];

function assumeVideoMeasures(bytes: number, durationSec: number): VideoMeasures {
  const totalBitsPerSec = (bytes * 8) / durationSec;
  return {
    bytes,
    durationSec,
    framesPerSec: TYPICAL_FRAMES_PER_SEC,
    videoBitsPerSec: Math.max(0, totalBitsPerSec - TYPICAL_AUDIO_TRACKS[0].bitsPerSec),
    audioTracks: TYPICAL_AUDIO_TRACKS,
  };
}

function getContentKind(info: MediaInfo, libraryKind: MediaKind): MediaKind {
  if (info.type === 'video') {
    return 'video';
  }
  if (info.type !== 'image' || libraryKind === 'live') {
    return libraryKind;
  }
  return info.format === 'png' ? 'png' : 'photo';
}

/** The content decides, except for what the library records outside the file that it opens. */
function mergeFlags(info: MediaInfo, libraryFlags: AssetFlags): AssetFlags {
  const fileFlags = getAssetFlags(info);
  return {
    ...fileFlags,
    isRaw: libraryFlags.isRaw === 'yes' ? 'yes' : fileFlags.isRaw,
    isSlowMotion: libraryFlags.isSlowMotion === 'yes' ? 'yes' : fileFlags.isSlowMotion,
    isSpatial: libraryFlags.isSpatial === 'yes' ? 'yes' : fileFlags.isSpatial,
  };
}

function getInspectedFacts(details: AssetDetails, inspection: Inspection): SourceFacts {
  const { info } = inspection;
  // No decoder reports a video's alpha samples, so its alpha channel counts as being in use.
  const isAlphaVideo = info.type === 'video' && info.hasAlphaChannel;
  return {
    kind: getContentKind(info, details.kind),
    flags: mergeFlags(info, details.flags),
    hasTransparency: isAlphaVideo ? 'yes' : inspection.hasTransparency,
    hasEditHistory: inspection.hasEditHistory || ('hasEditHistory' in info && info.hasEditHistory),
    representsBurst: details.representsBurst === true,
    isLocationHidden: false,
    displaySize: 'displaySize' in info ? info.displaySize : { width: 0, height: 0 },
    assetBytes: Math.max(details.bytes, info.bytes),
    stillBytes: info.type === 'image' ? getStillBytes(info) : 0,
    video: info.type === 'video' ? info : null,
    info,
  };
}

/** The facts on which a job is judged. */
export function getOpenedFacts(
  { details, attributes, hasEditHistory }: AssetSnapshot,
  info: MediaInfo,
  hasTransparency: TriState,
): SourceFacts {
  return {
    ...getInspectedFacts(details, { info, hasTransparency, hasEditHistory }),
    isLocationHidden: attributes.location === 'unknown',
  };
}

/** The facts on which the Library and Settings judge. */
export function getItemFacts({ asset, details, inspection }: LibraryItem): SourceFacts {
  if (details && inspection) {
    return getInspectedFacts(details, inspection);
  }
  const kind = details ? details.kind : asset.kind;
  const bytes = details ? details.bytes : 0;
  const stillShare = kind === 'live' ? TYPICAL_LIVE_STILL_SHARE : 1;
  return {
    kind,
    flags: details ? details.flags : UNKNOWN_FLAGS,
    hasTransparency: 'unknown',
    hasEditHistory: false,
    representsBurst: details?.representsBurst === true,
    isLocationHidden: false,
    displaySize: asset,
    assetBytes: details ? bytes : null,
    stillBytes: kind === 'video' ? 0 : bytes * stillShare,
    video:
      kind === 'video' && bytes > 0 && asset.durationSec
        ? assumeVideoMeasures(bytes, asset.durationSec)
        : null,
    info: null,
  };
}
