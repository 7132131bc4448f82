import { rm } from 'node:fs/promises';
import { getTotalBytes } from '../library/asset-record';
import type { Catalog } from '../library/catalog';
import type { SandboxPaths } from '../sandbox-paths';
import type { SystemSimulator, SystemState } from '../sandbox-types';
import type { SystemModel } from './system-model';

export function createSystemSimulator(
  paths: SandboxPaths,
  catalog: Catalog,
  system: SystemModel,
): SystemSimulator {
  function getState(): SystemState {
    return {
      ...system.getSwitches(),
      ...system.getIndicators(),
      freeBytes: system.getFreeBytes(),
      prompt: system.prompts.getCurrent(),
      trash: catalog.listTrashedRecords().map((record) => ({
        assetId: record.id,
        fileName: record.fileName,
        bytes: getTotalBytes(record),
      })),
    };
  }

  return {
    subscribe: (listener) => system.subscribe(() => listener(getState())),
    getState: async () => getState(),
    updateSettings: system.updateSettings,
    answerAccessPrompt: (access) => system.prompts.answer('access', access),
    answerDeletionPrompt: (answer) => system.prompts.answer('deletion', answer),
    trashAsset: (assetId) => catalog.updateRecords([assetId], { isTrashed: true }),
    restoreAsset: (assetId) => catalog.updateRecords([assetId], { isTrashed: false }),
    // Thumbnails stay, because the app's ledger still lists the originals that it deleted.
    async emptyTrash() {
      const assetIds = catalog.listTrashedRecords().map((record) => record.id);
      await catalog.removeRecords(assetIds);
      for (const assetId of assetIds) {
        await rm(paths.getPath('library', assetId), { recursive: true, force: true });
      }
    },
  };
}
