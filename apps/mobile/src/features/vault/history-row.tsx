import type { TransactionSummary } from '@naira/contract';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';
import { useNavigator } from '../../navigation';
import { useIsBalanceHidden, useToday } from '../../state';
import { ListRow, Money, formatWhen } from '../../ui';

/** A transaction as the plan sees it: what left the main balance came in here. */
export function HistoryRow({ transaction }: { transaction: TransactionSummary }): ReactNode {
  const { id, type, category, amountKobo, createdAt } = transaction;
  const navigator = useNavigator();
  const isHidden = useIsBalanceHidden();
  const isTopUp = type === 'vault_in';
  return (
    <ListRow
      icon={isTopUp ? ArrowDownLeft : ArrowUpRight}
      tone={isTopUp ? 'success' : 'neutral'}
      title={isTopUp ? 'Top-up' : category === 'maturity' ? 'Paid out' : 'Withdrawal'}
      subtitle={formatWhen(createdAt, useToday())}
      trailing={<Money amountKobo={amountKobo} direction={isTopUp ? 'in' : 'out'} isHidden={isHidden} />}
      onPress={() => navigator.open('Receipt', { id })}
    />
  );
}
