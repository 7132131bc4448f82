import { PareError } from '../errors';

export interface DeflateOptions {
  /** zlib's level, 1 to 9. */
  level: number;
  strategy: 'default' | 'filtered';
}

/** Streams in the zlib format (RFC 1950), computed off the JavaScript thread. */
export interface Zlib {
  deflate(bytes: Uint8Array, options: DeflateOptions): Promise<Uint8Array>;
  /** Rejects with `corrupt-file` for a bad stream or one that exceeds `maxOutputBytes`. */
  inflate(bytes: Uint8Array, maxOutputBytes: number): Promise<Uint8Array>;
}

/**
 * A `uri` comes from `MediaLibrary.open` or `resolveUri`, and is only ever read; a missing file
 * rejects with `file-missing`. A `workPath` names a file directly inside the app's work directory.
 */
export interface Files extends Zlib {
  getSize(uri: string): Promise<number>;
  /** Returns fewer than `length` bytes only at the end of the file. */
  read(uri: string, offset: number, length: number): Promise<Uint8Array>;
  /** SHA-256 of the whole file, in lowercase hexadecimal. */
  computeDigest(uri: string): Promise<string>;

  /** The file need not exist. */
  resolveUri(workPath: string): Promise<string>;
  write(workPath: string, bytes: Uint8Array): Promise<void>;
  /** Overwrites part of an existing file. */
  writeAt(workPath: string, offset: number, bytes: Uint8Array): Promise<void>;
  /** Resolves for a missing file too. */
  remove(workPath: string): Promise<void>;
  listWorkPaths(): Promise<string[]>;
}

const WORK_PATH_PATTERN = /^[\w-][\w.-]*$/;

/** Every adapter calls this before it uses a `workPath`, so none can escape the work directory. */
export function assertWorkPath(workPath: string): void {
  if (!WORK_PATH_PATTERN.test(workPath)) {
    throw new PareError('unexpected', `workPath must match ${WORK_PATH_PATTERN.source}`);
  }
}
