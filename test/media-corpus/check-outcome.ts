import assert from 'node:assert/strict';
import type { ErrorCode, Job, MediaInfo, Preset, SkipReason } from '@pare/contracts';

import { readPhotoPixels } from '../support/read-photo';
import { probeVideo, readFramePixels } from '../support/read-video';
import type { ManifestEntry } from './manifest';

const FLOOR_BITS_PER_SEC = 300_000;

const UNDECODABLE_CAUSES: (SkipReason | ErrorCode | null)[] = [
  'unsupported-format',
  'hdr-unsupported',
  'truncated-file',
  'corrupt-file',
  'decode-failed',
];

/** Whether the installed tools decode the file without Pare's help. */
export async function isDecodable(entry: ManifestEntry, filePath: string): Promise<boolean> {
  const readPixels = entry.kind === 'video' ? readFramePixels : readPhotoPixels;
  return readPixels(filePath).then(
    (pixels) => pixels.length > 0,
    () => false,
  );
}

/** The size of a copy at the bitrate floor, from what ffprobe says of the source. */
export async function computeFloorBytes(filePath: string, preset: Preset): Promise<number> {
  const { durationSec, audio } = await probeVideo(filePath);
  const sourceAudioBitsPerSec = audio ? Number(audio.bit_rate ?? Infinity) : 0;
  const audioBitsPerSec = Math.min(sourceAudioBitsPerSec, preset.audioKbps! * 1000);
  return ((FLOOR_BITS_PER_SEC + audioBitsPerSec) * durationSec) / 8;
}

/** Takes `info` for the facts on which the manifest is silent. */
function getContentSkipReason(entry: ManifestEntry, info: MediaInfo | null): SkipReason | null {
  if (entry.kind === 'raw') return 'raw';
  if (entry.slowMotion) return 'slow-motion';
  if (entry.spatial ?? (info?.type === 'image' && info.isSpatial)) return 'spatial';
  if (entry.animated) return 'animated';
  if (entry.kind !== 'video') return entry.hdr && !entry.hasGainMap ? 'hdr-needs-gain-map' : null;
  return (entry.hasAlpha ?? (info?.type === 'video' && info.hasAlphaChannel))
    ? 'transparency'
    : null;
}

export async function checkOutcome(
  entry: ManifestEntry,
  filePath: string,
  info: MediaInfo | null,
  job: Job,
  preset: Preset,
) {
  const cause = job.skipReason ?? job.error;
  const actual = [job.state, cause, job.errorDetail].filter(Boolean).join(', ');
  let expectedReason = getContentSkipReason(entry, info);
  if (expectedReason === null && job.state !== 'saved' && !(await isDecodable(entry, filePath))) {
    assert.ok(
      UNDECODABLE_CAUSES.includes(cause),
      `The file does not decode, but the job is ${actual}`,
    );
    return;
  }
  if (expectedReason === null && entry.kind === 'video') {
    expectedReason =
      (await computeFloorBytes(filePath, preset)) >= job.sourceBytes ? 'already-smaller' : null;
  }
  const isExpected = expectedReason ? job.skipReason === expectedReason : job.state === 'saved';
  assert.ok(isExpected, `Expected ${expectedReason ?? 'a copy'}, but the job is ${actual}`);
}
