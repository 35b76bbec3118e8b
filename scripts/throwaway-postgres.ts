import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export interface ThrowawayPostgres {
  url: string;
  dataDir: string;
  /** For starting it again after it has been stopped or killed. */
  start(): void;
  stop(): void;
  remove(): void;
}

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** In POSTGRES_BIN, or Debian's newest version, or else on PATH. */
export function postgresProgram(name: string): string {
  const versions = existsSync(DEBIAN_VERSIONS)
    ? readdirSync(DEBIAN_VERSIONS).sort((a, b) => Number(b) - Number(a))
    : [];
  return join(
    process.env.POSTGRES_BIN ?? (versions[0] ? join(DEBIAN_VERSIONS, versions[0], 'bin') : ''),
    name,
  );
}

export async function freePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** A PostgreSQL server of its own on a loopback port, with `settings` on top of the defaults. */
export async function startThrowawayPostgres(
  settings: Record<string, string> = {},
): Promise<ThrowawayPostgres> {
  const dataDir = mkdtempSync(join(tmpdir(), 'naira-postgres-'));
  const owner = unprivilegedOwner();
  if (owner) chownSync(dataDir, owner.uid, owner.gid);
  const run = (name: string, ...options: string[]): void =>
    void execFileSync(postgresProgram(name), ['-D', dataDir, ...options], {
      ...owner,
      cwd: dataDir,
      stdio: 'pipe',
    });

  const port = await freePort();
  const all = {
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: dataDir,
    max_connections: 200,
    ...settings,
  };
  const options = Object.entries(all).map(([name, value]) => `-c ${name}=${value}`);
  const start = (): void =>
    run('pg_ctl', '--wait', '--log', join(dataDir, 'log'), '-o', options.join(' '), 'start');
  const stop = (): void => run('pg_ctl', '--mode', 'fast', 'stop');

  run(
    'initdb',
    '--no-sync',
    '--auth',
    'trust',
    '--username',
    'postgres',
    '--encoding',
    'UTF8',
    '--locale',
    'C',
  );
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    dataDir,
    start,
    stop,
    remove() {
      stop();
      rmSync(dataDir, { recursive: true });
    },
  };
}

/** PostgreSQL refuses to run as root. */
function unprivilegedOwner(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string): number => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}
