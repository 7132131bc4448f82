import type { ByteSource } from '@pare/contracts';
import { assertWithinFile, createMemorySource } from '../../binary/byte-source';
import { concatBytes, decodeText, EMPTY_BYTES } from '../../binary/bytes';
import {
  findBoxBody,
  findFileBox,
  FULL_BOX_PREFIX_BYTES,
  parseBoxes,
  readBoxBody,
  requireFileBox,
} from '../../containers/boxes';
import { parseExifBlock } from '../../metadata/exif-reader';
import { decodeXmp } from '../../metadata/xmp';
import { parseMovie } from '../mp4/movie';
import { parseVideoSampleEntry } from '../mp4/video-sample-entry';
import { readSamsungTrailer } from '../samsung-trailer';
import {
  type EntityGroup,
  getPrimaryItem,
  type HeifItem,
  parseEntityGroups,
  parseItems,
} from './heif-items';
import { describePrimaryPicture } from './heif-picture';
import { type ByteRange, findDeclaredVideo } from './motion-photo';
import { MAX_METADATA_BYTES, type ParsedImage } from './parsed-image';
import { getSamsungContentFlags } from './samsung-content';

const AUXILIARY_TYPE_PATTERN = {
  alpha: /(auxid:1|auxiliary:alpha)$/,
  depth: /(auxid:2|auxiliary:depth)$/,
  gainMap: /gainmap$/i,
};
const PICTURE_ITEM_TYPES = ['hvc1', 'av01', 'avc1', 'grid', 'iden', 'iovl'];
const MAX_METADATA_EXTENT_COUNT = 8;

function hasAuxiliaryImage(items: HeifItem[], typePattern: RegExp): boolean {
  return items.some(({ properties }) => {
    const body = findBoxBody(properties, 'auxC');
    return body !== undefined && typePattern.test(decodeText(body.subarray(FULL_BOX_PREFIX_BYTES)));
  });
}

/** Tiles, thumbnails, auxiliary images and alternative renditions are part of another picture. */
function hasIndependentPicture(
  items: HeifItem[],
  primaryId: number,
  groups: EntityGroup[],
): boolean {
  const alternatives = groups.filter(
    ({ type, itemIds }) => type === 'altr' && itemIds.includes(primaryId),
  );
  const dependentIds = new Set([
    primaryId,
    ...alternatives.flatMap(({ itemIds }) => itemIds),
    ...items.flatMap(({ references }) => references.get('dimg') ?? []),
  ]);
  return items
    .filter(
      ({ id, type, isHidden }) =>
        PICTURE_ITEM_TYPES.includes(type) && !isHidden && !dependentIds.has(id),
    )
    .some(({ references }) => !references.has('thmb') && !references.has('auxl'));
}

/** Gain maps and depth maps have metadata items of their own. */
function findMetadataItem(candidates: HeifItem[], primaryId: number): HeifItem | undefined {
  return (
    candidates.find(({ references }) => references.get('cdsc')?.includes(primaryId)) ??
    candidates[0]
  );
}

async function readMetadataItem(
  file: ByteSource,
  inlineData: Uint8Array,
  item: HeifItem | undefined,
): Promise<Uint8Array | null> {
  if (!item?.storage) return null;
  const source = item.storage === 'file' ? file : createMemorySource(inlineData);
  const parts: Uint8Array[] = [];
  for (const { offset, length } of item.extents.slice(0, MAX_METADATA_EXTENT_COUNT)) {
    // A length of 0 means all the remaining data.
    parts.push(await source.read(offset, Math.min(length || source.size, MAX_METADATA_BYTES)));
  }
  return concatBytes(parts);
}

/** A motion photo's video is wrapped in an `mpvd` box, or is a second file appended as it is. */
async function findTopLevelVideo(source: ByteSource): Promise<ByteRange | null> {
  const wrapper = await findFileBox(source, 'mpvd');
  if (wrapper) {
    return {
      offset: wrapper.bodyStart,
      length: Math.min(wrapper.end, source.size) - wrapper.bodyStart,
    };
  }
  const firstHeader = await requireFileBox(source, 'ftyp');
  const secondHeader = await findFileBox(source, 'ftyp', firstHeader.end);
  return secondHeader && { offset: secondHeader.start, length: source.size - secondHeader.start };
}

/** An image sequence keeps its frames in a track, and need not have a still item. */
async function findSequence(source: ByteSource, imageEnd: number): Promise<ParsedImage | null> {
  const movieBox = await findFileBox(source, 'moov');
  if (!movieBox || movieBox.start > imageEnd) return null;
  const { tracks } = parseMovie(await readBoxBody(source, movieBox));
  const track = tracks.find(
    ({ handler, samples }) => (handler === 'pict' || handler === 'vide') && samples.sampleCount > 1,
  );
  if (!track) return null;
  return {
    storedSize: parseVideoSampleEntry(track.sampleEntry).size,
    hasAlphaChannel: tracks.some(({ handler }) => handler === 'auxv'),
    isAnimated: true,
  };
}

async function parseStill(
  source: ByteSource,
  topLevelVideo: ByteRange | null,
): Promise<ParsedImage> {
  const meta = await readBoxBody(source, await requireFileBox(source, 'meta'));
  const metaBoxes = parseBoxes(meta.subarray(FULL_BOX_PREFIX_BYTES));
  const itemsById = parseItems(metaBoxes);
  const items = [...itemsById.values()];
  const primary = getPrimaryItem(metaBoxes, itemsById);
  const groups = parseEntityGroups(metaBoxes);
  const isSpatial = groups.some(({ type }) => type === 'ster');
  if (!isSpatial) {
    const extents = items.flatMap((item) => (item.storage === 'file' ? item.extents : []));
    for (const { offset, length } of extents) assertWithinFile(source, offset + length);
  }

  const inlineData = findBoxBody(metaBoxes, 'idat') ?? EMPTY_BYTES;
  const readMetadata = (isMatch: (item: HeifItem) => boolean): Promise<Uint8Array | null> =>
    readMetadataItem(source, inlineData, findMetadataItem(items.filter(isMatch), primary.id));
  const exif = await parseExifBlock(await readMetadata(({ type }) => type === 'Exif'));
  const xmp = decodeXmp(await readMetadata((item) => item.contentType === 'application/rdf+xml'));

  const samsungBlocks = await readSamsungTrailer(source);
  const video = topLevelVideo ?? (await findDeclaredVideo(source, xmp, samsungBlocks));
  return {
    ...describePrimaryPicture(primary, itemsById),
    hasGainMap:
      items.some(({ type }) => type === 'tmap') ||
      hasAuxiliaryImage(items, AUXILIARY_TYPE_PATTERN.gainMap),
    hasAlphaChannel: hasAuxiliaryImage(items, AUXILIARY_TYPE_PATTERN.alpha),
    hasDepth: hasAuxiliaryImage(items, AUXILIARY_TYPE_PATTERN.depth),
    hasExtraImages: hasIndependentPicture(items, primary.id, groups),
    isSpatial,
    embeddedVideoBytes: video?.length ?? 0,
    ...getSamsungContentFlags(samsungBlocks),
    exif,
    xmp,
  };
}

/** Parses HEIC and AVIF, which differ only in their codec. */
export async function parseHeif(source: ByteSource): Promise<ParsedImage> {
  const video = await findTopLevelVideo(source);
  const sequence = await findSequence(source, video?.offset ?? source.size);
  return sequence ?? parseStill(source, video);
}
