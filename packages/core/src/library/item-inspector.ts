import {
  type AssetSnapshot,
  type CancellationSignal,
  type DiagnosticsLog,
  type Fingerprint,
  getErrorCode,
  type Inspection,
  LIMITS,
  type MediaInfo,
  type OpenAsset,
  type Services,
  type TriState,
} from '@pare/contracts';
import { createTimeSlicer } from '@pare/formats';

import { isSameFingerprint } from '../ledger';
import { inspectUri } from '../pipeline';
import { countPixels } from '../planning';
import type { DetailsLoader } from './details-loader';
import type { IndexEntry } from './index-entry';
import type { ItemTable } from './item-table';

const BATCH_SIZE = 12;

interface InspectorDependencies {
  services: Services;
  openAsset: OpenAsset;
  log: DiagnosticsLog;
  table: ItemTable;
  detailsLoader: DetailsLoader;
}

interface CachedInspection {
  fingerprint: Fingerprint;
  inspection: Inspection;
}

type InspectEntries = (
  entries: readonly IndexEntry[],
  signal: CancellationSignal,
  onBatch: () => void,
) => Promise<void>;

export function createItemInspector(dependencies: InspectorDependencies): InspectEntries {
  const { services, openAsset, log, table, detailsLoader } = dependencies;
  const cachedById = new Map<string, CachedInspection>();

  async function detectTransparency(uri: string, info: MediaInfo): Promise<TriState> {
    if (!('hasAlphaChannel' in info)) return 'unknown';
    if (!info.hasAlphaChannel) return 'no';
    const pixelCount = countPixels(info.displaySize);
    if (info.type === 'video' || pixelCount > LIMITS.maxLosslessPngPixels) return 'unknown';
    return (await services.decoder.hasTransparentPixel(uri)) ? 'yes' : 'no';
  }

  async function readInspection(
    { details, fingerprint, hasEditHistory }: AssetSnapshot,
    signal: CancellationSignal,
  ): Promise<Inspection | null> {
    const cached = cachedById.get(details.id);
    if (cached && isSameFingerprint(cached.fingerprint, fingerprint)) return cached.inspection;
    if (details.isCloudOnly) return null;

    const file = await openAsset(details.id, { allowDownload: false, signal });
    try {
      const info = await inspectUri(services.files, file.uri);
      const hasTransparency = await detectTransparency(file.uri, info);
      const inspection = { info, hasTransparency, hasEditHistory };
      cachedById.set(details.id, { fingerprint, inspection });
      return inspection;
    } finally {
      await file.close();
    }
  }

  async function inspectBatch(batch: IndexEntry[], signal: CancellationSignal): Promise<void> {
    const lookups = await services.library.lookUpAssets(batch.map((entry) => entry.id));
    for (const [index, lookup] of lookups.entries()) {
      if (signal.aborted) return;
      if (lookup.presence !== 'present') continue;
      // Cloud offload does not modify an asset, so cached details can be out of date.
      detailsLoader.applyDetails(batch[index], lookup.snapshot.details);
      try {
        table.setInspection(batch[index], await readInspection(lookup.snapshot, signal));
      } catch (error) {
        // The item stays selectable, and its job reports the cause.
        if (!signal.aborted) log.recordEvent('inspection-failed', { code: getErrorCode(error) });
      }
    }
  }

  return async (entries, signal, onBatch) => {
    const slicer = createTimeSlicer();
    const pendingEntries = entries.filter((entry) => !entry.item.inspection);
    for (let start = 0; start < pendingEntries.length && !signal.aborted; start += BATCH_SIZE) {
      await inspectBatch(pendingEntries.slice(start, start + BATCH_SIZE), signal);
      onBatch();
      if (slicer.isSliceOver()) await slicer.yieldToEventLoop();
    }
  };
}
