import * as v from 'valibot';
import { expect, test, vi } from 'vitest';

import { createMemoryStore } from '../../../../../test/stand-ins/memory-store';
import { createRecordTable } from '../record-table';

const FORMAT = {
  name: 'clip',
  schema: v.object({ durationMs: v.number() }),
  migrations: [
    (value) => ({ durationSec: value.length }),
    (value) => ({ durationMs: value.durationSec * 1000 }),
  ],
};

function createTable(storedTexts = {}) {
  const entries = new Map<string, string>(Object.entries(storedTexts));
  const store = createMemoryStore({ entries, writtenKeys: [], writtenCharCount: 0 });
  const log = { recordEvent: vi.fn() };
  return { table: createRecordTable({ store, log }, FORMAT), store, log, entries };
}

test('stores a value with the current version', async () => {
  const { table, store } = createTable();
  await table.set('a', { durationMs: 5 });
  expect(await store.get('clip/a')).toEqual({ version: 3, value: { durationMs: 5 } });
});

test('runs the migrations that an old record lacks', async () => {
  const { table } = createTable({
    'clip/a': '{"version":1,"value":{"length":2}}',
    'clip/b': '{"version":2,"value":{"durationSec":3}}',
  });
  expect(await table.getMany(['a', 'absent', 'b'])).toEqual([
    { durationMs: 2000 },
    null,
    { durationMs: 3000 },
  ]);
});

test.each([
  ['is not JSON', '{"version":3,"va'],
  ['has no version', '{"durationMs":1}'],
  ['fails validation', '{"version":3,"value":{"durationMs":"1"}}'],
  ['makes a migration throw', '{"version":1,"value":null}'],
  ['is from a later version', '{"version":4,"value":{"durationMs":1}}'],
])('quarantines and logs a record that %s, and reads the rest', async (_description, text) => {
  const { table, store, log } = createTable({ 'clip/bad': text });
  const storedValue = await store.get('clip/bad');
  await table.set('good', { durationMs: 5 });

  expect(await table.getAll()).toEqual([{ durationMs: 5 }]);

  expect(await table.listIds()).toEqual(['good']);
  expect(await store.get('unreadable/clip/bad/0')).toEqual(storedValue);
  expect(log.recordEvent).toHaveBeenCalledWith('record-unreadable', { table: 'clip' });
});

test('does not overwrite a record that was quarantined earlier', async () => {
  const { table, store } = createTable({ 'clip/a': 'second', 'unreadable/clip/a/0': '"first"' });
  await table.get('a');
  expect(await store.getMany(await store.listKeys('unreadable/'))).toEqual(['first', 'second']);
});

test('leaves an unreadable record in place while it cannot be quarantined', async () => {
  const { table, store, entries } = createTable({ 'clip/a': 'text' });
  vi.spyOn(store, 'set').mockRejectedValue(new Error('The disk is full'));

  expect(await table.get('a')).toBeNull();
  expect(entries.get('clip/a')).toBe('text');
});
