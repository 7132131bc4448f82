import { existsSync } from 'node:fs';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import {
  createTemporaryPath,
  drawPicture,
  generatePhoto,
  generateVideo,
  measureDifference,
  probeVideo,
  readFramePixels,
  readPhoto,
} from '../../../test/support';
import { decodeFrameIndex, FRAME_INDEX_PERIOD, generateIndexedVideo, openFile } from './fixtures';

const MAX_SIZE = { width: 1000, height: 1000 };
const LUMA_SAMPLE = {
  scaledSize: { width: 1, height: 1 },
  regions: null,
  pixelFormat: 'luma',
} as const;

/** Frame 29 stays on screen from 1 s to 6 s, as in a screen recording. */
const PAUSED_VIDEO = {
  durationSec: 7,
  videoFilter: "select='not(between(n,30,179))'",
  outputArguments: ['-fps_mode', 'passthrough', '-g', '10'],
};

describe('sampleFrames', () => {
  it.each([
    { name: 'dense', options: {}, timesSec: [0, 0, 0.52, 0.54, 1.9], indexes: [0, 0, 15, 16, 57] },
    { name: 'trailing', options: {}, timesSec: [1.95, 2, 99], indexes: [58, 59, 59] },
    {
      name: 'sparse',
      options: {
        durationSec: 9,
        videoFilter: 'scale=640:480',
        audioSource: null,
        outputArguments: ['-g', '45', '-qmax', '12'],
      },
      timesSec: [1.49, 8.5, 8.54],
      indexes: [44, 255, 256],
    },
    { name: 'variable-rate', options: PAUSED_VIDEO, timesSec: [5.99, 6], indexes: [29, 180] },
  ])('selects the exact frames for $name times', async ({ options, timesSec, indexes }) => {
    const { decoder, uri } = await openFile(await generateIndexedVideo(options));
    const frames = await decoder.sampleFrames({ uri, timesSec, ...LUMA_SAMPLE });
    expect(frames.map(({ timeSec, planes }) => [timeSec, decodeFrameIndex(planes[0][0])])).toEqual(
      indexes.map((index) => [expect.closeTo(index / 30, 4), index % FRAME_INDEX_PERIOD]),
    );
  });
});

describe('openClip', () => {
  it('gives H.264 and AAC of just the range, outside the work directory', async () => {
    const { sandbox, decoder, files, uri } = await openFile(
      await generateIndexedVideo({ codec: 'hevc', durationSec: 6 }),
    );
    const clip = await decoder.openClip(uri, { startSec: 3, durationSec: 1 });
    expect(await probeVideo(sandbox.resolvePath(clip.uri))).toMatchObject({
      durationSec: expect.closeTo(1.1, 1),
      video: { codec_name: 'h264' },
      audio: { codec_name: 'aac' },
    });
    expect(await files.listWorkPaths()).toEqual([]);
  });

  it.each([
    { name: 'constant', options: {}, startSec: 0.52, expectedIndexes: [15, 30] },
    { name: 'variable', options: PAUSED_VIDEO, startSec: 5.5, expectedIndexes: [29, 30] },
    { name: 'paused', options: PAUSED_VIDEO, startSec: 4, expectedIndexes: [29, 29] },
  ])(
    "presents a $name-rate source's frames from startSec on",
    async ({ options, startSec, expectedIndexes }) => {
      const { decoder, uri } = await openFile(await generateIndexedVideo(options));
      const clip = await decoder.openClip(uri, { startSec, durationSec: 1 });
      const timesSec = [clip.startSec, clip.startSec + 0.5];
      const frames = await decoder.sampleFrames({ uri: clip.uri, timesSec, ...LUMA_SAMPLE });
      expect(frames.map(({ planes }) => decodeFrameIndex(planes[0][0]))).toEqual(expectedIndexes);
    },
  );

  it.each([
    { transfer: 'arib-std-b67', signal: 0.75 },
    { transfer: 'smpte2084', signal: 0.58 },
  ])('maps reference white in $transfer to one SDR level', async ({ transfer, signal }) => {
    const sourcePath = await generateVideo(createTemporaryPath('hdr.mp4'), {
      codec: 'hevc',
      durationSec: 0.2,
      videoFilter:
        `format=yuv420p10le,lutyuv=y=64+876*${signal}:u=512:v=512,` +
        `setparams=color_primaries=bt2020:color_trc=${transfer}:colorspace=bt2020nc`,
      outputArguments: ['-pix_fmt', 'yuv420p10le'],
    });
    const { sandbox, decoder, uri } = await openFile(sourcePath);
    const clip = await decoder.openClip(uri, { startSec: 0, durationSec: 1 });
    const color = (await readFramePixels(sandbox.resolvePath(clip.uri))).subarray(0, 3);
    expect(measureDifference(color, Uint8Array.of(190, 190, 190))).toBeLessThan(4);
  });

  it('removes the clip on release', async () => {
    const { sandbox, decoder, uri } = await openFile(await generateIndexedVideo());
    const clip = await decoder.openClip(uri, { startSec: 0, durationSec: 1 });
    await decoder.release(clip.uri);
    expect(existsSync(sandbox.resolvePath(clip.uri))).toBe(false);
  });
});

describe('renderStill', () => {
  it('takes the region from the upright picture, without loss', async () => {
    const image = drawPicture().withMetadata({ orientation: 5 });
    const sourcePath = await generatePhoto(createTemporaryPath('rotated.jpg'), image);
    const { sandbox, decoder, uri } = await openFile(sourcePath);
    const region = { x: 11, y: 201, width: 61, height: 101 };

    const still = await decoder.renderStill({ uri, timeSec: null, region, maxSize: MAX_SIZE });

    const upright = sharp(await (await readPhoto(sourcePath)).png().toBuffer());
    const expected = await upright
      .extract({ left: 11, top: 201, width: 61, height: 101 })
      .raw()
      .toBuffer();
    expect(
      measureDifference(await sharp(sandbox.resolvePath(still.uri)).raw().toBuffer(), expected),
    ).toBe(0);
  });

  it('renders the video frame that is on screen at timeSec', async () => {
    const { sandbox, decoder, uri } = await openFile(await generateIndexedVideo());
    const still = await decoder.renderStill({
      uri,
      timeSec: 1.02,
      region: null,
      maxSize: MAX_SIZE,
    });
    const [red] = await sharp(sandbox.resolvePath(still.uri)).raw().toBuffer();
    expect(decodeFrameIndex(red)).toBe(30);
  });
});
