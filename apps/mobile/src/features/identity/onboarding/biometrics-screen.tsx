import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import type { ReactNode } from 'react';
import { finishOnboarding } from '../../../state';
import { Button, Screen } from '../../../ui';
import { Statement } from '../parts';
import { setBiometrics } from '../set-biometrics';

async function turnOn(): Promise<void> {
  if (await setBiometrics(true)) finishOnboarding();
}

export function BiometricsScreen(): ReactNode {
  return (
    <Screen
      footer={
        <>
          <Button label="Turn on" needsNetwork onPress={turnOn} />
          <Button label="Not now" variant="plain" onPress={finishOnboarding} />
        </>
      }
    >
      <Statement icon={FingerprintPattern} title="Unlock with your fingerprint or face">
        It only opens the app. Payments always need your PIN.
      </Statement>
    </Screen>
  );
}
