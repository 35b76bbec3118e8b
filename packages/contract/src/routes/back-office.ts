import Type, { type Static } from 'typebox';
import { Closed, Id, List, Nullable, RequiredText } from '../fields.ts';
import type { RouteTable } from '../route-spec.ts';
import { Transaction } from './transactions.ts';

/** Why a member of staff decided something. The staff log keeps it. */
export const StaffReason = RequiredText(500);

/** The answer to a change that may need a second person. Null means that it is done. */
export const Proposed = Closed({ approvalId: Nullable(Id) });
export type Proposed = Static<typeof Proposed>;

/** A customer or a member of staff, as a link shows them. */
export const NamedPerson = Closed({ id: Id, name: Type.String() });
export type NamedPerson = Static<typeof NamedPerson>;

export const backOfficeRoutes = {
  'GET /ops/v1/queues': {
    summary: 'How much waits in each queue. Counting stops at 999',
    access: 'support',
    response: List(Closed({ name: Type.String(), count: Type.Integer(), hasMore: Type.Boolean() })),
  },
  'GET /ops/v1/transactions/:id': {
    summary: "Any customer's transaction, without its tokens or PINs",
    access: 'support',
    response: Closed({ transaction: Transaction, customer: NamedPerson }),
  },
} satisfies RouteTable;
