import { createCorruptError } from '../../binary/format-errors';
import { parseFullBox } from '../../containers/boxes';

const EMPTY_EDIT_TIME = -1;
const MAX_EDIT_COUNT = 2000;

/** A range of a track's media time that is presented. */
export interface Edit {
  startTicks: number;
  endTicks: number;
  /** Media seconds per presented second. */
  rate: number;
}

const WHOLE_TRACK_EDIT: Edit = { startTicks: -Infinity, endTicks: Infinity, rate: 1 };

interface EditContext {
  movieTimescale: number;
  mediaTimescale: number;
  isFragmented: boolean;
}

/** Parses the body of an `elst` box. Empty edits present no frames and are left out. */
export function parseEditList(body: Uint8Array | undefined, context: EditContext): Edit[] {
  if (!body) return [WHOLE_TRACK_EDIT];
  const { version, reader } = parseFullBox(body);
  const editCount = reader.readUint32();
  if (editCount > MAX_EDIT_COUNT) throw createCorruptError(`A track has ${editCount} edits`);

  const edits: Edit[] = [];
  for (let index = 0; index < editCount; index++) {
    const movieTicks = reader.readUint(version === 1 ? 8 : 4);
    const startTicks = version === 1 ? reader.readInt64() : reader.readInt32();
    // Some writers leave the rate at 0, which players read as normal speed.
    const rate = Math.abs(reader.readFixedPoint()) || 1;
    if (startTicks === EMPTY_EDIT_TIME) continue;
    // The header of a fragmented file is written before its length is known.
    const isOpenEnded = index === editCount - 1 && (movieTicks === 0 || context.isFragmented);
    const mediaTicks = Math.round(
      (movieTicks * rate * context.mediaTimescale) / context.movieTimescale,
    );
    edits.push({ startTicks, endTicks: isOpenEnded ? Infinity : startTicks + mediaTicks, rate });
  }
  return edits.length > 0 ? edits : [WHOLE_TRACK_EDIT];
}
