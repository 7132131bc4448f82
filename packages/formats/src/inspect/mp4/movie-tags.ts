import { ByteReader } from '../../binary/byte-reader';
import { decodeText, hasSignature } from '../../binary/bytes';
import { parseOptional } from '../../binary/format-errors';
import {
  type Box,
  filterBoxes,
  findBoxBody,
  FULL_BOX_PREFIX_BYTES,
  parseBoxes,
} from '../../containers/boxes';

const DATA_TYPE = { utf8: 1, float32: 23, float64: 24 };
/** The variable-width and fixed-width integer types. */
const INTEGER_DATA_TYPES = [21, 22, 65, 66, 67, 74, 75, 76, 77, 78];
const MAX_VALUE_BYTES = 1024;

/** Values as text, by QuickTime key or four-character code. Binary values are empty. */
export type MovieTags = Map<string, string>;

function parseDataBox(body: Uint8Array): string {
  const reader = new ByteReader(body.subarray(0, MAX_VALUE_BYTES));
  const dataType = reader.readUint32();
  reader.skip(4); // Locale.
  if (dataType === DATA_TYPE.utf8) return decodeText(reader.readRemainingBytes());
  if (dataType === DATA_TYPE.float32 || dataType === DATA_TYPE.float64) {
    return String(reader.readFloat(reader.remainingBytes));
  }
  return INTEGER_DATA_TYPES.includes(dataType)
    ? String(reader.readUint(reader.remainingBytes))
    : '';
}

function parseItemValue(item: Uint8Array): string {
  return parseOptional(findBoxBody(parseBoxes(item), 'data'), parseDataBox) ?? '';
}

function parseMetaBox({ body }: Box): [string, string][] {
  // `meta` is a full box in MP4 and a plain one in QuickTime.
  const isFullBox = hasSignature(body, '\0\0\0\0');
  const boxes = parseBoxes(body.subarray(isFullBox ? FULL_BOX_PREFIX_BYTES : 0));
  const keys = parseBoxes(findBoxBody(boxes, 'keys')?.subarray(FULL_BOX_PREFIX_BYTES + 4));
  const itemList = findBoxBody(boxes, 'ilst');
  if (!itemList) return [];
  return parseBoxes(itemList).map((item) => {
    // With a key table, an item's type is the number of its key.
    const key = keys[new ByteReader(itemList).skip(item.start + 4).readUint32() - 1];
    const name = key ? decodeText(key.body.subarray(0, MAX_VALUE_BYTES)) : item.type;
    return [name, parseItemValue(item.body)];
  });
}

function parseUserDataText(body: Uint8Array): string {
  if (hasSignature(body, 'data', 4)) return parseItemValue(body);
  const length = new ByteReader(body).readUint16();
  return decodeText(body.subarray(4, 4 + Math.min(length, MAX_VALUE_BYTES)));
}

export function parseUserDataBoxes(movieBoxes: Box[]): Box[] {
  return filterBoxes(movieBoxes, 'udta').flatMap(({ body }) => parseBoxes(body));
}

/** The date of an MP4 that iOS exports, and Samsung's model, have no length or language field. */
function parsePlainTextTags(userDataBoxes: Box[]): [string, string][] {
  const samsungBoxes = parseBoxes(
    findBoxBody(userDataBoxes, 'smta')?.subarray(FULL_BOX_PREFIX_BYTES),
  );
  return [...filterBoxes(userDataBoxes, 'date'), ...filterBoxes(samsungBoxes, 'mdln')].map(
    ({ type, body }) => [type, decodeText(body.subarray(0, MAX_VALUE_BYTES))],
  );
}

export function parseMovieTags(movieBoxes: Box[]): MovieTags {
  const userDataBoxes = parseUserDataBoxes(movieBoxes);
  const userDataTags = userDataBoxes
    .filter(({ type }) => type.startsWith('©'))
    .map(({ type, body }): [string, string] => [
      type,
      parseOptional(body, parseUserDataText) ?? '',
    ]);
  const metaTags = filterBoxes([...userDataBoxes, ...movieBoxes], 'meta').flatMap(parseMetaBox);
  return new Map([...parsePlainTextTags(userDataBoxes), ...userDataTags, ...metaTags]);
}
