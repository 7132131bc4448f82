import {
  APP_ALBUM_TITLE,
  createEmitter,
  hasLibraryAccess,
  type LibraryAccess,
  type LibraryEvent,
  type MediaLibrary,
  PareError,
  type WritableAttributes,
} from '@pare/contracts';
import type { AssetChanges } from '@pare/native-media';
import { toCoordinates } from '../coordinates';
import { createRunRegistry } from '../run-registry';
import type { ServiceContext } from '../service-context';
import { createAccessMethods } from './access';
import { ensureAlbum, listAlbums } from './albums';
import { lookUpAssets } from './asset-lookup';
import { createAssetPager } from './asset-pager';
import { toDetails } from './asset-records';
import { openAsset } from './open-asset';

/** PhotoKit stores a date as floating-point seconds. */
const DATE_TOLERANCE_MS = 1000;

function toAssetChanges(attributes: WritableAttributes): AssetChanges {
  return {
    ...attributes,
    capturedAtMs: attributes.capturedAtMs ?? undefined,
    location: toCoordinates(attributes.location),
  };
}

export function createMediaLibrary(context: ServiceContext): MediaLibrary {
  const { library } = context.media;
  const events = createEmitter<LibraryEvent>();
  const accessMethods = createAccessMethods(context, events);
  const readPage = createAssetPager(context);
  const downloads = createRunRegistry(context.media);

  /** Without access, camera-roll prompts on iOS, and lists only the app's own files on Android. */
  async function requireAccess(): Promise<LibraryAccess> {
    const access = await accessMethods.getAccess();
    if (!hasLibraryAccess(access))
      throw new PareError('access-denied', `Library access is ${access}`);
    return access;
  }

  return {
    subscribe: events.subscribe,
    ...accessMethods,

    async listAssets(cursor, limit) {
      await requireAccess();
      return readPage(cursor, limit);
    },
    async getAssetDetails(assetIds) {
      const records = await library.readAssets([...assetIds]);
      return records.filter((record) => !record.isHidden).map(toDetails);
    },
    listAlbums: async () => listAlbums(context, await requireAccess()),
    listAlbumAssetIds: (albumId) => library.listAlbumAssetIds(albumId),

    lookUpAssets: (assetIds) => lookUpAssets(context, assetIds),
    findAssetsByToken(token, capturedAtMs) {
      const bounds =
        capturedAtMs === null
          ? {}
          : {
              capturedFromMs: capturedAtMs - DATE_TOLERANCE_MS,
              capturedToMs: capturedAtMs + DATE_TOLERANCE_MS,
            };
      return library.findAssetIds({ fileNamePart: token, ...bounds });
    },

    open(request) {
      const { runId } = request;
      const emitProgress = (progress: number): void =>
        events.emit({ type: 'download-progress', runId, progress });
      return downloads.trackRun(runId, ({ token }) =>
        openAsset(context, request, token, emitProgress),
      );
    },
    cancelOpen: downloads.cancelRun,

    ensureAlbum: async (knownId, title) =>
      ensureAlbum(context, await requireAccess(), { knownId, title }),
    async saveAsset({ workPath, fileName, mediaType, appAlbumId, attributes }) {
      return library.saveAsset({
        filePath: await context.workDirectory.resolvePath(workPath),
        fileName,
        isVideo: mediaType === 'video',
        requiredAlbumId: appAlbumId ?? undefined,
        directoryName: APP_ALBUM_TITLE,
        changes: toAssetChanges(attributes),
      });
    },
    updateAttributes: (assetId, attributes) =>
      library.updateAsset(assetId, toAssetChanges(attributes)),
    async requestDeletion(assetIds) {
      const isConfirmed = await library.trashAssets([...assetIds]);
      return isConfirmed ? 'confirmed' : 'declined';
    },
  };
}
