import { Refusal } from '@naira/contract/client';
import type { ReactNode } from 'react';
import { api, change } from '../../../api';
import { hasBiometrics } from '../../../device/biometrics';
import { useNavigator } from '../../../navigation';
import { finishOnboarding, keepUser, unlock } from '../../../state';
import { Screen } from '../../../ui';
import { NewPin } from '../new-pin';
import { Progress } from '../parts';

/** If an earlier try was saved and only its reply was lost, the same PIN goes through. */
async function savePin(pin: string): Promise<void> {
  try {
    keepUser(await change('POST /v1/pin', { body: { pin } }));
  } catch (error) {
    if (!(error instanceof Refusal && error.code === 'conflict')) throw error;
    await api('POST /v1/pin/check', { body: { pin } });
  }
}

export function SetPinScreen(): ReactNode {
  const { replace } = useNavigator();
  async function goOn(): Promise<void> {
    unlock();
    if (await hasBiometrics()) replace('Biometrics');
    else finishOnboarding();
  }
  return (
    <Screen header={<Progress step={5} />}>
      <NewPin title="Set your PIN" save={savePin} onSaved={goOn} />
    </Screen>
  );
}
