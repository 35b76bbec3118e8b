import type { RouteName } from '@naira/contract';
import { Pointer } from 'typebox/value';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { savePasskey } from '../identity/access/credentials.ts';
import { transact } from '../platform/work.ts';
import { useDemoWorld } from '../testing/probing/demo-world.ts';
import {
  type IdsByTable,
  arrangedRequest,
  exampleRequest,
  findReachable,
  sampleIds,
} from '../testing/probing/examples.ts';
import { type Schema, UNKNOWN_ID, idPathsIn } from '../testing/probing/from-schema.ts';
import { OWN_THINGS } from '../testing/probing/own-things.ts';
import { ROUTE_NAMES, paramsOf, specOf, verdictOf } from '../testing/probing/probe.ts';
import type { TestCustomer } from '../testing/sandbox-driver.ts';

// These tests make more requests in a minute than one person may.
vi.mock('../platform/http/rate-limit.ts');

/** The caller makes these up, and they are looked for only among the caller's own. */
const MADE_UP_IDS = ['reference', 'clientId'];

const world = useDemoWorld();
const routes = ROUTE_NAMES.filter((name) => specOf(name).access === 'customer');
const idsInBody = (name: RouteName) =>
  idPathsIn(specOf(name).body as Schema).filter((path) => !MADE_UP_IDS.includes(path));

let ownersIds: IdsByTable;
beforeAll(async () => {
  const passkey = { credentialId: 'AA', publicKey: 'AA', counter: 0 };
  await transact(world.context, (work) => savePasskey(work, world.owner.id, passkey, 'Her phone'));
  ownersIds = await sampleIds(world.context.db, world.owner.id);
});

const requestWithOwnThings = (name: RouteName, who: TestCustomer) =>
  arrangedRequest(name, world, who, OWN_THINGS[name]);

describe("the owner's id in a path is not found by another customer", () => {
  test.each(routes.filter((name) => paramsOf(name).length > 0))('%s', (name) =>
    world.undoing(async () => {
      const [param = ''] = paramsOf(name);
      const theirs = await requestWithOwnThings(name, world.neighbour);
      const ids = OWN_THINGS[name]
        ? [(await requestWithOwnThings(name, world.owner)).params![param]!]
        : await findReachable(world, name, ownersIds);
      expect(ids, 'Give the owner something that this route reaches, in the demo').not.toEqual([]);

      const ask = (id: string) =>
        world.probe(name, { ...theirs, params: { [param]: id }, token: world.neighbour.accessToken });
      const unknown = verdictOf(await ask(UNKNOWN_ID));
      expect(unknown).toMatch(/^404 not_found/);
      for (const id of ids) expect(verdictOf(await ask(id))).toBe(unknown);
    }),
  );
});

describe("the owner's id in a body is as unknown to another customer", () => {
  test.each(routes.filter((name) => idsInBody(name).length > 0))('%s', (name) =>
    world.undoing(async () => {
      expect(Object.keys(OWN_THINGS), 'Add this route to OWN_THINGS').toContain(name);
      const hers = await requestWithOwnThings(name, world.owner);
      const theirs = await requestWithOwnThings(name, world.neighbour);
      expect(verdictOf(await world.probe(name, hers))).toBe('200');
      expect(verdictOf(await world.probe(name, theirs))).toBe('200');

      for (const path of idsInBody(name)) {
        const pointer = `/${path.replaceAll('.', '/')}`;
        const ask = (id: unknown) => {
          expect(id, path).toBeTypeOf('string');
          const body = structuredClone(theirs.body);
          Pointer.Set(body, pointer, id);
          return world.probe(name, { ...theirs, body }).then(verdictOf);
        };
        const unknown = await ask(UNKNOWN_ID);
        expect(unknown, path).toMatch(/^4/);
        expect(await ask(Pointer.Get(hers.body, pointer)), path).toBe(unknown);
      }
    }),
  );
});

describe("nothing of the owner's is shown to a new customer, whatever ids the query holds", () => {
  let newcomer: TestCustomer;
  let traces: string[];
  let references: string[];
  beforeAll(async () => {
    newcomer = await world.customer({ firstName: 'Zainab', lastName: 'Yusuf' });
    traces = [...[...ownersIds.values()].flat(), 'Okafor', world.owner.accountNumber!];
    const lists = ['GET /v1/transactions', 'GET /v1/loans', 'GET /v1/schedules'] as const;
    const pages = await Promise.all(
      lists.map((list) => world.probe(list, { token: world.owner.accessToken })),
    );
    references = pages.flatMap(({ text }) => /(?<="reference":")[\w-]{36}(?=")/.exec(text) ?? []);
  });

  test.each(routes.filter((name) => name.startsWith('GET') && !name.includes(':')))('%s', async (name) => {
    const example = { ...exampleRequest(name), token: newcomer.accessToken };
    const fields = Object.keys(specOf(name).query?.properties ?? {});
    const idFields = idPathsIn(specOf(name).query as Schema).concat(
      fields.filter((key) => key === 'reference'),
    );
    const ids = [...references, world.owner.id, 'ffffffff-ffff-7fff-bfff-ffffffffffff'];
    for (const query of [{}, ...idFields.flatMap((field) => ids.map((id) => ({ [field]: id })))]) {
      const { status, text } = await world.probe(name, { ...example, query: { ...example.query, ...query } });
      expect(status).toBe(200);
      expect(traces.filter((trace) => text.includes(trace))).toEqual([]);
    }
  });
});
