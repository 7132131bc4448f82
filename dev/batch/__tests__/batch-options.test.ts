import { BUILT_IN_PRESETS } from '@pare/core';
import { describe, expect, it } from 'vitest';
import { parseBatchOptions } from '../batch-options';

function parsePreset(...options: string[]) {
  return parseBatchOptions(['--out', 'out', ...options, 'a.jpg']).preset;
}

describe('parseBatchOptions', () => {
  it('defaults to the Balanced preset', () => {
    expect(parsePreset()).toEqual(BUILT_IN_PRESETS.balanced);
  });

  it('applies --settings over --preset', () => {
    const preset = parsePreset('--preset', 'small', '--settings', '{"maxFps":24}');
    expect(preset).toMatchObject({ targetValue: 20, maxFps: 24 });
  });

  it('switches lossless PNG off for a given photo format, as Settings does', () => {
    expect(parsePreset('--settings', '{"photoFormat":"jpeg"}').pngLossless).toBe(false);
  });

  it('lets an explicit field win over an implied one', () => {
    const preset = parsePreset('--settings', '{"targetValue":50,"targetCoversPhotos":false}');
    expect(preset.targetCoversPhotos).toBe(false);
  });

  it.each([
    ['--settings', '{"codec":"hevc"}', 'unknown field "codec"'],
    ['--settings', '{"videoCodec":"av1"}', 'invalid videoCodec'],
    ['--settings', '{"targetValue":5}', 'targetValue'],
    ['--settings', '{maxFps:30}', 'not valid JSON'],
    ['--settings', '[]', 'must be a JSON object'],
    ['--preset', 'tiny', 'must be one of high, balanced, small'],
  ])('rejects %s %s', (option, value, expectedMessage) => {
    expect(() => parsePreset(option, value)).toThrow(expectedMessage);
  });

  it('requires --out', () => {
    expect(() => parseBatchOptions(['a.jpg'])).toThrow('--out is missing');
  });
});
