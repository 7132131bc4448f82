import { type CaptureTimestamp, PareError } from '@pare/contracts';

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;
/** Files store whole seconds, and libraries round or truncate the fraction. */
const TOLERANCE_MS = 1000;
const ZONE_STEP_MINUTES = 15;
const MIN_OFFSET_MINUTES = -12 * 60;
const MAX_OFFSET_MINUTES = 14 * 60;
const MIN_DATE_MS = Date.UTC(1800, 0, 1);
const MAX_DATE_MS = Date.UTC(9999, 0, 1);
const DATE_TIME_PATTERN =
  /^(\d{4})[-:/.]?(\d\d)[-:/.]?(\d\d)(?:T| +)(\d\d):?(\d\d)(?::?(\d\d))?(?:[.,]\d+)?(.*)$/;

export const QUICKTIME_EPOCH_MS = Date.UTC(1904, 0, 1);

interface DateTime {
  /** The clock reading, counted as if it were UTC. */
  wallClockMs: number;
  /** Minutes east of UTC. `utc` is an instant with no known offset, `local` a clock with none. */
  zone: number | 'utc' | 'local';
}

/** The first day of an epoch is what a zeroed field or an unset clock gives. */
export function isPlausibleDate(epochMs: number): boolean {
  const isUnset = [0, QUICKTIME_EPOCH_MS].some((epoch) => Math.abs(epochMs - epoch) < MS_PER_DAY);
  return !isUnset && epochMs >= MIN_DATE_MS && epochMs < MAX_DATE_MS;
}

export function parseOffsetMinutes(text: string | null): number | null {
  // Not valid in Exif, but unambiguous.
  if (text === 'Z') return 0;
  const match = /^(?:GMT|UTC)?([+-])(\d\d?):?(\d\d)?$/.exec(text?.trim() ?? '');
  if (!match) return null;
  const minutes = Number(match[2]) * 60 + Number(match[3] ?? 0);
  if (minutes > MAX_OFFSET_MINUTES) return null;
  return match[1] === '-' ? -minutes : minutes;
}

function parseDateTime(text: string): DateTime | null {
  const match = DATE_TIME_PATTERN.exec(text.trim());
  if (!match) return null;
  const [year, month, day, hour, minute, second] = match
    .slice(1, 7)
    .map((part) => Number(part ?? 0));
  if (hour > 24 || minute > 59 || second > 60) return null;
  // Some Android cameras write the hour after midnight as 24, on the correct day.
  const date = new Date(Date.UTC(year, month - 1, day, hour % 24, minute, Math.min(second, 59)));
  if (date.getUTCFullYear() !== year || date.getUTCMonth() !== month - 1) return null;
  const isUtc = /^ ?(Z|UTC|GMT)$/.test(match[7]);
  const zone = isUtc ? 'utc' : (parseOffsetMinutes(match[7]) ?? 'local');
  return { wallClockMs: date.getTime(), zone };
}

function requireDateTime(timestamp: CaptureTimestamp): DateTime {
  const dateTime = parseDateTime(timestamp);
  if (!dateTime) throw new PareError('unexpected', 'timestamp is not in ISO 8601 format');
  return dateTime;
}

function formatZone(zone: DateTime['zone']): string {
  if (zone === 'local') return '';
  if (zone === 'utc') return 'Z';
  const hoursAndMinutes = new Date(Math.abs(zone) * MS_PER_MINUTE).toISOString().slice(11, 16);
  return `${zone < 0 ? '-' : '+'}${hoursAndMinutes}`;
}

function formatDateTime({ wallClockMs, zone }: DateTime): CaptureTimestamp {
  return new Date(wallClockMs).toISOString().slice(0, 19) + formatZone(zone);
}

/** Accepts the Exif, XMP and QuickTime notations. `offsetText` applies if `text` has no zone. */
export function parseTimestamp(
  text: string | null,
  offsetText: string | null = null,
): CaptureTimestamp | null {
  const dateTime = parseDateTime(text ?? '');
  if (!dateTime || !isPlausibleDate(dateTime.wallClockMs)) return null;
  if (dateTime.zone !== 'local') return formatDateTime(dateTime);
  return formatDateTime({ ...dateTime, zone: parseOffsetMinutes(offsetText) ?? 'local' });
}

export function formatInstant(epochMs: number, offsetMinutes: number | null): CaptureTimestamp {
  const wallClockMs = epochMs + (offsetMinutes ?? 0) * MS_PER_MINUTE;
  return formatDateTime({ wallClockMs, zone: offsetMinutes ?? 'utc' });
}

/** A local time in an unknown zone is read in the device's zone, as galleries read it. */
export function toEpochMs(timestamp: CaptureTimestamp): number {
  const { wallClockMs, zone } = requireDateTime(timestamp);
  if (zone !== 'local') return zone === 'utc' ? wallClockMs : wallClockMs - zone * MS_PER_MINUTE;
  const [year, month, day, hour, minute, second] = timestamp.split(/\D/).map(Number);
  return new Date(year, month - 1, day, hour, minute, second).getTime();
}

export function getOffsetMinutes(timestamp: CaptureTimestamp): number | null {
  const { zone } = requireDateTime(timestamp);
  return typeof zone === 'number' ? zone : null;
}

/** The offset at which a zone-less `timestamp` denotes `epochMs`, if a time zone can have it. */
export function inferOffsetMinutes(timestamp: CaptureTimestamp, epochMs: number): number | null {
  const { wallClockMs, zone } = requireDateTime(timestamp);
  if (zone !== 'local') return null;
  const differenceMs = wallClockMs - epochMs;
  const minutes = Math.round(differenceMs / MS_PER_MINUTE / ZONE_STEP_MINUTES) * ZONE_STEP_MINUTES;
  const isWholeStep = Math.abs(differenceMs - minutes * MS_PER_MINUTE) <= TOLERANCE_MS;
  return isWholeStep && minutes >= MIN_OFFSET_MINUTES && minutes <= MAX_OFFSET_MINUTES
    ? minutes
    : null;
}

/** Compares instants, or clock readings where one side is a local time in an unknown zone. */
export function isSameCaptureTime(a: CaptureTimestamp | null, b: CaptureTimestamp | null): boolean {
  if (a === null || b === null) return a === b;
  const [left, right] = [requireDateTime(a), requireDateTime(b)];
  const zones = [left.zone, right.zone];
  const differenceMs =
    zones.includes('local') && !zones.includes('utc')
      ? left.wallClockMs - right.wallClockMs
      : toEpochMs(a) - toEpochMs(b);
  return Math.abs(differenceMs) <= TOLERANCE_MS;
}

function convertToDeviceZone(timestamp: CaptureTimestamp): CaptureTimestamp {
  const epochMs = toEpochMs(timestamp);
  return formatInstant(epochMs, -Math.round(new Date(epochMs).getTimezoneOffset()));
}

/** The notation of `com.apple.quicktime.creationdate`, which always has an offset. */
export function formatQuickTimeDate(timestamp: CaptureTimestamp): string {
  const zoned = getOffsetMinutes(timestamp) === null ? convertToDeviceZone(timestamp) : timestamp;
  return zoned.replace(/:(\d\d)$/, '$1');
}

/** Exif holds local time, so a bare instant is written as the device's gallery shows it. */
export function formatExifDate(timestamp: CaptureTimestamp): {
  date: string;
  offset: string | null;
} {
  const local = timestamp.endsWith('Z') ? convertToDeviceZone(timestamp) : timestamp;
  const date = local.slice(0, 19).replace(/-/g, ':').replace('T', ' ');
  return { date, offset: local.slice(19) || null };
}
