import { describe, expect, it } from 'vitest';
import type { HarnessFactory } from './harness';

export function describeKeyValueStoreContract(
  createHarness: HarnessFactory<'store' | 'overwriteStoredText'>,
): void {
  describe('KeyValueStore', () => {
    it('returns null for a missing key', async () => {
      const { store } = await createHarness();
      expect(await store.get('missing')).toBeNull();
    });

    it.each([[{ name: 'Zoë 🌄', sizes: [1, 2.5, null] }], ['42'], [''], [0], [false]])(
      'returns the JSON value %j as it was set',
      async (value) => {
        const { store } = await createHarness();
        await store.set('key', value);
        expect(await store.get('key')).toStrictEqual(value);
      },
    );

    it('stores a copy of the value', async () => {
      const { store } = await createHarness();
      const value = { state: 'queued' };
      await store.set('key', value);
      value.state = 'saved';
      expect(await store.get('key')).toEqual({ state: 'queued' });
    });

    it('replaces the value of an existing key', async () => {
      const { store } = await createHarness();
      await store.set('key', 'a longer first value');
      await store.set('key', 'second');
      expect(await store.get('key')).toBe('second');
    });

    it('holds one whole value after concurrent writes to a key', async () => {
      const { store } = await createHarness();
      const values = [50_000, 10, 5000].map((length) => 'x'.repeat(length));
      await Promise.all(values.map((value) => store.set('key', value)));
      expect(values).toContain(await store.get('key'));
    });

    it('returns stored text that is not JSON as that string', async () => {
      const { store, overwriteStoredText } = await createHarness();
      await store.set('key', { state: 'queued' });
      await overwriteStoredText('key', '{"state":');
      expect(await store.get('key')).toBe('{"state":');
    });

    it('gets many keys in order', async () => {
      const { store } = await createHarness();
      await store.set('first', 1);
      await store.set('second', 2);
      expect(await store.getMany(['second', 'missing', 'first'])).toEqual([2, null, 1]);
    });

    it('removes a key', async () => {
      const { store } = await createHarness();
      await store.set('key', 1);
      await store.remove('key');
      expect(await store.get('key')).toBeNull();
      expect(await store.listKeys('')).toEqual([]);
    });

    it('ignores the removal of a missing key', async () => {
      const { store } = await createHarness();
      await expect(store.remove('missing')).resolves.toBeUndefined();
    });

    it('lists the keys with a prefix, whatever characters they hold', async () => {
      const { store } = await createHarness();
      const jobKeys = ['job:1', 'job:A1/L0/001', 'job:é %.'];
      await Promise.all([...jobKeys, 'queue:job:1'].map((key) => store.set(key, true)));
      expect((await store.listKeys('job:')).sort()).toEqual(jobKeys);
    });
  });
}
