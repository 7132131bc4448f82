import {
  LIMITS,
  type Preset,
  type SpaceCandidate,
  type SpacePlan,
  type SpaceRequest,
  type SpaceSurvey,
} from '@pare/contracts';

import { AUTO_MAX_SOURCE_SHARE } from '../planning';
import { getRequiredBytes } from '../queue';

/** Room for a copy that comes out larger than estimated. Photo estimates miss by about this much. */
const ESTIMATE_MARGIN = 1.3;

/** Filling a round's last bytes would take many small items for little gain. */
const MAX_ROUND_FILL = 0.9;

interface RoundSelection extends Pick<SpacePlan, 'savingBytes' | 'encodeSec'> {
  round: SpaceCandidate[];
  remainingCandidates: SpaceCandidate[];
}

/** Auto may use up to its cap, whatever the estimate, and a job checks the free space for that. */
function getMaxCopyBytes({ sourceBytes, savingBytes }: SpaceCandidate, preset: Preset): number {
  const autoCapBytes = preset.targetMode === 'auto' ? sourceBytes * AUTO_MAX_SOURCE_SHARE : 0;
  return Math.max((sourceBytes - savingBytes) * ESTIMATE_MARGIN, autoCapBytes);
}

/**
 * The largest savings that reach `targetBytes` are the fewest items that do. A round takes those of
 * them that fit. Only when none fits does it go on to smaller items, to make room for them.
 */
function selectRound(
  candidates: readonly SpaceCandidate[],
  targetBytes: number,
  freeBytes: number,
  preset: Preset,
): RoundSelection {
  const { maxJobsPerQueue } = LIMITS;
  const round: SpaceCandidate[] = [];
  const deferred: SpaceCandidate[] = [];
  const maxUsedBytes = (freeBytes - getRequiredBytes(0)) * MAX_ROUND_FILL;
  let usedBytes = 0;
  let savingBytes = 0;
  let encodeSec = 0;
  let roundTargetBytes = targetBytes;
  let isMakingRoom = false;
  let index = 0;

  while (index < candidates.length && usedBytes < maxUsedBytes && round.length < maxJobsPerQueue) {
    const candidate = candidates[index++];
    const copyBytes = getMaxCopyBytes(candidate, preset);
    if (getRequiredBytes(copyBytes) <= freeBytes - usedBytes) {
      round.push(candidate);
      usedBytes += copyBytes;
      savingBytes += candidate.savingBytes;
      encodeSec += candidate.encodeSec;
    } else {
      deferred.push(candidate);
      if (!isMakingRoom) roundTargetBytes -= candidate.savingBytes;
    }

    if (savingBytes >= roundTargetBytes) {
      if (round.length > 0) break;
      isMakingRoom = true;
      roundTargetBytes = targetBytes;
    }
  }
  return {
    round,
    savingBytes,
    encodeSec,
    remainingCandidates: deferred.concat(candidates.slice(index)),
  };
}

export function createPlan(
  { targetBytes, includeFavorites }: SpaceRequest,
  { candidates, preset }: SpaceSurvey,
  freeBytes: number | null,
): SpacePlan {
  const rounds: SpaceCandidate[][] = [];
  let unplanned = candidates.filter((candidate) => includeFavorites || !candidate.isFavorite);
  let savingBytes = 0;
  let encodeSec = 0;

  while (savingBytes < targetBytes) {
    const selection = selectRound(
      unplanned,
      targetBytes - savingBytes,
      (freeBytes ?? Infinity) + savingBytes,
      preset,
    );
    if (selection.round.length === 0) {
      const shortfall = unplanned.length > 0 ? 'not-enough-space' : 'too-few-items';
      return { rounds, savingBytes, encodeSec, shortfall };
    }
    savingBytes += selection.savingBytes;
    encodeSec += selection.encodeSec;
    rounds.push(selection.round);
    unplanned = selection.remainingCandidates;
  }
  return { rounds, savingBytes, encodeSec, shortfall: null };
}
