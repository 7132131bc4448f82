import type { TimeSlicer } from '../../time-slicer';
import { createBitReader, createBitWriter } from './bit-stream';
import { readBlock } from './read-block';
import { createShortMatchFinder } from './short-matches';
import { splitBlock } from './split-block';
import { writeBlock } from './write-block';

const ZLIB_HEADER_BYTES = 2;
const CHECKSUM_BYTES = 4;

/**
 * Shortens the zlib `stream` that `Zlib.deflate` made of `data`, or returns it as it is.
 *
 * zlib ends a block after a fixed number of symbols whatever the content, and its Chromium fork
 * finds no three-byte matches, which is one RGB pixel. Both are corrected here on zlib's tokens, of
 * which a screenshot has about one per hundred bytes, so the search for long matches stays native.
 */
export async function refineStream(
  stream: Uint8Array,
  data: Uint8Array,
  slicer: TimeSlicer,
): Promise<Uint8Array> {
  const output = new Uint8Array(stream.length);
  output.set(stream.subarray(0, ZLIB_HEADER_BYTES));
  const reader = createBitReader(stream, ZLIB_HEADER_BYTES);
  const writer = createBitWriter(output, ZLIB_HEADER_BYTES);
  const addShortMatches = createShortMatchFinder(data);

  for (let isFinal = false; !isFinal;) {
    const parsedBlock = readBlock(reader);
    // zlib stores only data that it cannot compress.
    if (!parsedBlock) return stream;
    isFinal = parsedBlock.isFinal;
    if (slicer.isSliceOver()) await slicer.yieldToEventLoop();

    const tokens = addShortMatches(parsedBlock);
    if (slicer.isSliceOver()) await slicer.yieldToEventLoop();

    const blocks = splitBlock(tokens);
    for (const [index, block] of blocks.entries()) {
      writeBlock(writer, block, isFinal && index === blocks.length - 1);
      if (slicer.isSliceOver()) await slicer.yieldToEventLoop();
    }
  }

  const checksumOffset = writer.finish();
  if (checksumOffset + CHECKSUM_BYTES >= stream.length) return stream;
  output.set(stream.subarray(-CHECKSUM_BYTES), checksumOffset);
  return output.subarray(0, checksumOffset + CHECKSUM_BYTES);
}
