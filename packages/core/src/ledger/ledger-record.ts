import {
  DELETION_RESULTS,
  type GeoLocation,
  type LedgerEntry,
  MEDIA_KINDS,
  type Preset,
  READ_BACK_STATES,
  TRASH_RETENTION_DAYS,
} from '@pare/contracts';
import * as v from 'valibot';

import { presetSchema } from '../presets';
import {
  copyReportSchema,
  ledgerAssetSchema,
  locationSchema,
  lossesSchema,
  nullableNumberSchema,
  type RecordFormat,
} from '../storage';

const TRASH_RETENTION_MS = TRASH_RETENTION_DAYS * 24 * 60 * 60 * 1000;

/** The original's values when the copy last agreed with them. They tell which side has changed. */
export interface CarriedAttributes {
  capturedAtMs: number | null;
  location: GeoLocation | null;
  isFavorite: boolean;
}

/** Taken just before a deletion, to see later whether its space has returned. */
export const spaceBaselineSchema = v.object({
  adjustedFreeBytes: nullableNumberSchema,
  /** 0 for an original that is stored only in the cloud. */
  localBytes: v.number(),
});

export interface LedgerRecord {
  entry: LedgerEntry;
  /** What the read-back needs. `null` once it has passed or failed. */
  pendingReadBack: { outputDigest: string; preset: Preset } | null;
  carriedAttributes: CarriedAttributes;
  /** The last attempt to carry the attributes left some out. */
  hasUncarriedAttributes: boolean;
  spaceBaseline: v.InferOutput<typeof spaceBaselineSchema> | null;
  isDismissed: boolean;
}

export const LEDGER_FORMAT: RecordFormat<LedgerRecord> = {
  name: 'ledger',
  schema: v.object({
    entry: v.object({
      jobId: v.string(),
      mediaKind: v.picklist(MEDIA_KINDS),
      savedAt: v.string(),
      original: ledgerAssetSchema,
      copy: ledgerAssetSchema,
      readBack: v.picklist(READ_BACK_STATES),
      report: copyReportSchema,
      losses: lossesSchema,
      isInAppAlbum: v.boolean(),
      deletion: v.nullable(
        v.object({
          jobId: v.string(),
          sourceAssetId: v.string(),
          confirmedAt: v.string(),
          result: v.picklist(DELETION_RESULTS),
        }),
      ),
      isSpaceFreed: v.boolean(),
      wasRestored: v.boolean(),
    }),
    pendingReadBack: v.nullable(v.object({ outputDigest: v.string(), preset: presetSchema })),
    carriedAttributes: v.object({
      capturedAtMs: nullableNumberSchema,
      location: v.nullable(locationSchema),
      isFavorite: v.boolean(),
    }),
    hasUncarriedAttributes: v.boolean(),
    spaceBaseline: v.nullable(spaceBaselineSchema),
    isDismissed: v.boolean(),
  }),
};

export function isOriginalDeleted(entry: LedgerEntry): boolean {
  return entry.deletion?.result === 'deleted';
}

/** The system has removed the deleted original from the recently-deleted area by now. */
export function isRetentionOver({ deletion }: LedgerEntry, nowMs: number): boolean {
  return (
    deletion?.result === 'deleted' && nowMs - Date.parse(deletion.confirmedAt) >= TRASH_RETENTION_MS
  );
}

export function canRestoreOriginal(entry: LedgerEntry, nowMs: number): boolean {
  return isOriginalDeleted(entry) && !isRetentionOver(entry, nowMs);
}
