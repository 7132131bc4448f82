import { radius } from '@pare/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { CELL_GAP, type GridLayout, type GridRow } from './grid-layout';
import { GridCell } from './GridCell';

interface CellRowProps {
  row: GridRow;
  layout: GridLayout;
  onOpen: (assetId: string) => void;
}

/** Rounds the corners that no other cell of the day touches, so that a day reads as one block. */
function getCornerStyle(position: number, cellCount: number, columnCount: number): ViewStyle {
  const isTop = position < columnCount;
  const isBottom = position + columnCount >= cellCount;
  const isLeft = position % columnCount === 0;
  const isRight = position % columnCount === columnCount - 1 || position === cellCount - 1;
  return {
    borderTopLeftRadius: isTop && isLeft ? radius.control : 0,
    borderTopRightRadius: isTop && isRight ? radius.control : 0,
    borderBottomLeftRadius: isBottom && isLeft ? radius.control : 0,
    borderBottomRightRadius: isBottom && isRight ? radius.control : 0,
  };
}

export function CellRow({ row, layout, onOpen }: CellRowProps): ReactElement {
  const { view, cellSize, columnCount } = layout;
  const { section, startIndex, endIndex } = row;
  return (
    <View style={[styles.row, { height: row.length }]}>
      {view.assetIds.slice(startIndex, endIndex).map((assetId, column) => {
        const position = startIndex - section.startIndex + column;
        const corners = getCornerStyle(position, section.assetCount, columnCount);
        return (
          <View key={assetId} style={[styles.frame, corners, { width: cellSize }]}>
            <GridCell assetId={assetId} onOpen={onOpen} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: CELL_GAP, paddingBottom: CELL_GAP },
  frame: { overflow: 'hidden' },
});
