// The library's own web picker loads the whole of react-native-web, and sends each option through it.
import type { ReactElement } from 'react';

import { lookOf } from './look.web';
import type { PickerProps } from './Picker';

export function Picker(props: PickerProps): ReactElement {
  const { items, enabled, selectedValue, onValueChange, style, itemStyle, accessibilityLabel, ...rest } = props;
  return (
    <select
      {...lookOf('', style)}
      {...rest}
      disabled={!enabled}
      value={selectedValue}
      onChange={({ target }) => onValueChange(target.value)}
    >
      {items.map(({ value, label }) => (
        <option key={value} value={value}>
          {label}
        </option>
      ))}
    </select>
  );
}
