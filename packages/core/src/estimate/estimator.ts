import {
  type EncoderCapabilities,
  type EstimateWarning,
  type Estimator,
  type ItemEstimate,
  type LibraryItem,
  type Loss,
  type Preset,
  type SelectionEstimate,
  SKIP_REASONS,
  type SkipReason,
} from '@pare/contracts';

import { getItemFacts, getSkipReason, type SourceFacts } from '../eligibility';
import { adaptPreset, BUILT_IN_PRESETS } from '../presets';
import { type CalibrationDependencies, createCalibration } from './calibration';
import { estimateSource } from './estimate-item';
import { findSkipFix } from './skip-fix';

function incrementCounts<Key>(counts: Map<Key, number>, keys: readonly Key[]): void {
  for (let index = 0; index < keys.length; index += 1) {
    counts.set(keys[index], (counts.get(keys[index]) ?? 0) + 1);
  }
}

function listSkipGroups(
  sourcesByReason: Map<SkipReason, SourceFacts[]>,
  preset: Preset,
  capabilities: EncoderCapabilities,
): SelectionEstimate['skips'] {
  return [...sourcesByReason]
    .filter(([, sources]) => sources.length > 0)
    .map(([reason, sources]) => ({
      reason,
      itemCount: sources.length,
      fix: findSkipFix(reason, sources, preset, capabilities),
    }));
}

export function createEstimator(dependencies: CalibrationDependencies): Estimator {
  const { capabilities } = dependencies;
  const calibration = createCalibration(dependencies);
  // HEVC, HEIC and lossless PNG, as far as the device has them, keep all that any choice keeps.
  const mostCapablePreset = adaptPreset(BUILT_IN_PRESETS.balanced, capabilities);

  function estimateFacts(item: LibraryItem, facts: SourceFacts, preset: Preset): ItemEstimate {
    const isCloudOnly = item.details !== null && item.details.isCloudOnly;
    const sizeCorrection = calibration.getSizeCorrection(item.asset, facts, preset);
    return estimateSource(facts, isCloudOnly, preset, capabilities, sizeCorrection);
  }

  function estimateSelection(items: readonly LibraryItem[], preset: Preset): SelectionEstimate {
    const totals = {
      countByKind: { video: 0, photo: 0, live: 0, png: 0 },
      eligibleCount: 0,
      sourceBytes: 0,
      outputBytes: 0,
      isComplete: true,
      gainMapPhotoCount: 0,
    };
    const sourcesByReason = new Map(SKIP_REASONS.map((reason) => [reason, [] as SourceFacts[]]));
    const lossCounts = new Map<Loss, number>();
    const warningCounts = new Map<EstimateWarning, number>();
    items.forEach((item) => {
      const facts = getItemFacts(item);
      const { skipReason, outputBytes, losses, warnings } = estimateFacts(item, facts, preset);
      totals.countByKind[facts.kind] += 1;
      if (facts.flags.hasGainMap === 'yes') totals.gainMapPhotoCount += 1;
      if (facts.assetBytes === null) totals.isComplete = false;
      incrementCounts(lossCounts, losses);
      incrementCounts(warningCounts, warnings);
      if (skipReason !== null) {
        sourcesByReason.get(skipReason)?.push(facts);
      } else if (!warnings.includes('exceeds-limit')) {
        totals.eligibleCount += 1;
        totals.sourceBytes += facts.assetBytes ?? 0;
        totals.outputBytes += outputBytes ?? 0;
      }
    });
    return {
      ...totals,
      skips: listSkipGroups(sourcesByReason, preset, capabilities),
      losses: Array.from(lossCounts, ([loss, itemCount]) => ({ loss, itemCount })),
      warnings: Array.from(warningCounts, ([warning, itemCount]) => ({ warning, itemCount })),
    };
  }

  return {
    getPermanentSkipReason(item) {
      const reason = getSkipReason(getItemFacts(item), mostCapablePreset, capabilities);
      return reason === 'already-smaller' ? null : reason;
    },
    estimateItem: (item, preset) => estimateFacts(item, getItemFacts(item), preset),
    estimateSelection,
    calibrate: calibration.calibrate,
  };
}
