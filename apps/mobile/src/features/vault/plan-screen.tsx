import type { VaultPlan } from '@naira/contract';
import { formatDay } from '@naira/rules';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import type { ReactNode } from 'react';
import { useApiPages } from '../../api';
import { type ScreenProps, useNavigator } from '../../navigation';
import { useToday } from '../../state';
import { Button, EmptyState, Icon, IconButton, InfiniteList, Row, Screen, Text } from '../../ui';
import { HistoryRow } from './history-row';
import { isRunning } from './plan-look';
import { PlanOverview } from './plan-overview';
import { WithPlan } from './with-plan';

export function PlanScreen({ route }: ScreenProps<'Plan'>): ReactNode {
  return <WithPlan id={route.params.id}>{(plan) => <PlanView plan={plan} />}</WithPlan>;
}

function PlanView({ plan }: { plan: VaultPlan }): ReactNode {
  const navigator = useNavigator();
  const history = useApiPages('GET /v1/vault/plans/:id/history', { params: { id: plan.id } });
  const canChange = isRunning(plan, useToday());
  return (
    <Screen
      title={plan.name}
      scrolls={false}
      actions={
        canChange && (
          <IconButton icon={Pencil} label="Edit plan" onPress={() => navigator.open('EditPlan', { plan })} />
        )
      }
      footer={canChange && <PlanActions plan={plan} />}
    >
      <InfiniteList
        pages={history}
        header={<PlanOverview plan={plan} />}
        headingOf={() => 'History'}
        renderItem={(transaction) => <HistoryRow transaction={transaction} />}
        empty={
          <EmptyState
            icon={PiggyBank}
            title="Nothing saved here"
            message={canChange ? 'Top up from your main balance, and it starts earning today.' : undefined}
          />
        }
      />
    </Screen>
  );
}

function PlanActions({ plan: { id, kind, endDate, balanceKobo } }: { plan: VaultPlan }): ReactNode {
  const navigator = useNavigator();
  const isLocked = kind === 'locked';
  return (
    <>
      {isLocked && (
        <Row gap="xs" justify="center">
          <Icon icon={Lock} size={14} color="secondary" />
          <Text variant="caption">Unlocks on {formatDay(endDate)}</Text>
        </Row>
      )}
      <Row>
        <Button
          label="Withdraw"
          variant="secondary"
          grow
          needsNetwork
          disabled={isLocked || balanceKobo === 0}
          onPress={() => navigator.open('WithdrawFromPlan', { id })}
        />
        <Button label="Top up" grow needsNetwork onPress={() => navigator.open('TopUpPlan', { id })} />
      </Row>
    </>
  );
}
