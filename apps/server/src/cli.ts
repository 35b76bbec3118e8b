#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { Command, InvalidArgumentError, Option } from 'commander';
import { audit } from './commands/audit.ts';
import { type ServeOptions, serve } from './commands/serve.ts';
import { StartupError } from './platform/startup-error.ts';

const PUBLIC_DIR = fileURLToPath(new URL('public', import.meta.url));

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65_535)
    throw new InvalidArgumentError('Give a number from 0 to 65535.');
  return Number(text);
}

const dataDir = new Option('--data-dir <dir>', "the embedded database and the sandbox's secrets").default(
  '.data',
);
const program = new Command('naira-wallet');

program
  .command('serve')
  .description('migrate, then serve the app, the console and the API, and run due work')
  .option('--port <number>', 'the port to listen on', parsePort, 3000)
  .option('--host <address>', 'the address to listen on', '127.0.0.1')
  .addOption(dataDir)
  .action((options: ServeOptions) => serve(options, PUBLIC_DIR));

program
  .command('audit')
  .description('check the books; the exit status is 0 only if they are sound')
  .addOption(dataDir)
  .action((options: { dataDir: string }) => audit(options.dataDir));

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
