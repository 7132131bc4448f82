import sharp from 'sharp';
import { expect, it } from 'vitest';

import {
  compressFile,
  createTemporaryPath,
  generatePhoto,
  generateVideo,
  runFfmpeg,
  type VideoOptions,
} from '../support';

/** Coarse noise that changes with every frame, which no encoder can predict. */
const buildGrainFilter = (enableExpression = '1') =>
  `scale=iw/3:ih/3,noise=c0s=60:c0f=t:enable='${enableExpression}',scale=iw*3:ih*3`;

const createAutoSettings = (targetValue: number) =>
  ({ targetMode: 'auto', targetValue, videoCodec: 'h264', photoFormat: 'jpeg' }) as const;

function generateClip(options: VideoOptions) {
  const defaults = { width: 384, height: 216, audioSource: null };
  return generateVideo(createTemporaryPath('clip.mp4'), { ...defaults, ...options });
}

it('spends fewer bytes on a video for a lower Auto score', async () => {
  const sourcePath = await generateClip({
    durationSec: 1,
    videoFilter: buildGrainFilter(),
    videoBitsPerSec: 12_000_000,
  });

  const { job: best } = await compressFile(sourcePath, createAutoSettings(95));
  const { job: smallest } = await compressFile(sourcePath, createAutoSettings(82));

  expect(Math.abs(best.report!.quality!.meanScore - 95)).toBeLessThan(2);
  expect(Math.abs(smallest.report!.quality!.meanScore - 82)).toBeLessThan(2);
  expect(smallest.outputBytes).toBeLessThan(best.outputBytes! * 0.8);
});

it('scores a variable-rate video well through trial windows and a frame-rate limit', async () => {
  const sourcePath = await generateClip({
    durationSec: 20,
    width: 160,
    height: 90,
    framesPerSec: 60,
    videoFilter: "select='gt(mod(n,7),1)'",
    outputArguments: ['-fps_mode', 'passthrough'],
  });

  const { job } = await compressFile(sourcePath, { ...createAutoSettings(90), maxFps: 24 });

  expect(job.report).toMatchObject({ missedTargetScore: null, quality: { isLowQuality: false } });
  expect(job.outputBytes).toBeLessThan(job.sourceBytes * 0.3);
});

it('judges a copy with fewer pixels at its own size', async () => {
  const sourcePath = await generateClip({
    width: 1440,
    height: 1440,
    durationSec: 0.3,
    videoBitsPerSec: 20_000_000,
  });

  const { job } = await compressFile(sourcePath, { maxVideoShortEdge: 720, videoCodec: 'h264' });

  expect(job.report!.output.displaySize).toEqual({ width: 720, height: 720 });
  expect(job.report!.quality!.meanScore).toBeGreaterThan(90);
});

it('finds and flags the stretch that a size target ruins', async () => {
  const sourcePath = await generateClip({
    durationSec: 16,
    videoFilter: buildGrainFilter('between(t,9,13)'),
    videoBitsPerSec: 3_000_000,
  });

  const { job } = await compressFile(sourcePath, { targetValue: 10, videoCodec: 'h264' });

  expect(Math.abs(job.report!.quality!.weakestTimeSec! - 11)).toBeLessThan(2);
  expect(job.report!.quality!.isLowQuality).toBe(true);
});

it('spends fewer bytes on a photo for a lower Auto score', async () => {
  const picture = 'color=gray:size=256x192,noise=c0s=12,scale=640:480';
  const png = await runFfmpeg([
    '-f',
    'lavfi',
    '-i',
    picture,
    '-frames:v',
    '1',
    '-c:v',
    'png',
    '-f',
    'image2',
    '-',
  ]);
  const sourcePath = await generatePhoto(createTemporaryPath('photo.jpg'), sharp(png));

  const { job: best } = await compressFile(sourcePath, createAutoSettings(95));
  const { job: smallest } = await compressFile(sourcePath, createAutoSettings(82));

  expect(Math.abs(best.report!.quality!.meanScore - 95)).toBeLessThan(2);
  expect(smallest.report!.quality!.meanScore).toBeGreaterThan(81);
  expect(smallest.outputBytes).toBeLessThan(best.outputBytes! * 0.8);
});
