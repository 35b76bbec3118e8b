import { Button, PasswordInput, Stack } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { api } from '../../api/client.ts';
import { useAction } from '../../api/hooks.ts';
import { NEW_PASSWORD_RULES, NewPasswordFields } from '../../ui/new-password-fields.tsx';
import { showOutcome } from '../../ui/outcome.tsx';
import { Page, Panel } from '../../ui/page.tsx';
import { ErrorNotice } from '../../ui/states.tsx';

export function PasswordPage(): ReactNode {
  const form = useForm({
    initialValues: { currentPassword: '', password: '', repeated: '' },
    validate: NEW_PASSWORD_RULES,
  });
  const change = useAction(async ({ repeated, ...body }: typeof form.values) => {
    await api('POST /ops/v1/auth/password', { body });
    showOutcome('Your password is changed, and your other sign-ins have ended.');
    form.reset();
  });
  return (
    <Page title="Change password">
      <form style={{ maxWidth: 420 }} onSubmit={form.onSubmit((values) => change.mutate(values))}>
        <Panel>
          <Stack>
            <PasswordInput
              label="Current password"
              autoComplete="current-password"
              {...form.getInputProps('currentPassword')}
            />
            <NewPasswordFields propsOf={form.getInputProps} />
            <ErrorNotice error={change.error} />
            <Button type="submit" loading={change.isPending}>
              Change password
            </Button>
          </Stack>
        </Panel>
      </form>
    </Page>
  );
}
