import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Sandbox } from '../services/sandbox-types';

interface Upload {
  fileName: string;
  content: Readable;
}

/** Adds a dropped file to the library. Its name is only ever a label, never part of a path. */
export async function importUpload(
  sandbox: Sandbox,
  sandboxDirectory: string,
  { fileName, content }: Upload,
): Promise<void> {
  const uploadDirectory = await mkdtemp(path.join(sandboxDirectory, 'upload-'));
  try {
    const filePath = path.join(uploadDirectory, 'content');
    await pipeline(content, createWriteStream(filePath));
    await sandbox.importFile(filePath, { fileName });
  } finally {
    await rm(uploadDirectory, { recursive: true });
  }
}
