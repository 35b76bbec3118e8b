import type { VaultPlan } from '@naira/contract';
import {
  type Kobo,
  forecastInterest,
  formatDay,
  formatNaira,
  formatNairaShort,
  naira,
  objectToSpending,
  objectToTopUp,
  parseNaira,
  remainingKobo,
} from '@naira/rules';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useConfig } from '../../api';
import { useCheckout } from '../../checkout';
import type { ScreenProps } from '../../navigation';
import { useToday, useWallet } from '../../state';
import {
  AmountField,
  Button,
  Card,
  Chip,
  DetailRows,
  Notice,
  Row,
  Screen,
  Text,
  amountText,
  rule,
  useForm,
} from '../../ui';
import { forecastRows } from './forecast';
import { standingOf } from './plan-look';
import { WithPlan } from './with-plan';

const USUAL_AMOUNTS = [1_000, 5_000, 20_000].map(naira);

export function TopUpScreen({ route }: ScreenProps<'TopUpPlan'>): ReactNode {
  return <WithPlan id={route.params.id}>{(plan) => <TopUpForm plan={plan} />}</WithPlan>;
}

function TopUpForm({ plan }: { plan: VaultPlan }): ReactNode {
  const pay = useCheckout();
  const config = useConfig();
  const today = useToday();
  const wallet = useWallet();
  const objectTo = (amountKobo: Kobo): ReturnType<typeof objectToTopUp> =>
    objectToTopUp(amountKobo, plan.balanceKobo) ??
    (wallet ? objectToSpending(amountKobo, wallet.balanceKobo) : undefined);
  const form = useForm({ amount: '' }, { amount: rule.amount(objectTo) });
  const typedKobo = parseNaira(form.values.amount);
  const shortKobo = remainingKobo(plan.targetKobo, plan.balanceKobo);
  const choose = (amountKobo: Kobo): void => form.set('amount', amountText(amountKobo));

  const lockWarning = plan.kind === 'locked' && (
    <Notice
      tone="pending"
      icon={Lock}
      message={`You cannot take this money out before ${formatDay(plan.endDate)}.`}
    />
  );
  const review = form.submit(({ amount: amountKobo }) =>
    pay(
      'POST /v1/vault/plans/:id/top-ups',
      () => ({
        params: { id: plan.id },
        body: { amountKobo },
        lead: 'You are saving',
        amountKobo,
        name: plan.name,
        detail: standingOf(plan, today),
      }),
      { warnings: lockWarning },
    ),
  );

  return (
    <Screen title={`Top up ${plan.name}`} footer={<Button label="Continue" needsNetwork onPress={review} />}>
      <AmountField
        autoFocus
        hint={wallet ? `Main balance ${formatNaira(wallet.balanceKobo)}` : undefined}
        {...form.field('amount')}
      />
      <Row gap="sm" lineGap="none" wrap>
        {USUAL_AMOUNTS.map((amountKobo) => (
          <Chip key={amountKobo} label={formatNairaShort(amountKobo)} onPress={() => choose(amountKobo)} />
        ))}
        {shortKobo > 0 && (
          <Chip
            label={`Reach the target: ${formatNairaShort(shortKobo)}`}
            onPress={() => choose(shortKobo)}
          />
        )}
      </Row>
      {typedKobo ? (
        <Card>
          <Text variant="strong">What this top-up earns</Text>
          <DetailRows
            rows={forecastRows(
              typedKobo,
              forecastInterest(typedKobo, { ...plan, startDate: today }),
              plan.endDate,
              config,
            )}
          />
        </Card>
      ) : null}
    </Screen>
  );
}
