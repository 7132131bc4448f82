import type { Loss, ReviewItem } from '@pare/contracts';

export interface ReviewGroup {
  key: string;
  /** `complete`: the copy holds all that the original does. `lossy`: it lacks `losses`. */
  type: 'complete' | 'lossy' | 'blocked';
  losses: readonly Loss[];
  items: ReviewItem[];
}

const GROUP_ORDER: ReviewGroup['type'][] = ['complete', 'lossy', 'blocked'];

function getGroupType({ entry, blocker }: ReviewItem): ReviewGroup['type'] {
  if (blocker !== null) {
    return 'blocked';
  }
  return entry.losses.length > 0 ? 'lossy' : 'complete';
}

/** Originals with the same set of losses share a group, so one tick accepts exactly those. */
export function groupReviewItems(items: readonly ReviewItem[]): ReviewGroup[] {
  const groups = new Map<string, ReviewGroup>();
  for (const item of items) {
    const type = getGroupType(item);
    const losses = type === 'lossy' ? [...item.entry.losses].sort() : [];
    const key = [type, ...losses].join();
    const group = groups.get(key) ?? { key, type, losses, items: [] };
    group.items.push(item);
    groups.set(key, group);
  }
  return GROUP_ORDER.flatMap((type) => [...groups.values()].filter((group) => group.type === type));
}
