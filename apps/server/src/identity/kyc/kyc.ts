import { queueChanged } from '../../operations/queues.ts';
import type { Feature } from '../../platform/context.ts';
import { route } from '../../platform/http/route.ts';
import { retryChecks } from './advance-check.ts';
import { checksOnRecord, kycQueue } from './checks.ts';
import { kycSchema } from './schema.ts';
import { kycStaffRoutes } from './staff-routes.ts';
import { submitCheck } from './submit-check.ts';

export const kyc: Feature = {
  migrations: { '042-kyc': kycSchema },
  routes: [
    route('POST /v1/kyc', (context, { userId, body }) => submitCheck(context, userId, body)),
    ...kycStaffRoutes,
  ],
  dueWork: [retryChecks],
  queues: [kycQueue],
  // Checks are identity records, which deletion moves into the sealed record rather than erasing.
  erase: (books) => Promise.resolve(queueChanged(books, kycQueue.name)),
  exportData: async ({ db, keys }, userId) => ({ identityChecks: await checksOnRecord(db, keys, userId) }),
};
