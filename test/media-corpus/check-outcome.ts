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
async function isDecodable(entry: ManifestEntry, filePath: string): Promise<boolean> {
  const readPixels = entry.kind === 'video' ? readFramePixels : readPhotoPixels;
  return readPixels(filePath).then(
    (pixels) => pixels.length > 0,
    () => false,
  );
}

/** The bitrate of a copy at the floor over that of the source's main tracks, by ffprobe. */
export async function computeFloorShare(filePath: string, preset: Preset): Promise<number> {
  const { bytes, durationSec, video, audio } = await probeVideo(filePath);
  const audioLimitBitsPerSec = preset.audioKbps! * 1000;
  // WebM states no bitrate per track.
  const audioBitsPerSec = audio ? Number(audio.bit_rate ?? audioLimitBitsPerSec) : 0;
  const sourceBitsPerSec = video.bit_rate
    ? Number(video.bit_rate) + audioBitsPerSec
    : (bytes * 8) / durationSec;
  return (FLOOR_BITS_PER_SEC + Math.min(audioBitsPerSec, audioLimitBitsPerSec)) / sourceBitsPerSec;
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
    expectedReason = (await computeFloorShare(filePath, preset)) >= 1 ? 'already-smaller' : null;
  }
  const isExpected = expectedReason ? job.skipReason === expectedReason : job.state === 'saved';
  assert.ok(isExpected, `Expected ${expectedReason ?? 'a copy'}, but the job is ${actual}`);
}
