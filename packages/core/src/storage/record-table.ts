import type { DiagnosticsLog, KeyValueStore } from '@pare/contracts';
import * as v from 'valibot';
import { forEachBatch, mapBatches } from '../utils';

/** Small enough that an interpreter validates one batch of the largest records within a frame. */
const RECORDS_PER_BATCH = 50;

const envelopeSchema = v.object({
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
  value: v.unknown(),
});

export interface RecordFormat<Value> {
  /** Records are stored under the key `<name>/<id>`. */
  name: string;
  schema: v.GenericSchema<unknown, Value>;
  /** `migrations[0]` upgrades version 1 to 2, and so on. Append one whenever `schema` changes. */
  migrations?: readonly ((value: unknown) => unknown)[];
}

export interface StorageContext {
  store: KeyValueStore;
  log: Pick<DiagnosticsLog, 'recordEvent'>;
}

/** An unreadable record is moved to `unreadable/<key>/<n>`, logged and returned as `null`. */
export interface RecordTable<Value> {
  get(id: string): Promise<Value | null>;
  getMany(ids: readonly string[]): Promise<(Value | null)[]>;
  /** The readable records whose id starts with `idPrefix`, in no particular order. */
  getAll(idPrefix?: string): Promise<Value[]>;
  /** Scans every key of the store, as `getAll` does, so keep both out of the launch path. */
  listIds(idPrefix?: string): Promise<string[]>;
  set(id: string, value: Value): Promise<void>;
  setMany(entries: readonly (readonly [id: string, value: Value])[]): Promise<void>;
  remove(id: string): Promise<void>;
  removeAll(idPrefix?: string): Promise<void>;
}

export function createRecordTable<Value>(
  { store, log }: StorageContext,
  { name, schema, migrations = [] }: RecordFormat<Value>,
): RecordTable<Value> {
  const currentVersion = migrations.length + 1;
  const getKey = (id: string): string => `${name}/${id}`;

  function decodeRecord(stored: unknown): Value {
    const { version, value } = v.parse(envelopeSchema, stored);
    if (version > currentVersion) {
      throw new RangeError(`Record version ${version} is newer than ${currentVersion}`);
    }
    const migrated = migrations.slice(version - 1).reduce((old, migrate) => migrate(old), value);
    return v.parse(schema, migrated);
  }

  async function quarantineRecord(key: string, stored: unknown): Promise<void> {
    log.recordEvent('record-unreadable', { table: name });
    try {
      const prefix = `unreadable/${key}/`;
      const existingKeys = await store.listKeys(prefix);
      await store.set(`${prefix}${existingKeys.length}`, stored);
      await store.remove(key);
    } catch {
      // A full disk must not keep the other records from opening. The next read tries again.
      log.recordEvent('quarantine-failed', { table: name });
    }
  }

  async function readBatch(ids: readonly string[]): Promise<(Value | null)[]> {
    const keys = ids.map(getKey);
    const values: (Value | null)[] = [];
    for (const [index, stored] of (await store.getMany(keys)).entries()) {
      try {
        values.push(stored === null ? null : decodeRecord(stored));
      } catch {
        values.push(null);
        await quarantineRecord(keys[index], stored);
      }
    }
    return values;
  }

  const table: RecordTable<Value> = {
    get: async (id) => (await readBatch([id]))[0],
    getMany: (ids) => mapBatches(ids, RECORDS_PER_BATCH, readBatch),
    async getAll(idPrefix) {
      const values = await table.getMany(await table.listIds(idPrefix));
      return values.filter((value) => value !== null);
    },
    async listIds(idPrefix = '') {
      const keys = await store.listKeys(getKey(idPrefix));
      return keys.map((key) => key.slice(name.length + 1));
    },
    set: (id, value) => store.set(getKey(id), { version: currentVersion, value }),
    async setMany(entries) {
      await forEachBatch(entries, RECORDS_PER_BATCH, (batch) =>
        Promise.all(batch.map(([id, value]) => table.set(id, value))),
      );
    },
    remove: (id) => store.remove(getKey(id)),
    async removeAll(idPrefix) {
      await forEachBatch(await table.listIds(idPrefix), RECORDS_PER_BATCH, (ids) =>
        Promise.all(ids.map(table.remove)),
      );
    },
  };
  return table;
}
