import type { ByteSource } from '@pare/contracts';
import { ByteReader } from '../../binary/byte-reader';
import { createMemorySource } from '../../binary/byte-source';
import { hasSignature } from '../../binary/bytes';
import { ignoreFormatError } from '../../binary/format-errors';
import { JPEG_SIGNATURE } from '../../containers/jpeg-segments';
import { readFirstDirectory } from '../../containers/tiff-reader';
import { type JpegHeader, readJpegHeader, readJpegXmp, readSegmentPayloads } from './jpeg-header';
import { alignRangesToEnd, type ByteRange, getContainerItemLengths } from './motion-photo';

const MPF_SIGNATURE = 'MPF\0';
const MPF_ENTRY_TAG = 0xb002;
const MPF_ENTRY_BYTES = 16;
const MPF_TYPE_MASK = 0xffffff;
/** By the primary image's type: panorama parts, a stereo pair and a multi-angle set. */
const MULTI_FRAME_ROLES: Record<number, AppendedImage['role'] | undefined> = {
  0x020001: 'extra-view',
  0x020002: 'stereo-view',
  0x020003: 'extra-view',
};
const MAX_MPF_ENTRY_COUNT = 16;
const ISO_GAIN_MAP_SIGNATURE = 'urn:iso:std:iso:ts:21496';
/** Adobe's `hdrgm` namespace, and Apple's namespace and auxiliary image type. */
const GAIN_MAP_XMP_PATTERN = /hdr-?gain-?map|hdrgm:/i;
const APPLE_DEPTH_NAMESPACE = 'ns.apple.com/depthData';

interface MpfEntry extends ByteRange {
  type: number;
}

interface AppendedImage {
  role: 'gain-map' | 'depth' | 'stereo-view' | 'extra-view' | 'other';
  scanOffset: number;
}

/** Lists the Multi-Picture Format index, whose first entry is the primary image. */
async function readMpfEntries(source: ByteSource, header: JpegHeader): Promise<MpfEntry[]> {
  const [payload] = await readSegmentPayloads(source, header, MPF_SIGNATURE);
  if (!payload) return [];
  const directory = await readFirstDirectory(createMemorySource(payload.bytes)).catch(
    ignoreFormatError,
  );
  const table = directory?.fields.get(MPF_ENTRY_TAG);
  if (!directory || !table) return [];
  const reader = new ByteReader(table.bytes, directory);
  const entries: MpfEntry[] = [];
  while (reader.remainingBytes >= MPF_ENTRY_BYTES && entries.length < MAX_MPF_ENTRY_COUNT) {
    entries.push({
      type: reader.readUint32() & MPF_TYPE_MASK,
      length: reader.readUint32(),
      offset: payload.offset + reader.readUint32(),
    });
    reader.skip(4);
  }
  return entries;
}

async function readAppendedImage(
  source: ByteSource,
  offset: number,
  defaultRole: AppendedImage['role'],
): Promise<AppendedImage | null> {
  if (!hasSignature(await source.read(offset, JPEG_SIGNATURE.length), JPEG_SIGNATURE)) return null;
  const header = await readJpegHeader(source, offset).catch(ignoreFormatError);
  if (!header) return null;
  const { scanOffset } = header;
  const xmp = await readJpegXmp(source, header);
  const isoPayloads = await readSegmentPayloads(source, header, ISO_GAIN_MAP_SIGNATURE);
  if (isoPayloads.length > 0 || GAIN_MAP_XMP_PATTERN.test(xmp))
    return { role: 'gain-map', scanOffset };
  return { role: xmp.includes(APPLE_DEPTH_NAMESPACE) ? 'depth' : defaultRole, scanOffset };
}

/**
 * Finds the images that really follow the primary one. Editors leave the MPF offsets stale, so the
 * lengths in the MPF index and in the XMP are also counted back from the end.
 */
export async function findAppendedImages(
  source: ByteSource,
  primary: JpegHeader,
  xmp: string,
  imagesEnd: number,
): Promise<AppendedImage[]> {
  const [primaryEntry, ...entries] = await readMpfEntries(source, primary);
  const candidates = [
    ...entries,
    ...alignRangesToEnd(
      entries.map(({ length }) => length),
      imagesEnd,
    ),
    ...alignRangesToEnd(getContainerItemLengths(xmp), source.size),
  ];
  const offsets = candidates
    .map(({ offset }) => offset)
    .filter((offset) => offset > primary.scanOffset);
  const defaultRole = MULTI_FRAME_ROLES[primaryEntry?.type] ?? 'other';
  const images: AppendedImage[] = [];
  for (const offset of new Set(offsets)) {
    const image = await readAppendedImage(source, offset, defaultRole);
    if (image) images.push(image);
  }
  return images;
}
