import type { BodyOf } from '@naira/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { api, signIn } from '../../../api';
import { hasPasskeys } from '../../../device/passkeys';
import { useNavigator } from '../../../navigation';
import { Button, FormError, Screen, TextField, rule, useForm } from '../../../ui';
import { passkeyCredential } from '../credential-prompt';
import { explainOutage } from '../explain-outage';
import { RULES } from '../form-rules';
import { Intro } from '../parts';
import { thisDevice } from '../this-device';

export function SignInScreen(): ReactNode {
  const { open } = useNavigator();
  const form = useForm({ phone: '', password: '' }, { phone: rule.phone(), password: RULES.password });

  async function enter(claim: Omit<BodyOf<'POST /v1/auth/sign-in'>, 'device'>): Promise<void> {
    const body = { ...claim, device: thisDevice() };
    const { signedIn, challenge } = await api('POST /v1/auth/sign-in', { body }).catch(explainOutage);
    if (signedIn) signIn(signedIn);
    if (challenge) open('Code', { purpose: 'sign_in', challenge });
  }
  const withPassword = form.submit(({ phone, password }) => enter({ phone, credential: { password } }));

  async function withPasskey(): Promise<void> {
    const credential = await passkeyCredential().catch(explainOutage);
    if (credential) await enter({ credential });
  }

  return (
    <Screen
      footer={
        <>
          <Button label="Sign in" onPress={withPassword} />
          {hasPasskeys() && (
            <Button label="Use a passkey" icon={KeyRound} variant="secondary" onPress={withPasskey} />
          )}
        </>
      }
    >
      <Intro title="Sign in">Use the phone number that you signed up with.</Intro>
      <TextField label="Phone number" kind="phone" placeholder="0803 123 4567" {...form.field('phone')} />
      <TextField
        label="Password"
        kind="password"
        {...form.field('password')}
        onSubmitEditing={() => void withPassword()}
      />
      <FormError form={form} />
      <Button
        label="Forgot password?"
        variant="plain"
        onPress={() => open('ForgotPassword', { phone: form.values.phone })}
      />
    </Screen>
  );
}
