import type { CaptureMetadata, MediaProperty, PropertyMismatch } from '@pare/contracts';
import { isSameCaptureTime, isSameLocation } from '@pare/formats';

export interface FactCheck {
  property: MediaProperty;
  expected: string;
  actual: string;
  /** Defaults to `expected === actual`. */
  isMatch?: boolean;
}

/** At most one mismatch per property. */
export function collectMismatches(checks: readonly FactCheck[]): PropertyMismatch[] {
  const mismatches = new Map<MediaProperty, PropertyMismatch>();
  for (const { property, expected, actual, isMatch = expected === actual } of checks) {
    if (!isMatch && !mismatches.has(property)) {
      mismatches.set(property, { property, detail: `Expected ${expected}, found ${actual}` });
    }
  }
  return [...mismatches.values()];
}

export function createMetadataChecks(
  planned: CaptureMetadata,
  actual: CaptureMetadata,
): FactCheck[] {
  return [
    {
      property: 'date',
      expected: planned.capturedAt ?? 'no date',
      actual: actual.capturedAt ?? 'no date',
      // Muxers stamp a creation time of their own. With no date to keep, that replaces nothing.
      isMatch:
        planned.capturedAt === null || isSameCaptureTime(planned.capturedAt, actual.capturedAt),
    },
    {
      property: 'location',
      expected: planned.location ? 'the planned location' : 'no location',
      actual: actual.location ? 'another location' : 'no location',
      isMatch: isSameLocation(planned.location, actual.location),
    },
  ];
}
