import type { BuiltInPresetId, Preset } from '@pare/contracts';

const BALANCED: Preset = {
  id: 'balanced',
  name: 'Balanced',
  targetMode: 'percent',
  targetValue: 40,
  targetCoversPhotos: false,
  videoCodec: 'hevc',
  audioKbps: 128,
  maxFps: null,
  maxVideoShortEdge: null,
  photoFormat: 'heic',
  photoQuality: 0.7,
  maxLongEdge: null,
  allowSdrCopy: false,
  pngLossless: true,
  builtIn: true,
};

export const BUILT_IN_PRESETS: Record<BuiltInPresetId, Preset> = {
  high: {
    ...BALANCED,
    id: 'high',
    name: 'High quality',
    targetValue: 65,
    audioKbps: null,
    photoQuality: 0.85,
  },
  balanced: BALANCED,
  small: {
    ...BALANCED,
    id: 'small',
    name: 'Small',
    targetValue: 20,
    audioKbps: 96,
    maxFps: 30,
    maxVideoShortEdge: 1080,
    photoQuality: 0.55,
    maxLongEdge: 3072,
    pngLossless: false,
  },
};
