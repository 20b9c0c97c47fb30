import { useState } from 'react';

import { BareTextInput, type BareTextInputProps } from './BareTextInput';
import { FieldFrame, type FieldMessages } from './FieldFrame';

export type TextFieldProps = FieldMessages & Omit<BareTextInputProps, 'onFocus'>;

export function TextField({ label, hint, warning, error, onBlur, ...inputProps }: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} warning={warning} error={error} isFocused={isFocused}>
      <BareTextInput
        aria-label={label}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
    </FieldFrame>
  );
}
