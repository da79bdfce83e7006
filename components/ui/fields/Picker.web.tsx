// The library's own web picker loads the whole of react-native-web, and sends each option through it.
import { type ReactElement, useRef, useState } from 'react';

import { lookOf } from '../base/look.web';
import type { PickerProps } from './Picker';

/** Each of these keys changes a closed menu's value at once. */
const STEPS = /^(Arrow.*|Page.*|Home|End|Shift|\S)$/;

export function Picker(props: PickerProps): ReactElement {
  const { items, enabled, selectedValue, waitsForKeys, onValueChange, style, itemStyle, accessibilityLabel, ...rest } =
    props;
  const stepping = useRef(false);
  const [reached, setReached] = useState<string | null>(null);

  function settle(): void {
    stepping.current = false;
    setReached(null);
    if (reached !== null && reached !== selectedValue) onValueChange(reached);
  }
  const onKey = ({ key }: { key: string }): void => (STEPS.test(key) ? void (stepping.current = true) : settle());

  return (
    <select
      {...lookOf('', style)}
      {...rest}
      // An open list keeps the keydown of the Enter that closes it.
      {...(waitsForKeys && { onKeyDown: onKey, onKeyUp: onKey, onPointerDown: settle, onBlur: settle })}
      disabled={!enabled}
      value={reached ?? selectedValue}
      onChange={({ target }) => (stepping.current ? setReached : onValueChange)(target.value)}
    >
      {items.map(({ value, label }) => (
        <option key={value} value={value}>
          {label}
        </option>
      ))}
    </select>
  );
}
