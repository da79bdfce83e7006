import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from './TextField';

export function SearchField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      hideLabel
      placeholder={props.label}
      icon="search-outline"
      inputMode="search"
      autoCorrect={false}
      {...props}
    />
  );
}
