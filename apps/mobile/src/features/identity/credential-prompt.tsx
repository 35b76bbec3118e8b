import type { Credential } from '@naira/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { api, useApi } from '../../api';
import { hasPasskeys, provePasskey } from '../../device/passkeys';
import { useNavigator } from '../../navigation';
import { useUser } from '../../state';
import { Button, FormError, SheetFrame, Text, TextField, useForm, usePresent } from '../../ui';
import { RULES } from './form-rules';

interface CredentialPrompt<Result> {
  title: string;
  message: string;
  /** Sends the request that needs the password or passkey. A refusal is shown in the sheet. */
  submit: (credential: Credential) => Promise<Result>;
}

/** Answers what `submit` did, or undefined if the sheet was closed. */
export function useCredentialPrompt(): <Result>(
  prompt: CredentialPrompt<Result>,
) => Promise<Result | undefined> {
  const present = usePresent();
  return <Result,>(prompt: CredentialPrompt<Result>) =>
    present<Result>((close) => <CredentialSheet {...prompt} close={close} />);
}

/** Shows the password or a passkey, then opens the screen that takes the code. */
export function useCodeRequest(): (purpose: 'reset_pin' | 'unfreeze', title: string) => Promise<void> {
  const prompt = useCredentialPrompt();
  const { open } = useNavigator();
  return async (purpose, title) => {
    const challenge = await prompt({
      title,
      message: 'First show that it is you. Then we send a code to your phone.',
      submit: (credential) => api('POST /v1/codes', { body: { purpose, credential } }),
    });
    if (challenge) open('Code', { purpose, challenge });
  };
}

export async function passkeyCredential(): Promise<Credential | undefined> {
  const passkey = await provePasskey(await api('POST /v1/auth/passkey-options'));
  return passkey && { passkey };
}

function CredentialSheet<Result>({
  title,
  message,
  submit,
  close,
}: CredentialPrompt<Result> & { close: (result?: Result) => void }): ReactNode {
  const methods = useApi('GET /v1/credentials').data;
  const phone = useUser()?.phone ?? '';
  const { open } = useNavigator();
  const form = useForm({ password: '' }, { password: RULES.password });
  const withPassword = form.submit(async (credential) => close(await submit(credential)));
  const takesPassword = methods?.hasPassword !== false;
  const takesPasskey = hasPasskeys() && methods?.passkeys.length !== 0;

  async function withPasskey(): Promise<void> {
    const credential = await passkeyCredential();
    if (credential) close(await submit(credential));
  }

  function recover(): void {
    close();
    open('ForgotPassword', { phone });
  }

  return (
    <SheetFrame
      title={title}
      onClose={() => close()}
      footer={
        <>
          {takesPassword && <Button label="Continue" needsNetwork onPress={withPassword} />}
          {takesPasskey && (
            <Button
              label="Use a passkey"
              icon={KeyRound}
              variant={takesPassword ? 'secondary' : 'primary'}
              needsNetwork
              onPress={withPasskey}
            />
          )}
          <Button
            label={takesPassword ? 'Forgot password?' : 'Lost your passkey?'}
            variant="plain"
            onPress={recover}
          />
        </>
      }
    >
      <Text color="secondary">{message}</Text>
      {takesPassword && (
        <TextField
          label="Password"
          kind="password"
          {...form.field('password')}
          onSubmitEditing={() => void withPassword()}
        />
      )}
      <FormError form={form} />
    </SheetFrame>
  );
}
