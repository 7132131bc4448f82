import { createHash } from 'node:crypto';
import {
  type Decoder,
  FRAME_TOLERANCE_SEC,
  type PixelRect,
  type SampleRequest,
} from '@pare/contracts';
import { type Content, readContent } from './media/content';
import type { FileResolver } from './memory-files';

const GRID_SIZE = 4;

/** `openUris` holds the clips and stills that have not been released. */
export function createMemoryDecoder(resolveFile: FileResolver, openUris: Set<string>): Decoder {
  let createdUriCount = 0;

  function createUri(): string {
    const uri = `memory://decoded/${++createdUriCount}`;
    openUris.add(uri);
    return uri;
  }

  const decodeFile = (uri: string) => readContent(resolveFile(uri));

  return {
    async openClip(uri, range) {
      decodeFile(uri);
      return { uri: createUri(), startSec: range.startSec };
    },
    async renderStill({ uri, region, maxSize }) {
      const { displaySize } = decodeFile(uri);
      const { width, height } = region ?? displaySize;
      const scale = Math.min(1, maxSize.width / width, maxSize.height / height);
      return {
        uri: createUri(),
        width: Math.round(width * scale),
        height: Math.round(height * scale),
      };
    },
    async release(uri) {
      openUris.delete(uri);
    },
    async sampleFrames(request) {
      const content = decodeFile(request.uri);
      const regions = request.regions ?? [{ x: 0, y: 0, ...request.scaledSize }];
      const colors = createHash('sha512').update(String(content.contentId)).digest();
      const planes = regions.map((region) => drawPlane(content, colors, request, region));
      return (request.timesSec ?? [0]).map((timeSec) => ({
        timeSec: getFrameTimeSec(content, timeSec),
        planes,
      }));
    },
    hasTransparentPixel: async (uri) => decodeFile(uri).isTransparent,
  };
}

function getFrameTimeSec({ timeline }: Content, timeSec: number): number {
  if (!timeline) return 0;
  const framesPerSec = timeline.frameCount / timeline.durationSec;
  const frameIndex = Math.floor((timeSec + FRAME_TOLERANCE_SEC) * framesPerSec);
  return Math.max(0, Math.min(frameIndex, timeline.frameCount - 1)) / framesPerSec;
}

/** A grid of flat colours that depend on `contentId` alone, so a copy resembles its source. */
function drawPlane(
  content: Content,
  colors: Uint8Array,
  request: SampleRequest,
  region: PixelRect,
): Uint8Array {
  const channelCount = request.pixelFormat === 'rgba' ? 4 : 1;
  const plane = new Uint8Array(region.width * region.height * channelCount);
  const lineBytes = region.width * channelCount;
  let offset = 0;
  let previousRow = -1;
  for (let y = region.y; y < region.y + region.height; y++) {
    const row = Math.floor((y * GRID_SIZE) / request.scaledSize.height);
    if (row === previousRow) {
      plane.copyWithin(offset, offset - lineBytes, offset);
      offset += lineBytes;
      continue;
    }
    previousRow = row;
    for (let x = region.x; x < region.x + region.width; x++) {
      const cellIndex = row * GRID_SIZE + Math.floor((x * GRID_SIZE) / request.scaledSize.width);
      const opacity = content.isTransparent && cellIndex === 0 ? 0 : 1;
      for (let channel = 0; channel < channelCount; channel++) {
        plane[offset++] = opacity * (channel === 3 ? 255 : colors[cellIndex * 3 + channel]);
      }
    }
  }
  return plane;
}
