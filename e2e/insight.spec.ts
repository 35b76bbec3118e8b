import { DAY_MS, naira } from '@naira/rules';
import { openApp, press } from './support/app.ts';
import { expect, test } from './support/fixtures.ts';

test('monthly insight shows each month by category, with fees, and follows new payments', async ({
  page,
  server,
}) => {
  const ada = await server.customer({ balanceKobo: naira(250_000) });
  const { today } = await ada.api('GET /v1/wallet');
  await ada.transfer({ amountKobo: naira(60_000) });
  // To the start of next month, whichever this one is.
  await server.advance((33 - Number(today.slice(-2))) * DAY_MS);
  await server.deposit(ada, naira(120_000));
  await ada.transfer({ amountKobo: naira(30_000) });
  await ada.transfer({ accountNumber: '1000000001' });
  const meter = { billerCode: 'ikeja-electric', productCode: 'prepaid', customerId: '45000000000' };
  await ada.api('POST /v1/bills', { body: { ...ada.pay(), ...meter, amountKobo: naira(10_000) } });

  await openApp(page, ada);
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await page.getByRole('button', { name: 'Monthly insight' }).click();
  await expect(page.getByTestId('Money in')).toHaveText('₦120,000.00');
  await expect(page.getByTestId('Money out')).toHaveText('₦40,000.00');
  await expect(page.getByTestId('Fees paid')).toHaveText('₦25.00');
  await expect(page.getByTestId('categories')).toHaveText(/Transfers₦30,000.0075%.*Electricity₦10,000.0025%/);
  await expect(page.getByRole('img', { name: /month by month.*₦60,000.00, \w+ ₦40,000.00/ })).toBeVisible();

  await ada.transfer();
  await expect(page.getByTestId('Fees paid')).toHaveText('₦35.00');

  await press(page, 'Earlier month');
  await page.getByRole('radio', { name: 'Money in' }).click();
  await expect(page.getByTestId('categories')).toContainText('Transfers in₦250,000.00');
  await expect(page.getByTestId('Fees paid')).toHaveText('₦50.00');
  await expect(page.getByRole('button', { name: 'Earlier month' })).toBeDisabled();
});
