import type { FileSystem } from './native-libraries';

export function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** Native code uses a buffer whole, so a view of part of one is copied. */
export function toArrayBuffer(bytes: Uint8Array): ArrayBuffer {
  const isWholeBuffer = bytes.byteLength === bytes.buffer.byteLength;
  return (isWholeBuffer ? bytes : new Uint8Array(bytes)).buffer as ArrayBuffer;
}

/** For libraries that cannot read Android's `content://` URIs. */
export async function resolveFileUri(fileSystem: FileSystem, uri: string): Promise<string> {
  if (!uri.startsWith('content://')) return uri;
  const { originalFilepath } = await fileSystem.stat(uri);
  return toFileUri(originalFilepath);
}

/** `unlink` rejects for a missing file, on Android without an error code. */
export async function removeIfPresent(fileSystem: FileSystem, path: string): Promise<void> {
  try {
    await fileSystem.unlink(path);
  } catch (error) {
    if (await fileSystem.exists(path)) throw error;
  }
}
