import {
  AUTO_SCORE_OPTIONS,
  BYTES_PER_MB,
  PERCENT_RANGE,
  type Preset,
  type SelectionEstimate,
  type TargetMode,
} from '@pare/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { formatPercent } from '../../utils/format';
import type { SectionProps } from './section-props';
import { TargetField } from './TargetField';
import { ValueSlider } from './ValueSlider';

/** `none`: the preset's target is for videos, and the selection has none. */
type DisplayedMode = TargetMode | 'none';

const VIDEO_MODES: DisplayedMode[] = ['percent', 'mb', 'mbps', 'auto'];
const PHOTO_MODES: DisplayedMode[] = ['none', 'percent', 'mb', 'auto'];

function coversPhotos({ targetMode, targetCoversPhotos }: Preset): boolean {
  return targetMode === 'auto' || (targetCoversPhotos && targetMode !== 'mbps');
}

function getMeanOutputMb({ outputBytes, eligibleCount }: SelectionEstimate): number {
  const meanOutputMb = outputBytes / eligibleCount / BYTES_PER_MB;
  return Math.max(0.1, Number(meanOutputMb.toPrecision(2)));
}

interface TargetSectionProps extends SectionProps {
  onValidityChange: (isValid: boolean) => void;
}

export function TargetSection({
  preset,
  estimate,
  onChange,
  onValidityChange,
}: TargetSectionProps): ReactElement {
  const { t } = useTranslation('compressSettings');
  const { video, photo, live, png } = estimate.countByKind;
  const hasPhotos = photo + live > 0 || (png > 0 && !preset.pngLossless);
  const mode: DisplayedMode = video > 0 || coversPhotos(preset) ? preset.targetMode : 'none';
  const setTargetValue = (targetValue: number): void => onChange({ targetValue });

  function selectMode(nextMode: DisplayedMode): void {
    if (nextMode === 'none') {
      onChange({ targetMode: 'percent', targetCoversPhotos: false });
    } else if (nextMode === 'mb' && estimate.outputBytes > 0) {
      onChange({ targetMode: 'mb', targetValue: getMeanOutputMb(estimate) });
    } else {
      onChange({ targetMode: nextMode });
    }
  }

  function getNote(): string | null {
    if (mode === 'none' || mode === 'auto') {
      return t(`target.notes.${mode}`);
    }
    if (!hasPhotos) {
      return null;
    }
    return t(coversPhotos(preset) ? 'target.notes.coversPhotos' : 'target.notes.videosOnly');
  }
  const note = getNote();

  return (
    <>
      <SectionLabel>{t('target.title')}</SectionLabel>
      <Card>
        <SegmentedControl
          label={t('target.title')}
          options={(video > 0 ? VIDEO_MODES : PHOTO_MODES).map((value) => ({
            value,
            label: t(`target.modes.${value}`),
          }))}
          value={mode}
          onChange={selectMode}
        />
        {mode === 'percent' && (
          <ValueSlider
            label={t('target.fieldLabels.percent')}
            range={PERCENT_RANGE}
            step={5}
            value={preset.targetValue}
            valueText={formatPercent(preset.targetValue / 100)}
            onChange={setTargetValue}
          />
        )}
        {(mode === 'mb' || mode === 'mbps') && (
          <TargetField
            key={mode}
            mode={mode}
            value={preset.targetValue}
            onChange={setTargetValue}
            onValidityChange={onValidityChange}
          />
        )}
        {mode === 'auto' && (
          <SegmentedControl<number>
            label={t('target.fieldLabels.auto')}
            options={AUTO_SCORE_OPTIONS.map((value) => ({
              value,
              label: t(`target.scores.${value}`),
            }))}
            value={preset.targetValue}
            onChange={setTargetValue}
          />
        )}
        {note !== null && (
          <AppText variant="caption" color="muted">
            {note}
          </AppText>
        )}
      </Card>
    </>
  );
}
