/** Keeps a task that is requested continuously to a fifth of the time. */
const DELAY_PER_RUN_TIME = 4;

interface Throttle {
  /** Schedules one run, unless one is scheduled already. */
  schedule(): void;
  /** Runs the task now, or after the run in progress. Replaces a scheduled run. */
  runNow(): Promise<void>;
  /** Runs a scheduled task now, and resolves when no run is in progress. */
  flush(): Promise<void>;
  dispose(): void;
}

/** Runs `task`, which must not reject, one run at a time. A slower task runs less often. */
export function createThrottle(task: () => Promise<void> | void, minDelayMs: number): Throttle {
  let timerId: ReturnType<typeof setTimeout> | undefined;
  let latestRun = Promise.resolve();
  let nextRunMs = 0;
  let isScheduled = false;
  let isQueued = false;
  let isRunning = false;
  let isDisposed = false;

  function startTimer(): void {
    if (!isScheduled || isRunning || isDisposed) return;
    timerId = setTimeout(runNow, Math.max(minDelayMs, nextRunMs - performance.now()));
  }

  async function runTask(): Promise<void> {
    isQueued = false;
    if (isDisposed) return;
    isRunning = true;
    const startMs = performance.now();
    await task();
    const endMs = performance.now();
    nextRunMs = endMs + (endMs - startMs) * DELAY_PER_RUN_TIME;
    isRunning = false;
    startTimer();
  }

  function runNow(): Promise<void> {
    clearTimeout(timerId);
    isScheduled = false;
    if (!isQueued) {
      isQueued = true;
      latestRun = latestRun.then(runTask);
    }
    return latestRun;
  }

  return {
    schedule() {
      if (isScheduled || isQueued) return;
      isScheduled = true;
      startTimer();
    },
    runNow,
    flush: () => (isScheduled ? runNow() : latestRun),
    dispose() {
      isDisposed = true;
      clearTimeout(timerId);
    },
  };
}
