import { type Palette, radius, sizes, spacing } from '@pare/design-tokens';
import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { createThemedStyles, useTheme } from '../theme/theme';
import { AppText } from './AppText';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'danger' | 'dangerOutline';

const LABEL_COLORS: Record<ButtonVariant | 'disabled', keyof Palette> = {
  primary: 'onFill',
  secondary: 'ink',
  text: 'action',
  danger: 'onFill',
  dangerOutline: 'danger',
  disabled: 'muted',
};

const IsInRowContext = createContext(false);

interface AppButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isDisabled?: boolean;
  isBusy?: boolean;
}

/** Built on Paper's ripple, because Paper's `Button` cuts its label off at large text sizes. */
export function AppButton({
  label,
  onPress,
  variant = 'primary',
  isDisabled,
  isBusy,
}: AppButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isInRow = useContext(IsInRowContext);
  const appearance = isDisabled ? 'disabled' : variant;
  const labelColor = LABEL_COLORS[appearance];
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, isInRow && styles.rowButton, styles[appearance]]}
    >
      <View style={styles.content}>
        {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
        <AppText variant="label" color={labelColor} style={styles.label}>
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

/** Lays buttons out side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <IsInRowContext value>{children}</IsInRowContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // In a column, Yoga would let `flexGrow` stretch the button and its parent to the whole screen.
  rowButton: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
  button: { borderRadius: radius.control, borderWidth: 1, borderColor: 'transparent' },
  content: {
    minHeight: sizes.button - 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { textAlign: 'center' },
  primary: { backgroundColor: colors.actionFill },
  secondary: { backgroundColor: colors.card, borderColor: colors.outline },
  text: {},
  danger: { backgroundColor: colors.dangerFill },
  dangerOutline: { backgroundColor: colors.card, borderColor: colors.danger },
  disabled: { backgroundColor: colors.track },
}));
