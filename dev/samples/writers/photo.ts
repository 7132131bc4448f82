import { rm, writeFile } from 'node:fs/promises';
import type { Sharp } from 'sharp';
import { runProgram } from '../../services/tools/run-program';
import { drawLandscape } from '../landscape';
import type { Sample } from '../sample-types';

const JPEG_OPTIONS = { quality: 96, optimiseCoding: false };
const HLG_TAG_ARGUMENTS = [
  '--colour_primaries=9',
  '--transfer_characteristic=18',
  '--matrix_coefficients=9',
];
const TIFF_FIELD_BYTES = 12;
/** DNGVersion 1.4, little-endian. */
const DNG_VERSION_FIELD = [0x12, 0xc6, 1, 0, 4, 0, 0, 0, 1, 4, 0, 0];

export async function writeJpeg(sample: Sample): Promise<void> {
  const photo = await drawPhoto(sample);
  // @ts-expect-error sharp 0.35 documents withGainMap, but its type declarations lack it.
  if (sample.format === 'gain-map-jpeg') photo.withGainMap();
  await photo.jpeg(JPEG_OPTIONS).toFile(sample.filePath);
}

/** An `hlg-heic` sample is only tagged as HDR: its pixels are those of an SDR picture. */
export async function writeHeic(sample: Sample): Promise<void> {
  const jpegPath = `${sample.filePath}.jpg`;
  await writeJpeg({ ...sample, filePath: jpegPath });
  await runProgram(
    'heif-enc',
    [
      ['--quality', '75', '-p', 'preset=ultrafast'],
      sample.format === 'hlg-heic' ? HLG_TAG_ARGUMENTS : [],
      ['--output', sample.filePath, jpegPath],
    ].flat(),
  );
  await rm(jpegPath);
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
