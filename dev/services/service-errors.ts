import { convertServiceErrors, type ErrorCode, getErrorMessage, PareError } from '@pare/contracts';

const CODE_BY_ERRNO: Record<string, ErrorCode> = {
  ENOENT: 'file-missing',
  ENOSPC: 'not-enough-space',
};

export function toPareError(error: unknown, defaultCode: ErrorCode): PareError {
  if (error instanceof PareError) {
    return error;
  }
  const { code = '', syscall } = error as NodeJS.ErrnoException;
  // Node's own message for a failed system call contains the file's path.
  const message = syscall ? `${syscall} failed with ${code}` : getErrorMessage(error);
  return new PareError(CODE_BY_ERRNO[code] ?? defaultCode, message, { cause: error });
}

export function wrapServiceErrors<Service extends object>(
  service: Service,
  defaultCode: ErrorCode,
): Service {
  return convertServiceErrors(service, (error) => toPareError(error, defaultCode));
}
