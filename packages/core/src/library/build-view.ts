import type { DaySection, LibraryQuery, LibraryView } from '@pare/contracts';
import { createTimeSlicer } from '@pare/formats';

import type { IndexEntry } from './item-table';
import { sortDescending } from './sort-descending';

/** Reading the clock costs more than filtering one entry. */
const ENTRIES_PER_CLOCK_CHECK = 4096;

interface ViewSource {
  /** Newest first. */
  entries: readonly IndexEntry[];
  albumAssetIds: ReadonlySet<string> | null;
  isCompressed(entry: IndexEntry): boolean;
}

/** Whether an item's details can change its membership or its position in the view. */
export function dependsOnDetails(query: LibraryQuery): boolean {
  const { kind, minBytes, isCloudOnly, isNotCompressed, sortBy } = query;
  const isProvisionalKind = kind !== null && kind !== 'video';
  return isProvisionalKind || minBytes > 0 || isCloudOnly || isNotCompressed || sortBy === 'size';
}

function groupByDay(entries: readonly IndexEntry[]): DaySection[] {
  const sections: DaySection[] = [];
  let section: DaySection = { dayStartMs: Infinity, startIndex: 0, assetCount: 0 };
  for (let index = 0; index < entries.length; index++) {
    const dateMs = entries[index].item.asset.displayDateMs;
    if (dateMs < section.dayStartMs) {
      const dayStartMs = new Date(dateMs).setHours(0, 0, 0, 0);
      section = { dayStartMs, startIndex: index, assetCount: 0 };
      sections.push(section);
    }
    section.assetCount++;
  }
  return sections;
}

export async function buildView(
  query: LibraryQuery,
  { entries, albumAssetIds, isCompressed }: ViewSource,
): Promise<Omit<LibraryView, 'isComplete'>> {
  const { kind, minBytes, isCloudOnly, isNotCompressed, sortBy } = query;
  const slicer = createTimeSlicer();
  let matches: IndexEntry[] = [];
  let detailedCount = 0;
  let totalBytes = 0;

  for (let index = 0; index < entries.length; index++) {
    if (index % ENTRIES_PER_CLOCK_CHECK === 0 && slicer.isSliceOver()) {
      await slicer.yieldToEventLoop();
    }
    const entry = entries[index];
    const { asset, details } = entry.item;
    const bytes = details ? details.bytes : 0;
    if (bytes < minBytes) continue;
    if (kind !== null && (details ?? asset).kind !== kind) continue;
    if (isCloudOnly && !details?.isCloudOnly) continue;
    if (albumAssetIds && !albumAssetIds.has(entry.id)) continue;
    if (isNotCompressed && isCompressed(entry)) continue;
    matches.push(entry);
    totalBytes += bytes;
    if (details) detailedCount++;
  }

  if (sortBy === 'size') {
    await slicer.yieldToEventLoop();
    matches = sortDescending(matches, (entry) => entry.item.details?.bytes ?? 0);
  }
  if (slicer.isSliceOver()) await slicer.yieldToEventLoop();

  return {
    query,
    assetIds: matches.map((entry) => entry.id),
    sections: sortBy === 'date' ? groupByDay(matches) : [],
    totals: { assetCount: matches.length, detailedCount, totalBytes },
  };
}
