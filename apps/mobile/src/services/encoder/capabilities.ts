import type {
  EncoderCapabilities,
  HdrTransfer,
  ImageFormat,
  SourceAudioCodec,
  SourceVideoCodec,
} from '@pare/contracts';
import type { PhotoSupport, VideoSupport } from '@pare/native-media';
import type { PhonePlatform } from '../native-libraries';

const IMAGE_FORMATS: ImageFormat[] = ['jpeg', 'heic', 'avif', 'png', 'webp', 'gif', 'tiff', 'bmp'];

const VIDEO_CODECS: Partial<Record<string, SourceVideoCodec>> = {
  'video/avc': 'h264',
  'video/hevc': 'hevc',
  'video/av01': 'av1',
  'video/x-vnd.on2.vp8': 'vp8',
  'video/x-vnd.on2.vp9': 'vp9',
  'video/3gpp': 'h263',
  'video/mp4v-es': 'mpeg4',
  'video/prores': 'prores',
};

const AUDIO_CODECS: Partial<Record<string, SourceAudioCodec>> = {
  'audio/mp4a-latm': 'aac',
  'audio/mpeg': 'mp3',
  'audio/opus': 'opus',
  'audio/vorbis': 'vorbis',
  'audio/3gpp': 'amr',
  'audio/raw': 'pcm',
  'audio/ac3': 'ac3',
  'audio/alac': 'alac',
  'audio/flac': 'flac',
};

/** What holds on every supported model. The native module reports the rest. */
const FIXED_CAPABILITIES = {
  ios: {
    videoContainer: 'mov',
    heicKeepsGainMap: true,
    heicKeepsAlpha: true,
    colorProfileFormats: ['heic', 'jpeg'],
    decodableVideoContainers: ['mp4', 'mov', '3gp'],
    decodableVideoCodecs: ['h264', 'hevc', 'mpeg4', 'mjpeg'],
    decodableAudioCodecs: ['aac', 'mp3', 'pcm', 'ac3', 'alac', 'flac'],
  },
  android: {
    videoContainer: 'mp4',
    heicKeepsGainMap: false,
    heicKeepsAlpha: false,
    colorProfileFormats: ['jpeg'],
    decodableVideoContainers: ['mp4', 'mov', '3gp', 'webm'],
    decodableVideoCodecs: [],
    decodableAudioCodecs: [],
  },
} satisfies Record<PhonePlatform['os'], Partial<EncoderCapabilities>>;

export function createCapabilities(
  { os }: PhonePlatform,
  video: VideoSupport,
  photo: PhotoSupport,
): EncoderCapabilities {
  const fixed = FIXED_CAPABILITIES[os];
  const hdrTransfers: HdrTransfer[] = [];
  if (video.encodesHevc && video.encodesHlg) hdrTransfers.push('hlg');
  if (video.encodesHevc && video.encodesPq) hdrTransfers.push('pq');
  return {
    ...fixed,
    videoCodecs: video.encodesHevc ? ['hevc', 'h264'] : ['h264'],
    hdrTransfers,
    passthroughAudioCodecs: ['aac'],
    maxAacChannelCount: 2,
    photoFormats: photo.encodesHeic ? ['heic', 'jpeg'] : ['jpeg'],
    heicKeepsGainMap: photo.encodesHeic && fixed.heicKeepsGainMap,
    heicKeepsAlpha: photo.encodesHeic && fixed.heicKeepsAlpha,
    decodableImageFormats: IMAGE_FORMATS.filter((format) =>
      photo.decoderMimeTypes.includes(`image/${format}`),
    ),
    decodableVideoCodecs: [
      ...fixed.decodableVideoCodecs,
      ...video.decoderMimeTypes.flatMap((mimeType) => VIDEO_CODECS[mimeType] ?? []),
    ],
    decodableAudioCodecs: [
      ...fixed.decodableAudioCodecs,
      ...video.decoderMimeTypes.flatMap((mimeType) => AUDIO_CODECS[mimeType] ?? []),
    ],
  };
}
