import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { type KeyValueStore, parseStoredText } from '@pare/contracts';

const ENTRY_EXTENSION = '.entry';

function readEntries(directory: string): Map<string, string> {
  const textByKey = new Map<string, string>();
  for (const fileName of readdirSync(directory)) {
    if (fileName.endsWith(ENTRY_EXTENSION)) {
      const [encodedKey, ...lines] = readFileSync(path.join(directory, fileName), 'utf8').split(
        '\n',
      );
      textByKey.set(decodeURIComponent(encodedKey), lines.join('\n'));
    }
  }
  return textByKey;
}

/**
 * One file per key, holding the URL-encoded key on its first line and then the value. Writes are
 * synchronous, as MMKV's are, so they reach the disk in the order of the calls.
 */
export function openKeyValueStore(directory: string): KeyValueStore {
  const textByKey = readEntries(directory);

  // A digest is a valid file name for a key of any length, also where file names ignore case.
  function getEntryPath(key: string): string {
    return path.join(directory, createHash('sha256').update(key).digest('hex') + ENTRY_EXTENSION);
  }

  return {
    get: async (key) => parseStoredText(textByKey.get(key)),
    getMany: async (keys) => keys.map((key) => parseStoredText(textByKey.get(key))),
    async set(key, value) {
      const text = JSON.stringify(value);
      const entryPath = getEntryPath(key);
      writeFileSync(`${entryPath}.partial`, `${encodeURIComponent(key)}\n${text}`);
      renameSync(`${entryPath}.partial`, entryPath);
      textByKey.set(key, text);
    },
    async remove(key) {
      rmSync(getEntryPath(key), { force: true });
      textByKey.delete(key);
    },
    listKeys: async (prefix) => [...textByKey.keys()].filter((key) => key.startsWith(prefix)),
  };
}
