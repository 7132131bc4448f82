import { createCopyFileName } from '@pare/core';
import { getEngine } from './engine-store';

/** Not a save token: a file that reaches the library through the share sheet was never read back. */
const SHARED_NAME_SUFFIX = '_pare';

/** The name under which a job's work file is shared, or `undefined` if the job has none. */
export function getUnsavedCopyName(jobId: string): string | undefined {
  const job = getEngine().queues.getJob(jobId);
  return job?.tempOutputPath
    ? createCopyFileName(job.sourceFileName, SHARED_NAME_SUFFIX, job.tempOutputPath)
    : undefined;
}
