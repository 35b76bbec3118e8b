import {
  CAC_KINDS,
  CAC_KIND_WORDS,
  CAC_LIMITS,
  type CacKind,
  businessNameWarnings,
  cacTerms,
  formatNairaShort,
} from '@naira/rules';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useConfig } from '../../api';
import {
  Button,
  Notice,
  PhotoField,
  Section,
  Segmented,
  Stack,
  Text,
  TextField,
  useConfirm,
  useSettled,
} from '../../ui';
import { NOBODY } from './drafts';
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
      {warnings.length > 0 && <Notice tone="pending" message={warnings.join(' ')} />}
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

export function PeopleStep({ form }: StepProps): ReactNode {
  const confirm = useConfirm();
  const { kind, persons } = form.values;
  const { person: role } = CAC_KIND_WORDS[kind];

  async function remove(index: number): Promise<void> {
    const isBlank = !Object.values(persons[index] ?? NOBODY).some(Boolean);
    const question = {
      title: `Remove ${role.toLowerCase()} ${index + 1}?`,
      message: 'Their name and photos go too.',
    };
    if (isBlank || (await confirm({ ...question, action: 'Remove', isDanger: true })))
      form.set(
        'persons',
        persons.filter((_, place) => place !== index),
      );
  }

  return (
    <>
      <Text color="secondary">
        For each person, photograph a NIN slip, passport, driver's licence or voter's card, and their
        signature on white paper.
      </Text>
      {persons.map((_, index) => (
        <Section
          key={index}
          title={`${role} ${index + 1}`}
          action={
            persons.length > 1 && (
              <Button
                label="Remove"
                spokenLabel={`Remove ${role} ${index + 1}`}
                variant="plain"
                isSmall
                onPress={() => remove(index)}
              />
            )
          }
        >
          <TextField kind="name" label="Full name, as on the ID" {...form.field(`persons.${index}.name`)} />
          <PhotoField label="ID photo" purpose="id_photo" {...form.field(`persons.${index}.idPhotoId`)} />
          <PhotoField label="Signature" purpose="signature" {...form.field(`persons.${index}.signatureId`)} />
        </Section>
      ))}
      {persons.length < CAC_LIMITS.persons && (
        <Button
          label={`Add a ${role.toLowerCase()}`}
          variant="plain"
          icon={Plus}
          onPress={() => form.set('persons', [...persons, { ...NOBODY }])}
        />
      )}
    </>
  );
}
