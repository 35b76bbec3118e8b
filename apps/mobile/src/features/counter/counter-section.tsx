import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { api } from '../../api';
import { usePinPrompt } from '../../checkout';
import { counterMode, rememberPin, useWallet } from '../../state';
import { Button, Card, ListRow, Section } from '../../ui';
import { openTill } from './credits';

export function CounterSection(): ReactNode {
  const askPin = usePinPrompt();
  const hasAccount = Boolean(useWallet()?.accountNumber);

  // Starting takes the PIN too, so that nobody shuts themselves in with one that they have forgotten.
  async function start(): Promise<void> {
    await askPin({
      title: 'Start counter mode',
      message: 'You will need this PIN again to leave.',
      async submit(pin) {
        await api('POST /v1/pin/check', { body: { pin } });
        rememberPin(pin);
        await openTill();
        counterMode.isOn = true;
      },
    });
  }

  return (
    <Section title="Counter mode">
      <Card gap="sm">
        <ListRow
          icon={Megaphone}
          title="Hear each transfer land"
          subtitle={
            hasAccount
              ? 'Leave this phone with your staff. It shows no balance and cannot spend.'
              : 'It needs an account number, which comes once your identity is verified.'
          }
        />
        <Button
          label="Start counter mode"
          variant="secondary"
          needsNetwork
          disabled={!hasAccount}
          onPress={start}
        />
      </Card>
    </Section>
  );
}
