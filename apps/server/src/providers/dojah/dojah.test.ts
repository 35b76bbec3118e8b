import { expect, test } from 'vitest';
import { REGISTRY_ENTRY } from '../../testing/fakes/fake-dojah.ts';
import { HTML_PAGE, THROTTLED } from '../../testing/fakes/fake-http.ts';
import { useLiveAdapters } from '../../testing/fakes/live-adapters.ts';

const live = useLiveAdapters();
const [LIVENESS, BVN] = ['POST /api/v1/ml/liveness/', 'POST /api/v1/kyc/bvn/verify'];
const CLAIM = {
  idType: 'bvn',
  idNumber: '22222222222',
  firstName: 'Ọláolúwa',
  lastName: 'Bello',
  birthDate: '1994-03-25',
  selfieJpeg: Buffer.from([0xff, 0xd8, 0xff]),
};

test.each([
  [{ date_of_birth: '25-Mar-1994' }, 'verified'],
  [{ date_of_birth: '1994-03-25' }, 'verified'],
  [{ date_of_birth: '25-03-1994', first_name: 'BELLO', last_name: 'OLAOLUWA' }, 'verified'],
  [{ date_of_birth: '26-March-1994' }, 'rejected'],
  [{ last_name: 'OKAFOR' }, 'rejected'],
  [{ selfie_verification: { confidence_value: 12, match: false } }, 'rejected'],
  [{ selfie_verification: undefined }, 'needs_review'],
  [{ date_of_birth: '03/25/94' }, 'needs_review'],
])('a record with %j is %s', async (changes, status) => {
  live.fakes.dojah.refuseNext(BVN, [200, { entity: { ...REGISTRY_ENTRY, ...changes } }]);
  const verdict = await live.identity.verify(CLAIM);
  expect(verdict.status).toBe(status);
  expect(JSON.stringify(verdict)).not.toMatch(/OKAFOR|AYODELE|1994/i);
});

test('a NIN verifies; an unknown number and a photo of a photo do not', async () => {
  expect(await live.identity.verify({ ...CLAIM, idType: 'nin' })).toEqual({ status: 'verified' });
  expect((await live.identity.verify({ ...CLAIM, idNumber: '22222220001' })).reason).toMatch('no record');
  live.fakes.dojah.refuseNext(LIVENESS, [200, { entity: { liveness: { liveness_check: false } } }]);
  expect((await live.identity.verify(CLAIM)).reason).toMatch('selfie');
  live.fakes.dojah.refuseNext(LIVENESS, [200, { entity: {} }]);
  expect((await live.identity.verify(CLAIM)).status).toBe('needs_review');
});

test.each([
  [BVN, [402, { error: 'Low balance' }]],
  [BVN, [424, { error: 'Upstream' }]],
  [BVN, THROTTLED],
  [BVN, HTML_PAGE],
  [BVN, 'hang up'],
  [LIVENESS, [404, { error: 'Not found' }]],
])('an outage rejects nobody: %s answers %j', async (route, answer) => {
  live.fakes.dojah.refuseNext(route, answer);
  await expect(live.identity.verify(CLAIM)).rejects.toThrow('Dojah');
});
