import type { Feature } from '../../platform/context.ts';
import { DONE, route } from '../../platform/http/route.ts';
import { requireSignature } from '../../platform/http/webhook-signature.ts';
import { POS_CHECKS } from './audits.ts';
import { eraseTerminals, exportPos, posBlockers } from './customer-data.ts';
import { customerRoutes } from './customer-routes.ts';
import { importRoutes } from './imports/import-routes.ts';
import { fileApproval } from './imports/lifecycle.ts';
import { linkApproval } from './links.ts';
import { makeSandboxSale, receiveSale } from './live-sales.ts';
import { posSchema } from './schema.ts';
import { settleTerminals } from './settle.ts';
import { staffRoutes } from './staff-routes.ts';
import { POS, readTerminal } from './terminal-rows.ts';

export const pos: Feature = {
  migrations: { '240-pos': posSchema },
  routes: [
    ...customerRoutes,
    ...staffRoutes,
    ...importRoutes,
    route('POST /webhooks/pos', async (context, request) => {
      requireSignature(context.settings.posWebhookSecret, request);
      await receiveSale(context, request.body);
      return DONE;
    }),
    route('POST /sandbox/pos/terminals/:id/sales', async (context, { params, body }) => {
      await makeSandboxSale(context, await readTerminal(context.db, params), body.amountKobo);
      return DONE;
    }),
  ],
  approvals: [fileApproval, linkApproval],
  dueWork: [settleTerminals],
  audits: POS_CHECKS,
  queues: [
    {
      name: POS,
      waiting: (db) => db.selectFrom('posTerminals').select('id').where('status', '=', 'pending_link'),
    },
  ],
  deletionBlockers: posBlockers,
  erase: eraseTerminals,
  exportData: exportPos,
};
