import { afterEach, beforeEach, vi } from 'vitest';

import { CLIP, PHOTO, TestApp } from '../in-memory/test-app';
import { type AssetOptions, createMemorySystem } from '../stand-ins';
import { INVARIANTS, type Violation } from './oracle';

const TINY_MEDIA = { width: 32, height: 24, durationSec: 1, framesPerSec: 10 };
const LOCATION = { latitude: -33.86, longitude: -70.65, altitudeMeters: null };

const FIVE_ITEMS: AssetOptions[] = [
  { ...CLIP, location: LOCATION, albumTitles: ['Chile'] },
  { ...CLIP, isCloudOnly: true },
  { ...PHOTO, location: LOCATION, isFavorite: true },
  { ...PHOTO, isCloudOnly: true },
  { kind: 'live' },
];

export function createFiveItemApp(movesSavedFile: boolean) {
  const system = createMemorySystem({ movesSavedFile });
  const assetIds = FIVE_ITEMS.map((item) => system.library.addAsset({ ...item, ...TINY_MEDIA }));
  return { app: new TestApp(system), assetIds };
}

/** With frozen clocks no timer or time slice reorders events, so a seed replays exactly. */
export function useFrozenClocks() {
  beforeEach(
    () => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'performance'] }),
  );
  afterEach(() => void vi.useRealTimers());
}

/** What a user does to get every queue done: start, resume, retry and save. */
export async function finishQueues({ queues }: TestApp) {
  queues.getQueues();
  await queues.waitUntilIdle();
  for (const { id } of queues.getQueues()) {
    await queues.startQueue(id, { autoSave: true });
    await queues.retryFailedJobs(id).catch(() => {});
    await queues.resumeQueue(id);
    await queues.waitUntilIdle();
    // A refused save shows on its job, which the oracle checks.
    await Promise.allSettled(queues.getQueueJobs(id).map((job) => queues.saveJob(job.id)));
  }
  await queues.waitUntilIdle();
}

/** Collects the violations of many runs, and prints how many runs broke each invariant. */
export class FaultReport {
  readonly failures: string[] = [];

  private readonly counts = new Map<string, number>();

  addCount(label: string, count = 1) {
    this.counts.set(label, this.getCount(label) + count);
  }

  getCount(label: string) {
    return this.counts.get(label) ?? 0;
  }

  addRun(runName: string, violations: Violation[]) {
    const firstViolations = new Map(violations.toReversed().map((item) => [item.invariant, item]));
    for (const { invariant, detail } of firstViolations.values()) {
      this.failures.push(`${invariant} in ${runName}: ${detail}`);
    }
  }

  printCounts(title: string) {
    const invariantCounts = Object.entries(INVARIANTS).map(([invariant, description]) => [
      `violations of "${description}"`,
      this.failures.filter((failure) => failure.startsWith(invariant)).length,
    ]);
    const lines = [...this.counts, ...invariantCounts].map(
      ([label, count]) => `${String(count).padStart(8)}  ${label}`,
    );
    process.stdout.write([title, ...lines, ''].join('\n'));
  }
}
