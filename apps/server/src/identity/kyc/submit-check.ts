import { type BodyOf, Refusal, type User } from '@naira/contract';
import { DAY_MS, fullName, lagosDay, later, objectToAge } from '@naira/rules';
import type { Books } from '../../ledger/books.ts';
import { withBooks } from '../../ledger/locking.ts';
import { spendAttempt } from '../../platform/attempts.ts';
import type { Context } from '../../platform/context.ts';
import { requireFile } from '../../platform/files/file-store.ts';
import { newId } from '../../platform/ids.ts';
import { presentUser, readCustomer, updateCustomer } from '../customers.ts';
import { readTyped } from '../read-typed.ts';
import type { UserRow } from '../schema.ts';
import { KYC_RETRY_MS, advanceCheck } from './advance-check.ts';
import { rehashIdentity } from './rehash-identity.ts';
import type { KycCheckRow } from './schema.ts';
import { IdentityTaken, identityHashes, identityOf, isIdentityTaken } from './verify-customer.ts';

const CHECKS = { what: 'identity checks', most: 5, windowMs: DAY_MS };

type Submission = BodyOf<'POST /v1/kyc'>;

export async function submitCheck(context: Context, userId: string, submission: Submission): Promise<User> {
  const { db, keys, clock } = context;
  const idNumber = readTyped('idNumber', submission.idNumber);
  const tooYoung = objectToAge(submission.birthDate, lagosDay(clock.now()));
  if (tooYoung) throw new Refusal('not_eligible', tooYoung, { field: 'birthDate' });
  await requireFile(db, { id: submission.selfieId, userId, purpose: 'selfie' });
  await spendAttempt(context, CHECKS, userId);

  const check = await withBooks(context, [userId], async (books) => {
    const user = await readCustomer(books.db, userId);
    if (user.kycStatus === 'verified') throw new Refusal('conflict', 'You are already verified.');
    const hashes = identityHashes(keys, idNumber);
    const { identityHash } = identityOf(keys, idNumber);
    await rehashIdentity(books.db, identityHash, hashes);
    if (await isIdentityTaken(books.db, hashes)) throw new IdentityTaken();
    for (const feature of context.features) await feature.onIdentityGiven?.(books, identityHash, hashes);
    const names = correctedNames(user, submission);
    await updateCustomer(books, userId, {
      ...names,
      kycStatus: 'pending',
      kycNote: null,
      kycSubmittedAt: books.now,
    });
    return openCheck(books, userId, { ...submission, idNumber });
  });
  await advanceCheck(context, check);
  return presentUser(await readCustomer(db, userId), clock.now());
}

function correctedNames(user: UserRow, submission: Submission): Pick<UserRow, 'firstName' | 'lastName'> {
  const names = {
    firstName: readTyped('name', submission.firstName ?? user.firstName, 'firstName'),
    lastName: readTyped('name', submission.lastName ?? user.lastName, 'lastName'),
  };
  if (user.identityHash && fullName(names) !== fullName(user)) {
    throw new Refusal(
      'conflict',
      'Your account number was opened in your present name, so it cannot change.',
      { field: 'firstName' },
    );
  }
  return names;
}

function openCheck(
  books: Books,
  userId: string,
  { idType, idNumber, birthDate, selfieId }: Submission,
): Promise<KycCheckRow> {
  const { keys } = books.context;
  return books.db
    .insertInto('kycChecks')
    .values({
      ...identityOf(keys, idNumber),
      id: newId(books.now),
      userId,
      step: 'checking',
      idType,
      selfieId,
      sealedIdNumber: keys.seal(idNumber),
      sealedBirthDate: keys.seal(birthDate),
      nextAttemptAt: later(books.now, KYC_RETRY_MS),
      createdAt: books.now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(
      () => new Refusal('conflict', 'We are still checking your details, and will tell you the result.'),
    );
}
