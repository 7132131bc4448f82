import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { getErrorMessage, PareError, type Decoder } from '@pare/contracts';
import { inspectMedia } from '@pare/formats';
import { withFileSource } from '../file-source';
import type { RunRegistry } from '../run-registry';
import type { SandboxPaths } from '../sandbox-paths';
import type { PhotoReader } from './photo-reader';
import { samplePhoto, sampleVideo } from './samples';
import { openStill, type MediaFile } from './still';
import { writeClip } from './video-clip';

interface DecoderDependencies {
  paths: SandboxPaths;
  photos: PhotoReader;
  runs: RunRegistry;
}

export function createDecoder({ paths, photos, runs }: DecoderDependencies): Decoder {
  async function inspectFile(uri: string): Promise<MediaFile> {
    const filePath = paths.resolvePath(uri);
    const info = await withFileSource(filePath, (source) =>
      inspectMedia(source).catch((error) => {
        throw new PareError('decode-failed', getErrorMessage(error), { cause: error });
      }),
    );
    if (info.type !== 'video' && info.type !== 'image') {
      throw new PareError('decode-failed', `No decoder reads a file of type ${info.type}`);
    }
    return { filePath, info };
  }

  return {
    openClip(uri, range) {
      const outputPath = paths.getPath('derived', `${randomUUID()}.mp4`);
      return runs.start({ outputPath }, async (signal) => {
        const { filePath, info } = await inspectFile(uri);
        if (info.type !== 'video') {
          throw new PareError('decode-failed', 'openClip needs a video, but uri names an image');
        }
        const startSec = await writeClip({ filePath, info }, range, outputPath, signal);
        return { uri: paths.toUri(outputPath), startSec };
      });
    },
    renderStill(request) {
      const outputPath = paths.getPath('derived', `${randomUUID()}.png`);
      return runs.start({ outputPath }, async (signal) => {
        const image = await openStill(photos, await inspectFile(request.uri), request, signal);
        const { width, height } = await image.png({ compressionLevel: 1 }).toFile(outputPath);
        return { uri: paths.toUri(outputPath), width, height };
      });
    },
    async release(uri) {
      const filePath = paths.resolvePath(uri);
      if (path.dirname(filePath) === paths.getPath('derived')) {
        await rm(filePath, { force: true });
      }
    },
    sampleFrames: (request) =>
      runs.start({}, async (signal) => {
        const { filePath, info } = await inspectFile(request.uri);
        return info.type === 'video'
          ? sampleVideo({ filePath, info }, request, signal)
          : samplePhoto(await photos.openPhoto(filePath, info), request);
      }),
    async hasTransparentPixel(uri) {
      const { filePath, info } = await inspectFile(uri);
      if (info.type !== 'image' || !info.hasAlphaChannel) {
        return false;
      }
      const image = await photos.openPhoto(filePath, info);
      return !(await image.stats()).isOpaque;
    },
  };
}
