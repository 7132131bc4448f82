import type { LibraryItem, Preset } from '@pare/contracts';
import { describe, expect, it } from 'vitest';

import {
  ANDROID_CAPABILITIES,
  createImageInfo,
  createItem,
  createPreset,
  createUninspectedItem,
  createVideoInfo,
  IOS_CAPABILITIES,
  MINIMAL_CAPABILITIES,
} from '../../planning/__tests__/fixtures';
import { createEstimator } from '..';
import type { CalibrationDependencies } from '../calibration';

const video = createItem(createVideoInfo());
const hdrVideo = createItem(createVideoInfo({ hdrTransfer: 'hlg' }));
const lowBitrateVideo = createItem(createVideoInfo({ bytes: 2_000_000, videoBitsPerSec: 70_000 }));
const photo = createItem(createImageInfo());
const gainMapPhoto = createItem(createImageInfo({ hasGainMap: true }));
const panorama = createItem(createImageInfo({ displaySize: { width: 16_000, height: 3800 } }));
const oversizedPhoto = createItem(
  createImageInfo({ displaySize: { width: 20_000, height: 20_000 } }),
);
const transparentPng = createItem(createImageInfo({ format: 'png' }), { hasTransparency: 'yes' });
const rawPhoto = createItem({ type: 'raw', bytes: 25_000_000 });

function createFormulaEstimator(capabilities = IOS_CAPABILITIES) {
  return createEstimator({ capabilities } as CalibrationDependencies);
}

function estimateItem(item: LibraryItem, change: Partial<Preset> = {}) {
  return createFormulaEstimator().estimateItem(item, createPreset(change));
}

describe('getPermanentSkipReason', () => {
  it.each([
    ['raw', rawPhoto, IOS_CAPABILITIES],
    [null, hdrVideo, IOS_CAPABILITIES],
    ['hdr-unsupported', hdrVideo, MINIMAL_CAPABILITIES],
    [null, transparentPng, MINIMAL_CAPABILITIES],
    [null, lowBitrateVideo, IOS_CAPABILITIES],
  ])('returns %s (%#)', (expected, item, capabilities) => {
    expect(createFormulaEstimator(capabilities).getPermanentSkipReason(item)).toBe(expected);
  });
});

describe('estimateItem', () => {
  it.each([
    ['an inspected', video],
    ['an uninspected', createUninspectedItem(createVideoInfo())],
  ])('estimates %s video at its target', (_title, item) => {
    expect(estimateItem(item).outputBytes).toBeCloseTo(40_000_000, -2);
  });

  it('estimates a photo at a target that is below its quality ceiling', () => {
    expect(estimateItem(photo, { targetMode: 'mb', targetValue: 0.5 }).outputBytes).toBe(500_000);
  });

  it('estimates a Live Photo by its still', () => {
    const livePhoto = createItem(createImageInfo(), { kind: 'live', bytes: 9_000_000 });
    expect(estimateItem(livePhoto).outputBytes).toBe(estimateItem(photo).outputBytes);
  });

  it.each([
    [[], video, {}],
    [['poor-quality'], video, { targetMode: 'mbps', targetValue: 0.5 }],
    [['target-unreachable', 'poor-quality'], video, { targetMode: 'mb', targetValue: 1 }],
    [['target-unreachable', 'poor-quality'], photo, { targetMode: 'mb', targetValue: 0.01 }],
    [['target-unreachable'], transparentPng, { targetValue: 10 }],
    [[], photo, { maxLongEdge: 3072 }],
    [['shrinks-panorama'], panorama, { maxLongEdge: 3072 }],
    [['needs-download'], createUninspectedItem(createImageInfo(), { isCloudOnly: true }), {}],
    [['exceeds-limit'], oversizedPhoto, {}],
  ])('warns of %j (%#)', (expected, item, change) => {
    expect(estimateItem(item, change).warnings).toEqual(expected);
  });
});

describe('estimateSelection', () => {
  it('totals only the items that will be encoded', () => {
    const estimate = createFormulaEstimator().estimateSelection(
      [video, rawPhoto, oversizedPhoto],
      createPreset(),
    );
    expect(estimate).toMatchObject({
      countByKind: { video: 1, photo: 2 },
      eligibleCount: 1,
      sourceBytes: 100_000_000,
      isComplete: true,
      skips: [{ reason: 'raw', itemCount: 1, fix: null }],
    });
  });

  it('is incomplete while a size is missing', () => {
    const item = { ...video, details: null, inspection: null };
    expect(createFormulaEstimator().estimateSelection([item], createPreset()).isComplete).toBe(
      false,
    );
  });

  it.each([
    [{ videoCodec: 'hevc' }, hdrVideo, { videoCodec: 'h264' }, IOS_CAPABILITIES],
    [null, hdrVideo, { videoCodec: 'h264' }, MINIMAL_CAPABILITIES],
    [
      { photoFormat: 'heic', pngLossless: true },
      gainMapPhoto,
      { photoFormat: 'jpeg', pngLossless: true },
      IOS_CAPABILITIES,
    ],
    [{ allowSdrCopy: true }, gainMapPhoto, { photoFormat: 'jpeg' }, ANDROID_CAPABILITIES],
    [{ pngLossless: true }, transparentPng, { photoFormat: 'jpeg' }, ANDROID_CAPABILITIES],
    [
      { targetMode: 'percent', targetValue: 40, targetCoversPhotos: false },
      video,
      { targetMode: 'mb', targetValue: 200 },
      IOS_CAPABILITIES,
    ],
    [null, lowBitrateVideo, {}, IOS_CAPABILITIES],
  ])('suggests the fix %j (%#)', (expected, item, change, capabilities) => {
    const { skips } = createFormulaEstimator(capabilities).estimateSelection(
      [item],
      createPreset(change),
    );
    expect(skips.map(({ fix }) => fix)).toEqual([expected]);
  });
});
