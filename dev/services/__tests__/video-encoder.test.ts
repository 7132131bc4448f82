import { readFile, writeFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import {
  createTemporaryPath,
  generateVideo,
  measureDifference,
  probeVideo,
  readFramePixels,
  readFrameTimes,
  runFfmpeg,
} from '../../../test/support';
import { decodeFrameIndex, encodeFile, generateIndexedVideo, prepareRun } from './fixtures';

async function readFirstFrameIndex(filePath: string) {
  return decodeFrameIndex((await readFramePixels(filePath))[0]);
}

describe('the video encoder', () => {
  it.each(['hevc', 'h264'] as const)(
    'meets the bitrate in %s while it drops frames',
    async (codec) => {
      const sourcePath = await generateVideo(createTemporaryPath('grain.mp4'), {
        durationSec: 10,
        framesPerSec: 60,
        videoFilter: 'noise=alls=20:allf=t',
        audioSource: null,
      });
      const plan = { codec, videoBitsPerSec: 400_000, frameRateLimit: 30, framesPerSec: 30 };
      const { video } = await probeVideo(await encodeFile(sourcePath, plan));
      expect(Number(video.bit_rate) / plan.videoBitsPerSec).toBeCloseTo(1, 1);
    },
  );

  it.each([
    { limit: 30, expectedIndexes: [0, 2, 4, 6, 8, 10, 12, 14] },
    { limit: 24, expectedIndexes: [0, 3, 5, 8, 10, 13] },
  ])(
    'keeps the timestamps of 60 fps frames at a limit of $limit',
    async ({ limit, expectedIndexes }) => {
      const sourcePath = await generateIndexedVideo({ framesPerSec: 60, durationSec: 0.25 });
      const outputPath = await encodeFile(sourcePath, {
        frameRateLimit: limit,
        framesPerSec: limit,
      });
      expect(await readFrameTimes(outputPath)).toEqual(
        expectedIndexes.map((index) => expect.closeTo(index / 60, 4)),
      );
    },
  );

  it.each([
    { startSec: 1, expectedIndex: 30 },
    { startSec: 1.01, expectedIndex: 31 },
  ])(
    'starts a range at $startSec s with frame $expectedIndex',
    async ({ startSec, expectedIndex }) => {
      const timeRange = { startSec, durationSec: 0.5 };
      const outputPath = await encodeFile(await generateIndexedVideo(), { timeRange });
      expect(await readFirstFrameIndex(outputPath)).toBe(expectedIndex);
      expect((await probeVideo(outputPath)).video).toMatchObject({ start_pts: 0, nb_frames: '15' });
    },
  );

  it('leaves out the frames that an edit list hides', async () => {
    const trimmedPath = createTemporaryPath('trimmed.mp4');
    await runFfmpeg(['-ss', '0.5', '-i', await generateIndexedVideo(), '-c', 'copy', trimmedPath]);
    const outputPath = await encodeFile(trimmedPath);
    expect(await readFirstFrameIndex(outputPath)).toBe(15);
    expect((await probeVideo(outputPath)).video.nb_frames).toBe('45');
  });

  it('presents a long last frame until the end of the source', async () => {
    const { sandbox, request } = await prepareRun(
      await generateIndexedVideo({ audioSource: null }),
    );
    Object.assign(request.plan.source, { durationSec: 5 });
    const { uri } = await sandbox.services.encoder.start(request);
    expect((await probeVideo(sandbox.resolvePath(uri))).durationSec).toBeCloseTo(5, 2);
  });

  it('applies a mirroring matrix to the pixels', async () => {
    const sourcePath = await generateVideo(createTemporaryPath('selfie.mp4'));
    const expectedPath = await generateVideo(createTemporaryPath('expected.mp4'), {
      videoFilter: 'hflip',
    });
    const bytes = await readFile(sourcePath);
    const matrixOffset = bytes.indexOf('tkhd', bytes.lastIndexOf('moov')) + 44;
    bytes.writeInt32BE(-0x10000, matrixOffset);
    await writeFile(sourcePath, bytes);

    const pixels = await readFramePixels(await encodeFile(sourcePath));
    expect(measureDifference(pixels, await readFramePixels(expectedPath))).toBeLessThan(5);
  });

  it('takes only the planned audio track', async () => {
    const sourcePath = await generateVideo(createTemporaryPath('tracks.mp4'), {
      outputArguments: ['-map', '0', '-map', '1', '-map', '1', '-ac:a:1', '1'],
    });
    const outputPath = await encodeFile(sourcePath, { audio: { mode: 'copy', trackIndex: 1 } });
    expect((await probeVideo(outputPath)).streams).toMatchObject([
      { codec_type: 'video' },
      { channels: 1 },
    ]);
  });

  it("writes the camera tags and leaves out the source's Live Photo identifier", async () => {
    const sourcePath = await generateVideo(createTemporaryPath('live.mov'), {
      outputArguments: [
        ['-movflags', 'use_metadata_tags'],
        ['-metadata', 'com.apple.quicktime.model=iPhone 15'],
        ['-metadata', 'com.apple.quicktime.content.identifier=1234'],
      ].flat(),
    });
    const { tags } = await probeVideo(await encodeFile(sourcePath));
    expect(tags['com.apple.quicktime.model']).toBe('iPhone 15');
    expect(tags['com.apple.quicktime.content.identifier']).toBeUndefined();
  });

  it('writes the capture date into the movie header once', async () => {
    const sourcePath = await generateVideo(createTemporaryPath('dated.mp4'), {
      outputArguments: ['-metadata', 'creation_time=2019-05-04T08:00:00Z'],
    });
    const { tags } = await probeVideo(await encodeFile(sourcePath));
    expect(tags.creation_time).toBe('2019-05-04T08:00:00.000000Z');
  });

  it('rejects with not-enough-space, leaving no file, when the output does not fit', async () => {
    const { sandbox, request } = await prepareRun(await generateIndexedVideo());
    await sandbox.system.updateSettings({ freeBytes: 100 });
    await expect(sandbox.services.encoder.start(request)).rejects.toMatchObject({
      code: 'not-enough-space',
    });
    expect(await sandbox.services.files.listWorkPaths()).toEqual([]);
  });
});
