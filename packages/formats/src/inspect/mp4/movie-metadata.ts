import type { CaptureMetadata, CaptureTimestamp, GeoLocation } from '@pare/contracts';
import { parseOptional } from '../../binary/format-errors';
import { findBoxBody, parseFullBox } from '../../containers/boxes';
import { createLocation, parseIso6709 } from '../../metadata/location';
import {
  formatInstant,
  inferOffsetMinutes,
  isPlausibleDate,
  parseOffsetMinutes,
  parseTimestamp,
  QUICKTIME_EPOCH_MS,
} from '../../metadata/timestamp';
import type { Movie } from './movie';
import { type MovieTags, parseUserDataBoxes } from './movie-tags';

// In order of precedence: Apple's key, Android's key, the user data boxes and FFmpeg's key.
const DATE_KEYS = ['com.apple.quicktime.creationdate', '©day', 'date'];
const LOCATION_KEYS = ['com.apple.quicktime.location.ISO6709', '©xyz', 'location'];
const MAKE_KEYS = ['com.apple.quicktime.make', 'com.android.manufacturer', '©mak', 'make'];
const MODEL_KEYS = ['com.apple.quicktime.model', 'com.android.model', '©mod', 'mdln', 'model'];
const UTC_OFFSET_KEY = 'com.samsung.android.utc_offset';
/** Some older muxers count from 1970. Counted from 1904, these values would precede 1954. */
const MAX_UNIX_CREATION_TIME_MS = Date.UTC(2020, 0, 1);

function findTag<Value>(
  tags: MovieTags,
  keys: string[],
  parse: (text: string) => Value,
): Value | null {
  return keys.map((key) => parse(tags.get(key) ?? '')).find(Boolean) ?? null;
}

function getHeaderTimeMs({ creationTime }: Movie): number | null {
  const elapsedMs = creationTime * 1000;
  const epochMs =
    elapsedMs < MAX_UNIX_CREATION_TIME_MS ? elapsedMs : QUICKTIME_EPOCH_MS + elapsedMs;
  return isPlausibleDate(epochMs) ? epochMs : null;
}

/** The header's time is that of the last export, so a tagged date takes precedence. */
function getCaptureTime(movie: Movie, tags: MovieTags): CaptureTimestamp | null {
  const taggedTime = findTag(tags, DATE_KEYS, parseTimestamp);
  const headerTimeMs = getHeaderTimeMs(movie);
  if (headerTimeMs === null) return taggedTime;
  if (taggedTime === null) {
    return formatInstant(headerTimeMs, parseOffsetMinutes(tags.get(UTC_OFFSET_KEY) ?? null));
  }
  const offsetMinutes = inferOffsetMinutes(taggedTime, headerTimeMs);
  return offsetMinutes ? formatInstant(headerTimeMs, offsetMinutes) : taggedTime;
}

/** Parses the body of a 3GPP `loci` box, in which an unknown altitude is 0. */
function parseLocationBox(body: Uint8Array): GeoLocation | null {
  const { reader } = parseFullBox(body);
  reader.skip(2).readNullTerminatedString(); // Language and name.
  const longitude = reader.skip(1).readFixedPoint();
  return createLocation(reader.readFixedPoint(), longitude, reader.readFixedPoint() || null);
}

export function getMovieMetadata(movie: Movie, tags: MovieTags): CaptureMetadata {
  const locationBox = findBoxBody(parseUserDataBoxes(movie.boxes), 'loci');
  return {
    capturedAt: getCaptureTime(movie, tags),
    location:
      findTag(tags, LOCATION_KEYS, parseIso6709) ?? parseOptional(locationBox, parseLocationBox),
    cameraMake: findTag(tags, MAKE_KEYS, String),
    cameraModel: findTag(tags, MODEL_KEYS, String),
  };
}
