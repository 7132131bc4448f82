import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PinnedContent } from './AppText';
import { Card } from './Card';
import { pageStyles } from './Screen';

/** A screen's summary and main action, pinned under its scrolling content. */
export function FooterCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={pageStyles.column}>
      <PinnedContent>
        <Card style={styles.card}>{children}</Card>
      </PinnedContent>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, gap: 10 },
});
