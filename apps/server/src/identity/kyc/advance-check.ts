import { MINUTE_MS } from '@naira/rules';
import { withBooks } from '../../ledger/locking.ts';
import { notify } from '../../operations/notify.ts';
import type { Context } from '../../platform/context.ts';
import { readFile } from '../../platform/files/file-store.ts';
import { leasedJob } from '../../platform/leased-job.ts';
import type { IdentityVerdict } from '../../providers/identity-provider.ts';
import type { AccountHolder } from '../../providers/payments-provider.ts';
import { readCustomer } from '../customers.ts';
import type { UserRow } from '../schema.ts';
import { CLOSED, moveCheck, rejectCheck } from './checks.ts';
import type { KycCheckRow } from './schema.ts';
import { IdentityTaken, requestAccount, verifyCustomer } from './verify-customer.ts';

export const KYC_RETRY_MS = 5 * MINUTE_MS;

export const retryChecks = leasedJob({
  name: 'retry identity checks',
  idleMs: MINUTE_MS / 4,
  claim: { table: 'kycChecks', column: 'nextAttemptAt', most: 5, leaseMs: KYC_RETRY_MS },
  handle: advanceCheck,
});

/** Takes a check as far as the providers allow. An outage leaves it where it is, already due to be tried again. */
export async function advanceCheck(context: Context, check: KycCheckRow): Promise<void> {
  try {
    const user = await readCustomer(context.db, check.userId);
    const judged = check.step === 'checking' ? await judge(context, user, check) : check;
    if (judged.step === 'approved') await openAccount(context, user, judged);
  } catch (err) {
    context.log.warn(
      { err, checkId: check.id },
      'An identity check could not finish and will be tried again',
    );
  }
}

async function judge(context: Context, user: UserRow, check: KycCheckRow): Promise<KycCheckRow> {
  const verdict = await verdictOn(context, user, check);
  return withBooks(context, [user.id], (books) => {
    if (verdict.status === 'rejected') return rejectCheck(books, check, verdict.reason);
    if (verdict.status === 'verified') return moveCheck(books, check, { step: 'approved' });
    return moveCheck(books, check, { step: 'in_review', note: verdict.reason, nextAttemptAt: null });
  });
}

async function verdictOn(context: Context, user: UserRow, check: KycCheckRow): Promise<IdentityVerdict> {
  const { db, keys, providers } = context;
  const id = idOf(context, check);
  if (!id || !check.selfieId || !check.sealedBirthDate) throw new Error('The check lacks its evidence');
  const verdict = await providers.identity.verify({
    ...id,
    firstName: user.firstName,
    lastName: user.lastName,
    birthDate: keys.open(check.sealedBirthDate),
    selfieJpeg: (await readFile(context, { id: check.selfieId })).bytes,
  });
  if (verdict.status !== 'verified') return verdict;

  // Otherwise sending the same details again would overrule a person's decision.
  const staffRejection = await db
    .selectFrom('kycChecks')
    .select('note')
    .where((where) => where.and({ userId: user.id, step: 'rejected' }))
    .where('decidedBy', 'is not', null)
    .orderBy('id', 'desc')
    .executeTakeFirst();
  if (!staffRejection) return verdict;
  return {
    status: 'needs_review',
    reason: `The provider found a match, but staff rejected an earlier try: ${staffRejection.note}`,
  };
}

async function openAccount(context: Context, user: UserRow, check: KycCheckRow): Promise<void> {
  const id = idOf(context, check);
  const account = id && (await requestAccount(context, user, id));
  await withBooks(context, [user.id], async (books) => {
    const closed = await moveCheck(books, check, { ...CLOSED, step: 'verified' });
    await verifyCustomer(books, user, closed, account);
    notify(books, {
      userId: user.id,
      title: 'You are verified',
      text: 'Your identity is verified, and your Naira Wallet account number is ready to receive money.',
      channels: ['sms'],
    });
  }).catch((error: unknown) => {
    if (!(error instanceof IdentityTaken)) throw error;
    return withBooks(context, [user.id], (books) => rejectCheck(books, check, error.message));
  });
}

/** A customer who was returned to review has an account already, and no number on file. */
function idOf(
  { keys }: Context,
  { idType, sealedIdNumber }: KycCheckRow,
): Pick<AccountHolder, 'idType' | 'idNumber'> | undefined {
  return idType && sealedIdNumber ? { idType, idNumber: keys.open(sealedIdNumber) } : undefined;
}
