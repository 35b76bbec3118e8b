import Type, { type Static } from 'typebox';
import { Closed, Id, LagosDay, Money, Nullable, OneOf, Page, Text, pageFields } from '../fields.ts';
import type { RouteTable } from '../route-spec.ts';
import { Loan } from './loans.ts';

export const StaffLoan = Closed({ ...Loan.properties, borrowerName: Type.String() });
export type StaffLoan = Static<typeof StaffLoan>;

/** How one customer has handled their own loans, and what they stand behind for others. */
const CreditRecord = Closed({
  userId: Id,
  joinedOn: LagosDay,
  loansRepaid: Type.Integer(),
  loansRunning: Type.Integer(),
  instalmentsMissed: Type.Integer(),
  arrearsKobo: Money,
  /** Other people's loans and applications that they have accepted to guarantee, this one aside. */
  otherGuarantees: Type.Integer(),
});
export type CreditRecord = Static<typeof CreditRecord>;

/** The borrower's money over the days that set their limit. */
const InflowEvidence = Closed({
  days: Type.Array(Closed({ day: LagosDay, bankKobo: Money, posKobo: Money })),
  totalKobo: Money,
  largestSenders: Type.Array(Closed({ name: Type.String(), count: Type.Integer(), amountKobo: Money })),
  /** To and from bank accounts in the borrower's own name, which can inflate inflows. */
  fromOwnAccountsKobo: Money,
  toOwnAccountsKobo: Money,
});
export type InflowEvidence = Static<typeof InflowEvidence>;

export const LoanReview = Closed({
  ...StaffLoan.properties,
  inflows: InflowEvidence,
  /** The most that could be paid out now, this application aside. */
  maxKobo: Money,
  /** Why an application could not be paid out now. */
  obstacles: Type.Array(Type.String()),
  /** The borrower's, and each guarantor's. */
  records: Type.Array(CreditRecord),
});
export type LoanReview = Static<typeof LoanReview>;

export const ArrearsBand = Closed({
  fromDays: Type.Integer(),
  toDays: Nullable(Type.Integer()),
  loans: Type.Integer(),
  arrearsKobo: Money,
});
export type ArrearsBand = Static<typeof ArrearsBand>;

export const loanReviewRoutes = {
  'GET /ops/v1/loans': {
    summary: 'Loans in one status, oldest first; otherwise newest first',
    access: 'support',
    query: Closed({
      /** `under_review` includes those that wait for a second approval. */
      status: Type.Optional(
        OneOf(['awaiting_guarantors', 'under_review', 'disbursed', 'overdue', 'repaid', 'declined']),
      ),
      userId: Type.Optional(Id),
      /** Only loans that this customer accepted to guarantee. */
      guarantorId: Type.Optional(Id),
      ...pageFields,
    }),
    response: Page(StaffLoan),
  },
  'GET /ops/v1/loans/arrears': {
    summary: "Arrears, by the age of each loan's oldest missed instalment",
    access: 'support',
    response: Closed({ bands: Type.Array(ArrearsBand) }),
  },
  'GET /ops/v1/loans/:id': {
    summary: 'A loan, with the evidence for deciding it',
    access: 'support',
    response: LoanReview,
  },
  'POST /ops/v1/loans/:id/decision': {
    summary: 'Approve and pay out a loan, or decline it. The borrower reads the note of a decline',
    access: 'operations',
    body: Closed({ approve: Type.Boolean(), note: Type.Optional(Text(500)) }),
    response: Closed({ ...Loan.properties, approvalId: Nullable(Id) }),
  },
} satisfies RouteTable;
