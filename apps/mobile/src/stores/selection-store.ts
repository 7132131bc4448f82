import { LIMITS } from '@pare/contracts';
import { t } from 'i18next';
import { create } from 'zustand';
import { getEngine } from './engine-store';
import { runAction, showToast } from './toast-store';

interface SelectionState {
  /** In the order of selection. */
  assetIds: ReadonlySet<string>;
}

/** The Library's ticks. They outlast a change of filters. */
export const useSelectionStore = create<SelectionState>(() => ({ assetIds: new Set() }));

export function useIsSelected(assetId: string): boolean {
  return useSelectionStore((selection) => selection.assetIds.has(assetId));
}

/** Selects none of them if the selection would no longer fit into one queue. */
function selectAssets(addedIds: readonly string[]): void {
  const assetIds = new Set(useSelectionStore.getState().assetIds);
  for (const assetId of addedIds) {
    assetIds.add(assetId);
    if (assetIds.size > LIMITS.maxJobsPerQueue) {
      showToast(t('library:selection.tooMany', { limit: LIMITS.maxJobsPerQueue }));
      return;
    }
  }
  useSelectionStore.setState({ assetIds });
  runAction(getEngine().libraryIndex.loadDetails(addedIds));
}

function deselectAssets(removedIds: readonly string[]): void {
  const assetIds = new Set(useSelectionStore.getState().assetIds);
  removedIds.forEach((assetId) => assetIds.delete(assetId));
  useSelectionStore.setState({ assetIds });
}

export function setAssetsSelected(assetIds: readonly string[], isSelected: boolean): void {
  if (isSelected) {
    selectAssets(assetIds);
  } else {
    deselectAssets(assetIds);
  }
}

export function clearSelection(): void {
  useSelectionStore.setState({ assetIds: new Set() });
}

export function deselectMissingAssets(): void {
  const { libraryIndex } = getEngine();
  const { assetIds } = useSelectionStore.getState();
  const missingIds = [...assetIds].filter((assetId) => !libraryIndex.getItem(assetId));
  if (missingIds.length > 0) {
    deselectAssets(missingIds);
  }
}
