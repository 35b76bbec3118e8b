import { LOAN_CONDITIONS, LONGEST_LOAN_REASON, LONGEST_TENOR_MONTHS, MOST_GUARANTORS } from '@naira/rules';
import Type, { type Static } from 'typebox';
import {
  Amount,
  Closed,
  Id,
  Instant,
  LagosDay,
  Money,
  Nullable,
  OneOf,
  Page,
  Pin,
  RequiredText,
  pageFields,
  payFields,
} from '../fields.ts';
import type { RouteTable } from '../route-spec.ts';
import { TransactionSummary } from './home.ts';
import { Transaction } from './transactions.ts';

/** `approved` waits for a second member of staff, which only live mode needs. */
export const LoanStatus = OneOf([
  'awaiting_guarantors',
  'under_review',
  'approved',
  'disbursed',
  'repaid',
  'declined',
  'overdue',
]);
export type LoanStatus = Static<typeof LoanStatus>;

const DeclinedBy = OneOf(['guarantor', 'expiry', 'staff', 'borrower']);
export type DeclinedBy = Static<typeof DeclinedBy>;

export const GuarantorRequest = Closed({
  id: Id,
  loanId: Id,
  borrowerId: Id,
  borrowerName: Type.String(),
  guarantorId: Id,
  guarantorName: Type.String(),
  guarantorPhone: Type.String(),
  /** Also `expired` when the application ended before an answer came. */
  status: OneOf(['pending', 'accepted', 'declined', 'expired']),
  expiresAt: Instant,
  amountKobo: Money,
  tenorMonths: Type.Integer(),
  reason: Type.String(),
  /** Null unless this guarantor accepted. */
  loanStatus: Nullable(LoanStatus),
});
export type GuarantorRequest = Static<typeof GuarantorRequest>;

const { id, guarantorId, guarantorName, guarantorPhone, status, expiresAt } = GuarantorRequest.properties;

export const Loan = Closed({
  id: Id,
  userId: Id,
  reference: Id,
  amountKobo: Money,
  tenorMonths: Type.Integer(),
  /** 0.04 is 4% a month, flat. */
  interestRateMonthly: Type.Number(),
  aprBps: Type.Integer(),
  totalKobo: Money,
  repaidKobo: Money,
  /** Zero until the loan is paid out. */
  outstandingKobo: Money,
  arrearsKobo: Money,
  reason: Type.String(),
  status: LoanStatus,
  /** `borrower` is a cancellation. */
  declinedBy: Nullable(DeclinedBy),
  /** Why staff declined it. */
  declineNote: Nullable(Type.String()),
  /** For an application, the dates are those that a payout today would give. Empty once declined. */
  schedule: Type.Array(
    Closed({ dueDate: LagosDay, amountKobo: Money, unpaidKobo: Money, paid: Type.Boolean() }),
  ),
  guarantors: Type.Array(Closed({ id, guarantorId, guarantorName, guarantorPhone, status, expiresAt })),
  disbursedOn: Nullable(LagosDay),
  createdAt: Instant,
});
export type Loan = Static<typeof Loan>;

export const LoanEligibility = Closed({
  eligible: Type.Boolean(),
  /** Zero unless eligible. */
  maxKobo: Money,
  /** The message of each check that is not met. */
  reasons: Type.Array(Type.String()),
  checks: Type.Array(
    Closed({ condition: OneOf(LOAN_CONDITIONS), isMet: Type.Boolean(), message: Type.String() }),
  ),
});
export type LoanEligibility = Static<typeof LoanEligibility>;

const TypedPhone = RequiredText(40);

export const loanRoutes = {
  'GET /v1/loans/eligibility': {
    summary: 'How much the customer can borrow, or why they cannot',
    access: 'customer',
    response: LoanEligibility,
  },
  'POST /v1/loans/guarantor-look-ups': {
    summary: 'The name of a customer who could be asked to guarantee a loan',
    access: 'customer',
    body: Closed({ phone: TypedPhone }),
    response: Closed({ phone: Type.String(), name: Type.String() }),
  },
  'POST /v1/loans': {
    summary: 'Apply for a loan, and ask its guarantors',
    access: 'customer',
    body: Closed({
      ...payFields,
      amountKobo: Amount,
      tenorMonths: Type.Integer({
        minimum: 1,
        maximum: LONGEST_TENOR_MONTHS,
        description: `from 1 to ${LONGEST_TENOR_MONTHS} months`,
      }),
      reason: RequiredText(LONGEST_LOAN_REASON),
      guarantorPhones: Type.Array(TypedPhone, {
        minItems: 1,
        maxItems: MOST_GUARANTORS,
        description: `from 1 to ${MOST_GUARANTORS} phone numbers`,
      }),
      /** The total to repay that the customer was shown. */
      expectedTotalKobo: Type.Optional(Amount),
    }),
    response: Loan,
  },
  'GET /v1/loans': {
    summary: "The customer's loans and applications, newest first",
    access: 'customer',
    query: Closed({
      stage: Type.Optional(OneOf(['open', 'closed'])),
      reference: Type.Optional(Id),
      ...pageFields,
    }),
    response: Page(Loan),
  },
  'GET /v1/loans/:id': { summary: 'One loan', access: 'customer', response: Loan },
  'POST /v1/loans/:id/cancellation': {
    summary: 'Withdraw an application before it is paid out',
    access: 'customer',
    response: Loan,
  },
  'POST /v1/loans/:id/repayments': {
    summary: 'Repay part or all of a loan from the main balance',
    access: 'customer',
    body: Closed({ ...payFields, amountKobo: Amount }),
    response: Transaction,
  },
  'GET /v1/loans/:id/transactions': {
    summary: "A loan's payout and repayments, newest first",
    access: 'customer',
    query: Closed(pageFields),
    response: Page(TransactionSummary),
  },
  'GET /v1/guarantor-requests': {
    summary: 'Requests to guarantee a loan, newest first',
    access: 'customer',
    query: Closed(pageFields),
    response: Page(GuarantorRequest),
  },
  'POST /v1/guarantor-requests/:id/response': {
    summary: 'Accept or decline a request',
    access: 'customer',
    body: Closed({ pin: Pin, accept: Type.Boolean() }),
    response: GuarantorRequest,
  },
} satisfies RouteTable;
