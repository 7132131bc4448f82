import { createReadStream } from 'node:fs';
import { appendFile, writeFile } from 'node:fs/promises';
import { setTimeout as delay } from 'node:timers/promises';
import {
  createEmitter,
  PareError,
  type OpenAssetRequest,
  type OpenedAsset,
  type RunProgress,
  type Subscribable,
} from '@pare/contracts';
import type { RunRegistry } from '../run-registry';
import type { SandboxPaths } from '../sandbox-paths';
import type { SystemModel } from '../system/system-model';
import { getAssetFilePath, getFileExtension, type AssetRecord } from './asset-record';

// Long enough to see the progress, and to cancel it or go offline.
const DOWNLOAD_DURATION_MS = 1500;
const MIN_CHUNK_COUNT = 20;
const MAX_CHUNK_BYTES = 4_000_000;

/** Copies a cloud-only asset into the work directory at the pace of a network. */
export interface Downloader extends Subscribable<RunProgress> {
  download(record: AssetRecord, request: OpenAssetRequest): Promise<OpenedAsset>;
  cancel(runId: string): Promise<void>;
}

interface DownloaderDependencies {
  paths: SandboxPaths;
  system: SystemModel;
  runs: RunRegistry;
}

export function createDownloader({ paths, system, runs }: DownloaderDependencies): Downloader {
  const progress = createEmitter<RunProgress>();

  function assertOnline(): void {
    if (!system.getSwitches().isOnline) {
      throw new PareError('needs-internet', 'The asset is cloud-only and the device is offline');
    }
  }

  return {
    subscribe: progress.subscribe,
    cancel: runs.cancel,
    async download(record, { runId, downloadStem, allowDownload }) {
      if (!allowDownload) {
        throw new PareError('needs-internet', 'The asset is cloud-only and allowDownload is false');
      }
      const [totalBytes] = record.resourceBytes;
      const workPath = downloadStem + getFileExtension(record.fileName).toLowerCase();
      const outputPath = paths.getWorkFilePath(workPath);
      assertOnline();
      system.assertFreeBytes(totalBytes);

      async function copyChunks(signal: AbortSignal): Promise<void> {
        const highWaterMark = Math.min(
          Math.floor(totalBytes / MIN_CHUNK_COUNT) + 1,
          MAX_CHUNK_BYTES,
        );
        let copiedBytes = 0;
        await writeFile(outputPath, '');
        for await (const chunk of createReadStream(getAssetFilePath(paths, record), {
          highWaterMark,
        })) {
          await delay((DOWNLOAD_DURATION_MS * chunk.length) / totalBytes, null, { signal });
          assertOnline();
          await appendFile(outputPath, chunk);
          copiedBytes += chunk.length;
          progress.emit({ runId, progress: copiedBytes / totalBytes });
        }
      }

      await runs.start({ runId, outputPath }, copyChunks).finally(system.notifyChange);
      return { uri: paths.toUri(outputPath), workPath };
    },
  };
}
