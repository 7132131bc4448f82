import { readFile, writeFile } from 'node:fs/promises';
import type { Preset } from '@pare/contracts';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import {
  compressFiles,
  createTemporaryPath,
  drawPicture,
  generateVideo,
  runFfmpeg,
} from '../support';

async function runJob(sourcePath: string, settings: Partial<Preset> = {}) {
  const { results } = await compressFiles([sourcePath], settings);
  return results[0].job;
}

async function createFile(fileName: string, bytes: Uint8Array) {
  const filePath = createTemporaryPath(fileName);
  await writeFile(filePath, bytes);
  return filePath;
}

async function createRgbaPng(alpha: number) {
  const create = {
    width: 64,
    height: 64,
    channels: 4,
    background: { r: 200, g: 40, b: 40, alpha },
  } as const;
  return createFile('sticker.png', await sharp({ create }).png().toBuffer());
}

/** A TIFF preview that decodes, under a copy of its directory with the DNGVersion tag added. */
async function createDng() {
  const tiff = await drawPicture().tiff({ compression: 'none' }).toBuffer();
  const directoryOffset = tiff.readUInt32LE(4);
  const entryCount = tiff.readUInt16LE(directoryOffset);
  const directory = Buffer.from(
    tiff.subarray(directoryOffset, directoryOffset + 2 + entryCount * 12),
  );
  directory.writeUInt16LE(entryCount + 1);
  tiff.writeUInt32LE(tiff.length, 4);
  const dngVersionEntry = Buffer.from('12c601000400000001040000', 'hex');
  return createFile(
    'photo.dng',
    Buffer.concat([tiff, directory, dngVersionEntry, Buffer.alloc(4)]),
  );
}

describe('skipped sources', () => {
  it('acceptance check 4: a transparent PNG is skipped when JPEG is chosen', async () => {
    const job = await runJob(await createRgbaPng(0.5), { photoFormat: 'jpeg' });
    expect(job).toMatchObject({ state: 'skipped', skipReason: 'transparency' });
  });

  it('does not take an opaque alpha channel for transparency', async () => {
    const job = await runJob(await createRgbaPng(1), { photoFormat: 'jpeg' });
    expect(job.state).toBe('saved');
  });

  it('acceptance check 11: a RAW photo is skipped', async () => {
    expect(await runJob(await createDng())).toMatchObject({ state: 'skipped', skipReason: 'raw' });
  });

  it('field case: a three-frame PNG named .png is skipped as animated', async () => {
    const sourcePath = createTemporaryPath('spinner.png');
    await runFfmpeg([
      '-f',
      'lavfi',
      '-i',
      'testsrc2=size=64x64',
      '-frames:v',
      '3',
      '-f',
      'apng',
      sourcePath,
    ]);
    expect(await runJob(sourcePath)).toMatchObject({ state: 'skipped', skipReason: 'animated' });
  });

  it('field case: 20 MB and 10 minutes at 40% with audio 128 is skipped as already smaller', async () => {
    const segmentPath = await generateVideo(createTemporaryPath('segment.mp4'), {
      durationSec: 10,
      framesPerSec: 10,
      videoBitsPerSec: 135_000,
      audioSource: 'anoisesrc=sample_rate=48000:seed=1',
      outputArguments: ['-b:a', '128k'],
    });
    const sourcePath = createTemporaryPath('lecture.mp4');
    await runFfmpeg(['-stream_loop', '59', '-i', segmentPath, '-c', 'copy', sourcePath]);

    const job = await runJob(sourcePath, { targetValue: 40, audioKbps: 128 });
    expect(job.sourceBytes / 20_000_000).toBeCloseTo(1, 1);
    expect(job).toMatchObject({ state: 'skipped', skipReason: 'already-smaller' });
  });
});

describe('bad sources', () => {
  it('names the cause for each, and goes on to the next', async () => {
    const jpeg = await drawPicture().jpeg().toBuffer();
    const video = await readFile(
      await generateVideo(createTemporaryPath('whole.mp4'), { durationSec: 0.5 }),
    );
    const { results } = await compressFiles([
      await createFile('empty.jpg', new Uint8Array()),
      await createFile('half.jpg', jpeg.subarray(0, jpeg.length >> 1)),
      await createFile('half.mp4', video.subarray(0, video.length >> 1)),
      await createFile('notes.mov', Buffer.from('Not a video. '.repeat(10))),
      await createFile('jpeg-inside.png', jpeg),
    ]);
    expect(results.map(({ job }) => job.error ?? job.skipReason ?? job.state)).toEqual([
      'empty-file',
      'truncated-file',
      'truncated-file',
      'unsupported-format',
      'saved',
    ]);
  });

  it.each([1, 6])(
    'fails a JPEG of orientation %d whose image data is cut before an end marker',
    async (orientation) => {
      const jpeg = await drawPicture().withMetadata({ orientation }).jpeg().toBuffer();
      const bytes = Buffer.concat([jpeg.subarray(0, -500), jpeg.subarray(-2)]);
      const job = await runJob(await createFile('cut.jpg', bytes));
      expect(job).toMatchObject({ state: 'failed', error: 'truncated-file' });
    },
  );

  it('does not take a grey border for missing JPEG data', async () => {
    const jpeg = await drawPicture()
      .extend({ bottom: 80, background: '#808080' })
      .jpeg()
      .toBuffer();
    const job = await runJob(await createFile('grey.jpg', jpeg), { photoFormat: 'jpeg' });
    expect(job.state).toBe('saved');
  });

  it('refuses a photo above 250 megapixels by its header', async () => {
    const jpeg = await drawPicture().jpeg().toBuffer();
    const frameHeaderOffset = jpeg.indexOf('ffc0', 0, 'hex');
    jpeg.writeUInt16BE(16_000, frameHeaderOffset + 5);
    jpeg.writeUInt16BE(16_000, frameHeaderOffset + 7);
    expect(await runJob(await createFile('huge.jpg', jpeg))).toMatchObject({
      state: 'failed',
      error: 'photo-too-large',
    });
  });
});
