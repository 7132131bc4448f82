import type { CancellationSignal } from '../cancellation';
import type { SkipReason } from '../errors';
import type { MediaKind } from '../model/media';
import type { Preset } from '../model/preset';
import type { Loss } from '../model/verification';
import type { LibraryItem } from './library-index';

export type EstimateWarning =
  'target-unreachable' | 'poor-quality' | 'shrinks-panorama' | 'needs-download' | 'exceeds-limit';

export interface ItemEstimate {
  skipReason: SkipReason | null;
  /** `null` for a skipped item, or while the source's size is unknown. */
  outputBytes: number | null;
  /** A rough time to encode on a phone. */
  encodeSec: number;
  losses: readonly Loss[];
  warnings: readonly EstimateWarning[];
}

export interface SkipGroup {
  reason: SkipReason;
  itemCount: number;
  /** One change of settings that works on this device and lifts the reason. */
  fix: Partial<Preset> | null;
}

export interface SelectionEstimate {
  countByKind: Record<MediaKind, number>;
  /** The byte totals cover these items. */
  eligibleCount: number;
  sourceBytes: number;
  outputBytes: number;
  /** `false` while sizes are missing. */
  isComplete: boolean;
  gainMapPhotoCount: number;
  skips: SkipGroup[];
  losses: { loss: Loss; itemCount: number }[];
  warnings: { warning: EstimateWarning; itemCount: number }[];
}

export interface Estimator {
  /** The skip reason that no codec or format lifts on this device, which the Library badges. */
  getPermanentSkipReason(item: LibraryItem): SkipReason | null;
  estimateItem(item: LibraryItem, preset: Preset): ItemEstimate;
  estimateSelection(items: readonly LibraryItem[], preset: Preset): SelectionEstimate;
  /** Encodes a few local items, so that later estimates for this preset use measured sizes. */
  calibrate(
    items: readonly LibraryItem[],
    preset: Preset,
    signal: CancellationSignal,
  ): Promise<void>;
}
