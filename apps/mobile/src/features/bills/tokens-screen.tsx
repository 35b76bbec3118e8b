import { DAY_MS, formatDay } from '@naira/rules';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useApi } from '../../api';
import { useNavigator } from '../../navigation';
import { useNow } from '../../state';
import { Card, EmptyState, ListRow, Money, QueryView, Screen, Text, lookOf } from '../../ui';

/** Fetches each token as it is delivered, so that it is on the phone even if its receipt was never opened. */
export function KeepTokens(): null {
  const recent = useApi('GET /v1/home').data?.recent ?? [];
  const { data: kept, dataUpdatedAt } = useApi('GET /v1/tokens', {}, { enabled: false });
  const lacksOne = recent.some(
    ({ id, category, status }) =>
      (category === 'electricity' || category === 'exam') &&
      status === 'successful' &&
      !kept?.items.some((purchase) => purchase.id === id),
  );
  // The list is large, so a launch reads it only for a purchase that it lacks, or to catch one that Home never showed.
  const mayHaveMissed = recent.every(({ createdAt }) => Date.parse(createdAt) > dataUpdatedAt);
  const isOld = useNow().getTime() - dataUpdatedAt > DAY_MS;
  useApi('GET /v1/tokens', {}, { enabled: recent.length > 0 && (lacksOne || mayHaveMissed || isOld) });
  return null;
}

export function TokensScreen(): ReactNode {
  const navigator = useNavigator();
  return (
    <Screen title="Tokens and PINs" canRefresh>
      <QueryView query={useApi('GET /v1/tokens')}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={KeyRound}
              title="Nothing here yet"
              message="Meter tokens and exam PINs that you buy are kept here, and open without a connection."
            />
          ) : (
            <>
              <Text color="secondary">
                Your latest purchases open without a connection. Older ones are under Transactions.
              </Text>
              <Card isList>
                {items.map((purchase) => (
                  <ListRow
                    key={purchase.id}
                    icon={lookOf(purchase).icon}
                    title={purchase.counterparty.name}
                    subtitle={`${purchase.narration}\n${formatDay(purchase.createdAt)}`}
                    trailing={<Money amountKobo={purchase.amountKobo} />}
                    onPress={() => navigator.open('Receipt', { id: purchase.id })}
                  />
                ))}
              </Card>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
