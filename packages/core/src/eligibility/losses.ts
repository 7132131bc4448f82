import type { EncoderCapabilities, Loss, Preset, VideoInfo } from '@pare/contracts';

import { canKeepGainMap, isLosslessPng, planAudio } from '../planning';
import type { SourceFacts } from './source-facts';

function getVideoLosses(
  info: VideoInfo,
  preset: Preset,
  capabilities: EncoderCapabilities,
): Loss[] {
  const audio = planAudio(info.audioTracks, preset, capabilities);
  const isDownmixed = audio.mode === 'aac' && audio.channelCount < info.audioTracks[0].channelCount;
  const losses: Loss[] = [];
  if (info.hasDepth) losses.push('depth');
  if (info.isSpherical) losses.push('spherical-view');
  if (info.videoTrackCount > 1) losses.push('extra-video-tracks');
  if (info.audioTracks.length > 1) losses.push('extra-audio-tracks');
  if (isDownmixed) losses.push('surround-sound');
  if (info.hasSubtitles) losses.push('subtitles');
  if (info.hasLogTransfer) losses.push('hdr');
  if (info.hasDolbyVision) losses.push('dolby-vision');
  if (info.hasHdr10Plus) losses.push('hdr10-plus');
  return losses;
}

/** The content that an eligible source is known to hold and its copy will not. */
export function getLosses(
  facts: SourceFacts,
  preset: Preset,
  capabilities: EncoderCapabilities,
): Loss[] {
  const { info } = facts;
  const image = info?.type === 'image' ? info : null;
  const losses = info?.type === 'video' ? getVideoLosses(info, preset, capabilities) : [];
  if (facts.kind === 'live' || (image && image.embeddedVideoBytes > 0)) losses.push('motion');
  if (image?.hasSoundClip) losses.push('sound-clip');
  if (image?.hasDepth) losses.push('depth');
  // Only a lossless PNG keeps its XMP, which holds the projection.
  if (image?.isSpherical && !isLosslessPng(facts.kind, preset)) losses.push('spherical-view');
  if (image?.hasExtraImages || facts.representsBurst) losses.push('extra-images');
  if (facts.flags.hasGainMap === 'yes' && !canKeepGainMap(preset.photoFormat, capabilities)) {
    losses.push('hdr');
  }
  if (facts.hasEditHistory) losses.push('edit-history');
  if (facts.isLocationHidden) losses.push('location-unknown');
  return losses;
}
