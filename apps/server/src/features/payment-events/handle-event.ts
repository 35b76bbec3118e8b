import type { PaymentEvent } from '@naira/contract';
import { type Kobo, formatNaira, koboFromDecimal } from '@naira/rules';
import { confirmDeposit, shortened } from '../../checkout/deposits/confirm-deposit.ts';
import { receiveDeposit } from '../../checkout/deposits/receive-deposit.ts';
import { checkOnPrompt } from '../../checkout/prompted-check.ts';
import { checkWithProvider } from '../../checkout/requery.ts';
import { resolvePayment } from '../../checkout/resolve.ts';
import type { TransactionRow } from '../../ledger/schema.ts';
import { openCase } from '../../operations/cases.ts';
import { createBatcher } from '../../platform/batcher.ts';
import { type Context, oncePerContext } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/tables.ts';
import { refuseField } from '../../platform/refuse-field.ts';
import { transact } from '../../platform/work.ts';
import type { Outcome } from '../../providers/payments-provider.ts';

type EventData = PaymentEvent['data'];

const paymentFinder = oncePerContext(({ db }) =>
  createBatcher({
    maxSize: 100,

    async run(references: string[]) {
      const rows = await db
        .selectFrom('transactions')
        .selectAll()
        .where('providerReference', '=', anyOf(references))
        .execute();
      return references.map((reference) => rows.find((row) => row.providerReference === reference));
    },
  }),
);

/** An event under one of our references is that payment's result. Any other is a deposit. */
export async function handlePaymentEvent(context: Context, data: EventData): Promise<void> {
  const amountKobo = koboFromDecimal(data.amount);
  if (!amountKobo) {
    const message = 'data.amount must be naira above zero, with at most two decimals.';
    refuseField('data.amount', message);
  }

  const known = await paymentFinder(context).submit(data.reference);
  // With real money an event is only a prompt to ask the provider, whoever signed it.
  if (context.settings.mode === 'live')
    return known?.direction === 'out'
      ? checkOnPrompt(context, known)
      : confirmDeposit(context, data.reference);

  const mismatch = findMismatch(data, amountKobo, known);
  if (mismatch) {
    const summary = `An event for ${data.reference} ${mismatch}. Nothing was moved.`;
    const about = { subject: data.reference, userId: known?.userId, transactionId: known?.id };
    return transact(context, (work) => openCase(work, { ...about, kind: 'mismatched_event', summary }));
  }

  if (known?.direction === 'out') return takeResult(context, known, data.status);
  if (known || data.status === 'FAILED') return;
  await receiveDeposit(context, {
    providerReference: data.reference,
    amountKobo,
    accountNumber: data.account_number?.trim() ?? '',
    senderName: shortened(data.sender_name) || 'Bank transfer',
    senderBank: shortened(data.sender_bank) || null,
    narration: shortened(data.narration),
  });
}

function findMismatch(
  data: EventData,
  amountKobo: Kobo,
  known: TransactionRow | undefined,
): string | undefined {
  if (data.currency !== 'NGN') return `is in ${data.currency}, not NGN`;
  if (known && known.amountKobo !== amountKobo) {
    return `says ${formatNaira(amountKobo)}, where we have ${formatNaira(known.amountKobo)}`;
  }
  if (known?.direction === 'in' && data.status === 'FAILED')
    return 'says that a deposit which we credited has failed';
  if (!known && data.status === 'SUCCESSFUL' && !data.account_number)
    return 'matches no payment and names no account';
  return undefined;
}

async function takeResult(
  context: Context,
  payment: TransactionRow,
  status: EventData['status'],
): Promise<void> {
  const outcome: Outcome =
    status === 'SUCCESSFUL'
      ? { status: 'successful' }
      : { status: 'failed', message: 'The provider could not complete this payment.' };
  const resolved = await resolvePayment(context, {
    id: payment.id,
    userId: payment.userId,
    source: 'webhook',
    outcome,
  });
  // The event carries no token, and a provider that has just finished will have one.
  if (resolved.status === 'pending' && resolved.deliverable) await checkWithProvider(context, resolved);
}
