import { STATEMENT_FORMATS } from '@naira/rules';
import Type from 'typebox';
import { Closed, LagosDay, OneOf } from '../fields.ts';
import type { RouteTable } from '../route-spec.ts';

export const statementRoutes = {
  'GET /v1/statement': {
    summary: 'A statement of the main balance. By default it is CSV, from the day of joining to today',
    access: 'customer',
    query: Closed({
      from: Type.Optional(LagosDay),
      to: Type.Optional(LagosDay),
      format: Type.Optional(OneOf(STATEMENT_FORMATS)),
    }),
    response: { files: ['text/csv', 'application/pdf'] },
  },
} satisfies RouteTable;
