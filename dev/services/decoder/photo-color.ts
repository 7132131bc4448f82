import { deflateSync } from 'node:zlib';
import type { ImageInfo } from '@pare/contracts';
import sharp, { type Sharp } from 'sharp';
import { insertPngChunk } from '../tools/png-chunk';
import { findHeifColor } from './heif-boxes';

/** The ITU-T H.273 code point. */
const BT2020_PRIMARIES = 9;

/** The XYZ values of the BT.2020 primaries adapted to D50, by ICC tag. */
const BT2020_COLORANTS = {
  rXYZ: [0.67348, 0.27904, -0.00193],
  gXYZ: [0.16566, 0.67534, 0.02998],
  bXYZ: [0.12505, 0.04561, 0.79684],
};

type WideGamut = 'display-p3' | 'bt2020';

export function findWideGamut(photo: Uint8Array, info: ImageInfo): WideGamut | null {
  if (info.colorProfile === 'other' && ['heic', 'avif'].includes(info.format)) {
    return findHeifColor(photo)?.primaries === BT2020_PRIMARIES ? 'bt2020' : null;
  }
  return info.colorProfile === 'display-p3' ? 'display-p3' : null;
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
