import type { InsightCategory, MonthInsight } from '@naira/contract';
import { countOf } from '@naira/rules';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useIsBalanceHidden } from '../../state';
import {
  BILL_LOOKS,
  Card,
  EmptyState,
  IconTile,
  type IconType,
  Money,
  ProgressBar,
  Row,
  Stack,
  TYPE_LOOKS,
  Text,
} from '../../ui';

const LOOKS: Record<InsightCategory, { label: string; icon: IconType }> = {
  ...TYPE_LOOKS,
  ...BILL_LOOKS,
  credit: { ...TYPE_LOOKS.credit, label: 'Transfers in' },
  transfer: { ...TYPE_LOOKS.transfer, label: 'Transfers' },
  interest: { label: 'Savings interest', icon: TrendingUp },
};

export function Categories({
  flow,
  direction,
}: {
  flow: MonthInsight['in'];
  direction: 'in' | 'out';
}): ReactNode {
  const isHidden = useIsBalanceHidden();
  return (
    <Card gap="lg" testID="categories">
      {flow.categories.map(({ category, amountKobo, count }) => {
        const { label, icon } = LOOKS[category];
        const share = amountKobo / flow.totalKobo;
        return (
          <Row key={category}>
            <IconTile icon={icon} />
            <Stack gap="xs" grow>
              <Row justify="between" gap="xs" wrap>
                <Text variant="strong">{label}</Text>
                <Money amountKobo={amountKobo} isHidden={isHidden} />
              </Row>
              <ProgressBar share={share} label={`Share of ${label}`} />
              <Text variant="caption">
                {share < 0.01 ? 'Under 1' : Math.round(100 * share)}% · {countOf(count, 'payment')}
              </Text>
            </Stack>
          </Row>
        );
      })}
      {flow.categories.length === 0 && (
        <EmptyState
          icon={ChartColumn}
          title={direction === 'in' ? 'Nothing came in' : 'Nothing was spent'}
          message="Payments made in this month are sorted here by what they were for."
        />
      )}
    </Card>
  );
}
