import { createEmitter, type DiagnosticsLog, getErrorCode, type LogEntry } from '@pare/contracts';
import pLimit from 'p-limit';
import * as v from 'valibot';

import { createRecordTable, type StorageContext } from '../storage';
import { memoizeLoad } from '../utils';

const MAX_LOG_ENTRY_COUNT = 300;

/** A ring of keys, so that an event costs one small write however full the log is. */
const LOG_FORMAT = {
  name: 'log',
  schema: v.object({
    sequenceNumber: v.number(),
    entry: v.object({
      loggedAt: v.string(),
      event: v.string(),
      fields: v.record(v.string(), v.nullable(v.union([v.string(), v.number(), v.boolean()]))),
    }),
  }),
};

export interface ManagedLog extends DiagnosticsLog {
  setEnabled(isEnabled: boolean): void;
  /** Resolves when the reads and writes requested so far have ended. */
  flush(): Promise<void>;
}

/** A rejection handler that logs only the error code, since a message could hold a file name. */
export function createFailureLogger(log: DiagnosticsLog, event: string): (error: unknown) => void {
  return (error) => log.recordEvent(event, { code: getErrorCode(error) });
}

export function createDiagnosticsLog(
  store: StorageContext['store'],
  now: () => number,
): ManagedLog {
  const emitter = createEmitter();
  const runExclusive = pLimit(1);
  const table = createRecordTable({ store, log: { recordEvent } }, LOG_FORMAT);
  let entries: readonly LogEntry[] = [];
  let nextSequenceNumber = 0;
  let isEnabled = true;

  const loadEntries = memoizeLoad(async () => {
    // Completes an opt-out that a crash interrupted.
    if (!isEnabled) await table.removeAll();
    const records = await table.getAll();
    records.sort((first, second) => first.sequenceNumber - second.sequenceNumber);
    nextSequenceNumber = (records.at(-1)?.sequenceNumber ?? -1) + 1;
    setEntries([...records.map((record) => record.entry), ...entries]);
  });

  function setEntries(nextEntries: readonly LogEntry[]): void {
    entries = nextEntries.slice(-MAX_LOG_ENTRY_COUNT);
    emitter.emit();
  }

  /** The log has nowhere to report its own failure. The entries stay readable in memory. */
  function runIgnoringFailure(task: () => Promise<void>): void {
    runExclusive(task).catch(() => undefined);
  }

  function recordEvent(event: string, fields: LogEntry['fields'] = {}): void {
    if (!isEnabled) return;
    const entry = { loggedAt: new Date(now()).toISOString(), event, fields };
    setEntries([...entries, entry]);
    runIgnoringFailure(async () => {
      await loadEntries();
      const sequenceNumber = nextSequenceNumber++;
      await table.set(String(sequenceNumber % MAX_LOG_ENTRY_COUNT), { sequenceNumber, entry });
    });
  }

  return {
    subscribe: emitter.subscribe,
    recordEvent,
    getEntries() {
      runIgnoringFailure(loadEntries);
      return entries;
    },
    clearEntries: () =>
      runExclusive(async () => {
        await table.removeAll();
        setEntries([]);
      }),
    setEnabled(nextIsEnabled) {
      isEnabled = nextIsEnabled;
    },
    flush: () => runExclusive(() => undefined),
  };
}
