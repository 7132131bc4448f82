import { pathToFileURL } from 'node:url';
import { PareError, type WritableAttributes } from '@pare/contracts';
import { inspectUri } from '@pare/core';
import { toEpochMs } from '@pare/formats';
import type {
  AssetChanges,
  AssetFile,
  AssetFileRequest,
  NativeMedia,
  NewAsset,
} from '@pare/native-media';
import { toGeoLocation } from '../../../apps/mobile/src/services/coordinates';
import { getWorkUri } from '../../stand-ins/memory-files';
import { createAssetRecord, getLibraryUri } from './asset-record';
import { throwIfTokenCancelled } from './nitro';
import { LIBRARY_DIRECTORY, type PhoneState, toWorkPath } from './phone-state';

function toAttributes({ capturedAtMs, location, ...rest }: AssetChanges): WritableAttributes {
  return { ...rest, capturedAtMs: capturedAtMs ?? null, location: toGeoLocation(location) };
}

/** PhotoKit downloads into the library, opens a video in place and streams a photo to a file. */
function openIosAsset({ system }: PhoneState, request: AssetFileRequest): AssetFile {
  const asset = system.library.getAsset(request.assetId);
  if (asset.isCloudOnly && !(request.allowDownload && system.device.status.isOnline)) {
    throw new PareError('needs-internet', 'The asset is only in iCloud');
  }
  asset.isCloudOnly = false;
  if (asset.kind === 'video') {
    return { uri: pathToFileURL(`${LIBRARY_DIRECTORY}/${asset.id}`).href, lacksEdits: false };
  }
  const path = `${request.outputStem}.${asset.kind === 'png' ? 'png' : 'jpeg'}`;
  system.disk.writeWorkFile(toWorkPath(path), asset.getFile());
  return { uri: `file://${path}`, writtenFileName: toWorkPath(path), lacksEdits: false };
}

/** MediaStore takes the date from the file, stores no location, and files it under one directory. */
async function saveAsset({ system, isIos }: PhoneState, asset: NewAsset): Promise<string> {
  const { library, files } = system.services;
  const { fileName, directoryName } = asset;
  const workPath = toWorkPath(asset.filePath);
  const mediaType = asset.isVideo ? 'video' : 'image';
  let attributes = toAttributes(asset.changes);
  let appAlbumId = asset.requiredAlbumId ?? null;
  if (!isIos) {
    const info = await inspectUri(files, getWorkUri(workPath));
    const capturedAt = 'metadata' in info && info.metadata.capturedAt;
    const capturedAtMs = capturedAt ? toEpochMs(capturedAt) : null;
    attributes = { ...attributes, capturedAtMs, location: null, albumIds: [] };
    appAlbumId = await library.ensureAlbum(null, directoryName);
  }
  return library.saveAsset({ workPath, fileName, mediaType, appAlbumId, attributes });
}

export function createFakePhotoLibrary(state: PhoneState): NativeMedia['library'] {
  const { library: assets, services } = state.system;
  const { library } = services;

  async function filterVisibleIds(assetIds: string[]): Promise<string[]> {
    return (await library.getAssetDetails(assetIds)).map(({ id }) => id);
  }

  return {
    getAccess: async () =>
      !state.isIos && assets.access === 'undetermined' ? 'denied' : assets.access,
    async observeChanges(onChange) {
      // Rejects without access.
      await filterVisibleIds([]);
      library.subscribe((event) => event.type === 'assets-changed' && onChange());
    },

    async readAssets(assetIds) {
      const visibleIds = await filterVisibleIds(assetIds);
      return visibleIds.map((id) => createAssetRecord(state, assets.getAsset(id))).reverse();
    },
    async findAssetIds({ fileNamePart, capturedFromMs = -Infinity, capturedToMs = Infinity }) {
      return (await library.findAssetsByToken(fileNamePart, null)).filter((id) => {
        const capturedAtMs = assets.getAsset(id).capturedAtMs ?? 0;
        return !state.isIos || (capturedAtMs >= capturedFromMs && capturedAtMs <= capturedToMs);
      });
    },
    async openAsset(request, token, onProgress) {
      const [assetId] = await filterVisibleIds([request.assetId]);
      if (!assetId) throw new PareError('asset-missing', 'assetId names no asset');
      throwIfTokenCancelled(token);
      if (!state.isIos) return { uri: getLibraryUri(state, assetId), lacksEdits: false };
      if (assets.getAsset(assetId).isCloudOnly) onProgress(0);
      return openIosAsset(state, request);
    },

    async listAlbums() {
      return (await library.listAlbums())
        .filter(({ title }) => !state.sharedAlbumTitles.has(title))
        .map(({ id, title }) => ({ albumId: id, title }));
    },
    listAlbumAssetIds: library.listAlbumAssetIds,
    listContainingAlbumIds: async (assetId) =>
      [...assets.albums.values()]
        .filter((album) => album.assetIds.has(assetId))
        .map(({ id }) => id),
    async createAlbum(title) {
      const existingDirectory = state.isIos ? undefined : assets.findAlbum(title);
      return (existingDirectory ?? assets.createAlbum(title)).id;
    },

    saveAsset: (asset) => saveAsset(state, asset),
    async updateAsset(assetId, changes) {
      const appliedChanges = state.isIos
        ? changes
        : { isFavorite: changes.isFavorite, albumIds: [] };
      await library.updateAttributes(assetId, toAttributes(appliedChanges));
    },
    async trashAssets(assetIds) {
      return (await state.showPrompt(() => library.requestDeletion(assetIds))) === 'confirmed';
    },
  };
}
