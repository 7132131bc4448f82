import assert from 'node:assert/strict';
import type { ImageInfo, MediaInfo, VideoInfo } from '@pare/contracts';

import type { CaptureTags } from '../support/read-capture-tags';
import type { ManifestEntry } from './manifest';

const COORDINATE_TOLERANCE_DEGREES = 0.0001;
const DURATION_TOLERANCE_SEC = 0.1;

function checkDate({ capturedAt, kind }: ManifestEntry, actual: string | null) {
  const message = `Expected the date ${capturedAt}, found ${actual}`;
  if (!capturedAt) {
    return;
  }
  // A video date without an offset comes from the movie header, which is in UTC.
  if (kind === 'video' && capturedAt.length === 19) {
    assert.equal(Date.parse(actual ?? ''), Date.parse(`${capturedAt}Z`), message);
  } else {
    assert.ok(actual?.startsWith(capturedAt), message);
  }
}

export function checkCaptureTags(entry: ManifestEntry, tags: CaptureTags) {
  checkDate(entry, tags.capturedAt);
  if (!entry.latitude && !entry.longitude) {
    assert.ok(!tags.latitude && !tags.longitude, 'Expected no location');
    return;
  }
  for (const axis of ['latitude', 'longitude'] as const) {
    const error = Math.abs((tags[axis] ?? Infinity) - entry[axis]!);
    assert.ok(
      error <= COORDINATE_TOLERANCE_DEGREES,
      `Expected the ${axis} ${entry[axis]}, found ${tags[axis]}`,
    );
  }
}

function toManifestFields(info: VideoInfo | ImageInfo): Partial<ManifestEntry> {
  const common = { ...info.displaySize, spatial: info.isSpatial };
  if (info.type === 'image') {
    return {
      ...common,
      hdr: info.hdrTransfer,
      hasGainMap: info.hasGainMap,
      animated: info.isAnimated,
    };
  }
  return {
    ...common,
    hdr: info.hasDolbyVision ? 'dolby-vision' : info.hdrTransfer,
    slowMotion: info.isSlowMotion,
    audioTracks: info.audioTracks.length,
    hasAlpha: info.hasAlphaChannel,
  };
}

export function checkInspection(entry: ManifestEntry, info: MediaInfo) {
  const expectedType = entry.kind === 'video' || entry.kind === 'raw' ? entry.kind : 'image';
  assert.equal(info.type, expectedType, `Inspected as ${info.type}, not ${expectedType}`);
  if (info.type !== 'video' && info.type !== 'image') {
    return;
  }
  for (const [field, actual] of Object.entries(toManifestFields(info))) {
    const expected = entry[field as keyof ManifestEntry];
    assert.ok(
      expected === undefined || expected === actual,
      `Inspected ${field} as ${actual}, not ${expected}`,
    );
  }
  if (info.type === 'video' && entry.durationSec) {
    // The manifest has the container's duration, which a longer audio track can extend.
    const excessSec = info.durationSec - entry.durationSec;
    const error = entry.audioTracks ? excessSec : Math.abs(excessSec);
    assert.ok(
      error <= DURATION_TOLERANCE_SEC,
      `Inspected durationSec as ${info.durationSec}, not ${entry.durationSec}`,
    );
  }
  const { capturedAt, location } = info.metadata;
  checkCaptureTags(entry, { capturedAt, latitude: null, longitude: null, ...location });
}
