import type { CSSProperties, ReactElement } from 'react';

import { colors, fontSize, radius, size, space } from '@/constants/theme';

import type { DateFieldProps } from './DateField.types';
import { Field } from './Field';

export function DateField({ value, onChange, disabled, ...field }: DateFieldProps): ReactElement {
  return (
    <Field {...field}>
      {(control) => (
        <input
          {...control}
          type="date"
          // Without a maximum, the year takes six digits.
          max="9999-12-31"
          value={value ?? ''}
          disabled={disabled}
          onChange={(event) => onChange(event.target.value || null)}
          style={{ ...inputStyle, border: `1px solid ${field.error ? colors.danger : colors.controlBorder}` }}
        />
      )}
    </Field>
  );
}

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
