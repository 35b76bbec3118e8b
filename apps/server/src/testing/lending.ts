import type { BodyOf, GuarantorRequest, Loan, Transaction } from '@naira/contract';
import { type Kobo, kobo, naira } from '@naira/rules';
import type { SandboxDriver, TestCustomer } from './sandbox-driver.ts';

export interface Lending {
  borrower: TestCustomer;
  guarantor: TestCustomer;
  loan: Loan;
}

/** ₦300,000 of inflows, so a maximum loan of ₦150,000. */
export function makeBorrower(server: SandboxDriver): Promise<TestCustomer> {
  return server.customer({ balanceKobo: naira(300_000), ageDays: 30 });
}

export function makeGuarantor(server: SandboxDriver): Promise<TestCustomer> {
  return server.customer({ firstName: 'Tunde', lastName: 'Bakare' });
}

/** ₦100,000 over 3 months, unless told otherwise. */
export function apply(
  borrower: TestCustomer,
  guarantors: { phone: string }[],
  changes?: Partial<BodyOf<'POST /v1/loans'>>,
): Promise<Loan> {
  const usual = { amountKobo: naira(100_000), tenorMonths: 3, reason: 'Stock for the shop' };
  const guarantorPhones = guarantors.map(({ phone }) => phone);
  return borrower.api('POST /v1/loans', {
    body: { ...borrower.pay(), ...usual, guarantorPhones, ...changes },
  });
}

export function answer(guarantor: TestCustomer, loan: Loan, accept = true): Promise<GuarantorRequest> {
  const { id } = loan.guarantors.find(({ guarantorId }) => guarantorId === guarantor.id)!;
  return guarantor.api('POST /v1/guarantor-requests/:id/response', {
    params: { id },
    body: { pin: guarantor.pin, accept },
  });
}

export async function decide(server: SandboxDriver, { id }: Loan, approve = true): Promise<Loan> {
  const staff = await server.staff();
  return staff.api('POST /ops/v1/loans/:id/decision', { params: { id }, body: { approve, note: 'Checked' } });
}

export function reread({ borrower, loan }: Pick<Lending, 'borrower' | 'loan'>): Promise<Loan> {
  return borrower.api('GET /v1/loans/:id', { params: { id: loan.id } });
}

export function repay(
  { borrower, loan }: Lending,
  amountKobo: Kobo,
  pay = borrower.pay(),
): Promise<Transaction> {
  return borrower.api('POST /v1/loans/:id/repayments', {
    params: { id: loan.id },
    body: { ...pay, amountKobo },
  });
}

export async function awaitingGuarantor(server: SandboxDriver): Promise<Lending> {
  const [borrower, guarantor] = await Promise.all([makeBorrower(server), makeGuarantor(server)]);
  return { borrower, guarantor, loan: await apply(borrower, [guarantor]) };
}

export async function underReview(server: SandboxDriver): Promise<Lending> {
  const lending = await awaitingGuarantor(server);
  await answer(lending.guarantor, lending.loan);
  return lending;
}

export async function paidOut(server: SandboxDriver): Promise<Lending> {
  const lending = await underReview(server);
  return { ...lending, loan: await decide(server, lending.loan) };
}

/** Sends away all of a balance that is large enough to pay the top fee. */
export async function spendAll(customer: TestCustomer): Promise<void> {
  await customer.transfer({ amountKobo: kobo((await customer.balance()) - naira(50)) });
}
