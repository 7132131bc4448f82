import {
  type Decoder,
  FRAME_TOLERANCE_SEC,
  type ImageInfo,
  PareError,
  type SampledFrame,
  shrinkToFit,
} from '@pare/contracts';
import { inspectUri, memoizeLoad } from '@pare/core';
import { createViewport, type FrameSamples } from '@pare/native-media';
import { removeIfPresent, toFileUri } from './file-utils';
import type { ServiceContext } from './service-context';

const BYTES_PER_PIXEL = { luma: 1, rgba: 4 };
/** The Exif orientation of upright pixels, which is how video frames are decoded. */
const UPRIGHT = 1;

type Geometry = Pick<ImageInfo, 'orientation' | 'displaySize'>;

function splitSamples({ timesSec, pixels }: FrameSamples, planeLengths: number[]): SampledFrame[] {
  const bytes = new Uint8Array(pixels);
  let offset = 0;
  return timesSec.map((timeSec) => ({
    timeSec,
    planes: planeLengths.map((length) => {
      offset += length;
      return bytes.slice(offset - length, offset);
    }),
  }));
}

export function createDecoder({ media, files, fileSystem }: ServiceContext): Decoder {
  const stillPathsByUri = new Map<string, string>();
  // Compare renders a still at every frame step, and inspecting a video parses its sample tables.
  const videoGeometries = new Map<string, Geometry>();
  let stillCount = 0;

  const prepareStillDirectory = memoizeLoad(async () => {
    const directory = `${fileSystem.CachesDirectoryPath}/stills`;
    await removeIfPresent(fileSystem, directory);
    await fileSystem.mkdir(directory);
    return directory;
  });

  async function readGeometry(uri: string): Promise<Geometry> {
    const cacheKey = `${await files.getSize(uri)} ${uri}`;
    const cachedGeometry = videoGeometries.get(cacheKey);
    if (cachedGeometry) return cachedGeometry;
    const info = await inspectUri(files, uri);
    if (info.type === 'image') return info;
    if (info.type !== 'video') {
      throw new PareError('decode-failed', `uri names a file of the type ${info.type}`);
    }
    const geometry = { orientation: UPRIGHT, displaySize: info.displaySize };
    videoGeometries.set(cacheKey, geometry);
    return geometry;
  }

  return {
    openClip: async (uri, { startSec }) => ({ uri, startSec }),

    async renderStill({ uri, timeSec, region: requestedRegion, maxSize }) {
      const { orientation, displaySize } = await readGeometry(uri);
      const region = requestedRegion ?? { x: 0, y: 0, ...displaySize };
      const outputSize = shrinkToFit(region, maxSize);
      // `Image` caches by URI, so no name may be used twice, even across launches.
      const outputPath = `${await prepareStillDirectory()}/${Date.now()}-${++stillCount}.png`;
      await media.decoder.renderPng({
        uri,
        timeSec: timeSec === null ? undefined : timeSec + FRAME_TOLERANCE_SEC,
        viewport: createViewport({ orientation, pictureSize: displaySize, region, outputSize }),
        outputPath,
      });
      const stillUri = toFileUri(outputPath);
      stillPathsByUri.set(stillUri, outputPath);
      return { uri: stillUri, ...outputSize };
    },

    async release(uri) {
      const stillPath = stillPathsByUri.get(uri);
      if (stillPath === undefined) return;
      stillPathsByUri.delete(uri);
      await removeIfPresent(fileSystem, stillPath);
    },

    async sampleFrames({ uri, timesSec, scaledSize, regions, pixelFormat }) {
      const orientation = timesSec === null ? (await readGeometry(uri)).orientation : UPRIGHT;
      const viewports = (regions ?? [{ x: 0, y: 0, ...scaledSize }]).map((region) =>
        createViewport({ orientation, pictureSize: scaledSize, region, outputSize: region }),
      );
      const samples = await media.decoder.sampleFrames({
        uri,
        timesSec: timesSec?.map((timeSec) => timeSec + FRAME_TOLERANCE_SEC),
        viewports,
        format: pixelFormat,
      });
      const planeLengths = viewports.map(
        ({ width, height }) => width * height * BYTES_PER_PIXEL[pixelFormat],
      );
      return splitSamples(samples, planeLengths);
    },

    hasTransparentPixel: (uri) => media.decoder.hasTransparentPixel(uri),
  };
}
