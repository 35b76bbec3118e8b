import { CAC_KIND_WORDS, businessNameWarnings } from '@naira/rules';
import type { ReactNode } from 'react';
import { Button, Card, Picture, Row, Section, Stack, Text } from '../../ui';
import type { Typed } from './drafts';
import { STEP } from './use-filing-form';

/** What is, or will be, filed. With `onEdit`, each part leads to its step. */
export function FilingSummary({
  typed,
  onEdit,
}: {
  typed: Typed;
  onEdit?: (step: number) => void;
}): ReactNode {
  const { label, person: role } = CAC_KIND_WORDS[typed.kind];
  const warningFor = (name: string): string =>
    onEdit ? businessNameWarnings(name, typed.kind).join(' ') : '';
  const edit = (what: string, step: number): ReactNode =>
    onEdit && (
      <Button
        label="Edit"
        spokenLabel={`Edit ${what}`}
        variant="plain"
        isSmall
        onPress={() => onEdit(step)}
      />
    );
  return (
    <>
      <Section title={label} action={edit('names', STEP.names)}>
        <Card>
          <Fact label="First choice" value={typed.firstChoice} warning={warningFor(typed.firstChoice)} />
          <Fact label="Second choice" value={typed.secondChoice} warning={warningFor(typed.secondChoice)} />
        </Card>
      </Section>
      <Section title="About the business" action={edit('the business', STEP.business)}>
        <Card>
          <Fact label="Nature" value={typed.natureOfBusiness} />
          <Fact label="Address" value={typed.address} />
        </Card>
      </Section>
      <Section title={`${role}s`} action={edit('people', STEP.people)}>
        <Card>
          {typed.persons.map(({ name, idPhotoId, signatureId }, index) => (
            <Row key={index} gap="sm">
              <Text grow>{name}</Text>
              <Picture source={idPhotoId} label={`${name}'s ID`} width={56} height={44} />
              <Picture source={signatureId} label={`${name}'s signature`} width={56} height={44} />
            </Row>
          ))}
        </Card>
      </Section>
    </>
  );
}

function Fact({ label, value, warning }: { label: string; value: string; warning?: string }): ReactNode {
  return (
    <Stack gap="none">
      <Text variant="caption">{label}</Text>
      <Text>{value}</Text>
      {warning ? (
        <Text variant="caption" color="pending">
          {warning}
        </Text>
      ) : null}
    </Stack>
  );
}
