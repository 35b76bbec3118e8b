import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactNode, useState } from 'react';
import { api, change } from '../../../api';
import { PinEntry } from '../../../checkout';
import { useNavigator } from '../../../navigation';
import { Screen, toast } from '../../../ui';
import { NewPin } from '../new-pin';
import { Statement } from '../parts';
import { ForgotPinButton } from '../recovery/forgot-pin';

export function ChangePinScreen(): ReactNode {
  const { close } = useNavigator();
  const [pin, setPin] = useState<string>();

  async function check(typed: string): Promise<void> {
    await api('POST /v1/pin/check', { body: { pin: typed } });
    setPin(typed);
  }

  function finish(): void {
    toast('PIN changed');
    close();
  }

  return (
    <Screen title="Change PIN">
      {pin ? (
        <NewPin
          title="Choose a new PIN"
          save={(newPin) => change('PUT /v1/pin', { body: { pin, newPin } })}
          onSaved={finish}
        />
      ) : (
        <>
          <Statement icon={LockKeyhole} title="Enter your current PIN">
            Then you can choose a new one.
          </Statement>
          <PinEntry onPin={check} />
          <ForgotPinButton />
        </>
      )}
    </Screen>
  );
}
