import type { Loss } from '@pare/contracts';
import { t } from 'i18next';

export function describeLosses(losses: readonly Loss[]): string {
  return losses.map((loss) => t(`losses.${loss}`)).join(t('listSeparator'));
}
