import { ByteReader } from '../../binary/byte-reader';
import { createCorruptError } from '../../binary/format-errors';
import {
  type Box,
  filterBoxes,
  findBoxBody,
  parseBoxes,
  parseFullBox,
  requireBoxBody,
} from '../../containers/boxes';
import type { ByteRange } from './motion-photo';

const HIDDEN_FLAG = 1;
const WIDE_INDEX_FLAG = 1;
const CONSTRUCTION_METHODS = ['file', 'idat'] as const;

export interface HeifItem {
  id: number;
  type: string;
  /** The MIME type of a `mime` item. */
  contentType: string;
  isHidden: boolean;
  /** In the order in which they apply. */
  properties: Box[];
  /** The ids of the items that this one refers to, by reference type. */
  references: Map<string, number[]>;
  /** What the extents are relative to. */
  storage?: (typeof CONSTRUCTION_METHODS)[number];
  extents: ByteRange[];
}

export type HeifItems = Map<number, HeifItem>;

export interface EntityGroup {
  type: string;
  itemIds: number[];
}

function readIds(reader: ByteReader, idCount: number, idBytes: number): number[] {
  const ids: number[] = [];
  while (ids.length < idCount) ids.push(reader.readUint(idBytes));
  return ids;
}

function parseItemEntry({ body }: Box): HeifItem {
  const { version, flags, reader } = parseFullBox(body);
  const id = reader.readUint(version < 3 ? 2 : 4);
  reader.skip(2); // item_protection_index
  const type = version < 2 ? 'mime' : reader.readFourCc();
  reader.readNullTerminatedString(); // item_name
  return {
    id,
    type,
    contentType: reader.readNullTerminatedString(),
    isHidden: (flags & HIDDEN_FLAG) !== 0,
    properties: [],
    references: new Map(),
    extents: [],
  };
}

function assignLocations(items: HeifItems, body: Uint8Array): void {
  const { version, reader } = parseFullBox(body);
  const [offsetBytes, lengthBytes, baseOffsetBytes, indexBytes] = Array.from(
    reader.readBytes(2),
  ).flatMap((byte) => [byte >> 4, byte & 15]);
  const idBytes = version < 2 ? 2 : 4;
  const itemCount = reader.readUint(idBytes);
  for (let index = 0; index < itemCount; index++) {
    const item = items.get(reader.readUint(idBytes));
    const storage = CONSTRUCTION_METHODS[version === 0 ? 0 : reader.readUint16() & 15];
    const baseOffset = reader.skip(2).readUint(baseOffsetBytes);
    const extentCount = reader.readUint16();
    if (extentCount > 1 && lengthBytes === 0) {
      throw createCorruptError(`An item has ${extentCount} extents without lengths`);
    }
    const extents = Array.from({ length: extentCount }, () => ({
      offset: baseOffset + reader.skip(version === 0 ? 0 : indexBytes).readUint(offsetBytes),
      length: reader.readUint(lengthBytes),
    }));
    if (item) Object.assign(item, { storage, extents });
  }
}

function assignProperties(items: HeifItems, propertyBoxes: Box[]): void {
  const properties = parseBoxes(requireBoxBody(propertyBoxes, 'ipco'));
  for (const { body } of filterBoxes(propertyBoxes, 'ipma')) {
    const { version, flags, reader } = parseFullBox(body);
    const entryCount = reader.readUint32();
    for (let entryIndex = 0; entryIndex < entryCount; entryIndex++) {
      const item = items.get(reader.readUint(version === 0 ? 2 : 4));
      const associationCount = reader.readUint8();
      for (let index = 0; index < associationCount; index++) {
        // The top bit marks an essential property, and the rest counts from 1.
        const propertyNumber =
          flags & WIDE_INDEX_FLAG ? reader.readUint16() & 0x7fff : reader.readUint8() & 0x7f;
        const property = properties[propertyNumber - 1];
        if (property) item?.properties.push(property);
      }
    }
  }
}

function assignReferences(items: HeifItems, body: Uint8Array): void {
  const container = parseFullBox(body);
  const idBytes = container.version === 0 ? 2 : 4;
  for (const reference of parseBoxes(container.reader.readRemainingBytes())) {
    const reader = new ByteReader(reference.body);
    const item = items.get(reader.readUint(idBytes));
    item?.references.set(reference.type, readIds(reader, reader.readUint16(), idBytes));
  }
}

/** Joins the tables of a HEIF `meta` box into one record per item. */
export function parseItems(metaBoxes: Box[]): HeifItems {
  const { version, reader } = parseFullBox(requireBoxBody(metaBoxes, 'iinf'));
  const entries = parseBoxes(reader.skip(version === 0 ? 2 : 4).readRemainingBytes());
  const items = new Map(
    filterBoxes(entries, 'infe')
      .map(parseItemEntry)
      .map((item) => [item.id, item]),
  );
  assignLocations(items, requireBoxBody(metaBoxes, 'iloc'));
  assignProperties(items, parseBoxes(requireBoxBody(metaBoxes, 'iprp')));
  const references = findBoxBody(metaBoxes, 'iref');
  if (references) assignReferences(items, references);
  return items;
}

export function getPrimaryItem(metaBoxes: Box[], items: HeifItems): HeifItem {
  const { version, reader } = parseFullBox(requireBoxBody(metaBoxes, 'pitm'));
  const id = reader.readUint(version === 0 ? 2 : 4);
  const item = items.get(id);
  if (!item) throw createCorruptError(`The primary item ${id} is missing`);
  return item;
}

/** Alternative renditions and stereo pairs. A vendor's own group need not have their layout. */
export function parseEntityGroups(metaBoxes: Box[]): EntityGroup[] {
  const boxes = parseBoxes(findBoxBody(metaBoxes, 'grpl'));
  return [...filterBoxes(boxes, 'altr'), ...filterBoxes(boxes, 'ster')].map(({ type, body }) => {
    const reader = parseFullBox(body).reader.skip(4);
    return { type, itemIds: readIds(reader, reader.readUint32(), 4) };
  });
}
