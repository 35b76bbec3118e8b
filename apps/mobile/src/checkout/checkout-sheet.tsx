import type { Refusal } from '@naira/contract/client';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { type AppConfig, refreshEverything } from '../api';
import { fetchConfig } from '../api/config';
import { useTextScale } from '../device/text-scale';
import { useWallet } from '../state';
import { Button, Notice, SheetFrame } from '../ui';
import { InDoubt } from './in-doubt';
import { useObstacle } from './obstacle';
import type { Payment, PaymentResponse } from './payment';
import { PinEntry, isAboutPin } from './pin-entry';
import { submitPayment } from './submit';
import { SummaryHead, SummaryRows } from './summary-view';
import { isUnconfirmed } from './unconfirmed';

/** Below this height the PIN pad needs the room, and the charges were just confirmed. */
const ROOMY_HEIGHT = 760;

type Step =
  | { name: 'confirm'; feeHasChanged?: boolean }
  | { name: 'pin' }
  | { name: 'sending' }
  | { name: 'inDoubt' }
  | { name: 'refused'; message: string };

interface CheckoutSheetProps {
  payment: Payment;
  /** Works the payment out again under new fees. A payment restored from storage cannot be. */
  requote?: (config: AppConfig) => Payment;
  warnings?: ReactNode;
  close: (response?: PaymentResponse) => void;
}

export function CheckoutSheet({ payment: first, requote, warnings, close }: CheckoutSheetProps): ReactNode {
  const [payment, setPayment] = useState(first);
  const [step, setStep] = useState<Step>(() => ({ name: isUnconfirmed(first) ? 'inDoubt' : 'confirm' }));
  const [isRetry, setRetry] = useState(false);
  const isRoomy = useWindowDimensions().height / useTextScale() >= ROOMY_HEIGHT;
  const obstacle = useObstacle(payment.summary, isRetry);
  const balanceKobo = useWallet()?.balanceKobo;
  // The debit can arrive live before the reply does, and must not be taken off twice.
  const [balanceAtSendKobo, setBalanceAtSendKobo] = useState(balanceKobo);

  async function pay(pin: string): Promise<void> {
    setBalanceAtSendKobo(balanceKobo);
    setStep({ name: 'sending' });
    const outcome = await submitPayment(payment, pin).finally(() => setStep({ name: 'pin' }));
    if (outcome.kind === 'done') return close(outcome.response);
    if (outcome.kind === 'unknown') return setStep({ name: 'inDoubt' });
    if (isAboutPin(outcome.refusal)) throw outcome.refusal;
    setStep(await stepAfter(outcome.refusal));
  }

  async function stepAfter({ code, message }: Refusal): Promise<Step> {
    const config = code === 'fee_changed' && requote ? await fetchConfig().catch(() => undefined) : undefined;
    const requoted = config && requote?.(config);
    if (requoted && JSON.stringify(requoted.body) !== JSON.stringify(payment.body)) {
      setPayment({ ...requoted, reference: payment.reference });
      return { name: 'confirm', feeHasChanged: true };
    }
    // The server knew something that this phone did not.
    void refreshEverything();
    return { name: 'refused', message };
  }

  const isAtPin = step.name === 'sending' || (step.name === 'pin' && !obstacle);
  const isConfirming = !isAtPin && (step.name === 'confirm' || step.name === 'pin');
  const footer = isConfirming ? (
    <Button label="Confirm" disabled={obstacle !== undefined} onPress={() => setStep({ name: 'pin' })} />
  ) : (
    step.name === 'refused' && <Button label="Go back" variant="secondary" onPress={() => close()} />
  );

  return (
    <SheetFrame
      title="Confirm payment"
      hidesTitle
      step={isAtPin ? 'pin' : step.name}
      footer={footer}
      onClose={step.name === 'sending' ? undefined : () => close()}
    >
      <SummaryHead summary={payment.summary} />
      {step.name === 'confirm' && step.feeHasChanged && (
        <Notice
          tone="pending"
          title="The fee has changed"
          message="Nothing was charged. Check the new total and confirm again."
        />
      )}
      {(isConfirming || (isAtPin && isRoomy)) && (
        <SummaryRows
          summary={payment.summary}
          balanceKobo={isRetry ? undefined : step.name === 'sending' ? balanceAtSendKobo : balanceKobo}
        />
      )}
      {isConfirming && (obstacle ? <Notice tone="danger" message={obstacle} /> : warnings)}
      {isAtPin && <PinEntry onPin={pay} />}
      {step.name === 'refused' && (
        <Notice
          tone="danger"
          title={isRetry ? 'This try was turned down' : 'Nothing was charged'}
          message={step.message}
        />
      )}
      {step.name === 'inDoubt' && (
        <InDoubt
          payment={payment}
          onFound={close}
          onDropped={() => close()}
          onSubmitAgain={() => {
            setRetry(true);
            setStep({ name: 'pin' });
          }}
        />
      )}
    </SheetFrame>
  );
}
