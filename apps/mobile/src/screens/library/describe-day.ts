import { t } from 'i18next';
import { formatDate } from '../../utils/format';

export function describeDay(dayStartMs: number): string {
  const today = new Date();
  today.setHours(0, 0, 0, 0);
  if (dayStartMs === today.getTime()) {
    return t('library:day.today');
  }
  if (dayStartMs === new Date(today).setDate(today.getDate() - 1)) {
    return t('library:day.yesterday');
  }
  const isThisYear = new Date(dayStartMs).getFullYear() === today.getFullYear();
  return formatDate(dayStartMs, isThisYear ? 'day' : 'dayWithYear');
}
