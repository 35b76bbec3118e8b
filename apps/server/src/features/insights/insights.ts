import { insightMonths, lagosDay } from '@naira/rules';
import type { Feature } from '../../platform/context.ts';
import { route } from '../../platform/http/route.ts';
import { summariseMonths } from './summarise-months.ts';

export const insights: Feature = {
  routes: [
    route('GET /v1/wallet/insights', async ({ db, clock }, { userId, query }) => ({
      items: await summariseMonths(db, userId, insightMonths(query.to ?? lagosDay(clock.now()))),
    })),
  ],
};
