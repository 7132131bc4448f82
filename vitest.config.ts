import { defineConfig } from 'vitest/config';

const SLOW_TEST_TIMEOUTS = { testTimeout: 300_000, hookTimeout: 300_000 };

export default defineConfig({
  test: {
    // The default leaves a core free, which halves the speed on a two-core machine.
    maxWorkers: '100%',
    projects: [
      {
        test: {
          name: 'unit',
          include: [
            '{packages,bench,scripts}/**/__tests__/**/*.test.ts',
            'test/{stand-ins,in-memory,phone}/**/*.test.ts',
          ],
          testTimeout: 120_000,
        },
      },
      { test: { name: 'faults', include: ['test/faults/**/*.test.ts'], ...SLOW_TEST_TIMEOUTS } },
      {
        test: {
          name: 'real-media',
          include: ['test/real-media/**/*.test.ts', 'dev/**/__tests__/**/*.test.ts'],
          ...SLOW_TEST_TIMEOUTS,
        },
      },
      {
        test: {
          name: 'browser',
          include: ['test/browser/**/*.test.ts'],
          globalSetup: ['test/browser/support/global-setup.ts'],
          expect: { poll: { timeout: 60_000 } },
          // Video playback needs a free core, so these run after the tests that encode.
          sequence: { groupOrder: 1 },
          ...SLOW_TEST_TIMEOUTS,
        },
      },
    ],
  },
});
