import {
  buildBox,
  buildFullBox,
  type BytePart,
  createPadding,
  encodeInt16,
  encodeInt32,
  encodeInt8,
  joinBytes,
} from './bytes';

interface ItemOptions {
  type?: string;
  data?: Uint8Array;
  properties?: Uint8Array[];
  /** Target item ids by reference type. Ids count from 1, the primary item. */
  references?: Record<string, number[]>;
}

export const SIZE_PROPERTY = buildFullBox('ispe', encodeInt32(400, 300));

export function buildColorBox(primaries: number, transfer: number, matrix: number) {
  return buildBox('colr', 'nclx', encodeInt16(primaries, transfer, matrix), encodeInt8(0));
}

export function buildEntityGroup(type: string, ...itemIds: number[]) {
  return buildBox('grpl', buildFullBox(type, encodeInt32(100, itemIds.length, ...itemIds)));
}

export function buildHeif(itemOptions: ItemOptions[] = [{}], extraBoxes: BytePart = []) {
  const defaults = {
    type: 'hvc1',
    data: createPadding(100),
    properties: [SIZE_PROPERTY],
    references: {},
  };
  const items = itemOptions.map((options, index) => ({ ...defaults, ...options, id: index + 1 }));

  function buildHeader(dataOffset: number) {
    let propertyCount = 0;
    let nextOffset = dataOffset;
    const entries = items.map(({ id, type }) =>
      buildBox('infe', encodeInt8(2, 0, 0, 0), encodeInt16(id, 0), type, '\0'),
    );
    const locations = items.map(({ id, data }) => {
      nextOffset += data.length;
      return [encodeInt16(id, 0, 1), encodeInt32(nextOffset - data.length, data.length)];
    });
    const associations = items.map(({ id, properties }) => [
      encodeInt16(id),
      encodeInt8(properties.length, ...properties.map(() => ++propertyCount)),
    ]);
    const referenceBoxes = items.map(({ id, references }) =>
      Object.entries<number[]>(references).map(([type, ids]) =>
        buildBox(type, encodeInt16(id, ids.length, ...ids)),
      ),
    );
    const meta = buildFullBox(
      'meta',
      buildFullBox('pitm', encodeInt16(1)),
      buildFullBox('iinf', encodeInt16(items.length), entries),
      buildFullBox('iloc', encodeInt16(0x4400, items.length), locations),
      buildFullBox('iref', referenceBoxes),
      buildBox(
        'iprp',
        buildBox(
          'ipco',
          items.map(({ properties }) => properties),
        ),
        buildFullBox('ipma', encodeInt32(items.length), associations),
      ),
      extraBoxes,
    );
    return joinBytes(buildBox('ftyp', 'heic', encodeInt32(0), 'mif1'), meta);
  }
  return joinBytes(
    buildHeader(buildHeader(0).length + 8),
    buildBox(
      'mdat',
      items.map(({ data }) => data),
    ),
  );
}
