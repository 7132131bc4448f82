import type { Preset } from '@pare/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import type { SectionProps } from './section-props';

function getFixKey(fix: Partial<Preset>): 'hevc' | 'heic' | 'withoutHdr' | 'lossless' | 'target' {
  if (fix.allowSdrCopy) {
    return 'withoutHdr';
  }
  if (fix.videoCodec) {
    return 'hevc';
  }
  if (fix.photoFormat) {
    return 'heic';
  }
  return fix.pngLossless ? 'lossless' : 'target';
}

/** What will be skipped, what may disappoint, and what the copies will lack. */
export function EstimateNotices({ estimate, onChange }: SectionProps): ReactElement {
  const { t } = useTranslation(['compressSettings', 'common']);
  const lossDescriptions = estimate.losses.map(({ loss, itemCount }) =>
    t('notices.lossCount', { loss: t(`common:losses.${loss}`), count: itemCount }),
  );
  return (
    <>
      {estimate.skips.map(({ reason, itemCount, fix }) => (
        <Banner
          key={reason}
          icon="debug-step-over"
          tone="caution"
          title={t('notices.skipped', { count: itemCount })}
          message={t(`common:skipReasons.${reason}`)}
          actions={
            fix
              ? [{ label: t(`notices.fixes.${getFixKey(fix)}`), onPress: () => onChange(fix) }]
              : []
          }
        />
      ))}
      {estimate.warnings.map(({ warning, itemCount }) => (
        <Banner
          key={warning}
          icon={warning === 'needs-download' ? 'cloud-download-outline' : 'alert-outline'}
          tone={warning === 'needs-download' ? 'action' : 'caution'}
          title={t(`notices.warnings.${warning}`, { count: itemCount })}
        />
      ))}
      {lossDescriptions.length > 0 && (
        <Banner
          icon="information-outline"
          tone="action"
          title={t('notices.losses')}
          message={lossDescriptions.join('\n')}
        />
      )}
    </>
  );
}
