import { describe, expect, it } from 'vitest';
import { compressAndCompare, readStageRow } from './support/compare-stage';
import { addVideo } from './support/library-setup';
import { openPreview } from './support/open-preview';

const BIT_COUNT = 10;
const FRAMES_PER_SEC = 60;

/** Burns each frame's number in as black and white columns, the lowest bit on the left. */
const FRAME_NUMBER_FILTER = [
  `scale=${BIT_COUNT}:2`,
  "geq=lum='16+219*mod(floor(N/pow(2,X)),2)':cb=128:cr=128",
  'scale=160:120:flags=neighbor',
].join(',');

function decodeFrameNumber(lumas) {
  let frameNumber = 0;
  for (let bit = 0; bit < BIT_COUNT; bit++) {
    const luma = lumas[Math.floor(((bit + 0.5) / BIT_COUNT) * lumas.length)];
    frameNumber += luma > 128 ? 2 ** bit : 0;
  }
  return frameNumber;
}

/** The Small preset limits the frame rate, so the copy has only the even frames. */
async function openVideoComparison(durationSec, previewOptions?) {
  const preview = await openPreview(previewOptions);
  await addVideo(preview.sandbox, 'Counter', {
    durationSec,
    framesPerSec: FRAMES_PER_SEC,
    pattern: 'color',
    videoFilter: FRAME_NUMBER_FILTER,
  });
  await preview.launchApp();
  await preview.app.openCompressSettings(['Counter']);
  await preview.app.tapSegment('Small');
  await compressAndCompare(preview, 'Counter');
  await preview.app.tapSegment('Split');
  return preview;
}

/** The frame numbers that the user sees, read from a screenshot. */
async function readVisibleFrames(page) {
  const lumas = await readStageRow(page);
  const middle = lumas.length / 2;
  return [lumas.slice(0, middle), lumas.slice(middle)].map(decodeFrameNumber);
}

/** The frame that each player holds at one instant, or `null` unless both are playing. */
async function readPlayingFrames(page) {
  const rows = await page.locator('video').evaluateAll((videos) => {
    const context = new OffscreenCanvas(160, videos.length).getContext('2d');
    videos.forEach((video, index) => context.drawImage(video, 0, index, 160, 1));
    return videos.some((video) => video.paused)
      ? null
      : videos.map((_video, index) =>
          [...context.getImageData(0, index, 160, 1).data].filter(
            (_value, offset) => offset % 4 === 0,
          ),
        );
  });
  return rows?.map(decodeFrameNumber) ?? null;
}

/**
 * Each call samples both players, and resolves with the drift over the last complete loop, in frames
 * of the original. It is the median, because a loaded machine stalls either player now and then.
 */
function createDriftSampler(page) {
  const driftsByLoop = [];
  let previousFrame = 0;
  return async () => {
    const frames = await readPlayingFrames(page);
    if (frames) {
      const [originalFrame, copyFrame] = frames;
      if (copyFrame < previousFrame - FRAMES_PER_SEC) driftsByLoop.push([]);
      driftsByLoop.at(-1)?.push(Math.abs(originalFrame - copyFrame));
      previousFrame = copyFrame;
    }
    const drifts = driftsByLoop.at(-2)?.toSorted((a, b) => a - b) ?? [Infinity];
    return drifts[Math.floor(drifts.length / 2)];
  };
}

describe('video in Compare', () => {
  it('keeps the players within one frame of the copy over a loop, after one has jumped', async () => {
    const { page } = await openVideoComparison(3);
    await expect.poll(() => readPlayingFrames(page)).not.toBeNull();

    await page
      .locator('video')
      .first()
      .evaluate((video) => (video.currentTime += 0.5));

    await expect.poll(createDriftSampler(page)).toBeLessThanOrEqual(2);
  });

  it('shows the same frame on both sides when paused, though the copy has half as many', async () => {
    const { app, page } = await openVideoComparison(3);
    await expect.poll(async () => (await readPlayingFrames(page))?.[0]).toBeGreaterThan(10);

    await app.tapButton('Pause');

    const timecode = await page.getByText(/^0:0\d\.\d\d$/).textContent();
    const copyFrameIndex = Math.round((Number(timecode.slice(2)) * FRAMES_PER_SEC) / 2);
    const expectedFrame = 2 * copyFrameIndex;
    await expect.poll(() => readVisibleFrames(page)).toEqual([expectedFrame, expectedFrame]);
  });

  it('steps by frame through the clip that is picked on the filmstrip', async () => {
    const { app, page } = await openVideoComparison(7, { reducedMotion: 'reduce' });

    await app.getControl('slider', 'Clip to compare').tap({ position: { x: 340, y: 20 } });
    await expect.poll(() => readVisibleFrames(page)).toEqual([120, 120]);
    await app.tapButton('Next frame');
    await app.tapButton('Next frame');
    await expect.poll(() => readVisibleFrames(page)).toEqual([124, 124]);
    await app.tapButton('Previous frame');
    await expect.poll(() => readVisibleFrames(page)).toEqual([122, 122]);
  });
});
