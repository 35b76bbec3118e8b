import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { startServerProcess } from '../../apps/server/src/testing/server-process.ts';
import { LAUNCH_OPTIONS } from '../support/chromium.ts';
import { JOURNEYS } from './journeys.ts';
import { LOOKS, wear } from './looks.ts';
import { type Journey, arriveAt, settle } from './steps.ts';
import { drawStrip } from './strip.ts';

const FOLDER = join(tmpdir(), 'naira-wallet-screens');
const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { readme: { type: 'boolean' } },
});
const chosen = Object.entries(JOURNEYS).filter(([name]) => !positionals.length || positionals.includes(name));

const server = await startServerProcess({ flags: ['--demo'] });
const browser = await chromium.launch(LAUNCH_OPTIONS);

async function photograph(journey: Journey): Promise<void> {
  const page = await browser.newPage({ baseURL: server.url, timezoneId: 'Africa/Lagos' });
  page.setDefaultTimeout(20_000);
  for (const [stop, steps] of Object.entries(journey)) {
    await wear(page, LOOKS.light);
    try {
      await arriveAt(page, server, steps);
      await settle(page);
    } catch (error) {
      process.exitCode = 1;
      console.error(`Did not reach ${stop}: ${String(error).slice(0, 200)}`);
    }
    for (const [name, look] of Object.entries(LOOKS)) {
      await wear(page, look);
      await page.screenshot({ path: join(FOLDER, `${stop}.${name}.png`) });
    }
  }
  await page.close();
}

try {
  await Promise.all(chosen.map(([, journey]) => photograph(journey)));
  if (values.readme) await drawStrip(FOLDER, 'docs/screens.png');
  console.log(`The screenshots are in ${FOLDER}`);
} finally {
  await browser.close();
  await server.stop();
}
