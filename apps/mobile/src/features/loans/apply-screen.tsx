import {
  GUARANTOR_WINDOW_HOURS,
  type Kobo,
  LONGEST_LOAN_REASON,
  LONGEST_TENOR_MONTHS,
  formatNairaShort,
  formatTenor,
  loanTotal,
  objectToLoanAmount,
  parseNaira,
  parsePhone,
} from '@naira/rules';
import { type ReactNode, useState } from 'react';
import { useApi, useConfig } from '../../api';
import { useCheckout } from '../../checkout';
import {
  AmountField,
  Button,
  Notice,
  QueryView,
  Screen,
  Segmented,
  Text,
  TextField,
  rule,
  useForm,
} from '../../ui';
import { CostPreview, Disclosure, costRows } from './cost';
import { GuarantorField, useGuarantorLookup } from './guarantor-field';
import { useOpenLoan } from './loan-card';

const TITLE = 'Apply for a loan';
const TENORS = Array.from({ length: LONGEST_TENOR_MONTHS }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

export function ApplyScreen(): ReactNode {
  const eligibility = useApi('GET /v1/loans/eligibility');
  if (eligibility.data) return <ApplicationForm {...eligibility.data} />;
  return (
    <Screen title={TITLE}>
      <QueryView query={eligibility}>{() => null}</QueryView>
    </Screen>
  );
}

function ApplicationForm({ maxKobo, reasons }: { maxKobo: Kobo; reasons: string[] }): ReactNode {
  const pay = useCheckout();
  const openLoan = useOpenLoan('replace');
  const config = useConfig();
  const [hasSecond, setHasSecond] = useState(false);
  const form = useForm({ amount: '', tenorMonths: 3, reason: '', first: '', second: '' }, (typed) => ({
    amount: rule.amount((amountKobo) => objectToLoanAmount(amountKobo, maxKobo, config)),
    tenorMonths: rule.any<number>(),
    reason: rule.text('Say what the loan is for.', LONGEST_LOAN_REASON),
    first: rule.phone(),
    second: rule.optional(
      rule.phone((phone) => phone === parsePhone(typed.first) && 'Choose a different person.'),
    ),
  }));
  const first = useGuarantorLookup(form.values.first);
  const second = useGuarantorLookup(form.values.second);
  const asked = [first, second].filter(({ isEnabled }) => isEnabled);
  const typedKobo = parseNaira(form.values.amount);
  const { monthlyInterestBps, minKobo } = config.loans;

  const review = form.submit(({ amount: amountKobo, tenorMonths, reason, ...phones }) => {
    const terms = { amountKobo, tenorMonths, monthlyInterestBps };
    const guarantorPhones = phones.second ? [phones.first, phones.second] : [phones.first];
    pay(
      'POST /v1/loans',
      () => ({
        body: { amountKobo, tenorMonths, reason, guarantorPhones, expectedTotalKobo: loanTotal(terms) },
        lead: 'You are applying for',
        amountKobo,
        name: `A loan over ${formatTenor(tenorMonths)}`,
        detail: `Guaranteed by ${asked.map(({ data }) => data?.name).join(' and ')}`,
        rows: costRows(terms),
        direction: 'none',
      }),
      { warnings: <Disclosure terms={terms} />, onDone: openLoan },
    );
  });

  const isBlocked = reasons.length > 0 || asked.some(({ data }) => !data);
  return (
    <Screen
      title={TITLE}
      hasUnsavedInput={form.isDirty}
      footer={<Button label="Continue" needsNetwork disabled={isBlocked} onPress={review} />}
    >
      {reasons.length > 0 && <Notice tone="pending" message={reasons.join(' ')} />}
      <AmountField
        hint={reasons.length === 0 && `From ${formatNairaShort(minKobo)} to ${formatNairaShort(maxKobo)}`}
        {...form.field('amount')}
      />
      <Segmented label="Months to repay" options={TENORS} {...form.field('tenorMonths')} />
      {typedKobo && !objectToLoanAmount(typedKobo, maxKobo, config) ? (
        <CostPreview
          terms={{ amountKobo: typedKobo, tenorMonths: form.values.tenorMonths, monthlyInterestBps }}
        />
      ) : null}
      <TextField label="Reason" placeholder="What is it for?" {...form.field('reason')} />
      <GuarantorField label="Guarantor" lookup={first} {...form.field('first')} />
      {hasSecond ? (
        <GuarantorField label="Second guarantor (optional)" lookup={second} {...form.field('second')} />
      ) : (
        <Button label="Add a second guarantor" variant="plain" isSmall onPress={() => setHasSecond(true)} />
      )}
      <Text variant="caption">
        A guarantor is a verified Naira Wallet customer who vouches for you. They see your name, the amount
        and your reason, and have {GUARANTOR_WINDOW_HOURS} hours to accept.
      </Text>
    </Screen>
  );
}
