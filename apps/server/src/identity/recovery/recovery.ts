import type { Feature } from '../../platform/context.ts';
import { closeReviews, decideReviewRoutes, restoreAccess } from './decide-review.ts';
import { requestReviewRoutes } from './request-review.ts';
import { resetRoutes } from './resets.ts';
import { recoverySchema } from './schema.ts';

export const recovery: Feature = {
  migrations: { '043-recovery': recoverySchema },
  approvals: [restoreAccess],
  routes: [...resetRoutes, ...requestReviewRoutes, ...decideReviewRoutes],
  async erase(books, userId) {
    await closeReviews(books, { userId }, 'The account was deleted.');
    await books.db.deleteFrom('identityReviews').where('userId', '=', userId).execute();
  },
  exportData: async ({ db }, userId) => ({
    identityReviews: await db
      .selectFrom('identityReviews')
      .select(['createdAt', 'decidedAt'])
      .where('userId', '=', userId)
      .orderBy('id')
      .execute(),
  }),
};
