import { describe, expect, it } from 'vitest';

import {
  compressFile,
  createTemporaryPath,
  generateVideo,
  probeVideo,
  readFramePixels,
  tagCleanAperture,
  tagQuarterTurn,
} from '../support';

const MIN_WHITE_LEVEL = 230;

/** Black, but for a white area of 120x80 that the clean aperture frames. */
async function createFramedVideo() {
  const filePath = await generateVideo(createTemporaryPath('live.mov'), {
    durationSec: 1,
    pattern: 'color',
    videoFilter: 'drawbox=x=32:y=8:w=120:h=80:color=white:thickness=fill',
    audioSource: null,
  });
  await tagCleanAperture(filePath, [120, 80, 12, -12]);
  return filePath;
}

async function expectWhiteCopy(sourcePath: string, size: { width: number; height: number }) {
  const { outputPath } = await compressFile(sourcePath);
  expect((await probeVideo(outputPath)).video).toMatchObject(size);
  expect(Math.min(...(await readFramePixels(outputPath)))).toBeGreaterThan(MIN_WHITE_LEVEL);
}

describe('a clip with a clean aperture', () => {
  it('is cropped to it', async () => {
    await expectWhiteCopy(await createFramedVideo(), { width: 120, height: 80 });
  });

  it('is cropped to it when it is also rotated', async () => {
    const sourcePath = await createFramedVideo();
    await tagQuarterTurn(sourcePath);
    await expectWhiteCopy(sourcePath, { width: 80, height: 120 });
  });
});
