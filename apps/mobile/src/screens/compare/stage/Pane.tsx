import { radius, spacing } from '@pare/design-tokens';
import { type ComponentProps, type ReactElement, type ReactNode, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Defs, G, Pattern, Rect } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { createThemedStyles, useTheme } from '../../../theme/theme';
import type { Side } from '../sides';
import type { Size } from '../../../components/zoom/zoom-geometry';

const SQUARE_SIZE = 10;

/** In mid tones, against which both black and white artwork shows. */
function Chequerboard({ size }: { size: Size }): ReactElement {
  const { colors } = useTheme();
  const patternId = useId();
  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern
          id={patternId}
          width={2 * SQUARE_SIZE}
          height={2 * SQUARE_SIZE}
          patternUnits="userSpaceOnUse"
        >
          <G fill={colors.muted} fillOpacity={0.3}>
            <Rect width={SQUARE_SIZE} height={SQUARE_SIZE} />
            <Rect x={SQUARE_SIZE} y={SQUARE_SIZE} width={SQUARE_SIZE} height={SQUARE_SIZE} />
          </G>
        </Pattern>
      </Defs>
      <Rect {...size} fill={colors.outline} />
      <Rect {...size} fill={`url(#${patternId})`} />
    </Svg>
  );
}

interface PaneProps {
  side: Side;
  size: Size;
  hasTransparency: boolean;
  zoomStyle: ComponentProps<typeof Animated.View>['style'];
  children: ReactNode;
}

/** Opaque, and holds its own label, so that the wipe never leaves a label on the wrong side. */
export function Pane({
  side,
  size,
  hasTransparency,
  zoomStyle,
  children,
}: PaneProps): ReactElement {
  const { t } = useTranslation('compare');
  const styles = useStyles();
  return (
    <View style={[styles.pane, size]}>
      {hasTransparency && <Chequerboard size={size} />}
      <Animated.View testID={`${side}-view`} style={[StyleSheet.absoluteFill, zoomStyle]}>
        {children}
      </Animated.View>
      <View style={[styles.label, styles[side]]}>
        <AppText variant="captionStrong" color="onFill">
          {t(`modes.${side}`)}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pane: { overflow: 'hidden', backgroundColor: colors.backdrop },
  label: {
    position: 'absolute',
    top: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.scrim,
  },
  original: { left: spacing.sm },
  copy: { right: spacing.sm },
}));
