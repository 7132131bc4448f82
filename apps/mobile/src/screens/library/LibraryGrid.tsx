import type { LibraryView } from '@pare/contracts';
import { sizes, spacing } from '@pare/design-tokens';
import { type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import {
  type LayoutChangeEvent,
  StyleSheet,
  useWindowDimensions,
  View,
  VirtualizedList,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore } from 'zustand';
import { pageStyles } from '../../components/Screen';
import { CellRow } from './CellRow';
import { DayHeader, StickyDayHeader, useDayHeaderHeight } from './DayHeader';
import { createGridLayout, type GridLayout, type GridRow } from './grid-layout';
import { Scrubber } from './Scrubber';
import { useOpenViewer } from '../../hooks/use-open-viewer';
import { useScrollAnchor } from './use-scroll-anchor';
import { useVisibleItemLoader } from './use-visible-item-loader';

const MIN_SCREEN_COUNT_FOR_SCRUBBER = 3;

interface LibraryGridProps {
  view: LibraryView;
  isActive: boolean;
  header: ReactElement;
  emptyState: ReactElement;
}

/** A hidden tab measures zero, which must not move the rows. */
function useMeasuredHeight(): [height: number, onLayout: (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(0);
  return [
    height,
    ({ nativeEvent }) => nativeEvent.layout.height > 0 && setHeight(nativeEvent.layout.height),
  ];
}

function useGridWidth(): number {
  const insets = useSafeAreaInsets();
  const pageWidth = useWindowDimensions().width - insets.left - insets.right;
  return Math.min(pageWidth, sizes.maxContentWidth) - 2 * spacing.lg;
}

export function LibraryGrid({
  view,
  isActive,
  header,
  emptyState,
}: LibraryGridProps): ReactElement {
  const listRef = useRef<VirtualizedList<GridRow>>(null);
  const [scrollStore] = useState(() => createStore(() => ({ offset: 0 })));
  const [height, handleLayout] = useMeasuredHeight();
  const [topOffset, handleHeaderLayout] = useMeasuredHeight();
  const width = useGridWidth();
  const dayHeaderHeight = useDayHeaderHeight();
  const layout = useMemo(
    () => createGridLayout(view, { width, topOffset, dayHeaderHeight }),
    [dayHeaderHeight, topOffset, view, width],
  );
  const viewport = { layout, height, scrollStore };
  const openViewer = useOpenViewer(view.assetIds);
  const scrollToOffset = (offset: number): void =>
    listRef.current?.scrollToOffset({ offset, animated: false });
  const restoreAnchor = useScrollAnchor(viewport, scrollToOffset);
  useVisibleItemLoader(viewport, isActive);

  const renderRow = useCallback(
    ({ item: row }: { item: GridRow }) =>
      row.type === 'header' ? (
        <DayHeader view={layout.view} section={row.section} />
      ) : (
        <CellRow row={row} layout={layout} onOpen={openViewer} />
      ),
    [layout, openViewer],
  );
  const gridHeight = layout.bottomOffset - topOffset;

  return (
    <View onLayout={handleLayout} style={pageStyles.fill}>
      <VirtualizedList<GridRow>
        ref={listRef}
        testID="library-grid"
        data={layout}
        getItemCount={(grid: GridLayout) => grid.rowCount}
        getItem={(grid: GridLayout, index) => grid.getRow(index)}
        getItemLayout={(grid: GridLayout, index) => {
          const { offset, length } = grid.getRow(index);
          return { offset, length, index };
        }}
        renderItem={renderRow}
        ListHeaderComponent={<View onLayout={handleHeaderLayout}>{header}</View>}
        ListEmptyComponent={emptyState}
        onScroll={({ nativeEvent }) =>
          scrollStore.setState({ offset: nativeEvent.contentOffset.y })
        }
        onContentSizeChange={restoreAnchor}
        scrollEventThrottle={16}
        showsVerticalScrollIndicator={false}
        windowSize={5}
        contentContainerStyle={[pageStyles.column, styles.content]}
      />
      {view.sections.length > 0 && <StickyDayHeader {...viewport} />}
      {height > 0 && gridHeight > height * MIN_SCREEN_COUNT_FOR_SCRUBBER && (
        <Scrubber {...viewport} onScrollTo={scrollToOffset} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.md },
});
