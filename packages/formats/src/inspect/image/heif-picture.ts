import type { PixelSize } from '@pare/contracts';
import {
  type Box,
  findBoxBody,
  FULL_BOX_PREFIX_BYTES,
  parseFullBox,
  requireBoxBody,
} from '../../containers/boxes';
import { applyOrientation, transposeSize } from '../../metadata/orientation';
import { parseConfigBoxes } from '../codecs/parse-bitstream';
import { findColorBox, findContainerColor, getHdrTransfer, isSpecifiedCodePoint } from '../color';
import { applyCleanAperture } from '../geometry';
import type { HeifItem, HeifItems } from './heif-items';
import { getImageColor } from './image-color';
import type { ParsedImage } from './parsed-image';

/** Exif orientations by clockwise quarter turns, applied after any left-right mirroring. */
const ORIENTATIONS = { plain: [1, 6, 3, 8], mirrored: [2, 7, 4, 5] };
const MAX_DERIVATION_DEPTH = 4;

/** Decoders apply these properties and ignore the Exif orientation, which only repeats them. */
function applyTransforms(properties: Box[]): { storedSize: PixelSize; orientation: number } {
  const { reader } = parseFullBox(requireBoxBody(properties, 'ispe'));
  let size = { width: reader.readUint32(), height: reader.readUint32() };
  let quarterTurns = 0;
  let isMirrored = false;
  for (const { type, body } of properties) {
    if (type === 'clap') {
      size = applyCleanAperture(size, body);
    } else if (type === 'irot') {
      const anticlockwiseTurns = body[0] & 3;
      quarterTurns -= anticlockwiseTurns;
      if (anticlockwiseTurns % 2 === 1) size = transposeSize(size);
    } else if (type === 'imir') {
      // Mirroring reverses earlier turns. Top-bottom mirroring is left-right plus a half turn.
      const isLeftRight = (body[0] & 1) === 1;
      quarterTurns = (isLeftRight ? 0 : 2) - quarterTurns;
      isMirrored = !isMirrored;
    }
  }
  const orientation = ORIENTATIONS[isMirrored ? 'mirrored' : 'plain'][quarterTurns & 3];
  return { storedSize: applyOrientation(size, orientation), orientation };
}

/** A grid often leaves its codec configuration and colour to its tiles. */
function collectInheritedProperties(primary: HeifItem, items: HeifItems): Box[] {
  const chain = [primary];
  while (chain.length < MAX_DERIVATION_DEPTH) {
    const [inputId] = chain[chain.length - 1].references.get('dimg') ?? [];
    const input = items.get(inputId);
    if (!input) break;
    chain.push(input);
  }
  return chain.flatMap(({ properties }) => properties);
}

export function describePrimaryPicture(primary: HeifItem, items: HeifItems): ParsedImage {
  const properties = collectInheritedProperties(primary, items);
  const bitstream = parseConfigBoxes(properties);
  const [channelCount, channelBits] =
    findBoxBody(properties, 'pixi')?.subarray(FULL_BOX_PREFIX_BYTES) ?? [];
  const iccProfile = findColorBox(properties, ['prof', 'rICC']);
  const containerColor = findContainerColor(properties);
  const isTagged = iccProfile || (containerColor && isSpecifiedCodePoint(containerColor.transfer));
  // Samsung leaves the video encoder's defaults in the bitstream of an untagged sRGB photo.
  const isHdrOnlyInBitstream = !isTagged && getHdrTransfer(bitstream.color?.transfer) !== null;
  return {
    ...applyTransforms(primary.properties),
    bitDepth: channelBits ?? bitstream.bitDepth ?? 8,
    ...getImageColor({
      model: channelCount === 1 ? 'gray' : 'rgb',
      iccProfile,
      codePoints: isHdrOnlyInBitstream ? bitstream.color : containerColor,
    }),
  };
}
