import { PIN_LENGTH } from '@naira/rules';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactNode, useState } from 'react';
import { messageOf } from '../../api';
import { rememberPin } from '../../state';
import { PinPad } from '../../ui';
import { Statement } from './parts';

interface NewPinProps {
  title: string;
  save: (pin: string) => Promise<unknown>;
  onSaved: () => unknown;
}

/** Takes a new PIN twice, and saves it once both agree. */
export function NewPin({ title, save, onSaved }: NewPinProps): ReactNode {
  const [first, setFirst] = useState<string>();
  const [error, setError] = useState<string>();

  function take(pin: string): Promise<unknown> | undefined {
    setError(first && first !== pin ? "The two PINs didn't match. Start again." : undefined);
    setFirst(first ? undefined : pin);
    if (first !== pin) return undefined;
    return save(pin).then(
      () => {
        rememberPin(pin);
        return onSaved();
      },
      (failure: unknown) => setError(messageOf(failure)),
    );
  }

  return (
    <>
      <Statement icon={LockKeyhole} title={first ? 'Confirm your PIN' : title}>
        It approves every payment. Keep it to yourself: we will never ask for it.
      </Statement>
      <PinPad
        prompt={first ? 'Enter it once more' : `Choose ${PIN_LENGTH} digits`}
        error={error}
        onComplete={take}
      />
    </>
  );
}
