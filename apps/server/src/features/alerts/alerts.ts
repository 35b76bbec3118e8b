import { type Kobo, formatNaira, totalCharges } from '@naira/rules';
import { shownReference } from '../../ledger/present-transaction.ts';
import type { TransactionRow } from '../../ledger/schema.ts';
import { notify } from '../../operations/notify.ts';
import type { Feature } from '../../platform/context.ts';

/** Every move of money tells its owner, by SMS and with an emailed receipt. */
export const alerts: Feature = {
  react(books) {
    for (const transaction of books.concluded) {
      const { id, userId } = transaction;
      notify(books, {
        userId,
        mentionedId: transaction.counterpartyId,
        link: `/transactions/${id}`,
        receiptCode: transaction.verificationCode,
        channels: ['sms', 'email'],
        ...describe(transaction, books.wallet(userId).balanceKobo),
      });
    }
  },
};

function describe(transaction: TransactionRow, balanceKobo: Kobo): { title: string; text: string } {
  const amount = formatNaira(transaction.amountKobo);
  const chargesKobo = totalCharges(transaction.charges);
  const party = transaction.counterparty.name;
  const closing = `Balance ${formatNaira(balanceKobo)}. Ref ${shownReference(transaction)}`;

  if (transaction.status !== 'successful') {
    const returned =
      chargesKobo > 0 ? 'It is back in your wallet, with the fee' : 'It is back in your wallet';
    return {
      title: `${amount} returned`,
      text: `Refund: ${amount} to ${party} did not go through. ${returned}. ${closing}`,
    };
  }
  const charges = chargesKobo > 0 ? ` Charges ${formatNaira(chargesKobo)}.` : '';
  return transaction.direction === 'in'
    ? { title: `${amount} received`, text: `Credit: ${amount} from ${party}.${charges} ${closing}` }
    : { title: `${amount} paid`, text: `Debit: ${amount} to ${party}.${charges} ${closing}` };
}
