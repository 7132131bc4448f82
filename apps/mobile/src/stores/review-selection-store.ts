import type { ReviewItem } from '@pare/contracts';
import { create } from 'zustand';

type Choices = ReadonlyMap<string, boolean>;

/** Outside the screen, so that an original that the user unticked stays so after a tab change. */
export const useReviewSelectionStore = create<{ choices: Choices }>(() => ({ choices: new Map() }));

/** Includes the losses, so that a tick stops counting when a new loss appears. */
function getChoiceKey({ entry }: ReviewItem): string {
  return [entry.jobId, ...entry.losses].join();
}

/** Originals that would lose nothing start ticked. Blocked ones can never be. */
export function isReviewItemSelected(choices: Choices, item: ReviewItem): boolean {
  return (
    item.blocker === null && (choices.get(getChoiceKey(item)) ?? item.entry.losses.length === 0)
  );
}

export function setReviewItemsSelected(items: readonly ReviewItem[], isSelected: boolean): void {
  const choices = new Map(useReviewSelectionStore.getState().choices);
  items.forEach((item) => choices.set(getChoiceKey(item), isSelected));
  useReviewSelectionStore.setState({ choices });
}
