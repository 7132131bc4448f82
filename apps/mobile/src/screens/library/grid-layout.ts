import type { DaySection, LibraryView } from '@pare/contracts';
import { clamp } from '../../utils/clamp';

export const CELL_GAP = 2;
const MIN_COLUMN_COUNT = 3;
const PREFERRED_CELL_SIZE = 128;

/** A range of `LibraryView.assetIds`, without `endIndex` itself. */
export interface GridRow {
  key: string;
  /** A header's range covers its whole day. */
  type: 'header' | 'cells';
  offset: number;
  length: number;
  startIndex: number;
  endIndex: number;
  section: DaySection;
}

/** Derives rows on demand: 100,000 items would need some 36,000 row objects. */
export interface GridLayout {
  view: LibraryView;
  columnCount: number;
  cellSize: number;
  rowCount: number;
  topOffset: number;
  bottomOffset: number;
  getRow(rowIndex: number): GridRow;
  /** The row at this scroll offset, or the nearest one. There must be at least one row. */
  findRow(offset: number): GridRow;
  /** The row that shows this index of `view.assetIds`. */
  findAssetRow(assetIndex: number): GridRow;
}

interface GridMetrics {
  width: number;
  /** The height of whatever precedes the first row. */
  topOffset: number;
  dayHeaderHeight: number;
}

interface SectionLayout {
  section: DaySection;
  startIndex: number;
  rowIndex: number;
  offset: number;
}

/** Binary search for the last section that starts at or before `position`, or else the first. */
function findSection(
  sections: SectionLayout[],
  key: 'startIndex' | 'rowIndex' | 'offset',
  position: number,
): SectionLayout {
  let low = 0;
  let high = sections.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (sections[middle][key] <= position) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return sections[low];
}

export function createGridLayout(view: LibraryView, metrics: GridMetrics): GridLayout {
  const { width, topOffset } = metrics;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.round(width / PREFERRED_CELL_SIZE));
  const cellSize = (width + CELL_GAP) / columnCount - CELL_GAP;
  // A fractional height is rounded to pixels by each row, which adds up over thousands of rows.
  const rowHeight = Math.round(cellSize) + CELL_GAP;
  const hasHeaders = view.sections.length > 0;
  const headerCount = hasHeaders ? 1 : 0;
  const headerHeight = hasHeaders ? metrics.dayHeaderHeight : 0;
  const undatedSection = { dayStartMs: 0, startIndex: 0, assetCount: view.assetIds.length };

  const sections: SectionLayout[] = [];
  let rowCount = 0;
  let bottomOffset = topOffset;
  for (const section of hasHeaders ? view.sections : [undatedSection]) {
    const cellRowCount = Math.ceil(section.assetCount / columnCount);
    sections.push({
      section,
      startIndex: section.startIndex,
      rowIndex: rowCount,
      offset: bottomOffset,
    });
    rowCount += headerCount + cellRowCount;
    bottomOffset += headerHeight + cellRowCount * rowHeight;
  }

  function getRow(index: number): GridRow {
    const { section, rowIndex, offset } = findSection(sections, 'rowIndex', index);
    const key = `${section.dayStartMs}:${index - rowIndex}`;
    const sectionEndIndex = section.startIndex + section.assetCount;
    const cellRowIndex = index - rowIndex - headerCount;
    if (cellRowIndex < 0) {
      const range = { startIndex: section.startIndex, endIndex: sectionEndIndex };
      return { key, type: 'header', offset, length: headerHeight, section, ...range };
    }
    const startIndex = section.startIndex + cellRowIndex * columnCount;
    return {
      key,
      type: 'cells',
      offset: offset + headerHeight + cellRowIndex * rowHeight,
      length: rowHeight,
      section,
      startIndex,
      endIndex: Math.min(startIndex + columnCount, sectionEndIndex),
    };
  }

  function findRow(scrollOffset: number): GridRow {
    const position = clamp(scrollOffset, topOffset, bottomOffset - 1);
    const { rowIndex, offset } = findSection(sections, 'offset', position);
    const cellRowIndex = Math.floor((position - offset - headerHeight) / rowHeight);
    return getRow(cellRowIndex < 0 ? rowIndex : rowIndex + headerCount + cellRowIndex);
  }

  function findAssetRow(assetIndex: number): GridRow {
    const { startIndex, rowIndex } = findSection(sections, 'startIndex', assetIndex);
    return getRow(rowIndex + headerCount + Math.floor((assetIndex - startIndex) / columnCount));
  }

  return {
    view,
    columnCount,
    cellSize,
    rowCount,
    topOffset,
    bottomOffset,
    getRow,
    findRow,
    findAssetRow,
  };
}
