import { expect, test } from 'vitest';
import { createTestDatabase } from '../apps/server/src/testing/test-database.ts';
import { QUICK_RUN } from './options.ts';
import { simulate } from './simulate.ts';

test('months of mixed life leave every balance as the model has it', { timeout: 600_000 }, async () => {
  const database = await createTestDatabase();
  const { days, tally } = await simulate(database, QUICK_RUN).finally(() => database.close());

  expect(days).toBeGreaterThan(90);
  expect(Object.keys(tally)).toEqual(
    expect.arrayContaining([
      'action in arrears',
      'an order that arrives with its resend',
      'an order that pays, then returns the money',
      'CAC filing rejected',
      'closing payout',
      'commission withdrawal',
      'deletion',
      'early withdrawal',
      'flurry',
      'loan repayment',
      'overdraft race',
      'POS settlement',
      'scheduled payment',
    ]),
  );
});
