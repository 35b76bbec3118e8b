import Type from 'typebox';
import { Closed } from '../fields.ts';
import type { RouteTable } from '../route-spec.ts';

export const ledgerRoutes = {
  'GET /ops/v1/ledger/audit': {
    summary: 'Check the books',
    access: 'operations',
    response: Closed({ ok: Type.Boolean(), problems: Type.Array(Type.String()) }),
  },
} satisfies RouteTable;
