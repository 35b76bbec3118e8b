import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { naira } from '@naira/rules';
import { expect } from '@playwright/test';
import { Agent, fetch as fetchWith } from 'undici';
import { startFakes } from '../apps/server/src/testing/fakes/fakes.ts';
import { LIVE_SETTINGS } from '../apps/server/src/testing/live-settings.ts';
import { photoForm } from '../apps/server/src/testing/photos.ts';
import { asTestCustomer } from '../apps/server/src/testing/sandbox-driver.ts';
import { createScratchDatabase } from '../apps/server/src/testing/scratch-database.ts';
import { freePort, postgresProgram } from '../scripts/throwaway-postgres.ts';
import { runAudit, test } from './support/operations.ts';

const SUCCEEDS_AT_FIRST_CHECK = '1000000003';
const PAUSE_PAYMENTS = /```sql\n([^`]+)/.exec(readFileSync('docs/operations.md', 'utf8'))![1];

const run = (program: string, ...words: string[]) =>
  execFileSync(postgresProgram(program), words, { encoding: 'utf8' }).trim();

test('a live node serves TLS itself, with strict headers and no sandbox administrators', async ({
  postgres,
  startNode,
}, info) => {
  const [cert, key] = [info.outputPath('cert.pem'), info.outputPath('key.pem')];
  const selfSigned =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -addext subjectAltName=DNS:localhost';
  execFileSync('openssl', [...selfSigned.split(' '), '-out', cert, '-keyout', key], { stdio: 'pipe' });
  const port = await freePort();
  const fakes = await startFakes();
  const tls = {
    PUBLIC_URL: `https://localhost:${port}`,
    TRUSTED_PROXIES: '',
    TLS_CERT_FILE: cert,
    TLS_KEY_FILE: key,
  };
  const node = await startNode({ port, env: { ...LIVE_SETTINGS, ...fakes.env, ...tls } });

  const dispatcher = new Agent({ connect: { ca: readFileSync(cert) } });
  for (const path of ['/', '/console']) {
    const { status, headers } = await fetchWith(tls.PUBLIC_URL + path, { dispatcher });
    expect(status).toBe(200);
    expect(headers.get('strict-transport-security')).toContain('max-age=31536000');
    expect(headers.get('content-security-policy')).toMatch(
      /^default-src 'self';(?!.*script-src).*frame-ancestors 'none'/,
    );
  }
  await expect(fetch(`http://localhost:${port}/v1/config`)).rejects.toThrow();
  expect(run('psql', postgres.url, '-Atc', 'select count(*) from staff')).toBe('0');

  await node.stop();
  expect(node.process.exitCode).toBe(0);
  await fakes.close();
});

test('metrics are on a port of their own, and answer while the database is away', async ({
  postgres,
  startNode,
}) => {
  const metricsPort = await freePort();
  const node = await startNode({ flags: ['--metrics-port', String(metricsPort)] });
  const scrape = async () => (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();
  const ada = await node.customer({ balanceKobo: naira(10_000) });
  await ada.transfer({ accountNumber: SUCCEEDS_AT_FIRST_CHECK });

  expect((await scrape()).split('\n')).toEqual(
    expect.arrayContaining([
      'wallet_ready 1',
      'wallet_pending_payments 1',
      'wallet_due_work_behind_seconds{work="re-query payments"} 0',
      'wallet_staff_queue_size{queue="failed-messages"} 0',
      'wallet_http_request_duration_seconds_count{route="POST /v1/transfers",status="200"} 1',
    ]),
  );
  expect((await fetch(`${node.url}/metrics`)).status).toBe(404);

  postgres.stop();
  const away = await scrape();
  postgres.start();
  expect(away).toContain('wallet_ready 0');
});

test('a dump restores to sound books, with PINs, files and pending payments', async ({
  postgres,
  startNode,
}, info) => {
  const original = await startNode();
  const ada = await original.customer({ balanceKobo: naira(10_000) });
  const photo = await ada.api('POST /v1/uploads', { query: { purpose: 'selfie' }, form: await photoForm() });
  const pending = await ada.transfer({ accountNumber: SUCCEEDS_AT_FIRST_CHECK });

  const dump = info.outputPath('wallet.dump');
  run('pg_dump', '--format=custom', `--file=${dump}`, postgres.url);
  const { url } = await createScratchDatabase(postgres.url);
  run('pg_restore', '--no-owner', '--single-transaction', `--dbname=${url}`, dump);
  expect(runAudit(url)).toBe('The books are sound.');

  run('psql', url, '-c', PAUSE_PAYMENTS);
  const restored = await startNode({ env: { DATABASE_URL: url } });
  const again = asTestCustomer(ada, restored.clientFor(ada.accessToken));
  await restored.advance(60_000);
  expect((await again.transaction(pending.id)).status).toBe('successful');
  expect((await again.api('GET /v1/uploads/:id', { params: photo })).type).toBe('image/jpeg');

  await expect(again.transfer()).rejects.toMatchObject({ code: 'maintenance' });
  const staff = await restored.staff();
  const { version, config } = await staff.api('GET /ops/v1/config');
  config.maintenance.on = false;
  await staff.api('POST /ops/v1/config/changes', {
    body: { baseVersion: version, config, reason: 'Reconciled' },
  });
  expect((await again.transfer()).status).toBe('successful');
  expect(await again.balance()).toBe(naira(3_980));
});
