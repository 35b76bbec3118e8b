import { Readable } from 'node:stream';
import { HOUR_MS, lagosDay } from '@naira/rules';
import { withPin } from '../../identity/pin.ts';
import { presentWithoutSecrets } from '../../ledger/present-transaction.ts';
import { readWallet } from '../../ledger/wallets.ts';
import { spendAttempt } from '../../platform/attempts.ts';
import type { Context, Feature } from '../../platform/context.ts';
import { everyItem } from '../../platform/database/paging.ts';
import { route } from '../../platform/http/route.ts';
import { jsonText } from './json-text.ts';

const COPIES = { what: 'copies of your data', most: 10, windowMs: HOUR_MS };

export const dataCopy: Feature = {
  routes: [
    route('POST /v1/data-copy', async (context, { userId, sessionId, body }) => {
      const madeAt = await withPin(context, { userId, sessionId, pin: body.pin }, (books) => books.now);
      await spendAttempt(context, COPIES, userId);

      const sections = { madeAt, ...(await coreSections(context, userId)) };
      for (const feature of context.features)
        Object.assign(sections, await feature.exportData?.(context, userId));
      return {
        contentType: 'application/json',
        fileName: `naira-wallet-data-${lagosDay(madeAt)}.json`,
        body: Readable.from(jsonText(sections), { objectMode: false }),
      };
    }),
  ],
};

async function coreSections({ db, clock }: Context, userId: string): Promise<Record<string, unknown>> {
  return {
    wallet: await readWallet(db, userId, clock.now()),
    files: await db
      .selectFrom('files')
      .select(['id', 'purpose', 'createdAt'])
      .where('userId', '=', userId)
      .execute(),
    transactions: everyItem(
      db.selectFrom('transactions').selectAll().where('userId', '=', userId),
      presentWithoutSecrets,
    ),
  };
}
