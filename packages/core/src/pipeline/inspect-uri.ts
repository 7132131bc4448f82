import type { ByteSource, Files, MediaInfo } from '@pare/contracts';
import { inspectMedia } from '@pare/formats';

export async function openByteSource(files: Files, uri: string): Promise<ByteSource> {
  return {
    size: await files.getSize(uri),
    read: (offset, length) => files.read(uri, offset, length),
  };
}

export async function inspectUri(files: Files, uri: string): Promise<MediaInfo> {
  return inspectMedia(await openByteSource(files, uri));
}
