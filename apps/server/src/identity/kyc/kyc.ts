import { queueChanged } from '../../operations/queues.ts';
import type { Feature } from '../../platform/context.ts';
import { route } from '../../platform/http/route.ts';
import { retryChecks } from './advance-check.ts';
import { CLOSED, kycQueue } from './checks.ts';
import { OPEN_STEPS, kycSchema } from './schema.ts';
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
  async erase(books, userId) {
    const checks = books.db.updateTable('kycChecks').where('userId', '=', userId);
    await checks
      .set({ ...CLOSED, step: 'rejected' })
      .where('step', 'in', OPEN_STEPS)
      .execute();
    await checks.set({ note: null }).execute();
    queueChanged(books, kycQueue.name);
  },
  async exportData({ db, keys }, userId) {
    const checks = await db
      .selectFrom('kycChecks')
      .select(['idType', 'idLast4', 'step', 'sealedBirthDate', 'createdAt'])
      .where('userId', '=', userId)
      .orderBy('id')
      .execute();
    return {
      identityChecks: checks.map(({ sealedBirthDate, ...check }) => ({
        ...check,
        birthDate: sealedBirthDate && keys.open(sealedBirthDate),
      })),
    };
  },
};
