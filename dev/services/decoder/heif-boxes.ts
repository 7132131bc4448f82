import type { VideoColor } from '@pare/contracts';
import {
  filterBoxes,
  findBoxBody,
  FULL_BOX_PREFIX_BYTES,
  parseBoxes,
  parseFullBox,
  requireBoxBody,
  type Box,
} from '../../../packages/formats/src/containers/boxes';
import { findContainerColor } from '../../../packages/formats/src/inspect/color';
import { getPrimaryItem, parseItems } from '../../../packages/formats/src/inspect/image/heif-items';

const BOX_TYPE_OFFSET = 4;
const HIDDEN_ITEM_FLAG = 1;

/** The boxes' bodies share memory with `heif`. */
function parseMetaBoxes(heif: Uint8Array): Box[] {
  return parseBoxes(requireBoxBody(parseBoxes(heif), 'meta').subarray(FULL_BOX_PREFIX_BYTES));
}

/** The `nclx` code points of a HEIC's or AVIF's primary picture, or of its first tile. */
export function findHeifColor(heif: Uint8Array): VideoColor | null {
  const metaBoxes = parseMetaBoxes(heif);
  const items = parseItems(metaBoxes);
  const primary = getPrimaryItem(metaBoxes, items);
  const [tileId] = primary.references.get('dimg') ?? [];
  return findContainerColor([...primary.properties, ...(items.get(tileId)?.properties ?? [])]);
}

/** Edits `heif` in place. libheif 1.15 refuses metadata that describes two items, as iOS 18's does. */
export function detachMetadata(heif: Uint8Array): void {
  const references = findBoxBody(parseMetaBoxes(heif), 'iref')?.subarray(FULL_BOX_PREFIX_BYTES);
  for (const { start } of filterBoxes(parseBoxes(references), 'cdsc')) {
    references?.set(Buffer.from('free'), start + BOX_TYPE_OFFSET);
  }
}

/** Edits `heif` in place, so that libheif's tools write the primary picture alone. */
export function hideSecondaryItems(heif: Uint8Array): void {
  const metaBoxes = parseMetaBoxes(heif);
  const primaryId = getPrimaryItem(metaBoxes, parseItems(metaBoxes)).id;
  const itemList = parseFullBox(requireBoxBody(metaBoxes, 'iinf'));
  const entryCountBytes = itemList.version === 0 ? 2 : 4;
  for (const { body } of parseBoxes(itemList.reader.skip(entryCountBytes).readRemainingBytes())) {
    const { version, reader } = parseFullBox(body);
    if (reader.readUint(version < 3 ? 2 : 4) !== primaryId) {
      body[FULL_BOX_PREFIX_BYTES - 1] |= HIDDEN_ITEM_FLAG;
    }
  }
}
