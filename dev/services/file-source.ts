import { open } from 'node:fs/promises';
import type { ByteSource } from '@pare/contracts';

/** Runs `task` with ranged access to a file, and closes the file afterwards. */
export async function withFileSource<Result>(
  filePath: string,
  task: (source: ByteSource) => Promise<Result>,
): Promise<Result> {
  const handle = await open(filePath);
  try {
    const { size } = await handle.stat();
    return await task({
      size,
      async read(offset, length) {
        const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
        await handle.read(bytes, 0, bytes.length, offset);
        return bytes;
      },
    });
  } finally {
    await handle.close();
  }
}

/** Overwrites part of an existing file. */
export async function writeFileRange(
  filePath: string,
  offset: number,
  bytes: Uint8Array,
): Promise<void> {
  const handle = await open(filePath, 'r+');
  await handle.write(bytes, 0, bytes.length, offset).finally(() => handle.close());
}
