import {
  LIMITS,
  type SpaceCandidate,
  type SpacePlan,
  type SpaceRequest,
  type SpaceSurvey,
} from '@pare/contracts';

import { getRequiredBytes } from '../queue';

/** Room for a copy that comes out larger than estimated. Photo estimates miss by about this much. */
const ESTIMATE_MARGIN = 1.3;

interface RoundSelection {
  round: SpaceCandidate[];
  remainingCandidates: SpaceCandidate[];
}

/**
 * The largest savings that reach `targetBytes` are the fewest items that do. A round takes those of
 * them that fit. Only when none fits does it go on to smaller items, to make room for them.
 */
function selectRound(
  candidates: readonly SpaceCandidate[],
  targetBytes: number,
  freeBytes: number,
): RoundSelection {
  const round: SpaceCandidate[] = [];
  const deferred: SpaceCandidate[] = [];
  let availableBytes = freeBytes;
  let coveredBytes = 0;
  let isMakingRoom = false;
  let index = 0;

  while (index < candidates.length && round.length < LIMITS.maxJobsPerQueue) {
    const candidate = candidates[index++];
    const copyBytes = (candidate.sourceBytes - candidate.savingBytes) * ESTIMATE_MARGIN;
    const isFitting = getRequiredBytes(copyBytes) <= availableBytes;
    (isFitting ? round : deferred).push(candidate);
    if (isFitting) availableBytes -= copyBytes;
    if (isFitting || !isMakingRoom) coveredBytes += candidate.savingBytes;

    if (coveredBytes >= targetBytes) {
      if (round.length > 0) break;
      isMakingRoom = true;
      coveredBytes = 0;
    }
  }
  return { round, remainingCandidates: deferred.concat(candidates.slice(index)) };
}

export function createPlan(
  { targetBytes, includeFavorites }: SpaceRequest,
  { candidates }: Pick<SpaceSurvey, 'candidates'>,
  freeBytes: number | null,
): SpacePlan {
  const rounds: SpaceCandidate[][] = [];
  let unplanned = candidates.filter((candidate) => includeFavorites || !candidate.isFavorite);
  let savingBytes = 0;
  let encodeSec = 0;

  while (savingBytes < targetBytes) {
    const { round, remainingCandidates } = selectRound(
      unplanned,
      targetBytes - savingBytes,
      (freeBytes ?? Infinity) + savingBytes,
    );
    if (round.length === 0) {
      const shortfall = unplanned.length > 0 ? 'not-enough-space' : 'too-few-items';
      return { rounds, savingBytes, encodeSec, shortfall };
    }
    for (const candidate of round) {
      savingBytes += candidate.savingBytes;
      encodeSec += candidate.encodeSec;
    }
    rounds.push(round);
    unplanned = remainingCandidates;
  }
  return { rounds, savingBytes, encodeSec, shortfall: null };
}
