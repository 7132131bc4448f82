import {
  ERROR_CODES,
  type Job,
  JOB_STATES,
  MEDIA_KINDS,
  PAUSE_REASONS,
  QUEUE_STATES,
  SKIP_REASONS,
} from '@pare/contracts';
import * as v from 'valibot';

import { presetSchema } from '../presets';
import {
  copyReportSchema,
  fingerprintSchema,
  ledgerAssetSchema,
  locationSchema,
  mediaPropertySchema,
  nullableNumberSchema,
  nullableStringSchema,
} from '../storage';

const jobSchema: v.GenericSchema<Job> = v.object({
  id: v.string(),
  queueId: v.string(),
  sourceAssetId: v.string(),
  sourceFileName: v.string(),
  sourceThumbnailUri: v.string(),
  mediaKind: v.picklist(MEDIA_KINDS),
  sourceBytes: v.number(),
  sourceIsCloudOnly: v.boolean(),
  sourceFingerprint: v.nullable(fingerprintSchema),
  isHdr: v.boolean(),
  hasGainMap: v.boolean(),
  state: v.picklist(JOB_STATES),
  estimatedOutputBytes: nullableNumberSchema,
  tempOutputPath: nullableStringSchema,
  outputBytes: nullableNumberSchema,
  report: v.nullable(copyReportSchema),
  savedAssetId: nullableStringSchema,
  skipReason: v.nullable(v.picklist(SKIP_REASONS)),
  error: v.nullable(v.picklist(ERROR_CODES)),
  errorDetail: nullableStringSchema,
  mismatchedProperties: v.array(mediaPropertySchema),
  compareClipStartSec: v.number(),
});

/** All that is needed to find the copy and to write its ledger record, without the output file. */
const saveIntentSchema = v.object({
  token: v.string(),
  capturedAtMs: nullableNumberSchema,
  /** A copy that was saved under full access may be invisible under limited access. */
  needsFullAccess: v.boolean(),
  isInAppAlbum: v.boolean(),
  original: ledgerAssetSchema,
  report: copyReportSchema,
  outputDigest: v.string(),
});

const jobRecordSchema = v.object({
  job: jobSchema,
  sortIndex: v.number(),
  /** The source's copies when the user asked. Once it has more, this job is superseded. */
  knownCopyCount: v.number(),
  crashCount: v.number(),
  /** The output's digest, and the attributes for its asset as they were when it was encoded. */
  output: v.nullable(
    v.object({
      digest: v.string(),
      attributes: v.object({
        capturedAtMs: nullableNumberSchema,
        location: v.nullable(locationSchema),
        isFavorite: v.boolean(),
        albumIds: v.array(v.string()),
      }),
    }),
  ),
  /** Kept until the job is saved, so that a retry first looks for the earlier attempt's copy. */
  saveIntent: v.nullable(saveIntentSchema),
});

const queueRecordSchema = v.object({
  queue: v.object({
    id: v.string(),
    createdAt: v.string(),
    presetSnapshot: presetSchema,
    state: v.picklist(QUEUE_STATES),
    pauseReason: v.nullable(v.picklist(PAUSE_REASONS)),
    autoSave: v.boolean(),
  }),
  /** Output over source bytes of the last job that did not fit. It predicts which others will. */
  shortageOutputRatio: nullableNumberSchema,
  /** Current only in a closed queue, whose summary then needs none of its jobs. */
  totals: v.object({
    countByState: v.object(v.entriesFromList(JOB_STATES, v.number())),
    savedBytes: v.number(),
  }),
});

export type SaveIntent = v.InferOutput<typeof saveIntentSchema>;
export type JobRecord = v.InferOutput<typeof jobRecordSchema>;
export type QueueRecord = v.InferOutput<typeof queueRecordSchema>;

export const JOB_FORMAT = { name: 'job', schema: jobRecordSchema };
/** A second copy of a job's record while it saves: losing the only one would lose the intent. */
export const SAVING_JOB_FORMAT = { ...JOB_FORMAT, name: 'saving-job' };
export const QUEUE_FORMAT = { name: 'queue', schema: queueRecordSchema };
export const QUEUE_INDEX_FORMAT = { name: 'queue-index', schema: v.array(v.string()) };
