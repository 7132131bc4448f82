import { radius, sizes, spacing } from '@pare/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { useWorkletValue } from '../../hooks/use-worklet-value';
import { clampZoom, getSteppedScale, type PaneLayout, type Zoom } from './zoom-geometry';

/** The pill is drawn smaller than its touch targets, to cover less of the picture. */
const PILL_INSET = 6;

interface ZoomButtonProps {
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
  children: ReactNode;
}

function ZoomButton({ label, isDisabled, onPress, children }: ZoomButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      {children}
    </Touchable>
  );
}

function roundScale(scale: number): number {
  'worklet';
  return Math.round(scale * 10) / 10;
}

interface ZoomControlsProps {
  zoom: SharedValue<Zoom>;
  layout: PaneLayout;
  /** Two blurred pictures look alike, so the user must know when detail is still to come. */
  isLoadingDetail: boolean;
}

export function ZoomControls({ zoom, layout, isLoadingDetail }: ZoomControlsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const scale = useWorkletValue(() => {
    'worklet';
    return roundScale(clampZoom(zoom.get(), layout).scale);
  }, 1);

  function setScale(nextScale: number): void {
    zoom.set(clampZoom({ ...zoom.get(), scale: nextScale }, layout));
  }

  return (
    <>
      {isLoadingDetail && (
        <View style={styles.spinner}>
          <ActivityIndicator aria-label={t('zoom.loadingDetail')} color={colors.onFill} />
        </View>
      )}
      <View style={styles.controls}>
        <View style={styles.pill} />
        <ZoomButton
          label={t('zoom.out')}
          isDisabled={scale === 1}
          onPress={() => setScale(getSteppedScale(scale, -1))}
        >
          <Icon name="minus" size={18} color="onFill" />
        </ZoomButton>
        <ZoomButton label={t('zoom.reset', { scale })} onPress={() => setScale(1)}>
          <AppText variant="captionStrong" color="onFill">
            {t('zoom.scale', { scale })}
          </AppText>
        </ZoomButton>
        <ZoomButton
          label={t('zoom.in')}
          isDisabled={scale === roundScale(layout.maxScale)}
          onPress={() => setScale(getSteppedScale(scale, 1))}
        >
          <Icon name="plus" size={18} color="onFill" />
        </ZoomButton>
        <ZoomButton
          label={t('zoom.oneToOneLabel')}
          isDisabled={layout.oneToOneScale < 1}
          onPress={() => setScale(layout.oneToOneScale)}
        >
          <AppText variant="captionStrong" color="onFill">
            {t('zoom.oneToOne')}
          </AppText>
        </ZoomButton>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  controls: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm - PILL_INSET,
    flexDirection: 'row',
  },
  pill: {
    position: 'absolute',
    top: PILL_INSET,
    bottom: PILL_INSET,
    left: 0,
    right: 0,
    borderRadius: radius.pill,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.scrim,
  },
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    padding: PILL_INSET,
  },
  disabled: { opacity: 0.4 },
  spinner: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    padding: PILL_INSET,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
}));
