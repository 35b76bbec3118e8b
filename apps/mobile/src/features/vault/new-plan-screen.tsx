import {
  type Day,
  type Kobo,
  type PlanKind,
  addMonths,
  allowedEndDates,
  daysBetween,
  forecastInterest,
  formatNairaShort,
  isDay,
  objectToEndDate,
  parseNaira,
  weeklySavingFor,
} from '@naira/rules';
import type { ReactNode } from 'react';
import { change, primeApi, useConfig } from '../../api';
import { useNavigator } from '../../navigation';
import { useToday } from '../../state';
import {
  Button,
  Card,
  Chips,
  DateField,
  DetailRows,
  FormError,
  type Option,
  Screen,
  Segmented,
  Text,
  rule,
  useForm,
} from '../../ui';
import { forecastRows } from './forecast';
import { PLAN_RULES, PlanFields } from './plan-fields';
import { yearlyRate } from './plan-look';

const KIND_OPTIONS: Option<PlanKind>[] = [
  { value: 'target', label: 'Target' },
  { value: 'locked', label: 'Locked' },
];
const KIND_HINTS: Record<PlanKind, string> = {
  target: 'Withdraw early if you must, but you give up the interest earned so far.',
  locked: 'Nobody can take the money out before the end date, not even you.',
};
const BLANK_FORM = { name: '', purpose: '', target: '', kind: 'target' as PlanKind, endDate: '' };
const USUAL_LENGTHS = { '1 month': 1, '3 months': 3, '6 months': 6, '1 year': 12 };

export function NewPlanScreen(): ReactNode {
  const navigator = useNavigator();
  const today = useToday();
  const endDates = allowedEndDates({ startDate: today });
  const form = useForm(BLANK_FORM, {
    ...PLAN_RULES,
    kind: rule.any<PlanKind>(),
    endDate: rule.day('Choose when the plan ends.', (day) => objectToEndDate(day, endDates)),
  });
  const { kind, endDate } = form.values;
  const targetKobo = parseNaira(form.values.target);
  const usualEnds = Object.entries(USUAL_LENGTHS).map(([label, months]) => ({
    label,
    value: addMonths(today, months),
  }));

  const create = form.submit(async ({ target, ...fields }) => {
    const plan = await change('POST /v1/vault/plans', { body: { ...fields, targetKobo: target } });
    primeApi('GET /v1/vault/plans/:id', { params: { id: plan.id } }, plan);
    navigator.replace('Plan', { id: plan.id });
  });

  return (
    <Screen
      title="New plan"
      hasUnsavedInput={form.isDirty}
      footer={
        <>
          <FormError form={form} />
          <Button label="Create plan" needsNetwork onPress={create} />
        </>
      }
    >
      <PlanFields field={form.field} />
      <Segmented label="Type" options={KIND_OPTIONS} hint={KIND_HINTS[kind]} {...form.field('kind')} />
      <DateField label="End date" min={endDates.first} max={endDates.last} {...form.field('endDate')} />
      <Chips
        label="Usual lengths"
        hidesLabel
        scrolls
        options={usualEnds}
        value={endDate}
        onChange={(day) => form.set('endDate', day)}
      />
      {targetKobo && isDay(endDate) && !objectToEndDate(endDate, endDates) ? (
        <Forecast targetKobo={targetKobo} startDate={today} endDate={endDate} />
      ) : null}
    </Screen>
  );
}

function Forecast({
  targetKobo,
  startDate,
  endDate,
}: {
  targetKobo: Kobo;
  startDate: Day;
  endDate: Day;
}): ReactNode {
  const config = useConfig();
  const { yearlyInterestBps } = config.vault;
  const interestKobo = forecastInterest(targetKobo, { startDate, endDate, yearlyInterestBps });
  return (
    <Card>
      <Text variant="strong">If you save it all today, at {yearlyRate(yearlyInterestBps)}</Text>
      <DetailRows rows={forecastRows(targetKobo, interestKobo, endDate, config)} />
      {daysBetween(startDate, endDate) > 7 && (
        <Text variant="caption">
          Or get there with {formatNairaShort(weeklySavingFor(targetKobo, startDate, endDate))} a week. Money
          earns from the day it goes in.
        </Text>
      )}
    </Card>
  );
}
