import type { CacDetails, CacFiling } from '@naira/contract';
import type { CacKind } from '@naira/rules';
import { storedState } from '../../state';

export interface Typed extends Omit<CacDetails, 'proposedNames'> {
  kind: CacKind;
  firstChoice: string;
  secondChoice: string;
}

export interface Draft {
  step: number;
  typed: Typed;
}

/** The key of a filing not yet paid for. An answer to a query is kept under its filing's id. */
export const NEW_FILING = 'new';
export const NOBODY = { name: '', idPhotoId: '', signatureId: '' };

export const saved = storedState<{ drafts: Record<string, Draft | undefined> }>('cac', () => ({
  drafts: {},
}));

export function readDraft(key: string): Draft | undefined {
  const draft = saved.drafts[key];
  return draft && copyOf(draft);
}

export function keepDraft(key: string, draft: Draft): void {
  saved.drafts[key] = copyOf(draft);
}

export function dropDraft(key: string): void {
  saved.drafts[key] = undefined;
}

/** The store watches whatever it is given, so it shares no object with the form. */
function copyOf({ step, typed }: Draft): Draft {
  return { step, typed: { ...typed, persons: typed.persons.map((person) => ({ ...person })) } };
}

/** The app can be killed between paying and dropping the draft. Its photos show that it was filed. */
export function dropDraftIfFiled(filings: readonly CacFiling[]): void {
  const photoId = saved.drafts[NEW_FILING]?.typed.persons[0]?.idPhotoId;
  const holdsPhoto = ({ persons }: CacFiling): boolean =>
    persons.some(({ idPhotoId }) => idPhotoId === photoId);
  if (filings.some(holdsPhoto)) dropDraft(NEW_FILING);
}

export function typedOf({ kind, proposedNames, natureOfBusiness, address, persons }: CacFiling): Typed {
  const [firstChoice = '', secondChoice = ''] = proposedNames;
  return { kind, firstChoice, secondChoice, natureOfBusiness, address, persons };
}

export function detailsOf(typed: Typed): CacDetails {
  const { firstChoice, secondChoice, natureOfBusiness, address, persons } = typed;
  return { proposedNames: [firstChoice, secondChoice], natureOfBusiness, address, persons };
}
