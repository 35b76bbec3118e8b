import type { ReactNode } from 'react';
import { api, change } from '../../../api';
import { type ScreenProps, useNavigator } from '../../../navigation';
import { keepUser, unlock } from '../../../state';
import { Button, Screen, toast } from '../../../ui';
import { useCodeRequest, useCredentialPrompt } from '../credential-prompt';
import { NewPin } from '../new-pin';

export function ForgotPinButton(): ReactNode {
  const requestCode = useCodeRequest();
  return (
    <Button
      label="Forgot PIN"
      variant="plain"
      isSmall
      needsNetwork
      onPress={() => void requestCode('reset_pin', 'Reset your PIN')}
    />
  );
}

/** A locked PIN stops payments, and must not stop the customer from seeing their money. */
export function LockActions(): ReactNode {
  const prompt = useCredentialPrompt();
  async function unlockAnotherWay(): Promise<void> {
    const isOwner = await prompt({
      title: 'Unlock without your PIN',
      message: 'You can see your money and chat with support. Payments still need your PIN.',
      submit: (credential) => api('POST /v1/credentials/check', { body: { credential } }),
    });
    if (isOwner) unlock();
  }
  return (
    <>
      <Button
        label="Password or passkey"
        variant="plain"
        isSmall
        needsNetwork
        onPress={() => void unlockAnotherWay()}
      />
      <ForgotPinButton />
    </>
  );
}

export function ResetPinScreen({ route: { params: answer } }: ScreenProps<'ResetPin'>): ReactNode {
  const { close } = useNavigator();
  function finish(): void {
    toast('PIN reset. Other devices are signed out.');
    close();
    unlock();
  }
  return (
    <Screen>
      <NewPin
        title="Choose a new PIN"
        save={async (newPin) => keepUser(await change('POST /v1/pin/reset', { body: { ...answer, newPin } }))}
        onSaved={finish}
      />
    </Screen>
  );
}
