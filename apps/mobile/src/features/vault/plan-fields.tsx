import { LONGEST_PLAN_NAME, PLAN_PURPOSES, type PlanPurpose, objectToTarget } from '@naira/rules';
import type { ReactNode } from 'react';
import { AmountField, Chips, type FieldProps, TextField, rule } from '../../ui';
import { PURPOSE_LOOKS } from './plan-look';

const PURPOSE_OPTIONS = PLAN_PURPOSES.map((value) => ({ value, ...PURPOSE_LOOKS[value] }));

export const PLAN_RULES = {
  name: rule.text('Give the plan a name, such as Shop rent.', LONGEST_PLAN_NAME),
  purpose: rule.choice<PlanPurpose>('Choose what you are saving for.'),
  target: rule.amount(objectToTarget),
};

/** What can be changed for as long as a plan runs. */
export function PlanFields({
  field,
}: {
  field: (name: keyof typeof PLAN_RULES) => FieldProps<string>;
}): ReactNode {
  return (
    <>
      <TextField label="Name" placeholder="Shop rent" {...field('name')} />
      <Chips<string> label="Purpose" options={PURPOSE_OPTIONS} {...field('purpose')} />
      <AmountField label="Target amount" {...field('target')} />
    </>
  );
}
