import {
  type CopyReport,
  type Fingerprint,
  type GeoLocation,
  type LedgerAsset,
  LOSSES,
  MEDIA_PROPERTIES,
} from '@pare/contracts';
import * as v from 'valibot';

export const nullableNumberSchema = v.nullable(v.number());
export const nullableStringSchema = v.nullable(v.string());
export const mediaPropertySchema = v.picklist(MEDIA_PROPERTIES);
export const lossesSchema = v.array(v.picklist(LOSSES));

export const locationSchema: v.GenericSchema<GeoLocation> = v.object({
  latitude: v.number(),
  longitude: v.number(),
  altitudeMeters: nullableNumberSchema,
});

export const fingerprintSchema: v.GenericSchema<Fingerprint> = v.object({
  resourceBytes: v.array(v.number()),
  width: v.number(),
  height: v.number(),
  durationMs: nullableNumberSchema,
  editMarker: v.string(),
});

export const ledgerAssetSchema: v.GenericSchema<LedgerAsset> = v.object({
  assetId: v.string(),
  fileName: v.string(),
  bytes: v.number(),
  thumbnailUri: v.string(),
  fingerprint: fingerprintSchema,
});

const mediaSummarySchema = v.object({
  displaySize: v.object({ width: v.number(), height: v.number() }),
  durationSec: nullableNumberSchema,
  framesPerSec: nullableNumberSchema,
  hasSound: v.boolean(),
  hasTransparency: v.boolean(),
});

export const copyReportSchema: v.GenericSchema<CopyReport> = v.object({
  source: mediaSummarySchema,
  output: mediaSummarySchema,
  kept: v.array(mediaPropertySchema),
  changed: v.array(v.object({ property: mediaPropertySchema, from: v.string(), to: v.string() })),
  losses: lossesSchema,
  noSaving: v.boolean(),
  missedTargetBytes: nullableNumberSchema,
  missedTargetScore: nullableNumberSchema,
  quality: v.nullable(
    v.object({
      meanScore: v.number(),
      samples: v.array(v.object({ timeSec: v.number(), score: v.number() })),
      weakestTimeSec: nullableNumberSchema,
      isLowQuality: v.boolean(),
    }),
  ),
});
