import { type KeyValueStore, parseStoredText } from '@pare/contracts';

export interface StoreState {
  /** The stored JSON text by key. A test may plant any text here. */
  entries: Map<string, string>;
  /** The key of each `set` and `remove` so far. */
  writtenKeys: string[];
  /** The total length of the text that `set` has stored. */
  writtenCharCount: number;
}

export function createMemoryStore(state: StoreState): KeyValueStore {
  const readValue = (key: string): unknown => parseStoredText(state.entries.get(key));

  return {
    get: async (key) => readValue(key),
    getMany: async (keys) => keys.map(readValue),
    async set(key, value) {
      const text = JSON.stringify(value);
      state.entries.set(key, text);
      state.writtenKeys.push(key);
      state.writtenCharCount += text.length;
    },
    async remove(key) {
      state.entries.delete(key);
      state.writtenKeys.push(key);
    },
    listKeys: async (prefix) => [...state.entries.keys()].filter((key) => key.startsWith(prefix)),
  };
}
