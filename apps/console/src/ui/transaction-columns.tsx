import { Anchor, Text } from '@mantine/core';
import type { TransactionSummary } from '@naira/contract';
import { Link } from 'react-router';
import { StatusBadge } from './status-badge.tsx';
import type { Column } from './table.tsx';
import { Moment, Money, inWords } from './values.tsx';

export const TRANSACTION_COLUMNS: Column<TransactionSummary>[] = [
  {
    title: 'When',
    cell: ({ id, createdAt }) => (
      <Anchor component={Link} to={`/transactions/${id}`}>
        <Moment at={createdAt} />
      </Anchor>
    ),
  },
  { title: 'Type', cell: ({ type }) => inWords(type) },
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
