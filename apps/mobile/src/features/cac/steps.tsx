import {
  CAC_KINDS,
  CAC_KIND_WORDS,
  type CacKind,
  businessNameWarnings,
  cacTerms,
  formatNairaShort,
} from '@naira/rules';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useConfig } from '../../api';
import { Notice, Segmented, Stack, TextField, useSettled } from '../../ui';
import type { FilingForm } from './use-filing-form';

const KINDS = CAC_KINDS.map((value) => ({ value, label: CAC_KIND_WORDS[value].label }));
const KIND_HINTS: Record<CacKind, string> = {
  business_name: 'You trade under the name, and answer for its debts yourself.',
  limited: 'A company that stands apart from its owners.',
};
/** So that a company's name is not faulted for its ending while it is still being typed. */
const WARNING_PAUSE_MS = 700;

interface StepProps {
  form: FilingForm;
}

export function NamesStep({ form, canChangeKind }: StepProps & { canChangeKind?: boolean }): ReactNode {
  const { kind } = form.values;
  const { feeKobo } = cacTerms(kind, useConfig());
  return (
    <>
      {canChangeKind && (
        <Segmented
          label="Type"
          options={KINDS}
          hint={`${formatNairaShort(feeKobo)}. ${KIND_HINTS[kind]}`}
          {...form.field('kind')}
        />
      )}
      <NameField form={form} name="firstChoice" label="First choice of name" />
      <NameField
        form={form}
        name="secondChoice"
        label="Second choice of name"
        hint="Used if the first is taken."
      />
    </>
  );
}

function NameField({
  form,
  name,
  ...words
}: StepProps & { name: 'firstChoice' | 'secondChoice'; label: string; hint?: string }): ReactNode {
  const warnings = businessNameWarnings(useSettled(form.values[name], WARNING_PAUSE_MS), form.values.kind);
  return (
    <Stack gap="sm">
      <TextField kind="name" {...words} {...form.field(name)} />
      {warnings.length > 0 && <Notice tone="pending" icon={TriangleAlert} message={warnings.join(' ')} />}
    </Stack>
  );
}

export function BusinessStep({ form }: StepProps): ReactNode {
  return (
    <>
      <TextField
        label="Nature of business"
        hint="What you sell or do, such as “Catering for weddings”."
        multiline
        {...form.field('natureOfBusiness')}
      />
      <TextField
        label="Business address"
        hint="Number, street, town and state."
        autoComplete="street-address"
        multiline
        {...form.field('address')}
      />
    </>
  );
}
