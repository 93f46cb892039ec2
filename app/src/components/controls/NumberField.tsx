import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from './TextField';

const MAX_TEXT_LENGTH = 16;

export function NumberField(props: TextFieldProps): ReactElement {
  // With a return key type, iOS adds a Done button above the number pad, which has no return key.
  return (
    <TextField
      isMonospaced
      inputMode="decimal"
      returnKeyType="done"
      maxLength={MAX_TEXT_LENGTH}
      selectTextOnFocus
      {...props}
    />
  );
}
