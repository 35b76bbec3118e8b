import type { TimelineStep, Transaction } from '@naira/contract';
import { CHARGE_LABELS, SECOND_MS, TRANSACTION_TYPE_LABELS, describeStep, formatNaira } from '@naira/rules';
import type { ReactNode } from 'react';
import { useRead } from '../api/hooks.ts';
import { Copyable } from './copyable.tsx';
import { Facts } from './facts.tsx';
import classes from './kit.module.css';
import { CustomerLink, useSubjectLink } from './links.tsx';
import { Panel } from './page.tsx';
import { Loaded } from './states.tsx';
import { StatusBadge } from './status-badge.tsx';
import type { Tone } from './theme.ts';
import { Timeline } from './timeline.tsx';
import { Moment, Money } from './values.tsx';

const STEP_TONES: Partial<Record<TimelineStep['step'], Tone>> = {
  checked: 'neutral',
  resent: 'waiting',
  escalated: 'waiting',
  refunded: 'bad',
};

export function describePayment({ type, amountKobo }: Pick<Transaction, 'type' | 'amountKobo'>): string {
  return `${TRANSACTION_TYPE_LABELS[type]}, ${formatNaira(amountKobo)}`;
}

/** One payment with its timeline. The server sends staff no token or exam PIN. */
export function TransactionPanel({ id }: { id: string }): ReactNode {
  const query = useRead(
    'GET /ops/v1/transactions/:id',
    { params: { id } },
    { pollMs: (answer) => (answer?.transaction.nextCheckAt ? 5 * SECOND_MS : false) },
  );
  const subjectLink = useSubjectLink();
  return (
    <Loaded query={query}>
      {({ transaction, customer }) => (
        <Panel title={describePayment(transaction)} status={<StatusBadge status={transaction.status} />}>
          <div className={classes.wideAndNarrow}>
            <Facts
              of={{
                Customer: <CustomerLink {...customer} />,
                About: subjectLink(transaction.type, transaction.subjectId),
                ...factsOf(transaction),
              }}
            />
            <Timeline
              events={transaction.timeline.map(({ step, ...event }) => ({
                title: describeStep(step, 'the provider', 'the wallet'),
                tone: STEP_TONES[step],
                ...event,
              }))}
            />
          </div>
        </Panel>
      )}
    </Loaded>
  );
}

function factsOf({
  counterparty,
  charges,
  nextCheckAt,
  ...transaction
}: Transaction): Record<string, ReactNode> {
  return {
    [transaction.direction === 'in' ? 'From' : 'To']: counterparty.name,
    Account: [counterparty.accountNumber, counterparty.bankName].filter(Boolean).join(' · '),
    Product: counterparty.productName,
    "Biller's number": [transaction.customerId, counterparty.customerName].filter(Boolean).join(' · '),
    Quantity: transaction.quantity,
    ...Object.fromEntries(
      charges.map(({ kind, amountKobo }) => [CHARGE_LABELS[kind], <Money kobo={amountKobo} />]),
    ),
    Narration: transaction.narration,
    'Why it failed': transaction.failureReason,
    'Next check': nextCheckAt && <Moment at={nextCheckAt} />,
    Reference: <Copyable value={transaction.reference} />,
    "Provider's reference": transaction.providerReference && (
      <Copyable value={transaction.providerReference} />
    ),
    'Receipt code': <Copyable value={transaction.verificationCode} />,
  };
}
