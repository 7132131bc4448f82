import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { OptionPicker, type OptionPickerProps } from './OptionPicker';

type PickerRowProps<Value> = Omit<OptionPickerProps<Value>, 'children'> &
  Pick<ListRowProps, 'icon' | 'subtitle'>;

export function PickerRow<Value>({
  icon,
  subtitle,
  ...pickerProps
}: PickerRowProps<Value>): ReactElement {
  const selectedOption = pickerProps.options.find((option) => option.value === pickerProps.value);
  return (
    <OptionPicker {...pickerProps}>
      <ListRow
        icon={icon}
        title={pickerProps.title}
        subtitle={subtitle}
        value={selectedOption?.label}
        trailing={<Icon name="chevron-down" color="muted" />}
      />
    </OptionPicker>
  );
}
