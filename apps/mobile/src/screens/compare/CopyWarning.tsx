import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import type { Warning } from './compared-item';

export function CopyWarning({ warning }: { warning: Warning }): ReactElement {
  const { t } = useTranslation('compare');
  return (
    <Banner
      icon="alert-outline"
      tone={warning === 'readBackFailed' ? 'danger' : 'caution'}
      title={t(`warnings.${warning}.title`)}
      message={t(`warnings.${warning}.message`)}
    />
  );
}
