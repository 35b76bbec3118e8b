import { billTitle, describeChanges } from '@naira/rules';
import { namedStaff } from '../../identity/named-people.ts';
import { latestConfig } from '../../platform/config-store.ts';
import type { Feature } from '../../platform/context.ts';
import { route } from '../../platform/http/route.ts';
import { changeConfig, configChange } from './change-config.ts';

const HISTORY_PAGE = 20;

export const configEditor: Feature = {
  approvals: [configChange],
  routes: [
    route('GET /ops/v1/config', ({ db }) => latestConfig(db)),
    route('GET /ops/v1/config/billers', async ({ providers }) => ({
      items: (await providers.payments.listBillers()).map((biller) => ({
        code: biller.code,
        name: billTitle(biller),
        category: biller.category,
      })),
    })),
    route('POST /ops/v1/config/changes', async (context, { staff, body }) => ({
      approvalId: await changeConfig(context, staff, body),
    })),
    route('GET /ops/v1/config/changes', async ({ db }, { query: { cursor } }) => {
      const versions = db
        .selectFrom('configVersions')
        .select([
          'version',
          'config',
          'reason',
          'createdAt',
          namedStaff('configVersions.changedBy').as('changedBy'),
        ]);
      // One more than a page, since each is described by how it differs from the one before.
      const rows = await (cursor === undefined ? versions : versions.where('version', '<', cursor))
        .orderBy('version', 'desc')
        .limit(HISTORY_PAGE + 1)
        .execute();
      const items = rows.slice(0, HISTORY_PAGE).map(({ config, createdAt, ...row }, index) => ({
        ...row,
        changes: describeChanges(rows[index + 1]?.config ?? config, config),
        createdAt: createdAt.toISOString(),
      }));
      return { items, nextCursor: rows.length > HISTORY_PAGE ? String(items.at(-1)?.version) : null };
    }),
  ],
};
