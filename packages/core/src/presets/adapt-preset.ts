import type { EncoderCapabilities, Preset } from '@pare/contracts';

/** Falls back to H.264 and JPEG, which every device encodes. Returns `preset` if it fits as is. */
export function adaptPreset(preset: Preset, capabilities: EncoderCapabilities): Preset {
  const { videoCodecs, photoFormats } = capabilities;
  const videoCodec = videoCodecs.includes(preset.videoCodec) ? preset.videoCodec : 'h264';
  const photoFormat = photoFormats.includes(preset.photoFormat) ? preset.photoFormat : 'jpeg';
  if (videoCodec === preset.videoCodec && photoFormat === preset.photoFormat) {
    return preset;
  }
  return { ...preset, videoCodec, photoFormat };
}
