import {
  createEmitter,
  type Encoder,
  type EncodeRequest,
  type EncodeResult,
  type PhotoPlan,
  type RunProgress,
  throwIfCancelled,
  type VideoPlan,
} from '@pare/contracts';
import { openByteSource } from '@pare/core';
import { createMp4DatePatches } from '@pare/formats';
import { toArrayBuffer } from '../file-utils';
import { createRunRegistry, type Run } from '../run-registry';
import type { ServiceContext } from '../service-context';
import { createCapabilities } from './capabilities';
import { chooseEncoder } from './choose-encoder';
import { compressJpeg } from './compress-jpeg';
import { createPhotoSettings } from './photo-settings';
import { createVideoSettings } from './video-settings';

export function createEncoder(context: ServiceContext): Encoder {
  const { platform, media, files, workDirectory } = context;
  const progressEvents = createEmitter<RunProgress>();
  const runs = createRunRegistry(media);

  async function encodeVideo(request: EncodeRequest, plan: VideoPlan, run: Run): Promise<void> {
    const { runId, sourceUri, outputPath: workPath } = request;
    const outputPath = await workDirectory.resolvePath(workPath);
    await media.videoEncoder.encodeVideo(
      { sourceUri, outputPath, ...createVideoSettings(platform, plan) },
      run.token,
      (progress) => progressEvents.emit({ runId, progress }),
    );
    // AVAssetWriter puts the current time in the movie header, whatever the metadata says.
    if (platform.os === 'ios' && plan.metadata.capturedAt !== null) {
      const output = await openByteSource(files, await files.resolveUri(workPath));
      for (const patch of await createMp4DatePatches(output, plan.metadata.capturedAt)) {
        await files.writeAt(workPath, patch.offset, patch.bytes);
      }
    }
  }

  async function encodePhoto(request: EncodeRequest, plan: PhotoPlan, run: Run): Promise<void> {
    const photoRequest = {
      sourceUri: request.sourceUri,
      outputPath: await workDirectory.resolvePath(request.outputPath),
      ...createPhotoSettings(platform, plan),
    };
    const usesCompressor = chooseEncoder(platform, plan) === 'compressor';
    if (usesCompressor && (await compressJpeg(context, photoRequest, plan))) return;
    await media.photoEncoder.encodePhoto(photoRequest, toArrayBuffer(plan.exif), run.token);
  }

  async function encodeFile(request: EncodeRequest, run: Run): Promise<EncodeResult> {
    const { plan, outputPath } = request;
    const uri = await files.resolveUri(outputPath);
    try {
      if (plan.type === 'video') {
        await encodeVideo(request, plan, run);
      } else {
        await encodePhoto(request, plan, run);
      }
      const bytes = await files.getSize(uri);
      throwIfCancelled(run.signal);
      return { uri, bytes };
    } catch (error) {
      await files.remove(outputPath);
      throw error;
    }
  }

  return {
    subscribe: progressEvents.subscribe,
    async getCapabilities() {
      const [videoSupport, photoSupport] = await Promise.all([
        media.videoEncoder.getSupport(),
        media.photoEncoder.getSupport(),
      ]);
      return createCapabilities(platform, videoSupport, photoSupport);
    },
    start: (request) => runs.trackRun(request.runId, (run) => encodeFile(request, run)),
    cancel: runs.cancelRun,
  };
}
