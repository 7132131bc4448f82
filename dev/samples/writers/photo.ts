import { rm, writeFile } from 'node:fs/promises';
import type { Sharp } from 'sharp';
import { runProgram } from '../../services/tools/run-program';
import { drawLandscape } from '../landscape';
import type { Sample } from '../sample-types';

const JPEG_OPTIONS = { quality: 98, optimiseCoding: false };
/** The body of a `colr` box: BT.2020 primaries, HLG, the BT.601 matrix and full range. */
const HLG_COLOR_TAGS = [...Buffer.from('nclx'), 0, 9, 0, 18, 0, 6, 0x80];
const TIFF_FIELD_BYTES = 12;
/** DNGVersion 1.4, little-endian. */
const DNG_VERSION_FIELD = [0x12, 0xc6, 1, 0, 4, 0, 0, 0, 1, 4, 0, 0];

export async function writeJpeg(sample: Sample): Promise<void> {
  const photo = await drawPhoto(sample);
  // @ts-expect-error sharp 0.35 documents withGainMap, but its type declarations lack it.
  if (sample.format === 'gain-map-jpeg') photo.withGainMap();
  await photo.jpeg(JPEG_OPTIONS).toFile(sample.filePath);
}

export async function writeHeic(sample: Sample): Promise<void> {
  const jpegPath = `${sample.filePath}.jpg`;
  await writeJpeg({ ...sample, filePath: jpegPath });
  const qualityArguments = ['--quality', '70', '-p', 'preset=ultrafast'];
  await runProgram('heif-enc', [...qualityArguments, '--output', sample.filePath, jpegPath]);
  await rm(jpegPath);
}

/** An AVIF that is only marked as HDR. sharp writes no colour tags, so they replace a profile. */
export async function writeHlgPhoto(sample: Sample): Promise<void> {
  const photo = (await drawPhoto(sample)).withIccProfile('srgb');
  const avif = await photo.avif({ effort: 0, chromaSubsampling: '4:2:0' }).toBuffer();
  avif.set(HLG_COLOR_TAGS, avif.indexOf('colr') + 'colr'.length);
  await writeFile(sample.filePath, avif);
}

/** A TIFF that is only marked as DNG. The marker replaces SampleFormat, the optional last field. */
export async function writeRaw({ landscape, size, filePath }: Sample): Promise<void> {
  const picture = await drawLandscape(landscape, size);
  const tiff = await picture.tiff({ compression: 'none' }).toBuffer();
  const directoryOffset = tiff.readUInt32LE(4);
  const fieldCount = tiff.readUInt16LE(directoryOffset);
  tiff.set(DNG_VERSION_FIELD, directoryOffset + 2 + (fieldCount - 1) * TIFF_FIELD_BYTES);
  await writeFile(filePath, tiff);
}

async function drawPhoto({ landscape, size, capturedAtMs, location }: Sample): Promise<Sharp> {
  const timestamp = new Date(capturedAtMs).toISOString().slice(0, 19);
  return (await drawLandscape(landscape, size)).withExif({
    IFD0: { Make: 'Pare', Model: 'Sample camera' },
    IFD2: {
      DateTimeOriginal: timestamp.replaceAll('-', ':').replace('T', ' '),
      OffsetTimeOriginal: '+00:00',
    },
    IFD3: {
      GPSLatitudeRef: location.latitude < 0 ? 'S' : 'N',
      GPSLatitude: formatCoordinate(location.latitude),
      GPSLongitudeRef: location.longitude < 0 ? 'W' : 'E',
      GPSLongitude: formatCoordinate(location.longitude),
    },
  });
}

function formatCoordinate(degrees: number): string {
  const magnitude = Math.abs(degrees);
  return `${Math.floor(magnitude)}/1 ${Math.round((magnitude % 1) * 60_000)}/1000 0/1`;
}
