import type { DaySection, LibraryQuery, LibraryView } from '@pare/contracts';
import { createTimeSlicer } from '@pare/formats';

import { sortDescending } from '../utils';
import type { IndexEntry } from './index-entry';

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

/** One loop filters, sums and groups, because each further pass would cost as much again. */
export async function buildView(
  query: LibraryQuery,
  { entries, albumAssetIds, isCompressed }: ViewSource,
): Promise<Omit<LibraryView, 'isComplete'>> {
  const { kind, minBytes, isCloudOnly, isNotCompressed } = query;
  const isSizeOrder = query.sortBy === 'size';
  const slicer = createTimeSlicer();
  const assetIds: string[] = [];
  const sizes: number[] = [];
  const sections: DaySection[] = [];
  let section: DaySection = { dayStartMs: Infinity, startIndex: 0, assetCount: 0 };
  let dayStartSec = Infinity;
  let assetCount = 0;
  let detailedCount = 0;
  let totalBytes = 0;

  for (let start = 0; start < entries.length; start += ENTRIES_PER_CLOCK_CHECK) {
    if (slicer.isSliceOver()) await slicer.yieldToEventLoop();
    const end = Math.min(start + ENTRIES_PER_CLOCK_CHECK, entries.length);
    for (let index = start; index < end; index++) {
      const entry = entries[index];
      const { asset, details } = entry.item;
      const bytes = details ? details.bytes : 0;
      if (bytes < minBytes) continue;
      if (kind !== null && (details ?? asset).kind !== kind) continue;
      if (isCloudOnly && !details?.isCloudOnly) continue;
      if (albumAssetIds && !albumAssetIds.has(entry.id)) continue;
      if (isNotCompressed && isCompressed(entry)) continue;

      if (isSizeOrder) {
        sizes[assetCount] = bytes;
      } else if (entry.dateSec >= dayStartSec) {
        section.assetCount++;
      } else {
        const dayStartMs = new Date(entry.dateSec * 1000).setHours(0, 0, 0, 0);
        dayStartSec = dayStartMs / 1000;
        section = { dayStartMs, startIndex: assetCount, assetCount: 1 };
        sections.push(section);
      }
      assetIds[assetCount++] = entry.id;
      totalBytes += bytes;
      if (details) detailedCount++;
    }
  }

  const view = { query, assetIds, sections, totals: { assetCount, detailedCount, totalBytes } };
  if (!isSizeOrder) return view;
  await slicer.yieldToEventLoop();
  return { ...view, assetIds: sortDescending(assetIds, sizes) };
}
