import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { formatBytes } from '../../utils/format';
import type { ComparedItem } from './compared-item';

const WARNINGS = ['readBackFailed', 'noSaving', 'lowQuality', 'missedSize', 'missedScore'] as const;

export function CopyWarnings({ item }: { item: ComparedItem }): ReactElement[] {
  const { t } = useTranslation('compare');
  const { report } = item;
  const isApplicable = {
    readBackFailed: item.readBack === 'failed',
    noSaving: report.noSaving,
    lowQuality: report.quality?.isLowQuality === true,
    missedSize: report.missedTargetBytes !== null,
    missedScore: report.missedTargetScore !== null,
  };
  const sizes = {
    target: formatBytes(report.missedTargetBytes ?? 0),
    size: formatBytes(item.bytes.copy),
  };
  return WARNINGS.filter((warning) => isApplicable[warning]).map((warning) => (
    <Banner
      key={warning}
      icon="alert-outline"
      tone={warning === 'readBackFailed' ? 'danger' : 'caution'}
      title={t(`warnings.${warning}.title`)}
      message={t(`warnings.${warning}.message`, sizes)}
    />
  ));
}
