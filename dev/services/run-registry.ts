import { rm } from 'node:fs/promises';
import { PareError } from '@pare/contracts';

interface RunOptions {
  runId?: string;
  /** Removed when the run fails or is cancelled, but not when it is terminated. */
  outputPath?: string;
}

interface ActiveRun {
  runId: string | undefined;
  controller: AbortController;
  completion: Promise<unknown>;
}

/** Tracks long operations. `cancel` and `terminateAll` resolve once the runs have ended. */
export interface RunRegistry {
  start<Result>(
    options: RunOptions,
    task: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result>;
  cancel(runId: string): Promise<void>;
  terminateAll(): Promise<void>;
}

type AbortReason = 'cancelled' | 'terminated';

async function abortRuns(runs: ActiveRun[], reason: AbortReason): Promise<void> {
  runs.forEach((run) => run.controller.abort(reason));
  await Promise.allSettled(runs.map((run) => run.completion));
}

async function runTask<Result>(
  task: (signal: AbortSignal) => Promise<Result>,
  signal: AbortSignal,
  outputPath: string | undefined,
): Promise<Result> {
  try {
    const result = await task(signal);
    signal.throwIfAborted();
    return result;
  } catch (error) {
    if (outputPath && signal.reason !== 'terminated') {
      await rm(outputPath, { force: true });
    }
    throw signal.aborted ? new PareError('cancelled', `The run was ${signal.reason}`) : error;
  }
}

export function createRunRegistry(): RunRegistry {
  const activeRuns = new Set<ActiveRun>();
  return {
    start({ runId, outputPath }, task) {
      const controller = new AbortController();
      const run = { runId, controller, completion: runTask(task, controller.signal, outputPath) };
      activeRuns.add(run);
      return run.completion.finally(() => activeRuns.delete(run));
    },
    cancel: (runId) =>
      abortRuns(
        [...activeRuns].filter((run) => run.runId === runId),
        'cancelled',
      ),
    terminateAll: () => abortRuns([...activeRuns], 'terminated'),
  };
}
