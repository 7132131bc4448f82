import * as v from 'valibot';
import { describe, expect, it } from 'vitest';

import { IOS_CAPABILITIES, MINIMAL_CAPABILITIES } from '../../planning/__tests__/fixtures';
import { adaptPreset, applyPresetChange, BUILT_IN_PRESETS, presetSchema } from '..';

const { balanced } = BUILT_IN_PRESETS;

describe('adaptPreset', () => {
  it('returns the same object where the device encodes everything', () => {
    expect(adaptPreset(balanced, IOS_CAPABILITIES)).toBe(balanced);
  });

  it('falls back to H.264 and JPEG and changes nothing else', () => {
    expect(adaptPreset(balanced, MINIMAL_CAPABILITIES)).toEqual({
      ...balanced,
      videoCodec: 'h264',
      photoFormat: 'jpeg',
    });
  });
});

describe('applyPresetChange', () => {
  it('turns a built-in preset into unnamed custom settings', () => {
    expect(applyPresetChange(balanced, { maxFps: 30 })).toEqual({
      ...balanced,
      maxFps: 30,
      id: 'custom',
      name: '',
      builtIn: false,
    });
  });

  it.each([
    [{ targetValue: 50 }, true],
    [{ targetMode: 'mb' }, true],
    [{ targetMode: 'mbps' }, false],
    [{ targetMode: 'auto' }, false],
  ] as const)('after %o, targetCoversPhotos is %s', (change, expected) => {
    expect(applyPresetChange(balanced, change).targetCoversPhotos).toBe(expected);
  });

  it('does not carry 40% over as 40 Mbps', () => {
    expect(applyPresetChange(balanced, { targetMode: 'mbps' }).targetValue).toBe(4);
  });

  it('switches lossless off when a format is picked', () => {
    expect(applyPresetChange(balanced, { photoFormat: 'heic' }).pngLossless).toBe(false);
  });

  it('lets a named field win over an implied one', () => {
    expect(
      applyPresetChange(balanced, { photoFormat: 'jpeg', pngLossless: true }).pngLossless,
    ).toBe(true);
  });
});

describe('presetSchema', () => {
  it.each(Object.values(BUILT_IN_PRESETS))('accepts $id', (preset) => {
    expect(v.parse(presetSchema, preset)).toEqual(preset);
  });

  it.each([
    { targetValue: 96 },
    { targetMode: 'mb', targetValue: 0 },
    { photoQuality: 70 },
    { videoCodec: 'av1' },
    { maxFps: 0 },
  ])('rejects %o', (fields) => {
    expect(v.is(presetSchema, { ...balanced, ...fields })).toBe(false);
  });
});
