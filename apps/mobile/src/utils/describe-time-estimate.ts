import { t } from 'i18next';

/** Rounded to whole minutes, because the estimate is no more exact than that. */
export function describeTimeEstimate(durationSec: number): string {
  if (durationSec < 60) {
    return t('time.underMinute');
  }
  const totalMinutes = Math.round(durationSec / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return hours > 0 ? t('time.hoursAndMinutes', { hours, minutes }) : t('time.minutes', { minutes });
}
