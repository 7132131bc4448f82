import type { Include, PhotoIdentifier, SubTypes } from '@react-native-camera-roll/camera-roll';
import type { NativeLibraries } from '../../../apps/mobile/src/services/native-libraries';
import type { MemoryAsset } from '../../stand-ins';
import { FILE_TIME_MS, getLibraryUri } from './asset-record';
import type { PhoneState } from './phone-state';

function createEdge(state: PhoneState, asset: MemoryAsset, include: Include[]): PhotoIdentifier {
  const { isIos } = state;
  const type = asset.kind === 'video' ? 'video' : 'image';
  const getIncluded = (field: Include, value: number): number =>
    include.includes(field) ? value : NaN;
  const durationSec = asset.durationSec ?? 0;
  return {
    node: {
      id: asset.id,
      type: isIos ? type : `${type}/*`,
      // Declared as one name, but both platforms send an array.
      subTypes: (isIos && asset.kind === 'live' ? ['PhotoLive'] : []) as unknown as SubTypes,
      sourceType: 'UserLibrary',
      group_name: [],
      image: {
        uri: getLibraryUri(state, asset.id),
        width: getIncluded('imageSize', asset.width),
        height: getIncluded('imageSize', asset.height),
        playableDuration: getIncluded(
          'playableDuration',
          isIos ? durationSec : Math.floor(durationSec),
        ),
        filename: null,
        filepath: null,
        extension: null,
        fileSize: null,
        orientation: null,
      },
      timestamp: (asset.capturedAtMs ?? (isIos ? 0 : FILE_TIME_MS)) / 1000,
      modificationTimestamp: isIos
        ? asset.modifiedAtMs / 1000
        : FILE_TIME_MS / 1000 + asset.editCount,
      location: null,
    },
  };
}

export function createFakeCameraRoll(state: PhoneState): NativeLibraries['cameraRoll'] {
  const { library, services } = state.system;

  /** iOS skips assets until it meets the cursor's, so all of them if that one is gone. */
  function findStartIndex(assets: readonly MemoryAsset[], after: string): number {
    if (!state.isIos) return Number(after);
    const index = assets.findIndex(({ id }) => getLibraryUri(state, id) === after);
    return index < 0 ? assets.length : index + 1;
  }

  return {
    async getPhotos({ first, after, include = [] }) {
      if (state.isIos) await services.library.requestAccess();
      const assets = state.isIos
        ? library.listVisibleAssets()
        : library
            .listAssets()
            .filter(({ id }) => library.findVisibleAsset(id))
            .reverse();
      const start = after === undefined ? 0 : findStartIndex(assets, after);
      return {
        edges: assets.slice(start, start + first).map((asset) => createEdge(state, asset, include)),
        page_info: { has_next_page: start + first < assets.length },
      };
    },
    async getAlbums() {
      return (await services.library.listAlbums())
        .filter((album) => album.assetCount > 0)
        .map(({ id, title, assetCount }) => ({ id, title, count: assetCount, type: 'Album' }));
    },
  };
}
