import { formatNairaShort } from '@naira/rules';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Button, Notice } from '../ui';
import { unconfirmedPayments, useUnconfirmedPayments } from './unconfirmed';
import { useOpenPayment } from './use-checkout';

/** If the app was killed in mid-payment, its next launch opens on what became of that payment. */
export function ResumeAtLaunch(): ReactNode {
  const open = useOpenPayment();
  const resume = useEffectEvent(() => {
    const payment = unconfirmedPayments().at(-1);
    if (payment) open(payment, { keepsScreen: true });
  });
  useEffect(() => resume(), []);
  return null;
}

export function UnconfirmedNotices(): ReactNode {
  const open = useOpenPayment();
  return useUnconfirmedPayments().map((payment) => (
    <Notice
      key={payment.reference}
      tone="pending"
      title="A payment is not confirmed yet"
      message={`${formatNairaShort(payment.summary.amountKobo)}, ${payment.summary.name}`}
    >
      <Button label="Check it" variant="plain" isSmall onPress={() => open(payment, { keepsScreen: true })} />
    </Notice>
  ));
}
