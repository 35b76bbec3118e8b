import type { VaultPlan } from '@naira/contract';
import {
  ZERO_KOBO,
  daysBetween,
  formatDay,
  formatNaira,
  formatNairaShort,
  percentSaved,
  remainingKobo,
  weeklySavingFor,
} from '@naira/rules';
import type { ReactNode } from 'react';
import { useConfig } from '../../api';
import { Slot } from '../../navigation';
import { useIsBalanceHidden, useToday } from '../../state';
import { Card, DetailRows, ProgressBar, Row, Stack, Text } from '../../ui';
import { forecastRows } from './forecast';
import { GrowthChart } from './growth-chart';
import { isRunning, standingOf, yearlyRate } from './plan-look';
import { SavingsHero } from './savings-hero';

export function PlanOverview({ plan }: { plan: VaultPlan }): ReactNode {
  const today = useToday();
  const isMatured = plan.status === 'matured';
  return (
    <>
      <SavingsHero
        label={standingOf(plan, today) + (isMatured ? ' · paid to main balance' : '')}
        amountKobo={plan.paidOutKobo ?? plan.balanceKobo}
        interestLabel={`${isMatured ? 'Interest earned' : 'Interest so far'} · ${yearlyRate(plan.yearlyInterestBps)}`}
        interestKobo={plan.interestKobo}
      >
        {plan.status === 'active' && <Progress plan={plan} />}
      </SavingsHero>
      {isRunning(plan, today) && <Slot name="planSections" props={{ plan }} />}
      <GrowthChart plan={plan} />
      <Terms plan={plan} />
    </>
  );
}

function Progress({ plan: { balanceKobo, targetKobo } }: { plan: VaultPlan }): ReactNode {
  return (
    <Stack gap="sm">
      <ProgressBar share={balanceKobo / targetKobo} label="Saved towards the target" />
      <Row justify="between" gap="xs" wrap>
        <Text variant="label">
          {balanceKobo >= targetKobo ? 'Target reached' : `${percentSaved(balanceKobo, targetKobo)}% saved`}
        </Text>
        <Text variant="caption">of {formatNairaShort(targetKobo)}</Text>
      </Row>
    </Stack>
  );
}

function Terms({ plan }: { plan: VaultPlan }): ReactNode {
  const config = useConfig();
  const today = useToday();
  const { balanceKobo, endDate, forfeitedKobo } = plan;
  const showsAmounts = !useIsBalanceHidden() && isRunning(plan, today);
  const shortKobo = showsAmounts ? remainingKobo(plan.targetKobo, balanceKobo) : ZERO_KOBO;
  return (
    <Card>
      <DetailRows
        rows={[
          { label: 'Runs', value: `${formatDay(plan.startDate)} – ${formatDay(endDate)}` },
          shortKobo > 0 &&
            daysBetween(today, endDate) > 7 && {
              label: 'To reach the target',
              value: `${formatNairaShort(weeklySavingFor(shortKobo, today, endDate))} a week`,
            },
          forfeitedKobo > 0 && { label: 'Interest given up', value: formatNaira(forfeitedKobo) },
          ...(showsAmounts && balanceKobo > 0
            ? forecastRows(balanceKobo, plan.interestAtEndKobo, endDate, config)
            : []),
        ]}
      />
    </Card>
  );
}
