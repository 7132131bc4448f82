import { radius, sizes, spacing, textStyles } from '@pare/design-tokens';
import type { ReactElement } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useAnnouncement } from '../hooks/use-announcement';
import { createThemedStyles, useTheme } from '../theme/theme';
import { AppText } from './AppText';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
}

export function TextField({ label, error, ...inputProps }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="captionStrong" color="muted">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        returnKeyType="done"
        {...inputProps}
        style={[styles.input, error !== undefined && styles.invalidInput]}
      />
      {error !== undefined && (
        <AppText role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  input: {
    ...textStyles.heading,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    color: colors.ink,
  },
  invalidInput: { borderColor: colors.danger },
}));
