import { PareError } from '@pare/contracts';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { optimizePng } from '../optimize-png';
import {
  arbitraryPng,
  buildPng,
  decodeWithSharp,
  drawPng,
  joinChunks,
  splitChunks,
  type TestChunk,
  zlib,
} from './png-fixtures';

const getGradientPixel = (x: number, y: number) => [x * 4, y * 4, (x * y) & 0xff];
const gradientPng = drawPng(getGradientPixel);

async function optimizeLosslessly(source: Uint8Array) {
  const output = await optimizePng(source, { zlib });
  expect((await decodeWithSharp(output)).equals(await decodeWithSharp(source))).toBe(true);
  const chunks = Object.fromEntries(splitChunks(output));
  return { output, chunks, bitDepth: chunks.IHDR[8], colorType: chunks.IHDR[9] };
}

describe('pixels', () => {
  it('round-trips every color type, depth, filter and interlace without growing', async () => {
    const property = fc.asyncProperty(arbitraryPng, async (source) => {
      const { output } = await optimizeLosslessly(source);
      expect(output.length).toBeLessThanOrEqual(source.length);
    });
    await fc.assert(property, { seed: 1, numRuns: 300 });
  });

  it('round-trips an image whose bands get different filters', async () => {
    const getPixel = (x: number, y: number) => (y % 400 < 200 ? [9, 9, 9] : getGradientPixel(x, y));
    const source = drawPng(getPixel, { width: 900, height: 600 });
    expect((await optimizeLosslessly(source)).output.length).toBeLessThan(source.length / 20);
  });

  it('keeps the color of fully transparent pixels', async () => {
    const source = drawPng((x, y) => [...getGradientPixel(x, y), 0], { colorType: 6 });
    expect(await optimizeLosslessly(source)).toMatchObject({ colorType: 6 });
  });

  it('removes an opaque alpha channel together with its sBIT entry', async () => {
    const chunks: TestChunk[] = [['sBIT', [8, 8, 8, 8]]];
    const source = drawPng((x, y) => [...getGradientPixel(x, y), 255], { colorType: 6, chunks });
    expect(await optimizeLosslessly(source)).toMatchObject({
      colorType: 2,
      chunks: { sBIT: [8, 8, 8] },
    });
  });

  it('keeps 16 bits when it removes an opaque alpha channel', async () => {
    const source = drawPng((x, y) => [x, y, 255, 255], { colorType: 4, bitDepth: 16 });
    expect(await optimizeLosslessly(source)).toMatchObject({ colorType: 0, bitDepth: 16 });
  });

  it('keeps a 16-bit alpha channel whose last sample is one below opaque', async () => {
    const getPixel = (x: number, y: number) => [x, y, 255, x + y === 126 ? 254 : 255];
    const source = drawPng(getPixel, { colorType: 4, bitDepth: 16 });
    expect(await optimizeLosslessly(source)).toMatchObject({ colorType: 4 });
  });

  it.each([
    { colorCount: 256, colorType: 3 },
    { colorCount: 257, colorType: 6 },
  ])(
    'stores $colorCount translucent colors as color type $colorType',
    async ({ colorCount, colorType }) => {
      const getPixel = (x: number, y: number) => {
        const color = (y * 64 + x) % colorCount;
        return [color >> 8, 10, 20, color & 0xff];
      };
      expect(await optimizeLosslessly(drawPng(getPixel, { colorType: 6 }))).toMatchObject({
        colorType,
      });
    },
  );

  it('returns its own output unchanged', async () => {
    const output = await optimizePng(gradientPng, { zlib });
    expect(await optimizePng(output, { zlib })).toEqual(output);
  });
});

describe('chunks', () => {
  it.each(['iCCP', 'cICP', 'gAMA', 'sRGB', 'pHYs', 'iTXt', 'tIME', 'eXIf', 'gdAT', 'prIv'])(
    'keeps %s',
    async (type) => {
      const source = drawPng(getGradientPixel, { chunks: [[type, [1, 2, 3]]] });
      expect(splitChunks(await optimizePng(source, { zlib }))).toContainEqual([type, [1, 2, 3]]);
    },
  );

  it('drops iDOT, whose offsets would be stale', async () => {
    const source = drawPng(getGradientPixel, { chunks: [['iDOT', new Uint8Array(28)]] });
    const chunks = splitChunks(await optimizePng(source, { zlib }));
    expect(chunks.map(([type]) => type)).toEqual(['IHDR', 'IDAT', 'IEND']);
  });

  it('replaces eXIf with the given block', async () => {
    const source = drawPng(getGradientPixel, { chunks: [['eXIf', [1]]] });
    const chunks = splitChunks(await optimizePng(source, { zlib, exif: Uint8Array.of(2) }));
    expect(chunks.filter(([type]) => type === 'eXIf')).toEqual([['eXIf', [2]]]);
  });
});

describe('bad input', () => {
  const pixel = { width: 1, height: 1, scanlines: [0, 1, 2, 3] };

  it.each([
    ['no bytes', new Uint8Array(0), 'empty-file'],
    ['a JPEG signature', Uint8Array.of(0xff, 0xd8, 0xff), 'corrupt-file'],
    ['a missing end', gradientPng.subarray(0, 100), 'truncated-file'],
    [
      'a wrong CRC',
      gradientPng.map((byte, index) => (index === 30 ? ~byte : byte)),
      'corrupt-file',
    ],
    ['too few scanlines', buildPng({ ...pixel, height: 2 }), 'corrupt-file'],
    ['too many scanlines', buildPng({ ...pixel, scanlines: new Uint8Array(8) }), 'corrupt-file'],
    ['an unknown filter type', buildPng({ ...pixel, scanlines: [5, 1, 2, 3] }), 'corrupt-file'],
    ['no palette', buildPng({ ...pixel, colorType: 3, scanlines: [0, 0] }), 'corrupt-file'],
    ['over 64 megapixels', buildPng({ ...pixel, width: 8000, height: 8001 }), 'png-too-large'],
    [
      'an animation',
      buildPng({
        ...pixel,
        chunks: [
          ['acTL', [0, 0, 0, 2]],
          ['fdAT', []],
        ],
      }),
      'decode-failed',
    ],
  ])('rejects a file with %s', async (_, source, code) => {
    await expect(optimizePng(source, { zlib })).rejects.toMatchObject({ code });
  });

  it('succeeds or rejects with a typed error when a chunk is mutated under a valid CRC', async () => {
    const property = fc.asyncProperty(
      arbitraryPng,
      fc.nat(),
      fc.nat(),
      fc.nat(255),
      async (source, chunkIndex, byteIndex, value) => {
        const chunks = splitChunks(source);
        const [, data] = chunks[chunkIndex % chunks.length];
        data[byteIndex % (data.length + 1)] = value;
        const result = await optimizePng(joinChunks(chunks), { zlib }).catch((error) => error);
        expect([Uint8Array, PareError]).toContain(result.constructor);
      },
    );
    await fc.assert(property, { seed: 2, numRuns: 500 });
  });
});

describe('running', () => {
  it('yields to a timer that cancels it', async () => {
    let nowMs = 0;
    const clock = vi.spyOn(performance, 'now').mockImplementation(() => (nowMs += 5));
    onTestFinished(() => clock.mockRestore());
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 0);
    const run = optimizePng(gradientPng, { zlib, signal: controller.signal });
    await expect(run).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('reports progress that rises to 1', async () => {
    const values: number[] = [];
    await optimizePng(gradientPng, { zlib, onProgress: (progress) => values.push(progress) });
    expect(values).toEqual([...values].sort((first, second) => first - second));
    expect(values.at(-1)).toBe(1);
  });
});
