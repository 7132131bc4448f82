import type { PixelSize } from '@pare/contracts';
import type { ReactElement, Ref } from 'react';
import { FlatList, View } from 'react-native';
import { ViewerPage } from './ViewerPage';

interface ViewerPagerProps {
  ref: Ref<FlatList<string>>;
  assetIds: readonly string[];
  pageIndex: number;
  pageSize: PixelSize;
  isDisabled: boolean;
  onPageChange: (pageIndex: number) => void;
}

export function ViewerPager({
  ref,
  assetIds,
  pageIndex,
  pageSize: { width, height },
  isDisabled,
  onPageChange,
}: ViewerPagerProps): ReactElement {
  return (
    <FlatList
      // After a rotation, the old scroll offset would lie on another page.
      key={width}
      ref={ref}
      horizontal
      pagingEnabled
      scrollEnabled={!isDisabled}
      tabIndex={isDisabled ? -1 : 0}
      data={assetIds}
      extraData={pageIndex}
      keyExtractor={(assetId) => assetId}
      initialScrollIndex={pageIndex}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_assetIds, index) => ({ length: width, offset: width * index, index })}
      onScroll={({ nativeEvent }) => {
        const index = Math.round(nativeEvent.contentOffset.x / width);
        if (index >= 0 && index < assetIds.length) {
          onPageChange(index);
        }
      }}
      scrollEventThrottle={16}
      showsHorizontalScrollIndicator={false}
      // Widened by a rotation, the list would clamp its offset and report another page.
      style={{ width }}
      renderItem={({ item: assetId, index }) => (
        <View style={{ width, height }}>
          <ViewerPage assetId={assetId} isActive={index === pageIndex} />
        </View>
      )}
    />
  );
}
