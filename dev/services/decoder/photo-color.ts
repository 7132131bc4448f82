import { deflateSync } from 'node:zlib';
import type { VideoColor } from '@pare/contracts';
import sharp, { type Sharp } from 'sharp';
import {
  FULL_BOX_PREFIX_BYTES,
  parseBoxes,
  readBoxBody,
  requireFileBox,
} from '../../../packages/formats/src/containers/boxes';
import { findContainerColor } from '../../../packages/formats/src/inspect/color';
import { getPrimaryItem, parseItems } from '../../../packages/formats/src/inspect/image/heif-items';
import { withFileSource } from '../file-source';
import { insertPngChunk } from '../tools/png-chunk';

/** The XYZ values of the BT.2020 primaries adapted to D50, by ICC tag. */
const BT2020_COLORANTS = {
  rXYZ: [0.67348, 0.27904, -0.00193],
  gXYZ: [0.16566, 0.67534, 0.02998],
  bXYZ: [0.12505, 0.04561, 0.79684],
};

export type WideGamut = 'display-p3' | 'bt2020';

/** The `nclx` code points of a HEIC's or AVIF's primary picture, or of its first tile. */
export function readHeifColor(filePath: string): Promise<VideoColor | null> {
  return withFileSource(filePath, async (source) => {
    const meta = await readBoxBody(source, await requireFileBox(source, 'meta'));
    const metaBoxes = parseBoxes(meta.subarray(FULL_BOX_PREFIX_BYTES));
    const items = parseItems(metaBoxes);
    const primary = getPrimaryItem(metaBoxes, items);
    const [tileId] = primary.references.get('dimg') ?? [];
    return findContainerColor([...primary.properties, ...(items.get(tileId)?.properties ?? [])]);
  });
}

/** sharp's built-in Display P3 profile, with other primaries for BT.2020. */
async function createIccProfile(gamut: WideGamut): Promise<Buffer> {
  const pixel = sharp({ create: { width: 1, height: 1, channels: 3, background: 'black' } });
  const taggedPng = await pixel.withIccProfile('p3').png().toBuffer();
  const profile = (await sharp(taggedPng).metadata()).icc as Buffer;
  for (const [tag, values] of Object.entries(gamut === 'bt2020' ? BT2020_COLORANTS : {})) {
    // A tag's table entry has its offset after the name, and its data starts with 8 type bytes.
    let offset = profile.readUInt32BE(profile.indexOf(tag) + 4) + 8;
    for (const value of values) {
      offset = profile.writeInt32BE(Math.round(value * 2 ** 16), offset);
    }
  }
  return profile;
}

/** Tags the pixels without converting them, which sharp has no call for. */
export async function assignGamut(image: Sharp, gamut: WideGamut): Promise<Sharp> {
  const png = await image.png({ compressionLevel: 0 }).toBuffer();
  const chunkHeader = Buffer.from(`${gamut}\0\0`);
  const chunk = Buffer.concat([chunkHeader, deflateSync(await createIccProfile(gamut))]);
  return sharp(insertPngChunk(png, 'iCCP', chunk));
}
