import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createMp4DatePatches, inspectMedia } from '@pare/formats';
import { execa } from 'execa';
import { afterAll, describe, expect, it } from 'vitest';
import { generateVideo, type VideoOptions } from '../support/generate-video';

const directory = await mkdtemp(path.join(tmpdir(), 'pare-inspection-'));

afterAll(() => rm(directory, { recursive: true }));

async function generateSource(fileName: string, options: VideoOptions) {
  const defaults = { width: 130, height: 74, durationSec: 1, videoBitsPerSec: 100_000 };
  const bytes = await readFile(
    await generateVideo(path.join(directory, fileName), { ...defaults, ...options }),
  );
  const read = async (offset: number, length: number) => bytes.subarray(offset, offset + length);
  return { bytes, size: bytes.length, read };
}

describe('inspection of files that FFmpeg wrote', () => {
  it.each([
    ['fragmented.mp4', '-g 10 -movflags frag_keyframe+empty_moov', {}],
    ['negative-offsets.mp4', '-movflags negative_cts_offsets', {}],
    [
      'anamorphic-interlaced.mp4',
      '-vf scale=132:76,setsar=4/3 -flags +ildct',
      { displaySize: { width: 176, height: 76 } },
    ],
    ['surround-aac.mp4', '-ac 6', { audioTracks: [{ codec: 'aac', channelCount: 6 }] }],
    ['quadraphonic-aac.mp4', '-ac 4 -channel_layout quad', { audioTracks: [{ channelCount: 4 }] }],
    ['surround-ac3.mp4', '-c:a ac3 -ac 6', { audioTracks: [{ codec: 'ac3', channelCount: 6 }] }],
    ['surround-eac3.mp4', '-c:a eac3 -ac 6', { audioTracks: [{ codec: 'ac3', channelCount: 6 }] }],
    [
      'mono-aac.mov',
      '-ac 1',
      { container: 'mov', audioTracks: [{ codec: 'aac', channelCount: 1 }] },
    ],
    [
      'high-rate-pcm.mov',
      '-c:a pcm_s24le -ar 96000',
      { audioTracks: [{ codec: 'pcm', sampleRateHz: 96_000, bitsPerSec: 4_608_000 }] },
    ],
    [
      'tagged.mkv',
      '-metadata creation_time=2019-05-04T08:00:00Z -metadata location=-33.86-070.65/',
      {
        metadata: { capturedAt: '2019-05-04T08:00:00Z', location: { longitude: -70.65 } },
        audioTracks: [{ codec: 'aac', channelCount: 2 }],
      },
    ],
  ])('describes %s', async (fileName, outputOptions, expected) => {
    const source = await generateSource(fileName, { outputArguments: outputOptions.split(' ') });
    expect(await inspectMedia(source)).toMatchObject({
      codec: 'h264',
      frameCount: 30,
      durationSec: expect.closeTo(1, 1),
      ...expected,
    });
  });

  it('finds HLG that only an SEI message states', async () => {
    const outputArguments = [
      '-pix_fmt',
      'yuv420p10le',
      '-x265-params',
      'colorprim=9:transfer=14:colormatrix=9:atc-sei=18:log-level=error',
    ];
    const source = await generateSource('compatible-hlg.mp4', { codec: 'hevc', outputArguments });
    expect(await inspectMedia(source)).toMatchObject({ bitDepth: 10, hdrTransfer: 'hlg' });
  });

  it('patches a date that ffprobe reads from the movie and both tracks', async () => {
    const source = await generateSource('undated.mp4', {});
    const patches = await createMp4DatePatches(source, '2019-05-04T10:00:00+02:00');
    for (const { bytes, offset } of patches) source.bytes.set(bytes, offset);
    const filePath = path.join(directory, 'dated.mp4');
    await writeFile(filePath, source.bytes);

    const entries = 'format_tags=creation_time:stream_tags=creation_time';
    const { stdout } = await execa('ffprobe', [
      '-show_entries',
      entries,
      '-of',
      'csv=p=0',
      filePath,
    ]);
    expect(stdout.match(/2019-05-04T08:00:00/g)).toHaveLength(3);
  });
});
