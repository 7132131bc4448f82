import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { assertCompleteJpegScan } from '..';
import {
  type BytePart,
  createPadding,
  encodeInt16,
  encodeInt8,
  joinBytes,
} from '../../../../../test/file-builders/bytes';
import { buildSegment } from '../../../../../test/file-builders/jpeg';
import { createMemorySource } from '../../binary/byte-source';

const END_MARKER = '\xff\xd9';

function createTexturedPicture() {
  const raw = { width: 150, height: 91, channels: 3 } as const;
  const length = raw.width * raw.height * raw.channels;
  return sharp(
    Uint8Array.from({ length }, (_, index) => index ** 2 % 251),
    { raw },
  );
}

/** Three grey blocks with a restart marker after each. Both tables have the one code `0`. */
function buildRestartJpeg(data: string) {
  const table = [encodeInt8(1), createPadding(16)];
  return [
    '\xff\xd8',
    buildSegment(0xc0, encodeInt8(8), encodeInt16(8, 24), encodeInt8(1, 1, 0x11, 0)),
    buildSegment(0xc4, encodeInt8(0), table, encodeInt8(0x10), table),
    buildSegment(0xdd, encodeInt16(1)),
    buildSegment(0xda, encodeInt8(1, 1, 0, 0, 63, 0)),
    data,
    END_MARKER,
  ];
}

function checkScan(...parts: BytePart[]) {
  return assertCompleteJpegScan(createMemorySource(joinBytes(parts)));
}

describe('assertCompleteJpegScan', () => {
  describe.each([
    ['4:2:0 with the standard tables', createTexturedPicture().jpeg({ optimiseCoding: false })],
    ['4:4:4', createTexturedPicture().jpeg({ chromaSubsampling: '4:4:4', quality: 100 })],
    ['grey', createTexturedPicture().toColourspace('b-w').jpeg()],
    ['CMYK', createTexturedPicture().toColourspace('cmyk').jpeg()],
  ])('%s', (_, image) => {
    it('accepts the whole file', async () => {
      await expect(checkScan(await image.toBuffer())).resolves.toBeUndefined();
    });

    it('rejects it without the last bytes before its end marker', async () => {
      const result = checkScan((await image.toBuffer()).subarray(0, -6), END_MARKER);
      await expect(result).rejects.toMatchObject({ code: 'truncated-file' });
    });
  });

  it('accepts restart markers', async () => {
    await expect(
      checkScan(buildRestartJpeg('\x3f\xff\xd0\x3f\xff\xd1\x3f')),
    ).resolves.toBeUndefined();
  });

  it('rejects a missing restart interval', async () => {
    await expect(checkScan(buildRestartJpeg('\x3f\xff\xd0\x3f'))).rejects.toThrow('2 of 3 blocks');
  });

  it('accepts a progressive file, whose scans it does not count', async () => {
    const bytes = await createTexturedPicture().jpeg({ progressive: true }).toBuffer();
    await expect(checkScan(bytes)).resolves.toBeUndefined();
  });
});
