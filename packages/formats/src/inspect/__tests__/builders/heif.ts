import {
  buildBox,
  buildFullBox,
  createPadding,
  joinBytes,
  type Part,
  toInt16,
  toInt32,
  toInt8,
} from './bytes';

interface ItemOptions {
  type?: string;
  data?: Uint8Array;
  properties?: Uint8Array[];
  /** Target item ids by reference type. Ids count from 1, the primary item. */
  references?: Record<string, number[]>;
}

export const SIZE_PROPERTY = buildFullBox('ispe', toInt32(400, 300));

export function buildColorBox(primaries: number, transfer: number, matrix: number) {
  return buildBox('colr', 'nclx', toInt16(primaries, transfer, matrix), toInt8(0));
}

export function buildEntityGroup(type: string, ...itemIds: number[]) {
  return buildBox('grpl', buildFullBox(type, toInt32(100, itemIds.length, ...itemIds)));
}

export function buildHeif(itemOptions: ItemOptions[] = [{}], extraBoxes: Part = []) {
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
      buildBox('infe', toInt8(2, 0, 0, 0), toInt16(id, 0), type, '\0'),
    );
    const locations = items.map(({ id, data }) => {
      nextOffset += data.length;
      return [toInt16(id, 0, 1), toInt32(nextOffset - data.length, data.length)];
    });
    const associations = items.map(({ id, properties }) => [
      toInt16(id),
      toInt8(properties.length, ...properties.map(() => ++propertyCount)),
    ]);
    const referenceBoxes = items.map(({ id, references }) =>
      Object.entries<number[]>(references).map(([type, ids]) =>
        buildBox(type, toInt16(id, ids.length, ...ids)),
      ),
    );
    const meta = buildFullBox(
      'meta',
      buildFullBox('pitm', toInt16(1)),
      buildFullBox('iinf', toInt16(items.length), entries),
      buildFullBox('iloc', toInt16(0x4400, items.length), locations),
      buildFullBox('iref', referenceBoxes),
      buildBox(
        'iprp',
        buildBox(
          'ipco',
          items.map(({ properties }) => properties),
        ),
        buildFullBox('ipma', toInt32(items.length), associations),
      ),
      extraBoxes,
    );
    return joinBytes(buildBox('ftyp', 'heic', toInt32(0), 'mif1'), meta);
  }
  return joinBytes(
    buildHeader(buildHeader(0).length + 8),
    buildBox(
      'mdat',
      items.map(({ data }) => data),
    ),
  );
}
