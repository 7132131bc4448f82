import { FREE_SPACE_RESERVE_BYTES, type Job, PareError } from '@pare/contracts';

import type { SystemMonitor } from '../engine/system-monitor';

/** The output exists twice while the library copies it. */
export function getRequiredBytes(outputBytes: number, downloadBytes = 0): number {
  return downloadBytes + outputBytes * 2 + FREE_SPACE_RESERVE_BYTES;
}

/** After one job did not fit, predicts from its `outputRatio` whether another will, unopened. */
export function isLikelyToFit(job: Job, outputRatio: number, freeBytes: number | null): boolean {
  if (job.state === 'encoded') return true;
  const downloadBytes = job.sourceIsCloudOnly ? job.sourceBytes : 0;
  return getRequiredBytes(job.sourceBytes * outputRatio, downloadBytes) <= (freeBytes ?? 0);
}

/** Passes when the system cannot tell: a full disk then fails the write itself. */
export async function assertFreeSpace(
  system: SystemMonitor,
  outputBytes: number,
  downloadBytes?: number,
): Promise<void> {
  const requiredBytes = Math.ceil(getRequiredBytes(outputBytes, downloadBytes));
  const freeBytes = await system.readFreeBytes();
  if (freeBytes !== null && freeBytes < requiredBytes) {
    throw new PareError('not-enough-space', `${requiredBytes} bytes required, ${freeBytes} free`);
  }
}
