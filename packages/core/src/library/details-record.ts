import { type AssetDetails, MEDIA_KINDS } from '@pare/contracts';
import * as v from 'valibot';

import type { RecordFormat } from '../storage';
import { decodeFlags, encodeFlags, FLAG_CODE_PATTERN } from './flag-codes';

/** A tuple in the order of `encodeRecord`, because field names would double the cache's size. */
const recordSchema = v.tuple([
  v.string(),
  v.number(),
  v.picklist(MEDIA_KINDS),
  v.string(),
  v.number(),
  v.boolean(),
  v.boolean(),
  v.boolean(),
  v.pipe(v.string(), v.regex(FLAG_CODE_PATTERN)),
]);

export type DetailsRecord = v.InferOutput<typeof recordSchema>;

export const DETAILS_CHUNK_FORMAT: RecordFormat<DetailsRecord[]> = {
  name: 'library-details',
  schema: v.array(recordSchema),
};

export function encodeRecord(details: AssetDetails, modifiedAtMs: number): DetailsRecord {
  return [
    details.id,
    modifiedAtMs,
    details.kind,
    details.fileName,
    details.bytes,
    details.isCloudOnly,
    details.isFavorite,
    details.representsBurst ?? false,
    encodeFlags(details.flags),
  ];
}

export function decodeRecord(record: DetailsRecord): AssetDetails {
  const [id, , kind, fileName, bytes, isCloudOnly, isFavorite, representsBurst, flagCode] = record;
  const flags = decodeFlags(flagCode);
  return { id, kind, fileName, bytes, isCloudOnly, isFavorite, representsBurst, flags };
}
