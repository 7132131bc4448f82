import { rm } from 'node:fs/promises';
import { execa } from 'execa';
import sharp, { type Sharp } from 'sharp';

/** A red letter F on a gradient, which looks different in each of the eight orientations. */
export function drawPicture(width = 320, height = 240): Sharp {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
        viewBox="0 0 100 100" preserveAspectRatio="none">
      <linearGradient id="sky" x2="0.4" y2="1">
        <stop stop-color="#2a6fd0" /><stop offset="1" stop-color="#f2e2b0" />
      </linearGradient>
      <rect width="100" height="100" fill="url(#sky)" />
      <path d="M20 10h55v16H38v16h27v16H38v32H20z" fill="#d02828" />
    </svg>`;
  return sharp(Buffer.from(svg.trim())).removeAlpha();
}

/**
 * Writes `image` in the format of the file's extension, `.heic` included, and resolves with
 * `filePath`. Add metadata with sharp's `withExif`, `withMetadata` and `withIccProfile`.
 */
export async function generatePhoto(filePath: string, image = drawPicture()): Promise<string> {
  if (!filePath.endsWith('.heic')) {
    await (/\.jpe?g$/.test(filePath) ? image.jpeg({ quality: 98 }) : image).toFile(filePath);
    return filePath;
  }
  const pngPath = `${filePath}.png`;
  await image.png().toFile(pngPath);
  await execa('heif-enc', ['--quality', '90', '-p', 'preset=ultrafast', '-o', filePath, pngPath]);
  await rm(pngPath);
  return filePath;
}
