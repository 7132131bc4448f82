interface Formatters {
  integer: Intl.NumberFormat;
  oneDecimal: Intl.NumberFormat;
  twoDecimals: Intl.NumberFormat;
  percent: Intl.NumberFormat;
  dates: Record<DateStyle, Intl.DateTimeFormat>;
}

type DateStyle = 'day' | 'dayWithYear' | 'month' | 'dateTime';

// Constructing an Intl formatter takes far longer than using one, so each is built once.
function createFormatters(locale: string): Formatters {
  const day = { weekday: 'short', day: 'numeric', month: 'long' } as const;
  return {
    integer: new Intl.NumberFormat(locale, { maximumFractionDigits: 0 }),
    oneDecimal: new Intl.NumberFormat(locale, { maximumFractionDigits: 1 }),
    twoDecimals: new Intl.NumberFormat(locale, { maximumFractionDigits: 2 }),
    percent: new Intl.NumberFormat(locale, { style: 'percent' }),
    dates: {
      day: new Intl.DateTimeFormat(locale, day),
      dayWithYear: new Intl.DateTimeFormat(locale, { ...day, year: 'numeric' }),
      month: new Intl.DateTimeFormat(locale, { month: 'short', year: 'numeric' }),
      dateTime: new Intl.DateTimeFormat(locale, {
        year: 'numeric',
        month: 'short',
        day: 'numeric',
        hour: 'numeric',
        minute: '2-digit',
      }),
    },
  };
}

let formatters = createFormatters('en');

export function setFormatLocale(locale: string): void {
  formatters = createFormatters(locale);
}

export function formatNumber(value: number): string {
  return formatters.twoDecimals.format(value);
}

/** `fraction` is 0 to 1. */
export function formatPercent(fraction: number): string {
  return formatters.percent.format(fraction);
}

export function formatDate(epochMs: number, style: DateStyle): string {
  return formatters.dates[style].format(epochMs);
}

const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

/** In decimal units, as both systems show storage. Zero is shown in MB, like the totals near it. */
export function formatBytes(bytes: number): string {
  if (bytes === 0) {
    return `${formatters.integer.format(0)} MB`;
  }
  let value = bytes;
  let unitIndex = 0;
  while (Math.abs(value) >= 999.5 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  const hasDecimal = unitIndex >= BYTE_UNITS.indexOf('MB') && Math.abs(value) < 100;
  const formatter = hasDecimal ? formatters.oneDecimal : formatters.integer;
  return `${formatter.format(value)} ${BYTE_UNITS[unitIndex]}`;
}

/** `1:04`, or `1:02:03` from one hour on. */
export function formatDuration(durationSec: number): string {
  const totalSeconds = Math.round(durationSec);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** The name without its extension, as galleries show it. */
export function formatFileName(fileName: string): string {
  return fileName.replace(/(.)\.[^.]+$/, '$1');
}
