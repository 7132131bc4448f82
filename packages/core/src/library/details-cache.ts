import { getErrorCode, type LibraryItem, MEDIA_KINDS } from '@pare/contracts';
import { createTimeSlicer } from '@pare/formats';
import * as v from 'valibot';

import { createRecordTable, type StorageContext } from '../storage';
import { decodeFlags, encodeFlags, FLAG_CODE_PATTERN } from './flag-codes';
import type { IndexEntry } from './index-entry';
import type { ItemTable } from './item-table';
import { createThrottle } from './throttle';

const RECORDS_PER_CHUNK = 500;
const WRITE_INTERVAL_MS = 3000;

const recordSchema = v.tuple([
  v.string(),
  v.number(),
  v.picklist(MEDIA_KINDS),
  v.string(),
  v.number(),
  v.boolean(),
  v.boolean(),
  v.pipe(v.string(), v.regex(FLAG_CODE_PATTERN)),
]);
type DetailsRecord = v.InferOutput<typeof recordSchema>;

/** Stores details between launches, because reading them takes minutes for a large library. */
export interface DetailsCache {
  /** Gives the listed assets their stored details, unless they were modified since. */
  restoreDetails(onChunk: () => void): Promise<void>;
  /** Schedules a write of this entry's details. */
  addEntry(entry: IndexEntry): void;
  flush(): Promise<void>;
  dispose(): void;
}

function encodeRecords({ asset, details }: LibraryItem): DetailsRecord[] {
  if (!details) return [];
  const { id, kind, fileName, bytes, isCloudOnly, isFavorite, flags } = details;
  const flagCode = encodeFlags(flags);
  return [[id, asset.modifiedAtMs, kind, fileName, bytes, isCloudOnly, isFavorite, flagCode]];
}

export function createDetailsCache(storage: StorageContext, table: ItemTable): DetailsCache {
  const records = createRecordTable(storage, {
    name: 'library-details',
    schema: v.array(recordSchema),
  });
  const writeTask = createThrottle(writeChangedChunks, WRITE_INTERVAL_MS);
  const changedChunkIndexes = new Set<number>();
  let unwrittenEntries: IndexEntry[] = [];
  /** `null` until restored: a write before that would overwrite records that are still unread. */
  let chunks: IndexEntry[][] | null = null;

  function restoreRecord(record: DetailsRecord, chunk: IndexEntry[], chunkIndex: number): void {
    const [id, modifiedAtMs, kind, fileName, bytes, isCloudOnly, isFavorite, flagCode] = record;
    const entry = table.getEntry(id);
    if (entry?.item.asset.modifiedAtMs !== modifiedAtMs) return;
    entry.chunkIndex = chunkIndex;
    chunk.push(entry);
    if (entry.item.details) return;
    const flags = decodeFlags(flagCode);
    table.setDetails(entry, { id, kind, fileName, bytes, isCloudOnly, isFavorite, flags });
  }

  /** New entries fill the gaps that removed assets have left, so the cache needs no compaction. */
  function assignChunks(restoredChunks: IndexEntry[][]): void {
    let openIndex = 0;
    for (const entry of unwrittenEntries) {
      if (entry.chunkIndex === null) {
        while (restoredChunks[openIndex]?.length >= RECORDS_PER_CHUNK) openIndex++;
        (restoredChunks[openIndex] ??= []).push(entry);
        entry.chunkIndex = openIndex;
      }
      changedChunkIndexes.add(entry.chunkIndex);
    }
    unwrittenEntries = [];
  }

  async function writeChangedChunks(): Promise<void> {
    const slicer = createTimeSlicer();
    await slicer.yieldToEventLoop();
    if (chunks) assignChunks(chunks);
    try {
      for (const chunkIndex of changedChunkIndexes) {
        if (slicer.isSliceOver()) await slicer.yieldToEventLoop();
        if (!chunks) return;
        const chunk = chunks[chunkIndex].filter((entry) => table.getEntry(entry.id) === entry);
        chunks[chunkIndex] = chunk;
        const chunkRecords = chunk.flatMap((entry) => encodeRecords(entry.item));
        await records.set(String(chunkIndex), chunkRecords);
        changedChunkIndexes.delete(chunkIndex);
      }
    } catch (error) {
      // A full disk must not stop the indexing. The next write tries these chunks again.
      storage.log.recordEvent('details-cache-write-failed', { code: getErrorCode(error) });
    }
  }

  return {
    async restoreDetails(onChunk) {
      const slicer = createTimeSlicer();
      const restoredChunks: IndexEntry[][] = [];
      chunks = null;
      changedChunkIndexes.clear();
      for (const chunkId of await records.listIds()) {
        const chunkIndex = Number(chunkId);
        const chunk: IndexEntry[] = [];
        const chunkRecords = (await records.get(chunkId)) ?? [];
        for (const record of chunkRecords) restoreRecord(record, chunk, chunkIndex);
        restoredChunks[chunkIndex] = chunk;
        if (chunk.length < chunkRecords.length) changedChunkIndexes.add(chunkIndex);
        onChunk();
        if (slicer.isSliceOver()) await slicer.yieldToEventLoop();
      }
      chunks = restoredChunks;
    },
    addEntry(entry) {
      unwrittenEntries.push(entry);
      writeTask.schedule();
    },
    flush: writeTask.runNow,
    dispose: writeTask.dispose,
  };
}
