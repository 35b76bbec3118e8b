import { randomUUID } from 'node:crypto';
import pg from 'pg';

export async function createScratchDatabase(
  serverUrl: string,
): Promise<{ url: string; drop: () => Promise<void> }> {
  async function administer(statement: string): Promise<void> {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }

  const name = `scratch_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  return { url: new URL(name, serverUrl).href, drop: () => administer(`drop database ${name} with (force)`) };
}
