import type { TransactionSummary } from '@naira/contract';
import { lagosDay } from '@naira/rules';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useToday } from '../state';
import { Money } from './money';
import { ListRow } from './rows';
import { StatusBadge } from './status';
import { STATUS_LOOKS, formatWhen, lookOf } from './transaction-look';

/** Below this, the name needs the room more. */
const LEAST_WIDTH_WITH_ICON = 350;

interface TransactionRowProps {
  transaction: TransactionSummary;
  isAmountHidden?: boolean;
  /** A heading already gives the day, so the row gives the time. */
  isUnderItsDay?: boolean;
  onPress: () => void;
}

export function TransactionRow({
  transaction,
  isAmountHidden,
  isUnderItsDay,
  onPress,
}: TransactionRowProps): ReactNode {
  const { counterparty, direction, status, amountKobo, createdAt } = transaction;
  const { label, icon } = lookOf(transaction);
  const { width } = useWindowDimensions();
  const today = useToday();
  const wasUndone = status === 'failed' || status === 'reversed';
  return (
    <ListRow
      isCompact
      icon={width < LEAST_WIDTH_WITH_ICON ? undefined : icon}
      tone={direction === 'in' ? 'success' : 'neutral'}
      title={counterparty.name}
      subtitle={`${label} · ${formatWhen(createdAt, isUnderItsDay ? lagosDay(createdAt) : today)}`}
      onPress={onPress}
      trailing={
        <>
          <Money
            amountKobo={amountKobo}
            direction={direction}
            isHidden={isAmountHidden}
            color={wasUndone ? 'secondary' : undefined}
            style={wasUndone && { textDecorationLine: 'line-through' }}
          />
          {status !== 'successful' && <StatusBadge {...STATUS_LOOKS[status]} />}
        </>
      }
    />
  );
}
