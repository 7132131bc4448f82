import type { LibraryItem, SkipReason } from '@pare/contracts';
import { t } from 'i18next';
import type { IconName } from '../../components/Icon';
import { formatBytes, formatDuration } from '../../utils/format';

interface TypeBadge {
  icon: IconName | null;
  text: string | null;
}

export function isHdrItem({ details, inspection }: LibraryItem): boolean {
  const info = inspection?.info;
  if (info?.type === 'video' || info?.type === 'image') {
    return info.hdrTransfer !== null || (info.type === 'image' && info.hasGainMap);
  }
  return details?.flags.isHdr === 'yes' || details?.flags.hasGainMap === 'yes';
}

/** A plain photo has neither icon nor text, as in the system's galleries. */
export function getTypeBadge(item: LibraryItem, skipReason: SkipReason | null): TypeBadge {
  const { kind } = item.details ?? item.asset;
  if (kind === 'video') {
    const { durationSec } = item.asset;
    return { icon: 'play', text: durationSec === null ? null : formatDuration(durationSec) };
  }
  if (skipReason === 'raw') {
    return { icon: null, text: 'RAW' };
  }
  if (kind === 'photo') {
    return { icon: null, text: null };
  }
  return {
    icon: kind === 'live' ? 'motion-play-outline' : null,
    text: t(`library:filters.kinds.${kind}`),
  };
}

/** The kind, size and duration, as far as they are known. */
export function listItemFacts({ asset, details }: LibraryItem): string[] {
  return [
    t(`library:item.kinds.${(details ?? asset).kind}`),
    details && formatBytes(details.bytes),
    asset.durationSec === null ? null : formatDuration(asset.durationSec),
  ].filter((fact) => fact !== null);
}
