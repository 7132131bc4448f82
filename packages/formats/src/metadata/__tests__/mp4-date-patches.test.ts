import { describe, expect, it } from 'vitest';
import { createMp4DatePatches } from '..';
import { buildBox, createPadding, encodeInt8 } from '../../../../../test/file-builders/bytes';
import { buildMp4 } from '../../../../../test/file-builders/mp4';
import { createMemorySource } from '../../binary/byte-source';
import { inspectVideoBytes } from '../../inspect/__tests__/builders/sources';

const TIMESTAMP = '2019-05-04T10:00:00+02:00';
const SECONDS_SINCE_1904 = 3_639_801_600;

async function patchDate(original: Uint8Array, timestamp: string) {
  const bytes = Buffer.from(original);
  const patches = await createMp4DatePatches(createMemorySource(bytes), timestamp);
  for (const patch of patches) bytes.set(patch.bytes, patch.offset);
  return bytes;
}

describe('createMp4DatePatches', () => {
  it.each(['mvhd', 'tkhd', 'mdhd'])('sets both times of the last %s box', async (type) => {
    const bytes = await patchDate(buildMp4({ tracks: [{}, { handler: 'soun' }] }), TIMESTAMP);
    const offset = bytes.lastIndexOf(type) + 8;
    expect([bytes.readUInt32BE(offset), bytes.readUInt32BE(offset + 4)]).toEqual([
      SECONDS_SINCE_1904,
      SECONDS_SINCE_1904,
    ]);
  });

  it('writes 64 bits into a version 1 header', async () => {
    const bytes = await patchDate(
      buildBox('moov', buildBox('mvhd', encodeInt8(1), createPadding(40))),
      TIMESTAMP,
    );
    expect(bytes.readBigUInt64BE(20)).toBe(BigInt(SECONDS_SINCE_1904));
  });

  it.each(['2019-05-04T08:00:00Z', '1965-07-01T12:00:00Z'])(
    'changes nothing but the date, to %s',
    async (capturedAt) => {
      const before = await inspectVideoBytes(buildMp4());
      const after = await inspectVideoBytes(await patchDate(buildMp4(), capturedAt));
      expect(after).toEqual({ ...before, metadata: { ...before.metadata, capturedAt } });
    },
  );

  it('clears the encoding time if the header cannot hold the date', async () => {
    const bytes = await patchDate(
      buildMp4({ creationTime: SECONDS_SINCE_1904 }),
      '1895-12-28T12:00:00Z',
    );
    expect((await inspectVideoBytes(bytes)).metadata.capturedAt).toBeNull();
  });
});
