import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BANKS } from '../banks.ts';
import { parsePaymentText } from './parse-payment-text.ts';

const ACCOUNT = '0000014579';

test.each([
  ['0000014579 First Bank Ada Obi', ACCOUNT, '011'],
  ['*Acct No:* 000 001 4579\n*Bank:* FBN', ACCOUNT, '011'],
  ['[06/01, 10:15] Ada: abeg send 5k to 0000014579 firstbank', ACCOUNT, '011', 500_000],
  ['[10:15 AM, 1/6/2027] +234 802 111 2222: Opay 08031234567', '8031234567', '999992'],
  ['06/01/2027, 10:15 - Unity Eze: 0000014579 gtb N2,500.50', ACCOUNT, '058', 250_050],
  ['Opay 0803 123 4567', '8031234567', '999992'],
  ['O-Pay: +234 (0) 803 123 4567, call 0802 111 2222', '8031234567', '999992'],
  ['palm pay 8031234567 1.5k', '8031234567', '999991', 150_000],
  ['0000014579 fbn, call 08031234567 after', ACCOUNT, '011'],
  ['call 0803 123 4567 after paying 0000-014-579 G.T.B', ACCOUNT, '058'],
  ['send 5000 0000014579 Zenith', ACCOUNT, '057', 500_000],
  ['0000014579 5000 kuda mfb', ACCOUNT, '50211', 500_000],
  ['Acct:0000014579,Bank:UBA,Amount:12000', ACCOUNT, '033', 1_200_000],
  ['First City Monument Bank 0000014579', ACCOUNT, '214'],
  ['Access Bank (Diamond) 0000014579', ACCOUNT, '063'],
  ['0000014579\nAccess\nAda Obi', ACCOUNT, '044'],
  ['0000014579 9PSB', ACCOUNT, '120001'],
  ['gtbank0000014579', ACCOUNT, '058'],
  ['Unity Okafor 0000014579 Wema Bank', ACCOUNT, '035'],
  ['I no get access to light, send it to 0000014579', ACCOUNT],
  ['from your zenith to 0000014579 first bank', ACCOUNT, '011'],
  ['pay 2 bags at #45,000 by 5pm on 12/01/2027 to 0000014579 fbn, ref 1234567890', ACCOUNT, '011', 4_500_000],
  ['5k now and 10k later to 0000014579 fbn', ACCOUNT, '011'],
  ['send 5.000 to 0000014579 fbn', ACCOUNT, '011'],
  ['send $500 to 0000014579 fbn', ACCOUNT, '011'],
  ['Shop 204, 0000014579 fbn', ACCOUNT, '011'],
])('reads %j', (text, accountNumber, bankCode = undefined, amountKobo = undefined) => {
  expect(parsePaymentText(text)).toEqual({ accountNumber, bankCode, amountKobo });
});

test.each([
  '',
  'good morning',
  'call 08031234567',
  'GTB 08031234567',
  '0000014579 or 0000000220 fbn',
  '000001457 fbn',
  '000001457912 fbn',
])('finds no certain account in %j', (text) => expect(parsePaymentText(text)).toBeUndefined());

test('reads any bank by its name, in any order with any account and amount', () => {
  const parts = fc.tuple(
    fc.stringMatching(/^[0-6]\d{9}$/),
    fc.constantFrom(...BANKS),
    fc.integer({ min: 1, max: 9_999_999 }),
  );
  fc.assert(
    fc.property(
      parts,
      fc.constantFrom(' ', ', ', '\n'),
      fc.nat(2),
      ([accountNumber, bank, naira], separator, turn) => {
        const words = [accountNumber, bank.name.toUpperCase(), `₦${naira.toLocaleString('en-US')}`];
        const text = [...words.slice(turn), ...words.slice(0, turn)].join(separator);
        expect(parsePaymentText(text)).toEqual({
          accountNumber,
          bankCode: bank.code,
          amountKobo: naira * 100,
        });
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test('never throws, and never invents digits', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'0123456789 -.,\nkN₦opay[]:'), maxLength: 60, size: 'max' }),
      (text) => {
        expect(text.replace(/\D/g, '')).toContain(parsePaymentText(text)?.accountNumber ?? '');
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
