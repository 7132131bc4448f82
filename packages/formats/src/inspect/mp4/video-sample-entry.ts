import type { PixelSize, SourceVideoCodec } from '@pare/contracts';
import { ByteReader } from '../../binary/byte-reader';
import { type Box, parseBoxes } from '../../containers/boxes';

const CODEC_PATTERNS: [SourceVideoCodec, RegExp][] = [
  ['h264', /avc[1-4]|dva[1v]/],
  ['hevc', /hvc1|hev1|dvh[1e]/],
  ['av1', /av01|dav1/],
  ['vp8', /vp08/],
  ['vp9', /vp09/],
  ['h263', /[shH]263/],
  ['mpeg4', /mp4v/],
  ['prores', /apc[hnso]|ap4[hx]/],
  ['mjpeg', /jpeg|mjp[ab]/],
];

export interface VideoSampleEntry {
  codec: SourceVideoCodec;
  size: PixelSize;
  bitsPerPixel: number;
  boxes: Box[];
}

export function parseVideoSampleEntry({ type, body }: Box): VideoSampleEntry {
  const reader = new ByteReader(body).skip(24);
  const size = { width: reader.readUint16(), height: reader.readUint16() };
  reader.skip(46); // Resolution, frame count and compressor name.
  return {
    codec: CODEC_PATTERNS.find(([, pattern]) => pattern.test(type))?.[0] ?? 'other',
    size,
    bitsPerPixel: reader.readUint16(),
    boxes: parseBoxes(reader.skip(2).readRemainingBytes()),
  };
}
