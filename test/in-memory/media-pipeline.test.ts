import { PareError, type Preset } from '@pare/contracts';
import { applyPresetChange, BUILT_IN_PRESETS, createMediaPipeline } from '@pare/core';
import { beforeEach, describe, expect, it } from 'vitest';

import { type AssetOptions, createMemorySystem } from '../stand-ins';

const LOCATION = { latitude: -33.86, longitude: -70.65, altitudeMeters: null };

let system: ReturnType<typeof createMemorySystem>;
let controller: AbortController;
let progressValues: number[];

beforeEach(() => {
  system = createMemorySystem();
  controller = new AbortController();
  progressValues = [];
});

async function encodeAsset(options: AssetOptions = {}, change: Partial<Preset> = {}) {
  const { services } = system;
  const assetId = system.library.addAsset(options);
  const [{ snapshot }] = await services.library.lookUpAssets([assetId]);
  const { uri } = await services.library.open({
    runId: 'open',
    assetId,
    downloadStem: 'source',
    allowDownload: false,
  });
  const pipeline = createMediaPipeline(services, system.encoder.capabilities);
  const { work } = await pipeline.planWork(
    { uri, snapshot },
    applyPresetChange(BUILT_IN_PRESETS.balanced, change),
  );
  const onProgress = (progress: number) => progressValues.push(progress);
  return pipeline.encodeWork(work, { runId: 'run', signal: controller.signal, onProgress });
}

const listPlans = () => system.encoder.runs.map((run) => run.request.plan);

function setSizeFactors(...sizeFactors: number[]) {
  system.intercept('encoder.start', (_call, proceed) => {
    system.encoder.sizeFactor = sizeFactors.shift()!;
    return proceed();
  });
}

describe('a video size target', () => {
  it('takes one run when the output is within 5%', async () => {
    system.encoder.sizeFactor = 1.04;
    await encodeAsset();
    expect(listPlans()).toHaveLength(1);
  });

  it('is met by a second run at a corrected bitrate, whose file alone remains', async () => {
    system.encoder.sizeFactor = 1.3;
    const { output } = await encodeAsset();
    expect(output.bytes / 40_000_000).toBeCloseTo(1, 1);
    expect(output.report.missedTargetBytes).toBeNull();
    expect(system.disk.listWorkPaths()).toEqual([output.workPath]);
  });

  it('keeps the first run if the second is further off', async () => {
    setSizeFactors(1.1, 2);
    const { output } = await encodeAsset();
    expect(output.bytes / 40_000_000).toBeCloseTo(1.1);
    expect(output.report.missedTargetBytes).toBe(40_000_000);
  });

  it.each([
    ['a preset', {}, 1],
    ['the user', { targetValue: 40 }, 2],
  ])('set by %s decides whether an undershoot is corrected', async (_title, change, runCount) => {
    system.encoder.sizeFactor = 0.7;
    await encodeAsset({}, change);
    expect(listPlans()).toHaveLength(runCount);
  });

  it('is never corrected to a bitrate above that of the source', async () => {
    system.encoder.sizeFactor = 0.1;
    await encodeAsset({}, { targetValue: 40 });
    const [, corrected] = listPlans();
    expect(corrected.videoBitsPerSec).toBe(Math.floor(corrected.source.videoBitsPerSec));
  });

  it('gets no second run at the bitrate floor, and shows the miss', async () => {
    const { output } = await encodeAsset({}, { targetMode: 'mb', targetValue: 1 });
    expect(listPlans()).toMatchObject([{ videoBitsPerSec: 300_000 }]);
    expect(output.report.missedTargetBytes).toBe(1_000_000);
  });
});

// The stand-in turns its 4 MB photo into 2.4 MB of HEIC times the quality.
describe('a photo size target', () => {
  it.each([
    ['keeps the quality ceiling when it fits', 2, 0.7],
    ['lowers the quality to the highest step that fits', 1, 0.4],
    ['stops at quality 0.1', 0.1, 0.1],
  ])('%s', async (_title, targetValue, quality) => {
    const { output } = await encodeAsset({ kind: 'photo' }, { targetMode: 'mb', targetValue });
    expect(output.bytes / 2_400_000).toBeCloseTo(quality);
    expect(system.disk.listWorkPaths()).toEqual([output.workPath]);
  });

  it('is shown as missed when quality 0.1 does not fit', async () => {
    const { output } = await encodeAsset({ kind: 'photo' }, { targetMode: 'mb', targetValue: 0.1 });
    expect(output.report.missedTargetBytes).toBe(100_000);
  });

  it("is a percentage of a Live Photo's still", async () => {
    const { output } = await encodeAsset({ kind: 'live', bytes: 4_000_000 }, { targetValue: 25 });
    expect(output.bytes).toBeLessThanOrEqual(1_000_000);
  });
});

describe('the report', () => {
  it('lists what was kept and what was changed', async () => {
    const { output } = await encodeAsset(
      { location: LOCATION, framesPerSec: 60 },
      { maxFps: 30, audioKbps: 64 },
    );
    expect(output.report.kept).toEqual(
      expect.arrayContaining(['date', 'location', 'duration', 'dimensions']),
    );
    expect(output.report.changed).toEqual([
      { property: 'format', from: 'H.264', to: 'HEVC' },
      { property: 'frame-rate', from: '60 fps', to: '30 fps' },
      { property: 'sound', from: 'AAC 128 kbps', to: 'AAC 64 kbps' },
    ]);
  });

  it('names a hidden location as a loss, never as kept', async () => {
    system.intercept('library.lookUpAssets', async (_call, proceed) => {
      const lookups = await proceed();
      lookups[0].snapshot.attributes.location = 'unknown';
      return lookups;
    });
    const { output } = await encodeAsset({ kind: 'photo', location: LOCATION });
    expect(output.report.kept).not.toContain('location');
    expect(output.report.losses).toEqual(['location-unknown']);
  });

  it('flags an output that is no smaller than its source', async () => {
    system.encoder.outputFraction = 1;
    const { output } = await encodeAsset({ kind: 'photo' });
    expect(output.report).toMatchObject({ noSaving: true, losses: ['no-saving'] });
  });
});

describe('a run', () => {
  it('reports progress that rises to 1 across a corrected run', async () => {
    system.encoder.sizeFactor = 1.3;
    await encodeAsset();
    expect(progressValues).toEqual([...progressValues].sort((first, second) => first - second));
    expect(progressValues.at(-1)).toBe(1);
  });

  it.each([
    ['hdr', { hasGainMap: true }, { keepGainMap: false }],
    ['transparency', { isTransparent: true }, { keepAlpha: false }],
  ])(
    'is rejected, leaving no file, when the copy lost its %s',
    async (property, options, planChange) => {
      const { encoder } = system.services;
      const start = (request) =>
        encoder.start({ ...request, plan: { ...request.plan, ...planChange } });
      system = { ...system, services: { ...system.services, encoder: { ...encoder, start } } };
      expect(await encodeAsset({ kind: 'photo', ...options })).toMatchObject({
        status: 'rejected',
        mismatches: [{ property }],
      });
      expect(system.disk.listWorkPaths()).toEqual([]);
    },
  );

  it('stops the encoder when it is cancelled', async () => {
    system.encoder.hold();
    const outcome = encodeAsset();
    await system.encoder.waitForRun();
    controller.abort();
    await expect(outcome).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('leaves no file when it is cancelled after verification', async () => {
    system.intercept('files.computeDigest', (_call, proceed) => {
      controller.abort();
      return proceed();
    });
    await expect(encodeAsset()).rejects.toMatchObject({ code: 'cancelled' });
    expect(system.disk.listWorkPaths()).toEqual([]);
  });

  it('does not reject the output when the system interrupts the decoder', async () => {
    system.intercept('decoder.sampleFrames', () =>
      Promise.reject(new PareError('interrupted', 'Background')),
    );
    await expect(encodeAsset()).rejects.toMatchObject({ code: 'interrupted' });
  });
});
