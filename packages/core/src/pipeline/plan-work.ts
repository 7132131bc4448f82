import {
  type AssetSnapshot,
  type EncoderCapabilities,
  type ImageInfo,
  PareError,
  type PipelineSource,
  type PixelSize,
  type PlannedWork,
  type PlanOutcome,
  type Preset,
  type Services,
  type VideoInfo,
} from '@pare/contracts';
import { resolveCaptureMetadata } from '@pare/formats';

import { getExceededLimit, getOpenedFacts, getSkipReason, type SourceFacts } from '../eligibility';
import { estimatePhotoBytes } from '../estimate/photo-size-model';
import {
  getPhotoTargetBytes,
  getStreamBytes,
  isLosslessPng,
  planLosslessPng,
  planPhoto,
  planVideo,
  planVideoRates,
} from '../planning';
import { adaptPreset } from '../presets';
import { inspectUri, openByteSource } from './inspect-uri';

/** A video's clean aperture can hide up to a tenth of the size that the library lists. */
const MIN_SHARE_OF_LISTED_EDGE = { image: 0.99, video: 0.9 };

function sortEdges({ width, height }: PixelSize): number[] {
  return [Math.min(width, height), Math.max(width, height)];
}

/** A library may hand out the small local version of a cloud original without saying so. */
function assertFullSize(info: VideoInfo | ImageInfo, { fingerprint }: AssetSnapshot): void {
  const openedEdges = sortEdges(info.displaySize);
  const listedEdges = sortEdges(fingerprint);
  const minShare = MIN_SHARE_OF_LISTED_EDGE[info.type];
  if (openedEdges.every((edge, index) => edge < listedEdges[index] * minShare)) {
    throw new PareError(
      'download-failed',
      `The opened file is ${openedEdges.join('x')}, but the asset is ${listedEdges.join('x')}`,
    );
  }
}

function assertWithinLimits(facts: SourceFacts, preset: Preset): void {
  const code = getExceededLimit(facts, preset);
  if (code !== null) {
    const { displaySize, video } = facts;
    const extent = video ? `${video.durationSec} s` : `${displaySize.width}x${displaySize.height}`;
    throw new PareError(code, `A source of ${extent} exceeds the limit`);
  }
}

function planVideoWork(
  capabilities: EncoderCapabilities,
  source: PipelineSource,
  preset: Preset,
  info: VideoInfo,
): PlannedWork {
  const metadata = resolveCaptureMetadata(info.metadata, source.snapshot.attributes);
  const { videoBitsPerSec, audioBitsPerSec, targetBytes } = planVideoRates(
    info,
    preset,
    capabilities,
  );
  return {
    source,
    preset,
    plan: planVideo(info, metadata, preset, capabilities),
    targetBytes: preset.targetMode === 'auto' ? null : targetBytes,
    estimatedOutputBytes: getStreamBytes(videoBitsPerSec + audioBitsPerSec, info.durationSec),
    hasTransparency: false,
  };
}

async function planImageWork(
  { files }: Services,
  capabilities: EncoderCapabilities,
  source: PipelineSource,
  preset: Preset,
  facts: SourceFacts & { info: ImageInfo },
): Promise<PlannedWork> {
  const hasTransparency = facts.hasTransparency === 'yes';
  const photo = {
    file: await openByteSource(files, source.uri),
    info: facts.info,
    metadata: resolveCaptureMetadata(facts.info.metadata, source.snapshot.attributes),
    hasTransparency,
  };
  const plan = isLosslessPng(facts.kind, preset)
    ? await planLosslessPng(photo)
    : await planPhoto(photo, preset, capabilities);
  const targetBytes = getPhotoTargetBytes(facts.stillBytes, preset);
  const maxBytes = plan.type === 'photo' && targetBytes !== null ? targetBytes : Infinity;
  const estimatedOutputBytes = Math.round(Math.min(estimatePhotoBytes(facts, preset), maxBytes));
  return { source, preset, plan, targetBytes, estimatedOutputBytes, hasTransparency };
}

export async function planWork(
  services: Services,
  capabilities: EncoderCapabilities,
  source: PipelineSource,
  requestedPreset: Preset,
): Promise<PlanOutcome> {
  const preset = adaptPreset(requestedPreset, capabilities);
  const info = await inspectUri(services.files, source.uri);
  const headerFacts = getOpenedFacts(source.snapshot, info, 'unknown');
  const headerReason = getSkipReason(headerFacts, preset, capabilities);
  if (info.type !== 'video' && info.type !== 'image') {
    return { status: 'skipped', reason: headerReason ?? 'unsupported-format' };
  }
  // Only `already-smaller` can still be superseded, by a reason that requires decoding.
  if (headerReason !== null && headerReason !== 'already-smaller') {
    return { status: 'skipped', reason: headerReason };
  }
  assertFullSize(info, source.snapshot);
  assertWithinLimits(headerFacts, preset);

  const isTransparent =
    info.type === 'image' &&
    info.hasAlphaChannel &&
    (await services.decoder.hasTransparentPixel(source.uri));
  const facts = getOpenedFacts(source.snapshot, info, isTransparent ? 'yes' : 'no');
  const reason = getSkipReason(facts, preset, capabilities);
  if (reason !== null) {
    return { status: 'skipped', reason };
  }
  const work =
    info.type === 'video'
      ? planVideoWork(capabilities, source, preset, info)
      : await planImageWork(services, capabilities, source, preset, { ...facts, info });
  return { status: 'planned', work };
}
