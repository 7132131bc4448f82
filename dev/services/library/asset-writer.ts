import { randomUUID } from 'node:crypto';
import { constants, copyFile, mkdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import type { MediaInfo, MediaKind, SaveAssetRequest, WritableAttributes } from '@pare/contracts';
import { getAssetFlags, inspectMedia, toEpochMs } from '@pare/formats';
import type { ThumbnailWriter } from '../decoder/thumbnail';
import { withFileSource } from '../file-source';
import type { SandboxPaths } from '../sandbox-paths';
import type { Sandbox } from '../sandbox-types';
import { getAssetFilePath, getThumbnailPath, type AssetRecord } from './asset-record';
import type { Catalog } from './catalog';

// Without an extension, so that it differs from the name of every main file.
const PAIRED_VIDEO_FILE_NAME = 'paired-video';
const VIDEO_FILE_NAME_PATTERN = /\.(mp4|m4v|mov|3gp|webm|mkv|avi|mts|mpe?g|wmv)$/i;

export interface AssetWriter {
  importFile: Sandbox['importFile'];
  /** Moves the work file into the library, and resolves with the new asset's id. */
  saveWorkFile(request: Omit<SaveAssetRequest, 'appAlbumId'>): Promise<string>;
}

interface AssetWriterDependencies {
  paths: SandboxPaths;
  catalog: Catalog;
  writeThumbnail: ThumbnailWriter | null;
}

function getMediaKind(info: MediaInfo, fileName: string): MediaKind {
  if (info.type === 'image') {
    return info.format === 'png' ? 'png' : 'photo';
  }
  return info.type === 'video' || VIDEO_FILE_NAME_PATTERN.test(fileName) ? 'video' : 'photo';
}

function cloneFile(sourcePath: string, destinationPath: string): Promise<void> {
  return copyFile(sourcePath, destinationPath, constants.COPYFILE_FICLONE);
}

export function createAssetWriter({
  paths,
  catalog,
  writeThumbnail,
}: AssetWriterDependencies): AssetWriter {
  /** Adds the record that `storeFiles` resolves with, or leaves nothing behind. */
  async function addAsset(storeFiles: (assetId: string) => Promise<AssetRecord>): Promise<string> {
    const assetId = randomUUID();
    await mkdir(paths.getPath('library', assetId));
    try {
      await catalog.addRecord(await storeFiles(assetId));
      return assetId;
    } catch (error) {
      await rm(paths.getPath('library', assetId), { recursive: true });
      throw error;
    }
  }

  /** Reads a stored file as the system's media scanner would. `attributes` win over the file. */
  async function scanFile(
    id: string,
    fileName: string,
    attributes: WritableAttributes,
  ): Promise<AssetRecord> {
    const filePath = getAssetFilePath(paths, { id, fileName });
    const { size: bytes } = await stat(filePath);
    // A gallery lists damaged files too. The job that reads one reports the cause.
    const info = await withFileSource(filePath, inspectMedia).catch((): MediaInfo => ({
      type: 'unrecognized',
      bytes,
    }));
    const media = info.type === 'video' || info.type === 'image' ? info : null;
    await writeThumbnail?.(filePath, info, getThumbnailPath(paths, id));

    const capturedAt = media?.metadata.capturedAt;
    const nowMs = Date.now();
    return {
      id,
      kind: getMediaKind(info, fileName),
      fileName,
      resourceBytes: [bytes],
      ...(media?.displaySize ?? { width: 0, height: 0 }),
      durationSec: info.type === 'video' ? info.durationSec : null,
      flags: getAssetFlags(info),
      attributes: {
        ...attributes,
        capturedAtMs: attributes.capturedAtMs ?? (capturedAt ? toEpochMs(capturedAt) : null),
        location: attributes.location ?? media?.metadata.location ?? null,
      },
      addedAtMs: nowMs,
      modifiedAtMs: nowMs,
      isCloudOnly: false,
      isSavedByApp: false,
      isSelected: false,
      isTrashed: false,
    };
  }

  return {
    importFile: (filePath, options = {}) =>
      addAsset(async (id) => {
        const { fileName = path.basename(filePath), albumTitles = [] } = options;
        await cloneFile(filePath, getAssetFilePath(paths, { id, fileName }));
        const record = await scanFile(id, fileName, {
          capturedAtMs: options.capturedAtMs ?? null,
          location: options.location ?? null,
          isFavorite: options.isFavorite ?? false,
          albumIds: await Promise.all(albumTitles.map(catalog.ensureAlbum)),
        });
        record.isCloudOnly = options.isCloudOnly ?? false;
        if (options.isSlowMotion) {
          record.flags = { ...record.flags, isSlowMotion: 'yes' };
        }
        if (options.pairedVideoPath) {
          const videoPath = paths.getPath('library', id, PAIRED_VIDEO_FILE_NAME);
          await cloneFile(options.pairedVideoPath, videoPath);
          record.kind = 'live';
          record.resourceBytes.push((await stat(videoPath)).size);
        }
        return record;
      }),
    saveWorkFile: ({ workPath, fileName, attributes }) =>
      addAsset(async (id) => {
        await rename(paths.getWorkFilePath(workPath), getAssetFilePath(paths, { id, fileName }));
        return { ...(await scanFile(id, fileName, attributes)), isSavedByApp: true };
      }),
  };
}
