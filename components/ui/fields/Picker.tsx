import { Picker as NativePicker, type PickerProps as NativeProps } from '@react-native-picker/picker';
import type { ReactElement } from 'react';

export interface PickerProps extends Pick<NativeProps, 'style' | 'itemStyle' | 'accessibilityLabel'> {
  items: readonly { value: string; label: string }[];
  enabled: boolean;
  selectedValue: string;
  /** In a browser, keys that step through the closed menu give one value, when the user leaves it or presses Enter. */
  waitsForKeys?: boolean;
  onValueChange(value: string): void;
}

/** The platform's own menu or wheel. */
export const Picker = ({ items, waitsForKeys: _, ...props }: PickerProps): ReactElement => (
  <NativePicker {...props}>
    {items.map(({ value, label }) => (
      <NativePicker.Item key={value} value={value} label={label} />
    ))}
  </NativePicker>
);
