import { type KycReview, Refusal } from '@naira/contract';
import { fullName, later } from '@naira/rules';
import type { SelectQueryBuilder } from 'kysely';
import { withBooks } from '../../ledger/locking.ts';
import { notify } from '../../operations/notify.ts';
import { logStaffAction, logStaffActionAlone } from '../../operations/staff-log.ts';
import type { Context } from '../../platform/context.ts';
import { pageOf } from '../../platform/database/paging.ts';
import type { Db, Tables } from '../../platform/database/tables.ts';
import { readFile } from '../../platform/files/file-store.ts';
import { DONE, route } from '../../platform/http/route.ts';
import { notFound } from '../../platform/not-found.ts';
import type { UserRow } from '../schema.ts';
import { KYC_RETRY_MS, advanceCheck } from './advance-check.ts';
import { alreadyDecided, moveCheck, rejectCheck, returnToReview } from './checks.ts';
import type { KycCheckRow } from './schema.ts';
import { isIdentityTaken } from './verify-customer.ts';

type NamedCheck = KycCheckRow & Pick<UserRow, 'firstName' | 'lastName' | 'phone'>;

export const kycStaffRoutes = [
  route('GET /ops/v1/kyc', (context, { query }) =>
    pageOf(
      namedChecks(context.db).where('step', '=', 'in_review'),
      query,
      (check) => present(context, check),
      {
        idColumn: 'kycChecks.id',
        oldestFirst: true,
      },
    ),
  ),
  route('GET /ops/v1/kyc/:id', async (context, { params }) =>
    present(context, await readCheck(context.db, params.id)),
  ),

  route('GET /ops/v1/customers/:id/kyc', (context, { params, query }) =>
    pageOf(
      namedChecks(context.db).where('userId', '=', params.id),
      query,
      (check) => present(context, check),
      { idColumn: 'kycChecks.id' },
    ),
  ),

  route('POST /ops/v1/kyc/:id/decision', async (context, { staff, params, body: { approve, note } }) => {
    const check = await readCheck(context.db, params.id);
    const { userId } = check;
    if (check.step !== 'in_review') throw alreadyDecided();
    const decided = await withBooks(context, [userId], async (books) => {
      const action = `${approve ? 'Approved' : 'Rejected'} an identity check`;
      logStaffAction(books, staff, { action, userId, subject: check.id, reason: note });
      if (!approve) return rejectCheck(books, check, note, staff.id);
      if (await isIdentityTaken(books.db, [check.identityHash])) {
        throw new Refusal('conflict', 'This BVN or NIN already verifies another open account.');
      }
      return moveCheck(books, check, {
        step: 'approved',
        decidedBy: staff.id,
        nextAttemptAt: later(books.now, KYC_RETRY_MS),
      });
    });
    if (approve) await advanceCheck(context, decided);
    return DONE;
  }),

  route(
    'POST /ops/v1/customers/:id/kyc-review',
    (context, { staff, params: { id: userId }, body: { reason } }) =>
      withBooks(context, [userId], async (books) => {
        await returnToReview(books, userId, reason);
        logStaffAction(books, staff, { action: 'Returned the customer to identity review', userId, reason });
        notify(books, {
          userId,
          title: 'Identity under review',
          text: 'We are checking your identity again. Your money is safe, and lower limits apply until we finish.',
          channels: ['sms'],
        });
        return DONE;
      }),
  ),

  route('GET /ops/v1/selfies/:id', async (context, { staff, params: { id } }) => {
    const { userId, contentType, bytes } = await readFile(context, { id, purpose: 'selfie' });
    await logStaffActionAlone(context, staff, { action: 'Looked at a selfie', userId, subject: id });
    return { contentType, body: bytes };
  }),
];

function namedChecks(db: Db): SelectQueryBuilder<Tables, 'kycChecks' | 'users', NamedCheck> {
  return db
    .selectFrom('kycChecks')
    .innerJoin('users', 'users.id', 'kycChecks.userId')
    .selectAll('kycChecks')
    .select(['firstName', 'lastName', 'phone']);
}

function readCheck(db: Db, id: string): Promise<NamedCheck> {
  return namedChecks(db).where('kycChecks.id', '=', id).executeTakeFirstOrThrow(notFound('identity check'));
}

function present({ keys }: Context, check: NamedCheck): KycReview {
  const { id, userId, phone, idType, idLast4, selfieId, note, sealedBirthDate } = check;
  return {
    id,
    userId,
    phone,
    idType,
    idLast4,
    selfieId,
    note,
    name: fullName(check),
    birthDate: sealedBirthDate && keys.open(sealedBirthDate),
    step: check.step,
    createdAt: check.createdAt.toISOString(),
  };
}
