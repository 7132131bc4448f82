export const ERROR_CODES = [
  'access-denied',
  'asset-missing',
  'album-missing',
  'file-missing',
  'needs-internet',
  'download-failed',
  'not-enough-space',
  'cancelled',
  // The system reclaimed the codec, as iOS does in the background. A pause, not a failure.
  'interrupted',
  'empty-file',
  'truncated-file',
  'corrupt-file',
  'photo-too-large',
  'png-too-large',
  'video-too-long',
  'too-many-jobs',
  'too-many-assets',
  'decode-failed',
  'encode-failed',
  'verification-failed',
  'source-changed',
  'save-failed',
  'delete-failed',
  'repeated-crash',
  'unexpected',
] as const;
export type ErrorCode = (typeof ERROR_CODES)[number];

/** Screens translate `code`. `message` is for developers and holds no file name or location. */
export class PareError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: { cause?: unknown }) {
    super(message, options);
    this.name = 'PareError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof PareError ? error.code : 'unexpected';
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** In order of precedence: the first reason that applies is reported. */
export const SKIP_REASONS = [
  'raw',
  'slow-motion',
  'spatial',
  'animated',
  'unsupported-format',
  'hdr-needs-gain-map',
  'hdr-unsupported',
  'hdr-needs-hevc',
  'hdr-needs-heic',
  'transparency',
  'already-smaller',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];
