import type { VaultPlan } from '@naira/contract';
import { formatDay, formatNaira, objectToPlanWithdrawal, subtractKobo } from '@naira/rules';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useCheckout } from '../../checkout';
import type { ScreenProps } from '../../navigation';
import { AmountField, Button, Chip, Notice, Row, Screen, amountText, rule, useForm } from '../../ui';
import { WithPlan } from './with-plan';

export function WithdrawScreen({ route }: ScreenProps<'WithdrawFromPlan'>): ReactNode {
  return <WithPlan id={route.params.id}>{(plan) => <WithdrawForm plan={plan} />}</WithPlan>;
}

function WithdrawForm({ plan }: { plan: VaultPlan }): ReactNode {
  const { id, name, balanceKobo, interestKobo } = plan;
  const pay = useCheckout();
  const form = useForm(
    { amount: '' },
    { amount: rule.amount((amountKobo) => objectToPlanWithdrawal(amountKobo, balanceKobo)) },
  );

  const review = form.submit(({ amount: amountKobo }) =>
    pay('POST /v1/vault/plans/:id/withdrawals', () => ({
      params: { id },
      body: { amountKobo, expectedForfeitKobo: interestKobo },
      lead: 'You are withdrawing',
      amountKobo,
      name,
      detail: amountKobo === balanceKobo ? 'This empties the plan and closes it' : undefined,
      direction: 'in',
      rows: [
        {
          label: 'Interest you give up',
          value: formatNaira(interestKobo),
          color: interestKobo > 0 ? 'danger' : undefined,
        },
        { label: 'Left in the plan', value: formatNaira(subtractKobo(balanceKobo, amountKobo)) },
      ],
    })),
  );

  return (
    <Screen
      title={`Withdraw from ${name}`}
      footer={<Button label="Continue" needsNetwork onPress={review} />}
    >
      {interestKobo > 0 && (
        <Notice
          tone="pending"
          icon={TriangleAlert}
          title={`You will give up ${formatNaira(interestKobo)} of interest`}
          message={`Any withdrawal before ${formatDay(plan.endDate)} loses all the interest so far, however little you take. What stays earns afresh.`}
        />
      )}
      <AmountField autoFocus hint={`This plan holds ${formatNaira(balanceKobo)}`} {...form.field('amount')} />
      <Row>
        <Chip label="Everything" onPress={() => form.set('amount', amountText(balanceKobo))} />
      </Row>
    </Screen>
  );
}
