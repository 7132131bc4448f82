import { mkdir, mkdtemp, statfs } from 'node:fs/promises';
import path from 'node:path';
import { createEngine } from '@pare/core';
import { openSandbox } from '../services';
import type { BatchOptions } from './batch-options';
import { describeImportFailure, describeJob, type BatchResult } from './batch-result';
import { listBatchSources, resolveUserPath } from './batch-sources';
import { compressAssets } from './compress-assets';
import { planAssets } from './plan-assets';

/** Resolves with one result per asset, in the order of `options.filePaths`. */
export async function runBatch(options: BatchOptions): Promise<BatchResult[]> {
  const outputDirectory = resolveUserPath(options.outputDirectory);
  await mkdir(outputDirectory, { recursive: true });
  // A library of its own, so that the run touches nothing else in the directory.
  const sandboxDirectory = await mkdtemp(path.join(outputDirectory, 'batch-'));
  const sandbox = await openSandbox(sandboxDirectory, { hasThumbnails: false });

  const sources = listBatchSources(options.filePaths);
  const results: BatchResult[] = [];
  const sourceIndexByAssetId: Record<string, number> = {};
  for (const [index, { givenPath, filePath, pairedVideoPath }] of sources.entries()) {
    try {
      sourceIndexByAssetId[await sandbox.importFile(filePath, { pairedVideoPath })] = index;
    } catch (error) {
      results[index] = describeImportFailure(givenPath, error as NodeJS.ErrnoException);
    }
  }

  const { bavail: freeBlockCount, bsize: blockBytes } = await statfs(sandboxDirectory);
  await sandbox.system.updateSettings({
    access: 'granted',
    freeBytes: freeBlockCount * blockBytes,
  });
  const engine = await createEngine(sandbox.services);
  try {
    const assetIds = Object.keys(sourceIndexByAssetId);
    const jobs = options.isPlanOnly
      ? await planAssets(sandbox, engine, assetIds, options.preset)
      : await compressAssets(engine, assetIds, options.preset);
    for (const job of jobs) {
      const index = sourceIndexByAssetId[job.sourceAssetId];
      results[index] = describeJob(sandbox, sources[index].givenPath, job);
    }
    return results;
  } finally {
    await engine.dispose();
  }
}
