import { DEMO_PASSWORD, DEMO_PIN } from '../../demo/cast.ts';

const PHONES = ['08035550102', '08035550101', '08031230000', '+234 803 555 0104'];
const AMOUNTS = [100_000, 1, 10_000, 5_000_001, 100_000_000];

/** By field name, values that get past the rules that a schema cannot state. The first is the most ordinary. */
export const PLAUSIBLE: Record<string, unknown[]> = {
  pin: [DEMO_PIN],
  password: [DEMO_PASSWORD],
  newPassword: ['plantain river drum'],
  credential: [{ password: DEMO_PASSWORD }],
  code: ['123456'],
  phone: PHONES,
  guarantorPhones: PHONES,
  email: ['someone@example.com'],
  firstName: ['Ada'],
  lastName: ['Obi'],
  idNumber: ['22345677777', '22345670001', '22345670002'],
  birthDate: ['1990-05-17'],
  bankCode: ['011', 'WALLET', '999992'],
  accountNumber: ['0000014579', '1000000001', '1000000002', '1000000003', '8035550102'],
  billerCode: ['ikeja-electric', 'mtn-airtime', 'sportybet', 'waec', 'gotv'],
  productCode: ['prepaid', 'jolli'],
  customerId: ['45000000000', '45000000001', '08031234567'],
  amountKobo: AMOUNTS,
  targetKobo: AMOUNTS,
  limitKobo: AMOUNTS,
  amount: [3000, '19.99'],
  currency: ['NGN'],
  terminalId: ['2033ZZ01', '2033AB17'],
  terminal_id: ['2033AB17'],
  serial: ['PX0000001', 'PX7042219'],
  rrn: ['000011112222'],
  sold_at: ['2027-01-06T11:00:00Z'],
  registrationNumber: ['7654321'],
  order: [{ transfer: { bankCode: '011', accountNumber: '0000014579' } }],
  day: ['2027-01-05'],
  from: ['2026-12-01'],
  to: ['2027-01-06'],
  advanceSeconds: [60],
};

export const PLAUSIBLE_DAY = '2027-06-01';
