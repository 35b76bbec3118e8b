import type { TransactionSummary } from '@naira/contract';
import type { ReactNode } from 'react';
import { useToday } from '../state';
import { Stack } from './layout';
import { Money } from './money';
import { ListRow } from './rows';
import { StatusBadge } from './status';
import { STATUS_LOOKS, formatWhen, lookOf } from './transaction-look';

interface TransactionRowProps {
  transaction: TransactionSummary;
  isAmountHidden?: boolean;
  onPress: () => void;
}

export function TransactionRow({ transaction, isAmountHidden, onPress }: TransactionRowProps): ReactNode {
  const { counterparty, direction, status, amountKobo, createdAt } = transaction;
  const { label, icon } = lookOf(transaction);
  const wasUndone = status === 'failed' || status === 'reversed';
  return (
    <ListRow
      isCompact
      icon={icon}
      tone={direction === 'in' ? 'success' : 'neutral'}
      title={counterparty.name}
      subtitle={`${label} · ${formatWhen(createdAt, useToday())}`}
      onPress={onPress}
      trailing={
        <Stack gap="none" align="end">
          <Money
            amountKobo={amountKobo}
            direction={direction}
            isHidden={isAmountHidden}
            color={wasUndone ? 'secondary' : undefined}
            style={wasUndone && { textDecorationLine: 'line-through' }}
          />
          {status !== 'successful' && <StatusBadge {...STATUS_LOOKS[status]} />}
        </Stack>
      }
    />
  );
}
