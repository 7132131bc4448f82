import { useCallback, useEffect, useRef } from 'react';
import { useAppNavigation } from '../navigation/routes';

/** A pager over a whole library would be wider than a scroll view can be. */
const MAX_PAGES_PER_SIDE = 250;

/** Returns a stable function that opens the viewer on one of `assetIds`, among its neighbours. */
export function useOpenViewer(assetIds: readonly string[]): (assetId: string) => void {
  const navigation = useAppNavigation();
  const assetIdsRef = useRef(assetIds);
  useEffect(() => {
    assetIdsRef.current = assetIds;
  }, [assetIds]);

  return useCallback(
    (assetId) => {
      const index = assetIdsRef.current.indexOf(assetId);
      const startIndex = Math.max(0, index - MAX_PAGES_PER_SIDE);
      navigation.navigate('AssetViewer', {
        assetIds: assetIdsRef.current.slice(startIndex, index + MAX_PAGES_PER_SIDE + 1),
        initialIndex: index - startIndex,
      });
    },
    [navigation],
  );
}
