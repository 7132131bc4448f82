import { PareError, type PixelSize } from '@pare/contracts';
import { PNG } from 'pngjs';
import type { MemoryFile } from './memory-file';

/**
 * What a memory file decodes to. It is stored at the start of the payload, in place of coded
 * pictures, so that it survives whatever rewrites the file's metadata.
 */
export interface Content {
  /** Files with one id show the same picture. Less than 2^24. */
  contentId: number;
  displaySize: PixelSize;
  isTransparent: boolean;
  timeline: { frameCount: number; durationSec: number } | null;
}

const START_MARKER = '<content>';
const END_MARKER = '</content>';

export function serializeContent(content: Content): string {
  return START_MARKER + JSON.stringify(content) + END_MARKER;
}

export function readContent({ head }: MemoryFile): Content {
  try {
    return head.toString('latin1', 1, 4) === 'PNG' ? decodePng(head) : parseContent(head);
  } catch (error) {
    throw new PareError('decode-failed', 'The file holds no picture', { cause: error });
  }
}

function parseContent(head: Buffer): Content {
  const start = head.indexOf(START_MARKER) + START_MARKER.length;
  return JSON.parse(head.toString('latin1', start, head.indexOf(END_MARKER)));
}

/** A PNG has real pixels, because the lossless optimizer rewrites them. The first holds the id. */
function decodePng(bytes: Buffer): Content {
  const { width, height, data } = PNG.sync.read(bytes);
  return {
    contentId: data.readUIntBE(0, 3),
    displaySize: { width, height },
    isTransparent: data.some((sample, index) => index % 4 === 3 && sample < 255),
    timeline: null,
  };
}
