import type { AssetSnapshot, Job, Preset } from '@pare/contracts';

import type { LedgerRecord } from '../ledger';
import type { SaveIntent } from '../queue/records';

interface SavedCopy {
  job: Job;
  preset: Preset;
  intent: SaveIntent;
  copy: AssetSnapshot;
}

export function createLedgerRecord(
  { job, preset, intent, copy }: SavedCopy,
  nowMs: number,
): LedgerRecord {
  const { original, report, isInAppAlbum, outputDigest } = intent;
  const { details, thumbnailUri, fingerprint } = copy;
  const { id: assetId, fileName, bytes } = details;
  return {
    entry: {
      jobId: job.id,
      mediaKind: job.mediaKind,
      savedAt: new Date(nowMs).toISOString(),
      original,
      copy: { assetId, fileName, bytes, thumbnailUri, fingerprint },
      readBack: 'pending',
      report,
      losses: report.losses,
      isInAppAlbum,
      deletion: null,
      isSpaceFreed: false,
      wasRestored: false,
    },
    pendingReadBack: { outputDigest, preset },
    carriedAttributes: { capturedAtMs: null, location: null, isFavorite: false },
    hasUncarriedAttributes: false,
    spaceBaseline: null,
    isDismissed: false,
  };
}
