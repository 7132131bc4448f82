import { palettes } from '@pare/design-tokens';
import sharp, { type Sharp } from 'sharp';
import { BACKGROUND, LOGO_SIZE, LOGO_SVG } from './logo';

const DEFAULT_SVG_DENSITY = 72;

function renderLogo(sizePx: number): Sharp {
  const density = (DEFAULT_SVG_DENSITY * sizePx) / LOGO_SIZE;
  return sharp(Buffer.from(LOGO_SVG), { density }).png({ compressionLevel: 9 });
}

function createContents(fields: object): string {
  return `${JSON.stringify({ ...fields, info: { author: 'xcode', version: 1 } }, null, 2)}\n`;
}

function createColor(hex: string): object {
  const [red, green, blue] = [1, 3, 5].map((index) => `0x${hex.slice(index, index + 2)}`);
  const components = { alpha: '1.000', blue, green, red };
  return { idiom: 'universal', color: { 'color-space': 'srgb', components } };
}

/** File contents by path inside the asset catalog. */
export async function createIosAssets(): Promise<Record<string, string | Buffer>> {
  const darkAppearances = [{ appearance: 'luminosity', value: 'dark' }];
  return {
    'Contents.json': createContents({}),
    'AppIcon.appiconset/Contents.json': createContents({
      images: [{ filename: 'icon.png', idiom: 'universal', platform: 'ios', size: '1024x1024' }],
    }),
    // The App Store refuses an icon with an alpha channel. iOS rounds the corners.
    'AppIcon.appiconset/icon.png': await renderLogo(1024)
      .flatten({ background: BACKGROUND.fill })
      .toBuffer(),
    'LaunchLogo.imageset/Contents.json': createContents({
      images: ['2x', '3x'].map((scale) => ({
        filename: `logo@${scale}.png`,
        idiom: 'universal',
        scale,
      })),
    }),
    'LaunchLogo.imageset/logo@2x.png': await renderLogo(LOGO_SIZE * 2).toBuffer(),
    'LaunchLogo.imageset/logo@3x.png': await renderLogo(LOGO_SIZE * 3).toBuffer(),
    'Page.colorset/Contents.json': createContents({
      colors: [
        createColor(palettes.light.page),
        { ...createColor(palettes.dark.page), appearances: darkAppearances },
      ],
    }),
  };
}
