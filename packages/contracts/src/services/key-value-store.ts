/** JSON values. Each write is atomic; there is no transaction across keys. */
export interface KeyValueStore {
  /** `null` for a missing key. Stored text that is not valid JSON comes back as that string. */
  get(key: string): Promise<unknown>;
  /** `get` for each key, in order. */
  getMany(keys: readonly string[]): Promise<unknown[]>;
  set(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
  /** In no particular order. */
  listKeys(prefix: string): Promise<string[]>;
}

/** The result of `KeyValueStore.get` for a key's stored text, which is `undefined` if it has none. */
export function parseStoredText(text: string | undefined): unknown {
  if (text === undefined) return null;
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}
