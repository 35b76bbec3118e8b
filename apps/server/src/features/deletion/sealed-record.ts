import { HOUR_MS, inLagos } from '@naira/rules';
import { ERASED } from '../../identity/customer-hooks.ts';
import type { UserRow } from '../../identity/schema.ts';
import type { Books } from '../../ledger/books.ts';
import { readWallet } from '../../ledger/wallets.ts';
import type { Context } from '../../platform/context.ts';
import { toJson } from '../../platform/database/tables.ts';
import type { Job } from '../../platform/due-work.ts';
import { notFound } from '../../platform/not-found.ts';
import { type Work, transact } from '../../platform/work.ts';
import type { DeletionRow } from './schema.ts';

const SEALED_YEARS = 5;
const IDENTITY_PURPOSES = ['selfie', 'id_photo', 'signature'];

/** Keeps the customer's identity where only `openRecord` can read it. */
export async function sealRecord(books: Books, { id, userId }: DeletionRow, user: UserRow): Promise<void> {
  const { db, now, context } = books;
  const { firstName, lastName, phone, email, bvnLast4, kycStatus, createdAt } = user;
  const { accountNumber, accountName, bankName } = await readWallet(db, userId, now);
  const record = {
    userId,
    firstName,
    lastName,
    phone,
    email,
    bvnLast4,
    kycStatus,
    accountNumber,
    accountName,
    bankName,
    createdAt,
  };
  await db
    .updateTable('deletions')
    .set({
      status: 'completed',
      decidedAt: now,
      sealedRecord: context.keys.seal(
        JSON.stringify({
          ...record,
          identityChecks: await takeIdentityChecks(books, userId),
          transactions: await takeTransactionDetails(books, userId),
        }),
      ),
      sealedUntil: inLagos(now).plus({ years: SEALED_YEARS }).toJSDate(),
    })
    .where('id', '=', id)
    .execute();
  await db
    .updateTable('files')
    .set({ isWithheld: true })
    .where('userId', '=', userId)
    .where('purpose', 'in', IDENTITY_PURPOSES)
    .execute();
}

async function takeIdentityChecks({ db, context }: Books, userId: string): Promise<object[]> {
  const checks = await db
    .deleteFrom('kycChecks')
    .where('userId', '=', userId)
    .returning(['step', 'idType', 'idLast4', 'sealedBirthDate', 'decidedBy', 'createdAt'])
    .execute();
  return checks.map(({ sealedBirthDate, ...check }) => ({
    ...check,
    birthDate: sealedBirthDate && context.keys.open(sealedBirthDate),
  }));
}

/** The amounts stay in the ledger, so that the books still balance; whom they went to and why does not. */
async function takeTransactionDetails({ db }: Books, userId: string): Promise<object[]> {
  const details = await db
    .selectFrom('transactions')
    .select(['id', 'createdAt', 'amountKobo', 'counterparty', 'customerId', 'narration'])
    .where('userId', '=', userId)
    .orderBy('id')
    .execute();
  await db
    .updateTable('transactions')
    .set({ counterparty: toJson({ name: ERASED }), customerId: null, narration: '', sealedDelivery: null })
    .where('userId', '=', userId)
    .execute();
  return details;
}

export async function openRecord({ db, context: { keys } }: Work, deletion: DeletionRow): Promise<object> {
  if (!deletion.sealedRecord) throw notFound('sealed record')();
  const files = await db.selectFrom('files').selectAll().where('userId', '=', deletion.userId).execute();
  return {
    ...(JSON.parse(keys.open(deletion.sealedRecord)) as object),
    files: files.map(({ purpose, contentType, createdAt, sealedBytes }) => ({
      purpose,
      contentType,
      createdAt,
      base64: keys.openBytes(Buffer.from(sealedBytes)).toString('base64'),
    })),
  };
}

export const destroySealedRecords: Job<Context> = {
  name: 'destroy sealed records',
  idleMs: HOUR_MS,
  run: (context) =>
    transact(context, async (work) => {
      const due = await work.db
        .selectFrom('deletions')
        .select(['id', 'userId'])
        .where('sealedUntil', '<=', work.now)
        .limit(20)
        .forUpdate()
        .skipLocked()
        .execute();
      for (const deletion of due) await destroyRecord(work, deletion);
      return due.length;
    }),
};

async function destroyRecord(
  { db }: Work,
  { id, userId }: Pick<DeletionRow, 'id' | 'userId'>,
): Promise<void> {
  await db
    .updateTable('deletions')
    .set({ sealedRecord: null, sealedUntil: null })
    .where('id', '=', id)
    .execute();
  await db.updateTable('users').set({ identityHash: null }).where('id', '=', userId).execute();
  await db.deleteFrom('files').where('userId', '=', userId).execute();
}
