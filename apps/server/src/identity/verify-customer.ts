import { withBooks } from '../ledger/locking.ts';
import { attachVirtualAccount, readWallet } from '../ledger/wallets.ts';
import type { Context } from '../platform/context.ts';
import type { AccountHolder } from '../providers/payments-provider.ts';
import { customerChanged } from './customers.ts';
import type { UserRow } from './schema.ts';

/** Marks a customer whose identity has been checked as verified, and gives them their account number. */
export async function verifyCustomer(
  context: Context,
  user: UserRow,
  { idType, idNumber }: Pick<AccountHolder, 'idType' | 'idNumber'>,
): Promise<void> {
  const { id: userId, firstName, lastName, email, phone } = user;
  const { accountNumber } = await readWallet(context.db, userId, context.clock.now());
  const holder = { userId, firstName, lastName, email, phone, idType, idNumber };
  const account = accountNumber ? undefined : await context.providers.payments.createVirtualAccount(holder);

  await withBooks(context, [userId], async (books) => {
    if (account) await attachVirtualAccount(books.db, userId, account);
    await books.db
      .updateTable('users')
      .set({
        kycStatus: 'verified',
        kycNote: null,
        kycSubmittedAt: user.kycSubmittedAt ?? books.now,
        bvnLast4: idNumber.slice(-4),
        identityHash: context.keys.digest(`identity:${idNumber}`),
      })
      .where('id', '=', userId)
      .execute();
    for (const feature of context.features) await feature.onVerified?.(books, userId);
    customerChanged(books, userId);
    books.changed(userId, ['wallet']);
  });
}
