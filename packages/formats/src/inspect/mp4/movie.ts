import type { PixelSize, Rotation } from '@pare/contracts';
import type { ByteReader } from '../../binary/byte-reader';
import { indexOfSignature } from '../../binary/bytes';
import { createCorruptError } from '../../binary/format-errors';
import {
  type Box,
  filterBoxes,
  findBoxBody,
  parseBoxes,
  parseFullBox,
  requireBoxBody,
} from '../../containers/boxes';
import { roundToRotation } from '../geometry';
import { type Edit, parseEditList } from './edit-list';
import { parseSampleTable, type SampleTable } from './sample-table';

const ENABLED_FLAG = 1;
/** Video, sound, image sequence and auxiliary video. Text and metadata tracks are not parsed. */
const MEDIA_HANDLERS = ['vide', 'soun', 'pict', 'auxv'];

/** The linear part of a display matrix: `x' = a x + c y` and `y' = b x + d y`. */
type Matrix = Record<'a' | 'b' | 'c' | 'd', number>;

interface MovieHeader {
  /** Seconds since 1904. */
  creationTime: number;
  timescale: number;
  matrix: Matrix;
  isFragmented: boolean;
}

export interface Track {
  id: number;
  handler: string;
  isEnabled: boolean;
  rotation: Rotation;
  /** The size that the track header asks for, before rotation. */
  presentationSize: PixelSize;
  /** Ticks per second. */
  timescale: number;
  edits: Edit[];
  referenceTypes: string[];
  boxes: Box[];
  sampleEntry: Box;
  samples: SampleTable;
}

export interface Movie extends MovieHeader {
  boxes: Box[];
  tracks: Track[];
}

function readMatrix(reader: ByteReader): Matrix {
  const [a, b, , c, d] = Array.from({ length: 9 }, () => reader.readFixedPoint());
  return { a, b, c, d };
}

/** Follows the picture's vertical axis, which left-right mirroring leaves unchanged. */
function getRotation(track: Matrix, movie: Matrix): Rotation {
  const isMovieMatrixValid = movie.a * movie.d !== movie.b * movie.c;
  const x = isMovieMatrixValid ? movie.a * track.c + movie.c * track.d : track.c;
  const y = isMovieMatrixValid ? movie.b * track.c + movie.d * track.d : track.d;
  return roundToRotation((Math.atan2(-x, y) * 180) / Math.PI);
}

/** Parses the fields that `mvhd` and `mdhd` share, and leaves `reader` after them. */
function parseTimedHeader(body: Uint8Array): {
  creationTime: number;
  timescale: number;
  reader: ByteReader;
} {
  const { version, reader } = parseFullBox(body);
  const timeBytes = version === 1 ? 8 : 4;
  const creationTime = reader.readUint(timeBytes);
  const timescale = reader.skip(timeBytes).readUint32();
  if (timescale === 0) throw createCorruptError('A movie or media header has timescale 0');
  return { creationTime, timescale, reader: reader.skip(timeBytes) };
}

function parseTrackHeader(
  body: Uint8Array,
  movieMatrix: Matrix,
): Pick<Track, 'id' | 'isEnabled' | 'rotation' | 'presentationSize'> {
  const { version, flags, reader } = parseFullBox(body);
  const timeBytes = version === 1 ? 8 : 4;
  const id = reader.skip(2 * timeBytes).readUint32();
  reader.skip(timeBytes + 20); // Duration, layer, alternate group and volume.
  return {
    id,
    isEnabled: (flags & ENABLED_FLAG) !== 0,
    rotation: getRotation(readMatrix(reader), movieMatrix),
    presentationSize: { width: reader.readFixedPoint(), height: reader.readFixedPoint() },
  };
}

export function parseHandlerType(trackBoxes: Box[]): string {
  return parseFullBox(requireBoxBody(trackBoxes, 'mdia', 'hdlr'))
    .reader.skip(4)
    .readFourCc();
}

function parseTrack(trackBoxes: Box[], movie: MovieHeader): Track | null {
  const mediaBoxes = parseBoxes(requireBoxBody(trackBoxes, 'mdia'));
  const handler = parseHandlerType(trackBoxes);
  if (!MEDIA_HANDLERS.includes(handler)) return null;
  const tableBoxes = parseBoxes(requireBoxBody(mediaBoxes, 'minf', 'stbl'));
  // Android's muxer leaves the table of a track that received no samples empty.
  if (tableBoxes.length === 0) return null;
  const samples = parseSampleTable(tableBoxes);
  const descriptions = parseFullBox(requireBoxBody(tableBoxes, 'stsd')).reader.skip(4);
  const [sampleEntry] = parseBoxes(descriptions.readRemainingBytes());
  if (!sampleEntry && samples.sampleCount === 0) return null;
  if (!sampleEntry) throw createCorruptError('A track has samples but no sample description');

  const { timescale } = parseTimedHeader(requireBoxBody(mediaBoxes, 'mdhd'));
  return {
    ...parseTrackHeader(requireBoxBody(trackBoxes, 'tkhd'), movie.matrix),
    handler,
    timescale,
    edits: parseEditList(findBoxBody(trackBoxes, 'edts', 'elst'), {
      movieTimescale: movie.timescale,
      mediaTimescale: timescale,
      isFragmented: movie.isFragmented,
    }),
    referenceTypes: parseBoxes(findBoxBody(trackBoxes, 'tref')).map(({ type }) => type),
    boxes: trackBoxes,
    sampleEntry,
    samples,
  };
}

/** Parses the body of a `moov` box. */
export function parseMovie(body: Uint8Array): Movie {
  const boxes = parseBoxes(body);
  const { creationTime, timescale, reader } = parseTimedHeader(requireBoxBody(boxes, 'mvhd'));
  // Overlooking a damaged sound track would give a silent copy that passes verification.
  if (indexOfSignature(body, 'trak', boxes[boxes.length - 1].end) >= 0) {
    throw createCorruptError('A trak box has an invalid size or follows an invalid box');
  }
  const header = {
    creationTime,
    timescale,
    matrix: readMatrix(reader.skip(16)),
    isFragmented: findBoxBody(boxes, 'mvex') !== undefined,
  };
  const tracks = filterBoxes(boxes, 'trak').flatMap(
    (box) => parseTrack(parseBoxes(box.body), header) ?? [],
  );
  return { ...header, boxes, tracks };
}
