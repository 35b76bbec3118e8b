import fc from 'fast-check';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { serveFake } from '../testing/fakes/fake-http.ts';
import { providerHttp } from './provider-http.ts';
import { microNairaAt } from './read-json.ts';

let fake;
beforeEach(async () => void (fake = await serveFake({}, () => undefined)));
afterEach(() => fake.close());

test.each([
  ['silence', 50, 'timed out'],
  ['hang up', undefined, 'could not be reached'],
  [[200, 'x'.repeat(4_000_001)], undefined, 'sent too long a reply'],
  [[307, ''], undefined, 'could not be reached'],
])('a call with no usable reply throws, and quotes no secret (%#)', async (answer, timeoutMs, complaint) => {
  fake.refuseNext('GET /balance', answer);
  const http = providerHttp({ name: 'Acme', url: fake.url, headers: { key: 'secret' }, timeoutMs });
  const error = await http.get('/balance', { key: 'secret' }).catch((thrown) => thrown);
  expect(error.message).toBe(`Acme ${complaint} (GET /balance)`);
  expect(error.cause).toBeUndefined();
});

test('decimal naira is read exactly, as a number or as text', () => {
  expect([26.875, '1,200.5', 0.1 + 0.2, '-3', 'N/A', null].map((value) => microNairaAt(value))).toEqual([
    26_875_000n,
    1_200_500_000n,
    300_000n,
    -3_000_000n,
    undefined,
    undefined,
  ]);
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 2 ** 31 - 1 }),
      (thousandths) => microNairaAt(thousandths / 1000) === BigInt(thousandths) * 1000n,
    ),
    { seed: 1 },
  );
});
