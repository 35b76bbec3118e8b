import { type Day, formatNaira } from '@naira/rules';
import { bookedAmong } from '../../checkout/deposits/confirm-deposit.ts';
import { checkOnPrompt } from '../../checkout/prompted-check.ts';
import { type NewCase, openCase, reopenIfDismissed } from '../../operations/cases.ts';
import type { Context } from '../../platform/context.ts';
import { transact } from '../../platform/work.ts';
import { inMicroNaira } from '../../providers/micro-naira.ts';
import type { Movement, ProviderAccount, ProviderRecord } from '../../providers/provider-account.ts';
import { type OurMovement, ourMovements } from './our-movements.ts';
import type { Tally } from './schema.ts';

const CALLS_AT_ONCE = 6;
const MOST_FAILURES = 20;

/** Compares both ways, and opens a case for each difference. Comparing again opens none twice. */
export async function compareDay(context: Context, account: ProviderAccount, day: Day): Promise<Tally> {
  const tally = { matched: 0, pending: 0, differences: 0, feesMicroNaira: 0, commissionsMicroNaira: 0 };
  const listed = new Map<string, ProviderRecord>();
  for await (const record of account.listRecords?.(day) ?? []) listed.set(record.providerReference, record);

  async function compare(ours: OurMovement): Promise<void> {
    const { movement, transaction } = ours;
    let record = listed.get(movement.providerReference);
    listed.delete(movement.providerReference);
    if (transaction?.status === 'pending') return void tally.pending++;

    // The list may be older than our row, or hold it under the next day.
    if (!record || differenceBetween(ours, record)) record = await account.findRecord(movement);
    const difference = differenceBetween(ours, record);
    if (difference) await report(context, ours, record, `${account.name} ${difference}`);
    else if (record?.status === 'successful') addMargin(tally, movement, record);
    tally[difference ? 'differences' : 'matched']++;
  }

  // One record that cannot be read fails the run, but hides no difference in the others.
  const failures: unknown[] = [];
  const movements = ourMovements(context.db, day);
  async function work(): Promise<void> {
    for await (const ours of movements) {
      if (account.carries(ours.movement)) await compare(ours).catch((error: unknown) => failures.push(error));
      if (failures.length >= MOST_FAILURES) throw failures[0];
    }
  }
  await Promise.all(Array.from({ length: CALLS_AT_ONCE }, work));

  const booked = await bookedAmong(context.db, [...listed.keys()]);
  for (const { providerReference: subject, status, amountKobo } of listed.values()) {
    if (status !== 'successful' || booked.has(subject)) continue;
    const amount = amountKobo === undefined ? 'money' : formatNaira(amountKobo);
    await raise(context, {
      subject,
      summary: `${account.name} moved ${amount} under ${subject}, which is not in our books.`,
    });
    tally.differences++;
  }
  if (failures.length > 0) throw failures[0];
  return tally;
}

/** Completes a sentence that starts with the provider's name. */
function differenceBetween(
  { movement, transaction }: OurMovement,
  record: ProviderRecord | undefined,
): string | undefined {
  const status = transaction?.status ?? 'successful';
  const what = `the ${movement.kind} ${movement.providerReference} of ${formatNaira(movement.amountKobo)}`;
  if (!record)
    return status === 'successful' ? `has no record of ${what}, which we have as successful.` : undefined;
  if (record.status !== (status === 'reversed' ? 'failed' : status))
    return `has ${what} as ${record.status}, where we had it as ${status}.`;
  const theirKobo = record.amountKobo ?? movement.amountKobo;
  return status === 'successful' && theirKobo !== movement.amountKobo
    ? `has ${what} as ${formatNaira(theirKobo)}.`
    : undefined;
}

async function report(
  context: Context,
  { movement, transaction }: OurMovement,
  record: ProviderRecord | undefined,
  summary: string,
): Promise<void> {
  const about = {
    subject: movement.providerReference,
    userId: transaction?.userId,
    transactionId: transaction?.id,
  };
  if (transaction?.direction !== 'out') return raise(context, { ...about, summary });

  // This kind of case is the one with which staff can take a refund back.
  const isLateSuccess = record?.status === 'successful' && transaction.status !== 'successful';
  await raise(
    context,
    isLateSuccess
      ? { ...about, summary, kind: 'late_success', subject: transaction.id }
      : { ...about, summary },
  );
  // A confirmed return is the customer's money, and does not wait for staff.
  if (record?.status === 'failed') await checkOnPrompt(context, transaction);
}

function raise(context: Context, details: Omit<NewCase, 'kind'> & Partial<NewCase>): Promise<void> {
  const item: NewCase = { kind: 'reconciliation', ...details };
  return transact(context, async (work) => {
    await openCase(work, item);
    // It was closed as never paid, and the provider's own records say that it was.
    if (item.kind === 'late_success') await reopenIfDismissed(work, item);
  });
}

/** Our books moved the face amount. Whatever more or less the provider moved is its fee or our commission. */
function addMargin(
  tally: Tally,
  { kind, amountKobo }: Movement,
  { settledMicroNaira }: ProviderRecord,
): void {
  if (settledMicroNaira === undefined) return;
  const excess = Number(settledMicroNaira - inMicroNaira(amountKobo));
  const gain = kind === 'deposit' ? excess : -excess;
  tally[gain > 0 ? 'commissionsMicroNaira' : 'feesMicroNaira'] += Math.abs(gain);
}
