import type { TimelineStep, Transaction } from '@naira/contract';
import { SECOND_MS } from '@naira/rules';
import type { ReactNode } from 'react';
import { useRead } from '../api/hooks.ts';
import { Facts } from './facts.tsx';
import classes from './kit.module.css';
import { Panel } from './page.tsx';
import { Loaded } from './states.tsx';
import { StatusBadge } from './status-badge.tsx';
import { Timeline, type TimelineEvent } from './timeline.tsx';
import { CustomerLink, Moment, Money, inWords } from './values.tsx';

const STEPS: Record<TimelineStep['step'], Pick<TimelineEvent, 'title' | 'tone'>> = {
  debited: { title: 'Debited from the wallet' },
  credited: { title: 'Credited to the wallet' },
  sent: { title: 'Sent to the provider' },
  checked: { title: 'Checked with the provider', tone: 'neutral' },
  resent: { title: 'Sent again', tone: 'waiting' },
  escalated: { title: 'Passed to staff', tone: 'waiting' },
  delivered: { title: 'Delivered' },
  refunded: { title: 'Refunded in full', tone: 'bad' },
};

/** One payment with its timeline. The server sends staff no token or exam PIN. */
export function TransactionPanel({ id }: { id: string }): ReactNode {
  const query = useRead(
    'GET /ops/v1/transactions/:id',
    { params: { id } },
    { pollMs: (answer) => (answer?.transaction.nextCheckAt ? 5 * SECOND_MS : false) },
  );
  return (
    <Loaded query={query}>
      {({ transaction, customer }) => (
        <Panel
          title={
            <>
              {inWords(transaction.type)} of <Money kobo={transaction.amountKobo} />
            </>
          }
          actions={<StatusBadge status={transaction.status} />}
        >
          <div className={classes.wideAndNarrow}>
            <Facts of={{ Customer: <CustomerLink {...customer} />, ...factsOf(transaction) }} />
            <Timeline
              events={transaction.timeline.map(({ step, ...event }) => ({ ...STEPS[step], ...event }))}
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
      charges.map(({ kind, amountKobo }) => [inWords(kind), <Money kobo={amountKobo} />]),
    ),
    Narration: transaction.narration,
    'Why it failed': transaction.failureReason,
    'Next check': nextCheckAt && <Moment at={nextCheckAt} />,
    Reference: transaction.reference,
    "Provider's reference": transaction.providerReference,
    'Receipt code': transaction.verificationCode,
  };
}
