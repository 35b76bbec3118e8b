import { type Kobo, formatNaira } from '@naira/rules';
import { LRUCache } from 'lru-cache';
import type { Books } from '../../ledger/books.ts';
import { batchedOnBooks } from '../../ledger/locking.ts';
import { creditWallet } from '../../ledger/movements.ts';
import type { TransactionRow } from '../../ledger/schema.ts';
import { openCase } from '../../operations/cases.ts';
import { type Context, oncePerContext } from '../../platform/context.ts';
import type { Work } from '../../platform/work.ts';
import { type Deposit, holdInSuspense } from './suspense.ts';

interface AddressedDeposit {
  deposit: Deposit;
  userId: string | undefined;
}

/** An account number never changes hands, so its owner can be remembered. */
const accountOwners = oncePerContext(() => new LRUCache<string, string>({ max: 50_000 }));

/** Credits a deposit once for its reference. Answers nothing for a repeat, or for money that went to suspense. */
export async function receiveDeposit(
  context: Context,
  deposit: Deposit,
): Promise<TransactionRow | undefined> {
  return bookDeposit(context, { deposit, userId: await ownerOf(context, deposit.accountNumber) });
}

/** For a wallet that is known and locked. */
export function creditDeposit(
  books: Books,
  userId: string,
  deposit: Omit<Deposit, 'accountNumber'>,
): TransactionRow {
  return creditWallet(books, 'provider_float', {
    userId,
    type: 'credit',
    category: 'bank',
    amountKobo: deposit.amountKobo,
    providerReference: deposit.providerReference,
    counterparty: { name: deposit.senderName, bankName: deposit.senderBank ?? undefined },
    narration: deposit.narration,
  });
}

async function ownerOf(context: Context, accountNumber: string): Promise<string | undefined> {
  const owners = accountOwners(context);
  if (!owners.has(accountNumber)) {
    const wallet = await context.db
      .selectFrom('wallets')
      .select('userId')
      .where('accountNumber', '=', accountNumber)
      .executeTakeFirst();
    owners.set(accountNumber, wallet?.userId);
  }
  return owners.get(accountNumber);
}

const bookDeposit = batchedOnBooks<
  AddressedDeposit,
  TransactionRow | undefined,
  [Map<string, Kobo>, Set<string>]
>({
  walletsOf: ({ userId }) => (userId ? [userId] : []),
  load: (work, deposits) => Promise.all([amountsAlreadyBooked(work, deposits), openAccounts(work, deposits)]),
  async handle(books, deposits, [booked, open]) {
    const results: (TransactionRow | undefined)[] = [];
    for (const { deposit, userId } of deposits) {
      const bookedKobo = booked.get(deposit.providerReference);
      let credit: TransactionRow | undefined;
      if (bookedKobo !== undefined) await checkRepeat(books, deposit, bookedKobo);
      else if (userId && open.has(userId)) credit = creditDeposit(books, userId, deposit);
      else await holdInSuspense(books, deposit);
      booked.set(deposit.providerReference, bookedKobo ?? deposit.amountKobo);
      results.push(credit);
    }
    return results;
  },
});

async function amountsAlreadyBooked(
  { read }: Work,
  deposits: AddressedDeposit[],
): Promise<Map<string, Kobo>> {
  const rows = await read<Pick<Deposit, 'providerReference' | 'amountKobo'>>(
    `select provider_reference, amount_kobo from transactions where provider_reference = any($1)
     union all select provider_reference, amount_kobo from suspense_deposits where provider_reference = any($1)`,
    [deposits.map(({ deposit }) => deposit.providerReference)],
  );
  return new Map(rows.map((row) => [row.providerReference, row.amountKobo]));
}

async function openAccounts({ read }: Work, deposits: AddressedDeposit[]): Promise<Set<string>> {
  const users = await read<{ id: string }>(
    'select id from users where id = any($1) and deletion_requested_at is null',
    [deposits.flatMap(({ userId }) => userId ?? [])],
  );
  return new Set(users.map((user) => user.id));
}

async function checkRepeat(
  books: Books,
  { providerReference, amountKobo }: Deposit,
  bookedKobo: Kobo,
): Promise<void> {
  if (amountKobo === bookedKobo) return;
  const summary = `A deposit of ${formatNaira(amountKobo)} came under ${providerReference}, which is booked as ${formatNaira(bookedKobo)}. Nothing was moved.`;
  await openCase(books, { kind: 'mismatched_event', subject: providerReference, summary });
}
