import { expect, jest, test } from '@jest/globals';
import { type Biller, naira } from '@naira/rules';
import { fireEvent, screen } from '@testing-library/react-native';
import { PIN, TOKEN_PURCHASE } from '../../testing/fake-server';
import { enterPin, openApp, press } from '../../testing/phone';

const PATIENCE = { timeout: 20_000 };

const JAMB: Biller = {
  code: 'jamb',
  name: 'JAMB',
  category: 'exam',
  customerField: { kind: 'text', label: 'Profile code' },
  products: [{ code: 'utme', name: 'UTME', priceKobo: naira(7_700), deliverable: 'pins' }],
};

test("the form takes its fields and price from the server's catalogue", async () => {
  const buy = jest.fn((_request: { body: object }) => TOKEN_PURCHASE);
  await openApp(
    {},
    {
      'GET /v1/billers': () => ({ items: [JAMB] }),
      'POST /v1/bills/resolve': () => ({ customerName: 'TUNDE BAKARE', minKobo: null }),
      'POST /v1/bills': buy,
    },
  );
  await press('Exam PINs');
  fireEvent.changeText(await screen.findByLabelText('Profile code', {}, PATIENCE), '01234 56789');
  fireEvent.press(screen.getByRole('radio', { name: 'JAMB' }));
  await screen.findByText('TUNDE BAKARE', {}, PATIENCE);
  expect(screen.queryByLabelText('Quantity')).toBeNull();
  await press('Continue');
  await press('Confirm');
  await enterPin(PIN);

  expect(buy.mock.lastCall?.[0].body).toMatchObject({
    billerCode: 'jamb',
    productCode: 'utme',
    customerId: '0123456789',
    amountKobo: 770_000,
    quantity: 1,
  });
});

test("paying again fills the form, and the meter's own minimum stops it before the PIN", async () => {
  await openApp(
    {},
    { 'POST /v1/bills/resolve': () => ({ customerName: 'TUNDE BAKARE', minKobo: naira(5_000) }) },
  );
  await press(/Ikeja Electric/);
  await press('Pay again');
  await screen.findByText('TUNDE BAKARE', {}, PATIENCE);
  expect(screen.getByDisplayValue('45000000000')).toBeTruthy();
  await press('Continue');

  expect(await screen.findByText('The least you can pay is ₦5,000.')).toBeTruthy();
});

test('a category that no provider serves says so', async () => {
  await openApp({}, { 'GET /v1/billers': () => ({ items: [JAMB] }) });
  await press('Betting');
  expect(await screen.findByText('Not available for now', {}, PATIENCE)).toBeTruthy();
});
