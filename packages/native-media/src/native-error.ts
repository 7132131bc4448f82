import { ERROR_CODES, getErrorMessage, PareError } from '@pare/contracts';

const NATIVE_ERROR_PATTERN = /\[pare:([a-z-]+)\] (.*)/;

/**
 * Nitro passes only a message to JavaScript, so Swift and Kotlin write `[pare:<code>] <detail>` into
 * it. Android puts a class name before that and a stack trace after it.
 */
export function parseNativeError(error: unknown): PareError {
  if (error instanceof PareError) {
    return error;
  }
  const message = getErrorMessage(error);
  const [, codeText, detail] = NATIVE_ERROR_PATTERN.exec(message) ?? [];
  const code = ERROR_CODES.find((candidate) => candidate === codeText) ?? 'unexpected';
  return new PareError(code, detail ?? message, { cause: error });
}
