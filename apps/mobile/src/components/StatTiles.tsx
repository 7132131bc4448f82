import { radius, spacing, type Tone } from '@pare/design-tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { AppText } from './AppText';

interface Stat {
  label: string;
  value: string;
  tone?: Tone;
}

export function StatTiles({ stats }: { stats: readonly Stat[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, tone }) => (
        <View accessible key={label} style={styles.tile}>
          <AppText variant="caption" color="muted" style={styles.text}>
            {label}
          </AppText>
          <AppText variant="heading" color={tone} style={styles.text}>
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: '28%',
    maxWidth: '100%',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
    borderRadius: radius.control,
    backgroundColor: colors.tile,
  },
  text: { textAlign: 'center' },
}));
