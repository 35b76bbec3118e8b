import type { MaskedParty, PublicReceipt } from '@naira/contract';
import { MINUTE_MS, WALLET_BANK, ZERO_KOBO, fullName, parseTypedCode } from '@naira/rules';
import type { TransactionRow } from '../../ledger/schema.ts';
import { spendAddressAttempt } from '../../platform/attempts.ts';
import type { Context } from '../../platform/context.ts';

/** Right and wrong codes count alike, or a refusal would still tell a guesser which was which. */
const CHECKS = { what: 'receipt checks from your network', most: 300, windowMs: 5 * MINUTE_MS };

const named = (name: string): MaskedParty => ({ name, bankName: null, numberEnding: null });
const FORMER_CUSTOMER = named('A former customer');

export async function findReceipt(
  context: Context,
  typedCode: string,
  address: string,
): Promise<PublicReceipt | undefined> {
  await spendAddressAttempt(context, CHECKS, address);
  const row = await context.db
    .selectFrom('transactions')
    .innerJoin('users as owner', 'owner.id', 'transactions.userId')
    .innerJoin('wallets', 'wallets.userId', 'transactions.userId')
    .leftJoin('users as other', 'other.id', 'transactions.counterpartyId')
    .select(['verificationCode', 'type', 'status', 'direction', 'amountKobo', 'refundedKobo'])
    .select(['transactions.createdAt', 'counterparty', 'customerId', 'accountNumber', 'bankName'])
    .select(['owner.firstName', 'owner.lastName', 'owner.deletedAt', 'other.deletedAt as otherDeletedAt'])
    .where('verificationCode', '=', parseTypedCode(typedCode))
    .executeTakeFirst();
  if (!row) return undefined;

  const owner = row.deletedAt ? FORMER_CUSTOMER : masked({ ...row, name: fullName(row) });
  const other = row.deletedAt ? named('Withheld') : row.otherDeletedAt ? FORMER_CUSTOMER : otherSide(row);
  const [from, to] = row.direction === 'out' ? [owner, other] : [other, owner];
  const { verificationCode, type, status, amountKobo } = row;
  return {
    verificationCode,
    type,
    status,
    amountKobo,
    refundedKobo: row.refundedKobo ?? ZERO_KOBO,
    from,
    to,
    createdAt: row.createdAt.toISOString(),
  };
}

function otherSide({
  type,
  counterparty,
  customerId,
}: Pick<TransactionRow, 'type' | 'counterparty' | 'customerId'>): MaskedParty {
  if (type === 'transfer' || type === 'credit') return masked(counterparty);
  if (type === 'bill') return { ...named(counterparty.name), numberEnding: endingOf(customerId) };
  // Never the stored name: a customer could call a savings plan after the shop that they mean to cheat.
  return named(type === 'vault_in' || type === 'vault_out' ? 'Their own savings' : WALLET_BANK.name);
}

function masked(party: {
  name: string;
  bankName?: string | null;
  accountNumber?: string | null;
}): MaskedParty {
  return {
    name: maskName(party.name),
    bankName: party.bankName ?? null,
    numberEnding: endingOf(party.accountNumber),
  };
}

/** `Ibrahim Musa Eze` becomes `Ib••• Mu••• E•••`. A letter keeps its tone marks. */
function maskName(name: string): string {
  const words = name.split(/\s+/).flatMap((word) => {
    const letters = word.match(/[\p{L}\p{N}]\p{M}*/gu);
    return letters ? `${letters.slice(0, letters.length > 3 ? 2 : 1).join('')}•••` : [];
  });
  return words.join(' ') || '•••';
}

/** At most half of a short number, such as a betting ID. */
function endingOf(number: string | null | undefined): string | null {
  return number?.slice(number.length - Math.min(4, number.length >> 1)) || null;
}
