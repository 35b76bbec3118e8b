import type { Config } from './config.ts';
import { type Kobo, subtractKobo } from './money.ts';
import { foldText, plainText } from './typed-text.ts';

export const CAC_KINDS = ['business_name', 'limited'] as const;
export type CacKind = (typeof CAC_KINDS)[number];

export const CAC_STATUSES = ['submitted', 'in_review', 'query', 'approved', 'rejected'] as const;
export type CacStatus = (typeof CAC_STATUSES)[number];

export const CAC_KIND_WORDS: Record<CacKind, { label: string; person: string; numberPrefix: string }> = {
  business_name: { label: 'Business name', person: 'Proprietor', numberPrefix: 'BN' },
  limited: { label: 'Limited company', person: 'Director', numberPrefix: 'RC' },
};

export const CAC_LIMITS = {
  nameLength: 120,
  natureLength: 500,
  addressLength: 300,
  persons: 20,
  openFilings: 50,
  certificateMegabytes: 10,
};

/** A queried filing can still be rejected, or one that is never answered would stay open for ever. */
const NEXT_STATUSES: Record<CacStatus, CacStatus[]> = {
  submitted: ['in_review', 'query', 'approved', 'rejected'],
  in_review: ['query', 'approved', 'rejected'],
  query: ['submitted', 'rejected'],
  approved: [],
  rejected: [],
};

export const OPEN_CAC_STATUSES = CAC_STATUSES.filter((status) => NEXT_STATUSES[status].length > 0);

export function canMoveFiling(from: CacStatus, to: CacStatus): boolean {
  return NEXT_STATUSES[from].includes(to);
}

export interface CacTerms {
  feeKobo: Kobo;
  /** What a rejection gives back. */
  refundKobo: Kobo;
}

export function cacTerms(kind: CacKind, { cac }: Config): CacTerms {
  const feeKobo = kind === 'limited' ? cac.limitedFeeKobo : cac.businessNameFeeKobo;
  return { feeKobo, refundKobo: subtractKobo(feeKobo, cac.keptOnRejectionKobo) };
}

export function cacFilingName(filing: { registeredName: string | null; proposedNames: string[] }): string {
  return filing.registeredName ?? filing.proposedNames[0] ?? '';
}

export function certificateFileName(
  filing: { registrationNumber: string | null },
  mediaType: string,
): string {
  return `CAC-${filing.registrationNumber?.replace(' ', '-')}.${mediaType === 'application/pdf' ? 'pdf' : 'jpg'}`;
}

/** On one line, as typed; undefined if it has no letter or digit. */
export function parseBusinessName(text: string): string | undefined {
  const name = plainText(text).replace(/\s+/g, ' ');
  return /[\p{L}\p{N}]/u.test(name) && name.length <= CAC_LIMITS.nameLength ? name : undefined;
}

/** Case, marks, spacing, punctuation and Ltd for Limited make no new name. */
export function isSameBusinessName(one: string, other: string): boolean {
  const key = (name: string): string =>
    wordsOf(name)
      .join(' ')
      .replace(/\blimited$/, 'ltd')
      .replaceAll(' ', '');
  return key(one) === key(other);
}

const RESTRICTED_WORDS = [
  'Federal',
  'National',
  'Regional',
  'State',
  'Government',
  'Municipal',
  'Chartered',
  'Co-operative',
  'Group',
  'Holding',
  'Bank',
  'Trust',
];

/** Why the CAC may query a name. They are warnings, since only the CAC decides. */
export function businessNameWarnings(name: string, kind: CacKind): string[] {
  const words = wordsOf(name);
  if (words.length === 0) return [];
  const singulars = words.map((word) => word.replace(/s$/, ''));
  const warnings = RESTRICTED_WORDS.filter((word) => singulars.includes(wordsOf(word).join())).map(
    (word) => `“${word}” needs the CAC's consent, so this name may be queried.`,
  );

  const endsAsCompany = /^(ltd|limited)$/.test(words.at(-1) ?? '');
  if (kind === 'limited' && !endsAsCompany) warnings.push("A company's name ends in Ltd or Limited.");
  if (kind === 'business_name' && endsAsCompany) warnings.push('Only a company ends in Ltd or Limited.');
  return warnings;
}

function wordsOf(name: string): string[] {
  return (
    foldText(name)
      .replace(/\bco[ -]operative/g, 'cooperative')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** `BN 1234567` or `RC 1234567`. The prefix may be left out, but may not be the other kind's. */
export function parseRegistrationNumber(text: string, kind: CacKind): string | undefined {
  const { numberPrefix } = CAC_KIND_WORDS[kind];
  const compact = plainText(text)
    .toUpperCase()
    .replace(/[\s.,:#-]/g, '');
  const [, prefix = numberPrefix, digits] = /^(BN|RC)?(?:NO)?(\d{3,12})$/.exec(compact) ?? [];
  return digits && prefix === numberPrefix ? `${prefix} ${digits}` : undefined;
}
