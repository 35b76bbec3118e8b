import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { LIVE_PATH } from '@naira/contract';
import { test as base } from '@playwright/test';
import WebSocket from 'ws';
import {
  BUILT_CLI,
  type ServerProcess,
  type ServerProcessOptions,
  startServerProcess,
} from '../../apps/server/src/testing/server-process.ts';
import { type ThrowawayPostgres, startThrowawayPostgres } from '../../scripts/throwaway-postgres.ts';

interface Fixtures {
  postgres: ThrowawayPostgres;
  startNode: (options?: ServerProcessOptions) => Promise<ServerProcess>;
}

/** Each test has a PostgreSQL server that it may stop, and as many nodes on it as it starts. */
export const test = base.extend<Fixtures>({
  postgres: async ({ browserName: _ }, use) => {
    const postgres = await startThrowawayPostgres();
    await use(postgres);
    postgres.remove();
  },
  startNode: async ({ postgres }, use) => {
    const nodes: ServerProcess[] = [];
    await use(async (options) => {
      const node = await startServerProcess({
        ...options,
        env: { DATABASE_URL: postgres.url, ...options?.env },
      });
      nodes.push(node);
      return node;
    });
    await Promise.all(nodes.map((node) => node.stop('SIGKILL')));
  },
});

export function runAudit(databaseUrl: string): string {
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  return spawnSync(process.execPath, [BUILT_CLI, 'audit'], { env, encoding: 'utf8' }).stdout.trim();
}

/** Collects what a live socket hears: each changed topic, and "ready". */
export async function listenAt(node: ServerProcess, accessToken: string): Promise<string[]> {
  const socket = new WebSocket(node.url.replace('http', 'ws') + LIVE_PATH);
  await once(socket, 'open');
  socket.send(JSON.stringify({ accessToken }));
  await once(socket, 'message');
  const heard: string[] = [];
  socket.on('message', (message: Buffer) => {
    const { type, topics } = JSON.parse(message.toString()) as { type: string; topics?: string[] };
    heard.push(...(topics ?? [type]));
  });
  return heard;
}
