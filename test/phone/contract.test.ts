import { describe } from 'vitest';
import { describeCommonContract, describeServicesContract } from '../contract';
import { FIXTURE_SIZE, FIXTURE_TIMELINE, type Harness } from '../contract/harness';
import { describeFingerprintContract } from '../contract/media-library';
import { createFakePhone, type FakePhone } from './fakes';

async function createHarness(phone: FakePhone): Promise<Harness> {
  const { gallery, state, library, libraries } = phone;
  // The engine does this at launch.
  await library.getAccess();
  return {
    ...phone,
    addAsset: async (fixture) =>
      gallery.addAsset({ ...FIXTURE_SIZE, ...FIXTURE_TIMELINE, ...fixture }),
    trashAsset: async (assetId) => gallery.trashAsset(assetId),
    async setAccess(access) {
      if (access !== 'undetermined') await library.requestAccess();
      gallery.setAccess(access);
      state.appStateChanges.emit('active');
    },
    async setDeviceStatus({ isOnline, isForeground }) {
      if (isOnline !== undefined) state.system.device.setOnline(isOnline);
      if (isForeground !== undefined) state.setForeground(isForeground);
    },
    setAccessAnswer: (access) => (gallery.accessAnswer = access),
    setDeletionAnswer: (answer) => (gallery.deletionAnswer = answer),
    overwriteStoredText: async (key, text) =>
      libraries.createMMKV({ id: 'records' }).set(key, text),
  };
}

describe('iOS adapters', () => {
  describeServicesContract(() => createHarness(createFakePhone('ios')));
  describeFingerprintContract(async () => {
    const phone = createFakePhone('ios');
    return {
      ...(await createHarness(phone)),
      editAsset: async (assetId) => phone.gallery.editAsset(assetId),
      offloadAsset: async (assetId) => phone.gallery.offloadAsset(assetId),
    };
  });
});

describe('Android adapters', () => {
  describeCommonContract(() => createHarness(createFakePhone('android')));
});
