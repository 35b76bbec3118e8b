import type { Db } from '../../platform/database/tables.ts';

declare module '../../platform/database/tables.ts' {
  interface Tables {
    /** Pairgate answers questions only by a code of its own, so each one is kept beside our reference. */
    pairgateOrders: { providerReference: string; code: string };
  }
}

export const pairgateSchema = `
create table pairgate_orders (
  provider_reference text primary key,
  code text not null unique
);
`;

export async function keepCode(db: Db, providerReference: string, code: string): Promise<void> {
  await db
    .insertInto('pairgateOrders')
    .values({ providerReference, code })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function findOrder(
  db: Db,
  by: 'providerReference' | 'code',
  value: string,
): Promise<{ providerReference: string; code: string } | undefined> {
  return db.selectFrom('pairgateOrders').selectAll().where(by, '=', value).executeTakeFirst();
}
