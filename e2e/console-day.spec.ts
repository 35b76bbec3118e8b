import AxeBuilder from '@axe-core/playwright';
import { type Page, test as base, expect } from '@playwright/test';
import { samplePhoto } from '../apps/server/src/testing/photos.ts';
import { type ServerProcess, startServerProcess } from '../apps/server/src/testing/server-process.ts';
import { createScratchDatabase } from '../apps/server/src/testing/scratch-database.ts';
import { DESKTOP, decide, openConsole, sideBar } from './support/console.ts';

const NARROW = { ...DESKTOP, width: 1100 };

/** The first test only looks, and the second then empties the same demo's queues. */
const test = base.extend<object, { demo: ServerProcess }>({
  demo: [
    async ({ browserName: _ }, use) => {
      const postgres = process.env.TEST_DATABASE_URL;
      const database = postgres ? await createScratchDatabase(postgres) : undefined;
      const server = await startServerProcess({ env: { DATABASE_URL: database?.url }, flags: ['--demo'] });
      await use(server);
      await server.stop();
      await database?.drop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],
});
test.describe.configure({ timeout: 480_000 });
test.afterEach(({ browser }) => Promise.all(browser.contexts().map((context) => context.close())));

const listed = (page: Page) => page.getByRole('navigation', { name: 'List' }).getByRole('link');
const loaded = (page: Page) => expect(page.getByRole('status', { name: 'Loading' })).toHaveCount(0);

async function visit(page: Page, title: string) {
  await sideBar(page)
    .getByRole('link', { name: new RegExp(`^${title}( \\d+)?$`) })
    .click();
  await page.getByRole('heading', { level: 1, name: title, exact: true }).waitFor();
  await loaded(page);
}

async function openItem(page: Page, queue: string, text: string) {
  await visit(page, queue);
  await listed(page).filter({ hasText: text }).click();
}

async function search(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Search' }).fill(text);
  await page.keyboard.press('Enter');
}

/** Wide and light, then narrow and dark. */
async function inspect(page: Page, name: string) {
  for (const [colorScheme, size] of [
    ['light', DESKTOP],
    ['dark', NARROW],
  ] as const) {
    await page.setViewportSize(size);
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html')).toHaveAttribute('data-mantine-color-scheme', colorScheme);
    await loaded(page);
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .withTags(['wcag2a', 'wcag2aa'])
      .analyze();
    expect
      .soft(
        violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`),
        `${name}, ${colorScheme}`,
      )
      .toEqual([]);
    const tooWide = await page
      .locator('main, main section')
      .evaluateAll((boxes) =>
        boxes
          .filter((box) => box.scrollWidth > box.clientWidth + 1)
          .map((box) => box.textContent.slice(0, 40)),
      );
    expect.soft(tooWide, `${name}, ${size.width} wide`).toEqual([]);
  }
}

test('every page, with data, meets WCAG AA and fits its window', async ({ browser, demo }) => {
  const page = await openConsole(browser, demo, 'admin', { reducedMotion: 'reduce' });
  await page.getByRole('heading', { name: 'Volume' }).waitFor();
  for (const link of await sideBar(page).locator('a[href^="/"]').allTextContents()) {
    const title = link.replace(/\d+$/, '');
    await visit(page, title);
    const items = await listed(page).all();
    if (items.length === 0) await inspect(page, title);
    for (const item of items) {
      await page.keyboard.press('j');
      await expect(item).toHaveAttribute('aria-current', 'true');
      await inspect(page, title);
    }
  }

  await search(page, 'adaeze');
  await page.getByRole('heading', { name: 'Adaeze Okafor' }).waitFor();
  for (const tab of await page.getByRole('tab').all()) {
    await tab.click();
    await expect(tab).toHaveAttribute('aria-selected', 'true');
    await inspect(page, await tab.innerText());
  }
  await page.getByRole('tab', { name: 'Schedules' }).click();
  await page.getByRole('tabpanel', { name: 'Schedules' }).getByRole('link').first().click();
  await page.getByRole('heading', { name: 'Transaction', exact: true }).waitFor();
  await inspect(page, 'A scheduled payment');

  await page.getByRole('link', { name: 'Adaeze Okafor' }).click();
  await page.getByRole('tab', { name: 'POS' }).click();
  await page.getByRole('tabpanel', { name: 'POS' }).getByRole('link').click();
  await page.getByRole('heading', { name: 'Trading days' }).waitFor();
  await inspect(page, 'A trading terminal');
  await page.getByRole('button', { name: 'Unlink' }).click();
  await expect(page.getByRole('dialog')).toHaveCSS('opacity', '1');
  await inspect(page, 'A decision');
});

test('three people empty every queue, and the books stay sound', async ({ browser, demo }) => {
  const support = await openConsole(browser, demo, 'support');
  await openItem(support, 'Loans', 'Ngozi Eze');
  await expect(support.getByRole('heading', { name: 'Borrower and guarantors' })).toBeVisible();
  await expect(support.getByRole('button', { name: 'Approve' })).toBeHidden();
  await openItem(support, 'Chats', 'Halima Sani');
  await support.getByLabel('Reply or note').fill('It will be confirmed today.');
  await support.keyboard.press('Control+Enter');
  await expect(support.getByText('Nobody is waiting for a reply')).toBeVisible();

  const lead = await openConsole(browser, demo, 'operations');
  await visit(lead, 'Identity checks');
  await lead.keyboard.press('j');
  await lead.getByRole('button', { name: 'Approve' }).waitFor();
  for (const key of ['Tab', 'Tab', 'Enter']) await lead.keyboard.press(key);
  await expect(lead.getByLabel('Reason')).toBeFocused();
  await lead.keyboard.type('The face matches');
  await lead.keyboard.press('Control+Enter');
  await expect(lead.getByText('Nobody is waiting')).toBeVisible();
  await expect(lead.getByRole('region', { name: 'Detail' })).toContainText('Verified');

  await openItem(lead, 'Cases', 'Account recovery');
  await decide(lead, 'Restore access', 'The selfies match');
  await openItem(lead, 'Cases', 'Stuck payment');
  await decide(lead, 'Settle as unpaid', 'The bank has no record');
  await openItem(lead, 'Cases', 'Money in suspense');
  await decide(lead, 'Record as returned', 'RT-2291');
  await openItem(lead, 'Loans', 'Ngozi Eze');
  await decide(lead, 'Approve', 'Steady inflows');
  await openItem(lead, 'POS terminals', 'Halima Sani');
  await decide(lead, 'Confirm owner', 'On the merchant list');
  await openItem(lead, 'Deletions', 'Segun Ojo');
  await decide(lead, 'Delete account', 'Nothing is held or owed');

  await openItem(lead, 'CAC filings', 'Halima Sani Fabrics');
  await decide(lead, 'Start review', 'Sent to the Commission');
  await lead.getByRole('button', { name: 'Approve', exact: true }).click();
  const certificate = { name: 'certificate.jpg', mimeType: 'image/jpeg', buffer: await samplePhoto() };
  await lead.getByRole('dialog').locator('input[type=file]').setInputFiles(certificate);
  await lead.getByLabel('Registration number').fill('BN 7304600');
  await lead.getByLabel('Reason').fill('The certificate has arrived');
  await lead.keyboard.press('Control+Enter');
  await expect(lead.getByRole('dialog')).toBeHidden();
  await expect(lead.getByRole('button', { name: 'Correct' })).toBeVisible();

  const admin = await openConsole(browser, demo, 'admin');
  await visit(admin, 'Approvals');
  for (const left of [4, 3, 2, 1]) {
    await expect(listed(admin)).toHaveCount(left);
    await admin.keyboard.press('j');
    await expect(listed(admin).first()).toHaveAttribute('aria-current', 'true');
    await decide(admin, 'Approve', 'Checked');
  }
  await visit(admin, 'Failed messages');
  await admin.getByRole('button', { name: /^Drop/ }).first().click();
  await admin.getByLabel('Reason').fill('The mailbox is full');
  await admin.keyboard.press('Control+Enter');

  await expect(sideBar(lead).getByRole('link', { name: /\d$/ })).toHaveCount(0);
  await visit(lead, 'Ledger');
  await lead.getByRole('button', { name: 'Run the audit' }).click();
  await expect(lead.getByText('The books are sound.')).toBeVisible();
});
