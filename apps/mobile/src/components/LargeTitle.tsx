import { spacing } from '@pare/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

interface LargeTitleProps {
  title: string;
  subtitle: string;
  trailing?: ReactNode;
}

export function LargeTitle({ title, subtitle, trailing }: LargeTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText role="heading" variant="largeTitle">
          {title}
        </AppText>
        <AppText variant="caption" color="muted">
          {subtitle}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: spacing.xs, paddingHorizontal: spacing.xs },
});
