import { expect, test, vi } from 'vitest';

import { WriteQueue } from '../write-queue';

test('a failed write holds back later ones until it has succeeded', async () => {
  const writes = new WriteQueue({ recordEvent: vi.fn() });
  const firstWrite = vi.fn().mockRejectedValueOnce(new Error('The disk is full'));
  const secondWrite = vi.fn();
  writes.enqueue(firstWrite);
  writes.enqueue(secondWrite);

  await expect(writes.flush()).rejects.toThrow('The disk is full');
  expect(secondWrite).not.toHaveBeenCalled();

  await writes.flush();
  expect(firstWrite).toHaveBeenCalledTimes(2);
  expect(secondWrite).toHaveBeenCalledOnce();
});
