import type { NamedPerson } from '@naira/contract';
import { fullName } from '@naira/rules';
import { type RawBuilder, sql } from 'kysely';
import { type Db, anyOf } from '../platform/database/tables.ts';

/** Selects `{id, name}` for the customer whose id is in `column`, which must name its table; null if there is none. */
export function namedCustomer<Found extends NamedPerson | null = NamedPerson | null>(
  column: string,
): RawBuilder<Found> {
  return sql`(select jsonb_build_object('id', named.id, 'name', first_name || ' ' || last_name)
    from users named where named.id = ${sql.ref(column)})`;
}

/** `namedCustomer` for a member of staff. */
export function namedStaff<Found extends NamedPerson | null = NamedPerson | null>(
  column: string,
): RawBuilder<Found> {
  return sql`(select jsonb_build_object('id', named.id, 'name', named.name)
    from staff named where named.id = ${sql.ref(column)})`;
}

/** Reads many customers' names at once, for rows that are already in hand. */
export async function readNames(db: Db, userIds: readonly string[]): Promise<(userId: string) => string> {
  const people = await db
    .selectFrom('users')
    .select(['id', 'firstName', 'lastName'])
    .where('id', '=', anyOf(userIds))
    .execute();
  const names = new Map(people.map((person) => [person.id, fullName(person)]));
  return (userId) => names.get(userId) ?? '';
}
