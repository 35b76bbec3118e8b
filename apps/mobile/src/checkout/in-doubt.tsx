import { SECOND_MS } from '@naira/rules';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Button, Notice, toastError } from '../ui';
import type { Payment, PaymentResponse } from './payment';
import { lookUpPayment } from './submit';
import { dropUnconfirmed } from './unconfirmed';

const LOOK_AGAIN_MS = 4 * SECOND_MS;

interface InDoubtProps {
  payment: Payment;
  onFound: (response: PaymentResponse) => void;
  onSubmitAgain: () => void;
  onDropped: () => void;
}

/** After a lost reply: keeps looking the reference up, and never calls the payment failed. */
export function InDoubt({ payment, onFound, onSubmitAgain, onDropped }: InDoubtProps): ReactNode {
  const [finding, setFinding] = useState<'notFound' | 'unreachable'>();
  const report = useEffectEvent((found: PaymentResponse | 'notFound' | 'unreachable') =>
    typeof found === 'string' ? setFinding(found) : onFound(found),
  );

  useEffect(() => {
    let isShown = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const look = async (): Promise<void> => {
      const found = await lookUpPayment(payment);
      if (!isShown) return;
      report(found);
      if (typeof found === 'string') timer = setTimeout(() => void look(), LOOK_AGAIN_MS);
    };
    void look();
    return () => {
      isShown = false;
      clearTimeout(timer);
    };
  }, [payment]);

  async function drop(): Promise<void> {
    const found = await lookUpPayment(payment);
    if (found === 'unreachable') return toastError("We couldn't check just now. Try again in a moment.");
    if (found !== 'notFound') return onFound(found);
    dropUnconfirmed(payment);
    onDropped();
  }

  if (finding !== 'notFound') {
    const message = finding
      ? "The connection dropped before the answer came, so it may have gone through. Don't pay again: we will show the result as soon as we can reach the server."
      : 'This takes a moment.';
    return <Notice tone="pending" title="Checking this payment" message={message} />;
  }
  return (
    <>
      <Notice
        tone="pending"
        title="We have no record of this payment yet"
        message="You can submit it again safely. It keeps its reference, so you can only be charged once."
      />
      <Button label="Submit again" needsNetwork onPress={onSubmitAgain} />
      <Button label="Don't submit again" variant="plain" needsNetwork onPress={drop} />
    </>
  );
}
