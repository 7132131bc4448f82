import {
  type EncoderPlan,
  PareError,
  type Preset,
  type SampledFrame,
  type SampleRequest,
} from '@pare/contracts';
import { describe, expect, it } from 'vitest';

import type { AssetOptions } from '../stand-ins';
import { launchApp, MB } from './test-app';

/** The share of its contrast that a copy loses at a time of the source. 0.03 scores about 90. */
type LossModel = (plan: EncoderPlan, timeSec: number) => number;

const AUTO_90: Partial<Preset> = { targetMode: 'auto', targetValue: 90 };
const SHORT_CLIP = { bytes: 10 * MB, durationSec: 4 };
const MINUTE_CLIP = { bytes: 150 * MB, durationSec: 60 };
const PHOTO: AssetOptions = { kind: 'photo', bytes: 4 * MB };

function drawTexture(cropIndex: number, contrast: number) {
  return new Uint8Array(256).map(
    (_, index) => 128.5 + 60 * contrast * Math.sin(index * index + cropIndex),
  );
}

function createBitrateModel(neededBitsPerSec: number): LossModel {
  return (plan) => (0.03 * neededBitsPerSec) / plan.videoBitsPerSec;
}

async function launchWithLoss(getLoss: LossModel) {
  const { app } = await launchApp();
  app.system.intercept('decoder.sampleFrames', async (call, proceed) => {
    const { uri, regions } = call.args[0] as SampleRequest;
    const frames = (await proceed()) as SampledFrame[];
    if (!regions) return frames;
    const plan = app.system.encoder.runs.find(({ request }) => uri.endsWith(request.outputPath))
      ?.request.plan;
    return frames.map(({ timeSec }) => {
      const loss = plan ? getLoss(plan, timeSec + (plan.timeRange?.startSec ?? 0)) : 0;
      const crops = [0, 1, 2, 3].map((cropIndex) => drawTexture(cropIndex, Math.max(0, 1 - loss)));
      return { timeSec, planes: regions.map((_, index) => crops[index % crops.length]) };
    });
  });
  return app;
}

async function compressAsset(
  asset: AssetOptions,
  getLoss: LossModel,
  preset = AUTO_90,
  autoSave = false,
) {
  const app = await launchWithLoss(getLoss);
  const job = await app.runJob(app.system.library.addAsset(asset), { preset, autoSave });
  const plans = app.system.encoder.runs.map(({ request }) => request.plan);
  const wholePlans = plans.filter((plan) => !plan.timeRange);
  return { app, job, report: job.report!, quality: job.report!.quality!, plans, wholePlans };
}

describe('Auto for video', () => {
  it.each([
    { targetValue: 95, neededBitsPerSec: 1_000_000 },
    { targetValue: 90, neededBitsPerSec: 600_000 },
    { targetValue: 90, neededBitsPerSec: 9_000_000 },
    { targetValue: 82, neededBitsPerSec: 9_000_000 },
  ])(
    'scores $targetValue on a short clip of difficulty $neededBitsPerSec',
    async ({ targetValue, neededBitsPerSec }) => {
      const { report, quality } = await compressAsset(
        SHORT_CLIP,
        createBitrateModel(neededBitsPerSec),
        { ...AUTO_90, targetValue },
      );
      expect(Math.abs(quality.meanScore - targetValue)).toBeLessThan(1);
      expect(report.missedTargetScore).toBeNull();
    },
  );

  it('keeps the winning trial of a short clip and removes the others', async () => {
    const { app, job, plans } = await compressAsset(SHORT_CLIP, createBitrateModel(600_000));
    expect(plans.length).toBeGreaterThan(1);
    expect(new Set(plans.map((plan) => plan.videoBitsPerSec)).size).toBe(plans.length);
    expect(app.system.disk.listWorkPaths()).toEqual([job.tempOutputPath]);
  });

  it('encodes a minute once, after windows that cover at most a sixth of it', async () => {
    const { plans, wholePlans, quality } = await compressAsset(
      MINUTE_CLIP,
      createBitrateModel(1_000_000),
    );
    const windowSec = plans.reduce((sum, plan) => sum + (plan.timeRange?.durationSec ?? 0), 0);
    expect(windowSec).toBeLessThanOrEqual(10);
    expect(wholePlans).toHaveLength(1);
    expect(Math.abs(quality.meanScore - 90)).toBeLessThan(2);
  });

  it('aims above the target when the windows disagree', async () => {
    const getLoss: LossModel = (plan, timeSec) =>
      createBitrateModel(timeSec < 45 ? 500_000 : 5_000_000)(plan, timeSec);
    const { wholePlans, quality } = await compressAsset(MINUTE_CLIP, getLoss);
    expect(wholePlans).toHaveLength(1);
    expect(quality.meanScore).toBeGreaterThan(91);
  });

  it('encodes a long video again when its windows were easier than the rest', async () => {
    const getLoss: LossModel = (plan, timeSec) =>
      createBitrateModel(plan.timeRange ? 1_000_000 : 3_000_000)(plan, timeSec);
    const { wholePlans, quality } = await compressAsset(MINUTE_CLIP, getLoss);
    expect(wholePlans).toHaveLength(2);
    expect(quality.meanScore).toBeGreaterThan(88.5);
  });

  it('stops at 80% of the source and reports the score that it missed', async () => {
    const { job, report } = await compressAsset(SHORT_CLIP, createBitrateModel(30_000_000));
    expect(job.outputBytes! / job.sourceBytes).toBeCloseTo(0.8, 2);
    expect(report.missedTargetScore).toBe(90);
  });

  it('keeps auto-save from saving a copy that missed its score', async () => {
    const getLoss = createBitrateModel(30_000_000);
    const { job, quality } = await compressAsset(SHORT_CLIP, getLoss, AUTO_90, true);
    expect(quality.isLowQuality).toBe(false);
    expect(job.state).toBe('encoded');
  });

  it('skips a clip that the bitrate floor would keep above 80% of its size', async () => {
    const { app, library } = await launchApp();
    const assetId = library.addAsset({ bytes: 260_000, durationSec: 4 });
    const job = await app.runJob(assetId, { preset: AUTO_90 });
    expect(job.skipReason).toBe('already-smaller');
  });

  it('corrects a run that an overshooting encoder took past the size cap', async () => {
    const app = await launchWithLoss(createBitrateModel(17_500_000));
    app.system.encoder.sizeFactor = 1.15;
    const job = await app.runJob(app.system.library.addAsset(SHORT_CLIP), { preset: AUTO_90 });
    expect(job.outputBytes! / job.sourceBytes).toBeCloseTo(0.8, 2);
  });

  it('stops at the bitrate floor for a clip that loses nothing', async () => {
    const { plans } = await compressAsset(SHORT_CLIP, () => 0);
    expect(plans.at(-1)).toMatchObject({ videoBitsPerSec: 300_000 });
  });

  it('leaves no trial file when a later trial fails', async () => {
    const app = await launchWithLoss(createBitrateModel(600_000));
    app.system.intercept('encoder.start', (_call, proceed) => {
      if (app.system.encoder.runs.length > 0) throw new PareError('encode-failed', 'Injected');
      return proceed();
    });
    const job = await app.runJob(app.system.library.addAsset(SHORT_CLIP), { preset: AUTO_90 });
    expect(job.error).toBe('encode-failed');
    expect(app.system.disk.listWorkPaths()).toEqual([]);
  });
});

describe('Auto for photos', () => {
  it.each([0.4, 0.9])('scores 90 on a photo that needs about quality %d', async (neededQuality) => {
    const { report, quality } = await compressAsset(
      PHOTO,
      (plan) => 0.03 * Math.exp(3 * (neededQuality - plan.quality)),
    );
    expect(Math.abs(quality.meanScore - 90.5)).toBeLessThanOrEqual(1);
    expect(report.missedTargetScore).toBeNull();
  });

  it('takes the next quality step when a trial is just short of the target', async () => {
    const getLoss: LossModel = (plan) => 0.035 * Math.exp(20 * (0.6 - plan.quality));
    const { report } = await compressAsset(PHOTO, getLoss);
    expect(report.missedTargetScore).toBeNull();
  });

  it('stays within 80% of the source and reports the score that it missed', async () => {
    const { job, report } = await compressAsset(PHOTO, (plan) => 0.06 / plan.quality, {
      ...AUTO_90,
      photoFormat: 'jpeg',
    });
    expect(job.outputBytes! / job.sourceBytes).toBeGreaterThan(0.7);
    expect(job.outputBytes! / job.sourceBytes).toBeLessThanOrEqual(0.8);
    expect(report.missedTargetScore).toBe(90);
  });
});

describe('the weakest moment, under a size target', () => {
  const getLossWithDip: LossModel = (_plan, timeSec) =>
    timeSec >= 41 && timeSec < 46 ? 0.2 : 0.02;

  it('opens Compare on the worst five seconds', async () => {
    const { job } = await compressAsset(MINUTE_CLIP, getLossWithDip, {});
    expect(Math.abs(job.compareClipStartSec - 41)).toBeLessThanOrEqual(1);
  });

  it('keeps auto-save from saving a copy with one poor stretch', async () => {
    const { job } = await compressAsset(MINUTE_CLIP, getLossWithDip, {}, true);
    expect(job.state).toBe('encoded');
  });

  it('lets auto-save save an ordinary copy', async () => {
    const { job } = await compressAsset(MINUTE_CLIP, () => 0.06, {}, true);
    expect(job.state).toBe('saved');
  });
});
