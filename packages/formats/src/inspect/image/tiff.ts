import type { ByteSource } from '@pare/contracts';
import { assertWithinFile } from '../../binary/byte-source';
import { createTruncatedError, ignoreFormatError } from '../../binary/format-errors';
import { getNumber, getNumbers, type TiffDirectory } from '../../containers/tiff-directory';
import {
  type LinkedDirectory,
  readDirectory,
  readFirstDirectory,
} from '../../containers/tiff-reader';
import { IMAGE_TAG } from '../../containers/tiff-tags';
import { readExifDirectories } from '../../metadata/exif-reader';
import { decodeXmp } from '../../metadata/xmp';
import { type ColorModel, getImageColor } from './image-color';
import type { ParsedImage } from './parsed-image';

const COLOR_MODELS: Record<number, ColorModel | undefined> = { 0: 'gray', 1: 'gray', 5: 'cmyk' };
const RGB_INTERPRETATION = 2;
const REDUCED_RESOLUTION_FLAG = 1;
const MAX_PREVIEW_COUNT = 16;

function assertCompleteImageData(source: ByteSource, directory: TiffDirectory): void {
  const isTiled = directory.fields.has(IMAGE_TAG.tileOffsets);
  const offsets = getNumbers(directory, isTiled ? IMAGE_TAG.tileOffsets : IMAGE_TAG.stripOffsets);
  const lengths = getNumbers(
    directory,
    isTiled ? IMAGE_TAG.tileByteCounts : IMAGE_TAG.stripByteCounts,
  );
  if (offsets.length === 0) throw createTruncatedError('The TIFF strip offsets are missing');
  offsets.forEach((offset, index) => assertWithinFile(source, offset + (lengths[index] ?? 0)));
}

async function hasSecondPage(source: ByteSource, first: LinkedDirectory): Promise<boolean> {
  let offset = first.nextOffset;
  for (let index = 0; index < MAX_PREVIEW_COUNT && offset !== 0; index++) {
    const next = await readDirectory(source, offset, first.isLittleEndian).catch(ignoreFormatError);
    if (!next) return false;
    const isPreview = (getNumber(next, IMAGE_TAG.newSubfileType) ?? 0) & REDUCED_RESOLUTION_FLAG;
    if (!isPreview && next.fields.has(IMAGE_TAG.width)) return true;
    offset = next.nextOffset;
  }
  return false;
}

export async function parseTiff(source: ByteSource): Promise<ParsedImage> {
  const directory = await readFirstDirectory(source);
  assertCompleteImageData(source, directory);
  const interpretation = getNumber(directory, IMAGE_TAG.photometricInterpretation);
  return {
    storedSize: {
      width: getNumber(directory, IMAGE_TAG.width) ?? 0,
      height: getNumber(directory, IMAGE_TAG.height) ?? 0,
    },
    bitDepth: getNumber(directory, IMAGE_TAG.bitsPerSample) ?? 1,
    ...getImageColor({
      model: COLOR_MODELS[interpretation ?? RGB_INTERPRETATION] ?? 'rgb',
      iccProfile: directory.fields.get(IMAGE_TAG.iccProfile)?.bytes,
    }),
    hasAlphaChannel: directory.fields.has(IMAGE_TAG.extraSamples),
    hasExtraImages: await hasSecondPage(source, directory),
    exif: await readExifDirectories(source, directory),
    xmp: decodeXmp(directory.fields.get(IMAGE_TAG.xmp)?.bytes),
  };
}
