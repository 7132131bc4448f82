import type { CaptureMetadata, VideoInfo } from '@pare/contracts';
import { inspectUri } from '@pare/core';
import { replaceJpegExif } from '@pare/formats';
import type { NativeMedia, VideoRequest } from '@pare/native-media';
import { readContent } from '../../stand-ins/media/content';
import { buildHeicFile } from '../../stand-ins/media/heic-file';
import { buildJpegFile } from '../../stand-ins/media/jpeg-file';
import { readMemoryFile } from '../../stand-ins/media/memory-file';
import { buildVideoFile, VIDEO_HEADER_BYTES } from '../../stand-ins/media/video-file';
import { throwIfTokenCancelled } from './nitro';
import { type PhoneState, toMemoryUri, toWorkPath } from './phone-state';

export const PHOTO_OUTPUT_BYTES = 20_000;

function readMetadata(
  { isIos }: PhoneState,
  { quickTimeEntries, location }: VideoRequest,
): CaptureMetadata {
  const getText = (name: string): string | null =>
    quickTimeEntries.find(({ key }) => key === `com.apple.quicktime.${name}`)?.text ?? null;
  const degreeTexts = isIos
    ? getText('location.ISO6709')?.match(/[+-][\d.]+/g)
    : location && [location.latitude.toFixed(4), location.longitude.toFixed(4)];
  const degrees = degreeTexts?.map(Number);
  return {
    capturedAt: getText('creationdate')?.replace(/\d\d$/, ':$&') ?? null,
    location: degrees
      ? { latitude: degrees[0], longitude: degrees[1], altitudeMeters: null }
      : null,
    cameraMake: getText('make'),
    cameraModel: getText('model'),
  };
}

export function createFakeVideoEncoder(state: PhoneState): NativeMedia['videoEncoder'] {
  const { disk, services } = state.system;
  return {
    getSupport: async () => ({
      encodesHevc: true,
      encodesHlg: true,
      encodesPq: state.isIos,
      decoderMimeTypes: state.isIos ? [] : ['video/avc', 'video/hevc', 'audio/mp4a-latm'],
    }),
    async encodeVideo(request, token, onProgress) {
      const { sourceUri, audioTrackIndex } = request;
      const source = (await inspectUri(services.files, toMemoryUri(sourceUri))) as VideoInfo;
      onProgress(0.5);
      throwIfTokenCancelled(token);
      const { durationSec } = request.range ?? source;
      const audioTracks =
        audioTrackIndex === undefined ? [] : [request.aac ?? source.audioTracks[audioTrackIndex]];
      const bitsPerSec = request.videoBitsPerSec + (audioTracks[0]?.bitsPerSec ?? 0);
      const output = buildVideoFile({
        contentId: readContent(state.resolveFile(sourceUri)).contentId,
        bytes: Math.round(VIDEO_HEADER_BYTES + (bitsPerSec * durationSec) / 8),
        container: state.isIos ? 'mov' : 'mp4',
        codec: request.codec,
        displaySize: { width: request.displayWidth, height: request.displayHeight },
        durationSec,
        framesPerSec: Math.min(source.framesPerSec, request.frameRateLimit ?? Infinity),
        bitDepth: request.isTenBit ? 10 : 8,
        color: {
          primaries: request.colorPrimaries,
          transfer: request.colorTransfer,
          matrix: request.colorMatrix,
          isFullRange: request.isFullRange,
        },
        audioTracks,
        metadata: readMetadata(state, request),
      });
      disk.writeWorkFile(toWorkPath(request.outputPath), output);
    },
  };
}

export function createFakePhotoEncoder(state: PhoneState): NativeMedia['photoEncoder'] {
  const { disk, services } = state.system;
  return {
    getSupport: async () => ({
      encodesHeic: true,
      decoderMimeTypes: ['image/jpeg', 'image/heic', 'image/png'],
    }),
    async encodePhoto(request, exif, token) {
      throwIfTokenCancelled(token);
      const { contentId, isTransparent } = readContent(state.resolveFile(request.sourceUri));
      const buildFile = request.format === 'heic' ? buildHeicFile : buildJpegFile;
      const output = buildFile({
        contentId,
        bytes: PHOTO_OUTPUT_BYTES,
        displaySize: { width: request.width, height: request.height },
        exif: new Uint8Array(exif),
        hasGainMap: request.keepGainMap,
        isTransparent: isTransparent && request.keepAlpha,
      });
      disk.writeWorkFile(toWorkPath(request.outputPath), output);
    },
    async replaceJpegExif(path, exif) {
      const file = disk.getWorkFile(toWorkPath(path));
      const jpeg = replaceJpegExif(readMemoryFile(file, 0, file.size), new Uint8Array(exif));
      await services.files.write(toWorkPath(path), jpeg);
    },
  };
}
