import { fullName } from '@naira/rules';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import { type ReactNode, useEffect, useState } from 'react';
import { logOut, unlockWithPin } from '../../api';
import { PinEntry } from '../../checkout';
import { hasBiometrics, passBiometrics } from '../../device/biometrics';
import { Slot } from '../../navigation';
import { unlock, useIsOnline, useUser } from '../../state';
import { Avatar, Button, IconButton, Row, Screen, Stack, Text, useConfirm } from '../../ui';

async function unlockWithBiometrics(): Promise<void> {
  if (await passBiometrics('Unlock Naira Wallet')) unlock();
}

export function LockScreen(): ReactNode {
  const user = useUser();
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const [offersBiometrics, setOffersBiometrics] = useState(false);
  const wantsBiometrics = user?.biometricsEnabled === true;

  useEffect(() => {
    if (!wantsBiometrics) return;
    void hasBiometrics().then(setOffersBiometrics);
    void unlockWithBiometrics();
  }, [wantsBiometrics]);

  async function leave(): Promise<void> {
    const message = 'You will need your password or passkey to sign in again.';
    if (await confirm({ title: 'Log out?', message, action: 'Log out', isDanger: true })) await logOut();
  }

  if (!user) return null;
  return (
    <Screen
      actions={
        <Row padding="sm">
          <Button label="Log out" variant="plain" isSmall onPress={leave} />
        </Row>
      }
    >
      <Stack grow align="center" justify="center" style={{ flexBasis: 'auto', flexShrink: 0 }}>
        <Avatar name={fullName(user)} size={72} />
        <Text variant="title" role="heading" align="center">
          Welcome back, {user.firstName}
        </Text>
      </Stack>
      <PinEntry
        prompt="Enter your PIN to unlock"
        onPin={(pin) => unlockWithPin(pin, isOnline)}
        cornerKey={
          offersBiometrics && (
            <IconButton
              icon={FingerprintPattern}
              size={28}
              color="action"
              label="Unlock with fingerprint or face"
              onPress={unlockWithBiometrics}
            />
          )
        }
      />
      <Row justify="center" gap="xl" wrap>
        <Slot name="lockActions" props={{}} />
      </Row>
    </Screen>
  );
}
