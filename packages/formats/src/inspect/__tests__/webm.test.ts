import { describe, expect, it } from 'vitest';
import { inspectMedia } from '..';
import { encodeInt8 } from '../../../../../test/file-builders/bytes';
import { buildElement, buildWebm } from '../../../../../test/file-builders/webm';
import { createRecordingSource, inspectVideoBytes } from './builders/sources';

describe('WebM', () => {
  it.each([
    ['a finished file', false],
    ['a live recording, whose elements have no sizes', true],
  ])('measures %s', async (_, isLive) => {
    expect(await inspectVideoBytes(buildWebm({ isLive }))).toMatchObject({
      container: 'webm',
      codec: 'vp9',
      displaySize: { width: 161, height: 121 },
      durationSec: 2,
      frameCount: 50,
      framesPerSec: 25,
      videoBitsPerSec: 800,
    });
  });

  it.each([
    [
      'a PQ transfer',
      buildElement('55b0', buildElement('55ba', encodeInt8(16))),
      { hdrTransfer: 'pq' },
    ],
    ['an alpha channel', buildElement('53c0', encodeInt8(1)), { hasAlphaChannel: true }],
    ['a stereo mode', buildElement('53b8', encodeInt8(1)), { isSpatial: true }],
    [
      'a display aspect ratio',
      [buildElement('54b0', encodeInt8(2)), buildElement('54ba', encodeInt8(1))],
      { displaySize: { width: 242, height: 121 } },
    ],
  ])('reads %s', async (_, videoElements, expected) => {
    expect(await inspectVideoBytes(buildWebm({ videoElements }))).toMatchObject(expected);
  });

  it('measures a long file on its start and its end', async () => {
    const source = createRecordingSource(
      buildWebm({ durationSec: 80, frameBytes: 20_000, isLive: true }),
    );
    expect(await inspectMedia(source)).toMatchObject({
      durationSec: 80,
      frameCount: 2000,
      videoBitsPerSec: expect.closeTo(4_000_000, -4),
    });
    expect(source.usage.byteCount).toBeLessThan(source.size / 3);
  });

  it('rejects a live recording that ends inside a frame', async () => {
    const bytes = buildWebm({ isLive: true }).subarray(0, -2);
    await expect(inspectVideoBytes(bytes)).rejects.toMatchObject({ code: 'truncated-file' });
  });
});
