import { FREE_SPACE_RESERVE_BYTES, type Job, PareError } from '@pare/contracts';

import type { SystemMonitor } from '../engine/system-monitor';

/** Free space fluctuates, and a small rise must not lift a pause only for the next job to fail. */
const SHORTAGE_MARGIN = 1.1;

/** The output exists twice while the library copies it. */
export function getRequiredBytes(outputBytes: number, downloadBytes = 0): number {
  return downloadBytes + outputBytes * 2 + FREE_SPACE_RESERVE_BYTES;
}

function getDownloadBytes(job: Job): number {
  return job.sourceIsCloudOnly ? job.sourceBytes : 0;
}

/**
 * Output over source bytes for a job that did not fit. The system can report more space than it
 * gives, so the ratio is at least high enough to explain the failure at `freeBytes`.
 */
export function getShortageOutputRatio(job: Job, freeBytes: number | null): number {
  const fittingOutputBytes = ((freeBytes ?? 0) - getRequiredBytes(0, getDownloadBytes(job))) / 2;
  const estimatedBytes = job.estimatedOutputBytes ?? job.sourceBytes;
  return Math.max(estimatedBytes, fittingOutputBytes * SHORTAGE_MARGIN) / (job.sourceBytes || 1);
}

/** After one job did not fit, predicts from its `outputRatio` whether another will, unopened. */
export function isLikelyToFit(job: Job, outputRatio: number, freeBytes: number | null): boolean {
  if (job.state === 'encoded') return true;
  return getRequiredBytes(job.sourceBytes * outputRatio, getDownloadBytes(job)) <= (freeBytes ?? 0);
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
