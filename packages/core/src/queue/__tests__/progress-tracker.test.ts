import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { ProgressTracker } from '../progress-tracker';
import { QueueModel } from '../queue-model';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function startTracking() {
  const jobs = [
    { id: 'a', state: 'encoding', sourceBytes: 100, outputBytes: null },
    { id: 'b', state: 'queued', sourceBytes: 300, outputBytes: null },
  ];
  const model = new QueueModel({ id: 'queue', state: 'running' });
  model.setJobRecords(jobs.map((job) => ({ job })));
  const onChange = vi.fn();
  const tracker = new ProgressTracker(Date.now, onChange);
  tracker.startPhase(jobs[0]);
  return { tracker, model, onChange };
}

test('a thousand progress events in a second notify ten times', () => {
  const { tracker, onChange } = startTracking();
  for (let step = 1; step <= 1000; step += 1) {
    tracker.reportProgress(step / 1000);
    vi.advanceTimersByTime(1);
  }
  expect(onChange).toHaveBeenCalledTimes(10);
});

test('progress and time left are weighted by source bytes', () => {
  const { tracker, model } = startTracking();
  expect(tracker.getSummary(model)).toMatchObject({ progress: 0, remainingSec: null });

  vi.advanceTimersByTime(900);
  tracker.reportProgress(0.5);
  vi.advanceTimersByTime(100);

  expect(tracker.getSummary(model)).toMatchObject({ progress: 0.125, remainingSec: 7 });
});

test('the summary is the same object until a value changes', () => {
  const { tracker, model } = startTracking();
  const summary = tracker.getSummary(model);
  tracker.reportProgress(0.5);
  expect(tracker.getSummary(model)).toBe(summary);
});
