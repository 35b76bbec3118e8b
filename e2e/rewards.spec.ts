import { naira } from '@naira/rules';
import { confirmPayment, openApp, press } from './support/app.ts';
import { expect, test } from './support/fixtures.ts';

test('Check 10: referral withdrawal', async ({ page, server }) => {
  const ada = await server.customer({ balanceKobo: naira(2_000) });
  const { referralCode } = await ada.api('GET /v1/rewards');
  const tunde = await server.customer({
    referralCode,
    firstName: 'Tunde',
    lastName: 'Bakare',
    balanceKobo: naira(5_000),
  });
  await openApp(page, ada);

  await press(page, 'Rewards');
  await expect(page.getByText(referralCode)).toBeVisible();
  await expect(page.getByText('Tunde B.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Withdraw to balance' })).toBeDisabled();

  await tunde.transfer({ amountKobo: naira(1_000) });
  await expect(page.getByTestId('commission')).toHaveText('₦500.00');
  await press(page, 'Withdraw to balance');
  await confirmPayment(page, ada.pin);
  await expect(page.getByRole('heading', { name: 'Receipt' })).toBeVisible();

  await press(page, 'Back');
  await expect(page.getByTestId('commission')).toHaveText('₦0.00');
  await press(page, 'Back');
  await expect(page.getByTestId('balance')).toHaveText('₦2,500.00');
});
