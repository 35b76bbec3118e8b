import { DAY_MS, MOST_TERMINALS, plainText } from '@naira/rules';
import { sql } from 'kysely';
import { withBooks } from '../../ledger/locking.ts';
import { spendAttempt } from '../../platform/attempts.ts';
import { DONE, type Route, route } from '../../platform/http/route.ts';
import { notFound } from '../../platform/not-found.ts';
import { endLink, saveLink } from './links.ts';
import { makeSandboxSale } from './live-sales.ts';
import { requestLink } from './request-link.ts';
import { listDays, listSales } from './takings.ts';
import { presentTerminal, presentTerminals, readTerminal } from './terminal-rows.ts';

const LINK_REQUESTS = { what: 'requests to link a terminal', most: 2 * MOST_TERMINALS, windowMs: DAY_MS };

export const customerRoutes: Route[] = [
  route('POST /v1/pos/terminals', async (context, { userId, body }) => {
    await spendAttempt(context, LINK_REQUESTS, userId);
    return presentTerminal(
      context,
      await withBooks(context, [userId], (books) => requestLink(books, userId, body)),
    );
  }),
  route('GET /v1/pos/terminals', async (context, { userId }) => {
    const links = await context.db
      .selectFrom('posTerminals')
      .selectAll()
      .where('userId', '=', userId)
      .orderBy(sql`status = 'unlinked'`)
      .orderBy('id', 'desc')
      .limit(2 * MOST_TERMINALS)
      .execute();
    return { items: await presentTerminals(context, links) };
  }),
  route('GET /v1/pos/terminals/:id', async (context, { userId, params }) =>
    presentTerminal(context, await readTerminal(context.db, { ...params, userId })),
  ),
  route('PATCH /v1/pos/terminals/:id', async (context, { userId, params, body }) => {
    const link = await readTerminal(context.db, { ...params, userId });
    const label = plainText(body.label) || link.label;
    return presentTerminal(
      context,
      await withBooks(context, [userId], (books) => saveLink(books, link, { label })),
    );
  }),
  route('POST /v1/pos/terminals/:id/unlink', async (context, { userId, params }) => {
    const { id } = await readTerminal(context.db, { ...params, userId });
    return presentTerminal(context, await withBooks(context, [userId], (books) => endLink(books, id)));
  }),
  route('GET /v1/pos/terminals/:id/days', async ({ db }, { userId, params, query }) =>
    listDays(db, await readTerminal(db, { ...params, userId }), query),
  ),
  route('GET /v1/pos/terminals/:id/sales', async ({ db }, { userId, params, query }) =>
    listSales(db, await readTerminal(db, { ...params, userId }), query),
  ),
  route('GET /v1/pos/settlements/:id', async (context, { userId, params }) => {
    const { date, ...link } = await context.db
      .selectFrom('posSettlements as settlement')
      .innerJoin('posTerminals as link', 'link.terminalId', 'settlement.terminalId')
      .selectAll('link')
      .select('date')
      .where((where) => where.and({ 'settlement.id': params.id, 'settlement.userId': userId }))
      .where(sql<boolean>`date between first_day and last_day`)
      .executeTakeFirstOrThrow(notFound('settlement'));
    return { terminal: await presentTerminal(context, link), day: date };
  }),
  route('POST /sandbox/me/pos/terminals/:id/sales', async (context, { userId, params, body }) => {
    await makeSandboxSale(context, await readTerminal(context.db, { ...params, userId }), body.amountKobo);
    return DONE;
  }),
];
