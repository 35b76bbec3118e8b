// Installs the package outside the checkout and uses it. `git` installs the last commit by its URL, in place of a tarball.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { naira } from '@naira/rules';
import { startServerProcess } from '../apps/server/src/testing/server-process.ts';

const folder = mkdtempSync(join(tmpdir(), 'naira-package-'));

function npm(cwd: string, ...words: string[]): void {
  execFileSync('npm', [...words, '--loglevel=error'], { cwd, stdio: 'inherit' });
}

function packTarball(): string {
  npm('.', 'pack', '--pack-destination', folder);
  return `./${readdirSync(folder)[0]}`;
}

async function checkPage(url: string): Promise<void> {
  const page = await (await fetch(url, { headers: { accept: 'text/html' } })).text();
  const script = /<script[^>]* src="([^"]+)"/.exec(page)?.[1];
  assert(script, `${url} names no script`);
  const response = await fetch(new URL(script, url));
  assert.match(response.headers.get('content-type') ?? '', /javascript/, `${script} is not served`);
  await response.arrayBuffer();
}

try {
  const source = process.argv[2] === 'git' ? `git+${pathToFileURL('.').href}` : packTarball();
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(folder, 'install', '--prefer-offline', '--no-audit', '--no-fund', source);

  const server = await startServerProcess({ cli: join(folder, 'node_modules/.bin/naira-wallet') });
  try {
    await checkPage(`${server.url}/`);
    await checkPage(`${server.url}/console`);
    const customer = await server.customer({ balanceKobo: naira(10_000) });
    assert.equal((await customer.transfer()).status, 'successful');
    assert.equal(await customer.balance(), naira(6_990));
  } finally {
    await server.stop();
  }
  console.log(`Installed from ${source}, it serves the app and the console and completes a transfer.`);
} finally {
  rmSync(folder, { recursive: true });
}
