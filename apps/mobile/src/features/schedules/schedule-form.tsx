import type { StandingOrder } from '@naira/contract';
import {
  BUNDLED_BILLERS,
  type Day,
  FREQUENCIES,
  type Frequency,
  type Kobo,
  type Timing,
  describeTiming,
  isDay,
  latestStart,
  problemWithEnd,
  problemWithStart,
} from '@naira/rules';
import type { ReactNode } from 'react';
import { useApi } from '../../api';
import { useToday } from '../../state';
import {
  AmountField,
  Button,
  Card,
  DateField,
  FormError,
  ListRow,
  Money,
  Screen,
  Segmented,
  SwitchRow,
  Text,
  amountText,
  rule,
  useForm,
} from '../../ui';
import { FREQUENCY_LABELS, PAYING_TIME, iconOf } from './wording';

/** What is to be paid. */
export interface Subject {
  order: StandingOrder;
  name: string;
  detail: string;
  amountKobo?: Kobo;
  /** The last day on which it can be paid, as with a savings plan. */
  lastOn?: Day;
}

interface ScheduleFormProps {
  title: string;
  subject: Subject;
  timing: Timing;
  onContinue: (amountKobo: Kobo, timing: Timing) => Promise<void>;
}

const OPTIONS = FREQUENCIES.map((value) => ({ value, label: FREQUENCY_LABELS[value] }));

export function ScheduleForm({ title, subject, timing, onContinue }: ScheduleFormProps): ReactNode {
  const today = useToday();
  const { order, amountKobo, lastOn } = subject;
  const isPriced = useIsPriced(order) && amountKobo !== undefined;
  const form = useForm(
    {
      amount: amountKobo ? amountText(amountKobo) : '',
      frequency: timing.frequency,
      startOn: timing.startOn,
      hasEnd: timing.endOn !== null,
      endOn: timing.endOn ?? '',
    },
    (typed) => ({
      amount: rule.amount(),
      frequency: rule.any<Frequency>(),
      startOn: rule.day('Choose a date.', (day) =>
        lastOn && day > lastOn ? 'Choose a date before the plan ends.' : problemWithStart(day, today),
      ),
      hasEnd: rule.any<boolean>(),
      endOn:
        typed.hasEnd && typed.frequency !== 'once'
          ? rule.day('Choose the last date.', (day) => problemWithEnd(day, typed.startOn))
          : rule.parsed<Day | null>(() => null, ''),
    }),
  );
  const submit = form.submit(({ amount, frequency, startOn, endOn }) =>
    onContinue(amount, { frequency, startOn, endOn }),
  );

  const { frequency, startOn, hasEnd } = form.values;
  const repeats = frequency !== 'once';
  const pattern = isDay(startOn) ? describeTiming({ frequency, startOn, endOn: null }) : undefined;
  return (
    <Screen
      title={title}
      hasUnsavedInput={form.isDirty}
      footer={<Button label="Continue" needsNetwork onPress={submit} />}
    >
      <Card isList>
        <ListRow
          icon={iconOf(order)}
          title={subject.name}
          subtitle={subject.detail}
          trailing={isPriced ? <Money amountKobo={amountKobo} /> : undefined}
        />
      </Card>
      {!isPriced && <AmountField {...form.field('amount')} />}
      <Segmented label="How often" options={OPTIONS} {...form.field('frequency')} />
      <DateField
        label={repeats ? 'Next payment' : 'Pay on'}
        hint={
          pattern &&
          `${pattern}, at ${PAYING_TIME}${startOn === today ? '. Later than that today, it goes at once' : ''}.`
        }
        min={today}
        max={lastOn ?? latestStart(today)}
        {...form.field('startOn')}
      />
      {repeats && (
        <Card isList>
          <SwitchRow title="Stop on a date" value={hasEnd} onChange={(value) => form.set('hasEnd', value)} />
        </Card>
      )}
      {repeats && hasEnd && (
        <DateField label="Last date" min={startOn} max={lastOn} {...form.field('endOn')} />
      )}
      <FormError form={{ error: form.error ?? (isPriced ? form.field('amount').error : undefined) }} />
      <Text variant="caption">
        You enter your PIN once. If the price or fee rises, or the name on the account changes, we ask you
        before paying. You can pause or cancel at any time.
      </Text>
    </Screen>
  );
}

/** The biller sets the amount of such a product, so there is none to type. */
function useIsPriced({ bill }: StandingOrder): boolean {
  const billers =
    useApi('GET /v1/billers', {}, { enabled: bill !== undefined }).data?.items ?? BUNDLED_BILLERS;
  const products = billers.find(({ code }) => code === bill?.billerCode)?.products;
  return products?.find(({ code }) => code === bill?.productCode)?.priceKobo !== undefined;
}
