import type {
  CancellationSignal,
  Estimator,
  LibraryIndex,
  LibraryItem,
  Loss,
  Preset,
  SpaceCandidate,
  SpaceSurvey,
} from '@pare/contracts';
import { createTimeSlicer } from '@pare/formats';

import { MIN_AUTO_SAVE_SAVING } from '../queue';
import { sortDescending } from '../utils';

const ITEMS_PER_CLOCK_CHECK = 128;

interface SurveyorDependencies {
  libraryIndex: LibraryIndex;
  estimator: Estimator;
  isExcluded(assetId: string): boolean;
}

type SurveyLibrary = (preset: Preset, signal: CancellationSignal) => Promise<SpaceSurvey>;

function createEmptySurvey(preset: Preset, isComplete: boolean): SpaceSurvey {
  const usage = { bytes: 0, savingBytes: 0, favoriteSavingBytes: 0 };
  const usageByKind = {
    video: { ...usage },
    photo: { ...usage },
    live: { ...usage },
    png: { ...usage },
  };
  return { ...usage, isComplete, preset, usageByKind, candidates: [] };
}

export function createSurveyor(dependencies: SurveyorDependencies): SurveyLibrary {
  const { libraryIndex, estimator, isExcluded } = dependencies;
  // Items are immutable, so each is estimated once for a preset.
  let candidateByItem = new WeakMap<LibraryItem, SpaceCandidate | null>();
  let estimatedPreset: Preset | null = null;
  const lossesByKey = new Map<string, readonly Loss[]>();

  /** An array for each candidate would be a third of the survey's memory. */
  function internLosses(losses: readonly Loss[]): readonly Loss[] {
    const key = losses.join();
    const sharedLosses = lossesByKey.get(key);
    if (!sharedLosses) lossesByKey.set(key, losses);
    return sharedLosses ?? losses;
  }

  function estimateCandidate(item: LibraryItem, preset: Preset): SpaceCandidate | null {
    const { outputBytes, encodeSec, losses } = estimator.estimateItem(item, preset);
    if (!item.details || outputBytes === null) return null;
    const { id: assetId, bytes: sourceBytes, isFavorite } = item.details;
    const savingBytes = sourceBytes - outputBytes;
    if (savingBytes <= sourceBytes * MIN_AUTO_SAVE_SAVING) return null;
    return {
      assetId,
      isFavorite,
      sourceBytes,
      savingBytes,
      encodeSec,
      losses: internLosses(losses),
    };
  }

  function getCandidate(item: LibraryItem, preset: Preset): SpaceCandidate | null {
    let candidate = candidateByItem.get(item);
    if (candidate === undefined) {
      candidate = estimateCandidate(item, preset);
      candidateByItem.set(item, candidate);
    }
    return candidate;
  }

  return async (preset, signal) => {
    if (preset !== estimatedPreset) candidateByItem = new WeakMap();
    estimatedPreset = preset;
    const slicer = createTimeSlicer(signal);
    const survey = createEmptySurvey(preset, libraryIndex.getStatus().phase === 'ready');
    const items = libraryIndex.listItems();
    const candidates: SpaceCandidate[] = [];
    const savings: number[] = [];

    for (let index = 0; index < items.length; index++) {
      if (index % ITEMS_PER_CLOCK_CHECK === 0 && slicer.isSliceOver()) {
        await slicer.yieldToEventLoop();
      }
      const { details } = items[index];
      if (!details || details.isCloudOnly) continue;
      const usage = survey.usageByKind[details.kind];
      usage.bytes += details.bytes;
      survey.bytes += details.bytes;

      if (isExcluded(details.id)) continue;
      const candidate = getCandidate(items[index], preset);
      if (!candidate) continue;
      candidates.push(candidate);
      savings.push(candidate.savingBytes);
      const total = candidate.isFavorite ? 'favoriteSavingBytes' : 'savingBytes';
      usage[total] += candidate.savingBytes;
      survey[total] += candidate.savingBytes;
    }

    await slicer.yieldToEventLoop();
    return {
      ...survey,
      candidates: sortDescending(candidates, savings),
    };
  };
}
