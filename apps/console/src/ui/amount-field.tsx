import { TextInput } from '@mantine/core';
import { type Kobo, ZERO_KOBO, formatNaira, parseNaira } from '@naira/rules';
import { type ReactNode, useState } from 'react';

export const AMOUNT_HINT = 'Enter an amount, such as 2,500 or 2500.50.';

interface AmountField {
  field: ReactNode;
  /** Zero until the text can be read, so call `validate` first. */
  amountKobo: Kobo;
  validate: () => boolean;
}

/** An amount as people type it. What was understood is shown beneath it. */
export function useAmountField(label: string, { allowZero = false } = {}): AmountField {
  const [text, setText] = useState('');
  const [isChecked, setChecked] = useState(false);
  const amountKobo = parseNaira(text);
  const isValid = amountKobo !== undefined && (allowZero || amountKobo > 0);
  return {
    amountKobo: amountKobo ?? ZERO_KOBO,
    validate() {
      setChecked(true);
      return isValid;
    },
    field: (
      <TextInput
        label={label}
        leftSection="₦"
        inputMode="decimal"
        autoComplete="off"
        value={text}
        onChange={(event) => setText(event.target.value)}
        description={isValid && formatNaira(amountKobo)}
        inputWrapperOrder={['label', 'input', 'description', 'error']}
        error={isChecked && !isValid && AMOUNT_HINT}
      />
    ),
  };
}
