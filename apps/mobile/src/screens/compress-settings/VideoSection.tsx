import { AUDIO_KBPS_OPTIONS, MAX_FPS_OPTIONS, MAX_VIDEO_SHORT_EDGE_OPTIONS } from '@pare/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { PickerRow } from '../../components/PickerRow';
import { SectionLabel } from '../../components/SectionLabel';
import { getEngine } from '../../stores/engine-store';
import type { SectionProps } from './section-props';

export function VideoSection({ preset, onChange }: SectionProps): ReactElement {
  const { t } = useTranslation('compressSettings');
  const { videoCodecs } = getEngine().capabilities;
  return (
    <>
      <SectionLabel>{t('video.title')}</SectionLabel>
      <RowCard>
        <PickerRow
          icon="movie-outline"
          title={t('video.codec')}
          options={videoCodecs.map((value) => ({ value, label: t(`video.codecs.${value}`) }))}
          value={preset.videoCodec}
          onChange={(videoCodec) => onChange({ videoCodec })}
        />
        <PickerRow<number | null>
          icon="volume-medium"
          title={t('video.audio')}
          options={AUDIO_KBPS_OPTIONS.map((value) => ({
            value,
            label: value === null ? t('video.unchanged') : t('video.kbps', { value }),
          }))}
          value={preset.audioKbps}
          onChange={(audioKbps) => onChange({ audioKbps })}
        />
        <PickerRow<number | null>
          icon="speedometer"
          title={t('video.frameRateLimit')}
          options={MAX_FPS_OPTIONS.map((value) => ({
            value,
            label: value === null ? t('noLimit') : t('video.fps', { value }),
          }))}
          value={preset.maxFps}
          onChange={(maxFps) => onChange({ maxFps })}
        />
        <PickerRow<number | null>
          icon="aspect-ratio"
          title={t('video.sizeLimit')}
          options={MAX_VIDEO_SHORT_EDGE_OPTIONS.map((value) => ({
            value,
            label: t(`video.sizes.${value ?? 'source'}`),
          }))}
          value={preset.maxVideoShortEdge}
          onChange={(maxVideoShortEdge) => onChange({ maxVideoShortEdge })}
        />
      </RowCard>
    </>
  );
}
