import { naira } from '@naira/rules';
import { beforeAll, expect, test } from 'vitest';
import {
  CERTIFICATE_PDF,
  approveFiling,
  decideFiling,
  filingDetails,
  submitFiling,
} from '../../testing/cac-driver.ts';
import { askToDelete, decideDeletion, waitingDeletion } from '../../testing/deletions.ts';
import { samplePhoto } from '../../testing/photos.ts';
import type { TestStaff } from '../../testing/sandbox-driver.ts';
import { refusalOf, useTestServer } from '../../testing/test-server.ts';

const server = useTestServer();
const owner = (balance = 60_000) => server.customer({ balanceKobo: naira(balance) });
let staff: TestStaff;
beforeAll(async () => void (staff = await server.staff()));

test.each([
  ['business_name', 20_000, 1_500_000],
  ['limited', 50_000, 4_500_000],
] as const)('a %s costs ₦%i, and racing rejections refund %i kobo once', async (kind, fee, refundKobo) => {
  const customer = await owner(fee);
  const filing = await submitFiling(customer, { kind });
  expect(await customer.balance()).toBe(0);

  const tries = await Promise.allSettled([1, 2, 3].map(() => decideFiling(staff, filing, 'rejected')));
  expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  expect(await customer.balance()).toBe(refundKobo);
  const { items } = await customer.api('GET /v1/transactions');
  expect(items.map(({ type }) => type)).toEqual(['refund', 'cac_fee', 'credit']);
  expect(await refusalOf(approveFiling(staff, filing))).toMatchObject({ code: 'conflict' });
});

test('a submission is paid for once, under its reference or a new one', async () => {
  const customer = await owner();
  const body = { ...customer.pay(), kind: 'business_name' as const, ...(await filingDetails(customer)) };
  const submit = (changes = {}) => customer.api('POST /v1/cac/filings', { body: { ...body, ...changes } });
  const [first, second] = await Promise.all([submit(), submit()]);
  expect(second.id).toBe(first.id);
  expect(await refusalOf(submit({ address: 'Elsewhere' }))).toMatchObject({ code: 'reference_conflict' });
  expect(await refusalOf(submit(customer.pay()))).toMatchObject({ code: 'conflict' });
  expect(await customer.balance()).toBe(naira(40_000));
  expect((await customer.api('GET /v1/cac/filings')).items).toHaveLength(1);
});

test('a refused submission charges nothing and files nothing', async () => {
  const [customer, other] = [await owner(19_999), await owner()];
  const { persons } = await filingDetails(customer);
  const refusals = [
    [{}, { code: 'insufficient_funds' }],
    [{ pin: customer.wrongPin }, { code: 'wrong_pin' }],
    [{ proposedNames: ['Ada Foods', 'ADA  foods'] }, { field: 'proposedNames.1' }],
    [{ proposedNames: ['???', 'Ada Foods'] }, { field: 'proposedNames.0' }],
    [{ persons: [] }, { field: 'persons' }],
    [{ persons: [...persons, ...persons] }, { field: 'persons.1.idPhotoId' }],
    [{ persons: (await filingDetails(other)).persons }, { field: 'persons.0.idPhotoId' }],
  ] satisfies [Parameters<typeof submitFiling>[1], object][];
  for (const [changes, refusal] of refusals)
    expect(await refusalOf(submitFiling(customer, changes))).toMatchObject(refusal);
  expect(await customer.balance()).toBe(naira(19_999));
  expect((await customer.api('GET /v1/cac/filings')).items).toEqual([]);
});

test('the terms shown are the terms charged, and the filing keeps them', async () => {
  const [early, late] = [await owner(), await owner()];
  const shown = { expectedFeeKobo: naira(20_000), expectedRefundKobo: naira(15_000) };
  const filing = await submitFiling(early, shown);

  await server.changeConfig(({ cac }) => void (cac.keptOnRejectionKobo = naira(20_000)));
  expect(await refusalOf(submitFiling(late, shown))).toMatchObject({ code: 'fee_changed' });
  await decideFiling(staff, filing, 'rejected');
  expect(await early.balance()).toBe(naira(55_000));
  expect(await decideFiling(staff, await submitFiling(late), 'rejected')).toMatchObject({
    refundTransactionId: null,
  });
  expect(await late.balance()).toBe(naira(40_000));
  await server.changeConfig(({ cac }) => void (cac.keptOnRejectionKobo = naira(5_000)));
});

test('a query is answered for free, and only a query can be', async () => {
  const customer = await owner(20_000);
  const filing = await submitFiling(customer);
  const body = { ...(await filingDetails(customer)), proposedNames: ['Bello Bites', 'Bello Pots'] };
  const resubmit = () =>
    customer.api('POST /v1/cac/filings/:id/resubmission', { params: { id: filing.id }, body });
  expect(await refusalOf(resubmit())).toMatchObject({ code: 'conflict' });

  await decideFiling(staff, filing, 'in_review');
  expect(await decideFiling(staff, filing, 'query')).toMatchObject({ queryNote: 'Both names are taken.' });
  expect(await server.messagesTo(customer.phone)).toContainEqual(
    expect.stringContaining('Both names are taken.'),
  );
  expect(await refusalOf(approveFiling(staff, filing))).toMatchObject({ code: 'conflict' });

  await resubmit();
  const repeated = await resubmit();
  expect(repeated).toMatchObject({ ...body, status: 'submitted', queryNote: null });
  expect(repeated.timeline.map(({ status }) => status)).toEqual([
    'submitted',
    'in_review',
    'query',
    'submitted',
  ]);
  expect(await customer.balance()).toBe(0);
});

test('approval needs a real certificate and number, and a wrong certificate can be replaced', async () => {
  const customer = await owner();
  const filing = await submitFiling(customer);
  const download = () => customer.api('GET /v1/cac/filings/:id/certificate', { params: { id: filing.id } });
  for (const fake of [Buffer.from('<html>%PDF-1.4 %%EOF'), CERTIFICATE_PDF.subarray(0, 20), Buffer.alloc(0)])
    expect(await refusalOf(approveFiling(staff, filing, fake))).toMatchObject({ field: 'file' });
  expect(await refusalOf(approveFiling(staff, filing, Buffer.alloc(10 * 2 ** 20 + 1)))).toMatchObject({
    code: 'too_large',
  });
  const companyNumber = { registrationNumber: 'RC 7654321' };
  expect(await refusalOf(approveFiling(staff, filing, CERTIFICATE_PDF, companyNumber))).toMatchObject({
    field: 'registrationNumber',
  });
  expect(await refusalOf(download())).toMatchObject({ code: 'not_found' });

  expect(await approveFiling(staff, filing, CERTIFICATE_PDF, { nameChoice: 2 })).toMatchObject({
    status: 'approved',
    registrationNumber: 'BN 7654321',
    registeredName: filing.proposedNames[1],
  });
  expect(Buffer.from(await (await download()).arrayBuffer())).toEqual(CERTIFICATE_PDF);
  await approveFiling(staff, filing, await samplePhoto());
  expect((await download()).type).toBe('image/jpeg');
  expect(await refusalOf(decideFiling(staff, filing, 'rejected'))).toMatchObject({ code: 'conflict' });
});

test('only the owner and operations staff see documents, and each look is logged', async () => {
  const [customer, stranger, support] = [await owner(), await owner(), await server.staff('support')];
  const filing = await submitFiling(customer);
  await approveFiling(staff, filing);
  const { id, persons } = filing;
  const look = (who: TestStaff, fileId = persons[0]?.idPhotoId ?? '') =>
    who.api('GET /ops/v1/cac/filings/:id/documents/:fileId', { params: { id, fileId } });

  for (const name of ['GET /v1/cac/filings/:id', 'GET /v1/cac/filings/:id/certificate'] as const)
    expect(await refusalOf(stranger.api(name, { params: { id } }))).toMatchObject({ code: 'not_found' });
  expect(await refusalOf(look(support))).toMatchObject({ code: 'forbidden' });
  expect(await refusalOf(decideFiling(support, filing, 'query'))).toMatchObject({ code: 'forbidden' });
  const unfiled = (await filingDetails(stranger)).persons[0]?.idPhotoId;
  expect(await refusalOf(look(staff, unfiled))).toMatchObject({ code: 'not_found' });

  await look(staff);
  await look(staff);
  const log = await server.context.db
    .selectFrom('staffLog')
    .select('action')
    .where('subject', '=', id)
    .execute();
  expect(log.filter(({ action }) => action === 'Looked at an ID photo in a CAC filing')).toHaveLength(2);
});

test('an open filing blocks deletion; a closed one is in the data copy, and is erased', async () => {
  const customer = await owner(20_000);
  const filing = await submitFiling(customer);
  expect(await refusalOf(askToDelete(customer))).toMatchObject({ blockers: [{ code: 'open_filing' }] });

  await approveFiling(staff, filing);
  const copy = await customer.api('POST /v1/data-copy', { body: { pin: customer.pin } });
  expect(JSON.parse(await copy.text())).toMatchObject({ cacFilings: [{ address: filing.address }] });

  await askToDelete(customer);
  await decideDeletion(staff, (await waitingDeletion(staff, customer)).id);
  const erased = await staff.api('GET /ops/v1/cac/filings/:id', { params: { id: filing.id } });
  expect(erased).toMatchObject({ feeKobo: naira(20_000), certificateUrl: null, persons: [] });
  expect(JSON.stringify(erased)).not.toMatch(/Foods|Allen|Catering|BN 7654321/);
  expect(await refusalOf(approveFiling(staff, filing))).toMatchObject({ code: 'conflict' });
});
