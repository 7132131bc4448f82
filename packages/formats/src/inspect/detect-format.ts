import type { ImageFormat, VideoContainer } from '@pare/contracts';
import { createDataView, decodeLatin1, hasSignature } from '../binary/bytes';
import { JPEG_SIGNATURE } from '../containers/jpeg-segments';

export const FORMAT_HEADER_BYTES = 256;

type FileFormat = ImageFormat | VideoContainer | 'raw' | 'unrecognized';

const SIGNATURES: [format: FileFormat, signature: string, offset?: number][] = [
  ['jpeg', JPEG_SIGNATURE],
  ['png', '\x89PNG'],
  ['gif', 'GIF8'],
  ['webp', 'WEBP', 8],
  ['webm', '\x1a\x45\xdf\xa3'],
  ['raw', 'CR\x02\0', 8], // Canon CR2
  ['raw', 'HEAPCCDR', 6], // Canon CRW
  ['raw', 'FUJIFILM'], // Fujifilm RAF
  ['raw', '\0MRM'], // Minolta MRW
  ['raw', 'IIRO'], // Olympus ORF
  ['raw', 'IIRS'],
  ['raw', 'MMOR'],
  ['raw', 'IIU\0'], // Panasonic RW2, Leica RWL
  ['raw', 'waR', 13], // Phase One IIQ
  ['raw', 'MMMMRaw', 8],
  ['raw', 'FOVb'], // Sigma X3F
  ['tiff', 'II*\0'],
  ['tiff', 'MM\0*'],
  // QuickTime files need no `ftyp` box.
  ['mov', 'moov', 4],
  ['mov', 'mdat', 4],
  ['mov', '\0\0\0\x08wide'],
  ['mov', 'free', 4],
  ['mov', 'skip', 4],
  ['mov', 'pnot', 4],
];

/** In order of precedence, as a file lists general brands beside its specific one. */
const BRAND_PATTERNS: [FileFormat, RegExp][] = [
  ['raw', /^crx $/],
  ['avif', /^avi[fs]$/],
  ['heic', /^he[iv][cxms]$|^m[is]f[12]$/],
];

const BMP_INFO_HEADER_SIZES = [12, 40, 52, 56, 64, 108, 124];

function detectByBrands(header: Uint8Array): FileFormat {
  const boxEnd = createDataView(header).getUint32(0);
  const brands = decodeLatin1(header.subarray(8, boxEnd)).match(/[^]{4}/g) ?? [];
  const match = BRAND_PATTERNS.find(([, pattern]) => brands.some((brand) => pattern.test(brand)));
  if (match) return match[0];
  if (hasSignature(header, 'qt  ', 8)) return 'mov';
  return hasSignature(header, '3g', 8) ? '3gp' : 'mp4';
}

/** `tiff` includes the RAW formats that only their tags tell apart. */
export function detectFormat(header: Uint8Array): FileFormat {
  if (hasSignature(header, 'ftyp', 4)) return detectByBrands(header);
  const isBmp =
    hasSignature(header, 'BM') &&
    BMP_INFO_HEADER_SIZES.includes(header[14]) &&
    hasSignature(header, '\0\0\0', 15);
  if (isBmp) return 'bmp';
  const match = SIGNATURES.find(([, signature, offset]) => hasSignature(header, signature, offset));
  return match ? match[0] : 'unrecognized';
}
