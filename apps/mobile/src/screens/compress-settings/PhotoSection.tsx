import { MAX_LONG_EDGE_OPTIONS, PHOTO_QUALITY_RANGE, type PhotoFormat } from '@pare/contracts';
import { spacing } from '@pare/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PickerRow } from '../../components/PickerRow';
import { SectionLabel } from '../../components/SectionLabel';
import { SwitchRow } from '../../components/SwitchRow';
import { getEngine } from '../../stores/engine-store';
import { formatNumber } from '../../utils/format';
import type { SectionProps } from './section-props';
import { ValueSlider } from './ValueSlider';

export function PhotoSection({ preset, estimate, onChange }: SectionProps): ReactElement {
  const { t } = useTranslation('compressSettings');
  const { photoFormats, heicKeepsGainMap } = getEngine().capabilities;
  const { photo, live, png } = estimate.countByKind;
  const isAllLossless = photo + live === 0 && preset.pngLossless;
  const formats: (PhotoFormat | 'png')[] = isAllLossless ? ['png', ...photoFormats] : photoFormats;
  const keepsGainMap = heicKeepsGainMap && preset.photoFormat === 'heic';

  return (
    <>
      <SectionLabel>{t('photo.title')}</SectionLabel>
      <RowCard>
        {png > 0 && (
          <SwitchRow
            icon="checkerboard"
            title={t('photo.lossless')}
            subtitle={t(preset.pngLossless ? 'photo.losslessOn' : 'photo.losslessOff')}
            value={preset.pngLossless}
            onChange={(pngLossless) => onChange({ pngLossless })}
          />
        )}
        <PickerRow<PhotoFormat | 'png'>
          icon="image-outline"
          title={t('photo.format')}
          options={formats.map((value) => ({ value, label: t(`photo.formats.${value}`) }))}
          value={isAllLossless ? 'png' : preset.photoFormat}
          onChange={(format) =>
            onChange(format === 'png' ? { pngLossless: true } : { photoFormat: format })
          }
        />
        {!isAllLossless && preset.targetMode !== 'auto' && (
          <View>
            <ListRow icon="tune-variant" title={t('photo.quality')} />
            <View style={styles.slider}>
              <ValueSlider
                label={t('photo.quality')}
                range={PHOTO_QUALITY_RANGE}
                step={0.05}
                value={preset.photoQuality}
                valueText={formatNumber(preset.photoQuality)}
                onChange={(photoQuality) => onChange({ photoQuality })}
              />
            </View>
          </View>
        )}
        {!isAllLossless && (
          <PickerRow<number | null>
            icon="arrow-expand"
            title={t('photo.longEdge')}
            options={MAX_LONG_EDGE_OPTIONS.map((value) => ({
              value,
              label: value === null ? t('noLimit') : t('photo.pixels', { value }),
            }))}
            value={preset.maxLongEdge}
            onChange={(maxLongEdge) => onChange({ maxLongEdge })}
          />
        )}
        {!keepsGainMap && (estimate.gainMapPhotoCount > 0 || preset.allowSdrCopy) && (
          <SwitchRow
            icon="hdr-off"
            title={t('photo.withoutHdr')}
            subtitle={t('photo.withoutHdrNote')}
            value={preset.allowSdrCopy}
            onChange={(allowSdrCopy) => onChange({ allowSdrCopy })}
          />
        )}
        {live > 0 && (
          <ListRow
            icon="motion-play-outline"
            title={t('photo.live')}
            subtitle={t('photo.liveNote')}
            value={t('photo.stillCopy')}
          />
        )}
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  slider: { paddingHorizontal: spacing.lg, marginTop: -spacing.sm, paddingBottom: spacing.xs },
});
