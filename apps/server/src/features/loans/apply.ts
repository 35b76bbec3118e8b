import { type BodyOf, LARGEST_PAGE, Refusal } from '@naira/contract';
import {
  DAY_MS,
  GUARANTOR_WINDOW_HOURS,
  type LoanTerms,
  ZERO_KOBO,
  formatNaira,
  formatTenor,
  later,
  loanTotal,
  objectToLoanAmount,
  parsePhone,
} from '@naira/rules';
import { authoriseOnce } from '../../checkout/authorise-once.ts';
import { heed, requireMayPay } from '../../checkout/may-pay.ts';
import { fingerprintOf } from '../../checkout/pay.ts';
import type { UserRow } from '../../identity/schema.ts';
import type { Books } from '../../ledger/books.ts';
import type { Context } from '../../platform/context.ts';
import type { SignedInCustomer } from '../../platform/http/route.ts';
import { firstIdAt, newId } from '../../platform/ids.ts';
import { borrowingPowerOf } from './eligibility.ts';
import { findGuarantors } from './find-guarantors.ts';
import { answersDueAt, loanChanged, readOpenLoans } from './loan-rows.ts';
import { tellGuarantors } from './notices.ts';
import type { LoanRow } from './schema.ts';

type Application = BodyOf<'POST /v1/loans'>;
type Identity = Pick<LoanRow, 'userId' | 'reference' | 'fingerprint'>;

/** Each one texts its guarantors, so applying and cancelling must not become a way to pester someone. */
const MOST_APPLICATIONS_A_DAY = 20;
/** So that one page holds all that a customer owes. */
const MOST_OPEN_LOANS = LARGEST_PAGE;

export async function applyForLoan(
  context: Context,
  { userId, sessionId, body }: SignedInCustomer & { body: Application },
): Promise<LoanRow> {
  const phones = body.guarantorPhones.map((typed) => parsePhone(typed) ?? typed).sort();
  const fingerprint = fingerprintOf([body.amountKobo, body.tenorMonths, body.reason.trim(), phones]);
  const identity = { userId, reference: body.reference, fingerprint };
  return authoriseOnce(
    context,
    { userId, sessionId, pin: body.pin },
    {
      what: 'application',
      fingerprint,
      find: (db) =>
        db
          .selectFrom('loans')
          .selectAll()
          .where((where) => where.and({ userId, reference: body.reference }))
          .executeTakeFirst(),
      prepare: () => findGuarantors(context, userId, body.guarantorPhones, 'guarantorPhones'),
      async record(books, user, guarantors) {
        const terms = await agreeTerms(books, user, body);
        const loan = await recordApplication(books, { ...identity, ...terms, reason: body.reason.trim() });
        await askGuarantors(books, loan, guarantors);
        return loan;
      },
    },
  );
}

async function agreeTerms(books: Books, user: UserRow, application: Application): Promise<LoanTerms> {
  const { amountKobo, tenorMonths, expectedTotalKobo } = application;
  const config = books.context.config.current();
  requireMayPay(books.context, user);
  await requireFewApplications(books, user.id);

  const { eligible, reasons, maxKobo } = await borrowingPowerOf(books, user);
  if (!eligible) throw new Refusal('not_eligible', reasons.join(' '));
  heed(objectToLoanAmount(amountKobo, maxKobo, config));

  const terms = { amountKobo, tenorMonths, monthlyInterestBps: config.loans.monthlyInterestBps };
  const totalKobo = loanTotal(terms);
  if (expectedTotalKobo !== undefined && expectedTotalKobo !== totalKobo) {
    const message = `The rate has changed, and you would repay ${formatNaira(totalKobo)}. Check the new terms.`;
    throw new Refusal('price_changed', message);
  }
  return terms;
}

async function requireFewApplications({ db, now }: Books, userId: string): Promise<void> {
  if ((await readOpenLoans(db, [userId])).length >= MOST_OPEN_LOANS)
    throw new Refusal('limit_exceeded', `You can have ${MOST_OPEN_LOANS} loans at once. Repay one first.`);
  const recent = await db
    .selectFrom('loans')
    .select('id')
    .where('userId', '=', userId)
    .where('id', '>=', firstIdAt(later(now, -DAY_MS)))
    .execute();
  if (recent.length >= MOST_APPLICATIONS_A_DAY)
    throw new Refusal(
      'rate_limited',
      `You can apply ${MOST_APPLICATIONS_A_DAY} times in 24 hours. Try later.`,
    );
}

function recordApplication(
  { db, now }: Books,
  details: Identity & LoanTerms & { reason: string },
): Promise<LoanRow> {
  return db
    .insertInto('loans')
    .values({
      ...details,
      id: newId(now),
      status: 'awaiting_guarantors',
      repaidKobo: ZERO_KOBO,
      arrearsKobo: ZERO_KOBO,
      instalmentsMissed: 0,
      checkedAt: now,
      nextCheckAt: answersDueAt(now),
      createdAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function askGuarantors(books: Books, loan: LoanRow, guarantors: UserRow[]): Promise<void> {
  const requests = guarantors.map((guarantor) => ({
    id: newId(books.now),
    loanId: loan.id,
    borrowerId: loan.userId,
    guarantorId: guarantor.id,
    guarantorPhone: guarantor.phone,
    status: 'pending' as const,
    expiresAt: answersDueAt(loan.createdAt),
  }));
  await books.db.insertInto('guarantorRequests').values(requests).execute();
  loanChanged(books, loan);
  await tellGuarantors(books, loan, (theLoan) => ({
    title: 'Guarantor request',
    text: `You are asked to guarantee ${theLoan} over ${formatTenor(loan.tenorMonths)}. Accept or decline in Naira Wallet within ${GUARANTOR_WINDOW_HOURS} hours.`,
    channels: ['sms'],
  }));
}
