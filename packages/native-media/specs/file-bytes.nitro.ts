import type { HybridObject } from 'react-native-nitro-modules';

/**
 * A `uri` is `file://` or, on Android, `content://`; a missing one rejects with `file-missing`. A
 * `path` is absolute. Offsets are exact up to 2^53. Each buffer is used whole, and is copied before
 * the call returns.
 */
export interface FileBytes extends HybridObject<{ ios: 'swift'; android: 'kotlin' }> {
  getFileSize(uri: string): Promise<number>;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readRange(uri: string, offset: number, length: number): Promise<ArrayBuffer>;
  /** SHA-256 in lowercase hexadecimal. */
  computeDigest(uri: string): Promise<string>;
  /** Replaces the file. A write that fails leaves none. */
  writeFile(path: string, bytes: ArrayBuffer): Promise<void>;
  /** Overwrites part of an existing file. */
  writeRange(path: string, offset: number, bytes: ArrayBuffer): Promise<void>;
  /** The zlib format (RFC 1950). `level` is 1 to 9; `isFiltered` selects `Z_FILTERED`. */
  deflateBytes(bytes: ArrayBuffer, level: number, isFiltered: boolean): Promise<ArrayBuffer>;
  /** Rejects with `corrupt-file` for a bad stream or one that exceeds `maxOutputBytes`. */
  inflateBytes(bytes: ArrayBuffer, maxOutputBytes: number): Promise<ArrayBuffer>;
}
