import { PareError } from '@pare/contracts';
import { BUILT_IN_PRESETS, createEngine } from '@pare/core';
import { describe, expect, it, onTestFinished } from 'vitest';

import { type AssetOptions, createMemorySystem } from '../stand-ins';

const { balanced, high } = BUILT_IN_PRESETS;

/** What the stand-in encoder makes of its default photo under the Balanced preset. */
const COPY_BYTES = 1_680_000;

async function selectPhotos(getOptions: (index: number) => AssetOptions = () => ({})) {
  const system = createMemorySystem();
  const assetIds = system.library.addAssets(40, (index) => ({
    kind: 'photo',
    ...getOptions(index),
  }));
  const { estimator, libraryIndex, dispose } = await createEngine(system.services);
  onTestFinished(dispose);
  await libraryIndex.load();
  const items = assetIds.map((assetId) => libraryIndex.getItem(assetId)!);
  const controller = new AbortController();
  return {
    system,
    controller,
    calibrate: () => estimator.calibrate(items, balanced, controller.signal),
    estimateBytes: (preset = balanced) => estimator.estimateSelection(items, preset).outputBytes,
  };
}

describe('calibrate', () => {
  it('corrects the estimate of the whole selection from five photos, and leaves no file', async () => {
    const { system, calibrate, estimateBytes } = await selectPhotos();
    system.encoder.sizeFactor = 0.5;
    await calibrate();

    expect(estimateBytes()).toBe(40 * COPY_BYTES * 0.5);
    expect(system.encoder.runs).toHaveLength(5);
    expect(system.disk.listWorkPaths()).toEqual([]);
  });

  it('corrects the photos of two cameras apart', async () => {
    const { calibrate, estimateBytes } = await selectPhotos((index) =>
      index % 2 ? { width: 1600, height: 1200 } : {},
    );
    await calibrate();
    expect(estimateBytes()).toBe(40 * COPY_BYTES);
  });

  it('does not encode a sample twice', async () => {
    const { system, calibrate } = await selectPhotos();
    await calibrate();
    await calibrate();
    expect(system.encoder.runs).toHaveLength(5);
  });

  it('applies to presets with the same photo settings only', async () => {
    const { calibrate, estimateBytes } = await selectPhotos();
    const formulaBytes = estimateBytes(high);
    await calibrate();

    expect(estimateBytes({ ...balanced, maxFps: 30 })).toBe(40 * COPY_BYTES);
    expect(estimateBytes(high)).toBe(formulaBytes);
  });

  it('downloads nothing', async () => {
    const { system, calibrate } = await selectPhotos(() => ({ isCloudOnly: true }));
    await calibrate();
    expect(system.downloads.runs).toEqual([]);
  });

  it('leaves the free-space reserve alone', async () => {
    const { system, calibrate } = await selectPhotos();
    system.disk.setFreeBytes(200_000_000);
    await calibrate();
    expect(system.encoder.runs).toEqual([]);
  });

  it('keeps the formula when the encoder fails', async () => {
    const { system, calibrate, estimateBytes } = await selectPhotos();
    const formulaBytes = estimateBytes();
    system.intercept('encoder.start', () =>
      Promise.reject(new PareError('encode-failed', 'No codec')),
    );
    await calibrate();
    expect(estimateBytes()).toBe(formulaBytes);
  });

  it('stops when it is cancelled', async () => {
    const { system, controller, calibrate } = await selectPhotos();
    system.encoder.hold();
    const calibration = calibrate();
    await system.encoder.waitForRun();
    controller.abort();
    await calibration;
    expect(system.encoder.runs).toHaveLength(1);
  });
});
