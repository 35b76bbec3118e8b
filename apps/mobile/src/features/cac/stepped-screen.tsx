import { CAC_KIND_WORDS } from '@naira/rules';
import { type ReactNode, useState } from 'react';
import { Button, FormError, Notice, ProgressBar, Row, Screen, Stack, Text } from '../../ui';
import type { Typed } from './drafts';
import { FilingSummary } from './filing-summary';
import { PeopleStep } from './people-step';
import { BusinessStep, NamesStep } from './steps';
import { STEP, type SteppedForm } from './use-filing-form';

interface SteppedScreenProps {
  title: string;
  stepped: SteppedForm;
  canChangeKind?: boolean;
  queryNote?: string | null;
  /** What the customer agrees to, shown above the last button. */
  terms: string;
  submitLabel: string;
  onSubmit: (typed: Typed) => unknown;
}

export function SteppedScreen({ stepped, ...props }: SteppedScreenProps): ReactNode {
  const { form, step, goTo, advanceTo } = stepped;
  // Someone who came from the review to correct one thing goes straight back to it.
  const [isCorrecting, setCorrecting] = useState(false);
  const titles = ['Names', 'About the business', `${CAC_KIND_WORDS[form.values.kind].person}s`, 'Review'];
  const progress = `Step ${step + 1} of ${titles.length}`;

  async function submit(): Promise<void> {
    if (await advanceTo(STEP.review)) await form.submit(props.onSubmit)();
  }
  function correct(wanted: number): void {
    setCorrecting(true);
    goTo(wanted);
  }

  const footer = (
    <>
      <FormError form={form} />
      {step === STEP.review && <Text variant="caption">{props.terms}</Text>}
      <Row gap="sm">
        {step > STEP.names && (
          <Button label="Previous" variant="secondary" grow onPress={() => goTo(step - 1)} />
        )}
        {step === STEP.review ? (
          <Button label={props.submitLabel} grow needsNetwork onPress={submit} />
        ) : (
          <Button label="Continue" grow onPress={() => advanceTo(isCorrecting ? STEP.review : step + 1)} />
        )}
      </Row>
    </>
  );
  return (
    // The key starts each step at the top.
    <Screen key={step} title={props.title} footer={footer}>
      <Stack gap="sm">
        <Row>
          <Text variant="strong" role="heading" grow>
            {titles[step]}
          </Text>
          <Text variant="caption">{progress}</Text>
        </Row>
        <ProgressBar label={progress} share={(step + 1) / titles.length} />
      </Stack>
      {props.queryNote ? <Notice tone="pending" title="What to change" message={props.queryNote} /> : null}
      {step === STEP.names && <NamesStep form={form} canChangeKind={props.canChangeKind} />}
      {step === STEP.business && <BusinessStep form={form} />}
      {step === STEP.people && <PeopleStep form={form} />}
      {step === STEP.review && <FilingSummary typed={form.values} onEdit={correct} />}
    </Screen>
  );
}
