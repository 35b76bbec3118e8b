import type { RouteName } from '@naira/contract';
import { naira } from '@naira/rules';
import { openCase } from '../../operations/cases.ts';
import { hashPassword } from '../../identity/passwords.ts';
import { transact } from '../../platform/work.ts';
import { decideDeletion } from '../deletions.ts';
import { fileForm } from '../file-form.ts';
import { PASSWORD } from '../sign-up.ts';
import type { DemoWorld } from './demo-world.ts';
import { type Arrange, exampleFile } from './examples.ts';

const asAdmin = (world: DemoWorld): DemoWorld['api'] => world.clientFor(world.tokenFor('admin') ?? '');

async function caseOf(world: DemoWorld, kind: string): Promise<{ id: string }> {
  const { items } = await asAdmin(world)('GET /ops/v1/cases', { query: { status: 'open' } });
  return { id: items.findLast((item) => item.kind === kind)!.id };
}

const latestMessage: Arrange = async ({ id, api }) => ({
  params: { id },
  body: { upToId: (await api('GET /v1/chat/messages')).items[0]!.id },
});

/** What a staff route needs, beyond the demo, for its example request to change something. */
export const STAFF_THINGS: Partial<Record<RouteName, Arrange>> = {
  'POST /ops/v1/failed-messages/decision': async (_, world) => ({
    body: { ids: [(await asAdmin(world)('GET /ops/v1/failed-messages')).items[0]!.id] },
  }),
  'POST /ops/v1/cases/:id/release': async ({ id }, world) => ({
    params: await caseOf(world, 'suspense'),
    body: { customerId: id },
  }),
  'POST /ops/v1/cases/:id/recovery': async (who, world) => {
    const { providerReference } = await who.transfer({ accountNumber: '1000000001' });
    await world.webhook({ reference: providerReference! });
    return { params: await caseOf(world, 'late_success'), body: { recoverKobo: naira(3000) } };
  },
  'POST /ops/v1/cases/:id/payout': async (who, world) => {
    const [{ id }, kind] = [await who.transfer(), 'returned_after_deletion' as const];
    const item = { kind, subject: id, userId: who.id, transactionId: id, summary: 'It came back.' };
    await transact(world.context, (work) => openCase(work, item));
    return { params: await caseOf(world, kind) };
  },
  'POST /ops/v1/cases/:id/dismissal': async (_, world) => {
    await world.webhook({ currency: 'USD' });
    return { params: await caseOf(world, 'mismatched_event') };
  },
  'POST /ops/v1/chats/:id/read': latestMessage,
  'POST /ops/v1/chats/:id/close': latestMessage,
  'POST /ops/v1/chats/:id/assignment': ({ id }) =>
    Promise.resolve({ params: { id }, body: { staffId: null } }),
  'POST /ops/v1/config/changes': async (_, world) => {
    const { version, config } = await asAdmin(world)('GET /ops/v1/config');
    return { body: { baseVersion: version, config: { ...config, vault: { yearlyInterestBps: 1100 } } } };
  },
  'POST /ops/v1/customers/:id/unfreeze': async ({ id }, world) => {
    await asAdmin(world)('POST /ops/v1/customers/:id/freeze', { params: { id }, body: { reason: 'Fraud' } });
    return { params: { id } };
  },
  'POST /ops/v1/deletions/:id/sealed-record': async (_, world) => {
    const { id } = (await asAdmin(world)('GET /ops/v1/deletions')).items[0]!;
    await decideDeletion(await world.staff(), id);
    return { params: { id } };
  },
  'POST /ops/v1/pos/imports/:id/void': async (_, world) => {
    const name = 'POST /ops/v1/pos/sales-files';
    return { params: { id: (await asAdmin(world)(name, { form: fileForm(exampleFile(name)) })).importId! } };
  },
  'POST /ops/v1/auth/password': async (_, { context }) => {
    await context.db
      .updateTable('staff')
      .set({ passwordHash: await hashPassword(PASSWORD) })
      .execute();
    return { body: { currentPassword: PASSWORD } };
  },
};
