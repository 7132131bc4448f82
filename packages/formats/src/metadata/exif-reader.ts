import type { ByteSource, CaptureMetadata, CaptureTimestamp, GeoLocation } from '@pare/contracts';
import { createMemorySource } from '../binary/byte-source';
import { decodeLatin1 } from '../binary/bytes';
import { ignoreFormatError } from '../binary/format-errors';
import { getNumber, getNumbers, getText, type TiffDirectory } from '../containers/tiff-directory';
import { readDirectory, readFirstDirectory } from '../containers/tiff-reader';
import { EXIF_TAG, GPS_TAG, IMAGE_TAG } from '../containers/tiff-tags';
import { createLocation, toDecimalDegrees } from './location';
import { parseTimestamp } from './timestamp';

const MAX_PREFIX_BYTES = 64;
const BELOW_SEA_LEVEL = 1;

export interface ExifData {
  image: TiffDirectory;
  photo: TiffDirectory;
  gps: TiffDirectory;
}

function createEmptyDirectory(isLittleEndian: boolean): TiffDirectory {
  return { isLittleEndian, fields: new Map() };
}

export function createEmptyExif(): ExifData {
  return {
    image: createEmptyDirectory(false),
    photo: createEmptyDirectory(false),
    gps: createEmptyDirectory(false),
  };
}

/** Reads the directories that `image` points to. One that is damaged counts as empty. */
export async function readExifDirectories(
  source: ByteSource,
  image: TiffDirectory,
): Promise<ExifData> {
  async function readChild(pointerTag: number): Promise<TiffDirectory> {
    const offset = getNumber(image, pointerTag);
    const child = offset
      ? await readDirectory(source, offset, image.isLittleEndian).catch(ignoreFormatError)
      : null;
    return child ?? createEmptyDirectory(image.isLittleEndian);
  }
  return {
    image,
    photo: await readChild(IMAGE_TAG.exifDirectory),
    gps: await readChild(IMAGE_TAG.gpsDirectory),
  };
}

/** Accepts any of the prefixes that containers and their writers put before the TIFF header. */
export async function parseExifBlock(block: Uint8Array | null | undefined): Promise<ExifData> {
  if (!block) return createEmptyExif();
  const headerOffset = decodeLatin1(block.subarray(0, MAX_PREFIX_BYTES)).search(/II\*\0|MM\0\*/);
  if (headerOffset < 0) return createEmptyExif();
  const source = createMemorySource(block.subarray(headerOffset));
  const image = await readFirstDirectory(source).catch(ignoreFormatError);
  return image ? readExifDirectories(source, image) : createEmptyExif();
}

function getCaptureTime({ image, photo, gps }: ExifData): CaptureTimestamp | null {
  // Some Android cameras put these tags in the image directory.
  const getValue = (tag: number): string | null => getText(photo, tag) ?? getText(image, tag);

  function parseDate(dateTag: number, offsetTag: number): CaptureTimestamp | null {
    const date = getValue(dateTag);
    const isUnmodified = date === getValue(IMAGE_TAG.modifyDate);
    const fallbackOffset = isUnmodified ? getValue(EXIF_TAG.offsetTime) : null;
    return parseTimestamp(date, getValue(offsetTag) ?? fallbackOffset);
  }
  // Some Nokia and Motorola cameras write no date but the modification date.
  const isFromCamera = image.fields.has(IMAGE_TAG.make) || gps.fields.has(GPS_TAG.latitude);
  return (
    parseDate(EXIF_TAG.dateTimeOriginal, EXIF_TAG.offsetTimeOriginal) ??
    parseDate(EXIF_TAG.dateTimeDigitized, EXIF_TAG.offsetTimeDigitized) ??
    (isFromCamera ? parseDate(IMAGE_TAG.modifyDate, EXIF_TAG.offsetTime) : null)
  );
}

function getCoordinate(gps: TiffDirectory, valueTag: number, hemisphereTag: number): number {
  const parts = getNumbers(gps, valueTag);
  const degrees = toDecimalDegrees(parts.map(Math.abs));
  const isNegative = /^[SW]/i.test(getText(gps, hemisphereTag) ?? '') || parts[0] < 0;
  return isNegative ? -degrees : degrees;
}

function getLocation(gps: TiffDirectory): GeoLocation | null {
  const altitude = getNumber(gps, GPS_TAG.altitude);
  const isBelowSeaLevel = getNumber(gps, GPS_TAG.altitudeRef) === BELOW_SEA_LEVEL;
  return createLocation(
    getCoordinate(gps, GPS_TAG.latitude, GPS_TAG.latitudeRef),
    getCoordinate(gps, GPS_TAG.longitude, GPS_TAG.longitudeRef),
    altitude && isBelowSeaLevel ? -altitude : altitude,
  );
}

export function getExifMetadata(exif: ExifData): CaptureMetadata {
  return {
    capturedAt: getCaptureTime(exif),
    location: getLocation(exif.gps),
    cameraMake: getText(exif.image, IMAGE_TAG.make),
    cameraModel: getText(exif.image, IMAGE_TAG.model),
  };
}

/** Some cameras write 0, which decoders treat as upright. */
export function getExifOrientation(exif: ExifData): number {
  const orientation = getNumber(exif.image, IMAGE_TAG.orientation) ?? 1;
  return Number.isInteger(orientation) && orientation >= 1 && orientation <= 8 ? orientation : 1;
}
