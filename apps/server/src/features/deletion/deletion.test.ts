import { DAY_MS, MINUTE_MS, addDays, kobo, naira } from '@naira/rules';
import { describe, expect, test } from 'vitest';
import { askToDelete, decideDeletion, payOutAndClose, waitingDeletion } from '../../testing/deletions.ts';
import { secondApproval } from '../../testing/second-approval.ts';
import { refusalOf, useTestServer } from '../../testing/test-server.ts';

const TUNDE = { firstName: 'Tunde', lastName: 'Bakare' };
const TUNDES_ACCOUNT = '8031234567';

describe('deletion', () => {
  const server = useTestServer();

  test('is refused with every blocker, and the account stays open', async () => {
    const tunde = await server.customer({ ...TUNDE, balanceKobo: naira(10_000) });
    await tunde.transfer({ accountNumber: '1000000004' });
    const endDate = addDays((await tunde.api('GET /v1/wallet')).today, 30);
    const { id } = await tunde.api('POST /v1/vault/plans', {
      body: { name: 'Rent', purpose: 'rent', kind: 'locked', targetKobo: naira(5000), endDate },
    });
    await tunde.api('POST /v1/vault/plans/:id/top-ups', {
      params: { id },
      body: { ...tunde.pay(), amountKobo: naira(500) },
    });

    const { code, blockers } = await refusalOf(askToDelete(tunde));
    expect(code).toBe('deletion_blocked');
    expect(blockers?.map(({ message }) => message).join()).toMatch(/₦6,490.00.*₦3,000.00.*₦500.00/);
    expect(await tunde.api('GET /v1/deletion-request')).toEqual({
      requestedAt: null,
      blockers,
      payout: null,
    });
    expect(await refusalOf(payOutAndClose(tunde, TUNDES_ACCOUNT))).toMatchObject({
      code: 'deletion_blocked',
    });
    expect((await tunde.api('GET /v1/me')).frozenBy).toBeNull();
  });

  test('freezes at once, and is asked for only once', async () => {
    const [ada, payer] = [await server.customer(), await server.customer({ balanceKobo: naira(5000) })];
    expect(
      await refusalOf(ada.api('POST /v1/deletion-request', { body: { pin: ada.wrongPin } })),
    ).toMatchObject({ code: 'wrong_pin' });
    await Promise.all([askToDelete(ada), askToDelete(ada)]);

    expect(await refusalOf(ada.transfer())).toMatchObject({ code: 'account_frozen' });
    expect(await refusalOf(payer.transfer({ bankCode: 'WALLET', accountNumber: ada.phone }))).toMatchObject({
      code: 'not_found',
    });
    await server.deposit(ada, naira(700));
    expect(await ada.balance()).toBe(0);
  });

  test('support cannot decide; operations can withdraw a request, once', async () => {
    const ada = await server.customer();
    const [support, operations] = [await server.staff('support'), await server.staff()];
    await askToDelete(ada);
    const { id } = await waitingDeletion(support, ada);
    expect(await refusalOf(decideDeletion(support, id))).toMatchObject({ code: 'forbidden' });

    await decideDeletion(operations, id, false);
    expect((await ada.api('GET /v1/me')).frozenBy).toBeNull();
    expect(await refusalOf(decideDeletion(operations, id))).toMatchObject({ code: 'conflict' });
  });

  test.each([1, 4_550, 250_000_000])(
    'pays out %i kobo with no fee or limit, and the customer cannot then stay',
    async (balance) => {
      const tunde = await server.customer({ ...TUNDE, balanceKobo: kobo(balance) });
      const pay = { ...tunde.pay(), balanceKobo: kobo(balance) };
      const payout = await payOutAndClose(tunde, TUNDES_ACCOUNT, pay);
      expect(payout).toMatchObject({ status: 'successful', amountKobo: balance, feeKobo: 0 });
      expect((await payOutAndClose(tunde, TUNDES_ACCOUNT, pay)).id).toBe(payout.id);
      expect([await tunde.balance(), (await tunde.api('GET /v1/me')).frozenBy]).toEqual([0, 'deletion']);

      const staff = await server.staff();
      const { id } = await waitingDeletion(staff, tunde);
      expect(await refusalOf(decideDeletion(staff, id, false))).toMatchObject({ code: 'conflict' });
      await decideDeletion(staff, id);
      expect(await refusalOf(tunde.api('GET /v1/me'))).toMatchObject({ code: 'unauthenticated' });
    },
  );

  test("the payout takes only the whole balance, only to the customer's own name", async () => {
    const tunde = await server.customer({ ...TUNDE, balanceKobo: naira(5000) });
    expect(await refusalOf(payOutAndClose(tunde, '0000000220'))).toMatchObject({ field: 'accountNumber' });
    expect(
      await refusalOf(payOutAndClose(tunde, TUNDES_ACCOUNT, { balanceKobo: naira(4000) })),
    ).toMatchObject({ code: 'conflict' });
    expect([await tunde.balance(), (await tunde.api('GET /v1/me')).frozenBy]).toEqual([500_000, null]);
  });

  test('an unverified name does not lift the unverified limits', async () => {
    const unverified = (balanceKobo: number) =>
      server.customer({ ...TUNDE, kycStatus: 'pending', balanceKobo: kobo(balanceKobo) });
    expect(await refusalOf(payOutAndClose(await unverified(5_000_001), TUNDES_ACCOUNT))).toMatchObject({
      code: 'limit_exceeded',
    });
    expect(await payOutAndClose(await unverified(1), TUNDES_ACCOUNT)).toMatchObject({ status: 'successful' });
  });

  test('a pending payout blocks completion, and one that fails reopens the account with its money', async () => {
    const chidi = await server.customer({ firstName: 'Chidi', lastName: 'Okeke', balanceKobo: naira(900) });
    const staff = await server.staff();
    await payOutAndClose(chidi, '1000000002');
    const { id } = await waitingDeletion(staff, chidi);
    expect(await refusalOf(decideDeletion(staff, id))).toMatchObject({
      blockers: [{ code: 'pending_payment' }],
    });
    expect(await refusalOf(decideDeletion(staff, id, false))).toMatchObject({ code: 'conflict' });

    await server.advance(MINUTE_MS);
    expect([await chidi.balance(), (await chidi.api('GET /v1/me')).frozenBy]).toEqual([90_000, null]);
    expect((await staff.api('GET /ops/v1/deletions/:id', { params: { id } })).status).toBe('withdrawn');
  });
});

describe('with a provider that sends only whole naira', () => {
  let hasReturned = false;
  const server = useTestServer({
    adaptProviders: (providers) => ({
      ...providers,
      payments: {
        ...providers.payments,
        wholeNairaOnly: true,
        requery: (order) =>
          hasReturned
            ? Promise.resolve({ status: 'failed', message: 'Returned' })
            : providers.payments.requery(order),
      },
    }),
  });

  test('kobo is waived only with consent, and comes back if the payout fails', async () => {
    const bisi = await server.customer({ firstName: 'Bisi', lastName: 'Adeyemi', balanceKobo: kobo(12_345) });
    expect((await bisi.api('GET /v1/deletion-request')).payout).toMatchObject({
      amountKobo: 12_300,
      waivedKobo: 45,
    });
    expect(await refusalOf(payOutAndClose(bisi, '1000000001'))).toMatchObject({ field: 'waivedKobo' });
    expect(await payOutAndClose(bisi, '1000000001', { waivedKobo: kobo(45) })).toMatchObject({
      status: 'failed',
      amountKobo: 12_300,
    });
    expect([await bisi.balance(), (await bisi.api('GET /v1/me')).frozenBy]).toEqual([12_345, null]);
  });

  test('less than a naira needs no account', async () => {
    const ada = await server.customer({ balanceKobo: kobo(45) });
    await ada.api('POST /v1/deletion-request/payout', {
      body: { ...ada.pay(), balanceKobo: kobo(45), waivedKobo: kobo(45) },
    });
    expect([await ada.balance(), (await ada.api('GET /v1/me')).frozenBy]).toEqual([0, 'deletion']);
  });

  test('a payout that is returned after the deletion opens a case, which two people close by paying the holder', async () => {
    const [tunde, staff] = [
      await server.customer({ ...TUNDE, balanceKobo: naira(3000) }),
      await server.staff(),
    ];
    const payout = await payOutAndClose(tunde, TUNDES_ACCOUNT);
    await decideDeletion(staff, (await waitingDeletion(staff, tunde)).id);

    hasReturned = true;
    await server.webhook({ reference: payout.providerReference!, status: 'FAILED' });
    await server.advance(DAY_MS);
    const cases = await server.context.db
      .selectFrom('cases')
      .selectAll()
      .where('userId', '=', tunde.id)
      .execute();
    expect(cases).toContainEqual(
      expect.objectContaining({ kind: 'returned_after_deletion', resolvedAt: null }),
    );
    const notices = await server.context.db
      .selectFrom('outbox')
      .selectAll()
      .where('userId', '=', tunde.id)
      .execute();
    expect(JSON.stringify(notices)).not.toMatch(/tunde/i);

    const params = { id: cases.find(({ kind }) => kind === 'returned_after_deletion')!.id };
    const payHolder = () =>
      staff.api('POST /ops/v1/cases/:id/payout', { params, body: { reason: 'Paid by hand' } });
    const heldKobo = async () =>
      (await staff.api('GET /ops/v1/customers/:id', { params: { id: tunde.id } })).wallet.balanceKobo;
    const proposed = await payHolder();
    expect(await refusalOf(secondApproval(staff, proposed))).toMatchObject({ code: 'forbidden' });
    expect(await heldKobo()).toBe(naira(3000));

    await secondApproval(await server.staff(), proposed);
    expect(await heldKobo()).toBe(0);
    expect((await staff.api('GET /ops/v1/cases/:id', { params })).resolution).toContain('Paid ₦3,000.00');
    expect(await refusalOf(payHolder())).toMatchObject({ code: 'conflict' });
  });
});
