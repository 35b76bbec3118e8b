import type { PosDay, PosSettlement } from '@naira/contract';
import { formatDay, formatNaira, isDay, kobo } from '@naira/rules';
import type { ReactNode } from 'react';
import { useApi, useApiPages } from '../../api';
import { type ScreenProps, useNavigator } from '../../navigation';
import { useToday } from '../../state';
import {
  Button,
  Card,
  DetailRows,
  HeroCard,
  InfiniteList,
  Money,
  Notice,
  QueryView,
  Screen,
  Text,
} from '../../ui';
import { SaleRow } from './sales-screen';
import { countSales, describePayment, tellDay } from './wording';

export function DayScreen({ route }: ScreenProps<'TradingDay'>): ReactNode {
  const { id, day } = route.params;
  const request = { params: { id }, query: { day } };
  const summary = useApi('GET /v1/pos/terminals/:id/days', request);
  const sales = useApiPages('GET /v1/pos/terminals/:id/sales', request);
  return (
    <Screen title={isDay(day) ? formatDay(day) : 'Trading day'} scrolls={false}>
      <InfiniteList
        pages={sales}
        header={
          <QueryView query={summary}>
            {({ items: [takings] }) =>
              takings ? (
                <Summary takings={takings} />
              ) : (
                <Notice message="This day has no sales and no settlement." />
              )
            }
          </QueryView>
        }
        headingOf={() => 'Sales'}
        renderItem={(sale) => <SaleRow sale={sale} />}
        empty={null}
      />
    </Screen>
  );
}

function Summary({ takings }: { takings: PosDay }): ReactNode {
  const { settlement } = takings;
  return (
    <>
      <HeroCard gap="xs">
        <Text variant="caption">{settlement ? 'Net settlement' : 'Card sales'}</Text>
        <Money variant="display" amountKobo={settlement?.netKobo ?? takings.salesKobo} />
        <Text variant="caption">
          {settlement ? describePayment(settlement) : countSales(takings.salesCount)}
        </Text>
      </HeroCard>
      {settlement && <Breakdown settlement={settlement} />}
      <Notice {...tellDay(takings, useToday()).notice} />
    </>
  );
}

function Breakdown({ settlement }: { settlement: PosSettlement }): ReactNode {
  const navigator = useNavigator();
  const { transactionId } = settlement;
  return (
    <Card>
      <DetailRows
        rows={[
          { label: 'Gross', value: formatNaira(settlement.grossKobo) },
          { label: 'Charges', value: formatNaira(kobo(-settlement.chargesKobo)) },
          { label: 'Net', value: formatNaira(settlement.netKobo), color: 'action' },
        ]}
      />
      {transactionId && (
        <Button
          label="View receipt"
          variant="secondary"
          isSmall
          onPress={() => navigator.openLink(`/transactions/${transactionId}`)}
        />
      )}
    </Card>
  );
}
