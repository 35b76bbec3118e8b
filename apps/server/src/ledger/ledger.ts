import type { Feature } from '../platform/context.ts';
import { route } from '../platform/http/route.ts';
import { LEDGER_CHECKS, auditBooks } from './audit.ts';
import { ledgerSchema } from './schema.ts';

export const ledger: Feature = {
  migrations: { '020-ledger': ledgerSchema },
  audits: LEDGER_CHECKS,
  routes: [
    route('GET /ops/v1/ledger/audit', async ({ db, features }) => {
      const problems = await auditBooks(db, features);
      return { ok: problems.length === 0, problems };
    }),
  ],
};
