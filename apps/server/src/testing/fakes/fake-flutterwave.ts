import { SANDBOX_ACCOUNTS } from '@naira/rules';
import { type Answer, type FakeHttp, type Fields, serveFake } from './fake-http.ts';

export const FLUTTERWAVE_KEY = 'flutterwave-key-for-tests';
const PAGE_SIZE = 10;

/** It treats the sandbox's test accounts as the sandbox does. */
export interface FakeFlutterwave extends FakeHttp {
  transfers: Fields[];
  charges: Fields[];
  wallet: { balance: number };
  /** Money arrives, with no webhook. Answers the charge. */
  receive(accountNumber: string | null, amount: number, changes?: Fields): Fields;
}

const success = (data: unknown, more?: Fields): Answer => [
  200,
  { status: 'success', message: 'OK', data, ...more },
];
export const flutterwaveError = (message: string, status = 400): Answer => [
  status,
  { status: 'error', message, data: null },
];

const BANKS = [
  { id: 1, code: '011', name: 'First Bank PLC' },
  { id: 2, code: '044', name: 'Access Bank' },
  { id: 3, code: '100004', name: 'Opay' },
  { id: 4, code: '090405', name: 'Some Other Microfinance Bank' },
];

const FINAL_STATUS = {
  succeeds: 'SUCCESSFUL',
  succeeds_later: 'SUCCESSFUL',
  refused: 'FAILED',
  fails_later: 'FAILED',
  stays_pending: 'PENDING',
};

export async function fakeFlutterwave(now: () => Date): Promise<FakeFlutterwave> {
  const transfers: Fields[] = [];
  const charges: Fields[] = [];
  const wallet = { balance: 2_000_000.125 };
  const accountLabels = new Map<string | null, unknown>();
  const holderOf = (fields: Fields): (typeof SANDBOX_ACCOUNTS)[number] | undefined =>
    BANKS.some(({ code }) => code === fields.account_bank)
      ? SANDBOX_ACCOUNTS.find(({ value }) => value === fields.account_number)
      : undefined;

  function transfer(fields: Fields): Answer {
    const { reference, amount } = fields;
    const holder = holderOf(fields);
    if (transfers.some((row) => row.reference === reference))
      return flutterwaveError('Payout with this ref already exists');
    if (!holder) return flutterwaveError('Account resolve failed');
    if (!Number.isInteger(amount)) return flutterwaveError('amount must be an integer');

    const [fee, status] = [Number(amount) > 5000 ? 26.875 : 10.75, FINAL_STATUS[holder.outcome]];
    const row = { ...fields, id: transfers.length + 1, fee, status, created_at: now().toISOString() };
    transfers.push(row);
    if (holder.outcome === 'succeeds_later')
      return flutterwaveError('An error occurred. Please contact support', 503);
    return success(holder.outcome === 'refused' ? row : { ...row, status: 'NEW' });
  }

  const http = await serveFake(
    {
      'GET /banks/NG': () => success(BANKS),
      'GET /balances/NGN': () => success({ currency: 'NGN', available_balance: wallet.balance }),
      'POST /accounts/resolve': ({ fields }) => {
        const holder = holderOf(fields);
        return holder ? success({ account_name: ` ${holder.name}` }) : flutterwaveError('invalid account');
      },
      'POST /virtual-account-numbers': ({ fields }) => {
        if (!fields.is_permanent || !(fields.bvn ?? fields.nin)) return flutterwaveError('BVN is required');
        const accountNumber = String(7_800_000_000 + accountLabels.size);
        accountLabels.set(accountNumber, fields.tx_ref);
        return success({ response_code: '02', account_number: accountNumber, bank_name: 'WEMA BANK' });
      },
      'POST /transfers': ({ fields }) => transfer(fields),
      'GET /transfers': ({ fields }) =>
        page(
          transfers.filter((row) => row.reference === (fields.reference ?? row.reference)),
          fields,
        ),
      // A listed charge has its id as a string, and no sender.
      'GET /transactions': ({ fields }) =>
        page(
          charges.map((row) => ({ ...row, id: String(row.id), meta: undefined })),
          fields,
        ),
      'GET /transactions/:id/verify': ({ id }) => {
        const charge = charges.find((row) => row.id === Number(id));
        return charge ? success(charge) : flutterwaveError('No transaction was found for this id');
      },
    },
    ({ headers }) =>
      headers.authorization === `Bearer ${FLUTTERWAVE_KEY}`
        ? undefined
        : flutterwaveError('Invalid authorization key', 401),
  );

  return {
    ...http,
    transfers,
    charges,
    wallet,
    receive(accountNumber, amount, changes) {
      const charge = {
        id: 9000 + charges.length,
        tx_ref: accountLabels.get(accountNumber) ?? 'someone-elses-account',
        amount,
        app_fee: amount * 0.014,
        amount_settled: amount - amount * 0.014,
        currency: 'NGN',
        status: 'successful',
        payment_type: 'bank_transfer',
        narration: 'Upkeep',
        created_at: now().toISOString(),
        meta: { originatorname: 'NGOZI EZE', bankname: 'Zenith Bank' },
        ...changes,
      };
      charges.push(charge);
      return charge;
    },
  };
}

function page(rows: Fields[], query: Fields): Answer {
  const { from = '0', to = '9', page: number = '1' } = query as Record<string, string>;
  const dayOf = (row: Fields): string => String(row.created_at).slice(0, 10);
  const found = rows.filter((row) => dayOf(row) >= from && dayOf(row) <= to).reverse();
  const info = {
    total: found.length,
    current_page: Number(number),
    total_pages: Math.ceil(found.length / PAGE_SIZE),
  };
  const start = (info.current_page - 1) * PAGE_SIZE;
  return success(found.slice(start, start + PAGE_SIZE), { meta: { page_info: info } });
}
