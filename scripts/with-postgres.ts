// Runs a command with TEST_DATABASE_URL pointing at a throwaway PostgreSQL server.
import { spawnSync } from 'node:child_process';
import { startThrowawayPostgres } from './throwaway-postgres.ts';

const [command = '', ...options] = process.argv.slice(2);
const postgres = await startThrowawayPostgres({ fsync: 'off' });
// An interrupt ends the command; this process stays to clean up.
process.on('SIGINT', () => undefined);
const { status } = spawnSync(command, options, {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: postgres.url },
});
postgres.remove();
process.exitCode = status ?? 1;
