import { type BodyOf, Refusal } from '@naira/contract';
import { fullName } from '@naira/rules';
import { frozenBy } from '../../identity/customers.ts';
import { withPin } from '../../identity/pin.ts';
import type { UserRow } from '../../identity/schema.ts';
import type { Books } from '../../ledger/books.ts';
import type { Context } from '../../platform/context.ts';
import type { Db } from '../../platform/database/tables.ts';
import type { SignedInCustomer } from '../../platform/http/route.ts';
import { notFound } from '../../platform/not-found.ts';
import { endApplication } from './end-application.ts';
import { canGuarantee } from './find-guarantors.ts';
import { changeLoan, loanChanged, readLoan, readRequests } from './loan-rows.ts';
import { tellBorrower } from './notices.ts';
import type { GuarantorRequestRow, LoanRow } from './schema.ts';

/** The same answer again changes nothing. */
export async function answerRequest(
  context: Context,
  { userId, sessionId }: SignedInCustomer,
  id: string,
  { pin, accept }: BodyOf<'POST /v1/guarantor-requests/:id/response'>,
): Promise<GuarantorRequestRow> {
  const { borrowerId } = await readRequest(context.db, id, userId);
  const status = accept ? 'accepted' : 'declined';

  return withPin(
    context,
    { userId, sessionId, pin, otherWallets: [borrowerId] },
    async (books, guarantor) => {
      const request = await readRequest(books.db, id, userId);
      if (request.status === status) return request;
      requireAnswerable(request, books.now);
      if (accept) requireStanding(guarantor);

      const answer = { status, respondedAt: books.now } as const;
      await books.db.updateTable('guarantorRequests').set(answer).where('id', '=', id).execute();
      books.changed(userId, ['guarantor-requests', 'home']);
      const loan = await readLoan(books.db, { id: request.loanId });
      await (accept ? noteAcceptance(books, loan, guarantor) : endApplication(books, loan, 'guarantor'));
      return { ...request, ...answer };
    },
  );
}

function readRequest(db: Db, id: string, guarantorId: string): Promise<GuarantorRequestRow> {
  return db
    .selectFrom('guarantorRequests')
    .selectAll()
    .where((where) => where.and({ id, guarantorId }))
    .executeTakeFirstOrThrow(notFound('request'));
}

function requireAnswerable({ status, expiresAt }: GuarantorRequestRow, now: Date): void {
  if (status === 'accepted' || status === 'declined')
    throw new Refusal('conflict', `You have already ${status} this request.`);
  if (status === 'expired' || expiresAt <= now)
    throw new Refusal('conflict', 'This request has expired, so it needs no answer.');
}

function requireStanding(guarantor: UserRow): void {
  if (frozenBy(guarantor))
    throw new Refusal('account_frozen', 'You cannot guarantee a loan while your account is frozen.');
  if (!canGuarantee(guarantor))
    throw new Refusal('kyc_required', 'Your identity must be verified before you can guarantee a loan.');
}

async function noteAcceptance(books: Books, loan: LoanRow, guarantor: UserRow): Promise<void> {
  const isLast = (await readRequests(books.db, loan.id)).every(({ status }) => status === 'accepted');
  if (isLast) await changeLoan(books, loan, { status: 'under_review', nextCheckAt: null });
  else loanChanged(books, loan);
  tellBorrower(books, loan, {
    title: 'Guarantor accepted',
    mentionedId: guarantor.id,
    text: `${fullName(guarantor)} will guarantee your loan. ${isLast ? 'We are now reviewing it.' : 'Your other guarantor has yet to answer.'}`,
    channels: [],
  });
}
