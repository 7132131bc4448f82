import { expect, it } from 'vitest';

import { createVideoReport } from '../quality-report';

/** One sample a second. */
const createReport = (scores: number[]) =>
  createVideoReport(scores.map((score, timeSec) => ({ timeSec, score })));

const repeatScore = (score: number, count: number) => Array(count).fill(score);
const GOOD = repeatScore(92, 10);

it('puts the weakest moment on a brief dip', () => {
  expect(createReport([...GOOD, 70, ...GOOD]).weakestTimeSec).toBeCloseTo(10);
});

it('prefers the middle of five poor seconds to one worse frame', () => {
  const report = createReport([...GOOD, 60, ...GOOD, ...repeatScore(75, 5), ...GOOD]);
  expect(report.weakestTimeSec).toBeCloseTo(23);
});

it('puts the weakest moment of an even copy at its start', () => {
  expect(createReport(GOOD).weakestTimeSec).toBe(0);
});

it.each([
  ['a low mean', repeatScore(68, 20)],
  ['five poor seconds', [...GOOD, ...repeatScore(55, 5), ...GOOD]],
  ['one ruined frame', [...GOOD, 20, ...GOOD]],
])('flags %s', (_, scores) => {
  expect(createReport(scores).isLowQuality).toBe(true);
});

it.each([
  ['the usual spread around the lowest Auto target', [70, 72, 75, 80, 88, 90, 86, 84, 88, 87]],
  ['one soft frame', [...GOOD, 55, ...GOOD]],
])('does not flag %s', (_, scores) => {
  expect(createReport(scores).isLowQuality).toBe(false);
});
