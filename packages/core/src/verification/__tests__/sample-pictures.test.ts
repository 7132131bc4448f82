import type { Decoder, SampleRequest } from '@pare/contracts';
import { describe, expect, it } from 'vitest';

import { createVideoInfo } from '../../planning/__tests__/fixtures';
import { findVideoFault } from '../sample-pictures';

/** The colour at a position from 0 to 1 in a frame of a 30 fps clip. */
type Scene = (x: number, y: number, frameIndex: number) => number[];

const getDaylightColor: Scene = (x, y, frameIndex) => {
  const wave = 30 * Math.sin(9 * x + 4 * y + frameIndex / 25);
  return [70 + 140 * x + wave, 50 + 150 * y + wave, 40 + 60 * x * y + wave];
};
const getNightColor: Scene = (...position) =>
  getDaylightColor(...position).map((level) => level / 8);

async function compareScenes(source: Scene, output: Scene, durationSec = 20) {
  const requests: SampleRequest[] = [];
  const sampleFrames: Decoder['sampleFrames'] = async (request) => {
    requests.push(request);
    const scene = request.uri === 'source' ? source : output;
    const edge = request.scaledSize.width;
    return request.timesSec!.map((timeSec) => {
      const frameIndex = Math.min(Math.floor(timeSec * 30 + 0.03), durationSec * 30 - 1);
      const pixels = Array.from({ length: edge * edge }, (_, index) => [
        ...scene((index % edge) / (edge - 1), Math.floor(index / edge) / (edge - 1), frameIndex),
        255,
      ]);
      return {
        timeSec: frameIndex / 30,
        planes: [new Uint8Array(new Uint8ClampedArray(pixels.flat()))],
      };
    });
  };
  const files = { sourceUri: 'source', outputUri: 'output' };
  const fault = await findVideoFault(
    { sampleFrames } as Decoder,
    files,
    createVideoInfo({ durationSec }),
  );
  return { fault, requests };
}

function mapColors(scene: Scene, mapColor: (color: number[]) => number[]): Scene {
  return (...position) => mapColor(scene(...position));
}

describe('findVideoFault', () => {
  describe.each([
    ['daylight', getDaylightColor],
    ['night', getNightColor],
  ])('in a %s scene', (_sceneTitle, scene) => {
    it('accepts a noisy copy', async () => {
      const getNoisyColor: Scene = (x, y, frameIndex) =>
        scene(x, y, frameIndex).map(
          (level, channel) => level + 10 * Math.sin(977 * x * y + 311 * x + frameIndex + channel),
        );
      expect((await compareScenes(scene, getNoisyColor)).fault).toBeNull();
    });

    it.each<[string, Scene]>([
      ['black', () => [0, 0, 0]],
      [
        'green for 3 s',
        (x, y, frameIndex) =>
          frameIndex > 90 && frameIndex < 180 ? [0, 135, 0] : scene(x, y, frameIndex),
      ],
      [
        'green in its bottom eighth',
        (x, y, frameIndex) => (y > 0.87 ? [0, 135, 0] : scene(x, y, frameIndex)),
      ],
      [
        'black in its last frame',
        (x, y, frameIndex) => (frameIndex === 599 ? [0, 0, 0] : scene(x, y, frameIndex)),
      ],
      ['mirrored', (x, y, frameIndex) => scene(1 - x, y, frameIndex)],
      ['upside down', (x, y, frameIndex) => scene(1 - x, 1 - y, frameIndex)],
      ['turned a quarter', (x, y, frameIndex) => scene(y, 1 - x, frameIndex)],
      ['swapped in red and blue', mapColors(scene, (color) => color.reverse())],
    ])('rejects a copy that is %s', async (_title, output) => {
      expect((await compareScenes(scene, output)).fault).not.toBeNull();
    });
  });

  it('rejects a frozen copy of a scene in which little moves', async () => {
    const source: Scene = (x, y, frameIndex) =>
      getDaylightColor(x, y, x < 0.2 && y < 0.2 ? frameIndex : 0);
    const { fault } = await compareScenes(source, (x, y, frameIndex) =>
      source(x, y, Math.min(frameIndex, 300)),
    );
    expect(fault).toContain('frozen');
  });

  it('rejects limited-range levels that are tagged as full range', async () => {
    const output = mapColors(getDaylightColor, (color) =>
      color.map((level) => 16 + (level * 219) / 255),
    );
    expect((await compareScenes(getDaylightColor, output)).fault).toContain('levels');
  });

  it('accepts a copy that is one frame late at a cut', async () => {
    const source: Scene = (x, y, frameIndex) =>
      (frameIndex < 300 ? getDaylightColor : getNightColor)(x, y, frameIndex);
    const { fault } = await compareScenes(source, (x, y, frameIndex) =>
      source(x, y, frameIndex - 1),
    );
    expect(fault).toBeNull();
  });

  it.each([
    [1, 9],
    [60, 31],
    [3600, 60],
  ])(
    'samples %d s at %d times, and the source at the times of those frames',
    async (durationSec, sampleCount) => {
      const { requests } = await compareScenes(getNightColor, getNightColor, durationSec);
      expect(
        requests.map(({ uri, timesSec }) => [
          uri,
          timesSec!.length,
          timesSec![0],
          timesSec!.at(-1),
        ]),
      ).toEqual([
        ['output', sampleCount, 0, durationSec],
        ['source', sampleCount, 0, (durationSec * 30 - 1) / 30],
      ]);
    },
  );
});
