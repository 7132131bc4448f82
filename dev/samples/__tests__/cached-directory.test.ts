import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { createTemporaryPath } from '../../../test/support';
import { ensureCachedDirectory } from '../cached-directory';

const createFileWriter = (fileName: string) => (directory: string) =>
  writeFile(path.join(directory, fileName), '');

describe('ensureCachedDirectory', () => {
  it('keeps a complete directory', async () => {
    const directory = createTemporaryPath('samples');
    await ensureCachedDirectory(directory, createFileWriter('first'));
    await ensureCachedDirectory(directory, createFileWriter('second'));
    expect(await readdir(directory)).toEqual(['first']);
  });

  it('leaves nothing of an attempt that failed halfway', async () => {
    const directory = createTemporaryPath('samples');
    const attempt = ensureCachedDirectory(directory, async (stagingDirectory) => {
      await createFileWriter('first')(stagingDirectory);
      throw new Error('Encoder failure');
    });
    await expect(attempt).rejects.toThrow('Encoder failure');
    expect(await readdir(path.dirname(directory))).toEqual([]);
  });

  it('adopts the result of a concurrent attempt that finished first', async () => {
    const directory = createTemporaryPath('samples');
    await ensureCachedDirectory(directory, async (stagingDirectory) => {
      await createFileWriter('slower')(stagingDirectory);
      await ensureCachedDirectory(directory, createFileWriter('faster'));
    });
    expect(await readdir(directory)).toEqual(['faster']);
  });
});
