import { BitReader } from '../../binary/bit-reader';
import type { BitstreamInfo } from './bitstream-info';
import { CHROMA_FORMAT, readCroppedSize, readVui } from './sps-fields';

/** Baseline, Main and Extended, which are always 8-bit 4:2:0. */
const BASIC_PROFILES = [66, 77, 88];

function skipScalingLists(reader: BitReader, listCount: number): void {
  for (let listIndex = 0; listIndex < listCount; listIndex++) {
    if (!reader.readFlag()) continue;
    const coefficientCount = listIndex < 6 ? 16 : 64;
    let scale = 8;
    for (let index = 0; index < coefficientCount && scale !== 0; index++) {
      scale = (scale + reader.readSignedExpGolomb()) & 0xff;
    }
  }
}

function readSampleFormat(reader: BitReader): { chromaFormat: number; bitDepth: number } {
  const chromaFormat = reader.readExpGolomb();
  const isYuv444 = chromaFormat === CHROMA_FORMAT.yuv444;
  if (isYuv444) reader.skip(1); // separate_colour_plane_flag
  const bitDepth = reader.readExpGolomb() + 8;
  reader.skipExpGolomb(1).skip(1); // Chroma bit depth and transform bypass.
  if (reader.readFlag()) skipScalingLists(reader, isYuv444 ? 12 : 8);
  return { chromaFormat, bitDepth };
}

function skipPictureOrderCount(reader: BitReader): void {
  const type = reader.readExpGolomb();
  if (type === 0) reader.skipExpGolomb(1);
  if (type === 1) {
    const cycleLength = reader.skip(1).skipExpGolomb(2).readExpGolomb();
    reader.skipExpGolomb(cycleLength);
  }
}

/** Parses the payload of a sequence parameter set (ITU-T H.264). */
export function parseH264Sps(payload: Uint8Array): BitstreamInfo {
  const reader = new BitReader(payload);
  const profile = reader.readBits(8);
  reader.skip(16).skipExpGolomb(1); // Constraints, level and id.
  const { chromaFormat, bitDepth } = BASIC_PROFILES.includes(profile)
    ? { chromaFormat: CHROMA_FORMAT.yuv420, bitDepth: 8 }
    : readSampleFormat(reader);
  reader.skipExpGolomb(1); // log2_max_frame_num_minus4
  skipPictureOrderCount(reader);
  reader.skipExpGolomb(1).skip(1); // Reference frame count and gap flag.

  const width = (reader.readExpGolomb() + 1) * 16;
  const fieldHeight = (reader.readExpGolomb() + 1) * 16;
  const fieldCount = reader.readFlag() ? 1 : 2;
  if (fieldCount === 2) reader.skip(1); // mb_adaptive_frame_field_flag
  reader.skip(1); // direct_8x8_inference_flag
  const codedSize = { width, height: fieldHeight * fieldCount };
  const size = readCroppedSize(reader, codedSize, chromaFormat, fieldCount);
  return { size, bitDepth, ...readVui(reader) };
}
