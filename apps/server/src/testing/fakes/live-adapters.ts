import { type Kobo, naira } from '@naira/rules';
import { pino } from 'pino';
import { afterAll, beforeAll } from 'vitest';
import { FEATURES } from '../../features.ts';
import { migrate } from '../../platform/database/migrate.ts';
import { newId } from '../../platform/ids.ts';
import { readProviderSettings } from '../../platform/provider-settings.ts';
import { type Environment, settingsReader } from '../../platform/settings-reader.ts';
import { liveProviders } from '../../providers/live-providers.ts';
import type { BillOrder, PaymentsProvider, TransferOrder } from '../../providers/payments-provider.ts';
import type { Providers } from '../../providers/providers.ts';
import { type TestDatabase, createTestDatabase } from '../test-database.ts';
import { type Fakes, startFakes } from './fakes.ts';

export interface LiveAdapters extends Providers {
  fakes: Fakes;
  database: TestDatabase;
  now: Date;
  /** A new set, with empty caches. */
  configured(changes?: Environment): Providers;
}

/** The live adapters, talking to the fakes, with no server around them. */
export function useLiveAdapters(): LiveAdapters {
  const live = { now: new Date('2027-01-06T08:00:00Z') } as LiveAdapters;
  live.configured = (changes) =>
    liveProviders(readProviderSettings(settingsReader({ ...live.fakes.env, ...changes })), {
      db: live.database.db,
      log: pino({ level: 'silent' }),
      clock: { now: () => live.now },
    });
  beforeAll(async () => {
    live.fakes = await startFakes(() => live.now);
    live.database = await createTestDatabase();
    await migrate(live.database.db, FEATURES);
    Object.assign(live, live.configured());
  });
  afterAll(() => Promise.all([live.fakes.close(), live.database.close()]));
  return live;
}

interface Orderer {
  payments: PaymentsProvider;
  now: Date;
}

function basics(
  { payments, now }: Orderer,
  kind: 'transfer' | 'bill',
): { providerReference: string; submittedAt: Date; amountKobo: Kobo } {
  return {
    providerReference: payments.newReference(kind, newId(now), now),
    submittedAt: now,
    amountKobo: naira(2000),
  };
}

export function transferOrder(orderer: Orderer, changes?: Partial<TransferOrder>): TransferOrder {
  const payee = { bankCode: '011', accountNumber: '0000014579' };
  return { kind: 'transfer', ...basics(orderer, 'transfer'), ...payee, narration: 'Rent', ...changes };
}

export function billOrder(orderer: Orderer, changes?: Partial<BillOrder>): BillOrder {
  const meter = { billerCode: 'ikeja-electric', productCode: 'prepaid', customerId: '45000000000' };
  const usual = { quantity: 1, phone: '+2348031234567', deliverable: 'token' } as const;
  return { kind: 'bill', ...basics(orderer, 'bill'), ...meter, ...usual, ...changes };
}
