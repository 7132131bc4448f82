import { type KeyValueStore, parseStoredText } from '@pare/contracts';
import { memoizeLoad } from '@pare/core';
import type { NativeLibraries } from './native-libraries';

export function createKeyValueStore(
  { createMMKV, fileSystem }: NativeLibraries,
  id: string,
): KeyValueStore {
  const openStorage = memoizeLoad(async () => {
    // Asset ids are valid on one phone only, so a restored ledger would report every copy as lost.
    const path = `${fileSystem.DocumentDirectoryPath}/store`;
    await fileSystem.mkdir(path, { NSURLIsExcludedFromBackupKey: true });
    // By default, one checksum error discards every key, the ledger included.
    return createMMKV({ id, path, recoveryStrategy: 'recover-on-error' });
  });

  return {
    get: async (key) => parseStoredText((await openStorage()).getString(key)),
    async getMany(keys) {
      const storage = await openStorage();
      return keys.map((key) => parseStoredText(storage.getString(key)));
    },
    async set(key, value) {
      const text = JSON.stringify(value);
      (await openStorage()).set(key, text);
    },
    async remove(key) {
      (await openStorage()).remove(key);
    },
    async listKeys(prefix) {
      return (await openStorage()).getAllKeys().filter((key) => key.startsWith(prefix));
    },
  };
}
