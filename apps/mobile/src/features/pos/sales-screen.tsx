import type { PosSale } from '@naira/contract';
import { formatDay, formatMoment, inLagos } from '@naira/rules';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { useApiPages } from '../../api';
import { type ScreenProps, useNavigator } from '../../navigation';
import {
  Button,
  Card,
  EmptyState,
  InfiniteList,
  ListRow,
  Money,
  QueryView,
  Screen,
  Section,
  StatusBadge,
  Text,
} from '../../ui';

const LATEST_SALES = 3;

export function SalesScreen({ route }: ScreenProps<'TerminalSales'>): ReactNode {
  const pages = useApiPages('GET /v1/pos/terminals/:id/sales', { params: { id: route.params.id } });
  return (
    <Screen title="Sales" scrolls={false}>
      <InfiniteList
        pages={pages}
        headingOf={(sale) => formatDay(sale.soldAt)}
        renderItem={(sale) => <SaleRow sale={sale} />}
        empty={<EmptyState icon={CreditCard} title="No sales yet" />}
      />
    </Screen>
  );
}

export function LatestSales({ id }: { id: string }): ReactNode {
  const navigator = useNavigator();
  const { items, query } = useApiPages('GET /v1/pos/terminals/:id/sales', { params: { id } });
  return (
    <Section
      title="Latest sales"
      action={
        items.length > 0 && (
          <Button
            label="See all"
            variant="plain"
            isSmall
            onPress={() => navigator.open('TerminalSales', { id })}
          />
        )
      }
    >
      <QueryView query={query}>
        {() => (
          <Card isList={items.length > 0}>
            {items.slice(0, LATEST_SALES).map((sale) => (
              <SaleRow key={sale.id} sale={sale} showsDay />
            ))}
            {items.length === 0 && <Text color="secondary">Card sales appear here as they happen.</Text>}
          </Card>
        )}
      </QueryView>
    </Section>
  );
}

export function SaleRow({ sale, showsDay }: { sale: PosSale; showsDay?: boolean }): ReactNode {
  const counts = sale.status === 'approved';
  return (
    <ListRow
      title={sale.cardLast4 ? `Card ending ${sale.cardLast4}` : 'Card sale'}
      subtitle={
        showsDay ? formatMoment(sale.soldAt) : `${inLagos(sale.soldAt).toFormat('HH:mm')} · RRN ${sale.rrn}`
      }
      trailing={
        <>
          <Money amountKobo={sale.amountKobo} color={counts ? 'text' : 'secondary'} />
          {!counts && (
            <StatusBadge label={sale.status === 'declined' ? 'Declined' : 'Reversed'} tone="danger" />
          )}
        </>
      }
    />
  );
}
