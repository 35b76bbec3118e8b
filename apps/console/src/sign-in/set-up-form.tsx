import { Button, Stack, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api } from '../api/client.ts';
import { NEW_PASSWORD_RULES, NewPasswordFields } from '../ui/new-password-fields.tsx';
import { showOutcome } from '../ui/outcome.tsx';
import { ErrorNotice } from '../ui/states.tsx';

export function SetUpForm({ onDone }: { onDone: () => void }): ReactNode {
  const form = useForm({
    initialValues: { email: '', setupCode: '', password: '', repeated: '' },
    validate: NEW_PASSWORD_RULES,
  });
  const setUp = useMutation({
    mutationFn: ({ repeated, ...body }: typeof form.values) => api('POST /ops/v1/auth/set-up', { body }),
    onSuccess() {
      showOutcome('Your password is set. Now sign in with it.');
      onDone();
    },
  });
  return (
    <form onSubmit={form.onSubmit((values) => setUp.mutate(values))}>
      <Stack>
        <TextInput
          label="Email"
          type="email"
          autoComplete="username"
          autoFocus
          {...form.getInputProps('email')}
        />
        <TextInput
          label="Setup code"
          description="The first half, then the second"
          autoComplete="off"
          {...form.getInputProps('setupCode')}
        />
        <NewPasswordFields propsOf={form.getInputProps} />
        <ErrorNotice error={setUp.error} />
        <Button type="submit" loading={setUp.isPending}>
          Set my password
        </Button>
      </Stack>
    </form>
  );
}
