import type { ByteSource } from '@pare/contracts';
import { ByteReader } from '../../binary/byte-reader';
import { assertWithinFile, readExactly } from '../../binary/byte-source';
import type { ParsedImage } from './parsed-image';

const FILE_HEADER_BYTES = 14;
const CORE_HEADER_BYTES = 12;
/** No compression, bit fields, and bit fields with alpha. */
const UNCOMPRESSED_METHODS = [0, 3, 6];

export async function parseBmp(source: ByteSource): Promise<ParsedImage> {
  const prefixBytes = await readExactly(source, 0, FILE_HEADER_BYTES + 4);
  const prefix = new ByteReader(prefixBytes, { isLittleEndian: true });
  const pixelOffset = prefix.skip(10).readUint32();
  const header = await readExactly(source, FILE_HEADER_BYTES, prefix.readUint32());

  const reader = new ByteReader(header, { isLittleEndian: true }).skip(4);
  const isCoreHeader = header.length === CORE_HEADER_BYTES;
  const width = isCoreHeader ? reader.readUint16() : reader.readInt32();
  // A negative height means that the rows are stored top-down.
  const height = isCoreHeader ? reader.readUint16() : Math.abs(reader.readInt32());
  const bitsPerPixel = reader.skip(2).readUint16();
  const isUncompressed = isCoreHeader || UNCOMPRESSED_METHODS.includes(reader.readUint32());
  const rowBytes = Math.ceil((width * bitsPerPixel) / 32) * 4;
  assertWithinFile(
    source,
    pixelOffset + (isUncompressed ? rowBytes * height : reader.readUint32()),
  );
  return { storedSize: { width, height }, hasAlphaChannel: bitsPerPixel === 32 };
}
