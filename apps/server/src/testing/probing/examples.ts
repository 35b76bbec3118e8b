import type { RouteName } from '@naira/contract';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/tables.ts';
import { samplePhoto } from '../photos.ts';
import type { TestCustomer } from '../sandbox-driver.ts';
import type { DemoWorld } from './demo-world.ts';
import { type Schema, UNKNOWN_ID, exampleOf } from './from-schema.ts';
import { type Probe, paramsOf, specOf, verdictOf } from './probe.ts';

const PHOTO = await samplePhoto();
const SETTLEMENTS = Buffer.from('Terminal ID,Date,Gross,Charges\n2033AB17,2026-12-24,1000,5\n');
const SALES = Buffer.from(
  'Terminal ID,RRN,Date Time,Amount,Status\n2033AB17,000011112222,2027-01-05 10:00,1000,Approved\n',
);

export function exampleFile(name: RouteName): Buffer {
  if (name.endsWith('/settlement-files')) return SETTLEMENTS;
  return name.endsWith('/sales-files') ? SALES : PHOTO;
}

/** A request that passes the route's schemas, and names nothing that exists. */
export function exampleRequest(name: RouteName): Probe {
  const { query, body, upload } = specOf(name);
  return {
    params: Object.fromEntries(paramsOf(name).map((param) => [param, UNKNOWN_ID])),
    query: query && (exampleOf(query as Schema) as Probe['query']),
    body: body && exampleOf(body as Schema),
    file: upload && exampleFile(name),
  };
}

/** Brings about what a request needs, and answers the parts of it that must differ from the example. */
export type Arrange = (
  who: TestCustomer,
  world: DemoWorld,
) => Promise<Pick<Probe, 'params'> & { body?: object }>;

export async function arrangedRequest(
  name: RouteName,
  world: DemoWorld,
  who: TestCustomer,
  arrange?: Arrange,
): Promise<Probe> {
  const [example, changes] = [exampleRequest(name), await arrange?.(who, world)];
  const body = example.body && { ...example.body, ...changes?.body };
  return { ...example, ...changes, body, token: who.accessToken };
}

export type IdsByTable = Map<string, string[]>;

/** From every table, the latest row of each kind and state; or only of the rows that mention one customer. */
export async function sampleIds(db: Db, userId = ''): Promise<IdsByTable> {
  const { rows: tables } = await sql<{ name: string }>`
    select table_name as name from information_schema.columns
    where table_schema = 'public' and column_name = 'id' and data_type = 'uuid' order by 1`.execute(db);
  const ids: IdsByTable = new Map();
  for (const { name } of tables) {
    const { rows } = await sql<{ id: string }>`
      select distinct on (sort) id from (
        select id, concat(fields->'kind', fields->'type', fields->'status', fields->'step', fields->'purpose',
          fields->'role', fields->'phone') as sort
        from ${sql.table(name)} held, to_jsonb(held) fields where strpos(fields::text, ${userId}) > 0
      ) sorted order by sort, id desc`.execute(db);
    ids.set(
      name,
      rows.map(({ id }) => id),
    );
  }
  return ids;
}

/** The ids that, in a route's path, get a different answer from one that names nothing. Those that succeed come first. */
export async function findReachable(world: DemoWorld, name: RouteName, ids: IdsByTable): Promise<string[]> {
  const [param] = paramsOf(name);
  if (!param) return [];
  const example = { ...exampleRequest(name), token: world.tokenFor(specOf(name).access) };
  const unknown = verdictOf(await world.probe(name, example));

  for (const [, candidates] of [...ids].sort(([a], [b]) => likeness(name, b) - likeness(name, a))) {
    const reached: string[] = [];
    for (const id of candidates) {
      const answer = await world.probe(name, { ...example, params: { ...example.params, [param]: id } });
      if (answer.status === 200) reached.unshift(id);
      else if (verdictOf(answer) !== unknown) reached.push(id);
    }
    if (reached.length > 0) return reached;
  }
  return [];
}

/** Only an order of trying, to save requests. */
function likeness(name: RouteName, table: string): number {
  const [path = ''] = name
    .replace(/customers|chats/, 'users')
    .replace(/uploads|selfies/, 'files')
    .split(':');
  const words = table.split('_');
  const shared = words.filter((word) => path.includes(word.replace(/s$/, ''))).length;
  return shared + shared / words.length;
}
