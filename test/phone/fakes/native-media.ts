import { FRAME_TOLERANCE_SEC } from '@pare/contracts';
import type { NativeMedia } from '@pare/native-media';
import { createFakePhotoEncoder, createFakeVideoEncoder } from './encoders';
import { bridgeMethods, createFakeToken } from './nitro';
import { type PhoneState, toMemoryUri, toWorkPath, WORK_DIRECTORY } from './phone-state';
import { createFakePhotoLibrary } from './photo-library';

function copyToBuffer(bytes: Uint8Array): ArrayBuffer {
  return new Uint8Array(bytes).buffer;
}

function createFakeFileBytes({ system }: PhoneState): NativeMedia['bytes'] {
  const { files } = system.services;
  return {
    getFileSize: (uri) => files.getSize(toMemoryUri(uri)),
    readRange: (uri, offset, length) =>
      files.read(toMemoryUri(uri), offset, length).then(copyToBuffer),
    computeDigest: (uri) => files.computeDigest(toMemoryUri(uri)),
    writeFile: (path, bytes) => files.write(toWorkPath(path), new Uint8Array(bytes)),
    writeRange: (path, offset, bytes) =>
      files.writeAt(toWorkPath(path), offset, new Uint8Array(bytes)),
    deflateBytes(bytes, level, isFiltered) {
      const strategy = isFiltered ? 'filtered' : 'default';
      return files.deflate(new Uint8Array(bytes), { level, strategy }).then(copyToBuffer);
    },
    inflateBytes: (bytes, maxOutputBytes) =>
      files.inflate(new Uint8Array(bytes), maxOutputBytes).then(copyToBuffer),
  };
}

/** Draws only viewports that neither rotate nor mirror. */
function createFakeDecoder(state: PhoneState): NativeMedia['decoder'] {
  const { decoder } = state.system.services;
  return {
    async sampleFrames({ uri, timesSec, viewports, format }) {
      const frames = await decoder.sampleFrames({
        uri: toMemoryUri(uri),
        // The in-memory decoder adds the tolerance to each time. The native one does not.
        timesSec: timesSec?.map((timeSec) => timeSec - FRAME_TOLERANCE_SEC) ?? null,
        scaledSize: { width: viewports[0].a, height: viewports[0].d },
        regions: viewports.map(({ tx, ty, width, height }) => ({ x: -tx, y: -ty, width, height })),
        pixelFormat: format,
      });
      return {
        timesSec: frames.map((frame) => frame.timeSec),
        pixels: copyToBuffer(Buffer.concat(frames.flatMap((frame) => frame.planes))),
      };
    },
    async renderPng({ uri, outputPath }) {
      state.cachedFiles.set(outputPath, state.resolveFile(uri));
    },
    hasTransparentPixel: (uri) => decoder.hasTransparentPixel(toMemoryUri(uri)),
  };
}

export function createFakeNativeMedia(state: PhoneState): NativeMedia {
  return {
    library: bridgeMethods(createFakePhotoLibrary(state)),
    videoEncoder: bridgeMethods(createFakeVideoEncoder(state)),
    photoEncoder: bridgeMethods(createFakePhotoEncoder(state)),
    decoder: bridgeMethods(createFakeDecoder(state)),
    bytes: bridgeMethods(createFakeFileBytes(state)),
    environment: {
      prepareWorkDirectory: async () => WORK_DIRECTORY,
      setKeepAwake: state.system.services.device.setKeepAwake,
      async observeForeground(onChange) {
        state.foregroundChanges.subscribe(onChange);
        onChange(state.isForeground);
      },
    },
    createCancellationToken: createFakeToken,
  };
}
