import type { AssetFlags, MediaInfo, TriState } from '@pare/contracts';

function toTriState(value: boolean | undefined): TriState {
  return value ? 'yes' : 'no';
}

/** The flags that a file's content establishes. A library can know more, such as a paired RAW. */
export function getAssetFlags(info: MediaInfo): AssetFlags {
  const video = info.type === 'video' ? info : undefined;
  const image = info.type === 'image' ? info : undefined;
  const media = video ?? image;
  return {
    isRaw: toTriState(info.type === 'raw'),
    isSlowMotion: toTriState(video?.isSlowMotion),
    isSpatial: toTriState(media?.isSpatial),
    isAnimated: toTriState(image?.isAnimated),
    isHdr: toTriState(media && media.hdrTransfer !== null),
    hasGainMap: toTriState(image?.hasGainMap),
  };
}
