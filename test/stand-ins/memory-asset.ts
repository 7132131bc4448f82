import {
  type AssetFlags,
  BYTES_PER_MB,
  type CaptureMetadata,
  type GeoLocation,
  type MediaKind,
  type PixelSize,
  type TriState,
} from '@pare/contracts';
import type { AssetOptions } from './asset-options';
import { getVideoColor } from './media/color';
import { buildHeicFile } from './media/heic-file';
import { buildJpegFile } from './media/jpeg-file';
import type { MemoryFile } from './media/memory-file';
import { buildPngFile } from './media/png-file';
import { buildExif, buildRawFile } from './media/tiff';
import { buildVideoFile } from './media/video-file';

/** The true state of an asset, whatever the app is allowed to see of it. */
export interface MemoryAsset extends PixelSize {
  id: string;
  kind: MediaKind;
  fileName: string;
  /** A copy has the id of its source. */
  contentId: number;
  /** Of the main file. */
  bytes: number;
  pairedVideoBytes: number;
  durationSec: number | null;
  flags: AssetFlags;
  capturedAtMs: number | null;
  location: GeoLocation | null;
  modifiedAtMs: number;
  editCount: number;
  isFavorite: boolean;
  isCloudOnly: boolean;
  isTrashed: boolean;
  isSavedByApp: boolean;
  getFile(): MemoryFile;
}

const NEWEST_DEFAULT_DATE_MS = Date.UTC(2024, 5, 15, 12);
const PHOTO_DEFAULTS = { width: 4032, height: 3024, bytes: 4 * BYTES_PER_MB };
const DEFAULTS = {
  video: { width: 1920, height: 1080, bytes: 100 * BYTES_PER_MB },
  photo: PHOTO_DEFAULTS,
  live: PHOTO_DEFAULTS,
  png: { width: 64, height: 48, bytes: 0 },
};

/** Builds the file on first use, so that a library of 100,000 assets is cheap. */
export function createMemoryAsset(options: AssetOptions, serialNumber: number): MemoryAsset {
  const { kind = 'video', capturedAtMs = NEWEST_DEFAULT_DATE_MS - serialNumber * 60_000 } = options;
  const format = getFileFormat(kind, options);
  const extension = format === 'jpeg' ? 'JPG' : format.toUpperCase();
  let file: MemoryFile | undefined;
  const asset: MemoryAsset = {
    id: options.id ?? `asset-${serialNumber}`,
    kind,
    fileName: options.fileName ?? `IMG_${String(serialNumber).padStart(4, '0')}.${extension}`,
    contentId: options.contentId ?? serialNumber,
    bytes: options.bytes ?? DEFAULTS[kind].bytes,
    pairedVideoBytes: kind === 'live' ? (options.pairedVideoBytes ?? 3 * BYTES_PER_MB) : 0,
    width: options.width ?? DEFAULTS[kind].width,
    height: options.height ?? DEFAULTS[kind].height,
    durationSec: kind === 'video' ? (options.durationSec ?? 60) : null,
    flags: getFlags(options),
    capturedAtMs,
    location: options.location ?? null,
    modifiedAtMs: capturedAtMs ?? NEWEST_DEFAULT_DATE_MS,
    editCount: options.hasEditHistory ? 1 : 0,
    isFavorite: options.isFavorite ?? false,
    isCloudOnly: options.isCloudOnly ?? false,
    isTrashed: false,
    isSavedByApp: false,
    getFile: () => (file ??= buildFile(asset, options, getFileMetadata(options, capturedAtMs))),
  };
  if (kind === 'png' && options.bytes === undefined) asset.bytes = asset.getFile().size;
  return asset;
}

export function getTotalBytes(asset: MemoryAsset): number {
  return asset.bytes + asset.pairedVideoBytes;
}

export function getDisplayDateMs(asset: MemoryAsset): number {
  return asset.capturedAtMs ?? asset.modifiedAtMs;
}

function getFileFormat(kind: MediaKind, options: AssetOptions) {
  if (kind === 'video') return options.container ?? 'mov';
  if (kind === 'png') return 'png';
  if (options.isRaw) return 'dng';
  const needsHeic = options.hdrTransfer || options.hasDepth || options.isTransparent;
  return options.photoFormat ?? (needsHeic ? 'heic' : 'jpeg');
}

function getFlags(options: AssetOptions): AssetFlags {
  const toTriState = (value: unknown): TriState => (value ? 'yes' : 'no');
  return {
    isRaw: toTriState(options.isRaw),
    isSlowMotion: toTriState(options.isSlowMotion),
    isSpatial: toTriState(options.isSpatial),
    isAnimated: 'no',
    isHdr: toTriState(options.hdrTransfer),
    hasGainMap: toTriState(options.hasGainMap),
    ...options.flags,
  };
}

function getFileMetadata(options: AssetOptions, capturedAtMs: number | null): CaptureMetadata {
  return {
    capturedAt:
      capturedAtMs === null ? null : `${new Date(capturedAtMs).toISOString().slice(0, 19)}+00:00`,
    location: options.location ?? null,
    cameraMake: null,
    cameraModel: null,
    ...options.fileMetadata,
  };
}

function buildFile(asset: MemoryAsset, options: AssetOptions, metadata: CaptureMetadata) {
  const { contentId, bytes, width, height, durationSec } = asset;
  const { hdrTransfer = null, hasGainMap = false, isTransparent = false } = options;
  const spec = { ...options, contentId, bytes, displaySize: { width, height } };
  if (durationSec !== null) {
    return buildVideoFile({
      ...spec,
      container: options.container ?? 'mov',
      codec: options.codec ?? (hdrTransfer || options.isSpatial ? 'hevc' : 'h264'),
      durationSec,
      framesPerSec: options.framesPerSec ?? 30,
      bitDepth: hdrTransfer ? 10 : 8,
      color: getVideoColor(hdrTransfer),
      audioTracks: Array.from({ length: options.audioTrackCount ?? 1 }, () => ({
        bitsPerSec: options.audioBitsPerSec ?? 128_000,
        channelCount: options.audioChannelCount ?? 2,
        sampleRateHz: 48_000,
      })),
      metadata,
    });
  }
  const photoSpec = { ...spec, hasGainMap, isTransparent, exif: buildExif(metadata) };
  switch (getFileFormat(asset.kind, options)) {
    case 'dng':
      return buildRawFile(bytes);
    case 'png':
      return buildPngFile({ ...photoSpec, bytes: options.bytes });
    case 'heic':
      return buildHeicFile(photoSpec);
    default:
      return buildJpegFile(photoSpec);
  }
}
