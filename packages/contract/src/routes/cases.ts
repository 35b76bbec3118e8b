import Type, { type Static } from 'typebox';
import { Closed, Id, Instant, Nullable } from '../fields.ts';
import { NamedPerson } from './back-office.ts';

export const Case = Closed({
  id: Id,
  kind: Type.String(),
  subject: Type.String(),
  summary: Type.String(),
  customer: Nullable(NamedPerson),
  transactionId: Nullable(Id),
  createdAt: Instant,
  resolvedAt: Nullable(Instant),
  /** Null on a resolved case means that it resolved itself. */
  resolvedBy: Nullable(NamedPerson),
  resolution: Nullable(Type.String()),
});
export type Case = Static<typeof Case>;
