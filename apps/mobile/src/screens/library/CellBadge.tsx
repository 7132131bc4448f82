import { radius, spacing, type Tone } from '@pare/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { useTheme } from '../../theme/theme';

interface CellBadgeProps {
  text: string | null;
  icon?: IconName | null;
  /** Without a tone, the badge is white on a dark scrim. */
  tone?: Tone;
}

export function CellBadge({ text, icon, tone }: CellBadgeProps): ReactElement | null {
  const { colors } = useTheme();
  if (text === null && !icon) {
    return null;
  }
  const color = tone ?? 'onFill';
  return (
    <View style={[styles.badge, { backgroundColor: tone ? colors[`${tone}Tint`] : colors.scrim }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      {text !== null && (
        // A cell cannot grow with the text. The viewer shows the same facts at any text size.
        <AppText variant="badge" color={color} maxFontSizeMultiplier={1.2} style={styles.text}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: 5,
    borderRadius: radius.pill,
  },
  text: { fontSize: 11 },
});
