import type { SampleRequest } from '@pare/contracts';
import { describe, expect, it } from 'vitest';
import {
  type AssetFixture,
  expectRejection,
  FIXTURE_SIZE,
  type HarnessFactory,
  openFixture,
} from './harness';

const SAMPLE_DEFAULTS = {
  timesSec: null,
  scaledSize: { width: 9, height: 7 },
  regions: null,
  pixelFormat: 'luma',
} as const;

export function describeDecoderContract(
  createHarness: HarnessFactory<'decoder' | 'files' | 'library' | 'addAsset'>,
): void {
  async function setUpFixture(fixture: AssetFixture) {
    const harness = await createHarness();
    const uri = await openFixture(harness, fixture);
    const sampleFrames = (changes: Partial<SampleRequest> = {}) =>
      harness.decoder.sampleFrames({ uri, ...SAMPLE_DEFAULTS, ...changes });
    return { ...harness, uri, sampleFrames };
  }

  describe('Decoder', () => {
    it('samples one frame at time 0 from a photo', async () => {
      const { sampleFrames } = await setUpFixture({ kind: 'photo' });
      expect(await sampleFrames()).toMatchObject([{ timeSec: 0 }]);
    });

    it.each([
      { kind: 'photo', timesSec: null, pixelFormat: 'luma', bytesPerPixel: 1 },
      { kind: 'photo', timesSec: null, pixelFormat: 'rgba', bytesPerPixel: 4 },
      { kind: 'video', timesSec: [0], pixelFormat: 'luma', bytesPerPixel: 1 },
      { kind: 'video', timesSec: [0], pixelFormat: 'rgba', bytesPerPixel: 4 },
    ] satisfies (AssetFixture & Partial<SampleRequest> & { bytesPerPixel: number })[])(
      'scales a $kind to one unpadded $pixelFormat plane of exactly scaledSize',
      async ({ kind, bytesPerPixel, ...request }) => {
        const { sampleFrames } = await setUpFixture({ kind });
        const [{ planes }] = await sampleFrames(request);
        expect(planes.map((plane) => plane.length)).toEqual([9 * 7 * bytesPerPixel]);
      },
    );

    it('crops each region from the scaled picture, row by row', async () => {
      const { sampleFrames } = await setUpFixture({ kind: 'photo' });
      const [picture] = (await sampleFrames())[0].planes;
      const regions = [
        { x: 2, y: 1, width: 2, height: 2 },
        { x: 8, y: 6, width: 1, height: 1 },
      ];
      const [{ planes }] = await sampleFrames({ regions });
      expect(planes.map((plane) => [...plane])).toEqual([
        [picture[11], picture[12], picture[20], picture[21]],
        [picture[62]],
      ]);
    });

    it('premultiplies rgba samples by alpha', async () => {
      const { sampleFrames } = await setUpFixture({ kind: 'png', isTransparent: true });
      const [samples] = (await sampleFrames({ pixelFormat: 'rgba' }))[0].planes;
      const getAlpha = (index: number) => samples[index - (index % 4) + 3];
      expect(samples.some((_, index) => getAlpha(index) < 255)).toBe(true);
      expect(samples.every((sample, index) => sample <= getAlpha(index))).toBe(true);
    });

    it('selects the last frame presented no later than 1 ms after each time', async () => {
      const { sampleFrames } = await setUpFixture({ kind: 'video' });
      const frames = await sampleFrames({ timesSec: [0, 0.01, 0.498, 0.4995, 0.52, 2] });
      expect(frames.map(({ timeSec }) => Math.round(timeSec * 30))).toEqual([0, 0, 14, 15, 15, 59]);
    });

    it.each([
      { kind: 'photo', timeSec: null },
      { kind: 'video', timeSec: 1 },
    ] as const)('scales the still of a $kind down to fit maxSize', async ({ kind, timeSec }) => {
      const { decoder, uri } = await setUpFixture({ kind });
      const request = { uri, timeSec, region: null, maxSize: { width: 80, height: 80 } };
      expect(await decoder.renderStill(request)).toMatchObject({ width: 80, height: 60 });
    });

    it('never enlarges a region', async () => {
      const { decoder, uri } = await setUpFixture({ kind: 'photo' });
      const region = { x: 11, y: 21, width: 41, height: 31 };
      const request = { uri, timeSec: null, region, maxSize: FIXTURE_SIZE };
      expect(await decoder.renderStill(request)).toMatchObject({ width: 41, height: 31 });
    });

    it('keeps the source file when a clip is released', async () => {
      const { decoder, files, uri } = await setUpFixture({ kind: 'video' });
      const clip = await decoder.openClip(uri, { startSec: 0.5, durationSec: 1 });
      await decoder.release(clip.uri);
      expect(await files.getSize(uri)).toBeGreaterThan(0);
    });

    it('keeps the source file when a still is released', async () => {
      const { decoder, files, uri } = await setUpFixture({ kind: 'png' });
      const request = { uri, timeSec: null, region: null, maxSize: FIXTURE_SIZE };
      await decoder.release((await decoder.renderStill(request)).uri);
      expect(await files.getSize(uri)).toBeGreaterThan(0);
    });

    it.each([
      { kind: 'png', isTransparent: true },
      { kind: 'png', isTransparent: false },
      { kind: 'photo', isTransparent: false },
    ] as const)('answers hasTransparentPixel by the pixels of %j', async (fixture) => {
      const { decoder, uri } = await setUpFixture(fixture);
      expect(await decoder.hasTransparentPixel(uri)).toBe(fixture.isTransparent);
    });

    it.each([
      { workPath: 'text.jpg', timesSec: null },
      { workPath: 'text.mp4', timesSec: [0] },
    ])('rejects the undecodable $workPath with decode-failed', async ({ workPath, timesSec }) => {
      const { decoder, files } = await createHarness();
      await files.write(workPath, new TextEncoder().encode('This text is not a picture.'));
      const request = { ...SAMPLE_DEFAULTS, uri: await files.resolveUri(workPath), timesSec };
      await expectRejection(decoder.sampleFrames(request), 'decode-failed');
    });
  });
}
