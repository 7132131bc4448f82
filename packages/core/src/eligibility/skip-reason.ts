import {
  BYTES_PER_MB,
  type EncoderCapabilities,
  type MediaInfo,
  type Preset,
  type SkipReason,
} from '@pare/contracts';

import {
  canKeepAlpha,
  canKeepGainMap,
  hasStandardColor,
  isLosslessPng,
  planVideoRates,
} from '../planning';
import type { SourceFacts } from './source-facts';

function canDecode(info: MediaInfo, capabilities: EncoderCapabilities): boolean {
  if (info.type === 'image') {
    return capabilities.decodableImageFormats.includes(info.format);
  }
  if (info.type !== 'video') {
    return false;
  }
  const audioCodec = info.audioTracks.length > 0 ? info.audioTracks[0].codec : null;
  return (
    capabilities.decodableVideoContainers.includes(info.container) &&
    capabilities.decodableVideoCodecs.includes(info.codec) &&
    (audioCodec === null ||
      capabilities.decodableAudioCodecs.includes(audioCodec) ||
      capabilities.passthroughAudioCodecs.includes(audioCodec))
  );
}

function getVideoHdrReason(
  { flags, info }: SourceFacts,
  preset: Preset,
  { hdrTransfers }: EncoderCapabilities,
): SkipReason | null {
  const video = info?.type === 'video' ? info : null;
  // Dolby Vision profiles 5 and 10.0 have no base layer that shows right without their metadata.
  if (video?.hasDolbyVision && !hasStandardColor(video.color)) {
    return 'hdr-unsupported';
  }
  if (flags.isHdr !== 'yes') {
    return null;
  }
  const canKeepHdr = video?.hdrTransfer
    ? hdrTransfers.includes(video.hdrTransfer)
    : hdrTransfers.length > 0;
  if (!canKeepHdr) {
    return 'hdr-unsupported';
  }
  return preset.videoCodec === 'hevc' ? null : 'hdr-needs-hevc';
}

function getPhotoHdrReason(
  { flags }: SourceFacts,
  preset: Preset,
  capabilities: EncoderCapabilities,
): SkipReason | null {
  if (flags.isHdr === 'yes' && flags.hasGainMap !== 'unknown') {
    // No photo encoder writes a PQ or HLG base image, with a gain map or without.
    return flags.hasGainMap === 'no' ? 'hdr-needs-gain-map' : 'hdr-unsupported';
  }
  if (flags.hasGainMap !== 'yes' || preset.allowSdrCopy) {
    return null;
  }
  if (!canKeepGainMap('heic', capabilities)) {
    return 'hdr-unsupported';
  }
  return preset.photoFormat === 'heic' ? null : 'hdr-needs-heic';
}

function canKeepTransparency(
  { kind }: SourceFacts,
  preset: Preset,
  capabilities: EncoderCapabilities,
): boolean {
  return (
    kind !== 'video' &&
    (isLosslessPng(kind, preset) || canKeepAlpha(preset.photoFormat, capabilities))
  );
}

function isAlreadySmaller(
  { kind, video, assetBytes }: SourceFacts,
  preset: Preset,
  capabilities: EncoderCapabilities,
): boolean {
  if (kind === 'video') {
    return video !== null && !planVideoRates(video, preset, capabilities).isBelowSource;
  }
  return (
    preset.targetCoversPhotos &&
    preset.targetMode === 'mb' &&
    assetBytes !== null &&
    preset.targetValue * BYTES_PER_MB >= assetBytes
  );
}

/** The first reason that is known to apply. An unknown fact never causes a skip. */
export function getSkipReason(
  facts: SourceFacts,
  preset: Preset,
  capabilities: EncoderCapabilities,
): SkipReason | null {
  const { flags, info } = facts;
  if (flags.isRaw === 'yes') return 'raw';
  if (flags.isSlowMotion === 'yes') return 'slow-motion';
  if (flags.isSpatial === 'yes') return 'spatial';
  if (flags.isAnimated === 'yes') return 'animated';
  if (info !== null && !canDecode(info, capabilities)) return 'unsupported-format';

  const getHdrReason = facts.kind === 'video' ? getVideoHdrReason : getPhotoHdrReason;
  const hdrReason = getHdrReason(facts, preset, capabilities);
  if (hdrReason !== null) return hdrReason;

  if (facts.hasTransparency === 'yes' && !canKeepTransparency(facts, preset, capabilities)) {
    return 'transparency';
  }
  return isAlreadySmaller(facts, preset, capabilities) ? 'already-smaller' : null;
}
