import type { NewPasskey } from '@naira/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { api, signIn } from '../../../api';
import { hasPasskeys, makePasskey } from '../../../device/passkeys';
import type { ScreenProps } from '../../../navigation';
import { Button, Card, FormError, ListRow, Screen, Text, useForm } from '../../../ui';
import { RULES } from '../form-rules';
import { Intro, NewPasswordField, Progress } from '../parts';
import { thisDevice } from '../this-device';

export function SecureScreen({ route: { params: answer } }: ScreenProps<'Secure'>): ReactNode {
  const form = useForm({ password: '' }, { password: RULES.newPassword });

  async function finish(way: { password: string } | { passkey: NewPasskey }): Promise<void> {
    signIn(await api('POST /v1/auth/sign-up/finish', { body: { ...answer, ...way, device: thisDevice() } }));
  }

  async function withPasskey(): Promise<void> {
    const passkey = await makePasskey(await api('POST /v1/auth/sign-up/passkey-options', { body: answer }));
    if (passkey) await finish({ passkey });
  }

  return (
    <Screen
      header={<Progress step={3} />}
      footer={<Button label="Continue" needsNetwork onPress={form.submit(finish)} />}
    >
      <Intro title="Choose how you sign in">
        You will need it on a new phone, and if you forget your PIN.
      </Intro>
      {hasPasskeys() && (
        <>
          <Card>
            <ListRow
              icon={KeyRound}
              title="Passkey"
              subtitle="Your fingerprint, face or screen lock. Nothing to remember, and nothing to steal."
            />
            <Button label="Create a passkey" variant="secondary" needsNetwork onPress={withPasskey} />
          </Card>
          <Text variant="caption" align="center">
            or
          </Text>
        </>
      )}
      <NewPasswordField label="Password" {...form.field('password')} />
      <FormError form={form} />
    </Screen>
  );
}
