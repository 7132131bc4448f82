import type { PlannedWork } from '@pare/contracts';

import { searchBitrate } from './search-bitrate';
import { searchPhotoQuality } from './search-photo-quality';
import type { SearchContext, SearchResult } from './search-types';

/** Encodes an Auto work to its target score. Resolves with `null` for any other work. */
export async function searchAuto(
  context: Omit<SearchContext, 'targetScore'>,
  { plan, preset }: PlannedWork,
): Promise<SearchResult | null> {
  if (preset.targetMode !== 'auto' || plan.type === 'png') return null;
  const searchContext = { ...context, targetScore: preset.targetValue };
  return plan.type === 'video'
    ? searchBitrate(searchContext, plan)
    : searchPhotoQuality(searchContext, plan);
}
