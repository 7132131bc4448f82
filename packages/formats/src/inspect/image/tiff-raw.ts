import type { ByteSource } from '@pare/contracts';
import { ignoreFormatError } from '../../binary/format-errors';
import { getNumber, getNumbers, type TiffDirectory } from '../../containers/tiff-directory';
import { readDirectory, readFirstDirectory } from '../../containers/tiff-reader';
import { IMAGE_TAG } from '../../containers/tiff-tags';

const RAW_TAGS = [
  IMAGE_TAG.dngVersion,
  IMAGE_TAG.dngPrivateData,
  IMAGE_TAG.cfaPattern,
  IMAGE_TAG.leafData,
];
/** Colour filter array and linear RAW. */
const RAW_PHOTOMETRIC_INTERPRETATIONS = [32803, 34892];
/** The private schemes of Kodak, Sony, Epson, Samsung, Nikon and Pentax. */
const RAW_COMPRESSIONS = [262, 32767, 32769, 32770, 32772, 32867, 34713, 65000, 65535];
const MAX_CHILD_COUNT = 8;

function describesSensorData(directory: TiffDirectory): boolean {
  const hasValue = (tag: number, values: number[]): boolean =>
    values.includes(getNumber(directory, tag) ?? 0);
  return (
    RAW_TAGS.some((tag) => directory.fields.has(tag)) ||
    hasValue(IMAGE_TAG.photometricInterpretation, RAW_PHOTOMETRIC_INTERPRETATIONS) ||
    hasValue(IMAGE_TAG.compression, RAW_COMPRESSIONS)
  );
}

/** Recognises the RAW formats that begin as plain TIFF: DNG, NEF, ARW, PEF, SRW and others. */
export async function isRawTiff(source: ByteSource): Promise<boolean> {
  const first = await readFirstDirectory(source);
  if (describesSensorData(first)) return true;
  // Cameras put a preview first and the sensor data in a subdirectory, which may be cut off.
  if (first.fields.has(IMAGE_TAG.make) && first.fields.has(IMAGE_TAG.subDirectories)) return true;

  const childOffsets = [first.nextOffset, ...getNumbers(first, IMAGE_TAG.subDirectories)];
  for (const offset of childOffsets.slice(0, MAX_CHILD_COUNT)) {
    const child = await readDirectory(source, offset, first.isLittleEndian).catch(
      ignoreFormatError,
    );
    if (child && describesSensorData(child)) return true;
  }
  return false;
}
