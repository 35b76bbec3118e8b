import { LONGEST_TERMINAL_LABEL, parseSerial, parseTerminalId } from '@naira/rules';
import type { ReactNode } from 'react';
import { change, primeApi } from '../../api';
import { useNavigator } from '../../navigation';
import { Button, FormError, Notice, Screen, TextField, rule, useForm } from '../../ui';

export function LinkScreen(): ReactNode {
  const navigator = useNavigator();
  const form = useForm(
    { serial: '', terminalId: '', label: '' },
    {
      serial: rule.parsed(parseSerial, 'Enter the letters and digits of the serial number.'),
      terminalId: rule.parsed(parseTerminalId, 'Enter the terminal ID, such as 2058LA07.'),
      label: rule.optionalText(LONGEST_TERMINAL_LABEL),
    },
  );
  const submit = form.submit(async (body) => {
    const terminal = await change('POST /v1/pos/terminals', { body });
    const params = { id: terminal.id };
    primeApi('GET /v1/pos/terminals/:id', { params }, terminal);
    navigator.replace('Terminal', params);
  });

  return (
    <Screen
      title="Link a terminal"
      hasUnsavedInput={form.isDirty}
      footer={
        <>
          <FormError form={form} />
          <Button label="Link terminal" needsNetwork onPress={submit} />
        </>
      }
    >
      <TextField
        label="Serial number"
        kind="code"
        hint="After S/N, on the label under the terminal."
        {...form.field('serial')}
      />
      <TextField
        label="Terminal ID"
        kind="code"
        hint="At the top of every receipt, often as TID. Usually 8 characters."
        {...form.field('terminalId')}
      />
      <TextField label="Name (optional)" hint="Such as Front till or Ikeja shop." {...form.field('label')} />
      <Notice message="Anyone can read a serial number, so we confirm that the terminal is yours before paying you its takings." />
    </Screen>
  );
}
