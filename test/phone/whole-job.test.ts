import { BUILT_IN_PRESETS, createEngine, inspectUri } from '@pare/core';
import { describe, expect, it } from 'vitest';
import { openAsset } from '../contract/harness';
import type { AssetOptions } from '../stand-ins';
import { createFakePhone, type FakePhone, PLATFORMS } from './fakes';
import { FILE_TIME_MS } from './fakes/asset-record';

const CAPTURED_AT_MS = Date.UTC(2019, 4, 4, 8);
const SANTIAGO = { latitude: -33.86, longitude: -70.65, altitudeMeters: null };
const CLIP = { bytes: 10_000_000, durationSec: 4 };

async function saveCopy(phone: FakePhone, asset: AssetOptions) {
  const originalId = phone.gallery.addAsset({
    capturedAtMs: CAPTURED_AT_MS,
    location: SANTIAGO,
    isFavorite: true,
    albumTitles: ['Trips'],
    ...asset,
  });
  const { queues, ledger } = await createEngine(phone);
  const { queueId } = await queues.createQueue({
    assetIds: [originalId],
    preset: BUILT_IN_PRESETS.balanced,
    compressAgain: false,
  });
  await queues.startQueue(queueId, { autoSave: true });
  await queues.waitUntilIdle();
  return { ledger, originalId, job: queues.getQueueJobs(queueId)[0] };
}

describe.each(PLATFORMS)('the engine on the %s adapters', (os) => {
  describe.each<[string, AssetOptions]>([
    ['a video', CLIP],
    ['an HLG video', { ...CLIP, hdrTransfer: 'hlg' }],
    ['a photo', { kind: 'photo' }],
    ['a PNG', { kind: 'png' }],
  ])('given %s', (_name, asset) => {
    it('saves a copy with its date and signed location to the Pare album', async () => {
      const phone = createFakePhone(os);
      await saveCopy(phone, asset);
      const [copy] = phone.gallery.listAlbumAssets('Pare');
      const { metadata } = await inspectUri(
        phone.files,
        (await openAsset(phone.library, copy.id)).uri,
      );
      expect(copy.capturedAtMs).toBe(CAPTURED_AT_MS);
      expect(metadata.location).toMatchObject({
        latitude: expect.closeTo(SANTIAGO.latitude, 4),
        longitude: expect.closeTo(SANTIAGO.longitude, 4),
      });
    });

    it('moves only the original to the trash, with no loss to accept', async () => {
      const phone = createFakePhone(os);
      const { ledger, job, originalId } = await saveCopy(phone, asset);
      const outcomes = await ledger.deleteOriginals([{ jobId: job.id, acceptedLosses: [] }]);
      expect(outcomes).toMatchObject([{ result: 'deleted' }]);
      expect(phone.gallery.listTrash()).toMatchObject([{ id: originalId }]);
    });
  });
});

describe('the engine on the Android adapters', () => {
  it("dates the copy of an undated photo by the original's file time, not by now", async () => {
    const phone = createFakePhone('android');
    await saveCopy(phone, { kind: 'photo', capturedAtMs: null });
    expect(phone.gallery.listSavedCopies()).toMatchObject([{ capturedAtMs: FILE_TIME_MS }]);
  });

  it('skips a photo whose gain map it cannot keep', async () => {
    const { job } = await saveCopy(createFakePhone('android'), { kind: 'photo', hasGainMap: true });
    expect(job).toMatchObject({ state: 'skipped', skipReason: 'hdr-unsupported' });
  });
});
