import type { ReviewItem } from '@pare/contracts';
import { create } from 'zustand';

/** By `getChoiceKey`, and by the original's asset id for the latest choice among its rows. */
type Choices = ReadonlyMap<string, boolean>;

/** Outside the screen, so that an original that the user unticked stays so after a tab change. */
export const useReviewSelectionStore = create<{ choices: Choices }>(() => ({ choices: new Map() }));

/** A tick stops counting when a new loss appears, or when the user restores the original. */
function getChoiceKey({ entry }: ReviewItem): string {
  return [entry.jobId, entry.wasRestored, ...entry.losses].join();
}

/**
 * An original starts ticked unless it would lose something or was restored. One with two copies has
 * two rows, and unticking either keeps it.
 */
export function isReviewItemSelected(choices: Choices, item: ReviewItem): boolean {
  const { original, losses, wasRestored } = item.entry;
  if (item.blocker !== null || choices.get(original.assetId) === false) {
    return false;
  }
  return choices.get(getChoiceKey(item)) ?? (losses.length === 0 && !wasRestored);
}

export function setReviewItemsSelected(items: readonly ReviewItem[], isSelected: boolean): void {
  const choices = new Map(useReviewSelectionStore.getState().choices);
  for (const item of items) {
    choices.set(getChoiceKey(item), isSelected);
    choices.set(item.entry.original.assetId, isSelected);
  }
  useReviewSelectionStore.setState({ choices });
}
