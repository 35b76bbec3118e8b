import type { IdentityReview } from '@naira/contract';
import { fullName } from '@naira/rules';
import type { Books } from '../../ledger/books.ts';
import { withBooks } from '../../ledger/locking.ts';
import { type GuardedAction, propose, withdrawApproval } from '../../operations/approvals.ts';
import { closeCase } from '../../operations/cases.ts';
import { notify } from '../../operations/notify.ts';
import { logStaffAction } from '../../operations/staff-log.ts';
import type { Db } from '../../platform/database/tables.ts';
import { route } from '../../platform/http/route.ts';
import { STAFF } from '../../platform/live.ts';
import { notFound } from '../../platform/not-found.ts';
import { requireOpen } from '../access/sign-in.ts';
import { readCustomer, updateCustomer } from '../customers.ts';
import { alreadyDecided } from '../kyc/checks.ts';
import type { UserRow } from '../schema.ts';
import { requireUnusedPhone } from './request-review.ts';
import type { IdentityReviewRow } from './schema.ts';
import { shutOutEarlierHolder } from './shut-out.ts';

type NamedReview = IdentityReviewRow &
  Pick<UserRow, 'firstName' | 'lastName' | 'phone'> & { verifiedSelfieId: string | null };

export const decideReviewRoutes = [
  route('GET /ops/v1/identity-reviews/:id', async ({ db }, { params }) =>
    present(await readReview(db, params.id)),
  ),

  route('POST /ops/v1/identity-reviews/:id/decision', async (context, { staff, params, body }) => {
    const review = await readReview(context.db, params.id);
    if (review.decidedAt) throw alreadyDecided();
    const { id, userId } = review;
    const entry = { userId, subject: id, reason: body.note };
    if (body.approve) {
      const summary = 'Hand an account and its money to the person who asked for an identity review';
      return {
        approvalId: await propose(context, staff, restoreAccess, { ...entry, summary, payload: { id } }),
      };
    }
    await withBooks(context, [userId], async (books) => {
      if ((await closeReviews(books, { id }, `Declined: ${body.note}`, staff.id)) === 0)
        throw alreadyDecided();
      logStaffAction(books, staff, { ...entry, action: 'Declined an identity review' });
      tellOfDecline(books, review);
    });
    return { approvalId: null };
  }),
];

/**
 * Anyone can ask for a review of any account, so staff who could approve one alone could take any customer's
 * money. It has the kind and subject of the review's case, which links the two.
 */
export const restoreAccess: GuardedAction<{ id: string }> = {
  kind: 'recovery',
  approverRole: 'operations',
  async apply(books, { id }, { requestedBy, reason }) {
    const review = await readReview(books.db, id);
    if ((await closeReviews(books, { id }, `Approved: ${reason}`, requestedBy)) === 0) throw alreadyDecided();
    await handOver(books, review);
  },
};

/** Closes those that still wait, with their cases and approvals, and answers how many that was. */
export async function closeReviews(
  books: Books,
  which: { id: string } | { userId: string },
  resolution: string,
  staffId?: string,
): Promise<number> {
  const closed = await books.db
    .updateTable('identityReviews')
    .set({ decidedAt: books.now, passwordHash: null })
    .where((where) => where.and(which))
    .where('decidedAt', 'is', null)
    .returning('id')
    .execute();
  for (const { id } of closed) {
    const about = { kind: 'recovery', subject: id } as const;
    await closeCase(books, about, resolution, staffId);
    await withdrawApproval(books, about, resolution);
  }
  books.changed(STAFF, ['identity-reviews']);
  return closed.length;
}

/** Every old way in is removed, since any of them may be in the wrong hands. */
async function handOver(books: Books, { userId, newPhone, passwordHash }: IdentityReviewRow): Promise<void> {
  const { phone: oldPhone } = requireOpen(await readCustomer(books.db, userId));
  const phone = newPhone ?? oldPhone;
  if (phone !== oldPhone) {
    await requireUnusedPhone(books.db, phone);
    const text =
      'After an identity review, your Naira Wallet was moved to another phone number. If you did not ask for that, tell support at once.';
    notify(books, {
      userId,
      phone: oldPhone,
      title: 'Phone number changed',
      text,
      channels: ['sms', 'email'],
    });
  }
  await updateCustomer(books, userId, {
    phone,
    passwordHash,
    pinHash: null,
    pinFailCount: 0,
    recoveryPinFailCount: 0,
  });
  await books.db.deleteFrom('passkeys').where('userId', '=', userId).execute();
  await shutOutEarlierHolder(books, userId);
  await closeReviews(books, { userId }, 'Another request for this account was approved.');
  const text =
    'Your Naira Wallet identity review was approved. Sign in with the password that you chose, then set a new PIN.';
  notify(books, { userId, title: 'Access restored', text, channels: ['sms', 'email'] });
}

/** The note stays with staff: it would teach an impostor what to fix. */
function tellOfDecline(books: Books, { userId, newPhone, phone }: NamedReview): void {
  const text =
    'Naira Wallet could not confirm your identity, so nothing was changed. You can ask again with a clearer selfie.';
  notify(books, {
    userId,
    phone: newPhone ?? phone,
    title: 'Identity review declined',
    text,
    channels: ['sms'],
  });
}

function readReview(db: Db, id: string): Promise<NamedReview> {
  return db
    .selectFrom('identityReviews')
    .innerJoin('users', 'users.id', 'identityReviews.userId')
    .selectAll('identityReviews')
    .select(['firstName', 'lastName', 'phone'])
    .select((outer) =>
      outer
        .selectFrom('kycChecks')
        .select('kycChecks.selfieId')
        .whereRef('kycChecks.userId', '=', 'users.id')
        .where('step', '=', 'verified')
        .orderBy('kycChecks.id', 'desc')
        .limit(1)
        .as('verifiedSelfieId'),
    )
    .where('identityReviews.id', '=', id)
    .executeTakeFirstOrThrow(notFound('identity review'));
}

function present(review: NamedReview): IdentityReview {
  const { id, userId, phone, newPhone, idNumberMatches, selfieId, verifiedSelfieId } = review;
  return {
    id,
    userId,
    phone,
    newPhone,
    idNumberMatches,
    selfieId,
    verifiedSelfieId,
    name: fullName(review),
    isWaiting: review.decidedAt === null,
    createdAt: review.createdAt.toISOString(),
  };
}
