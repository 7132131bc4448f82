import { ByteReader } from '../../binary/byte-reader';
import { EMPTY_BYTES } from '../../binary/bytes';
import { type Box, filterBoxes, findBoxBody, parseBoxes } from '../../containers/boxes';
import { type Movie, parseHandlerType } from './movie';

/** Timed text, Apple's and MPEG's subtitles, closed captions and subpictures. */
const TEXT_HANDLERS = ['text', 'sbtl', 'subt', 'clcp', 'subp'];
const TRACK_ID_BYTES = 4;

function listChapterTrackIds(trackBoxes: Box[]): number[] {
  const reader = new ByteReader(findBoxBody(trackBoxes, 'tref', 'chap') ?? EMPTY_BYTES);
  const idCount = Math.floor(reader.remainingBytes / TRACK_ID_BYTES);
  return Array.from({ length: idCount }, () => reader.readUint32());
}

/** A text track that another track refers to for its chapter titles is only metadata. */
export function hasSubtitleTrack(movie: Movie): boolean {
  const tracks = filterBoxes(movie.boxes, 'trak').map(({ body }) => parseBoxes(body));
  const textTracks = tracks.filter((boxes) => TEXT_HANDLERS.includes(parseHandlerType(boxes)));
  return textTracks.length > new Set(tracks.flatMap(listChapterTrackIds)).size;
}
