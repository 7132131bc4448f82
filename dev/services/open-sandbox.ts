import { PareError } from '@pare/contracts';
import { createDecoder } from './decoder/decoder';
import { createPhotoReader } from './decoder/photo-reader';
import { createThumbnailWriter } from './decoder/thumbnail';
import { createEncoder } from './encoder/encoder';
import { createFiles } from './files';
import { openKeyValueStore } from './key-value-store';
import { getAssetFilePath } from './library/asset-record';
import { createAssetWriter } from './library/asset-writer';
import { loadCatalog } from './library/catalog';
import { createDownloader } from './library/downloader';
import { createMediaLibrary } from './library/media-library';
import { createRunRegistry } from './run-registry';
import { emptyDirectory, prepareSandboxPaths } from './sandbox-paths';
import type { Sandbox, SandboxOptions } from './sandbox-types';
import { wrapServiceErrors } from './service-errors';
import { createDevice } from './system/device';
import { loadSystemModel } from './system/system-model';
import { createSystemSimulator } from './system/system-simulator';
import { findMediaTools } from './tools/media-tools';

/** Opens the sandbox in `directory`, creating it if it does not exist. */
export async function openSandbox(
  directory: string,
  { hasThumbnails = true }: SandboxOptions = {},
): Promise<Sandbox> {
  const tools = await findMediaTools();
  const paths = await prepareSandboxPaths(directory);
  const systemStore = openKeyValueStore(paths.getPath('system'));
  const catalog = await loadCatalog(systemStore);
  const system = await loadSystemModel(systemStore, catalog, paths);

  const photos = createPhotoReader(paths, tools);
  const writeThumbnail = hasThumbnails ? createThumbnailWriter(photos) : null;
  const writer = createAssetWriter({ paths, catalog, writeThumbnail });
  const runs = {
    downloads: createRunRegistry(),
    encodes: createRunRegistry(),
    decodes: createRunRegistry(),
  };
  const downloader = createDownloader({ paths, system, runs: runs.downloads });
  const library = createMediaLibrary({ paths, catalog, system, writer, downloader });
  const encoder = createEncoder({ paths, tools, photos, system, runs: runs.encodes });
  const decoder = createDecoder({ paths, photos, runs: runs.decodes });

  return {
    services: {
      library: wrapServiceErrors(library, 'unexpected'),
      encoder: wrapServiceErrors(encoder, 'encode-failed'),
      decoder: wrapServiceErrors(decoder, 'decode-failed'),
      store: wrapServiceErrors(openKeyValueStore(paths.getPath('store')), 'unexpected'),
      files: wrapServiceErrors(createFiles(paths, system), 'unexpected'),
      device: wrapServiceErrors(createDevice(paths, system), 'unexpected'),
    },
    system: createSystemSimulator(paths, catalog, system),
    importFile: writer.importFile,
    getAssetUri(assetId) {
      const record = catalog.getRecord(assetId);
      if (!record) {
        throw new PareError('asset-missing', `No asset has the id ${assetId}`);
      }
      return paths.toUri(getAssetFilePath(paths, record));
    },
    resolvePath: paths.resolvePath,
    async terminateRuns() {
      system.prompts.dismissAll();
      system.setIndicators({ isKeepAwake: false });
      await Promise.all(Object.values(runs).map((registry) => registry.terminateAll()));
      await emptyDirectory(paths.getPath('derived'));
    },
  };
}
