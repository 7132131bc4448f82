import { extname } from 'node:path';
import {
  type Asset,
  type AssetDetails,
  type AssetLookup,
  hasLibraryAccess,
  type MediaLibrary,
  type OpenAssetRequest,
  PareError,
  type SaveAssetRequest,
  type WritableAttributes,
} from '@pare/contracts';
import type { Disk } from './disk';
import type { LibraryState } from './library-state';
import { readContent } from './media/content';
import { getDisplayDateMs, getTotalBytes, type MemoryAsset } from './memory-asset';
import { getAssetUri, getWorkUri } from './memory-files';
import type { RunSimulator } from './run-simulator';

interface LibraryDependencies {
  state: LibraryState;
  disk: Disk;
  downloads: RunSimulator<OpenAssetRequest>;
  movesSavedFile: boolean;
  isOnline(): boolean;
}

export function createMemoryLibrary(dependencies: LibraryDependencies): MediaLibrary {
  const { state, disk, downloads, movesSavedFile } = dependencies;
  downloads.progressEvents.subscribe((event) => {
    state.events.emit({ type: 'download-progress', ...event });
  });

  function assertAccess(): void {
    if (!hasLibraryAccess(state.access)) {
      throw new PareError('access-denied', `Library access is ${state.access}`);
    }
  }

  function getVisibleAsset(assetId: string): MemoryAsset {
    assertAccess();
    const asset = state.findVisibleAsset(assetId);
    if (!asset) throw new PareError('asset-missing', 'No visible asset has this assetId');
    return asset;
  }

  function listVisibleAlbums() {
    assertAccess();
    return state.access === 'granted' ? [...state.albums.values()] : [];
  }

  function listMemberIds(albumId: string): string[] {
    const album = listVisibleAlbums().find(({ id }) => id === albumId);
    return [...(album?.assetIds ?? [])].filter((assetId) => state.findVisibleAsset(assetId));
  }

  function applyAttributes(asset: MemoryAsset, { albumIds, ...values }: WritableAttributes): void {
    for (const album of listVisibleAlbums()) {
      if (albumIds.includes(album.id)) album.assetIds.add(asset.id);
    }
    const capturedAtMs = values.capturedAtMs ?? asset.capturedAtMs;
    state.updateAsset(asset.id, { ...values, capturedAtMs });
  }

  function storeWorkFile({ workPath, fileName, mediaType, attributes }: SaveAssetRequest): string {
    const file = disk.getWorkFile(workPath);
    const { contentId, displaySize, timeline } = readContent(file);
    if (movesSavedFile) disk.removeWorkFile(workPath);
    disk.allocateBytes(file.size);
    const imageKind = extname(fileName).toLowerCase() === '.png' ? 'png' : 'photo';
    return state.addAsset(
      {
        kind: mediaType === 'video' ? 'video' : imageKind,
        fileName,
        contentId,
        bytes: file.size,
        ...displaySize,
        durationSec: timeline?.durationSec,
        capturedAtMs: attributes.capturedAtMs ?? Date.now(),
        flags: { isHdr: 'unknown', hasGainMap: 'unknown' },
      },
      { isSavedByApp: true, getFile: () => file },
    );
  }

  return {
    subscribe: state.events.subscribe,
    getAccess: async () => state.access,
    async requestAccess() {
      if (state.access === 'undetermined') state.setAccess(state.accessAnswer);
      return state.access;
    },
    async manageLimitedSelection() {},

    async listAssets(cursor, limit) {
      assertAccess();
      const assets = state.listVisibleAssets();
      const start = Number(cursor ?? 0);
      const end = start + limit;
      return {
        assets: assets.slice(start, end).map(toListedAsset),
        nextCursor: end < assets.length ? String(end) : null,
      };
    },
    async getAssetDetails(assetIds) {
      assertAccess();
      return assetIds.flatMap((assetId) => state.findVisibleAsset(assetId) ?? []).map(toDetails);
    },
    async listAlbums() {
      return listVisibleAlbums().map(({ id, title }) => ({
        id,
        title,
        assetCount: listMemberIds(id).length,
      }));
    },
    listAlbumAssetIds: async (albumId) => listMemberIds(albumId),

    lookUpAssets: async (assetIds) => assetIds.map((assetId) => lookUpAsset(state, assetId)),
    async findAssetsByToken(token) {
      assertAccess();
      const matches = state.listVisibleAssets().filter(({ fileName }) => fileName.includes(token));
      return matches.map(({ id }) => id);
    },

    async open(request) {
      const asset = getVisibleAsset(request.assetId);
      if (!asset.isCloudOnly) return { uri: getAssetUri(asset.id), workPath: null };
      if (!request.allowDownload || !dependencies.isOnline()) {
        throw new PareError('needs-internet', 'The asset is stored only in the cloud');
      }
      const workPath = request.downloadStem + extname(asset.fileName).toLowerCase();
      await downloads.startRun(request, asset.contentId, workPath, asset.getFile());
      return { uri: getWorkUri(workPath), workPath };
    },
    cancelOpen: async (runId) => downloads.rejectRuns('cancelled', runId),

    async ensureAlbum(knownId, title) {
      assertAccess();
      if (state.access === 'limited') return null;
      if (knownId !== null && state.albums.has(knownId)) return knownId;
      return (state.findAlbum(title) ?? state.createAlbum(title)).id;
    },
    async saveAsset(request) {
      const { appAlbumId, attributes } = request;
      const hasAppAlbum = listVisibleAlbums().some(({ id }) => id === appAlbumId);
      if (appAlbumId !== null && !hasAppAlbum) {
        throw new PareError('album-missing', 'No visible album has this appAlbumId');
      }
      const asset = state.getAsset(storeWorkFile(request));
      applyAttributes(asset, {
        ...attributes,
        albumIds: attributes.albumIds.concat(appAlbumId ?? []),
      });
      return asset.id;
    },
    async updateAttributes(assetId, attributes) {
      applyAttributes(getVisibleAsset(assetId), attributes);
    },
    async requestDeletion(assetIds) {
      assertAccess();
      state.deletionPrompts.push([...assetIds]);
      const answer = await state.deletionAnswer;
      if (answer === 'confirmed') {
        const presentIds = assetIds.filter((assetId) => state.findVisibleAsset(assetId));
        presentIds.forEach((assetId) => state.trashAsset(assetId));
      }
      return answer;
    },
  };
}

function toListedAsset(asset: MemoryAsset): Asset {
  const { id, kind, modifiedAtMs, width, height, durationSec } = asset;
  const displayDateMs = getDisplayDateMs(asset);
  const thumbnailUri = getAssetUri(id);
  return { id, kind, displayDateMs, modifiedAtMs, width, height, durationSec, thumbnailUri };
}

function toDetails(asset: MemoryAsset): AssetDetails {
  const { id, kind, fileName, isCloudOnly, isFavorite, flags } = asset;
  return { id, kind, fileName, bytes: getTotalBytes(asset), isCloudOnly, isFavorite, flags };
}

function lookUpAsset(state: LibraryState, id: string): AssetLookup {
  const asset = state.findVisibleAsset(id);
  const hasFullAccess = state.access === 'granted';
  // Under limited access, a deleted asset and an unselected one look alike.
  if (!asset) return { id, presence: hasFullAccess ? 'missing' : 'unknown' };
  const { width, height, durationSec, capturedAtMs, location, isFavorite } = asset;
  const albums = [...state.albums.values()].filter((album) => album.assetIds.has(id));
  const albumIds = hasFullAccess ? albums.map((album) => album.id) : 'unknown';
  const resourceBytes =
    asset.kind === 'live' ? [asset.bytes, asset.pairedVideoBytes] : [asset.bytes];
  return {
    id,
    presence: 'present',
    snapshot: {
      details: toDetails(asset),
      thumbnailUri: getAssetUri(id),
      fingerprint: {
        resourceBytes: resourceBytes.sort((first, second) => first - second),
        width,
        height,
        durationMs: durationSec === null ? null : Math.round(durationSec * 1000),
        editMarker: String(asset.editCount),
      },
      attributes: { capturedAtMs, location, isFavorite, albumIds },
      hasEditHistory: asset.editCount > 0,
    },
  };
}
