import type { VaultPlan } from '@naira/contract';
import { formatNairaShort, percentSaved } from '@naira/rules';
import type { ReactNode } from 'react';
import { primeApi, useApi } from '../../api';
import { useNavigator } from '../../navigation';
import { useIsBalanceHidden, useToday } from '../../state';
import { Card, IconTile, ListRow, Money, ProgressBar, Row, Stack, Text } from '../../ui';
import { PURPOSE_LOOKS, standingOf } from './plan-look';

export function PlanCard({ plan }: { plan: VaultPlan }): ReactNode {
  const isHidden = useIsBalanceHidden();
  const percent = percentSaved(plan.balanceKobo, plan.targetKobo);
  return (
    <Card onPress={useOpenPlan(plan)}>
      <Row>
        <IconTile icon={PURPOSE_LOOKS[plan.purpose].icon} />
        <Stack gap="none" grow>
          <Text variant="strong">{plan.name}</Text>
          <Text variant="caption">{useCaption(plan)}</Text>
        </Stack>
        <Text variant="strong">{percent}%</Text>
      </Row>
      <Stack gap="sm">
        <ProgressBar share={plan.balanceKobo / plan.targetKobo} label={`Saved towards ${plan.name}`} />
        <Row justify="between" gap="xs" wrap>
          {isHidden ? (
            <Money amountKobo={plan.balanceKobo} isHidden />
          ) : (
            <Text variant="strong">{formatNairaShort(plan.balanceKobo)}</Text>
          )}
          <Text variant="caption">of {formatNairaShort(plan.targetKobo)}</Text>
        </Row>
      </Stack>
    </Card>
  );
}

export function EndedPlanRow({ plan }: { plan: VaultPlan }): ReactNode {
  const isHidden = useIsBalanceHidden();
  return (
    <ListRow
      isCompact
      icon={PURPOSE_LOOKS[plan.purpose].icon}
      tone="neutral"
      title={plan.name}
      subtitle={standingOf(plan, useToday())}
      trailing={plan.paidOutKobo ? <Money amountKobo={plan.paidOutKobo} isHidden={isHidden} /> : undefined}
      onPress={useOpenPlan(plan)}
    />
  );
}

function useCaption(plan: VaultPlan): string {
  const standing = standingOf(plan, useToday());
  const saving = useApi('GET /v1/schedules').data?.items.find(
    ({ order, status, frequency }) =>
      order.saving?.id === plan.id && status === 'active' && frequency !== 'once',
  );
  if (!saving) return standing;
  return `${plan.kind === 'locked' ? standing : 'Target'} · saves ${formatNairaShort(saving.amountKobo)} ${saving.frequency}`;
}

function useOpenPlan(plan: VaultPlan): () => void {
  const navigator = useNavigator();
  return () => {
    const params = { id: plan.id };
    primeApi('GET /v1/vault/plans/:id', { params }, plan);
    navigator.open('Plan', params);
  };
}
