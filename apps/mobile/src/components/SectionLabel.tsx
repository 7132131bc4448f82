import { spacing } from '@pare/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" variant="captionStrong" color="muted" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // The negative margin draws the label closer to its own section than to the previous one.
  label: { paddingHorizontal: spacing.xs, marginTop: spacing.xs, marginBottom: -spacing.xs },
});
