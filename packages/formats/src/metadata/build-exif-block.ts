import type {
  ByteSource,
  CaptureMetadata,
  CaptureTimestamp,
  GeoLocation,
  ImageInfo,
  PixelSize,
} from '@pare/contracts';
import { createBufferedSource } from '../binary/byte-source';
import { encodeLatin1 } from '../binary/bytes';
import { FIELD_TYPE, filterFields, type TiffDirectory } from '../containers/tiff-directory';
import { EXIF_TAG, GPS_TAG, IMAGE_TAG } from '../containers/tiff-tags';
import { setIntegers, setText } from '../containers/tiff-writer';
import { parseImage } from '../inspect/image/inspect-image';
import { buildHeadroomMakerNote } from './apple-maker-note';
import { createEmptyExif, type ExifData, getExifMetadata } from './exif-reader';
import { serializeExif } from './exif-serializer';
import { isSameLocation } from './location';
import { applyOrientation } from './orientation';
import { formatExifDate } from './timestamp';

/** The image directory's other tags describe how the source's pixels are stored. */
const DESCRIPTIVE_IMAGE_TAGS: number[] = [
  IMAGE_TAG.description,
  IMAGE_TAG.xResolution,
  IMAGE_TAG.yResolution,
  IMAGE_TAG.resolutionUnit,
  IMAGE_TAG.software,
  IMAGE_TAG.modifyDate,
  IMAGE_TAG.artist,
  IMAGE_TAG.hostComputer,
  IMAGE_TAG.rating,
  IMAGE_TAG.copyright,
];

/** These hold file offsets, pixel positions or facts about the source's encoding. */
const STALE_EXIF_TAGS: number[] = [
  EXIF_TAG.compressedBitsPerPixel,
  EXIF_TAG.subjectArea,
  EXIF_TAG.makerNote,
  EXIF_TAG.relatedSoundFile,
  EXIF_TAG.interoperabilityDirectory,
  EXIF_TAG.subjectLocation,
  EXIF_TAG.gamma,
  EXIF_TAG.padding,
  EXIF_TAG.makerNoteOffset,
  // Some cameras repeat image tags, such as the orientation, in the Exif directory.
  ...Object.values(IMAGE_TAG),
];

const CAPTURE_TIME_TAGS: number[] = [
  EXIF_TAG.dateTimeOriginal,
  EXIF_TAG.dateTimeDigitized,
  EXIF_TAG.offsetTime,
  EXIF_TAG.offsetTimeOriginal,
  EXIF_TAG.offsetTimeDigitized,
  EXIF_TAG.subSecTimeOriginal,
  EXIF_TAG.subSecTimeDigitized,
];

const EXIF_VERSION = '0232';
const FLASHPIX_VERSION = '0100';
const YCBCR_COMPONENTS = Uint8Array.of(1, 2, 3, 0);
const CENTERED_CHROMA = 1;
const DEFAULT_RESOLUTION = [72, 1];
const INCH_UNIT = 2;
const GPS_VERSION = [2, 3, 0, 0];
const COLOR_SPACE = { srgb: 1, uncalibrated: 0xffff };
const ARC_SECOND_DENOMINATOR = 10_000;
const ALTITUDE_DENOMINATOR = 1000;

interface CopyDescription {
  metadata: CaptureMetadata;
  displaySize: PixelSize;
  isSrgb: boolean;
  /** For a copy that keeps the source's stored pixels. Defaults to 1, upright. */
  orientation?: number;
}

function copyFields(directory: TiffDirectory, isKept: (tag: number) => boolean): TiffDirectory {
  return filterFields(
    directory,
    (tag, { type, bytes }) => bytes.length > 0 && type !== FIELD_TYPE.directory && isKept(tag),
  );
}

/** Sub-seconds, bearing and GPS time stay only with the date or location that they describe. */
function copyValidFields(exif: ExifData, metadata: CaptureMetadata): ExifData {
  const { capturedAt, location } = getExifMetadata(exif);
  const isTimeKept = capturedAt !== null && capturedAt === metadata.capturedAt;
  const isLocationKept = location !== null && isSameLocation(location, metadata.location);
  const droppedTags = isTimeKept ? STALE_EXIF_TAGS : [...STALE_EXIF_TAGS, ...CAPTURE_TIME_TAGS];
  return {
    image: copyFields(exif.image, (tag) => DESCRIPTIVE_IMAGE_TAGS.includes(tag)),
    photo: copyFields(exif.photo, (tag) => !droppedTags.includes(tag)),
    gps: copyFields(exif.gps, () => isLocationKept),
  };
}

function setCaptureTime(photo: TiffDirectory, capturedAt: CaptureTimestamp): void {
  const { date, offset } = formatExifDate(capturedAt);
  setText(photo, EXIF_TAG.dateTimeOriginal, date);
  if (offset) setText(photo, EXIF_TAG.offsetTimeOriginal, offset);
  if (photo.fields.has(EXIF_TAG.dateTimeDigitized)) return;
  setText(photo, EXIF_TAG.dateTimeDigitized, date);
  if (offset) setText(photo, EXIF_TAG.offsetTimeDigitized, offset);
}

function toSexagesimalRationals(angle: number): number[] {
  const unitsPerMinute = 60 * ARC_SECOND_DENOMINATOR;
  const units = Math.round(Math.abs(angle) * 60 * unitsPerMinute);
  const minutes = Math.floor(units / unitsPerMinute);
  const degrees = Math.floor(minutes / 60);
  return [degrees, 1, minutes % 60, 1, units % unitsPerMinute, ARC_SECOND_DENOMINATOR];
}

function setLocation(gps: TiffDirectory, location: GeoLocation): void {
  const { latitude, longitude, altitudeMeters } = location;
  setIntegers(gps, GPS_TAG.version, 'byte', GPS_VERSION);
  setText(gps, GPS_TAG.latitudeRef, latitude < 0 ? 'S' : 'N');
  setIntegers(gps, GPS_TAG.latitude, 'rational', toSexagesimalRationals(latitude));
  setText(gps, GPS_TAG.longitudeRef, longitude < 0 ? 'W' : 'E');
  setIntegers(gps, GPS_TAG.longitude, 'rational', toSexagesimalRationals(longitude));
  if (altitudeMeters === null) return;
  const numerator = Math.round(Math.abs(altitudeMeters) * ALTITUDE_DENOMINATOR);
  setIntegers(gps, GPS_TAG.altitudeRef, 'byte', [Number(altitudeMeters < 0)]);
  setIntegers(gps, GPS_TAG.altitude, 'rational', [numerator, ALTITUDE_DENOMINATOR]);
}

function setPixelDescription({ image, photo }: ExifData, copy: CopyDescription): void {
  const { orientation = 1 } = copy;
  const storedSize = applyOrientation(copy.displaySize, orientation);
  const colorSpace = copy.isSrgb ? COLOR_SPACE.srgb : COLOR_SPACE.uncalibrated;
  setIntegers(image, IMAGE_TAG.orientation, 'short', [orientation]);
  setIntegers(photo, EXIF_TAG.pixelWidth, 'long', [storedSize.width]);
  setIntegers(photo, EXIF_TAG.pixelHeight, 'long', [storedSize.height]);
  setIntegers(photo, EXIF_TAG.colorSpace, 'short', [colorSpace]);
}

function setOpaqueBytes(directory: TiffDirectory, tag: number, bytes: Uint8Array): void {
  directory.fields.set(tag, { type: FIELD_TYPE.undefined, bytes });
}

/** The tags that the Exif standard requires in every block, with their default values. */
function setMandatoryFields({ image, photo }: ExifData): void {
  setOpaqueBytes(photo, EXIF_TAG.version, encodeLatin1(EXIF_VERSION));
  setOpaqueBytes(photo, EXIF_TAG.flashpixVersion, encodeLatin1(FLASHPIX_VERSION));
  setOpaqueBytes(photo, EXIF_TAG.componentsConfiguration, YCBCR_COMPONENTS);
  setIntegers(image, IMAGE_TAG.chromaPositioning, 'short', [CENTERED_CHROMA]);
  if (image.fields.has(IMAGE_TAG.xResolution)) return;
  setIntegers(image, IMAGE_TAG.xResolution, 'rational', DEFAULT_RESOLUTION);
  setIntegers(image, IMAGE_TAG.yResolution, 'rational', DEFAULT_RESOLUTION);
  setIntegers(image, IMAGE_TAG.resolutionUnit, 'short', [INCH_UNIT]);
}

/** Builds the Exif block of a copy, from its TIFF header on. It fits a JPEG APP1 segment. */
export async function buildExifBlock(
  source: ByteSource,
  info: ImageInfo,
  copy: CopyDescription,
): Promise<Uint8Array> {
  const parsedImage = await parseImage(createBufferedSource(source), info.format);
  const sourceExif = parsedImage.exif ?? createEmptyExif();
  const makerNote = info.hasGainMap ? await buildHeadroomMakerNote(sourceExif) : null;
  const { capturedAt, location, cameraMake, cameraModel } = copy.metadata;

  const exif = copyValidFields(sourceExif, copy.metadata);
  setMandatoryFields(exif);
  setPixelDescription(exif, copy);
  if (capturedAt) setCaptureTime(exif.photo, capturedAt);
  if (location) setLocation(exif.gps, location);
  if (cameraMake) setText(exif.image, IMAGE_TAG.make, cameraMake);
  if (cameraModel) setText(exif.image, IMAGE_TAG.model, cameraModel);
  if (makerNote) setOpaqueBytes(exif.photo, EXIF_TAG.makerNote, makerNote);
  return serializeExif(exif);
}
