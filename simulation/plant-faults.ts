// `npm run simulate:faults`: puts one fault at a time into a copy of the server, and runs the quick simulation on it.
import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { QUICK_RUN } from './options.ts';

const FAULTS: [about: string, file: string, sound: string, faulty: string][] = [
  [
    'A timeout is refunded',
    'checkout/provider-calls.ts',
    "return { status: 'pending' };",
    "return { status: 'failed', message: '' };",
  ],
  ['The refusal of a resend is refunded', 'checkout/judge-report.ts', "step === 'resent'", 'false'],
  ['A pending order is sent again', 'checkout/requery.ts', " || outcome.status !== 'not_found'", ''],
  ['A return after success is ignored', 'checkout/judge-report.ts', "? 'recheck' :", "? 'no change' :"],
  [
    'A refund keeps the fee',
    'ledger/movements.ts',
    'const charge of transaction.charges',
    'const charge of []',
  ],
  ["A refund keeps the day's allowance", 'ledger/books.ts', 'kobo(-transaction.amountKobo)', 'kobo(0)'],
  [
    "A batch reads a plan's stored balance",
    'features/vault/plan-rows.ts',
    'books.pocketBalance(plan.id)',
    'plan.balanceKobo',
  ],
  ['An early withdrawal keeps its interest', 'features/vault/plan-payments.ts', 'koboDays: 0,', ''],
  ['A credit collects no arrears', 'features/loans/loans.ts', 'react: collectFromCredits,', ''],
  [
    'An account that is being deleted takes a deposit',
    'checkout/deposits/receive-deposit.ts',
    ' && open.has(userId)',
    '',
  ],
];

const root = fileURLToPath(new URL('..', import.meta.url));
const copy = mkdtempSync(join(tmpdir(), 'naira-faults-'));
process.once('exit', () => rmSync(copy, { recursive: true }));
for (const path of ['apps/server', 'scripts', 'simulation', 'package.json']) {
  cpSync(join(root, path), join(copy, path), { recursive: true });
}
symlinkSync(join(root, 'node_modules'), join(copy, 'node_modules'));

if (firstDifference()) throw new Error('The simulation fails without any fault planted');
for (const [about, file, sound, faulty] of FAULTS) {
  const path = join(copy, 'apps/server/src', file);
  const source = readFileSync(path, 'utf8');
  if (source.split(sound).length !== 2) throw new Error(`${file} must hold "${sound}" exactly once`);
  writeFileSync(path, source.replace(sound, faulty));
  const difference = firstDifference();
  writeFileSync(path, source);
  console.log(difference ? `Caught: ${about}\n  ${difference.slice(0, 200)}` : `MISSED: ${about}`);
  if (!difference) process.exitCode = 1;
}

function firstDifference(): string | undefined {
  const options = Object.entries(QUICK_RUN).map(([name, value]) => `--${name}=${value}`);
  const { status, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'simulation/run.ts', ...options],
    {
      cwd: copy,
      encoding: 'utf8',
    },
  );
  const difference = /after \d+ operations: .*/.exec(stderr)?.[0];
  if (status !== 0 && !difference) throw new Error(`The simulation did not run:\n${stderr}`);
  return difference;
}
