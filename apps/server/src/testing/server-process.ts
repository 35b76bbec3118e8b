import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, openSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import type { Environment } from '../platform/settings.ts';
import { type SandboxDriver, TEST_SECRETS, driveSandbox } from './sandbox-driver.ts';

export const BUILT_CLI = fileURLToPath(new URL('../../../../dist/cli.js', import.meta.url));

export interface ServerProcess extends SandboxDriver {
  process: ChildProcess;
  /** All that it has printed and logged. */
  output(): string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export interface ServerProcessOptions {
  env?: Environment;
  port?: number;
  cli?: string;
  flags?: string[];
}

/** Starts the built server as an operator would. Without DATABASE_URL it gets an embedded database of its own. */
export async function startServerProcess({
  env,
  port = 0,
  cli = BUILT_CLI,
  flags = [],
}: ServerProcessOptions = {}): Promise<ServerProcess> {
  const folder = mkdtempSync(join(tmpdir(), 'naira-wallet-'));
  const logPath = join(folder, 'server.log');
  const logFile = openSync(logPath, 'a');
  const child = spawn(
    process.execPath,
    [cli, 'serve', '--port', String(port), '--data-dir', join(folder, 'data'), ...flags],
    {
      env: { ...process.env, DATABASE_URL: '', ...TEST_SECRETS, ...env },
      stdio: ['ignore', logFile, logFile],
    },
  );
  const exited = once(child, 'exit');
  const output = (): string => readFileSync(logPath, 'utf8');

  let listeningPort: string | undefined;
  while (!(listeningPort = /App +\S+:(\d+)/.exec(output())?.[1])) {
    if (child.exitCode !== null || child.signalCode)
      throw new Error(`The server did not start:\n${output()}`);
    await sleep(50);
  }
  return {
    ...driveSandbox(`http://localhost:${listeningPort}`),
    process: child,
    output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
