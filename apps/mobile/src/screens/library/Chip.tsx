import { radius, sizes, spacing } from '@pare/design-tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { OptionPicker, type OptionPickerProps } from '../../components/OptionPicker';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../theme/theme';

interface ChipFaceProps {
  label: string;
  isActive: boolean;
  icon?: IconName;
}

/** Paper's `Chip` is 32 pt high with no larger target, and cannot be the face of a picker. */
function ChipFace({ label, isActive, icon }: ChipFaceProps): ReactElement {
  const styles = useStyles();
  const color = isActive ? 'action' : 'muted';
  return (
    <View style={styles.target}>
      <View style={[styles.chip, isActive && styles.activeChip]}>
        <AppText variant={isActive ? 'captionStrong' : 'caption'} color={color} numberOfLines={1}>
          {label}
        </AppText>
        {icon && <Icon name={icon} size={16} color={color} />}
      </View>
    </View>
  );
}

interface ToggleChipProps {
  label: string;
  isActive: boolean;
  onChange: (isActive: boolean) => void;
}

export function ToggleChip({ label, isActive, onChange }: ToggleChipProps): ReactElement {
  return (
    <Touchable role="switch" aria-checked={isActive} onPress={() => onChange(!isActive)}>
      <ChipFace label={label} isActive={isActive} />
    </Touchable>
  );
}

export function ButtonChip({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <ChipFace label={label} isActive={false} />
    </Touchable>
  );
}

/** Highlighted unless the first option, the default, is chosen. */
export function PickerChip<Value>(props: Omit<OptionPickerProps<Value>, 'children'>): ReactElement {
  const selectedIndex = props.options.findIndex((option) => option.value === props.value);
  return (
    <OptionPicker {...props}>
      <ChipFace
        label={props.options[selectedIndex]?.label ?? props.title}
        isActive={selectedIndex !== 0}
        icon="chevron-down"
      />
    </OptionPicker>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 32,
    maxWidth: 288,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  activeChip: { borderColor: colors.action, backgroundColor: colors.actionTint },
}));
