import path from 'node:path';
import type {
  Asset,
  AssetDetails,
  AssetFlags,
  AssetSnapshot,
  MediaKind,
  WritableAttributes,
} from '@pare/contracts';
import type { SandboxPaths } from '../sandbox-paths';

const MAX_FILE_NAME_BYTES = 255;

export interface AssetRecord {
  id: string;
  kind: MediaKind;
  fileName: string;
  /** The main file first, then a Live Photo's video. */
  resourceBytes: number[];
  width: number;
  height: number;
  durationSec: number | null;
  flags: AssetFlags;
  attributes: WritableAttributes;
  addedAtMs: number;
  modifiedAtMs: number;
  isCloudOnly: boolean;
  isSavedByApp: boolean;
  /** Part of the user's selection under limited access. */
  isSelected: boolean;
  isTrashed: boolean;
}

export function getTotalBytes(record: AssetRecord): number {
  return record.resourceBytes.reduce((sum, bytes) => sum + bytes, 0);
}

export function getDisplayDateMs(record: AssetRecord): number {
  return record.attributes.capturedAtMs ?? record.addedAtMs;
}

/** With its dot. Always valid in a `workPath`. */
export function getFileExtension(fileName: string): string {
  return /\.\w{1,8}$/.exec(fileName)?.[0] ?? '.bin';
}

/** The file keeps the asset's name, as far as a file system allows. */
export function getAssetFilePath(
  paths: SandboxPaths,
  { id, fileName }: Pick<AssetRecord, 'id' | 'fileName'>,
): string {
  const extension = getFileExtension(fileName);
  const stem = path.basename(fileName.replace(/[/\\\p{Cc}\p{Cs}]/gu, '_'), extension);
  const stemBuffer = new Uint8Array(MAX_FILE_NAME_BYTES - extension.length);
  const { read: fittingLength } = new TextEncoder().encodeInto(stem, stemBuffer);
  return paths.getPath('library', id, stem.slice(0, fittingLength) + extension);
}

export function getThumbnailPath(paths: SandboxPaths, assetId: string): string {
  return paths.getPath('thumbnails', `${assetId}.jpg`);
}

export function toAsset(paths: SandboxPaths, record: AssetRecord): Asset {
  const { id, kind, modifiedAtMs, width, height, durationSec } = record;
  const displayDateMs = getDisplayDateMs(record);
  const thumbnailUri = paths.toUri(getThumbnailPath(paths, id));
  return { id, kind, displayDateMs, modifiedAtMs, width, height, durationSec, thumbnailUri };
}

export function toAssetDetails(record: AssetRecord): AssetDetails {
  const { id, kind, fileName, isCloudOnly, flags } = record;
  const { isFavorite } = record.attributes;
  return { id, kind, fileName, bytes: getTotalBytes(record), isCloudOnly, isFavorite, flags };
}

export function toAssetSnapshot(
  paths: SandboxPaths,
  record: AssetRecord,
  canReadAlbums: boolean,
): AssetSnapshot {
  const { width, height, durationSec, attributes } = record;
  return {
    details: toAssetDetails(record),
    thumbnailUri: paths.toUri(getThumbnailPath(paths, record.id)),
    fingerprint: {
      resourceBytes: record.resourceBytes.toSorted((left, right) => left - right),
      width,
      height,
      durationMs: durationSec === null ? null : Math.round(durationSec * 1000),
      // The simulated gallery has no editor.
      editMarker: 'unedited',
    },
    attributes: { ...attributes, albumIds: canReadAlbums ? [...attributes.albumIds] : 'unknown' },
    hasEditHistory: false,
  };
}
