import { BitReader } from '../../binary/bit-reader';
import type { BitstreamInfo } from './bitstream-info';
import { CHROMA_FORMAT, readCroppedSize, readVui } from './sps-fields';

const PROFILE_BITS = 88;
const LEVEL_BITS = 8;

function skipProfileTierLevel(reader: BitReader, extraSubLayerCount: number): void {
  reader.skip(PROFILE_BITS + LEVEL_BITS);
  if (extraSubLayerCount === 0) return;
  let subLayerBits = 0;
  for (let index = 0; index < extraSubLayerCount; index++) {
    if (reader.readFlag()) subLayerBits += PROFILE_BITS;
    if (reader.readFlag()) subLayerBits += LEVEL_BITS;
  }
  reader.skip(2 * (8 - extraSubLayerCount) + subLayerBits);
}

function skipScalingLists(reader: BitReader): void {
  for (let sizeId = 0; sizeId < 4; sizeId++) {
    const coefficientCount = sizeId === 0 ? 16 : 64;
    const dcCoefficientCount = sizeId > 1 ? 1 : 0;
    for (let matrixId = 0; matrixId < 6; matrixId += sizeId === 3 ? 3 : 1) {
      const isExplicit = reader.readFlag();
      reader.skipExpGolomb(isExplicit ? coefficientCount + dcCoefficientCount : 1);
    }
  }
}

function skipShortTermReferenceSets(reader: BitReader): void {
  const setCount = reader.readExpGolomb();
  let pictureCount = 0;
  for (let setIndex = 0; setIndex < setCount; setIndex++) {
    const isPredicted = setIndex > 0 && reader.readFlag();
    if (isPredicted) {
      reader.skip(1).skipExpGolomb(1);
      const candidateCount = pictureCount + 1;
      pictureCount = 0;
      for (let index = 0; index < candidateCount; index++) {
        const isUsedByCurrentPicture = reader.readFlag();
        if (isUsedByCurrentPicture || reader.readFlag()) pictureCount++;
      }
    } else {
      pictureCount = reader.readExpGolomb() + reader.readExpGolomb();
      for (let index = 0; index < pictureCount; index++) reader.skipExpGolomb(1).skip(1);
    }
  }
}

function skipCodingTools(reader: BitReader, extraSubLayerCount: number): void {
  const pictureOrderBits = reader.readExpGolomb() + 4;
  const orderingInfoCount = reader.readFlag() ? extraSubLayerCount + 1 : 1;
  reader.skipExpGolomb(3 * orderingInfoCount);
  reader.skipExpGolomb(6); // Block sizes and transform depths.
  const isScalingEnabled = reader.readFlag();
  if (isScalingEnabled && reader.readFlag()) skipScalingLists(reader);
  reader.skip(2); // Asymmetric partitions and sample adaptive offset.
  if (reader.readFlag()) reader.skip(8).skipExpGolomb(2).skip(1); // PCM.
  skipShortTermReferenceSets(reader);
  const hasLongTermReferences = reader.readFlag();
  if (hasLongTermReferences) reader.skip(reader.readExpGolomb() * (pictureOrderBits + 1));
  reader.skip(2); // Temporal motion vectors and intra smoothing.
}

/** Parses the payload of a sequence parameter set (ITU-T H.265). */
export function parseHevcSps(payload: Uint8Array): BitstreamInfo {
  const reader = new BitReader(payload);
  const extraSubLayerCount = reader.skip(4).readBits(3);
  skipProfileTierLevel(reader.skip(1), extraSubLayerCount);
  const chromaFormat = reader.skipExpGolomb(1).readExpGolomb();
  if (chromaFormat === CHROMA_FORMAT.yuv444) reader.skip(1); // separate_colour_plane_flag
  const codedSize = { width: reader.readExpGolomb(), height: reader.readExpGolomb() };
  const size = readCroppedSize(reader, codedSize, chromaFormat);
  const bitDepth = reader.readExpGolomb() + 8;
  reader.skipExpGolomb(1); // bit_depth_chroma_minus8
  skipCodingTools(reader, extraSubLayerCount);
  return { size, bitDepth, ...readVui(reader) };
}
