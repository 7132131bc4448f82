import { radius, sizes } from '@pare/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToastStore } from '../stores/toast-store';

/** Shown at the top, because every screen has its main action at the bottom. */
export function Toast(): ReactElement {
  const { id, message, isVisible } = useToastStore();
  const insets = useSafeAreaInsets();
  return (
    <Snackbar
      key={id}
      visible={isVisible}
      onDismiss={hideToast}
      duration={Snackbar.DURATION_SHORT}
      wrapperStyle={[styles.wrapper, { top: insets.top }]}
      style={styles.snackbar}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: {
    bottom: 'auto',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    pointerEvents: 'none',
  },
  snackbar: { borderRadius: radius.control, pointerEvents: 'none' },
});
