import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Switch } from 'react-native-paper';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the touch target. Screen readers reach the switch itself. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)}>
      <ListRow
        {...rowProps}
        trailing={<Switch aria-label={rowProps.title} value={value} onValueChange={onChange} />}
      />
    </Pressable>
  );
}
