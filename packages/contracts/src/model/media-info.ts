import type { CaptureMetadata, HdrTransfer, PixelSize, Rotation } from './media';

export type ImageFormat = 'jpeg' | 'heic' | 'avif' | 'png' | 'webp' | 'gif' | 'tiff' | 'bmp';
export type VideoContainer = 'mp4' | 'mov' | '3gp' | 'webm';
export type SourceVideoCodec =
  'h264' | 'hevc' | 'av1' | 'vp8' | 'vp9' | 'h263' | 'mpeg4' | 'prores' | 'mjpeg' | 'other';
export type SourceAudioCodec =
  'aac' | 'mp3' | 'opus' | 'vorbis' | 'amr' | 'pcm' | 'ac3' | 'alac' | 'flac' | 'apac' | 'other';

/** ITU-T H.273 code points. 2 means unspecified. */
export interface VideoColor {
  primaries: number;
  transfer: number;
  matrix: number;
  isFullRange: boolean;
}

/** `srgb` includes untagged files. `other` is any other RGB profile. */
export type ColorProfile = 'srgb' | 'display-p3' | 'other' | 'gray' | 'cmyk';

export interface AudioTrackInfo {
  /** Index among the file's audio tracks. */
  trackIndex: number;
  codec: SourceAudioCodec;
  channelCount: number;
  sampleRateHz: number;
  bitsPerSec: number;
  durationSec: number;
}

/** The shown part of the decoded picture, upright and before its pixels are made square. */
export interface CleanAperture extends PixelSize {
  /** From the picture's centre to the aperture's. */
  offsetX: number;
  offsetY: number;
}

export interface VideoInfo {
  type: 'video';
  bytes: number;
  container: VideoContainer;
  codec: SourceVideoCodec;
  /** After cropping, pixel aspect ratio and rotation. */
  displaySize: PixelSize;
  rotation: Rotation;
  /** `null` where the container crops nothing. */
  cleanAperture: CleanAperture | null;
  /** Duration, frame count, frame rate and bitrate describe the frames that are presented. */
  durationSec: number;
  frameCount: number;
  framesPerSec: number;
  /** The longest time for which one frame is shown. Above `1 / framesPerSec` at a variable rate. */
  maxFrameDurationSec: number;
  videoBitsPerSec: number;
  bitDepth: number;
  color: VideoColor;
  hdrTransfer: HdrTransfer | null;
  hasDolbyVision: boolean;
  hasHdr10Plus: boolean;
  /** Apple Log, which holds a high dynamic range under an unspecified transfer code point. */
  hasLogTransfer: boolean;
  hasAlphaChannel: boolean;
  hasDepth: boolean;
  hasSubtitles: boolean;
  /** The file holds the record from which Samsung's gallery reverts an edit. */
  hasEditHistory: boolean;
  isSlowMotion: boolean;
  isSpatial: boolean;
  /** Tagged with a projection, so that players show it as a 180° or 360° view. */
  isSpherical: boolean;
  /** Index of the main picture among the file's video tracks. */
  videoTrackIndex: number;
  videoTrackCount: number;
  /** The track to keep comes first: an enabled one, and AAC before spatial audio. */
  audioTracks: AudioTrackInfo[];
  metadata: CaptureMetadata;
}

export interface ImageInfo {
  type: 'image';
  bytes: number;
  format: ImageFormat;
  /** After cropping and orientation. */
  displaySize: PixelSize;
  /** Exif orientation, 1 to 8. For HEIF and AVIF, the equivalent of `irot` and `imir`. */
  orientation: number;
  bitDepth: number;
  colorProfile: ColorProfile;
  hdrTransfer: HdrTransfer | null;
  hasGainMap: boolean;
  /** Says nothing about the pixels: `Decoder.hasTransparentPixel` does. */
  hasAlphaChannel: boolean;
  hasDepth: boolean;
  /** Further independent pictures, which a copy omits: a multi-page TIFF or a HEIF collection. */
  hasExtraImages: boolean;
  /** A recording without video, such as Samsung's Sound & Shot. */
  hasSoundClip: boolean;
  /** The file holds the record from which Samsung's gallery reverts an edit. */
  hasEditHistory: boolean;
  isAnimated: boolean;
  isSpatial: boolean;
  /** A photo sphere, or a panorama that galleries show as part of one. */
  isSpherical: boolean;
  /** Size of a motion photo's embedded video; 0 without one. */
  embeddedVideoBytes: number;
  hasLivePhotoIdentifier: boolean;
  metadata: CaptureMetadata;
}

/** A file of which only the type is read: camera RAW, or a format that Pare does not parse. */
export interface UnsupportedMediaInfo {
  type: 'raw' | 'unrecognized';
  bytes: number;
}

export type MediaInfo = VideoInfo | ImageInfo | UnsupportedMediaInfo;

/** Ranged access to one file. `read` returns fewer bytes than asked only at the end of the file. */
export interface ByteSource {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}
