/** What the sandbox's providers do with a payment. */
export type SandboxOutcome = 'succeeds' | 'refused' | 'fails_later' | 'succeeds_later' | 'stays_pending';

export const SANDBOX_OUTCOME_LABELS: Record<SandboxOutcome, string> = {
  succeeds: 'Succeeds at once',
  refused: 'Refused at once',
  fails_later: 'Pending, then reversed',
  succeeds_later: 'Times out, then succeeds',
  stays_pending: 'Stays pending',
};

export interface SandboxValue {
  value: string;
  name: string;
  outcome: SandboxOutcome;
}

/** At any bank. */
export const SANDBOX_ACCOUNTS: readonly SandboxValue[] = [
  { value: '0000014579', name: 'IBRAHIM MUSA DANJUMA', outcome: 'succeeds' },
  { value: '0000000220', name: 'NGOZI EZE', outcome: 'succeeds' },
  { value: '8031234567', name: 'TUNDE BAKARE', outcome: 'succeeds' },
  { value: '1000000001', name: 'BISI ADEYEMI', outcome: 'refused' },
  { value: '1000000002', name: 'CHIDI OKEKE', outcome: 'fails_later' },
  { value: '1000000003', name: 'HAUWA BELLO', outcome: 'succeeds_later' },
  { value: '1000000004', name: 'EFOSA IGBINEDION', outcome: 'stays_pending' },
];

/** Meters, smartcards and betting IDs. */
export const SANDBOX_BILL_CUSTOMERS: readonly SandboxValue[] = [
  { value: '45000000000', name: 'ADAEZE OKAFOR', outcome: 'succeeds' },
  { value: '45000000001', name: 'BISI ADEYEMI', outcome: 'refused' },
  { value: '45000000002', name: 'CHIDI OKEKE', outcome: 'fails_later' },
  { value: '45000000003', name: 'HAUWA BELLO', outcome: 'succeeds_later' },
  { value: '45000000004', name: 'EFOSA IGBINEDION', outcome: 'stays_pending' },
];

/** Any other phone succeeds. */
export const SANDBOX_PHONES: readonly Omit<SandboxValue, 'name'>[] = [
  { value: '+2348030000001', outcome: 'refused' },
  { value: '+2348030000002', outcome: 'fails_later' },
  { value: '+2348030000003', outcome: 'succeeds_later' },
  { value: '+2348030000004', outcome: 'stays_pending' },
];

/** How a BVN or NIN ends. Any other verifies. */
export const SANDBOX_IDENTITY_ENDINGS = { rejected: '0001', waitsForStaff: '0002' } as const;
