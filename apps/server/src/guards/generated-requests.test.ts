import { type RouteName, STAFF_ROLES } from '@naira/contract';
import fc from 'fast-check';
import { beforeAll, expect, test, vi } from 'vitest';
import { auditBooks } from '../ledger/audit.ts';
import { useDemoWorld } from '../testing/probing/demo-world.ts';
import { type IdsByTable, arrangedRequest, findReachable, sampleIds } from '../testing/probing/examples.ts';
import {
  type OpenApi,
  allowsBody,
  isDocumented,
  operationOf,
  requestsFor,
} from '../testing/probing/from-openapi.ts';
import { OWN_THINGS } from '../testing/probing/own-things.ts';
import { type Probe, ROUTE_NAMES, paramsOf, sendProbe, specOf } from '../testing/probing/probe.ts';
import { STAFF_THINGS } from '../testing/probing/staff-things.ts';
import { tablesChanged, takeStock } from '../testing/probing/take-stock.ts';

// These tests make more requests in a minute than one person may.
vi.mock('../platform/http/rate-limit.ts');

const RUNS = Number(process.env.REQUEST_RUNS ?? 12);
const SEED = Number(process.env.REQUEST_SEED ?? 1);

/** The staff routes that write without a line in the staff log, and why that is right. */
const UNLOGGED: Partial<Record<RouteName, string>> = {
  'POST /ops/v1/chats/:id/read': 'It only marks messages as read.',
  'POST /ops/v1/chats/:id/photos': 'Nobody sees the photo until a message carries it, and that is logged.',
  'GET /ops/v1/reconciliation/float': 'It keeps the balances that it read.',
};

const world = useDemoWorld();
let document: OpenApi;
let ids: Record<'owners' | 'everyones', IdsByTable>;
beforeAll(async () => {
  document = (await (await fetch(`${world.url}/openapi.json`)).json()) as OpenApi;
  const { db } = world.context;
  ids = { owners: await sampleIds(db, world.owner.id), everyones: await sampleIds(db) };
});

const mustLog = (name: RouteName) =>
  STAFF_ROLES.some((role) => role === specOf(name).access) && !UNLOGGED[name];

/** Sends a request, and checks all that must be true of any answer. Answers whether it changed anything. */
async function sendAndCheck(name: RouteName, request: Probe): Promise<boolean> {
  const operation = operationOf(document, name);
  const before = await takeStock(world.context.db);
  const answer = await sendProbe(world.url, name, { ...request, token: world.tokenFor(specOf(name).access) });
  const told = `${answer.status} ${answer.text.slice(0, 500)}`;
  expect(answer.status, told).toBeLessThan(500);
  expect(isDocumented(operation, answer), `Not as documented: ${told}`).toBe(true);

  const after = await takeStock(world.context.db);
  if (answer.status !== 200) {
    expect(after.money, `Money moved on ${told}`).toBe(before.money);
    return false;
  }
  expect(allowsBody(operation, request.body), 'An invalid body was accepted').toBe(true);

  const changed = tablesChanged(before, after);
  if (changed.length > 0 && mustLog(name))
    expect(after.staffLogLines, `Changed ${changed.join()} unlogged`).toBeGreaterThan(before.staffLogLines);
  return changed.length > 0;
}

async function tryRoute(name: RouteName) {
  const arrange = OWN_THINGS[name] ?? STAFF_THINGS[name];
  const example = await arrangedRequest(name, world, world.owner, arrange);
  const known = specOf(name).access === 'customer' ? ids.owners : ids.everyones;
  const [param = ''] = paramsOf(name);
  const reachable = arrange && param ? [example.params![param]!] : await findReachable(world, name, known);
  const ordinary = {
    ...example,
    params: { ...example.params, ...(reachable[0] && { [param]: reachable[0] }) },
  };
  const requests = requestsFor(operationOf(document, name), ordinary, {
    reachable,
    all: [...known.values()].flat(),
  });

  let accepted: Probe | undefined;
  await fc.assert(
    fc.asyncProperty(requests, async (request) => {
      if (await world.undoing(() => sendAndCheck(name, request))) accepted = request;
    }),
    // Reading a file costs far more than any other request.
    {
      numRuns: example.file ? Math.ceil(RUNS / 4) : RUNS,
      seed: SEED,
      examples: [[ordinary]],
      endOnFailure: true,
    },
  );
  if (mustLog(name) && !name.startsWith('GET'))
    expect(accepted, 'No request changed anything. Add this route to STAFF_THINGS').toBeDefined();
  if (!accepted) return;

  // What was accepted must not trip up the work that follows from it.
  await sendAndCheck(name, accepted);
  await world.context.dueWork.drain();
  expect(await auditBooks(world.context.db, world.context.features)).toEqual([]);
}

// Moving the clock is the one thing that cannot be undone, so it goes last.
const CLOCK = 'POST /sandbox/clock';
test.each([...ROUTE_NAMES.filter((name) => name !== CLOCK), CLOCK] as const)(
  '%s',
  (name) => world.undoing(() => tryRoute(name)),
  120_000 + RUNS * 1000,
);
