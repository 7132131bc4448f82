import { createMemorySource } from '../binary/byte-source';
import { concatBytes, encodeLatin1, hasSignature } from '../binary/bytes';
import { ignoreFormatError } from '../binary/format-errors';
import { filterFields, getText, type TiffDirectory } from '../containers/tiff-directory';
import { readDirectory } from '../containers/tiff-reader';
import { EXIF_TAG } from '../containers/tiff-tags';
import { serializeDirectory } from '../containers/tiff-writer';
import type { ExifData } from './exif-reader';

/** A big-endian directory follows, with offsets relative to the start of the maker note. */
const HEADER = 'Apple iOS\0\0\x01MM';
const CONTENT_IDENTIFIER_TAG = 0x11;
const HDR_HEADROOM_TAGS = [0x21, 0x30];

async function readAppleMakerNote(exif: ExifData): Promise<TiffDirectory | null> {
  const bytes = exif.photo.fields.get(EXIF_TAG.makerNote)?.bytes;
  if (!bytes || !hasSignature(bytes, HEADER)) return null;
  return readDirectory(createMemorySource(bytes), HEADER.length, false).catch(ignoreFormatError);
}

export async function hasLivePhotoIdentifier(exif: ExifData): Promise<boolean> {
  const makerNote = await readAppleMakerNote(exif);
  return makerNote !== null && getText(makerNote, CONTENT_IDENTIFIER_TAG) !== null;
}

/** A maker note with only the values that iOS needs to render Apple's older gain maps. */
export async function buildHeadroomMakerNote(exif: ExifData): Promise<Uint8Array | null> {
  const makerNote = await readAppleMakerNote(exif);
  if (!makerNote) return null;
  const headroom = filterFields(
    makerNote,
    (tag, field) => HDR_HEADROOM_TAGS.includes(tag) && field.bytes.length > 0,
  );
  if (headroom.fields.size === 0) return null;
  return concatBytes([encodeLatin1(HEADER), serializeDirectory(headroom, HEADER.length)]);
}
