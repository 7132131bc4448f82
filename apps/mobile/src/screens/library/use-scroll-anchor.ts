import { useLayoutEffect, useRef } from 'react';
import type { GridViewport } from './grid-viewport';

/**
 * Keeps the top item on screen when a rotation changes the columns. The same offset would otherwise
 * lie years away. Returns the list's `onContentSizeChange`, before which it cannot scroll that far.
 */
export function useScrollAnchor(
  { layout, scrollStore }: GridViewport,
  onScrollTo: (offset: number) => void,
): () => void {
  const previousLayoutRef = useRef(layout);
  const anchorIndexRef = useRef<number | null>(null);

  useLayoutEffect(() => {
    const { cellSize, rowCount, topOffset, findRow } = previousLayoutRef.current;
    const { offset } = scrollStore.getState();
    if (cellSize !== layout.cellSize && rowCount > 0 && offset > topOffset) {
      anchorIndexRef.current ??= findRow(offset).startIndex;
    }
    previousLayoutRef.current = layout;
  }, [layout, scrollStore]);

  return () => {
    if (anchorIndexRef.current !== null) {
      const { offset } = layout.findAssetRow(anchorIndexRef.current);
      anchorIndexRef.current = null;
      // The safe area can change the width again before the scroll event arrives.
      scrollStore.setState({ offset });
      onScrollTo(offset);
    }
  };
}
