import { expect, jest, test } from '@jest/globals';
import { naira } from '@naira/rules';
import { fireEvent, screen } from '@testing-library/react-native';
import { PIN, refuse } from '../../testing/fake-server';
import { enterPin, openApp, press } from '../../testing/phone';

test('an application carries the total that was shown, and a refusal loses nothing typed', async () => {
  const apply = jest.fn((_request: { body: object }) => refuse('price_changed'));
  await openApp(
    {},
    {
      'GET /v1/loans/eligibility': () => ({
        eligible: true,
        maxKobo: naira(150_000),
        reasons: [],
        checks: [],
      }),
      'GET /v1/loans': () => ({ items: [], nextCursor: null }),
      'POST /v1/loans/guarantor-look-ups': ({ body }) => ({ phone: body.phone, name: 'Tunde Bakare' }),
      'POST /v1/loans': apply,
    },
  );
  fireEvent.press(screen.getByText('Loans'));
  await press('Apply for a loan');
  fireEvent.changeText(screen.getByLabelText('Amount'), '100000');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Stock');
  fireEvent.changeText(screen.getByLabelText('Guarantor'), '0802 000 1111');
  await screen.findByText('Tunde Bakare', {}, { timeout: 20_000 });
  await press('Continue');
  expect(await screen.findByText('₦37,333.34')).toBeTruthy();
  await press('Confirm');
  await enterPin(PIN);
  await press('Go back');

  expect(apply.mock.lastCall?.[0].body).toMatchObject({
    guarantorPhones: ['+2348020001111'],
    expectedTotalKobo: naira(112_000),
  });
  expect(screen.getByDisplayValue('Stock')).toBeTruthy();
});
