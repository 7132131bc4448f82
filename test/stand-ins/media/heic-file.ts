import {
  buildBox,
  buildFullBox,
  encodeInt16,
  encodeInt32,
  joinBytes,
} from '../../file-builders/bytes';
import { buildHandlerBox, buildMediaDataHeader, MEDIA_DATA_HEADER_BYTES } from './boxes';
import { buildColorBox, getVideoColor } from './color';
import { serializeContent } from './content';
import { createMemoryFile, type MemoryFile } from './memory-file';
import type { PhotoSpec } from './photo-spec';

interface Item {
  type: 'hvc1' | 'Exif';
  /** How the item refers to the primary item. */
  referenceType: 'cdsc' | 'auxl' | null;
  properties: Buffer[];
  data: Buffer;
}

const PRIMARY_ITEM_ID = 1;
const SRGB_COLOR = { primaries: 1, transfer: 13, matrix: 6, isFullRange: true };
const FILE_TYPE_BOX = buildBox('ftyp', 'heic', encodeInt32(0), 'mif1heic');

export function buildHeicFile(spec: PhotoSpec): MemoryFile {
  const items = createItems(spec);
  const dataOffset = FILE_TYPE_BOX.length + buildMetaBox(items, 0).length + MEDIA_DATA_HEADER_BYTES;
  const head = joinBytes(
    FILE_TYPE_BOX,
    buildMetaBox(items, dataOffset),
    buildMediaDataHeader(spec.bytes - dataOffset),
    ...items.map((item) => item.data),
  );
  return createMemoryFile(head, spec.bytes);
}

function createItems(spec: PhotoSpec): Item[] {
  const { contentId, displaySize, isTransparent, hdrTransfer } = spec;
  const bitDepth = hdrTransfer ? 10 : 8;
  const sizeProperty = buildFullBox('ispe', encodeInt32(displaySize.width, displaySize.height));
  const auxiliaryTypes = [
    ...(isTransparent ? ['urn:mpeg:hevc:2015:auxid:1'] : []),
    ...(spec.hasDepth ? ['urn:mpeg:hevc:2015:auxid:2'] : []),
    ...(spec.hasGainMap ? ['urn:com:apple:photo:2020:aux:hdrgainmap'] : []),
  ];
  return [
    {
      type: 'hvc1',
      referenceType: null,
      properties: [
        sizeProperty,
        buildColorBox(hdrTransfer ? getVideoColor(hdrTransfer) : SRGB_COLOR),
        buildFullBox('pixi', [3, bitDepth, bitDepth, bitDepth]),
      ],
      data: joinBytes(serializeContent({ contentId, displaySize, isTransparent, timeline: null })),
    },
    {
      type: 'Exif',
      referenceType: 'cdsc',
      properties: [],
      data: joinBytes(encodeInt32(0), spec.exif),
    },
    ...auxiliaryTypes.map((auxiliaryType): Item => ({
      type: 'hvc1',
      referenceType: 'auxl',
      properties: [sizeProperty, buildFullBox('auxC', auxiliaryType, [0])],
      data: Buffer.alloc(8),
    })),
  ];
}

/** An item's id is its index plus 1. */
function buildMetaBox(items: Item[], dataOffset: number): Buffer {
  const entries = items.map(({ type }, index) =>
    buildBox('infe', [2, 0, 0, 0], encodeInt16(index + 1, 0), type, [0]),
  );
  const references = items.map(({ referenceType }, index) =>
    referenceType ? buildBox(referenceType, encodeInt16(index + 1, 1, PRIMARY_ITEM_ID)) : [],
  );
  const properties = [...new Set(items.flatMap((item) => item.properties))];
  const associations = items.map((item, index) => [
    encodeInt16(index + 1),
    item.properties.length,
    ...item.properties.map((property) => properties.indexOf(property) + 1),
  ]);
  const locations = items.map(({ data }, index) => {
    const offset = items.slice(0, index).reduce((sum, item) => sum + item.data.length, dataOffset);
    return [encodeInt16(index + 1, 0, 1), encodeInt32(offset, data.length)];
  });
  return buildFullBox(
    'meta',
    buildHandlerBox('pict'),
    buildFullBox('pitm', encodeInt16(PRIMARY_ITEM_ID)),
    buildFullBox('iinf', encodeInt16(items.length), ...entries),
    buildFullBox('iref', ...references),
    buildBox(
      'iprp',
      buildBox('ipco', ...properties),
      buildFullBox('ipma', encodeInt32(items.length), ...associations),
    ),
    buildFullBox('iloc', [0x44, 0], encodeInt16(items.length), ...locations),
  );
}
