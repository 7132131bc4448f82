import type { ByteSource } from '@pare/contracts';
import { ByteReader } from '../../binary/byte-reader';
import { assertWithinFile, findSignature, readExactly } from '../../binary/byte-source';
import {
  createCorruptError,
  createTruncatedError,
  parseOptional,
} from '../../binary/format-errors';
import { type EbmlElement, readElementHeader, readVariableInteger } from './ebml';
import { ELEMENT_ID } from './element-ids';

/** An element header, followed by a block header or a timestamp. */
const ELEMENT_PREFIX_BYTES = 32;
const MAX_ELEMENT_HEADER_BYTES = 12;
/** WebM has no sample tables, so a long file is measured on this much of its start and end. */
const SAMPLED_BYTES = 4 * 1024 * 1024;
const CLUSTER_SIGNATURE = '\x1f\x43\xb6\x75';
const LACING_MASK = 0x06;
const ENTERED_IDS: number[] = [ELEMENT_ID.segment, ELEMENT_ID.cluster, ELEMENT_ID.blockGroup];
const HEADER_IDS: number[] = [ELEMENT_ID.info, ELEMENT_ID.tracks, ELEMENT_ID.tags];

/** Times are counted as if the skipped clusters were cut out. */
interface BlockTotals {
  frameCount: number;
  byteCount: number;
  firstTicks: number;
  lastTicks: number;
  /** An upper bound where frames are reordered. */
  maxIntervalTicks: number;
  firstFrameOffset: number;
}

export interface SegmentScan {
  /** The Info, Tracks and Tags elements. */
  headers: EbmlElement[];
  totalsByTrackNumber: Map<number | null, BlockTotals>;
  /** The extent of the clusters that were not scanned. */
  skippedBytes: number;
  skippedTicks: number;
}

interface ElementLocation {
  id: number;
  bodyStart: number;
  /** `null` for an element of unknown size. */
  end: number | null;
  bodyPrefix: Uint8Array;
}

function parseElementPrefix(prefix: Uint8Array, offset: number): ElementLocation {
  const reader = new ByteReader(prefix);
  const header = parseOptional(prefix, () => readElementHeader(reader));
  if (!header) {
    throw prefix.length < MAX_ELEMENT_HEADER_BYTES
      ? createTruncatedError('The file ends inside an EBML element header')
      : createCorruptError(`Invalid EBML element at offset ${offset}`);
  }
  const bodyStart = offset + prefix.length - reader.remainingBytes;
  const end = header.size === null ? null : bodyStart + header.size;
  const bodyPrefix = reader.readBytes(Math.min(header.size ?? Infinity, reader.remainingBytes));
  return { id: header.id, bodyStart, end, bodyPrefix };
}

function addBlock(
  scan: SegmentScan,
  block: ElementLocation,
  end: number,
  clusterTicks: number,
): void {
  const reader = new ByteReader(block.bodyPrefix);
  const trackNumber = readVariableInteger(reader);
  const ticks = clusterTicks + reader.readInt16() - scan.skippedTicks;
  const frameCount = reader.readUint8() & LACING_MASK ? reader.readUint8() + 1 : 1;
  const frameOffset = block.bodyStart + block.bodyPrefix.length - reader.remainingBytes;
  const totals = scan.totalsByTrackNumber.get(trackNumber);
  scan.totalsByTrackNumber.set(trackNumber, {
    frameCount: (totals?.frameCount ?? 0) + frameCount,
    byteCount: (totals?.byteCount ?? 0) + end - frameOffset,
    firstTicks: Math.min(totals?.firstTicks ?? ticks, ticks),
    lastTicks: Math.max(totals?.lastTicks ?? ticks, ticks),
    maxIntervalTicks: Math.max(totals?.maxIntervalTicks ?? 0, ticks - (totals?.lastTicks ?? ticks)),
    firstFrameOffset: totals?.firstFrameOffset ?? frameOffset,
  });
}

/** Returns `null` unless a cluster, which starts with its timestamp, is at `offset`. */
async function readClusterTicks(source: ByteSource, offset: number): Promise<number | null> {
  return parseOptional(await source.read(offset, ELEMENT_PREFIX_BYTES), (prefix) => {
    const reader = new ByteReader(parseElementPrefix(prefix, offset).bodyPrefix);
    let child = readElementHeader(reader);
    if (child.id === ELEMENT_ID.checksum) child = readElementHeader(reader.skip(4));
    return child.id === ELEMENT_ID.clusterTimestamp ? reader.readUint(child.size ?? 0) : null;
  });
}

/** Returns the offset of a cluster near the end, or `clusterOffset` if there is no later one. */
async function skipMiddleClusters(
  source: ByteSource,
  scan: SegmentScan,
  clusterOffset: number,
): Promise<number> {
  const isCluster = async (offset: number): Promise<boolean> =>
    (await readClusterTicks(source, offset)) !== null;
  const startTicks = await readClusterTicks(source, clusterOffset);
  for (let tailBytes = SAMPLED_BYTES; source.size - tailBytes > clusterOffset; tailBytes *= 4) {
    const offset = await findSignature(
      source,
      CLUSTER_SIGNATURE,
      source.size - tailBytes,
      isCluster,
    );
    if (offset === null) continue;
    const endTicks = await readClusterTicks(source, offset);
    if (startTicks === null || endTicks === null || endTicks < startTicks) break;
    scan.skippedBytes = offset - clusterOffset;
    scan.skippedTicks = endTicks - startTicks;
    return offset;
  }
  return clusterOffset;
}

/** Walks the elements as one flat sequence, which also handles clusters of unknown size. */
export async function scanSegment(source: ByteSource): Promise<SegmentScan> {
  const scan: SegmentScan = {
    headers: [],
    totalsByTrackNumber: new Map(),
    skippedBytes: 0,
    skippedTicks: 0,
  };
  let segmentEnd = source.size;
  let canSkip = true;
  let clusterTicks = 0;
  let offset = 0;
  while (offset < segmentEnd) {
    const element = parseElementPrefix(await source.read(offset, ELEMENT_PREFIX_BYTES), offset);
    const { id, bodyStart, end, bodyPrefix } = element;
    assertWithinFile(source, end ?? bodyStart);
    if (id === ELEMENT_ID.segment) segmentEnd = end ?? source.size;
    if (
      id === ELEMENT_ID.cluster &&
      canSkip &&
      offset > SAMPLED_BYTES &&
      scan.totalsByTrackNumber.size > 0
    ) {
      canSkip = false;
      offset = await skipMiddleClusters(source, scan, offset);
      continue;
    }
    if (ENTERED_IDS.includes(id)) {
      offset = bodyStart;
      continue;
    }
    if (end === null) throw createCorruptError(`The element at offset ${offset} has no size`);
    if (id === ELEMENT_ID.simpleBlock || id === ELEMENT_ID.block) {
      addBlock(scan, element, end, clusterTicks);
    } else if (id === ELEMENT_ID.clusterTimestamp) {
      clusterTicks = new ByteReader(bodyPrefix).readUint(bodyPrefix.length);
    } else if (HEADER_IDS.includes(id)) {
      scan.headers.push({ id, body: await readExactly(source, bodyStart, end - bodyStart) });
    }
    offset = end;
  }
  return scan;
}
