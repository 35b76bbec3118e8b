import type { BettingLimitStatus } from '@naira/contract';
import { formatNairaShort, remainingKobo } from '@naira/rules';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { useApi } from '../../api';
import { useNavigator } from '../../navigation';
import { Card, ListRow } from '../../ui';

export function BettingLimitRow(): ReactNode {
  const navigator = useNavigator();
  const limit = useApi('GET /v1/betting-limit').data;
  return (
    <Card isList>
      <ListRow
        icon={Gauge}
        tone="neutral"
        title="Betting limit"
        subtitle={limit && describeLimit(limit)}
        onPress={() => navigator.open('BettingLimit')}
      />
    </Card>
  );
}

export function describeLimit({ limitKobo, usedKobo }: BettingLimitStatus): string {
  if (limitKobo === null) return 'No limit set';
  if (limitKobo === 0) return 'Betting is blocked';
  return `${formatNairaShort(remainingKobo(limitKobo, usedKobo))} left of ${formatNairaShort(limitKobo)}`;
}
