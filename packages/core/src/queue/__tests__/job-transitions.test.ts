import { JOB_STATES } from '@pare/contracts';
import { expect, test } from 'vitest';

import { canTransition } from '../job-transitions';

test('saved is final', () => {
  expect(JOB_STATES.filter((state) => canTransition('saved', state))).toEqual([]);
});

test('only a verified output can be saved, and only by way of saving', () => {
  expect(JOB_STATES.filter((state) => canTransition(state, 'saving'))).toEqual(['encoded']);
  expect(JOB_STATES.filter((state) => canTransition(state, 'saved'))).toEqual(['saving']);
});

test('every state can be reached from queued', () => {
  const reachedStates = new Set(['queued']);
  for (const from of reachedStates) {
    JOB_STATES.filter((to) => canTransition(from, to)).forEach((to) => reachedStates.add(to));
  }
  expect(reachedStates).toEqual(new Set(JOB_STATES));
});
