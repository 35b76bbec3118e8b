import { randomUUID } from 'node:crypto';
import { naira } from '@naira/rules';
import type { Page } from '@playwright/test';
import { samplePhoto } from '../apps/server/src/testing/photos.ts';
import { openApp, press, unlockApp } from './support/app.ts';
import { openConsole, sideBar } from './support/console.ts';
import { expect, test } from './support/fixtures.ts';

const MARKUP = '<img src=x onerror="document.title=1"><b>bold</b>';

async function write(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await press(page, 'Send message');
}

async function answer(desk: Page, text: string, button = 'Reply') {
  await desk.getByLabel('Reply or note').fill(text);
  await press(desk, button);
  await expect(desk.getByLabel('Reply or note')).toHaveValue('');
}

const bubble = (page: Page, text: string) => page.getByTestId('chat-message').filter({ hasText: text });

test('a customer reports a payment, and an agent answers with its timeline beside the thread', async ({
  page,
  browser,
  server,
}) => {
  const ada = await server.customer({ firstName: 'Halima', balanceKobo: naira(10_000) });
  const payment = await ada.transfer({ accountNumber: '1000000004' });
  const desk = await openConsole(browser, server, 'support');
  await sideBar(desk)
    .getByRole('link', { name: /^Chats/ })
    .click();

  await openApp(page, ada, `/transactions/${payment.id}`);
  await press(page, 'Report issue');
  await write(page, MARKUP);
  await expect(bubble(page, MARKUP)).toContainText(/₦3,000.00 · Pending.*Sent$/s);

  await desk.getByRole('link', { name: /Halima Okafor.*Unread/ }).click();
  await expect(desk.getByRole('log')).toContainText(MARKUP);
  await expect(desk.getByLabel('Reported payment')).toContainText('Sent to the provider');
  await expect(bubble(page, MARKUP)).toContainText('Read');

  await answer(desk, 'Bank is slow today', 'Save as private note');
  await answer(desk, '<i>We are checking</i> with the bank.');
  await expect(bubble(page, '<i>We are checking</i>')).toBeVisible();
  await expect(desk.getByRole('article').last()).toContainText('Read');
  await expect(page.getByText('Bank is slow today')).toHaveCount(0);
  await expect(desk.getByLabel('Assigned to')).toHaveValue(desk.staff.id);

  await press(page, 'Back');
  await press(page, 'Back');
  await answer(desk, 'It has arrived.');
  await press(page, 'Chat with support, 1 new');
  await expect(bubble(page, 'It has arrived.')).toBeVisible();
  await press(desk, 'Close chat');
  await expect(desk.getByLabel('Detail').getByText('Closed')).toBeVisible();
});

test('offline messages are queued, survive a restart, and arrive once and in order', async ({
  page,
  context,
  browser,
  server,
}) => {
  const ada = await server.customer();
  await openApp(page, ada, '/chat');
  await write(page, 'zero');
  await expect(bubble(page, 'zero')).toContainText('Sent');

  await context.setOffline(true);
  await write(page, 'one');
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Attach a photo');
  await (await chooser).setFiles({ name: 'slip.png', mimeType: 'image/png', buffer: await samplePhoto() });
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await write(page, 'two');
  await write(page, 'three');
  await expect(bubble(page, 'Queued')).toHaveCount(3);

  // The app restarts while its messages still cannot get through. Then the first arrives, but its answer is lost.
  const writes = /\/v1\/(chat\/messages|uploads\?)/;
  await page.route(writes, (route) => route.abort());
  await context.setOffline(false);
  await page.goto('/chat');
  await unlockApp(page, ada.pin);
  await expect(bubble(page, 'Queued')).toHaveCount(3);
  let isAnswerLost = false;
  await page.route(writes, async (route) => {
    if (isAnswerLost || route.request().method() !== 'POST') return route.continue();
    isAnswerLost = true;
    await route.fetch();
    return route.abort();
  });

  const desk = await openConsole(browser, server, 'support');
  await desk.goto(`/console/chats/${ada.id}`);
  await expect(desk.getByRole('article')).toHaveText([/^zero/, /^one/, /^two/, /^three/], {
    timeout: 20_000,
  });
  await expect(desk.getByRole('article').nth(2).getByRole('img', { name: 'Photo' })).toBeVisible();
  await expect(bubble(page, 'Read')).toHaveCount(4);
  await expect(page.getByTestId('chat-message')).toHaveCount(4);
  expect(isAnswerLost).toBe(true);
});

test('a long thread opens at its end, follows new messages and scrolls back to its start', async ({
  page,
  server,
}) => {
  const ada = await server.customer();
  for (let count = 1; count <= 45; count++) {
    await ada.api('POST /v1/chat/messages', { body: { clientId: randomUUID(), text: `Message ${count}.` } });
  }
  await openApp(page, ada, '/chat');
  await expect(bubble(page, 'Message 45.')).toBeInViewport();
  const agent = await server.staff('support');
  await agent.api('POST /ops/v1/chats/:id/messages', {
    params: { id: ada.id },
    body: { clientId: randomUUID(), text: 'Sorry for the wait' },
  });
  await expect(bubble(page, 'Sorry for the wait')).toBeInViewport();

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(bubble(page, 'Message 1.')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100], timeout: 20_000 });
  await write(page, 'Thank you');
  await expect(bubble(page, 'Thank you')).toBeInViewport();
});

test('notifications show a badge on Home, which reading clears, and open what they are about', async ({
  page,
  server,
}) => {
  const ada = await server.customer();
  await openApp(page, ada);
  await server.deposit(ada, naira(2500));
  await page.getByRole('button', { name: /^Notifications, \d new/ }).click();
  const credit = page.getByTestId('notification').filter({ hasText: '₦2,500.00 received' });
  await expect(credit).toContainText('New');
  await credit.click();
  await expect(page.getByRole('heading', { name: 'Receipt' })).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Back');
  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});
