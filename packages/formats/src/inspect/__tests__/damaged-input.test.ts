import { type MediaInfo, PareError } from '@pare/contracts';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { assertCompleteJpegScan, inspectMedia, probeSoundContent } from '..';
import { buildBmp } from '../../../../../test/file-builders/bmp';
import {
  buildBox,
  buildSamsungTrailer,
  encodeInt32,
  encodeInt32Le,
  encodeInt8,
  joinBytes,
} from '../../../../../test/file-builders/bytes';
import {
  AV1_CONFIG,
  H264_CONFIG,
  HEVC_CONFIG,
} from '../../../../../test/file-builders/codec-configs';
import { createPicture } from '../../../../../test/file-builders/encoded-images';
import { buildEntityGroup, buildHeif } from '../../../../../test/file-builders/heif';
import {
  buildExifSegment,
  buildJpeg,
  buildMultiPictureJpeg,
} from '../../../../../test/file-builders/jpeg';
import {
  buildFragmentedMp4,
  buildKeyedMetadata,
  buildMovieBox,
  buildVideoEntry,
  FILE_TYPE_BOX,
} from '../../../../../test/file-builders/mp4';
import { buildCameraExif } from '../../../../../test/file-builders/tiff';
import { buildWebm } from '../../../../../test/file-builders/webm';
import { buildExifBlock, createMp4DatePatches, replaceJpegExif } from '../../metadata';
import { createRecordingSource, inspectBytes } from './builders/sources';

const SEED = 1;
const RUN_COUNT = 300;
const FILE_ERROR_CODES = ['empty-file', 'truncated-file', 'corrupt-file'];
const SIGNATURE_BYTES = 24;
const EXIF = buildCameraExif();

/** The tracks point into the header itself, so that every mutation hits a parsed structure. */
function buildDenseMp4(codecConfig: Uint8Array) {
  const movieBox = buildMovieBox({
    tracks: [
      {
        sampleEntry: buildVideoEntry('hvc1', codecConfig),
        compositionOffsets: [[60, 20]],
        edits: [[600, 20]],
      },
      { handler: 'soun' },
    ],
    movieBoxes: buildKeyedMetadata({ date: '2019-05-04T10:00:00+0200', location: '-33.86-70.65/' }),
  });
  return joinBytes(FILE_TYPE_BOX, movieBox);
}

const createTaggedPicture = () =>
  createPicture(4)
    .withIccProfile('p3')
    .withExif({ IFD0: { Make: 'Acme' } });

const FILES: [string, Uint8Array][] = [
  ['JPEG', buildJpeg(buildExifSegment(EXIF))],
  [
    'HEIC',
    buildHeif(
      [{ references: { dimg: [2] } }, {}, { type: 'Exif', data: EXIF }],
      buildEntityGroup('altr', 1),
    ),
  ],
  ['AVIF', await createTaggedPicture().avif().toBuffer()],
  ['PNG', await createTaggedPicture().png().toBuffer()],
  ['WebP', await createTaggedPicture().webp().toBuffer()],
  ['GIF', await createPicture().gif().toBuffer()],
  ['BMP', buildBmp(5, 3)],
  ['HEVC MP4', buildDenseMp4(HEVC_CONFIG)],
  ['H.264 MP4', buildDenseMp4(H264_CONFIG)],
  ['AV1 MP4', buildDenseMp4(AV1_CONFIG)],
  ['WebM', buildWebm({ durationSec: 1 })],
];

/** Some prefixes of these files are complete files themselves. */
const APPENDABLE_FILES: [string, Uint8Array][] = [
  [
    'multi-picture JPEG',
    joinBytes(
      buildMultiPictureJpeg(buildJpeg()),
      buildSamsungTrailer(0x0a30, 'MotionPhoto_Data', buildBox('ftyp')),
    ),
  ],
  ['TIFF', await createTaggedPicture().tiff({ compression: 'lzw' }).toBuffer()],
  ['fragmented MP4', buildFragmentedMp4(2)],
  ['live WebM', buildWebm({ isLive: true })],
];

/** Mutations are single bytes, or 32-bit words that are extreme as lengths, counts and offsets. */
function createMutationArbitrary(original: Uint8Array) {
  const word = fc.constantFrom(0, 1, 7, 0x00ffffff, 0x7fffffff, 0x80000000, 0xffffffff);
  const patch = fc.record({
    offset: fc.noBias(fc.nat(original.length - 4)),
    bytes: fc.oneof(fc.nat(255).map(encodeInt8), word.map(encodeInt32), word.map(encodeInt32Le)),
  });
  return fc.array(patch, { minLength: 1, maxLength: 4 }).map((patches) => {
    const mutated = new Uint8Array(original);
    for (const { bytes, offset } of patches) mutated.set(bytes, offset);
    return mutated;
  });
}

async function runParser(parse: () => unknown) {
  try {
    await parse();
  } catch (error) {
    if (!(error instanceof PareError && FILE_ERROR_CODES.includes(error.code))) throw error;
  }
}

function listNumbers(value: unknown): number[] {
  if (typeof value === 'number') return [value];
  return typeof value === 'object' && value !== null
    ? Object.values(value).flatMap(listNumbers)
    : [];
}

function expectFiniteNumbers(info: MediaInfo) {
  expect(listNumbers(info).filter((value) => !Number.isFinite(value))).toEqual([]);
}

/** The source throws on a read outside the file. Returns the resources that the parsers used. */
async function runAllParsers(bytes: Uint8Array) {
  const source = createRecordingSource(bytes);
  const initialBufferBytes = process.memoryUsage().arrayBuffers;
  await runParser(async () => {
    const info = await inspectMedia(source);
    expectFiniteNumbers(info);
    if (info.type === 'image') await buildExifBlock(source, info, { ...info, isSrgb: true });
    if (info.type === 'video') await probeSoundContent(source, info);
    if (info.type === 'image' && info.format === 'jpeg') await assertCompleteJpegScan(source);
  });
  await runParser(() => createMp4DatePatches(source, '2019-05-04T08:00:00Z'));
  await runParser(() => replaceJpegExif(bytes, EXIF));
  return {
    ...source.usage,
    allocatedBytes: process.memoryUsage().arrayBuffers - initialBufferBytes,
  };
}

describe('damaged input', () => {
  it.each([...FILES, ...APPENDABLE_FILES])('starts from a valid %s', async (_, bytes) => {
    expect((await inspectBytes(bytes)).type).toMatch(/image|video/);
  });

  it.each([...FILES, ...APPENDABLE_FILES])(
    'gives a result or a file error for a mutated %s, within bounded reads and memory',
    async (_, original) => {
      const property = fc.asyncProperty(createMutationArbitrary(original), async (bytes) => {
        const { readCount, allocatedBytes } = await runAllParsers(bytes);
        expect(readCount).toBeLessThan(20);
        expect(allocatedBytes).toBeLessThan(4_000_000);
      });
      await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
    },
  );

  it.each(FILES)(
    'rejects a %s that is cut anywhere after its signature as truncated',
    async (_, bytes) => {
      // A missing last byte is harmless in GIF and WebP.
      const lengths = fc.integer({ min: SIGNATURE_BYTES, max: bytes.length - 2 });
      const property = fc.asyncProperty(lengths, async (length) => {
        await expect(inspectBytes(bytes.subarray(0, length))).rejects.toMatchObject({
          code: 'truncated-file',
        });
      });
      await fc.assert(property, { seed: SEED, numRuns: 100 });
    },
  );
});
