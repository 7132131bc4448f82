import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createThrottle } from '../throttle';

function createTask(durationMs: number) {
  return vi.fn(() => new Promise<void>((resolve) => setTimeout(resolve, durationMs)));
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

it('keeps a continuously scheduled task to a fifth of the time', async () => {
  const task = createTask(1000);
  const throttle = createThrottle(task, 100);
  setInterval(throttle.schedule, 50);

  await vi.advanceTimersByTimeAsync(50_000);

  expect(task).toHaveBeenCalledTimes(10);
});

it('answers every request made during a run with one further run', async () => {
  const task = createTask(1000);
  const throttle = createThrottle(task, 100);
  void throttle.runNow();
  await vi.advanceTimersByTimeAsync(500);

  void throttle.runNow();
  void throttle.runNow();
  throttle.schedule();
  await vi.runAllTimersAsync();

  expect(task).toHaveBeenCalledTimes(2);
});

it('drops a scheduled run when it is disposed', async () => {
  const task = createTask(0);
  const throttle = createThrottle(task, 100);
  throttle.schedule();

  throttle.dispose();
  await vi.runAllTimersAsync();

  expect(task).not.toHaveBeenCalled();
});
