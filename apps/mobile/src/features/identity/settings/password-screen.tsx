import type { ReactNode } from 'react';
import { change } from '../../../api';
import { useNavigator } from '../../../navigation';
import { Button, FormError, Screen, Text, toast, useForm } from '../../../ui';
import { useCredentialPrompt } from '../credential-prompt';
import { RULES } from '../form-rules';
import { NewPasswordField } from '../parts';

export function PasswordScreen(): ReactNode {
  const { close } = useNavigator();
  const prompt = useCredentialPrompt();
  const form = useForm({ newPassword: '' }, { newPassword: RULES.newPassword });
  const save = form.submit(async ({ newPassword }) => {
    const isSaved = await prompt({
      title: 'Confirm that it is you',
      message: 'Use your current password or a passkey.',
      submit: (credential) => change('PUT /v1/credentials/password', { body: { credential, newPassword } }),
    });
    if (!isSaved) return;
    toast('Password saved');
    close();
  });
  return (
    <Screen title="Password" footer={<Button label="Save" needsNetwork onPress={save} />}>
      <Text color="secondary">Saving a new password signs out your other devices.</Text>
      <NewPasswordField {...form.field('newPassword')} />
      <FormError form={form} />
    </Screen>
  );
}
