import {
  CHARGE_LABELS,
  type Charge,
  type Kobo,
  addKobo,
  formatNaira,
  subtractKobo,
  totalCharges,
} from '@naira/rules';
import type { ReactNode } from 'react';
import { Card, type Detail, DetailRows, Money, Stack, Text } from '../ui';
import { totalOf } from './obstacle';
import type { Summary } from './payment';

export function chargeRows(charges: readonly Charge[]): Detail[] {
  return charges.map(({ kind, amountKobo }) => ({
    label: CHARGE_LABELS[kind],
    value: formatNaira(amountKobo),
  }));
}

export function SummaryHead({ summary }: { summary: Summary }): ReactNode {
  return (
    <Stack gap="none" align="center">
      <Text variant="caption">{summary.lead}</Text>
      <Money variant="display" amountKobo={summary.amountKobo} />
      <Text variant="strong" align="center">
        {summary.name}
      </Text>
      {summary.detail ? (
        <Text variant="caption" align="center">
          {summary.detail}
        </Text>
      ) : null}
    </Stack>
  );
}

export function SummaryRows({
  summary,
  balanceKobo,
}: {
  summary: Summary;
  balanceKobo: Kobo | undefined;
}): ReactNode {
  const { amountKobo, charges = [], rows = [], direction = 'out' } = summary;
  const totalKobo = direction === 'in' ? subtractKobo(amountKobo, totalCharges(charges)) : totalOf(summary);
  const all = [...rows, ...chargeRows(charges)];
  if (charges.length > 0) all.push({ label: 'Total', value: formatNaira(totalKobo) });
  if (balanceKobo !== undefined && direction !== 'none') {
    const afterKobo = (direction === 'in' ? addKobo : subtractKobo)(balanceKobo, totalKobo);
    if (afterKobo >= 0) all.push({ label: 'Balance after', value: formatNaira(afterKobo) });
  }
  if (all.length === 0) return null;
  return (
    <Card isInset>
      <DetailRows rows={all} />
    </Card>
  );
}
