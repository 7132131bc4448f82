import type { CaptureMetadata, CaptureTimestamp, GeoLocation } from '@pare/contracts';
import { ByteReader } from '../../binary/byte-reader';
import { parseOptional } from '../../binary/format-errors';
import { parseIso6709 } from '../../metadata/location';
import { formatInstant, isPlausibleDate } from '../../metadata/timestamp';
import { type EbmlElement, findBody, findString, parseEach, parseElements } from './ebml';
import { ELEMENT_ID } from './element-ids';

const MATROSKA_EPOCH_MS = Date.UTC(2001, 0, 1);

function parseDate(body: Uint8Array): CaptureTimestamp | null {
  const elapsedNanoseconds = new ByteReader(body).readInt64();
  const epochMs = MATROSKA_EPOCH_MS + Math.round(elapsedNanoseconds / 1e6);
  return elapsedNanoseconds !== 0 && isPlausibleDate(epochMs) ? formatInstant(epochMs, null) : null;
}

function parseLocationTag(tagsBody: Uint8Array): GeoLocation | null {
  const locationTag = parseEach(parseElements(tagsBody), ELEMENT_ID.tag)
    .flatMap((tag) => parseEach(tag, ELEMENT_ID.simpleTag))
    .find((tag) => findString(tag, ELEMENT_ID.tagName) === 'LOCATION');
  return locationTag ? parseIso6709(findString(locationTag, ELEMENT_ID.tagString)) : null;
}

export function getWebmMetadata(headers: EbmlElement[]): CaptureMetadata {
  const info = parseElements(findBody(headers, ELEMENT_ID.info));
  return {
    capturedAt: parseOptional(findBody(info, ELEMENT_ID.dateUtc), parseDate),
    location: parseOptional(findBody(headers, ELEMENT_ID.tags), parseLocationTag),
    cameraMake: null,
    cameraModel: null,
  };
}
