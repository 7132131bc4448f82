import type { ImageInfo, PhotoPlan, VideoInfo, VideoPlan } from '@pare/contracts';
import { BUILT_IN_PRESETS, inspectUri } from '@pare/core';
import { planPhoto, planVideo } from '../../../packages/core/src/planning';
import {
  createTemporaryPath,
  generateVideo,
  importUri,
  openTestSandbox,
  type VideoOptions,
} from '../../../test/support';
import { withFileSource } from '../file-source';

const PRESET = BUILT_IN_PRESETS.balanced;
const LUMA_STEP = 4;
export const FRAME_INDEX_PERIOD = 50;

/** Each frame is flat, and its luma encodes its index modulo `FRAME_INDEX_PERIOD`. */
export function generateIndexedVideo({ videoFilter = 'null', ...options }: VideoOptions = {}) {
  const indexFilter = `geq=lum='16+mod(N,${FRAME_INDEX_PERIOD})*${LUMA_STEP}':cb=128:cr=128`;
  return generateVideo(createTemporaryPath('indexed.mp4'), {
    width: 64,
    height: 64,
    videoBitsPerSec: 200_000,
    videoFilter: `${indexFilter},${videoFilter}`,
    ...options,
  });
}

/** `luma` is a full-range sample of a frame from `generateIndexedVideo`. */
export function decodeFrameIndex(luma: number): number {
  return Math.round((luma * 219) / 255 / LUMA_STEP);
}

export async function openFile(filePath: string) {
  const sandbox = await openTestSandbox();
  return { sandbox, ...sandbox.services, uri: await importUri(sandbox, filePath) };
}

/** The request that the Balanced preset makes for the file, with `changes` applied to its plan. */
export async function prepareRun(filePath: string, changes: Partial<VideoPlan | PhotoPlan> = {}) {
  const { sandbox, encoder, files, uri } = await openFile(filePath);
  const info = (await inspectUri(files, uri)) as VideoInfo | ImageInfo;
  const { metadata, hasAlphaChannel: hasTransparency } = info;
  const capabilities = await encoder.getCapabilities();
  const basePlan =
    info.type === 'video'
      ? planVideo(info, metadata, PRESET, capabilities)
      : await withFileSource(filePath, (file) =>
          planPhoto({ file, info, metadata, hasTransparency }, PRESET, capabilities),
        );
  const plan = { ...basePlan, ...changes } as VideoPlan | PhotoPlan;
  const outputPath = `copy.${plan.type === 'video' ? plan.container : plan.format}`;
  return { sandbox, request: { runId: 'run', sourceUri: uri, outputPath, plan } };
}

/** Resolves with the path of the output. */
export async function encodeFile(filePath: string, changes: Partial<VideoPlan | PhotoPlan> = {}) {
  const { sandbox, request } = await prepareRun(filePath, changes);
  return sandbox.resolvePath((await sandbox.services.encoder.start(request)).uri);
}
