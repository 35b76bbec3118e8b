import { CAC_LIMITS, isSameBusinessName, parseBusinessName, parseName, type CacKind } from '@naira/rules';
import { useEffect, useState } from 'react';
import { type Form, rule, useForm } from '../../ui';
import { type Draft, type Typed, keepDraft, readDraft } from './drafts';

export type FilingForm = Form<Typed, Typed>;

export const STEP = { names: 0, business: 1, people: 2, review: 3 };
const FIELDS_BY_STEP: (keyof Typed)[][] = [
  ['firstChoice', 'secondChoice'],
  ['natureOfBusiness', 'address'],
  ['persons'],
];
const NAME_NEEDED = `Enter a name of up to ${CAC_LIMITS.nameLength} characters.`;

export interface SteppedForm {
  form: FilingForm;
  step: number;
  goTo: (step: number) => void;
  /** Moves to `step`, or to the first before it that has a mistake. Answers whether it got there. */
  advanceTo: (step: number) => Promise<boolean>;
}

/** Every change is kept under `draftKey`, so that the form reopens where it was left. */
export function useFilingForm(draftKey: string, blank: Draft): SteppedForm {
  const [start] = useState(() => readDraft(draftKey) ?? blank);
  const [step, goTo] = useState(start.step);
  const form = useForm(start.typed, ({ firstChoice }) => ({
    kind: rule.any<CacKind>(),
    firstChoice: rule.parsed(parseBusinessName, NAME_NEEDED),
    secondChoice: rule.parsed(
      parseBusinessName,
      NAME_NEEDED,
      (name) => isSameBusinessName(name, firstChoice) && 'Choose a name that differs from the first.',
    ),
    natureOfBusiness: rule.text('Say what the business does.', CAC_LIMITS.natureLength),
    address: rule.text('Enter the street, town and state.', CAC_LIMITS.addressLength),
    persons: rule.list(
      rule.group({
        name: rule.parsed(parseName, 'Enter the name on the ID, in letters only.'),
        idPhotoId: rule.choice('Add a photo of the ID.'),
        signatureId: rule.choice('Add a photo of the signature.'),
      }),
    ),
  }));

  // As text, so that only a real change is written: a later one would bring back a draft that was dropped.
  const [startText] = useState(() => JSON.stringify({ step, typed: form.values }));
  const draftText = JSON.stringify({ step, typed: form.values });
  useEffect(() => {
    if (draftText !== startText || readDraft(draftKey)) keepDraft(draftKey, JSON.parse(draftText) as Draft);
  }, [draftKey, draftText, startText]);

  async function advanceTo(wanted: number): Promise<boolean> {
    let reached = 0;
    while (reached < wanted && (await form.check(...(FIELDS_BY_STEP[reached] ?? [])))) reached += 1;
    goTo(reached);
    return reached === wanted;
  }

  return { form, step, goTo, advanceTo };
}
