import { formatDay, formatNairaShort } from '@naira/rules';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useApiPages } from '../../api';
import { EmptyState, InfiniteList, ListRow, Screen, StatusBadge } from '../../ui';
import { useOpenLoan } from './loan-card';
import { lookOfLoan } from './wording';

export function PastLoansScreen(): ReactNode {
  const pages = useApiPages('GET /v1/loans', { query: { stage: 'closed' } });
  const openLoan = useOpenLoan();
  return (
    <Screen title="Past loans" scrolls={false}>
      <InfiniteList
        pages={pages}
        empty={
          <EmptyState
            icon={History}
            title="No past loans"
            message="A loan moves here once it is repaid or ended."
          />
        }
        renderItem={(loan) => (
          <ListRow
            isCompact
            title={loan.reason}
            subtitle={`${formatNairaShort(loan.amountKobo)} · ${formatDay(loan.createdAt)}`}
            trailing={<StatusBadge {...lookOfLoan(loan)} />}
            onPress={() => openLoan(loan)}
          />
        )}
      />
    </Screen>
  );
}
