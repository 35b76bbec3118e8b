import type { MonthInsight } from '@naira/contract';
import {
  INSIGHT_MONTHS,
  addMonths,
  formatNaira,
  formatNairaShort,
  inLagos,
  kobo,
  lagosDay,
  startOfMonth,
} from '@naira/rules';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { useApi } from '../../api';
import { useIsBalanceHidden, useToday, useUser } from '../../state';
import {
  Card,
  Chart,
  HeroCard,
  IconButton,
  Money,
  QueryView,
  Row,
  Screen,
  Segmented,
  Stack,
  Text,
} from '../../ui';
import { Categories } from './categories';

type Direction = 'in' | 'out';
const FLOW_NAMES = { out: 'Money out', in: 'Money in' };
const FLOWS = (['in', 'out'] as const).map((value) => ({ value, label: FLOW_NAMES[value] }));

export function InsightScreen(): ReactNode {
  const thisMonth = startOfMonth(useToday());
  const joinedAt = useUser()?.createdAt;
  const [monthsBack, setMonthsBack] = useState(0);
  const [direction, setDirection] = useState<Direction>('out');
  const month = addMonths(thisMonth, -monthsBack);
  // Months are read in blocks, so most steps need no network and the chart holds still.
  const to = addMonths(month, monthsBack % INSIGHT_MONTHS);
  const query = useApi('GET /v1/wallet/insights', { query: { to } });

  return (
    <Screen title="Monthly insight" canRefresh>
      <Row justify="between">
        <IconButton
          icon={ChevronLeft}
          label="Earlier month"
          disabled={!joinedAt || month <= lagosDay(joinedAt)}
          onPress={() => setMonthsBack(monthsBack + 1)}
        />
        <Text variant="heading" role="heading" aria-live="polite">
          {inLagos(month).toFormat('LLLL yyyy')}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Later month"
          disabled={monthsBack === 0}
          onPress={() => setMonthsBack(monthsBack - 1)}
        />
      </Row>
      <QueryView query={query}>
        {({ items }) => {
          const shown = items.find(({ startsOn }) => startsOn === month);
          return (
            shown && (
              <>
                <Totals month={shown} />
                <Segmented
                  label="Show"
                  hidesLabel
                  options={FLOWS}
                  value={direction}
                  onChange={setDirection}
                />
                <Categories flow={shown[direction]} direction={direction} />
                <Trend months={items} shown={shown} direction={direction} />
                <Text variant="caption" align="center">
                  Failed and reversed payments are left out. Saving is not counted as spending.
                </Text>
              </>
            )
          );
        }}
      </QueryView>
    </Screen>
  );
}

function Totals({ month }: { month: MonthInsight }): ReactNode {
  const isHidden = useIsBalanceHidden();
  const { feesKobo, savedKobo, pendingKobo } = month;
  const flows = [
    { label: FLOW_NAMES.in, amountKobo: month.in.totalKobo },
    { label: FLOW_NAMES.out, amountKobo: month.out.totalKobo },
  ];
  const others = [
    { label: 'Fees paid', amountKobo: feesKobo },
    { label: savedKobo < 0 ? 'Taken from savings' : 'Saved', amountKobo: kobo(Math.abs(savedKobo)) },
    ...(pendingKobo > 0 ? [{ label: 'Still pending', amountKobo: pendingKobo }] : []),
  ];
  return (
    <HeroCard>
      <Row wrap>
        {flows.map(({ label, amountKobo }) => (
          <Stack key={label} gap="none" style={{ flexGrow: 1 }}>
            <Text variant="caption">{label}</Text>
            <Money variant="title" amountKobo={amountKobo} isHidden={isHidden} testID={label} />
          </Stack>
        ))}
      </Row>
      <Card isInset gap="sm">
        {others.map(({ label, amountKobo }) => (
          <Row key={label} justify="between" gap="xs" wrap>
            <Text color="secondary">{label}</Text>
            <Money amountKobo={amountKobo} isHidden={isHidden} testID={label} />
          </Row>
        ))}
      </Card>
    </HeroCard>
  );
}

interface TrendProps {
  months: MonthInsight[];
  shown: MonthInsight;
  direction: Direction;
}

function Trend({ months, shown, direction }: TrendProps): ReactNode {
  const isHidden = useIsBalanceHidden();
  const title = `${FLOW_NAMES[direction]}, month by month`;
  const points = months.map((month) => ({
    label: inLagos(month.startsOn).toFormat('LLL'),
    value: month[direction].totalKobo,
  }));
  const highestKobo = kobo(Math.max(...points.map(({ value }) => value)));
  if (highestKobo === 0) return null;
  const figures = points.map(({ label, value }) => `${label} ${formatNaira(value)}`).join(', ');
  return (
    <Card>
      <Stack gap="none">
        <Text variant="strong">{title}</Text>
        {!isHidden && <Text variant="caption">Highest: {formatNairaShort(highestKobo)}</Text>}
      </Stack>
      <Chart
        kind="bar"
        summary={isHidden ? title : `${title}: ${figures}`}
        points={points}
        highlightIndex={months.indexOf(shown)}
        height={96}
      />
    </Card>
  );
}
