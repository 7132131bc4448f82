import type { CancellationSignal, Zlib } from '@pare/contracts';

import { EMPTY_BYTES } from '../binary/bytes';
import { createTimeSlicer } from '../time-slicer';
import { findChunkData } from './chunks';
import { type DecodedPng, decodePng, parsePng } from './decode-png';
import { COLOR_TYPE, getChannelCount, hasAlphaChannel, isTruecolor } from './header';
import { getRow, readPackedSample, testEveryRow } from './raster';

type Samples = Uint8Array | Uint16Array;

const MAX_16_BIT = 0xffff;
const SCALE_8_TO_16_BIT = 257;

/** A padded copy. Copying is native, and an interpreter then has a quarter as many steps to take. */
function copyToWords({ buffer, byteOffset, byteLength }: Samples): Int32Array {
  const words = new Int32Array(Math.ceil(byteLength / 4));
  new Uint8Array(words.buffer).set(new Uint8Array(buffer, byteOffset, byteLength));
  return words;
}

function areSamplesEqual(first: Samples, second: Samples): boolean {
  const firstWords = copyToWords(first);
  const secondWords = copyToWords(second);
  const wordCount = firstWords.length;
  for (let index = 0; index < wordCount; index++) {
    if (firstWords[index] !== secondWords[index]) return false;
  }
  return first.length === second.length;
}

function repeatsPreviousRow(png: DecodedPng, rowIndex: number): boolean {
  return rowIndex > 0 && areSamplesEqual(getRow(png, rowIndex), getRow(png, rowIndex - 1));
}

function unpackSamples(bytes: Uint8Array, bitDepth: number): Samples {
  if (bitDepth === 8) return bytes;
  const samples = new Uint16Array(Math.floor((bytes.length * 8) / bitDepth));
  for (let index = 0; index < samples.length; index++) {
    samples[index] =
      bitDepth === 16
        ? (bytes[2 * index] << 8) | bytes[2 * index + 1]
        : readPackedSample(bytes, index, bitDepth);
  }
  return samples;
}

function getPalette({ chunks }: DecodedPng): Uint8Array {
  return findChunkData(chunks, 'PLTE') ?? EMPTY_BYTES;
}

function getTransparency({ chunks }: DecodedPng): Uint8Array {
  return findChunkData(chunks, 'tRNS') ?? EMPTY_BYTES;
}

/** Converts one row's samples to 16-bit RGBA, in a buffer that the next call reuses. */
type RowExpander = (samples: Samples) => Uint16Array;

function createIndexedExpander(png: DecodedPng): RowExpander {
  const { width } = png.header;
  const palette = getPalette(png);
  const alphaEntries = getTransparency(png);
  const rgba = new Uint16Array(width * 4);
  return (samples) => {
    for (let column = 0; column < width; column++) {
      const entry = samples[column];
      rgba[column * 4] = palette[entry * 3] * SCALE_8_TO_16_BIT;
      rgba[column * 4 + 1] = palette[entry * 3 + 1] * SCALE_8_TO_16_BIT;
      rgba[column * 4 + 2] = palette[entry * 3 + 2] * SCALE_8_TO_16_BIT;
      rgba[column * 4 + 3] =
        entry < alphaEntries.length ? alphaEntries[entry] * SCALE_8_TO_16_BIT : MAX_16_BIT;
    }
    return rgba;
  };
}

function createRowExpander(png: DecodedPng): RowExpander {
  const { header } = png;
  if (header.colorType === COLOR_TYPE.indexed) return createIndexedExpander(png);

  const channelCount = getChannelCount(header);
  const [greenOffset, blueOffset] = isTruecolor(header) ? [1, 2] : [0, 0];
  const hasAlpha = hasAlphaChannel(header);
  const scale = MAX_16_BIT / (2 ** header.bitDepth - 1);
  const colorKey = unpackSamples(getTransparency(png), 16);
  const hasColorKey = colorKey.length > 0;
  const rgbaLength = header.width * 4;
  const rgba = new Uint16Array(rgbaLength);
  return (samples) => {
    for (let target = 0, offset = 0; target < rgbaLength; target += 4, offset += channelCount) {
      const red = samples[offset];
      const green = samples[offset + greenOffset];
      const blue = samples[offset + blueOffset];
      rgba[target] = red * scale;
      rgba[target + 1] = green * scale;
      rgba[target + 2] = blue * scale;
      if (hasAlpha) {
        rgba[target + 3] = samples[offset + channelCount - 1] * scale;
      } else {
        const isColorKey =
          hasColorKey &&
          red === colorKey[0] &&
          green === colorKey[greenOffset] &&
          blue === colorKey[blueOffset];
        rgba[target + 3] = isColorKey ? 0 : MAX_16_BIT;
      }
    }
    return rgba;
  };
}

function hasSamePixelFormat(first: DecodedPng, second: DecodedPng): boolean {
  return (
    first.header.colorType === second.header.colorType &&
    first.header.bitDepth === second.header.bitDepth &&
    areSamplesEqual(getPalette(first), getPalette(second)) &&
    areSamplesEqual(getTransparency(first), getTransparency(second))
  );
}

/** Whether two files decode to the same RGBA pixels, including the color of transparent ones. */
export async function hasSamePngSamples(
  firstBytes: Uint8Array,
  secondBytes: Uint8Array,
  { zlib, signal }: { zlib: Zlib; signal?: CancellationSignal },
): Promise<boolean> {
  const slicer = createTimeSlicer(signal);
  const first = await decodePng(await parsePng(firstBytes, slicer), zlib, slicer);
  const second = await decodePng(await parsePng(secondBytes, slicer), zlib, slicer);
  if (first.header.width !== second.header.width || first.header.height !== second.header.height) {
    return false;
  }
  if (hasSamePixelFormat(first, second)) {
    return testEveryRow(first, slicer, (row, rowIndex) =>
      areSamplesEqual(row, getRow(second, rowIndex)),
    );
  }

  const expandFirstRow = createRowExpander(first);
  const expandSecondRow = createRowExpander(second);
  return testEveryRow(
    first,
    slicer,
    (row, rowIndex) =>
      (repeatsPreviousRow(first, rowIndex) && repeatsPreviousRow(second, rowIndex)) ||
      areSamplesEqual(
        expandFirstRow(unpackSamples(row, first.header.bitDepth)),
        expandSecondRow(unpackSamples(getRow(second, rowIndex), second.header.bitDepth)),
      ),
  );
}
