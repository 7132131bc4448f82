import type { PixelSize } from '@pare/contracts';
import type { Sample, SampleFormat } from '../sample-types';
import { writeLivePhoto } from './live-photo';
import { writeHeic, writeHlgPhoto, writeJpeg, writeRaw } from './photo';
import { writeScreenshot, writeSticker } from './png';
import { writeSpatialVideo, writeVideo } from './video';

interface SampleWriter {
  extension: string;
  defaultSize: PixelSize;
  /** The sample is left out where the installed tools lack this capability. */
  requiredCapability?: 'canEncodeHevc' | 'canEncodeHeic';
  writeFile(sample: Sample): Promise<void>;
}

const VIDEO = {
  extension: 'MOV',
  // Small, because encoding the clips takes most of the first start.
  defaultSize: { width: 1024, height: 576 },
  writeFile: writeVideo,
};
const HEVC_VIDEO: SampleWriter = { ...VIDEO, requiredCapability: 'canEncodeHevc' };
const JPEG = { extension: 'JPG', defaultSize: { width: 1600, height: 1200 }, writeFile: writeJpeg };

export const SAMPLE_WRITERS: Record<SampleFormat, SampleWriter> = {
  h264: VIDEO,
  hevc: HEVC_VIDEO,
  'hlg-video': HEVC_VIDEO,
  'spatial-video': { ...HEVC_VIDEO, writeFile: writeSpatialVideo },
  jpeg: JPEG,
  'gain-map-jpeg': JPEG,
  'live-photo': { ...JPEG, writeFile: writeLivePhoto },
  heic: { ...JPEG, extension: 'HEIC', requiredCapability: 'canEncodeHeic', writeFile: writeHeic },
  'hlg-photo': { ...JPEG, extension: 'AVIF', writeFile: writeHlgPhoto },
  raw: { ...JPEG, extension: 'DNG', writeFile: writeRaw },
  screenshot: {
    extension: 'PNG',
    defaultSize: { width: 780, height: 1688 },
    writeFile: writeScreenshot,
  },
  sticker: { extension: 'PNG', defaultSize: { width: 720, height: 720 }, writeFile: writeSticker },
};
