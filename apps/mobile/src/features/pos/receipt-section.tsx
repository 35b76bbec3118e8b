import { formatDay } from '@naira/rules';
import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactNode } from 'react';
import { useApi } from '../../api';
import { type Slots, useNavigator } from '../../navigation';
import { Card, ListRow } from '../../ui';

export function SettlementLink({ transaction: { type, subjectId } }: Slots['receiptSections']): ReactNode {
  const navigator = useNavigator();
  const { data } = useApi(
    'GET /v1/pos/settlements/:id',
    { params: { id: subjectId ?? '' } },
    { enabled: type === 'pos_settlement' },
  );
  if (!data) return null;
  const { terminal, day } = data;
  return (
    <Card isList>
      <ListRow
        icon={Calculator}
        title="See the sales behind it"
        subtitle={`${terminal.label} · ${formatDay(day)}`}
        onPress={() => navigator.open('TradingDay', { id: terminal.id, day })}
      />
    </Card>
  );
}
