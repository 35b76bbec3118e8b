import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { audit } from './audit.ts';

test('a folder with no database is not called sound, and is left as it was', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'naira-audit-'));
  vi.stubEnv('DATABASE_URL', undefined);
  onTestFinished(() => {
    vi.unstubAllEnvs();
    rmSync(folder, { recursive: true });
  });
  await expect(audit(folder)).rejects.toThrow('There is no database');
  expect(readdirSync(folder)).toEqual([]);
});
