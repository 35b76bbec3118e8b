import type { VaultPlan } from '@naira/contract';
import { type Day, addDays, daysBetween, formatDay, formatNairaShort, formatShortDay } from '@naira/rules';
import type { ReactNode } from 'react';
import { useApi } from '../../api';
import { useToday } from '../../state';
import { Card, Chart, Text } from '../../ui';

const MOST_POINTS = 40;

export function GrowthChart({ plan }: { plan: VaultPlan }): ReactNode {
  const today = useToday();
  const changes = useApi('GET /v1/vault/plans/:id/growth', { params: { id: plan.id } }).data?.items ?? [];
  const latest = changes.at(-1);
  if (!latest) return null;

  const lastDay = plan.status === 'closed' ? latest.day : today < plan.endDate ? today : plan.endDate;
  if (lastDay <= plan.startDate) return null;
  const points = spreadOver(plan.startDate, lastDay).map((day) => ({
    label: formatShortDay(day),
    value: changes.filter((change) => change.day <= day).at(-1)?.balanceKobo ?? 0,
  }));
  const summary = `The balance from ${formatDay(plan.startDate)} to ${formatDay(lastDay)}, when it was ${formatNairaShort(latest.balanceKobo)}`;
  return (
    <Card>
      <Text variant="strong" role="heading">
        Growth
      </Text>
      <Chart kind="line" points={points} summary={summary} />
    </Card>
  );
}

function spreadOver(first: Day, last: Day): Day[] {
  const days = daysBetween(first, last);
  const steps = Math.min(days, MOST_POINTS);
  return Array.from({ length: steps + 1 }, (_, step) => addDays(first, Math.round((step * days) / steps)));
}
