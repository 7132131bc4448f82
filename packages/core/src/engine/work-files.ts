import { type Files, getErrorCode } from '@pare/contracts';

import { createFailureLogger } from '../diagnostics';
import { mapBatches } from '../utils';
import type { EngineContext } from './context';

const FILES_PER_BATCH = 100;

/** Never rejects: the next launch removes a file that cannot be removed now. */
export async function removeWorkFile(
  { services, log }: Pick<EngineContext, 'services' | 'log'>,
  workPath: string | null,
): Promise<void> {
  if (workPath === null) return;
  await services.files.remove(workPath).catch(createFailureLogger(log, 'file-removal-failed'));
}

/** `null` for a missing file. */
export async function readWorkFileSize(files: Files, workPath: string): Promise<number | null> {
  try {
    return await files.getSize(await files.resolveUri(workPath));
  } catch (error) {
    if (getErrorCode(error) === 'file-missing') return null;
    throw error;
  }
}

/** Outputs, downloads and the partial files of the run in progress. */
export async function readWorkDirectorySize(files: Files): Promise<number> {
  const sizes = await mapBatches(await files.listWorkPaths(), FILES_PER_BATCH, (workPaths) =>
    Promise.all(workPaths.map((workPath) => readWorkFileSize(files, workPath))),
  );
  return sizes.reduce((total: number, size) => total + (size ?? 0), 0);
}
