import type { Preset } from '@pare/contracts';
import { applyPresetChange, BUILT_IN_PRESETS, createEngine } from '@pare/core';
import { onTestFinished } from 'vitest';
import { compressAssets } from '../../dev/batch/compress-assets';
import type { ImportOptions } from '../../dev/services';
import { openTestSandbox } from './test-sandbox';

type SourceFile = string | ({ filePath: string } & ImportOptions);

/**
 * Runs the files as one queue in a new sandbox, and saves every encoded job. `settings` change the
 * Balanced preset as the Settings screen would. `results` is in the order of `files`.
 */
export async function compressFiles(files: SourceFile[], settings: Partial<Preset> = {}) {
  const sandbox = await openTestSandbox();
  const assetIds: string[] = [];
  for (const file of files) {
    const { filePath, ...options } = typeof file === 'string' ? { filePath: file } : file;
    assetIds.push(await sandbox.importFile(filePath, options));
  }
  const engine = await createEngine(sandbox.services);
  onTestFinished(() => engine.dispose());

  const preset = applyPresetChange(BUILT_IN_PRESETS.balanced, settings);
  const getAssetPath = (assetId: string) => sandbox.resolvePath(sandbox.getAssetUri(assetId));
  const results = (await compressAssets(engine, assetIds, preset)).map((job) => ({
    job,
    originalPath: getAssetPath(job.sourceAssetId),
    outputPath: job.savedAssetId && getAssetPath(job.savedAssetId),
  }));
  return { sandbox, engine, results };
}

/** `compressFiles` for one file. Rejects with the job's cause unless a copy was saved. */
export async function compressFile(file: SourceFile, settings: Partial<Preset> = {}) {
  const { results, ...context } = await compressFiles([file], settings);
  const [{ job, originalPath, outputPath }] = results;
  if (!outputPath) {
    throw new Error(`The job is ${job.state}: ${job.skipReason ?? job.error}, ${job.errorDetail}`);
  }
  return { ...context, job, originalPath, outputPath };
}
