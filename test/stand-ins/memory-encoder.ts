import {
  type Encoder,
  type EncoderCapabilities,
  type EncodeRequest,
  type EncoderPlan,
  type VideoPlan,
} from '@pare/contracts';
import { type Content, readContent } from './media/content';
import { buildHeicFile } from './media/heic-file';
import { buildJpegFile } from './media/jpeg-file';
import type { MemoryFile } from './media/memory-file';
import { type AacTrack, buildVideoFile, VIDEO_HEADER_BYTES } from './media/video-file';
import { type FileResolver, getWorkUri } from './memory-files';
import { RunSimulator } from './run-simulator';

const MIN_PHOTO_BYTES = 4000;
/** At quality 1 and full size, relative to the source. */
const PHOTO_SIZE_RATIOS = { heic: 0.6, jpeg: 0.9 };

export class EncoderState extends RunSimulator<EncodeRequest> {
  /** Makes each output this fraction of its source's size, whatever the plan says. */
  outputFraction: number | null = null;
  /** Multiplies each output's size: 2 is an encoder that overshoots twofold. */
  sizeFactor = 1;
  capabilities: EncoderCapabilities = {
    videoCodecs: ['hevc', 'h264'],
    videoContainer: 'mov',
    hdrTransfers: ['hlg', 'pq'],
    passthroughAudioCodecs: ['aac'],
    maxAacChannelCount: 2,
    photoFormats: ['heic', 'jpeg'],
    heicKeepsGainMap: true,
    heicKeepsAlpha: true,
    colorProfileFormats: ['heic', 'jpeg'],
    decodableImageFormats: ['jpeg', 'heic', 'png'],
    decodableVideoContainers: ['mp4', 'mov'],
    decodableVideoCodecs: ['h264', 'hevc'],
    decodableAudioCodecs: ['aac'],
  };
}

export function createMemoryEncoder(state: EncoderState, resolveFile: FileResolver): Encoder {
  return {
    subscribe: state.progressEvents.subscribe,
    getCapabilities: async () => state.capabilities,
    async start(request) {
      const { plan, outputPath } = request;
      const source = resolveFile(request.sourceUri);
      const content = readContent(source);
      const { outputFraction, sizeFactor } = state;
      const baseBytes =
        outputFraction === null ? getPlannedBytes(plan) : source.size * outputFraction;
      const output = buildOutput(plan, content, Math.round(baseBytes * sizeFactor));
      await state.startRun(request, content.contentId, outputPath, output);
      return { uri: getWorkUri(outputPath), bytes: output.size };
    },
    cancel: async (runId) => state.rejectRuns('cancelled', runId),
  };
}

function getPlannedBytes(plan: EncoderPlan): number {
  if (plan.type === 'video') {
    const bitsPerSec = plan.videoBitsPerSec + (getAudioTracks(plan)[0]?.bitsPerSec ?? 0);
    return VIDEO_HEADER_BYTES + (bitsPerSec * getDurationSec(plan)) / 8;
  }
  const { width, height } = plan.source.displaySize;
  const pixelRatio = (plan.displaySize.width * plan.displaySize.height) / (width * height);
  const bytes = plan.source.bytes * pixelRatio * plan.quality * PHOTO_SIZE_RATIOS[plan.format];
  return Math.max(MIN_PHOTO_BYTES, bytes);
}

function buildOutput(plan: EncoderPlan, source: Content, bytes: number): MemoryFile {
  const { contentId } = source;
  if (plan.type === 'video') {
    const durationSec = getDurationSec(plan);
    const audioTracks = getAudioTracks(plan);
    return buildVideoFile({ ...plan, contentId, bytes, durationSec, audioTracks });
  }
  const isTransparent = plan.keepAlpha && source.isTransparent;
  const spec = { ...plan, contentId, bytes, isTransparent, hasGainMap: plan.keepGainMap };
  return plan.format === 'heic' ? buildHeicFile(spec) : buildJpegFile(spec);
}

function getDurationSec({ source, timeRange }: VideoPlan): number {
  return timeRange
    ? Math.min(timeRange.durationSec, source.durationSec - timeRange.startSec)
    : source.durationSec;
}

function getAudioTracks({ audio, source }: VideoPlan): AacTrack[] {
  if (audio.mode === 'none') return [];
  if (audio.mode === 'aac') return [audio];
  return source.audioTracks.filter((track) => track.trackIndex === audio.trackIndex);
}
