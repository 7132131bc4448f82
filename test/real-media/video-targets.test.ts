import { readFile } from 'node:fs/promises';
import { APP_ALBUM_TITLE, BYTES_PER_MB } from '@pare/contracts';
import { expect, it } from 'vitest';
import { compressFile, createTemporaryPath, generateVideo, probeVideo } from '../support';

// The check takes over a minute of CPU time, and shares its cores with other test files.
const FULL_SIZE_TIMEOUT_MS = 600_000;

it(
  'acceptance check 2: 40% of a 100 MB, 60 s video is 40 MB, saved beside the original',
  { timeout: FULL_SIZE_TIMEOUT_MS },
  async () => {
    // Grain lets a small picture, which encodes quickly, take up the whole bitrate.
    const sourcePath = await generateVideo(createTemporaryPath('holiday.mp4'), {
      width: 256,
      height: 192,
      durationSec: 60,
      framesPerSec: 24,
      videoBitsPerSec: 13_080_000,
      videoFilter: 'noise=alls=24:allf=t',
      audioSource: 'anoisesrc=sample_rate=48000:amplitude=0.1:seed=1',
      outputArguments: ['-preset', 'ultrafast'],
    });
    expect(Math.abs((await probeVideo(sourcePath)).bytes / BYTES_PER_MB - 100)).toBeLessThan(1);

    const { sandbox, job, originalPath, outputPath } = await compressFile(sourcePath, {
      targetMode: 'percent',
      targetValue: 40,
      videoCodec: 'hevc',
      audioKbps: 128,
    });

    const { bytes, durationSec, video, audio } = await probeVideo(outputPath);
    expect(bytes / BYTES_PER_MB).toBeGreaterThan(38);
    expect(bytes / BYTES_PER_MB).toBeLessThan(42);
    expect(durationSec).toBeCloseTo(60, 1);
    expect(video).toMatchObject({ codec_name: 'hevc', codec_tag_string: 'hvc1' });
    expect(Number(audio?.bit_rate) / 128_000).toBeCloseTo(1, 1);

    const { library } = sandbox.services;
    const [album] = await library.listAlbums();
    expect(album.title).toBe(APP_ALBUM_TITLE);
    expect(await library.listAlbumAssetIds(album.id)).toEqual([job.savedAssetId]);
    expect(await library.lookUpAssets([job.sourceAssetId])).toMatchObject([
      { presence: 'present' },
    ]);
    expect((await readFile(originalPath)).equals(await readFile(sourcePath))).toBe(true);
  },
);

it('acceptance check 3: a limit of 30 turns a 60 fps video into 30 fps', async () => {
  const sourcePath = await generateVideo(createTemporaryPath('smooth.mp4'), { framesPerSec: 60 });
  const { outputPath } = await compressFile(sourcePath, { maxFps: 30 });
  expect((await probeVideo(outputPath)).video).toMatchObject({
    avg_frame_rate: '30/1',
    r_frame_rate: '30/1',
    nb_frames: '60',
  });
});

it('meets a target just above the bitrate floor when the busy scene comes last', async () => {
  const sourcePath = await generateVideo(createTemporaryPath('fireworks.mp4'), {
    durationSec: 10,
    videoBitsPerSec: 850_000,
    videoFilter: "noise=alls=35:allf=t:enable='gt(t,7)'",
    audioSource: null,
  });
  const { job } = await compressFile(sourcePath);
  expect(job.outputBytes).toBeLessThan(job.sourceBytes * 0.4 * 1.05);
});
