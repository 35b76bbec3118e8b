import type { PosDay } from '@naira/contract';
import { ZERO_KOBO, addDays, formatDay, formatNaira, formatShortDay, sumKobo } from '@naira/rules';
import { type ReactNode, useState } from 'react';
import { primeApi, useApiPages } from '../../api';
import { useNavigator } from '../../navigation';
import { useToday } from '../../state';
import { Button, Card, Chart, ListRow, Money, QueryView, Row, Section, StatusBadge, Text } from '../../ui';
import { countSales, tellDay } from './wording';

const CHART_DAYS = 14;
const FIRST_DAYS_SHOWN = 7;

export function VolumeChart({ id }: { id: string }): ReactNode {
  const today = useToday();
  const { items } = useApiPages('GET /v1/pos/terminals/:id/days', { params: { id } });
  const points = Array.from({ length: CHART_DAYS }, (_, index) => {
    const day = addDays(today, index + 1 - CHART_DAYS);
    const takings = items.find((each) => each.day === day);
    // A day whose sales were never sent still has its settlement's gross.
    return {
      label: formatShortDay(day),
      value: takings?.settlement?.grossKobo ?? takings?.salesKobo ?? ZERO_KOBO,
    };
  });
  const totalKobo = sumKobo(points.map(({ value }) => value));
  if (totalKobo === 0) return null;
  return (
    <Card>
      <Row justify="between" wrap>
        <Text color="secondary">Last {CHART_DAYS} days</Text>
        <Money amountKobo={totalKobo} />
      </Row>
      <Chart
        kind="bar"
        height={96}
        points={points}
        highlightIndex={CHART_DAYS - 1}
        summary={`Daily volume for the last ${CHART_DAYS} days, ${formatNaira(totalKobo)} in all`}
      />
    </Card>
  );
}

export function Settlements({ id }: { id: string }): ReactNode {
  const navigator = useNavigator();
  const today = useToday();
  const { items, query } = useApiPages('GET /v1/pos/terminals/:id/days', { params: { id } });
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? items : items.slice(0, FIRST_DAYS_SHOWN);

  function open(takings: PosDay): void {
    const { day } = takings;
    primeApi(
      'GET /v1/pos/terminals/:id/days',
      { params: { id }, query: { day } },
      { items: [takings], nextCursor: null },
      query.dataUpdatedAt,
    );
    navigator.open('TradingDay', { id, day });
  }

  function rowOf(takings: PosDay): ReactNode {
    const { status, notice } = tellDay(takings, today);
    const isDisputed = takings.settlement && notice.tone === 'pending';
    return (
      <ListRow
        key={takings.day}
        title={formatDay(takings.day)}
        subtitle={isDisputed ? notice.title : countSales(takings.salesCount)}
        trailing={
          <>
            <Money amountKobo={takings.settlement?.netKobo ?? takings.salesKobo} />
            <StatusBadge {...status} />
          </>
        }
        onPress={() => open(takings)}
      />
    );
  }

  return (
    <Section title="Settlements">
      <QueryView query={query}>
        {() =>
          items.length > 0 ? (
            <Card isList>{shown.map(rowOf)}</Card>
          ) : (
            <Card>
              <Text color="secondary">
                Each day's takings, less the bank's charges, are paid at 00:30 and listed here.
              </Text>
            </Card>
          )
        }
      </QueryView>
      {shown.length < items.length && (
        <Button label="Show older" variant="plain" onPress={() => setShowsAll(true)} />
      )}
      {showsAll && query.hasNextPage && (
        <Button label="Show older" variant="plain" needsNetwork onPress={() => query.fetchNextPage()} />
      )}
    </Section>
  );
}
