import {
  type AssetSnapshot,
  type Estimator,
  type Job,
  type LibraryItem,
  PareError,
  type PipelineSource,
  type PlannedWork,
  type Preset,
  type RunContext,
  throwIfCancelled,
  type VerifiedOutput,
} from '@pare/contracts';
import { toEpochMs } from '@pare/formats';

import type { EngineContext } from '../engine/context';
import { removeWorkFile } from '../engine/work-files';
import { toWritableAttributes } from '../ledger';
import { assertFreeSpace } from './free-space';
import { getCompareClipStartSec } from './job-rules';
import type { ProgressTracker } from './progress-tracker';
import type { QueueRegistry } from './queue-registry';
import type { JobRecord } from './records';

export interface RunDependencies {
  registry: QueueRegistry;
  estimator: Estimator;
  progress: ProgressTracker;
}

/** For the estimator, which reads neither of the two dates. */
function toLibraryItem({ details, thumbnailUri, fingerprint }: AssetSnapshot): LibraryItem {
  const { id, kind } = details;
  const { width, height, durationMs } = fingerprint;
  const durationSec = durationMs === null ? null : durationMs / 1000;
  const dates = { displayDateMs: 0, modifiedAtMs: 0 };
  const asset = { id, kind, width, height, durationSec, thumbnailUri, ...dates };
  return { asset, details, inspection: null };
}

/** One attempt to take a job from its source to a verified output. */
export class JobRun {
  readonly controller = new AbortController();

  constructor(
    private readonly context: EngineContext,
    private readonly dependencies: RunDependencies,
    readonly jobId: string,
    private readonly preset: Preset,
  ) {}

  /** Once aborted, it does not change the job, leaves no file and rejects with `cancelled`. */
  async execute(): Promise<void> {
    const snapshot = await this.lookUpSource();
    const { id, kind, bytes, isCloudOnly } = snapshot.details;
    await this.enterPhase({
      state: isCloudOnly ? 'fetching' : 'encoding',
      mediaKind: kind,
      sourceBytes: bytes,
      sourceIsCloudOnly: isCloudOnly,
      sourceFingerprint: snapshot.fingerprint,
    });
    if (isCloudOnly) await this.assertCanDownload(snapshot);

    const source = await this.context.openAsset(id, { allowDownload: true, ...this.getControls() });
    try {
      if (isCloudOnly) await this.enterPhase({ state: 'encoding' });
      await this.encodeSource({ uri: source.uri, snapshot });
    } finally {
      await source.close();
    }
  }

  private async lookUpSource(): Promise<AssetSnapshot> {
    const { job } = this.dependencies.registry.getJobRecord(this.jobId);
    const [lookup] = await this.context.services.library.lookUpAssets([job.sourceAssetId]);
    if (lookup.presence === 'present') return lookup.snapshot;
    const code = lookup.presence === 'missing' ? 'asset-missing' : 'access-denied';
    throw new PareError(code, `The source's presence is ${lookup.presence}`);
  }

  private async assertCanDownload(snapshot: AssetSnapshot): Promise<void> {
    if (!this.context.system.getStatus().isOnline) {
      throw new PareError('needs-internet', 'The source is cloud-only and the device is offline');
    }
    const estimate = this.dependencies.estimator.estimateItem(toLibraryItem(snapshot), this.preset);
    this.updateJob({ estimatedOutputBytes: estimate.outputBytes });
    await assertFreeSpace(this.context.system, estimate.outputBytes ?? 0, snapshot.details.bytes);
  }

  private async encodeSource(source: PipelineSource): Promise<void> {
    const { pipeline, system, createId } = this.context;
    const planOutcome = await pipeline.planWork(source, this.preset);
    if (planOutcome.status === 'skipped') {
      this.updateJob({ state: 'skipped', skipReason: planOutcome.reason });
      return;
    }
    const { work } = planOutcome;
    const info = work.plan.source;
    this.updateJob({
      estimatedOutputBytes: work.estimatedOutputBytes,
      isHdr: info.hdrTransfer !== null,
      hasGainMap: info.type === 'image' && info.hasGainMap,
    });
    await assertFreeSpace(system, work.estimatedOutputBytes);

    const outcome = await pipeline.encodeWork(work, { runId: createId(), ...this.getControls() });
    if (outcome.status === 'verified') return this.acceptOutput(work, outcome.output);

    const { mismatches } = outcome;
    this.updateJob({
      mismatchedProperties: [...new Set(mismatches.map(({ property }) => property))],
    });
    const details = mismatches.map(({ property, detail }) => `${property}: ${detail}`);
    throw new PareError('verification-failed', details.join('; '));
  }

  private async acceptOutput({ source, plan }: PlannedWork, output: VerifiedOutput): Promise<void> {
    const { workPath, bytes, report, digest } = output;
    if (this.controller.signal.aborted) await removeWorkFile(this.context, workPath);

    const { capturedAt, location } = plan.metadata;
    const attributes = toWritableAttributes(source.snapshot.attributes, {
      capturedAtMs: capturedAt === null ? null : toEpochMs(capturedAt),
      location,
    });
    this.updateJob(
      {
        state: 'encoded',
        tempOutputPath: workPath,
        outputBytes: bytes,
        report,
        mismatchedProperties: [],
        compareClipStartSec: getCompareClipStartSec(report),
      },
      { output: { digest, attributes } },
    );
    this.dependencies.progress.recordEncodedJob();
  }

  /** The state is stored before the work begins, so that a crash is counted against this job. */
  private async enterPhase(changes: Partial<Job>): Promise<void> {
    const { registry, progress } = this.dependencies;
    this.updateJob(changes);
    progress.startPhase(registry.getJobRecord(this.jobId).job);
    await this.context.writes.tryFlush();
  }

  private updateJob(changes: Partial<Job>, recordChanges?: Partial<JobRecord>): void {
    throwIfCancelled(this.controller.signal);
    this.dependencies.registry.updateJob(this.jobId, changes, recordChanges);
  }

  private getControls(): Omit<RunContext, 'runId'> {
    return {
      signal: this.controller.signal,
      onProgress: (progress) => this.dependencies.progress.reportProgress(progress),
    };
  }
}
