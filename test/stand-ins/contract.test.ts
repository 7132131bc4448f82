import { describeServicesContract } from '../contract';
import { FIXTURE_SIZE, FIXTURE_TIMELINE, type Harness } from '../contract/harness';
import { describeFingerprintContract } from '../contract/media-library';
import { createMemorySystem, type MemorySystem } from './memory-system';

function createHarness({ services, library, device, store }: MemorySystem): Harness {
  return {
    ...services,
    addAsset: async (fixture) =>
      library.addAsset({ ...FIXTURE_SIZE, ...FIXTURE_TIMELINE, ...fixture }),
    trashAsset: async (assetId) => library.trashAsset(assetId),
    setAccess: async (access) => library.setAccess(access),
    async setDeviceStatus(changes) {
      const { isOnline, isForeground } = { ...device.status, ...changes };
      device.setOnline(isOnline);
      device.setForeground(isForeground);
    },
    setAccessAnswer: (access) => (library.accessAnswer = access),
    setDeletionAnswer: (answer) => (library.deletionAnswer = answer),
    async overwriteStoredText(key, text) {
      store.entries.set(key, text);
    },
  };
}

describeServicesContract(async () => createHarness(createMemorySystem()));

describeFingerprintContract(async () => {
  const system = createMemorySystem();
  return {
    ...createHarness(system),
    editAsset: async (assetId) => system.library.editAsset(assetId),
    offloadAsset: async (assetId) => system.library.offloadAsset(assetId),
  };
});
