import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import type { TestProject } from 'vitest/node';

declare module 'vitest' {
  interface ProvidedContext {
    emptyPglite: string;
  }
}

/** Making a PGlite database takes seconds and loading a copy a fraction of one, so one is made for all test files. */
export default async function setUp(project: TestProject): Promise<(() => Promise<void>) | undefined> {
  if (process.env.TEST_DATABASE_URL) return undefined;
  const folder = await mkdtemp(join(tmpdir(), 'naira-wallet-test-'));
  const path = join(folder, 'empty.tar');
  const pglite = await PGlite.create();
  await writeFile(path, Buffer.from(await (await pglite.dumpDataDir('none')).arrayBuffer()));
  await pglite.close();
  project.provide('emptyPglite', path);
  return () => rm(folder, { recursive: true });
}
