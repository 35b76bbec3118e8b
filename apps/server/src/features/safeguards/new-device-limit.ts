import { Refusal, type TransactionStatus, type TransactionType } from '@naira/contract';
import {
  HOUR_MS,
  ZERO_KOBO,
  addKobo,
  formatMoment,
  formatNairaShort,
  later,
  remainingKobo,
} from '@naira/rules';
import type { Payer, PaymentDraft } from '../../checkout/payment.ts';
import { readCustomer } from '../../identity/customers.ts';
import type { Books } from '../../ledger/books.ts';
import { firstIdAt } from '../../platform/ids.ts';

/** Money that leaves the customer. Saving it or repaying a loan gains a thief nothing. */
const COUNTED_TYPES: TransactionType[] = ['transfer', 'bill', 'cac_fee'];
const COUNTED_STATUSES: TransactionStatus[] = ['pending', 'successful'];

/** It goes by the customer and not by the sign-in, so that a schedule made on the new device is held to it too. */
export async function limitNewDevice(
  books: Books,
  { id: userId }: Payer,
  { transaction }: PaymentDraft,
): Promise<void> {
  const { on, limitKobo, hours } = books.context.config.current().levies.newDeviceLimit;
  if (!on || !COUNTED_TYPES.includes(transaction.type)) return;

  const { newDeviceAt } = await readCustomer(books.db, userId);
  if (!newDeviceAt) return;
  const endsAt = later(newDeviceAt, hours * HOUR_MS);
  if (endsAt <= books.now) return;

  const stored = await books.db
    .selectFrom('transactions')
    .select('amountKobo')
    .where('userId', '=', userId)
    .where('id', '>=', firstIdAt(newDeviceAt))
    .where('type', 'in', COUNTED_TYPES)
    .where('status', 'in', COUNTED_STATUSES)
    .execute();
  const inThisBatch = books.recorded.filter(
    (row) => row.userId === userId && COUNTED_TYPES.includes(row.type),
  );
  const spentKobo = [...stored, ...inThisBatch].reduce((sum, row) => addKobo(sum, row.amountKobo), ZERO_KOBO);
  const leftKobo = remainingKobo(limitKobo, spentKobo);
  if (transaction.amountKobo <= leftKobo) return;

  throw new Refusal(
    'limit_exceeded',
    `A new device can pay ${formatNairaShort(limitKobo)} in all until ${formatMoment(endsAt)}. You have ${formatNairaShort(leftKobo)} left.`,
    { field: 'amountKobo' },
  );
}
