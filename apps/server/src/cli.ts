#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { Command, InvalidArgumentError, Option } from 'commander';
import { createAdministrators, resetStaff } from './commands/administrators.ts';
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
  .option('--metrics-port <number>', 'serve Prometheus metrics on this port', parsePort)
  .option('--metrics-host <address>', 'the address for metrics; keep it private', '127.0.0.1')
  .option('--demo', 'fill an empty sandbox with a shop owner, her history and work for staff')
  .addOption(dataDir)
  .action((options: ServeOptions) => serve(options, PUBLIC_DIR));

program
  .command('audit')
  .description('check the books; the exit status is 0 only if they are sound')
  .addOption(dataDir)
  .action((options: { dataDir: string }) => audit(options.dataDir));

program
  .command('create-admins')
  .description('create the first two administrators, and print their setup codes')
  .argument('<first>', 'written as "Name <email>"')
  .argument('<second>', 'another person, who will approve what the first asks for')
  .addOption(dataDir)
  .action((first: string, second: string, options: { dataDir: string }) =>
    createAdministrators([first, second], options.dataDir),
  );

program
  .command('reset-staff')
  .description("replace a member of staff's password and authenticator with a setup code")
  .argument('<email>')
  .addOption(dataDir)
  .action((email: string, options: { dataDir: string }) => resetStaff(email, options.dataDir));

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
