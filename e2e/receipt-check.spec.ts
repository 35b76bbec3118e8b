import { MINUTE_MS, formatCode, naira } from '@naira/rules';
import { openApp } from './support/app.ts';
import { expect, test } from './support/fixtures.ts';

test("a shop types a receipt's code, without scripts, and sees the payment turn from pending to reversed", async ({
  page,
  browser,
  server,
}) => {
  const ada = await server.customer({ balanceKobo: naira(10_000) });
  const { id, verificationCode } = await ada.transfer({ accountNumber: '1000000002' });
  await openApp(page, ada, `/transactions/${id}`);
  await expect(page.getByText(formatCode(verificationCode))).toBeVisible();

  const shop = await browser.newPage({ javaScriptEnabled: false });
  const check = async (typed: string) => {
    await shop.getByLabel('Receipt code').fill(typed);
    await shop.getByRole('button', { name: 'Check receipt' }).click();
  };
  await shop.goto(`${server.url}/r`);
  await check('AAAA-BBBB-CCCC');
  await expect(shop.getByRole('heading')).toHaveText('This receipt is not ours');

  await check(formatCode(verificationCode).toLowerCase().replaceAll('0', 'o').replaceAll('1', 'l'));
  await expect(shop.getByText('Do not hand over goods yet')).toBeVisible();
  await expect(shop.getByText('₦3,000.00')).toBeVisible();

  await server.advance(MINUTE_MS);
  await shop.getByRole('link', { name: 'Check again' }).click();
  await expect(shop.getByRole('heading')).toHaveText('Payment reversed');

  await shop.goto(`${server.url}/r/${(await ada.transfer()).verificationCode}`);
  await expect(shop.getByRole('heading')).toHaveText('Payment successful');
  await shop.close();
});
