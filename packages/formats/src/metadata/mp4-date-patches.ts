import type { ByteSource, CaptureTimestamp } from '@pare/contracts';
import { createBufferedSource } from '../binary/byte-source';
import { concatBytes, createDataView } from '../binary/bytes';
import {
  FULL_BOX_PREFIX_BYTES,
  parseBoxes,
  parseFullBox,
  readBoxBody,
  requireFileBox,
} from '../containers/boxes';
import { QUICKTIME_EPOCH_MS, toEpochMs } from './timestamp';

const PARENT_BOX_TYPES = ['trak', 'mdia'];
const DATED_BOX_TYPES = ['mvhd', 'tkhd', 'mdhd'];

interface FilePatch {
  offset: number;
  bytes: Uint8Array;
}

/** A date that the field cannot hold becomes 0, unset, so that the encoding time never remains. */
function encodeSeconds(seconds: number, length: number): Uint8Array {
  const bytes = new Uint8Array(8);
  if (seconds >= 0 && seconds < 256 ** length) {
    const view = createDataView(bytes);
    view.setUint32(0, Math.floor(seconds / 2 ** 32));
    view.setUint32(4, seconds % 2 ** 32);
  }
  return bytes.subarray(8 - length);
}

function collectPatches(parent: Uint8Array, parentOffset: number, seconds: number): FilePatch[] {
  return parseBoxes(parent).flatMap(({ type, body, bodyStart }) => {
    const bodyOffset = parentOffset + bodyStart;
    if (PARENT_BOX_TYPES.includes(type)) return collectPatches(body, bodyOffset, seconds);
    if (!DATED_BOX_TYPES.includes(type)) return [];
    const { version, reader } = parseFullBox(body);
    const time = encodeSeconds(seconds, version === 1 ? 8 : 4);
    const bytes = concatBytes([time, time]);
    // Throws if the patch would extend past the box.
    reader.skip(bytes.length);
    return [{ offset: bodyOffset + FULL_BOX_PREFIX_BYTES, bytes }];
  });
}

/**
 * The in-place writes that set the creation and modification times of a movie and its tracks.
 * Encoders put the current time there, and Android's library takes a video's date from it.
 */
export async function createMp4DatePatches(
  file: ByteSource,
  timestamp: CaptureTimestamp,
): Promise<FilePatch[]> {
  const source = createBufferedSource(file);
  const movieBox = await requireFileBox(source, 'moov');
  const seconds = Math.floor((toEpochMs(timestamp) - QUICKTIME_EPOCH_MS) / 1000);
  return collectPatches(await readBoxBody(source, movieBox), movieBox.bodyStart, seconds);
}
