import type { LibraryIndex, LibraryItem, SkipReason } from '@pare/contracts';
import { getEngine, useEngineState } from '../../stores/engine-store';

type CopyState = 'isCopy' | 'hasCopy' | null;

export interface ItemState {
  item: LibraryItem;
  skipReason: SkipReason | null;
  copyState: CopyState;
}

function getCopyState(libraryIndex: LibraryIndex, assetId: string): CopyState {
  if (libraryIndex.isCopy(assetId)) {
    return 'isCopy';
  }
  return libraryIndex.isCompressed(assetId) ? 'hasCopy' : null;
}

/** `null` once the asset has left the library. */
export function useItemState(assetId: string): ItemState | null {
  const item = useEngineState(({ libraryIndex }) => libraryIndex.getItem(assetId));
  const copyState = useEngineState(({ libraryIndex }) => getCopyState(libraryIndex, assetId));
  if (item === undefined) {
    return null;
  }
  return { item, copyState, skipReason: getEngine().estimator.getPermanentSkipReason(item) };
}
