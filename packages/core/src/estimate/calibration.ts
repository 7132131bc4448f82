import type {
  Asset,
  CancellationSignal,
  EncoderCapabilities,
  Estimator,
  LibraryItem,
  Preset,
} from '@pare/contracts';

import { getExceededLimit, getItemFacts, getSkipReason, type SourceFacts } from '../eligibility';
import { countPixels } from '../planning';
import { encodeSample, type SampleDependencies } from './encode-sample';
import { estimatePhotoBytes } from './photo-size-model';

export interface CalibrationDependencies extends SampleDependencies {
  capabilities: EncoderCapabilities;
}

interface Calibration {
  calibrate: Estimator['calibrate'];
  /** Measured over modelled size: of this asset if it was sampled, else of similar ones, else 1. */
  getSizeCorrection(asset: Asset, facts: SourceFacts, preset: Preset): number;
}

/** Screenshots compress unlike camera pictures, so each group is sampled by itself. */
type SampleGroup = 'photo' | 'png';

interface SampleCorrection {
  pixelCount: number;
  correction: number;
}

interface GroupCorrections {
  overall: number;
  /** Photos with one pixel count tend to come from one camera or app, and so from one encoder. */
  byPixelCount: Map<number, number>;
}

interface Measurements {
  correctionsByGroup: Partial<Record<SampleGroup, GroupCorrections>>;
  samplesByAssetId: Map<string, { modifiedAtMs: number; outputBytes: number }>;
}

const SAMPLE_COUNT_BY_GROUP: Record<SampleGroup, number> = { photo: 5, png: 3 };
const MAX_CANDIDATE_COUNT = 500;

function getSampleGroup(facts: SourceFacts): SampleGroup {
  return facts.kind === 'png' ? 'png' : 'photo';
}

/** The settings on which the size of a photo depends, before any size target. */
function getSettingsKey(preset: Preset): string {
  const quality = preset.targetMode === 'auto' ? preset.targetValue : preset.photoQuality;
  return [preset.photoFormat, quality, preset.maxLongEdge, preset.pngLossless].join();
}

/** The middle element of each of `count` equal parts. */
function pickEvenly<Element>(elements: readonly Element[], count: number): readonly Element[] {
  if (elements.length <= count) {
    return elements;
  }
  return Array.from(
    { length: count },
    (_, index) => elements[Math.floor(((index + 0.5) * elements.length) / count)],
  );
}

function getMedianCorrection(samples: readonly SampleCorrection[]): number {
  const sorted = samples.map((sample) => sample.correction).sort((first, second) => first - second);
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}

function summarizeCorrections(samples: readonly SampleCorrection[]): GroupCorrections {
  const byPixelCount = new Map<number, number>();
  for (const { pixelCount } of samples) {
    const similarSamples = samples.filter((sample) => sample.pixelCount === pixelCount);
    byPixelCount.set(pixelCount, getMedianCorrection(similarSamples));
  }
  return { overall: getMedianCorrection(samples), byPixelCount };
}

export function createCalibration(dependencies: CalibrationDependencies): Calibration {
  const { capabilities } = dependencies;
  const measurementsByKey = new Map<string, Measurements>();
  let latest: { preset: Preset; measurements: Measurements } | null = null;

  function getMeasurements(preset: Preset): Measurements {
    if (latest?.preset !== preset) {
      const key = getSettingsKey(preset);
      const measurements = measurementsByKey.get(key) ?? {
        correctionsByGroup: {},
        samplesByAssetId: new Map(),
      };
      measurementsByKey.set(key, measurements);
      latest = { preset, measurements };
    }
    return latest.measurements;
  }

  function getMeasuredBytes(asset: Asset, preset: Preset): number | null {
    const sample = getMeasurements(preset).samplesByAssetId.get(asset.id);
    return sample?.modifiedAtMs === asset.modifiedAtMs ? sample.outputBytes : null;
  }

  function pickSamples(
    items: readonly LibraryItem[],
    group: SampleGroup,
    preset: Preset,
  ): readonly { asset: Asset; modelledBytes: number }[] {
    const candidates = pickEvenly(items, MAX_CANDIDATE_COUNT).flatMap((item) => {
      const facts = getItemFacts(item);
      const isCandidate =
        facts.stillBytes > 0 &&
        !item.details?.isCloudOnly &&
        getSampleGroup(facts) === group &&
        getSkipReason(facts, preset, capabilities) === null &&
        getExceededLimit(facts, preset) === null;
      return isCandidate
        ? [{ asset: item.asset, modelledBytes: estimatePhotoBytes(facts, preset) }]
        : [];
    });
    candidates.sort((first, second) => first.modelledBytes - second.modelledBytes);
    return pickEvenly(candidates, SAMPLE_COUNT_BY_GROUP[group]);
  }

  async function calibrateGroup(
    items: readonly LibraryItem[],
    group: SampleGroup,
    preset: Preset,
    signal: CancellationSignal,
  ): Promise<void> {
    const { correctionsByGroup, samplesByAssetId } = getMeasurements(preset);
    const corrections: SampleCorrection[] = [];
    for (const { asset, modelledBytes } of pickSamples(items, group, preset)) {
      if (signal.aborted) return;
      const outputBytes =
        getMeasuredBytes(asset, preset) ??
        (await encodeSample(dependencies, asset.id, preset, signal));
      if (outputBytes !== null) {
        samplesByAssetId.set(asset.id, { modifiedAtMs: asset.modifiedAtMs, outputBytes });
        corrections.push({
          pixelCount: countPixels(asset),
          correction: outputBytes / modelledBytes,
        });
      }
    }
    if (corrections.length > 0) {
      correctionsByGroup[group] = summarizeCorrections(corrections);
    }
  }

  return {
    async calibrate(items, preset, signal) {
      await calibrateGroup(items, 'photo', preset, signal);
      await calibrateGroup(items, 'png', preset, signal);
    },
    getSizeCorrection(asset, facts, preset) {
      const measuredBytes = getMeasuredBytes(asset, preset);
      if (measuredBytes !== null) {
        return measuredBytes / estimatePhotoBytes(facts, preset);
      }
      const corrections = getMeasurements(preset).correctionsByGroup[getSampleGroup(facts)];
      return corrections?.byPixelCount.get(countPixels(asset)) ?? corrections?.overall ?? 1;
    },
  };
}
