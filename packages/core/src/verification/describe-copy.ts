import type {
  CopyReport,
  ImageInfo,
  MediaProperty,
  MediaSummary,
  PlannedWork,
  PropertyChange,
  VideoInfo,
  VideoPlan,
} from '@pare/contracts';

import { formatAudio, formatCodec, formatColor, formatFrameRate, formatSize } from './labels';

type CopyDescription = Pick<CopyReport, 'source' | 'output' | 'kept' | 'changed'>;

function summarizeMedia(info: VideoInfo | ImageInfo, hasTransparency: boolean): MediaSummary {
  const video = info.type === 'video' ? info : null;
  return {
    displaySize: info.displaySize,
    durationSec: video ? video.durationSec : null,
    framesPerSec: video ? video.framesPerSec : null,
    hasSound: video !== null && video.audioTracks.length > 0,
    hasTransparency,
  };
}

function compareVideoStreams({ source, audio, framesPerSec }: VideoPlan): PropertyChange[] {
  const frameRate: PropertyChange = {
    property: 'frame-rate',
    from: formatFrameRate(source.framesPerSec),
    to: formatFrameRate(framesPerSec),
  };
  if (audio.mode === 'none') {
    return [frameRate];
  }
  const from = formatAudio(source.audioTracks[0]);
  const to = audio.mode === 'copy' ? from : formatAudio({ ...audio, codec: 'aac' });
  return [frameRate, { property: 'sound', from, to }];
}

/** Lists only what the source has: a photo without a location has none to keep. */
function listCarriedProperties(work: PlannedWork, output: VideoInfo | ImageInfo): MediaProperty[] {
  const { metadata } = work.plan;
  const isLocationKnown = work.source.snapshot.attributes.location !== 'unknown';
  const kept: MediaProperty[] = [];
  if (work.plan.type === 'png') kept.push('picture');
  if (metadata.capturedAt !== null) kept.push('date');
  if (metadata.location !== null && isLocationKnown) kept.push('location');
  if (metadata.cameraModel !== null && output.metadata.cameraModel === metadata.cameraModel) {
    kept.push('camera');
  }
  if (output.type === 'video') kept.push('duration');
  if (output.type === 'video' ? output.hdrTransfer !== null : output.hasGainMap) kept.push('hdr');
  if (work.hasTransparency) kept.push('transparency');
  return kept;
}

/** What Compare and Review say about an output that has passed verification. */
export function describeCopy(work: PlannedWork, output: VideoInfo | ImageInfo): CopyDescription {
  const { plan, hasTransparency } = work;
  const { source } = plan;
  const comparisons: PropertyChange[] = [
    { property: 'format', from: formatCodec(source), to: formatCodec(output) },
    {
      property: 'dimensions',
      from: formatSize(source.displaySize),
      to: formatSize(output.displaySize),
    },
    ...(plan.type === 'video' ? compareVideoStreams(plan) : []),
    // A lossless PNG has the same colours at whatever depth it stores them.
    {
      property: 'color-profile',
      from: formatColor(source),
      to: formatColor(plan.type === 'png' ? source : output),
    },
  ];
  const unchanged = comparisons.filter(({ from, to }) => from === to);
  return {
    source: summarizeMedia(source, hasTransparency),
    output: summarizeMedia(output, hasTransparency),
    kept: [...listCarriedProperties(work, output), ...unchanged.map(({ property }) => property)],
    changed: comparisons.filter(({ from, to }) => from !== to),
  };
}
