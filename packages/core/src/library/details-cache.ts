import { getErrorCode } from '@pare/contracts';
import { createTimeSlicer } from '@pare/formats';

import { createRecordTable, type StorageContext } from '../storage';
import { createThrottle } from '../utils';
import {
  decodeRecord,
  DETAILS_CHUNK_FORMAT,
  type DetailsRecord,
  encodeRecord,
} from './details-record';
import type { IndexEntry } from './index-entry';
import type { ItemTable } from './item-table';

const RECORDS_PER_CHUNK = 500;
const WRITE_INTERVAL_MS = 3000;

/** Stores details between launches, because reading them takes minutes for a large library. */
export interface DetailsCache {
  /** Gives the listed assets their stored details, unless they were modified since. */
  restoreDetails(onChunk: () => void): Promise<void>;
  /** Schedules a write of this entry's details. */
  addEntry(entry: IndexEntry): void;
  flush(): Promise<void>;
  dispose(): void;
}

export function createDetailsCache(storage: StorageContext, table: ItemTable): DetailsCache {
  const records = createRecordTable(storage, DETAILS_CHUNK_FORMAT);
  const writeTask = createThrottle(writeChangedChunks, WRITE_INTERVAL_MS);
  const changedChunkIndexes = new Set<number>();
  let unwrittenEntries: IndexEntry[] = [];
  /** `null` until restored: a write before that would overwrite records that are still unread. */
  let chunks: IndexEntry[][] | null = null;

  function restoreRecord(record: DetailsRecord, chunk: IndexEntry[], chunkIndex: number): void {
    const [id, modifiedAtMs] = record;
    const entry = table.getEntry(id);
    if (entry?.item.asset.modifiedAtMs !== modifiedAtMs) return;
    entry.chunkIndex = chunkIndex;
    chunk.push(entry);
    if (!entry.item.details) table.setDetails(entry, decodeRecord(record));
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
        const chunkRecords = chunk.flatMap(({ item: { asset, details } }) =>
          details ? [encodeRecord(details, asset.modifiedAtMs)] : [],
        );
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
