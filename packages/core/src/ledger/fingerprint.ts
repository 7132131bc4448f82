import type { Fingerprint } from '@pare/contracts';

export function isSameFingerprint(first: Fingerprint, second: Fingerprint): boolean {
  return (
    first.editMarker === second.editMarker &&
    first.width === second.width &&
    first.height === second.height &&
    first.durationMs === second.durationMs &&
    first.resourceBytes.join() === second.resourceBytes.join()
  );
}
