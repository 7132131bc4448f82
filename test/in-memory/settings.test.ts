import { BUILT_IN_PRESETS } from '@pare/core';
import { describe, expect, test, vi } from 'vitest';

import { CLIP, launchApp } from './test-app';

async function loadLogEntries(app) {
  app.engine.log.getEntries();
  await app.engine.dispose();
  return app.engine.log.getEntries();
}

describe('presets', () => {
  test("the user's default survives a relaunch", async () => {
    const { app } = await launchApp();
    const preset = await app.engine.settings.savePreset('Holiday', BUILT_IN_PRESETS.small);
    await app.engine.settings.setDefaultPreset(preset.id);

    await app.relaunch();

    expect(app.engine.settings.getDefaultPreset()).toEqual({ ...preset, builtIn: false });
  });

  test('saving under an existing name replaces that preset', async () => {
    const { settings } = (await launchApp()).app.engine;
    const { id } = await settings.savePreset('Holiday', BUILT_IN_PRESETS.small);

    await settings.savePreset(' Holiday ', BUILT_IN_PRESETS.high);

    expect(settings.getPresets().filter((preset) => !preset.builtIn)).toMatchObject([
      { id, targetValue: 65 },
    ]);
  });

  test('deleting the default makes Balanced the default', async () => {
    const { settings } = (await launchApp()).app.engine;
    const { id } = await settings.savePreset('Holiday', BUILT_IN_PRESETS.small);
    await settings.setDefaultPreset(id);

    await settings.deletePreset(id);

    expect(settings.getSettings().defaultPresetId).toBe('balanced');
  });

  test('follow what the device can encode', async () => {
    const { app } = await launchApp({ capabilities: { videoCodecs: ['h264'] } });

    expect(app.engine.settings.getDefaultPreset().videoCodec).toBe('h264');
  });

  test('a change that cannot be stored rejects and does not apply', async () => {
    const { app } = await launchApp();
    app.failEveryCall('store.set', 'not-enough-space');

    await expect(app.engine.settings.setDefaultPreset('small')).rejects.toThrow();
    expect(app.engine.settings.getDefaultPreset().id).toBe('balanced');
  });
});

describe('the diagnostics log', () => {
  test('keeps the newest 300 entries in order across launches', async () => {
    const { app, system } = await launchApp();
    for (let index = 0; index < 400; index += 1) {
      app.engine.log.recordEvent('test-event', { index });
      if (index % 200 === 199) {
        await app.engine.dispose();
        await app.relaunch();
      }
    }

    const indexes = (await loadLogEntries(app)).map((entry) => entry.fields.index);

    expect(indexes).toEqual(Array.from({ length: 300 }, (_, index) => index + 100));
    expect(await system.services.store.listKeys('log/')).toHaveLength(300);
  });

  test("holds an error's code and not its message, which may name a file", async () => {
    const { app, system, library } = await launchApp();
    system.intercept('encoder.start', () => Promise.reject(new Error('Cannot read Wedding.mov')));
    await app.runJob(library.addAsset({ ...CLIP, fileName: 'Wedding.mov' }));

    const text = JSON.stringify(await loadLogEntries(app));

    expect(text).toContain('job-failed');
    expect(text).not.toContain('Wedding');
  });

  test('is cleared by opting out, and stays empty', async () => {
    const { app, library } = await launchApp();
    await app.runJob(library.addAsset(CLIP));

    await app.engine.settings.setDiagnosticsEnabled(false);
    await app.relaunch();
    await app.runJob(library.addAsset(CLIP));

    expect(await loadLogEntries(app)).toEqual([]);
  });
});

test('dispose ends the run and leaves no file or timer', async ({ onTestFinished }) => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const { app, system, library } = await launchApp();
  system.encoder.hold();
  await app.startQueue(library.addAssets(2, CLIP));
  await system.encoder.waitForRun();

  await app.engine.dispose();

  expect(system.encoder.runs).toMatchObject([{ status: 'rejected' }]);
  expect(system.disk.listWorkPaths()).toEqual([]);
  expect(vi.getTimerCount()).toBe(0);
});
