import { drawLandscape } from '../landscape';
import type { Sample } from '../sample-types';

/** Phones favour speed when they write a PNG, which leaves room for lossless savings. */
const PNG_OPTIONS = { compressionLevel: 1 };
const FORECAST = { Today: 24, Tue: 26, Wed: 23, Thu: 21, Fri: 25 };

/** A weather app's screen. */
export async function writeScreenshot(sample: Sample): Promise<void> {
  const rows = Object.entries(FORECAST).map(
    ([day, temperature], index) => `
      <g transform="translate(40 ${590 + index * 46})">
        <text>${day}</text>
        <circle cx="100" cy="-6" r="9" fill="#ffd45e" />
        <rect x="140" y="-9" width="${(temperature - 14) * 10}" height="6" rx="3" fill="#ffb45e" />
        <text x="310" text-anchor="end">${temperature}°</text>
      </g>`,
  );
  const screen = `
    <g font-family="sans-serif" font-size="18" fill="#fff">
      <text x="36" y="36" font-weight="bold">9:41</text>
      <rect x="332" y="23" width="26" height="13" rx="4" />
      <rect x="85" y="248" width="220" height="152" rx="20" fill="#12395c" opacity="0.55" />
      <text x="195" y="290" font-size="28" text-anchor="middle">Villasimius</text>
      <text x="205" y="375" font-size="84" text-anchor="middle">24°</text>
      <rect x="20" y="550" width="350" height="252" rx="20" fill="#12395c" opacity="0.55" />
      ${rows.join('')}
    </g>`;
  const picture = await drawLandscape(sample.landscape, sample.size, { hasGrain: false });
  await picture
    .composite([{ input: buildSvg(sample, '0 0 390 844', screen) }])
    .png(PNG_OPTIONS)
    .toFile(sample.filePath);
}

/** A round cut-out with a white rim, on a transparent background. */
export async function writeSticker(sample: Sample): Promise<void> {
  const buildCircle = (attributes: string): Buffer =>
    buildSvg(sample, '0 0 100 100', `<circle cx="50" cy="50" r="44" ${attributes} />`);
  const picture = await drawLandscape(sample.landscape, sample.size, { hasGrain: false });
  await picture
    .composite([
      { input: buildCircle('fill="#000"'), blend: 'dest-in' },
      { input: buildCircle('fill="none" stroke="#fff" stroke-width="4"') },
    ])
    .png(PNG_OPTIONS)
    .toFile(sample.filePath);
}

function buildSvg({ size }: Sample, viewBox: string, content: string): Buffer {
  return Buffer.from(
    `<svg width="${size.width}" height="${size.height}" viewBox="${viewBox}">${content}</svg>`,
  );
}
