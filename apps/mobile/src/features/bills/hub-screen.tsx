import { BILL_CATEGORIES } from '@naira/rules';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useNavigator } from '../../navigation';
import { BILL_LOOKS, Card, ListRow, Screen } from '../../ui';
import { BettingLimitRow } from './betting-limit-row';
import { WORDING } from './catalogue';

export function HubScreen(): ReactNode {
  const navigator = useNavigator();
  return (
    <Screen title="Bills">
      <Card isList>
        {BILL_CATEGORIES.map((category) => (
          <ListRow
            key={category}
            icon={BILL_LOOKS[category].icon}
            title={BILL_LOOKS[category].label}
            subtitle={WORDING[category].about}
            onPress={() => navigator.open('PayBill', { category })}
          />
        ))}
      </Card>
      <Card isList>
        <ListRow
          icon={KeyRound}
          tone="neutral"
          title="Tokens and PINs"
          subtitle="Kept on this phone, for when you are offline"
          onPress={() => navigator.open('Tokens')}
        />
      </Card>
      <BettingLimitRow />
    </Screen>
  );
}
