import { describe, expect, it } from 'vitest';
import { palettes, TONES } from '../colors';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES = ['pageWarm', 'pageCool', 'pageFresh', 'card', 'tabBar', 'tile', 'track', 'raised'];
const COLOR_PAIRS = [
  ...['ink', ...TONES].flatMap((text) => SURFACES.map((surface) => [text, surface])),
  ...TONES.flatMap((tone) => [
    [tone, `${tone}Tint`],
    ['ink', `${tone}Tint`],
  ]),
  ['onFill', 'actionFill'],
  ['onFill', 'dangerFill'],
];

describe.each(Object.entries(palettes))('the %s palette', (_scheme, palette) => {
  it('gives all text a contrast ratio of at least 4.5', () => {
    const failingPairs = COLOR_PAIRS.filter(
      ([text, surface]) => getContrastRatio(palette[text], palette[surface]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  });
});
