import type { GeoLocation, PixelSize } from '@pare/contracts';
import type { ImportOptions } from '../services';
import type { Landscape } from './landscape';

export type SampleFormat =
  | 'h264'
  | 'hevc'
  | 'hlg-video'
  | 'spatial-video'
  | 'jpeg'
  | 'gain-map-jpeg'
  | 'live-photo'
  | 'heic'
  | 'hlg-photo'
  | 'raw'
  | 'screenshot'
  | 'sticker';

export interface SampleDefinition extends Pick<
  ImportOptions,
  'isFavorite' | 'isCloudOnly' | 'isSlowMotion'
> {
  format: SampleFormat;
  landscape: Landscape;
  /** Defaults to the format's usual size. */
  size?: PixelSize;
  durationSec?: number;
  framesPerSec?: number;
}

export interface SampleDay {
  daysAgo: number;
  location: GeoLocation;
  albumTitles: string[];
  /** Newest first. */
  samples: SampleDefinition[];
}

/** Everything that a writer needs to produce one file. */
export interface Sample extends SampleDefinition, Pick<SampleDay, 'location' | 'albumTitles'> {
  filePath: string;
  size: PixelSize;
  capturedAtMs: number;
}

export interface SampleFile {
  filePath: string;
  options: ImportOptions;
}
