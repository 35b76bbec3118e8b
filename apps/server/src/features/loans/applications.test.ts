import { DAY_MS, HOUR_MS, MINUTE_MS, formatPhone, kobo, naira } from '@naira/rules';
import { describe, expect, test, vi } from 'vitest';
import { withBooks } from '../../ledger/locking.ts';
import { creditWallet } from '../../ledger/movements.ts';
import { fileForm } from '../../testing/file-form.ts';
import {
  answer,
  apply,
  awaitingGuarantor,
  makeBorrower,
  makeGuarantor,
  paidOut,
  reread,
} from '../../testing/lending.ts';
import { linkTerminal } from '../../testing/pos-driver.ts';
import { refusalOf, useTestServer } from '../../testing/test-server.ts';

const server = useTestServer();

describe('eligibility', () => {
  test('counts bank credits and net POS settlements of the last 30 days, and nothing else', async () => {
    const [ada, friend, staff] = await Promise.all([
      makeBorrower(server),
      makeBorrower(server),
      server.staff(),
    ]);
    const { terminalId } = await linkTerminal(ada, staff);
    const form = fileForm(`Terminal ID,Date,Gross,Charges\n${terminalId},2027-01-06,100000.00,500.00`);
    await staff.api('POST /ops/v1/pos/settlement-files', { query: { dryRun: false }, form });
    await server.advance(DAY_MS);
    await withBooks(server.context, [ada.id], (books) =>
      creditWallet(books, 'adjustments', {
        userId: ada.id,
        counterparty: { name: 'Naira Wallet' },
        type: 'adjustment',
        amountKobo: naira(5_000),
      }),
    );
    await friend.transfer({ bankCode: 'WALLET', accountNumber: ada.phone });
    const eligibility = () => ada.api('GET /v1/loans/eligibility');

    expect(await eligibility()).toMatchObject({ eligible: true, maxKobo: 19_975_000, reasons: [] });
    await server.advance(28 * DAY_MS);
    expect((await eligibility()).maxKobo).toBe(19_975_000);
    await server.advance(DAY_MS);
    expect((await eligibility()).maxKobo).toBe(4_975_000);
    await server.advance(DAY_MS);
    expect(await eligibility()).toMatchObject({ eligible: false, maxKobo: 0 });
  });

  test('falls by outstanding principal and open applications, and a payout is no inflow', async () => {
    const { borrower, guarantor } = await paidOut(server);
    await apply(borrower, [guarantor], { amountKobo: naira(20_000) });
    expect((await borrower.api('GET /v1/loans/eligibility')).maxKobo).toBe(naira(30_000));
  });

  test.each([{ ageDays: 29 }, { ageDays: 30, kycStatus: 'pending' as const }])(
    'refuses %o',
    async (wanted) => {
      const ada = await server.customer({ balanceKobo: naira(300_000), ...wanted });
      expect((await refusalOf(apply(ada, [await makeGuarantor(server)]))).code).toBe('not_eligible');
    },
  );
});

describe('applying', () => {
  test('moves no money, discloses the cost and asks the guarantor', async () => {
    const { borrower, guarantor, loan } = await awaitingGuarantor(server);
    expect(loan).toMatchObject({
      status: 'awaiting_guarantors',
      interestRateMonthly: 0.04,
      totalKobo: 11_200_000,
    });
    expect(loan.schedule).toHaveLength(3);
    expect(await borrower.balance()).toBe(naira(300_000));
    expect((await server.messagesTo(guarantor.phone))[0]).toContain(
      "Adaeze Okafor's loan of ₦100,000 over 3 months",
    );
    expect((await guarantor.api('GET /v1/home')).badges).toContainEqual({
      name: 'guarantor-requests',
      count: 1,
    });
    expect((await refusalOf(reread({ borrower: guarantor, loan }))).code).toBe('not_found');
  });

  test('a repeat answers the first loan without a PIN attempt, and other details conflict', async () => {
    const { borrower, guarantor, loan } = await awaitingGuarantor(server);
    const again = { reference: loan.reference.toUpperCase(), pin: borrower.wrongPin };
    const retyped = [{ phone: formatPhone(guarantor.phone) }];

    expect((await apply(borrower, retyped, again)).id).toBe(loan.id);
    expect((await refusalOf(apply(borrower, retyped, { ...again, tenorMonths: 2 }))).code).toBe(
      'reference_conflict',
    );
    expect(await refusalOf(apply(borrower, retyped, { pin: again.pin }))).toMatchObject({ attemptsLeft: 4 });
    expect(
      (await borrower.api('GET /v1/loans', { query: { reference: loan.reference } })).items,
    ).toHaveLength(1);
  });

  test('out-of-range values are answered with the range', async () => {
    const [ada, tunde] = await Promise.all([makeBorrower(server), makeGuarantor(server)]);
    const refusal = (changes: Parameters<typeof apply>[2]) => refusalOf(apply(ada, [tunde], changes));
    const message = 'You can borrow from ₦1,000 to ₦150,000.';

    expect(await refusal({ amountKobo: kobo(99_999) })).toMatchObject({ code: 'invalid_input', message });
    expect(await refusal({ amountKobo: kobo(15_000_001) })).toMatchObject({
      code: 'limit_exceeded',
      message,
    });
    expect((await refusal({ tenorMonths: 7 })).message).toContain('from 1 to 6 months');
    expect((await refusal({ guarantorPhones: [] })).message).toContain('from 1 to 2');
    expect((await refusal({ expectedTotalKobo: naira(110_000) })).code).toBe('price_changed');
  });

  test('guarantors are distinct, verified customers other than the borrower', async () => {
    const [ada, tunde] = await Promise.all([makeBorrower(server), makeGuarantor(server)]);
    const unverified = await server.customer({ kycStatus: 'pending' });
    const twice = [tunde, { phone: formatPhone(tunde.phone) }];
    for (const guarantors of [[ada], [unverified], [{ phone: '08031234567' }], [{ phone: '0803' }], twice])
      expect(await refusalOf(apply(ada, guarantors))).toMatchObject({
        code: 'invalid_input',
        field: 'guarantorPhones',
      });
  });

  test('look-ups and applications are limited', async () => {
    const [ada, tunde] = await Promise.all([makeBorrower(server), makeGuarantor(server)]);
    const lookUp = () => ada.api('POST /v1/loans/guarantor-look-ups', { body: { phone: tunde.phone } });
    const small = () => apply(ada, [tunde], { amountKobo: naira(1_000) });

    for (let count = 0; count < 20; count++) await small();
    expect((await refusalOf(small())).code).toBe('rate_limited');
    for (let count = 21; count < 100; count++) expect((await lookUp()).name).toBe('Tunde Bakare');
    expect((await refusalOf(lookUp())).message).toContain('Too many guarantor look-ups');
  });

  test('can be cancelled until the payout', async () => {
    const { borrower, guarantor, loan } = await awaitingGuarantor(server);
    const cancelled = await borrower.api('POST /v1/loans/:id/cancellation', { params: { id: loan.id } });
    expect(cancelled).toMatchObject({ status: 'declined', declinedBy: 'borrower' });
    expect((await refusalOf(answer(guarantor, loan))).code).toBe('conflict');

    const paid = await paidOut(server);
    const late = paid.borrower.api('POST /v1/loans/:id/cancellation', { params: { id: paid.loan.id } });
    expect((await refusalOf(late)).code).toBe('conflict');
  });
});

describe('guarantors', () => {
  async function withTwo() {
    const [borrower, first, second] = await Promise.all([
      makeBorrower(server),
      makeGuarantor(server),
      makeGuarantor(server),
    ]);
    return { borrower, first, second, loan: await apply(borrower, [first, second]) };
  }

  test('must all accept, and an answer can be repeated but not changed', async () => {
    const { first, second, ...own } = await withTwo();
    await answer(first, own.loan);
    expect((await answer(first, own.loan)).status).toBe('accepted');
    expect((await refusalOf(answer(first, own.loan, false))).code).toBe('conflict');
    expect((await reread(own)).status).toBe('awaiting_guarantors');
    await answer(second, own.loan);
    expect((await reread(own)).status).toBe('under_review');
  });

  test('one decline declines the loan and ends the other request', async () => {
    const { first, ...own } = await withTwo();
    await answer(first, own.loan, false);
    expect(await reread(own)).toMatchObject({
      status: 'declined',
      declinedBy: 'guarantor',
      guarantors: [{ status: 'declined' }, { status: 'expired' }],
    });
  });

  test('answer only their own request, with their PIN', async () => {
    const { borrower, guarantor, loan } = await awaitingGuarantor(server);
    expect((await refusalOf(answer({ ...guarantor, pin: guarantor.wrongPin }, loan))).code).toBe('wrong_pin');
    expect((await refusalOf(answer({ ...borrower, id: guarantor.id }, loan))).code).toBe('not_found');
  });

  test('Check 9: guarantor expiry', async () => {
    const lending = await awaitingGuarantor(server);
    await server.advance(72 * HOUR_MS - MINUTE_MS);
    expect((await reread(lending)).status).toBe('awaiting_guarantors');
    await server.advance(MINUTE_MS);
    expect(await reread(lending)).toMatchObject({ status: 'declined', guarantors: [{ status: 'expired' }] });
    expect((await server.messagesTo(lending.borrower.phone))[0]).toContain('within 72 hours');
  });

  test('are too late at exactly 72 hours, before any job has run', async () => {
    const { first, second, ...own } = await withTwo();
    const expiresMs = Date.parse(own.loan.guarantors[0]!.expiresAt);
    const clock = vi.spyOn(server.context.clock, 'now').mockReturnValue(new Date(expiresMs - 1));
    expect((await answer(first, own.loan)).status).toBe('accepted');

    clock.mockReturnValue(new Date(expiresMs));
    expect((await refusalOf(answer(second, own.loan))).message).toContain('expired');
    expect(await reread(own)).toMatchObject({ status: 'declined', declinedBy: 'expiry' });
    expect((await own.borrower.api('GET /v1/loans/eligibility')).maxKobo).toBe(naira(150_000));
    clock.mockRestore();
  });
});
