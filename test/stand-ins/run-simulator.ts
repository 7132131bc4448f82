import { createEmitter, type ErrorCode, PareError, type RunProgress } from '@pare/contracts';
import type { Disk } from './disk';
import { type MemoryFile, truncateMemoryFile } from './media/memory-file';

interface Run<Request> {
  request: Request;
  /** Of the source. */
  contentId: number;
  status: 'running' | 'completed' | 'rejected' | 'killed';
}

const PARTIAL_PROGRESS_STEPS = [0.25, 0.5, 0.75];

/** Writes a work file in steps, as an encoder or a download does. */
export class RunSimulator<Request extends { runId: string }> {
  readonly progressEvents = createEmitter<RunProgress>();
  /** Every run so far, across launches. */
  readonly runs: Run<Request>[] = [];

  private readonly rejectors = new Map<Run<Request>, (error: unknown) => void>();
  private holdBarrier: Promise<void> | null = null;
  private resolveHoldBarrier = () => {};

  /** With a `stepDelayMs` of 0, a run waits on microtasks only. */
  constructor(
    private readonly disk: Disk,
    public stepDelayMs = 0,
  ) {}

  /** Suspends every run at its next step, a new one at 25%, until `release`. */
  hold(): void {
    this.holdBarrier ??= new Promise((resolve) => (this.resolveHoldBarrier = resolve));
  }

  release(): void {
    this.holdBarrier = null;
    this.resolveHoldBarrier();
  }

  /** Resolves with the run in progress, or else with the next one to start. */
  async waitForRun(): Promise<Run<Request>> {
    const [activeRun] = this.rejectors.keys();
    if (activeRun) return activeRun;
    return new Promise((resolve) => {
      const unsubscribe = this.progressEvents.subscribe(() => {
        unsubscribe();
        resolve(this.runs[this.runs.length - 1]);
      });
    });
  }

  /** Rejects the runs in progress, or only the one with `runId`. */
  rejectRuns(code: ErrorCode, runId?: string): void {
    for (const [run, reject] of this.rejectors) {
      if (runId === undefined || run.request.runId === runId) {
        reject(new PareError(code, `The run ended with ${code}`));
      }
    }
  }

  /** The run never settles, and its partial file stays. */
  killRun(request: unknown): void {
    for (const run of this.rejectors.keys()) {
      if (run.request === request) this.endRun(run, 'killed');
    }
  }

  startRun(request: Request, contentId: number, workPath: string, file: MemoryFile): Promise<void> {
    this.disk.removeWorkFile(workPath);
    const run: Run<Request> = { request, contentId, status: 'running' };
    this.runs.push(run);
    return new Promise((resolve, reject) => {
      const rejectRun = (error: unknown) => {
        this.endRun(run, 'rejected');
        this.disk.removeWorkFile(workPath);
        reject(error);
      };
      this.rejectors.set(run, rejectRun);
      this.writeInSteps(run, workPath, file).then(() => {
        if (run.status === 'completed') resolve();
      }, rejectRun);
    });
  }

  private async writeInSteps(run: Run<Request>, workPath: string, file: MemoryFile): Promise<void> {
    const { runId } = run.request;
    for (const progress of PARTIAL_PROGRESS_STEPS) {
      this.disk.writeWorkFile(workPath, truncateMemoryFile(file, Math.floor(file.size * progress)));
      this.progressEvents.emit({ runId, progress });
      if (this.stepDelayMs > 0)
        await new Promise((resolve) => setTimeout(resolve, this.stepDelayMs));
      await this.holdBarrier;
      if (run.status !== 'running') return;
    }
    this.disk.writeWorkFile(workPath, file);
    this.endRun(run, 'completed');
    this.progressEvents.emit({ runId, progress: 1 });
  }

  private endRun(run: Run<Request>, status: Run<Request>['status']): void {
    run.status = status;
    this.rejectors.delete(run);
  }
}
