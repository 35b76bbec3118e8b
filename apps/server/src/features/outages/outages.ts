import type { Outage } from '@naira/contract';
import {
  MINUTE_MS,
  type PaymentResult,
  SANDBOX_ACCOUNTS,
  SANDBOX_BILL_CUSTOMERS,
  SANDBOX_PHONES,
  SECOND_MS,
  addressOf,
  isFailing,
  later,
} from '@naira/rules';
import type { TransactionRow } from '../../ledger/schema.ts';
import { type Context, type Feature, oncePerContext } from '../../platform/context.ts';
import { route } from '../../platform/http/route.ts';
import { firstIdAt } from '../../platform/ids.ts';

const LOOK_BACK_MS = 30 * MINUTE_MS;
const TRANSACTIONS_READ = 5000;
const CACHED_MS = 30 * SECOND_MS;
/** A payment that is pending for this long counts as failing. A younger one says nothing yet. */
const STUCK_MS = 2 * MINUTE_MS;

const TEST_OUTCOMES = new Map(
  [...SANDBOX_ACCOUNTS, ...SANDBOX_BILL_CUSTOMERS, ...SANDBOX_PHONES].map(({ value, outcome }) => [
    value,
    outcome,
  ]),
);

const cacheOf = oncePerContext((): { until?: Date; outages?: Promise<Outage[]> } => ({}));

/** Warns of a bank or biller that is failing, from our own results. */
export const outages: Feature = {
  routes: [
    route('GET /v1/outages', async (context) => {
      const cache = cacheOf(context);
      const now = context.clock.now();
      if (!cache.outages || !cache.until || cache.until <= now) {
        cache.until = later(now, CACHED_MS);
        cache.outages = findOutages(context, now);
      }
      return { items: await cache.outages };
    }),
  ],
};

async function findOutages({ db, settings }: Context, now: Date): Promise<Outage[]> {
  const latest = db
    .selectFrom('transactions')
    .selectAll()
    .where('id', '>=', firstIdAt(later(now, -LOOK_BACK_MS)))
    .orderBy('id', 'desc')
    .limit(TRANSACTIONS_READ);
  const payments = await db
    .selectFrom(latest.as('latest'))
    .select(['userId', 'type', 'status', 'counterparty', 'billerCode', 'customerId', 'createdAt'])
    .where('providerReference', 'is not', null)
    .where((where) =>
      where.or([where('status', '<>', 'pending'), where('createdAt', '<=', later(now, -STUCK_MS))]),
    )
    .orderBy('id', 'desc')
    .execute();

  const providers = new Map<string, { outage: Outage; results: PaymentResult[] }>();
  for (const payment of payments) {
    const address = addressOf(payment);
    if (!address || (settings.mode === 'sandbox' && isStaged(address.number, payment.status))) continue;
    const { kind, code, number } = address;
    const name = payment.counterparty.bankName ?? payment.counterparty.name;
    const provider = providers.get(`${kind} ${code}`) ?? { outage: { kind, code, name }, results: [] };
    providers.set(`${kind} ${code}`, provider);
    const hasFailed = payment.status !== 'successful';
    provider.results.push({ userId: payment.userId, account: number || null, hasFailed });
  }
  return [...providers.values()].filter(({ results }) => isFailing(results)).map(({ outage }) => outage);
}

/** A test value that does what it is listed to do is no sign of trouble. */
function isStaged(number: string, status: TransactionRow['status']): boolean {
  const outcome = TEST_OUTCOMES.get(number);
  return (
    outcome === 'refused' ||
    outcome === 'fails_later' ||
    (outcome === 'stays_pending' && status === 'pending')
  );
}
