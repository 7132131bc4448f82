import { createGridLayout } from '../grid-layout';

/** Three cells of 100 pt, so a row is 102 pt high. */
const METRICS = { width: 304, topOffset: 200, dayHeaderHeight: 44 };

const TWO_DAYS = [
  { dayStartMs: 2, startIndex: 0, assetCount: 4 },
  { dayStartMs: 1, startIndex: 4, assetCount: 1 },
];

function createLayout(sections, metrics = METRICS) {
  return createGridLayout({ assetIds: ['a', 'b', 'c', 'd', 'e'], sections }, metrics);
}

function listRows({ rowCount, getRow }) {
  return Array.from({ length: rowCount }, (_row, index) => getRow(index));
}

describe('createGridLayout', () => {
  it('starts each day on a new row under its header', () => {
    expect(listRows(createLayout(TWO_DAYS))).toMatchObject([
      { type: 'header', offset: 200 },
      { type: 'cells', offset: 244, startIndex: 0, endIndex: 3 },
      { type: 'cells', offset: 346, startIndex: 3, endIndex: 4 },
      { type: 'header', offset: 448 },
      { type: 'cells', offset: 492, startIndex: 4, endIndex: 5 },
    ]);
  });

  it('has no headers in size order', () => {
    expect(listRows(createLayout([]))).toMatchObject([
      { type: 'cells', offset: 200, startIndex: 0, endIndex: 3 },
      { type: 'cells', offset: 302, startIndex: 3, endIndex: 5 },
    ]);
  });

  it.each([
    [0, 200],
    [345, 244],
    [346, 346],
    [450, 448],
    [9999, 492],
  ])('finds, for offset %i, the row that starts at %i', (offset, expectedOffset) => {
    expect(createLayout(TWO_DAYS).findRow(offset).offset).toBe(expectedOffset);
  });

  it('has more columns on a tablet', () => {
    expect(createLayout([], { ...METRICS, width: 648 }).columnCount).toBe(5);
  });
});
