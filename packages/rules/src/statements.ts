import type { Day } from './lagos-time.ts';

export const STATEMENT_FORMATS = ['pdf', 'csv'] as const;
export type StatementFormat = (typeof STATEMENT_FORMATS)[number];

/** Both days are included. */
export interface StatementPeriod {
  from: Day;
  to: Day;
}

export function objectToStatementPeriod({ from, to }: StatementPeriod): string | undefined {
  return to < from ? 'Choose a last day that is on or after the first.' : undefined;
}

export function statementFileName({ from, to }: StatementPeriod, format: StatementFormat): string {
  return `naira-wallet-statement-${from}-to-${to}.${format}`;
}
