import type { Sample } from '../sample-types';
import { writeJpeg } from './photo';
import { writeVideo } from './video';

const PAIRED_VIDEO = { format: 'h264', size: { width: 640, height: 480 }, durationSec: 2 } as const;

export function getPairedVideoPath({ filePath }: Sample): string {
  return filePath.replace(/JPG$/, 'MOV');
}

export async function writeLivePhoto(sample: Sample): Promise<void> {
  await writeJpeg(sample);
  await writeVideo({ ...sample, ...PAIRED_VIDEO, filePath: getPairedVideoPath(sample) });
}
