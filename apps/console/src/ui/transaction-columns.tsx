import { Text } from '@mantine/core';
import type { TransactionSummary } from '@naira/contract';
import { TRANSACTION_TYPE_LABELS } from '@naira/rules';
import type { Column } from './column.tsx';
import { PaymentLink } from './links.tsx';
import { StatusBadge } from './status-badge.tsx';
import { Moment, Money } from './values.tsx';

export const TRANSACTION_COLUMNS: Column<TransactionSummary>[] = [
  {
    title: 'When',
    cell: ({ id, createdAt }) => (
      <PaymentLink id={id}>
        <Moment at={createdAt} />
      </PaymentLink>
    ),
  },
  { title: 'Type', cell: ({ type }) => TRANSACTION_TYPE_LABELS[type] },
  {
    title: 'Other party',
    cell: ({ counterparty, narration }) => (
      <>
        {counterparty.name}{' '}
        {narration && (
          <Text span c="dimmed">
            · {narration}
          </Text>
        )}
      </>
    ),
  },
  { title: 'Status', cell: ({ status }) => <StatusBadge status={status} /> },
  {
    title: 'Amount',
    align: 'right',
    cell: ({ amountKobo, direction }) => <Money kobo={amountKobo} direction={direction} />,
  },
];
