import { radius, sizes, spacing, type Tone } from '@pare/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface BannerAction {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message?: string;
  actions?: readonly BannerAction[];
}

export function Banner({ icon, tone, title, message, actions = [] }: BannerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} color={tone} size={18} />
      <View style={styles.texts}>
        <AppText variant="control">{title}</AppText>
        {message !== undefined && <AppText variant="caption">{message}</AppText>}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Touchable key={label} onPress={() => onPress()} style={styles.action}>
                <AppText variant="label" color={tone}>
                  {label}
                </AppText>
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 10, padding: spacing.md, borderRadius: radius.control },
  texts: { flex: 1, gap: spacing.xxs },
  // The negative margins keep the 44 pt targets from adding visible padding.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  action: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
});
