import type { NamedPerson } from '@naira/contract';
import { type RawBuilder, sql } from 'kysely';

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
