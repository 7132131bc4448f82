import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { drainMicrotasks, FaultInjector } from './fault-injector';
import { Oracle } from './oracle';
import { createFiveItemApp, FaultReport, finishQueues, useFrozenClocks } from './scenario';
import { relaunchApp, restoreConditions, STEP_KINDS, type SequenceContext } from './steps';

const FIRST_SEED = Number(process.env.FAULTS_FIRST_SEED ?? 1);
const SEQUENCE_COUNT = Number(process.env.FAULTS_SEQUENCE_COUNT ?? 2000);
const STEPS_PER_SEQUENCE = 25;

/** One job passes about 80 call boundaries. */
const MAX_BOUNDARIES_BETWEEN_STEPS = [1, 10, 100, 100];
const MAX_BOUNDARIES_BEFORE_FIRST_STEP = 499;

const choiceArbitrary = fc.noBias(fc.nat());
const stepArbitrary = fc.tuple(choiceArbitrary, choiceArbitrary, choiceArbitrary, choiceArbitrary);

useFrozenClocks();

async function runRandomSteps(context: SequenceContext, seed: number, report: FaultReport) {
  for (const choices of fc.sample(stepArbitrary, { seed, numRuns: STEPS_PER_SEQUENCE })) {
    const [kindChoice, stepChoice, choice, boundaryChoice] = choices;
    const { label, steps, needsApp } = STEP_KINDS[kindChoice % STEP_KINDS.length];
    if (context.isLaunched || !needsApp) {
      report.addCount(label);
      context.app.nowMs += 1000;
      // Actions overlap, and are free to reject.
      Promise.resolve(steps[stepChoice % steps.length](context, choice)).catch(() => {});
    }
    const maxBoundaryCount = MAX_BOUNDARIES_BETWEEN_STEPS[boundaryChoice & 3];
    await context.injector.advanceApp((boundaryChoice >>> 2) % maxBoundaryCount);
  }
}

async function recoverAndFinish(context: SequenceContext) {
  if (!context.isLaunched || context.injector.hasFailedRemoval) await relaunchApp(context);
  // The first round can find that an output is missing or that its source has changed.
  await finishQueues(context.app);
  await finishQueues(context.app);
  return true;
}

async function runSequence(seed: number, report: FaultReport) {
  const { app, assetIds } = createFiveItemApp(seed % 2 === 0);
  const injector = new FaultInjector(app.system);
  app.system.intercept('library.requestDeletion', (_call, proceed) =>
    proceed().finally(() => (context.isLibraryFrozen = false)),
  );
  const oracle = new Oracle(app);
  const context = { app, oracle, injector } as SequenceContext;
  await relaunchApp(context);
  await injector.advanceApp(0);
  app.startQueue(assetIds, { autoSave: seed % 3 !== 0 }).catch(() => {});
  await injector.advanceApp(seed % MAX_BOUNDARIES_BEFORE_FIRST_STEP);

  await runRandomSteps(context, seed, report);

  injector.clearFaults();
  await injector.advanceApp(Infinity);
  restoreConditions(context);
  const hasFinished = await Promise.race([recoverAndFinish(context), drainMicrotasks()]);
  if (hasFinished) {
    oracle.checkWorkFiles();
    oracle.checkQueuesFinished();
  } else {
    oracle.recordViolation('queue-stuck', 'an action never resolved');
  }
  oracle.checkCopyCounts();

  app.kill();
  vi.clearAllTimers();
  report.addCount('copies saved', oracle.savedCopies.length);
  report.addCount('originals deleted', oracle.deletedCount);
  report.addRun(`seed ${seed}`, oracle.violations);
}

test('random actions, outside changes, failures and kills break no invariant', async () => {
  const report = new FaultReport();

  for (let seed = FIRST_SEED; seed < FIRST_SEED + SEQUENCE_COUNT; seed += 1) {
    report.addCount('sequences');
    await runSequence(seed, report);
  }

  report.printCounts('Random sequences');
  expect(report.failures.slice(0, 10)).toEqual([]);
  // A suite that never gets as far as a deletion would pass without testing anything.
  expect(report.getCount('originals deleted')).toBeGreaterThanOrEqual(
    Math.floor(SEQUENCE_COUNT / 4),
  );
});
