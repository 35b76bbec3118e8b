import Type from 'typebox';
import { Closed, Instant, List, Nullable } from '../fields.ts';
import type { RouteTable } from '../route-spec.ts';
import { NamedPerson, Proposed, StaffReason } from './back-office.ts';
import { ConfigValues } from './config.ts';

const Version = Type.Integer({ minimum: 0, maximum: 2 ** 31 - 1 });

export const configEditorRoutes = {
  'GET /ops/v1/config': {
    summary: 'The config in force, with its version',
    access: 'operations',
    response: Closed({ version: Version, config: ConfigValues }),
  },
  'GET /ops/v1/config/billers': {
    summary: 'Every biller that can be switched off',
    access: 'operations',
    response: List(Closed({ code: Type.String(), name: Type.String(), category: Type.String() })),
  },
  'POST /ops/v1/config/changes': {
    summary:
      'Change what differs from a version. Switches alone take effect at once; the rest needs approval',
    access: 'operations',
    body: Closed({ baseVersion: Version, config: ConfigValues, reason: StaffReason }),
    response: Proposed,
  },
  'GET /ops/v1/config/changes': {
    summary: 'Every change to the config, newest first',
    access: 'operations',
    query: Closed({ cursor: Type.Optional(Version) }),
    response: Closed({
      items: Type.Array(
        Closed({
          version: Version,
          changes: Type.Array(Type.String()),
          reason: Type.String(),
          changedBy: Nullable(NamedPerson),
          createdAt: Instant,
        }),
      ),
      nextCursor: Nullable(Type.String()),
    }),
  },
} satisfies RouteTable;
