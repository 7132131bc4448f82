import { describe, expect, it } from 'vitest';

import { parseTargetValue } from '..';

describe('parseTargetValue', () => {
  it.each([
    ['percent', '10', 10],
    ['percent', '95', 95],
    ['percent', ' 40\u00a0% ', 40],
    ['percent', '%40', 40],
    ['percent', '４０％', 40],
    ['percent', '٤٠', 40],
    ['mb', '12,5', 12.5],
    ['mb', '12, 5', 12.5],
    ['mb', '12.5 MB', 12.5],
    ['mb', '１２．５ＭＢ', 12.5],
    ['mb', '۱۲٫۵', 12.5],
    ['mb', ',5', 0.5],
    ['mb', '8.', 8],
    ['mb', '0,125', 0.125],
    ['mb', '1 000', 1000],
    ['mb', '1.234,5', 1234.5],
    ['mb', '1,234.5', 1234.5],
    ['mbps', '2,5 Mbit/s', 2.5],
    ['mbps', '4Mbps', 4],
  ] as const)('reads the %s target "%s" as %d', (mode, text, value) => {
    expect(parseTargetValue(mode, text)).toEqual({ value });
  });

  it.each([
    ['mb', ' \u3000', 'empty'],
    ['mb', 'MB', 'not-a-number'],
    ['mb', '1e3', 'not-a-number'],
    ['mb', '0x10', 'not-a-number'],
    ['mb', '1.2.3', 'not-a-number'],
    ['mb', '2 GB', 'not-a-number'],
    ['mb', '40%', 'not-a-number'],
    ['mb', '1,000', 'ambiguous-number'],
    ['mb', '1.500', 'ambiguous-number'],
    ['mb', '1 5', 'ambiguous-number'],
    ['mb', '0', 'out-of-range'],
    ['mbps', '-2', 'out-of-range'],
    ['percent', '9,9', 'out-of-range'],
    ['percent', '96', 'out-of-range'],
  ] as const)('refuses the %s target "%s" as %s', (mode, text, error) => {
    expect(parseTargetValue(mode, text)).toEqual({ error });
  });
});
