import { DAY_MS, naira } from '@naira/rules';
import { confirmPayment, openApp, press } from './support/app.ts';
import { expect, test } from './support/fixtures.ts';

test('transactions are grouped by day, filtered, searched and paid again', async ({ page, server }) => {
  const ada = await server.customer({ balanceKobo: naira(50_000) });
  await ada.transfer({
    accountNumber: '8031234567',
    amountKobo: naira(5_000),
    narration: 'Rent for Adéṣọ̀lá',
  });
  await server.advance(DAY_MS);
  await ada.transfer({ accountNumber: '1000000001' });
  await ada.api('POST /v1/bills', { body: { ...ada.pay(), billerCode: 'waec' } });
  await openApp(page, ada);
  await press(page, 'See all');
  const rows = page.getByRole('button', { name: /[+−]₦/ });

  await expect(page.getByRole('heading', { name: /^(Today|Yesterday)$/ })).toHaveCount(2);
  await page.getByRole('radio', { name: 'Bill', exact: true }).click();
  await expect(rows).toHaveText([/WAEC/]);
  await page.getByRole('radio', { name: 'All', exact: true }).click();

  await press(page, 'Filter');
  await page.getByRole('radio', { name: 'Failed' }).click();
  await press(page, 'Today');
  await press(page, 'Apply');
  await expect(rows).toHaveText([/BISI ADEYEMI/]);
  await press(page, 'Failed');
  await expect(rows).toHaveCount(2);

  await page.getByLabel('Search').fill('adesola 5k');
  await expect(page.getByText('No match', { exact: true })).toBeVisible();
  await press(page, 'Filter');
  await press(page, 'Clear');
  await expect(rows).toHaveText([/TUNDE BAKARE/]);

  await rows.click();
  await press(page, 'Pay again');
  await press(page, 'Continue');
  await confirmPayment(page, ada.pin);
  await expect.poll(() => ada.balance()).toBe(naira(34_980));
});

test('the list loads more as it is scrolled', async ({ page, server }) => {
  const ada = await server.customer({ balanceKobo: naira(50_000) });
  await Promise.all(Array.from({ length: 70 }, () => ada.transfer({ amountKobo: naira(100) })));
  await openApp(page, ada, '/transactions');
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    await expect(page.getByRole('button', { name: /\+₦50,000\.00/ })).toBeVisible({ timeout: 500 });
  }).toPass();
});
