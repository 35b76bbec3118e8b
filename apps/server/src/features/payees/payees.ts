import { Refusal } from '@naira/contract';
import { MOST_SAVED_PAYEES, addressKey, plainText } from '@naira/rules';
import { withSession } from '../../identity/sessions.ts';
import type { Books } from '../../ledger/books.ts';
import type { Context, Feature } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/tables.ts';
import { DONE, type SignedInCustomer, route } from '../../platform/http/route.ts';
import { notFound } from '../../platform/not-found.ts';
import { refuseField } from '../../platform/refuse-field.ts';
import {
  PAYMENT_FIELDS,
  listJustPaid,
  listPayees,
  markedPayees,
  payeeOf,
  recentPayees,
} from './read-payees.ts';
import { payeesSchema } from './schema.ts';

export const payees: Feature = {
  migrations: { '260-payees': payeesSchema },
  react: announcePayments,
  routes: [
    route('GET /v1/payees', async ({ db }, { userId }) => ({ items: await listPayees(db, userId) })),
    route('GET /v1/payees/just-paid', async (context, { userId }) => ({
      items: await listJustPaid(context, userId),
    })),
    route('PUT /v1/payees/:id', (context, request) => {
      const nickname = plainText(request.body.nickname.replace(/\s/g, ' '));
      if (!nickname) refuseField('nickname', 'Enter a nickname.');
      return markPayee(context, request, nickname);
    }),
    route('DELETE /v1/payees/:id', (context, request) => markPayee(context, request, null)),
  ],
  async erase({ db }, userId) {
    await db
      .deleteFrom('payeeMarks')
      .where((where) => where.or({ userId, payeeId: userId }))
      .execute();
  },
  exportData: async ({ db }, userId) => ({
    savedPayees: (await markedPayees(db, userId)).filter(({ nickname }) => nickname !== null),
  }),
};

function announcePayments(books: Books): void {
  for (const { userId, type } of [...books.recorded, ...books.concluded])
    if (type === 'transfer' || type === 'bill') books.changed(userId, ['payees']);
}

function markPayee(
  context: Context,
  { userId, sessionId, params }: SignedInCustomer & { params: { id: string } },
  nickname: string | null,
): Promise<{ done: boolean }> {
  return withSession(context, { userId, sessionId }, async (books) => {
    const { db } = books;
    const payment = await db
      .selectFrom('transactions')
      .select(PAYMENT_FIELDS)
      .where((where) => where.and({ id: params.id, userId }))
      .executeTakeFirstOrThrow(notFound('payee'));
    const payee = payeeOf(payment);
    if (!payee) throw notFound('payee')();

    const key = addressKey(payee);
    const [marked, recent] = [await markedPayees(db, userId), await recentPayees(db, userId)];
    const savedOthers = marked.filter((mark) => mark.nickname !== null && addressKey(mark) !== key);
    if (nickname !== null && savedOthers.length >= MOST_SAVED_PAYEES)
      throw new Refusal('limit_exceeded', `You can save ${MOST_SAVED_PAYEES} payees. Remove one first.`);

    // A removal is kept only while its payee would otherwise show, which bounds the table.
    const spent = marked.filter(
      (mark) => addressKey(mark) === key || (mark.nickname === null && !recent.has(addressKey(mark))),
    );
    await db
      .deleteFrom('payeeMarks')
      .where('userId', '=', userId)
      .where('transactionId', '=', anyOf(spent.map(({ id }) => id)))
      .execute();
    const transactionId = recent.get(key)?.id ?? payment.id;
    await db
      .insertInto('payeeMarks')
      .values({ userId, transactionId, nickname, payeeId: payment.counterpartyId })
      .execute();
    books.changed(userId, ['payees']);
    return DONE;
  });
}
