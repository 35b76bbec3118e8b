import { Refusal } from '@naira/contract';
import type { Day } from '@naira/rules';
import { openCase } from '../../operations/cases.ts';
import type { Context } from '../../platform/context.ts';
import { type Db, anyOf } from '../../platform/database/tables.ts';
import { transact } from '../../platform/work.ts';
import { receiveDeposit } from './receive-deposit.ts';

const LONGEST_TEXT = 100;

/** Books a deposit from the provider's own record of it, and nothing if it has none. */
export async function confirmDeposit(context: Context, reference: string): Promise<void> {
  const deposit = await context.providers.deposits?.confirm(reference).catch((err: unknown) => {
    context.log.warn({ err, reference }, 'A deposit could not be confirmed');
    throw new Refusal('provider_unavailable', 'The provider did not confirm this. Send it again later.');
  });
  if (!deposit) return;

  const { providerReference, amountKobo, userId } = deposit;
  if (!amountKobo) {
    const summary = `The deposit ${providerReference} is not a plain amount of naira. Nothing was moved.`;
    return transact(context, (work) =>
      openCase(work, { kind: 'mismatched_event', subject: providerReference, summary }),
    );
  }
  const wallet = userId
    ? await context.db
        .selectFrom('wallets')
        .select('accountNumber')
        .where('userId', '=', userId)
        .executeTakeFirst()
    : undefined;
  await receiveDeposit(context, {
    providerReference,
    amountKobo,
    accountNumber: wallet?.accountNumber ?? `“${shortened(deposit.accountLabel)}”`,
    senderName: shortened(deposit.senderName) || 'Bank transfer',
    senderBank: shortened(deposit.senderBank) || null,
    narration: shortened(deposit.narration),
  });
}

/** Books the deposits whose webhooks never came. One that fails holds up no other, and the sweep then throws. */
export async function sweepDeposits(context: Context, from: Day, to: Day): Promise<void> {
  let unbooked = 0;
  for await (const references of context.providers.deposits?.list(from, to) ?? []) {
    const booked = await bookedAmong(context.db, references);
    for (const reference of references.filter((listed) => !booked.has(listed)))
      await confirmDeposit(context, reference).catch(() => unbooked++);
  }
  if (unbooked > 0) throw new Error(`${unbooked} of the provider's deposits could not be booked`);
}

/** Those of the provider's references that our books hold. */
export async function bookedAmong(db: Db, references: string[]): Promise<Set<string | null>> {
  const wanted = anyOf(references);
  const rows = await db
    .selectFrom('transactions')
    .select('providerReference')
    .where('providerReference', '=', wanted)
    .unionAll(
      db.selectFrom('suspenseDeposits').select('providerReference').where('providerReference', '=', wanted),
    )
    .execute();
  return new Set(rows.map((row) => row.providerReference));
}

/** A bank's long narration is no reason to turn its money away. */
export function shortened(text: string | null | undefined): string {
  return Array.from(text?.trim() ?? '')
    .slice(0, LONGEST_TEXT)
    .join('');
}
