import { TextInput, type TextInputProps } from '@mantine/core';
import { type ReactNode, useState } from 'react';

interface TextField {
  field: ReactNode;
  text: string;
  validate: () => boolean;
}

/** A line that must be filled in. `whenEmpty` is shown once `validate` has been called. */
export function useTextField(
  label: string,
  whenEmpty: string,
  { initial = '', ...props }: TextInputProps & { initial?: string } = {},
): TextField {
  const [text, setText] = useState(initial);
  const [isChecked, setChecked] = useState(false);
  const isFilled = text.trim() !== '';
  return {
    text,
    validate() {
      setChecked(true);
      return isFilled;
    },
    field: (
      <TextInput
        {...props}
        label={label}
        value={text}
        error={isChecked && !isFilled && whenEmpty}
        onChange={(event) => setText(event.target.value)}
      />
    ),
  };
}
