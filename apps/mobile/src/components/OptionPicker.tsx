import { Picker } from '@react-native-picker/picker';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { AppButton } from './AppButton';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface OptionPickerProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** What the closed picker looks like. */
  children: ReactNode;
}

/**
 * The platform's picker behind a view of ours. On iOS the picker is a tall wheel, so it opens in a
 * sheet. Elsewhere it opens its own list, so it lies invisibly over the view.
 */
export function OptionPicker<Value>({
  title,
  options,
  value,
  onChange,
  children,
}: OptionPickerProps<Value>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const selectedIndex = options.findIndex((option) => option.value === value);
  const closeSheet = (): void => setIsSheetVisible(false);

  const picker = (
    <Picker
      accessibilityLabel={title}
      prompt={title}
      selectedValue={String(selectedIndex)}
      onValueChange={(_itemValue, index) => onChange(options[index].value)}
      style={!isWheel && styles.overlay}
      itemStyle={styles.wheelItem}
    >
      {options.map((option, index) => (
        <Picker.Item key={index} label={option.label} value={String(index)} />
      ))}
    </Picker>
  );

  if (!isWheel) {
    return (
      <View>
        <View aria-hidden>{children}</View>
        {picker}
      </View>
    );
  }
  return (
    <>
      <Touchable onPress={() => setIsSheetVisible(true)}>{children}</Touchable>
      <Sheet
        title={title}
        isVisible={isSheetVisible}
        onClose={closeSheet}
        footer={<AppButton label={t('actions.done')} onPress={closeSheet} />}
      >
        {picker}
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    // TalkBack skips a view that is fully transparent.
    opacity: Platform.OS === 'android' ? 0.01 : 0,
  },
  wheelItem: { color: colors.ink },
}));
