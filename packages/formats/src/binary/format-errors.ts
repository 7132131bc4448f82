import { getErrorCode, PareError } from '@pare/contracts';

export function createCorruptError(message: string): PareError {
  return new PareError('corrupt-file', message);
}

export function createTruncatedError(message: string): PareError {
  return new PareError('truncated-file', message);
}

/** A `catch` handler for optional structures. Failures of the read itself are rethrown. */
export function ignoreFormatError(error: unknown): null {
  const code = getErrorCode(error);
  if (code === 'corrupt-file' || code === 'truncated-file') return null;
  throw error;
}

/** Parses a structure that decoders do without, so that its absence or damage fails no file. */
export function parseOptional<Result>(
  bytes: Uint8Array | null | undefined,
  parse: (bytes: Uint8Array) => Result,
): Result | null {
  if (!bytes) return null;
  try {
    return parse(bytes);
  } catch (error) {
    return ignoreFormatError(error);
  }
}
