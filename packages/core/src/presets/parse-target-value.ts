import { TARGET_RANGES, type TargetInputError, type TargetMode } from '@pare/contracts';

type TypedTargetMode = Exclude<TargetMode, 'auto'>;
type ParsedTarget = { value: number } | { error: TargetInputError };

const UNIT_PATTERNS: Record<TypedTargetMode, RegExp> = {
  percent: /^%|(%|٪|percent|per cent)$/,
  mb: /(mb|megabytes?|m)$/,
  mbps: /(mbps|mbit\/s|mb\/s|mbits?|m)$/,
};

const FULL_WIDTH_OFFSET = 0xfee0;

/** One separator before exactly three digits: a thousand in some locales, one in others. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const PLAIN_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
/** Groups of three, then optionally a fraction after a different separator: `1.234,5`, `1 000`. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

export function isTargetInRange(mode: TargetMode, value: number): boolean {
  return value >= TARGET_RANGES[mode].min && value <= TARGET_RANGES[mode].max;
}

/** Maps what East Asian, Arabic and Persian keypads type onto ASCII, and tidies the spaces. */
function normalizeInput(text: string): string {
  return text
    .replace(/[\uff01-\uff5e]/g, (char) =>
      String.fromCharCode(char.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u066b\u3002]/g, '.')
    .replace(/[\s\u200b\u200e\u200f]+/g, ' ')
    .replace(/ ?([.,]) ?/g, '$1')
    .trim()
    .toLowerCase();
}

function parseDecimal(text: string): number | null {
  if (PLAIN_PATTERN.test(text)) {
    return Number(text.replace(',', '.'));
  }
  const match = GROUPED_PATTERN.exec(text);
  return match ? Number(`${match[1].replace(/\D/g, '')}.${match[3] ?? ''}`) : null;
}

/** Reads a target as people type it: `12,5`, ` 40 % `, `８ＭＢ`. */
export function parseTargetValue(mode: TypedTargetMode, text: string): ParsedTarget {
  const normalized = normalizeInput(text);
  if (normalized === '') {
    return { error: 'empty' };
  }
  const numberText = normalized.replace(UNIT_PATTERNS[mode], '').trim();
  // A space between digits that does not set off thousands may be a slip or a lost separator.
  const hasInnerSpace = /^\d+ \d+$/.test(numberText) && !GROUPED_PATTERN.test(numberText);
  if (AMBIGUOUS_PATTERN.test(numberText) || hasInnerSpace) {
    return { error: 'ambiguous-number' };
  }
  const value = parseDecimal(numberText);
  if (value === null) {
    return { error: 'not-a-number' };
  }
  return isTargetInRange(mode, value) ? { value } : { error: 'out-of-range' };
}
