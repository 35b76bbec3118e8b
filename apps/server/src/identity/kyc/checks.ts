import { Refusal } from '@naira/contract';
import type { Books } from '../../ledger/books.ts';
import { notify } from '../../operations/notify.ts';
import { type StaffQueue, queueChanged } from '../../operations/queues.ts';
import type { Db } from '../../platform/database/tables.ts';
import { newId } from '../../platform/ids.ts';
import type { Keys } from '../../platform/keys.ts';
import { readCustomer, updateCustomer } from '../customers.ts';
import type { KycCheckRow } from './schema.ts';

export const CLOSED = { sealedIdNumber: null, nextAttemptAt: null };

export const kycQueue: StaffQueue = {
  name: 'kyc',
  waiting: (db) => db.selectFrom('kycChecks').select('id').where('step', '=', 'in_review'),
};

/** Refuses if the check has left the step at which it was read, so that no step is taken twice. */
export async function moveCheck(
  books: Books,
  check: KycCheckRow,
  changes: Partial<KycCheckRow>,
): Promise<KycCheckRow> {
  if (check.step === 'in_review' || changes.step === 'in_review') queueChanged(books, kycQueue.name);
  return books.db
    .updateTable('kycChecks')
    .set(changes)
    .where((where) => where.and({ id: check.id, step: check.step }))
    .returningAll()
    .executeTakeFirstOrThrow(alreadyDecided);
}

export async function rejectCheck(
  books: Books,
  check: KycCheckRow,
  note: string,
  decidedBy: string | null = null,
): Promise<KycCheckRow> {
  const rejected = await moveCheck(books, check, { ...CLOSED, step: 'rejected', note, decidedBy });
  await updateCustomer(books, check.userId, { kycStatus: 'rejected', kycNote: note });
  notify(books, {
    userId: check.userId,
    title: 'We could not verify you',
    text: `Naira Wallet could not verify your identity. ${note}`,
    link: '/verify',
    channels: ['sms'],
  });
  return rejected;
}

/** The customer keeps their account number, and has the pending limits until staff decide. */
export async function returnToReview(books: Books, userId: string, note: string): Promise<void> {
  const { kycStatus, identityHash, bvnLast4, deletionRequestedAt } = await readCustomer(books.db, userId);
  if (kycStatus !== 'verified' || !identityHash || !bvnLast4 || deletionRequestedAt) {
    throw new Refusal('conflict', 'Only a verified customer with an open account can be returned to review.');
  }
  const { idType, sealedBirthDate, selfieId } = (await lastVerifiedCheck(books.db, userId)) ?? {};
  const evidence = { idType, sealedBirthDate, selfieId, identityHash, idLast4: bvnLast4 };
  await books.db
    .insertInto('kycChecks')
    .values({ ...evidence, id: newId(books.now), userId, step: 'in_review', note, createdAt: books.now })
    .execute();
  await updateCustomer(books, userId, { kycStatus: 'pending' });
  queueChanged(books, kycQueue.name);
}

/** For the customer's copy of their data. */
export async function checksOnRecord(db: Db, keys: Keys, userId: string): Promise<object[]> {
  const checks = await db
    .selectFrom('kycChecks')
    .select(['idType', 'idLast4', 'step', 'sealedBirthDate', 'createdAt'])
    .where('userId', '=', userId)
    .orderBy('id')
    .execute();
  return checks.map(({ sealedBirthDate, ...check }) => ({
    ...check,
    birthDate: sealedBirthDate && keys.open(sealedBirthDate),
  }));
}

function lastVerifiedCheck(db: Db, userId: string): Promise<KycCheckRow | undefined> {
  return db
    .selectFrom('kycChecks')
    .selectAll()
    .where((where) => where.and({ userId, step: 'verified' }))
    .orderBy('id', 'desc')
    .executeTakeFirst();
}

export function alreadyDecided(): Refusal {
  return new Refusal('conflict', 'This has already been decided.');
}
