import type { Loan } from '@naira/contract';
import { formatNaira, objectToRepayment, objectToSpending, parseNaira, subtractKobo } from '@naira/rules';
import type { ReactNode } from 'react';
import { useApi } from '../../api';
import { useCheckout } from '../../checkout';
import type { ScreenProps } from '../../navigation';
import { useWallet } from '../../state';
import {
  AmountField,
  Button,
  Card,
  Chips,
  DetailRows,
  QueryView,
  Screen,
  Text,
  amountText,
  rule,
  useForm,
} from '../../ui';
import { nextInstalment } from './wording';

const TITLE = 'Repay loan';

export function RepayScreen({ route: { params } }: ScreenProps<'RepayLoan'>): ReactNode {
  const query = useApi('GET /v1/loans/:id', { params: { id: params.id } });
  if (query.data) return <RepaymentForm loan={query.data} />;
  return (
    <Screen title={TITLE}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function RepaymentForm({ loan }: { loan: Loan }): ReactNode {
  const pay = useCheckout();
  const wallet = useWallet();
  const { id, outstandingKobo, arrearsKobo } = loan;
  const dueKobo = arrearsKobo || (nextInstalment(loan)?.unpaidKobo ?? outstandingKobo);
  const dueLabel = arrearsKobo > 0 ? 'Overdue' : 'Next instalment';
  const form = useForm(
    { amount: amountText(dueKobo) },
    {
      amount: rule.amount(
        (amountKobo) =>
          objectToRepayment(amountKobo, outstandingKobo) ??
          (wallet ? objectToSpending(amountKobo, wallet.balanceKobo) : undefined),
      ),
    },
  );

  const review = form.submit(({ amount: amountKobo }) =>
    pay('POST /v1/loans/:id/repayments', () => ({
      params: { id },
      body: { amountKobo },
      lead: 'You are repaying',
      amountKobo,
      name: loan.reason,
      rows: [{ label: 'Left to repay after', value: formatNaira(subtractKobo(outstandingKobo, amountKobo)) }],
    })),
  );

  const shortcuts = [
    ...(dueKobo < outstandingKobo ? [{ value: dueKobo, label: dueLabel }] : []),
    { value: outstandingKobo, label: 'Everything' },
  ];
  return (
    <Screen
      title={TITLE}
      hasUnsavedInput={form.isDirty}
      footer={<Button label="Continue" needsNetwork onPress={review} />}
    >
      <AmountField
        hint={wallet && `Main balance ${formatNaira(wallet.balanceKobo)}`}
        {...form.field('amount')}
      />
      <Chips
        label="How much"
        hidesLabel
        options={shortcuts}
        value={parseNaira(form.values.amount)}
        onChange={(amountKobo) => form.set('amount', amountText(amountKobo))}
      />
      <Card>
        <DetailRows
          rows={[
            { label: dueLabel, value: formatNaira(dueKobo), color: arrearsKobo > 0 ? 'danger' : undefined },
            { label: 'Left to repay', value: formatNaira(outstandingKobo) },
          ]}
        />
      </Card>
      <Text variant="caption">
        Pay any part, at any time. It goes to the oldest instalment first. Repaying early is free, and the
        total stays the same.
      </Text>
    </Screen>
  );
}
