import { readFile } from 'node:fs/promises';
import path from 'node:path';
import * as v from 'valibot';

/** An absent field is one that the manifest makes no claim about. */
const entrySchema = v.object({
  file: v.string(),
  kind: v.picklist(['video', 'photo', 'live', 'png', 'raw', 'other']),
  pairedVideo: v.nullish(v.string()),
  width: v.nullish(v.number()),
  height: v.nullish(v.number()),
  durationSec: v.nullish(v.number()),
  audioTracks: v.nullish(v.number()),
  hdr: v.nullish(v.picklist(['pq', 'hlg', 'dolby-vision'])),
  hasGainMap: v.nullish(v.boolean()),
  hasAlpha: v.nullish(v.boolean()),
  animated: v.nullish(v.boolean()),
  slowMotion: v.nullish(v.boolean()),
  spatial: v.nullish(v.boolean()),
  capturedAt: v.nullish(v.string()),
  latitude: v.nullish(v.number()),
  longitude: v.nullish(v.number()),
});

export type ManifestEntry = v.InferOutput<typeof entrySchema>;

export async function readManifest(directory: string): Promise<ManifestEntry[]> {
  const json = await readFile(path.join(directory, 'manifest.json'), 'utf8');
  return v.parse(v.array(entrySchema), JSON.parse(json));
}
