import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import {
  AUDIO_SAMPLE_RATE_HZ,
  compressFile,
  createTemporaryPath,
  generateVideo,
  measureDifference,
  probeVideo,
  readAudioSamples,
  readFramePixels,
  readFrameTimes,
  runFfmpeg,
  tagQuarterTurn,
  type VideoOptions,
} from '../support';
import { readVideoTags } from '../support/read-capture-tags';

const MAX_DIFFERENCE = 3;

function createVideo(options: VideoOptions = {}, fileName = 'clip.mp4') {
  return generateVideo(createTemporaryPath(fileName), { durationSec: 1, ...options });
}

async function compareFirstFrames(firstPath: string, secondPath: string) {
  return measureDifference(await readFramePixels(firstPath), await readFramePixels(secondPath));
}

/** The first of each run of times that lie less than half a second apart. */
function findOnsets(timesSec: number[]) {
  return timesSec.filter((timeSec, index) => index === 0 || timeSec - timesSec[index - 1] > 0.5);
}

describe('picture', () => {
  it('field case: 10-bit HLG colour bars stay 10-bit, HLG and BT.2020', async () => {
    const videoFilter =
      'setparams=color_primaries=bt2020:color_trc=arib-std-b67:colorspace=bt2020nc';
    const outputArguments = ['-pix_fmt', 'yuv420p10le'];
    const sourcePath = await createVideo({
      durationSec: 2,
      codec: 'hevc',
      pattern: 'smptehdbars',
      videoFilter,
      outputArguments,
    });
    const { outputPath } = await compressFile(sourcePath);

    expect((await probeVideo(outputPath)).video).toMatchObject({
      codec_name: 'hevc',
      pix_fmt: 'yuv420p10le',
      color_transfer: 'arib-std-b67',
      color_primaries: 'bt2020',
      color_space: 'bt2020nc',
    });
    expect(await compareFirstFrames(sourcePath, outputPath)).toBeLessThan(MAX_DIFFERENCE);
  });

  it('field case: 1920x1080 tagged 90 degrees comes out upright, with its circle round', async () => {
    const videoFilter = "geq=lum='if(lt(hypot(X-400,Y-400),200),235,16)':cb=128:cr=128";
    const sourcePath = await createVideo({
      width: 1920,
      height: 1080,
      durationSec: 0.1,
      framesPerSec: 20,
      videoBitsPerSec: 20_000_000,
      videoFilter,
      outputArguments: ['-bufsize', '1M'],
    });
    await tagQuarterTurn(sourcePath);
    const { outputPath } = await compressFile(sourcePath);

    const frame = sharp(
      await runFfmpeg(['-i', outputPath, '-frames:v', '1', '-c:v', 'png', '-f', 'image2pipe', '-']),
    );
    expect(await frame.metadata()).toMatchObject({ width: 1080, height: 1920 });
    const { info: circle } = await frame
      .trim({ threshold: 128 })
      .toBuffer({ resolveWithObject: true });
    expect([circle.width, circle.height, circle.trimOffsetLeft, circle.trimOffsetTop]).toEqual(
      [400, 400, -480, -200].map((pixelCount) => expect.closeTo(pixelCount, -1)),
    );
  });

  it.each([
    [
      'odd edges',
      { videoFilter: 'scale=161:121,setsar=1', outputArguments: ['-pix_fmt', 'yuv444p'] },
      160,
    ],
    ['non-square pixels', { videoFilter: 'setsar=3/2' }, 240],
  ])('gives a clip with %s an even size and square pixels', async (_title, options, width) => {
    const { outputPath } = await compressFile(await createVideo(options));
    expect((await probeVideo(outputPath)).video).toMatchObject({
      width,
      height: 120,
      sample_aspect_ratio: '1:1',
    });
  });

  it('keeps the levels of a full-range clip', async () => {
    const outputArguments = ['-pix_fmt', 'yuvj420p', '-color_range', 'pc'];
    const { originalPath, outputPath } = await compressFile(
      await createVideo({ pattern: 'smptehdbars', outputArguments }),
    );
    expect(await compareFirstFrames(originalPath, outputPath)).toBeLessThan(MAX_DIFFERENCE);
  });

  it('verifies a copy of heavy noise at the lowest bitrate', async () => {
    const sourcePath = await createVideo({
      width: 640,
      height: 360,
      videoBitsPerSec: 20_000_000,
      videoFilter: 'noise=alls=60:allf=t',
    });
    const { job } = await compressFile(sourcePath, {
      videoCodec: 'h264',
      targetMode: 'mbps',
      targetValue: 0.1,
    });
    expect(job.state).toBe('saved');
  });
});

describe('date and location', () => {
  it('field case: a clip at -33.86, -70.65 keeps the signed values', async () => {
    const sourcePath = await createVideo(
      { outputArguments: ['-metadata', 'location=-33.8600-070.6500/'] },
      'clip.mov',
    );
    const { outputPath } = await compressFile(sourcePath);
    expect(await readVideoTags(outputPath)).toMatchObject({ latitude: -33.86, longitude: -70.65 });
  });

  it("field case: the copy of a 2019 clip has its source's file date, library date and name stem", async () => {
    const capturedAt = '2019-05-04T08:00:00Z';
    const sourcePath = await createVideo(
      { outputArguments: ['-metadata', `creation_time=${capturedAt}`] },
      'IMG_2019.mp4',
    );
    const { sandbox, job, outputPath } = await compressFile(sourcePath);

    expect(Date.parse((await readVideoTags(outputPath)).capturedAt!)).toBe(Date.parse(capturedAt));
    expect(await sandbox.services.library.lookUpAssets([job.savedAssetId!])).toMatchObject([
      {
        snapshot: {
          attributes: { capturedAtMs: Date.parse(capturedAt) },
          details: { fileName: expect.stringMatching(/^IMG_2019/) },
        },
      },
    ]);
  });
});

describe('sound', () => {
  it.each([
    ['stereo AAC', [], 2],
    ['mono PCM', ['-c:a', 'pcm_s16le', '-ac', '1'], 1],
    ['mono MP3', ['-c:a', 'libmp3lame', '-b:a', '96k', '-ac', '1'], 1],
  ])(
    'field case: a 1 kHz tone in %s decodes from the copy',
    async (_title, outputArguments, channels) => {
      const { outputPath } = await compressFile(await createVideo({ outputArguments }, 'tone.mov'));

      const halfSecond = (await readAudioSamples(outputPath)).subarray(
        AUDIO_SAMPLE_RATE_HZ / 4,
        (AUDIO_SAMPLE_RATE_HZ * 3) / 4,
      );
      const cycleCount = halfSecond.filter(
        (sample, index) => sample >= 0 && halfSecond[index - 1] < 0,
      ).length;
      expect(cycleCount).toBeCloseTo(500, -1);
      expect((await probeVideo(outputPath)).audio).toMatchObject({ codec_name: 'aac', channels });
    },
  );

  it('field case: a clip with no audio succeeds', async () => {
    const { outputPath } = await compressFile(await createVideo({ audioSource: null }));
    expect((await probeVideo(outputPath)).streams).toMatchObject([{ codec_name: 'hevc' }]);
  });

  it('verifies the copy of a clip whose own sound is silence at a high bitrate', async () => {
    const options = { audioSource: 'anullsrc', outputArguments: ['-c:a', 'pcm_s16le'] };
    const { job } = await compressFile(await createVideo(options, 'muted.mov'));
    expect(job.state).toBe('saved');
  });

  it.each([
    [null, 6, []],
    [128, 2, ['surround-sound']],
  ])(
    'with audio %s, gives 5.1 sound %d channels and names the losses %j',
    async (audioKbps, channels, losses) => {
      const sourcePath = await createVideo({
        audioSource: 'anoisesrc=sample_rate=48000:seed=1',
        outputArguments: ['-ac', '6', '-b:a', '384k'],
      });
      const { job, outputPath } = await compressFile(sourcePath, { audioKbps });
      expect((await probeVideo(outputPath)).audio).toMatchObject({ channels });
      expect(job.report!.losses).toEqual(losses);
    },
  );

  it.each([null, 24])(
    'field case: each flash of a variable-rate clip stays within 40 ms of its beep (frame-rate limit %s)',
    async (maxFps) => {
      const isPulse = 'lt(mod(t,1.4),0.099)';
      const sourcePath = await createVideo({
        durationSec: 3,
        framesPerSec: 60,
        pattern: 'color',
        // 60 fps, but for 10 fps in the second second.
        videoFilter: `drawbox=color=white:thickness=fill:enable='${isPulse}',select='not(between(n,60,119)*mod(n,6))'`,
        audioSource: `aevalsrc='${isPulse}*sin(2*PI*1000*t)/2':sample_rate=48000`,
        outputArguments: ['-fps_mode', 'passthrough'],
      });
      const { outputPath } = await compressFile(sourcePath, { maxFps });

      const levels = await runFfmpeg([
        '-i',
        outputPath,
        '-vf',
        'scale=1:1,format=gray',
        '-fps_mode',
        'passthrough',
        '-f',
        'rawvideo',
        '-',
      ]);
      const flashTimes = findOnsets(
        (await readFrameTimes(outputPath)).filter((_, index) => levels[index] > 128),
      );
      const samples = await readAudioSamples(outputPath);
      const beepTimes = findOnsets(
        [...samples.keys()]
          .filter((index) => samples[index] > 0.2)
          .map((index) => index / AUDIO_SAMPLE_RATE_HZ),
      );
      expect([flashTimes.length, beepTimes.length]).toEqual([3, 3]);
      flashTimes.forEach((timeSec, index) =>
        expect(Math.abs(timeSec - beepTimes[index])).toBeLessThan(0.04),
      );
    },
  );
});
