import { Button } from '@mantine/core';
import type { Case } from '@naira/contract';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { api } from '../../api/client.ts';
import { useAction } from '../../api/hooks.ts';
import { useAmountField } from '../../ui/amount-field.tsx';
import { Decision } from '../../ui/decision.tsx';
import { showOutcome } from '../../ui/outcome.tsx';
import { ErrorNotice } from '../../ui/states.tsx';
import { NextStep } from './next-step.tsx';

export function StuckPayment({ item }: { item: Case }): ReactNode {
  const params = { id: item.id };
  const check = useAction(async () => {
    const { status, isSettled } = await api('POST /ops/v1/cases/:id/check', { params });
    showOutcome(
      isSettled
        ? `The provider has answered. The payment is ${status}.`
        : 'The provider still has no final answer.',
    );
  });
  const settleAs = (paid: boolean) => (reason: string) =>
    api('POST /ops/v1/cases/:id/settlement', { params, body: { paid, reason } });
  return (
    <NextStep
      item={item}
      advice="We ask the provider every hour. Settle it by hand only on the provider's written word: silence is not failure."
    >
      <Button size="xs" loading={check.isPending} onClick={() => check.mutate()}>
        Check now
      </Button>
      <Decision
        label="Settle as paid"
        explanation="The customer stays debited. If they bought a token or PINs, the biller must send those to them. A colleague must approve."
        reasonLabel="What the provider said"
        done="Settled."
        decide={settleAs(true)}
      />
      <Decision
        label="Settle as unpaid"
        explanation="The amount and its charges go back to the wallet. A colleague must approve."
        reasonLabel="What the provider said"
        done="Settled."
        decide={settleAs(false)}
      />
      <ErrorNotice error={check.error} />
    </NextStep>
  );
}

export function LateSuccess({ item }: { item: Case }): ReactNode {
  const {
    field,
    amountKobo: recoverKobo,
    validate,
  } = useAmountField('Take back from the wallet', { allowZero: true });
  return (
    <NextStep
      item={item}
      advice="The customer has both the payment and its refund. Confirm that with the provider, and tell the customer before taking it back."
    >
      <Decision
        label="Recover or write off"
        look="main"
        explanation="Whatever is not taken back is written off, so 0 writes off all of it. A colleague must approve."
        done="Resolved."
        validate={validate}
        decide={(reason) =>
          api('POST /ops/v1/cases/:id/recovery', { params: { id: item.id }, body: { recoverKobo, reason } })
        }
      >
        {field}
      </Decision>
      <Dismiss item={item} label="It was never paid" />
    </NextStep>
  );
}

export function MismatchedEvent({ item }: { item: Case }): ReactNode {
  return (
    <NextStep
      item={item}
      advice="Look the reference up with the provider. If a balance is wrong, adjust it from the customer's page, then close this."
    >
      <Dismiss item={item} label="Close the case" />
    </NextStep>
  );
}

export function LowFloat({ item }: { item: Case }): ReactNode {
  return (
    <NextStep
      item={item}
      advice="Fund the account from the provider's dashboard. This closes at the next balance check."
    >
      <Button component={Link} to="/reconciliation" variant="default" size="xs">
        See the balances
      </Button>
    </NextStep>
  );
}

export function OwedToFormerCustomer({ item }: { item: Case }): ReactNode {
  return (
    <NextStep
      item={item}
      advice="Reach the holder and pay them from the provider's dashboard, then record it here."
    >
      <Decision
        label="Record as paid out"
        look="main"
        explanation="The returned money leaves the closed wallet. This sends nothing. A colleague must approve."
        reasonLabel="The provider's reference for the payment"
        done="Recorded."
        decide={(reason) =>
          api('POST /ops/v1/cases/:id/payout', { params: { id: item.id }, body: { reason } })
        }
      />
    </NextStep>
  );
}

function Dismiss({ item, label }: { item: Case; label: string }): ReactNode {
  return (
    <Decision
      label={label}
      explanation="The case closes and no money moves."
      reasonLabel="What you found"
      done="The case is closed."
      decide={(reason) =>
        api('POST /ops/v1/cases/:id/dismissal', { params: { id: item.id }, body: { reason } })
      }
    />
  );
}
