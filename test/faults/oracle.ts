import type { Job, Loss } from '@pare/contracts';

import { createCopyToken } from '../../packages/core/src/saving/copy-file-name';
import type { TestApp } from '../in-memory/test-app';
import type { MemoryAsset } from '../stand-ins';

export const INVARIANTS = {
  'original-lost': 'no original is gone without a present, verified copy and a confirmation',
  'duplicate-copy': 'no source has two copies unless the user asked again',
  'encoded-again': 'a saved job is never encoded again',
  'orphan-file': 'no orphan file remains',
  'queue-stuck': 'the queue can still finish',
};

export interface Violation {
  invariant: keyof typeof INVARIANTS;
  detail: string;
}

/** The version of an asset that a file shows. */
interface SourceVersion {
  source: MemoryAsset;
  editCount: number;
}

interface SavedCopy extends SourceVersion {
  copy: MemoryAsset;
  outputBytes: number;
}

/**
 * Judges the app by what really happens to the phone, not by the app's own records. Create it after
 * all other interceptors, so that it sees exactly the calls that take effect.
 */
export class Oracle {
  readonly violations: Violation[] = [];
  readonly savedCopies: SavedCopy[] = [];
  deletedCount = 0;

  private readonly versionsByFile = new Map<string, SourceVersion>();
  private readonly repeatCountBySourceId = new Map<string, number>();
  private readonly acceptedLossesByJobId = new Map<string, readonly Loss[]>();
  private readonly unrecordedCopies = new Set<MemoryAsset>();

  constructor(private readonly app: TestApp) {
    const { intercept, library, disk } = app.system;

    intercept('library.open', async ({ args: [request] }, proceed) => {
      const source = library.findVisibleAsset(request.assetId);
      const version = { source, editCount: source?.editCount };
      const opened = await proceed();
      this.versionsByFile.set(opened.uri, version);
      return opened;
    });
    intercept('encoder.start', ({ args: [request] }, proceed) => {
      this.versionsByFile.set(request.outputPath, this.versionsByFile.get(request.sourceUri));
      this.checkEncodingJobs();
      return proceed();
    });
    intercept('library.saveAsset', ({ args: [request] }, proceed) => {
      const outputBytes = disk.workFiles.get(request.workPath)?.size;
      const assetsBefore = new Set(library.listAssets());
      // The stand-in stores the asset before it first yields, so no kill can come between.
      const result = proceed();
      const copy = library.listAssets().find((asset) => !assetsBefore.has(asset));
      const version = this.versionsByFile.get(request.workPath);
      if (copy) this.savedCopies.push({ ...version, copy, outputBytes });
      return result;
    });
    intercept('library.requestDeletion', ({ args: [assetIds] }, proceed) => {
      for (const assetId of assetIds) {
        const original = library.findVisibleAsset(assetId);
        if (original && library.deletionAnswer === 'confirmed')
          this.checkDeletion(original, assetIds);
      }
      return proceed();
    });
  }

  /** The user has chosen "Compress again", or has given up on a save whose result is unknown. */
  recordRepeatRequest(assetId: string) {
    this.repeatCountBySourceId.set(assetId, (this.repeatCountBySourceId.get(assetId) ?? 0) + 1);
  }

  recordConfirmation(jobIds: string[]) {
    this.acceptedLossesByJobId.clear();
    for (const jobId of jobIds) {
      this.acceptedLossesByJobId.set(jobId, this.app.ledger.getEntry(jobId)?.losses ?? []);
    }
  }

  /** No app can see into the trash, so a copy trashed before it is recorded may be remade. */
  recordTrashing(asset: MemoryAsset) {
    const isRecorded = [...this.app.system.store.entries].some(
      ([key, text]) => key.startsWith('ledger/') && text.includes(`"${asset.id}"`),
    );
    if (asset.isSavedByApp && !isRecorded) this.unrecordedCopies.add(asset);
  }

  checkCopyCounts() {
    const copies = this.listDetectableCopies();
    for (const source of new Set(copies.map((saved) => saved.source))) {
      const copyCount = copies.filter((saved) => saved.source === source).length;
      if (copyCount > 1 + (this.repeatCountBySourceId.get(source.id) ?? 0)) {
        this.recordViolation('duplicate-copy', `${source.id} has ${copyCount} copies`);
      }
    }
  }

  /** For an idle app. */
  checkWorkFiles() {
    const outputPaths = this.listJobs().map((job) => job.tempOutputPath);
    for (const workPath of this.app.system.disk.listWorkPaths()) {
      if (!outputPaths.includes(workPath)) this.recordViolation('orphan-file', workPath);
    }
  }

  /** For when all faults have ended, and the user has resumed, retried and saved everything. */
  checkQueuesFinished() {
    for (const { id, state } of this.app.queues.getQueues()) {
      if (state !== 'finished') this.recordViolation('queue-stuck', `queue ${id} is ${state}`);
    }
    for (const { id, state, error } of this.listJobs()) {
      const isFinal = ['saved', 'discarded', 'cancelled', 'skipped'].includes(state);
      if (!isFinal && error !== 'asset-missing') {
        this.recordViolation('queue-stuck', `job ${id} is ${state} with error ${error}`);
      }
    }
  }

  listJobs(): Job[] {
    const { queues } = this.app;
    return queues.getQueues().flatMap((queue) => queues.getQueueJobs(queue.id));
  }

  recordViolation(invariant: Violation['invariant'], detail: string) {
    this.violations.push({ invariant, detail });
  }

  private listDetectableCopies() {
    return this.savedCopies.filter(({ copy }) => !this.unrecordedCopies.has(copy));
  }

  private checkEncodingJobs() {
    for (const job of this.listJobs().filter(({ state }) => state === 'encoding')) {
      const token = createCopyToken(job.sourceAssetId, job.id);
      if (this.listDetectableCopies().some(({ copy }) => copy.fileName.includes(token))) {
        this.recordViolation('encoded-again', `job ${job.id}`);
      }
    }
  }

  private listLosses(original: MemoryAsset, copy: MemoryAsset) {
    const albums = [...this.app.system.library.albums.values()];
    const losses: Loss[] = [];
    if (original.kind === 'live') losses.push('motion');
    if (original.editCount > 0) losses.push('edit-history');
    if (original.isFavorite && !copy.isFavorite) losses.push('favorite');
    if (albums.some(({ assetIds }) => assetIds.has(original.id) && !assetIds.has(copy.id))) {
      losses.push('albums');
    }
    return losses;
  }

  /** The confirmation included this pair and named all that the copy really lacks. */
  private isDeletionConfirmed(original: MemoryAsset, copy: MemoryAsset) {
    return [...this.acceptedLossesByJobId].some(([jobId, acceptedLosses]) => {
      const entry = this.app.ledger.getEntry(jobId);
      return (
        entry?.original.assetId === original.id &&
        entry.copy.assetId === copy.id &&
        entry.readBack === 'verified' &&
        this.listLosses(original, copy).every((loss) => acceptedLosses.includes(loss))
      );
    });
  }

  private checkDeletion(original: MemoryAsset, requestedIds: string[]) {
    this.deletedCount += 1;
    const hasValidCopy = this.savedCopies.some(
      ({ source, editCount, copy, outputBytes }) =>
        source === original &&
        editCount === original.editCount &&
        this.isDeletionConfirmed(original, copy) &&
        !copy.isTrashed &&
        !requestedIds.includes(copy.id) &&
        copy.editCount === 0 &&
        copy.bytes === outputBytes &&
        (original.location === null || copy.location !== null),
    );
    if (!hasValidCopy) this.recordViolation('original-lost', original.id);
  }
}
