import { type Engine, type ErrorCode, PareError, type Preset } from '@pare/contracts';
import { BUILT_IN_PRESETS, createEngine } from '@pare/core';
import { onTestFinished } from 'vitest';

import {
  type AssetOptions,
  type CallName,
  createMemorySystem,
  type Launch,
  type MemorySystem,
  type MemorySystemOptions,
} from '../stand-ins';

export const MB = 1_000_000;
export const DAY_MS = 24 * 60 * 60 * 1000;
export const CLIP: AssetOptions = { bytes: 10 * MB, durationSec: 4 };
export const PHOTO: AssetOptions = { kind: 'photo' };

interface QueueOptions {
  autoSave?: boolean;
  compressAgain?: boolean;
  preset?: Partial<Preset>;
}

/** An engine on an in-memory phone, which a test can force-quit and launch again. */
export class TestApp {
  engine!: Engine;
  nowMs = Date.UTC(2026, 0, 1);

  private launch?: Launch;
  private idCount = 0;

  constructor(readonly system: MemorySystem) {}

  get queues() {
    return this.engine.queues;
  }

  get ledger() {
    return this.engine.ledger;
  }

  kill() {
    this.launch?.kill();
  }

  async relaunch() {
    this.kill();
    this.launch = this.system.launch();
    this.engine = await createEngine(this.launch.services, {
      now: () => this.nowMs,
      createId: () => `id-${++this.idCount}`,
    });
  }

  /** Resolves when the next call of `name` has killed the app. */
  killAtCall(name: CallName, timing: 'before' | 'after') {
    return new Promise<void>((resolve) => {
      this.system.interceptOnce(name, async (_call, proceed) => {
        if (timing === 'after') await proceed();
        this.kill();
        resolve();
      });
    });
  }

  failNextCall(name: CallName, code: ErrorCode, timing: 'before' | 'after' = 'before') {
    this.system.interceptOnce(name, async (_call, proceed) => {
      if (timing === 'after') await proceed();
      throw new PareError(code, `Injected failure of ${name}`);
    });
  }

  /** Returns the function that ends the failures. */
  failEveryCall(name: CallName, code: ErrorCode) {
    return this.system.intercept(name, () => {
      throw new PareError(code, `Injected failure of ${name}`);
    });
  }

  createQueue(assetIds: string[], { compressAgain = false, preset }: QueueOptions = {}) {
    return this.queues.createQueue({
      assetIds,
      compressAgain,
      preset: { ...BUILT_IN_PRESETS.balanced, ...preset },
    });
  }

  async startQueue(assetIds: string[], options: QueueOptions = {}) {
    const { queueId } = await this.createQueue(assetIds, options);
    if (queueId === null) throw new Error('Every asset was left out of the queue');
    await this.queues.startQueue(queueId, { autoSave: options.autoSave ?? true });
    return queueId;
  }

  async runQueue(assetIds: string[], options?: QueueOptions) {
    const queueId = await this.startQueue(assetIds, options);
    await this.queues.waitUntilIdle();
    return queueId;
  }

  async resumeQueue(queueId: string) {
    await this.queues.resumeQueue(queueId);
    await this.queues.waitUntilIdle();
  }

  /** Runs a queue of one asset and resolves with its job. */
  async runJob(assetId: string, options?: QueueOptions) {
    return this.queues.getQueueJobs(await this.runQueue([assetId], options))[0];
  }

  getJobStates(queueId: string) {
    return this.queues.getQueueJobs(queueId).map((job) => job.state);
  }

  async loadReview() {
    await this.ledger.refreshReview();
    return this.ledger.getReview();
  }

  async loadRestoreAlerts() {
    await this.ledger.refreshRestoreAlerts();
    return this.ledger.getRestoreAlerts();
  }

  /** Accepts the losses that the ledger shows now, as the confirm sheet would. */
  deleteOriginals(...jobIds: string[]) {
    return this.ledger.deleteOriginals(
      jobIds.map((jobId) => ({ jobId, acceptedLosses: this.ledger.getEntry(jobId)?.losses ?? [] })),
    );
  }
}

export async function launchApp(options?: MemorySystemOptions) {
  const system = createMemorySystem(options);
  const app = new TestApp(system);
  await app.relaunch();
  onTestFinished(() => app.kill());
  return { app, system, library: system.library };
}

/** An app with one original and its saved copy. */
export async function launchAppWithCopy(asset: AssetOptions = CLIP, options?: MemorySystemOptions) {
  const setup = await launchApp(options);
  const originalId = setup.library.addAsset(asset);
  const job = await setup.app.runJob(originalId);
  return { ...setup, originalId, jobId: job.id, copyId: job.savedAssetId! };
}
