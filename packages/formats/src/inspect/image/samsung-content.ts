import { hasSamsungBlock, SAMSUNG_BLOCK_TYPE, type SamsungBlock } from '../samsung-trailer';
import type { ParsedImage } from './parsed-image';

/** Only the flags that `blocks` set, so that the result can be spread over a parser's own. */
export function getSamsungContentFlags(blocks: SamsungBlock[]): Partial<ParsedImage> {
  const types = SAMSUNG_BLOCK_TYPE;
  const flags: Partial<ParsedImage> = {};
  if (hasSamsungBlock(blocks, types.dualShotDepthMap, types.singleShotDepthMap)) {
    flags.hasDepth = true;
  }
  if (hasSamsungBlock(blocks, types.sourceImage, types.dualCameraImage)) {
    flags.hasExtraImages = true;
  }
  if (hasSamsungBlock(blocks, types.soundClip)) flags.hasSoundClip = true;
  if (hasSamsungBlock(blocks, types.editRecord)) flags.hasEditHistory = true;
  return flags;
}
