import { expect, jest, test } from '@jest/globals';
import { addDays, lagosDay, naira } from '@naira/rules';
import { fireEvent, screen } from '@testing-library/react-native';
import { PIN } from '../../testing/fake-server';
import { enterPin, openApp, press } from '../../testing/phone';

const terms = { name: 'NGOZI EZE', detail: 'First Bank', amountKobo: naira(3000), feeKobo: naira(10) };
const payee = { id: 'payee-1', kind: 'bank', code: '011', number: '0000000220', providerName: 'First Bank' };
const timing = { frequency: 'weekly', startOn: addDays(lagosDay(new Date()), 1), endOn: null };

test('a saved payee is scheduled weekly for the name and fee that were shown', async () => {
  const create = jest.fn(({ body }) => ({ ...body, ...terms, id: 'schedule-1', status: 'active' }));
  await openApp(
    {},
    {
      'GET /v1/payees': () => ({ items: [{ ...payee, name: terms.name, nickname: 'Mama' }] }),
      'POST /v1/accounts/resolve': () => ({ accountName: terms.name, isVerified: true }),
      'POST /v1/schedules/preview': () => ({ ...terms, holderName: terms.name, charges: [] }),
      'POST /v1/schedules': create,
    },
  );
  await press('Send');
  await press(/^Mama/);
  await press('Schedule or repeat');
  fireEvent.changeText(await screen.findByLabelText('Amount'), '3000');
  fireEvent.press(screen.getByText('Weekly'));
  await press('Continue');
  await press('Confirm');
  await enterPin(PIN);

  expect(await screen.findByText('Active')).toBeTruthy();
  expect(create.mock.calls[0][0].body).toMatchObject({
    ...timing,
    order: { transfer: { bankCode: '011', accountNumber: '0000000220' } },
    expectedFeeKobo: naira(10),
    expectedName: 'NGOZI EZE',
  });
});
