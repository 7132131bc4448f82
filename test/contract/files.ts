import { deflateSync, inflateSync } from 'node:zlib';
import type { Files } from '@pare/contracts';
import { beforeEach, describe, expect, it } from 'vitest';
import { expectRejection, type HarnessFactory } from './harness';

const WORK_PATH = 'run-1.bin';
const REPETITIVE_TEXT = 'pare '.repeat(200);

const encodeText = (text: string) => new TextEncoder().encode(text);
const decodeText = (bytes: Uint8Array) => new TextDecoder().decode(bytes);

export function describeFilesContract(createHarness: HarnessFactory<'files'>): void {
  describe('Files', () => {
    let files: Files;
    let uri: string;

    beforeEach(async () => {
      ({ files } = await createHarness());
      uri = await files.resolveUri(WORK_PATH);
    });

    describe('with a work file', () => {
      beforeEach(() => files.write(WORK_PATH, encodeText('0123456789')));

      it('reports its size', async () => {
        expect(await files.getSize(uri)).toBe(10);
      });

      it.each([
        { offset: 2, length: 3, expectedText: '234' },
        { offset: 8, length: 5, expectedText: '89' },
        { offset: 10, length: 5, expectedText: '' },
        { offset: 2 ** 32 + 1, length: 5, expectedText: '' },
      ])('reads $expectedText for length $length at offset $offset', async (range) => {
        expect(decodeText(await files.read(uri, range.offset, range.length))).toBe(
          range.expectedText,
        );
      });

      it('computes its SHA-256 in lowercase hexadecimal', async () => {
        expect(await files.computeDigest(uri)).toBe(
          '84d89877f0d4041efb6bf91a16f0248f2fd573e6af05c19f96bedb9f882f7882',
        );
      });

      it('replaces all of it on write', async () => {
        await files.write(WORK_PATH, encodeText('abc'));
        expect(decodeText(await files.read(uri, 0, 20))).toBe('abc');
      });

      it('overwrites part of it on writeAt', async () => {
        await files.writeAt(WORK_PATH, 4, encodeText('ab'));
        expect(decodeText(await files.read(uri, 0, 20))).toBe('0123ab6789');
      });

      it('lists its workPath', async () => {
        expect(await files.listWorkPaths()).toEqual([WORK_PATH]);
      });

      it('removes it', async () => {
        await files.remove(WORK_PATH);
        expect(await files.listWorkPaths()).toEqual([]);
      });
    });

    it('writes only the viewed part of a larger buffer', async () => {
      await files.write(WORK_PATH, encodeText('0123456789').subarray(3, 6));
      expect(decodeText(await files.read(uri, 0, 20))).toBe('345');
    });

    it('rejects every read of a missing file with file-missing', async () => {
      await expectRejection(files.getSize(uri), 'file-missing');
      await expectRejection(files.read(uri, 0, 1), 'file-missing');
      await expectRejection(files.computeDigest(uri), 'file-missing');
    });

    it('ignores the removal of a missing file', async () => {
      await expect(files.remove(WORK_PATH)).resolves.toBeUndefined();
    });

    it.each(['../sibling.bin', 'nested/file.bin', ''])('refuses the workPath %j', async (path) => {
      await expectRejection(files.resolveUri(path), 'unexpected');
      await expectRejection(files.write(path, Uint8Array.of(1)), 'unexpected');
      await expectRejection(files.writeAt(path, 0, Uint8Array.of(1)), 'unexpected');
      await expectRejection(files.remove(path), 'unexpected');
    });

    describe('zlib', () => {
      const stream = new Uint8Array(deflateSync(REPETITIVE_TEXT));

      it.each(['default', 'filtered'] as const)(
        'deflates with the %s strategy',
        async (strategy) => {
          const deflated = await files.deflate(encodeText(REPETITIVE_TEXT), { level: 9, strategy });
          expect(deflated.length).toBeLessThan(REPETITIVE_TEXT.length);
          expect(decodeText(inflateSync(deflated))).toBe(REPETITIVE_TEXT);
        },
      );

      it('inflates a stream of exactly maxOutputBytes', async () => {
        expect(decodeText(await files.inflate(stream, REPETITIVE_TEXT.length))).toBe(
          REPETITIVE_TEXT,
        );
      });

      it('rejects a stream that exceeds maxOutputBytes with corrupt-file', async () => {
        await expectRejection(files.inflate(stream, REPETITIVE_TEXT.length - 1), 'corrupt-file');
      });

      it('rejects a truncated stream with corrupt-file', async () => {
        await expectRejection(files.inflate(stream.slice(0, -6), 10_000), 'corrupt-file');
      });
    });
  });
}
