import type { MediaKind } from '../model/media';
import type { Preset } from '../model/preset';
import type { Loss } from '../model/verification';
import type { Subscribable } from '../subscription';

export interface SpaceUsage {
  /** On this device: cloud-only items are not counted. */
  bytes: number;
  /** What compressing could free, excluding favourites. */
  savingBytes: number;
  /** What including favourites would add to `savingBytes`. */
  favoriteSavingBytes: number;
}

/** Where the library's space is, and how much of it the default preset could free. */
export interface SpaceSurvey extends SpaceUsage {
  /** `false` while sizes are still being read. */
  isComplete: boolean;
  preset: Preset;
  usageByKind: Record<MediaKind, SpaceUsage>;
  /** Largest saving first, favourites included. */
  candidates: readonly SpaceCandidate[];
}

export interface SpaceRequest {
  targetBytes: number;
  includeFavorites: boolean;
}

/** A local, eligible item that has no copy yet, with its estimate. */
export interface SpaceCandidate {
  assetId: string;
  isFavorite: boolean;
  sourceBytes: number;
  savingBytes: number;
  encodeSec: number;
  losses: readonly Loss[];
}

export interface SpacePlan {
  /** Each round fits into the space that the rounds before it have freed. */
  rounds: readonly (readonly SpaceCandidate[])[];
  savingBytes: number;
  encodeSec: number;
  /** Why `savingBytes` stays below the target, if it does. */
  shortfall: 'too-few-items' | 'not-enough-space' | null;
}

export type SpaceGoalStep =
  | 'compress'
  // Auto-save has left copies for the user to judge.
  | 'compare'
  | 'review'
  | 'empty-trash'
  | 'next-round'
  | 'done';

/** The three amounts are net of the copies, and each original counts towards one of them. */
export interface SpaceGoal extends SpaceRequest {
  /** The number of rounds started. */
  roundCount: number;
  /** The latest round's queue. It may have been cleared since. */
  queueId: string;
  step: SpaceGoalStep;
  /** Originals that have a saved copy and are not deleted yet. */
  deletableBytes: number;
  /** Deleted originals that still take space in the recently-deleted area. */
  waitingBytes: number;
  freedBytes: number;
  /** The part of the target that no round has covered yet. */
  remainingBytes: number;
}

/** Frees a chosen amount of space, in rounds that fit the phone. It deletes nothing by itself. */
export interface SpacePlanner extends Subscribable {
  /**
   * Reads the stored goal and the free space, and from then on follows the library. Resolves when
   * the survey covers the whole library.
   */
  load(): Promise<void>;
  /** Measures the free space again, and checks whether deleted originals' space has returned. */
  refreshProgress(): Promise<void>;
  /** `null` until the first sizes are known. */
  getSurvey(): SpaceSurvey | null;
  /** `null` when the system cannot tell. */
  getFreeBytes(): number | null;
  /** The goal in progress. It survives a relaunch. */
  getGoal(): SpaceGoal | null;
  /** The fewest items that reach the target, largest savings first. */
  createPlan(request: SpaceRequest, survey: SpaceSurvey, freeBytes: number | null): SpacePlan;
  /** Starts the first round, with auto-save. `false` if it would be empty, or a goal exists. */
  startGoal(request: SpaceRequest): Promise<boolean>;
  /** `false` if the round would be empty, or the previous one is still compressing. */
  startNextRound(): Promise<boolean>;
  /** Removes the goal and cancels its unfinished jobs. Copies and originals stay. */
  endGoal(): Promise<void>;
}
