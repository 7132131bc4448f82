import { expect, test } from 'vitest';

import { canAutoSave, getCompareClipStartSec } from '../job-rules';

const ENCODED_JOB = { state: 'encoded', sourceBytes: 1000, outputBytes: 400, error: null };

test.each([
  ['saves exactly 10%', true, { outputBytes: 900 }],
  ['saves just under 10%', false, { outputBytes: 901 }],
  ['scored low', false, { report: { quality: { isLowQuality: true } } }],
  ['could not be saved before', false, { error: 'save-failed' }],
])('for a copy that %s, canAutoSave is %s', (_description, expected, changes) => {
  expect(canAutoSave({ ...ENCODED_JOB, ...changes })).toBe(expected);
});

test.each([
  { weakestTimeSec: 30, durationSec: 60, expected: 27.5 },
  { weakestTimeSec: 1, durationSec: 60, expected: 0 },
  { weakestTimeSec: 59, durationSec: 60, expected: 55 },
  { weakestTimeSec: 3, durationSec: 4, expected: 0 },
  { weakestTimeSec: null, durationSec: null, expected: 0 },
])(
  'the clip around $weakestTimeSec s of $durationSec s starts at $expected s',
  ({ weakestTimeSec, durationSec, expected }) => {
    const report = { quality: { weakestTimeSec }, output: { durationSec } };
    expect(getCompareClipStartSec(report)).toBe(expected);
  },
);
