import type { ErrorCode, JobState, Loss, MediaKind, SkipReason } from '@pare/contracts';
import type { Sandbox } from '../services';
import type { PlannedJob } from './plan-assets';

/** One line of the command's output. */
export interface BatchResult {
  source: string;
  /** `null`, like `sourceBytes`, for a path that could not be read. */
  mediaKind: MediaKind | null;
  state: JobState;
  skipReason: SkipReason | null;
  error: string | null;
  sourceBytes: number | null;
  outputBytes: number | null;
  output: string | null;
  noSaving: boolean;
  losses: Loss[];
}

const CAUSE_BY_ERRNO: Record<string, string> = {
  ENOENT: 'File not found',
  EISDIR: 'The path is a directory, not a file',
  EACCES: 'Permission to read the file was denied',
};

/** The error codes are English phrases, such as `truncated-file`. */
function describeError(code: ErrorCode, detail: string | null): string {
  const cause = code[0].toUpperCase() + code.slice(1).replaceAll('-', ' ');
  return detail ? `${cause}: ${detail}` : cause;
}

export function describeJob(sandbox: Sandbox, source: string, job: PlannedJob): BatchResult {
  return {
    source,
    mediaKind: job.mediaKind,
    state: job.state,
    skipReason: job.skipReason,
    error: job.error && describeError(job.error, job.errorDetail),
    sourceBytes: job.sourceBytes,
    outputBytes: job.outputBytes,
    output: job.savedAssetId && sandbox.resolvePath(sandbox.getAssetUri(job.savedAssetId)),
    noSaving: job.report?.noSaving ?? false,
    losses: job.report?.losses ?? job.plannedLosses ?? [],
  };
}

export function describeImportFailure(source: string, error: NodeJS.ErrnoException): BatchResult {
  return {
    source,
    mediaKind: null,
    state: 'failed',
    skipReason: null,
    error: CAUSE_BY_ERRNO[error.code ?? ''] ?? `The file could not be read: ${error.message}`,
    sourceBytes: null,
    outputBytes: null,
    output: null,
    noSaving: false,
    losses: [],
  };
}
