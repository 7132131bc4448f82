import type { EncoderCapabilities, ImageFormat, PhotoFormat } from '@pare/contracts';
import { DECODABLE_AUDIO_CODECS } from '../tools/ffmpeg-options';
import type { MediaTools } from '../tools/media-tools';

const SHARP_FORMATS: ImageFormat[] = ['jpeg', 'png', 'webp', 'gif', 'avif', 'tiff'];

export function describeCapabilities(tools: MediaTools): EncoderCapabilities {
  const photoFormats: PhotoFormat[] = tools.canEncodeHeic ? ['heic', 'jpeg'] : ['jpeg'];
  return {
    videoCodecs: tools.canEncodeHevc ? ['hevc', 'h264'] : ['h264'],
    videoContainer: 'mp4',
    hdrTransfers: tools.canEncodeHevc ? ['hlg', 'pq'] : [],
    // Not MP3, which FFmpeg's MP4 header calls stereo whatever the stream holds.
    passthroughAudioCodecs: ['aac', 'ac3', 'alac'],
    maxAacChannelCount: 8,
    photoFormats,
    heicKeepsGainMap: false,
    heicKeepsAlpha: tools.canEncodeHeic,
    colorProfileFormats: photoFormats,
    decodableImageFormats: tools.heicDecoder ? [...SHARP_FORMATS, 'heic'] : SHARP_FORMATS,
    decodableVideoContainers: ['mp4', 'mov', '3gp', 'webm'],
    decodableVideoCodecs: ['h264', 'hevc', 'av1', 'vp8', 'vp9', 'h263', 'mpeg4', 'prores', 'mjpeg'],
    decodableAudioCodecs: DECODABLE_AUDIO_CODECS,
  };
}
