import { Closed, Pin } from '../fields.ts';
import type { RouteTable } from '../route-spec.ts';

export const dataCopyRoutes = {
  'POST /v1/data-copy': {
    summary: "A file of the customer's own data, without secrets",
    access: 'customer',
    body: Closed({ pin: Pin }),
    response: { files: ['application/json'] },
  },
} satisfies RouteTable;
