import { radius, sizes, spacing } from '@pare/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/theme';
import { ButtonRow } from './AppButton';
import { AppText } from './AppText';

interface SheetProps {
  title: string;
  isVisible: boolean;
  /** The user pressed the backdrop or Android's back button. */
  onClose: () => void;
  /** The sheet has left the screen. iOS can present a system prompt only from then on. */
  onHidden?: () => void;
  footer: ReactNode;
  children: ReactNode;
}

export function Sheet({
  title,
  isVisible,
  onClose,
  onHidden,
  footer,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  // The library reads a duration of 0 as "use the default".
  const durationMs = useReducedMotion() ? 1 : 240;
  return (
    <Modal
      aria-label={title}
      isVisible={isVisible}
      deviceWidth={width}
      deviceHeight={height}
      customBackdrop={
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      }
      onBackButtonPress={onClose}
      onModalHide={onHidden}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropOpacity={0.55}
      style={styles.modal}
    >
      {/* The library's `avoidKeyboard` skips Android, whose edge-to-edge window is not resized. */}
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {children}
          </ScrollView>
          <View style={styles.footer}>
            <ButtonRow>{footer}</ButtonRow>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** Aligns `ListRow`s, which have their own side padding, with the sheet's title. */
export function SheetRows({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.rows}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  modal: { margin: 0 },
  keyboardArea: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  sheet: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    maxHeight: '90%',
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.bar,
    borderTopRightRadius: radius.bar,
  },
  content: { padding: spacing.lg, paddingTop: spacing.xl, gap: spacing.md },
  rows: { marginHorizontal: -14 },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
