import type { CSSProperties, ReactElement, SyntheticEvent } from 'react';

import { colors, fontSize, radius, size, space } from '@/constants/theme';

import { type DateFieldProps, UNREADABLE_DATE } from './DateField.types';
import { Field } from './Field';

export function DateField({ value, onChange, disabled, ref, ...field }: DateFieldProps): ReactElement {
  // A browser calls 30 February or half a date empty, and reports no change while it stays so.
  function read({ currentTarget: input }: SyntheticEvent<HTMLInputElement>): void {
    const typed = input.validity.badInput ? UNREADABLE_DATE : input.value || null;
    if (typed !== value) onChange(typed);
  }

  return (
    <Field {...field}>
      {(control) => (
        <input
          {...control}
          ref={ref}
          type="date"
          // Without a maximum, the year takes six digits.
          max="9999-12-31"
          value={value === UNREADABLE_DATE ? '' : (value ?? '')}
          disabled={disabled}
          onChange={read}
          onKeyUp={read}
          onBlur={read}
          style={{
            ...inputStyle,
            ...(disabled && lockedStyle),
            border: `1px solid ${field.error ? colors.danger : colors.controlBorder}`,
          }}
        />
      )}
    </Field>
  );
}

const lockedStyle: CSSProperties = { background: colors.page, color: colors.textSecondary };

const inputStyle: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: size.target,
  padding: `0 ${space.md}px`,
  borderRadius: radius.sm,
  background: colors.input,
  color: colors.text,
  font: `${fontSize.body}px -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
};
