import type { ReactElement } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui';

interface Props<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: Path<Values>;
}

export function FormText<Values extends FieldValues>({ control, name, ...rest }: Props<Values>): ReactElement {
  const {
    field: { value, onChange, ref },
    fieldState,
  } = useController({ control, name });
  return <TextField ref={ref} value={value} onChangeText={onChange} error={fieldState.error?.message} {...rest} />;
}
