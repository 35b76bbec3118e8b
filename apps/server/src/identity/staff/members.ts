import { type Colleague, Refusal } from '@naira/contract';
import { DAY_MS, later, parseEmail, parseName, plainText } from '@naira/rules';
import { sql } from 'kysely';
import type { Context } from '../../platform/context.ts';
import type { Db } from '../../platform/database/tables.ts';
import { newId, randomCode } from '../../platform/ids.ts';
import { STAFF } from '../../platform/live.ts';
import { notFound } from '../../platform/not-found.ts';
import { refuseField } from '../../platform/refuse-field.ts';
import type { Work } from '../../platform/work.ts';
import type { StaffRow } from './schema.ts';
import { endStaffSessions } from './staff-sessions.ts';

export type NewMember = Pick<StaffRow, 'name' | 'email' | 'role'>;

const SETUP_LIFE_MS = 3 * DAY_MS;
const HALF_LENGTH = 10;
/** With fewer, nobody could approve a new one. */
const FEWEST_ADMINS = 2;

export function staffEmail(typed: string): string {
  return plainText(typed).toLowerCase();
}

export function parseMember(typed: NewMember): NewMember {
  const [name, email] = [parseName(typed.name), parseEmail(typed.email)];
  if (!name) refuseField('name', 'Give a name in letters.');
  if (!email) refuseField('email', `"${typed.email}" is not an email address.`);
  return { name, email: staffEmail(email), role: typed.role };
}

export function readMember(db: Db, id: string): Promise<StaffRow> {
  return db
    .selectFrom('staff')
    .selectAll()
    .where('id', '=', id)
    .where('disabledAt', 'is', null)
    .executeTakeFirstOrThrow(notFound('member of staff'));
}

export function findMember(db: Db, email: string): Promise<StaffRow | undefined> {
  return db
    .selectFrom('staff')
    .selectAll()
    .where('email', '=', staffEmail(email))
    .where('disabledAt', 'is', null)
    .executeTakeFirst();
}

/** Makes changes to the staff take turns, so that two at once cannot each count on the other's administrator. */
export async function lockStaff(work: Work): Promise<void> {
  await sql`lock table staff in share row exclusive mode`.execute(work.db);
  work.changed(STAFF, ['staff', 'me']);
}

/** Someone who was removed comes back under their old id, so that the log tells one story. */
export async function addMember(work: Work, member: NewMember): Promise<string> {
  const { id } = await work.db
    .insertInto('staff')
    .values({ ...member, id: newId(work.now), createdAt: work.now })
    .onConflict((conflict) =>
      conflict
        .column('email')
        .doUpdateSet({ ...member, disabledAt: null })
        .where('staff.disabledAt', 'is not', null),
    )
    .returning('id')
    .executeTakeFirstOrThrow(alreadyStaff);
  return id;
}

export function alreadyStaff(): Refusal {
  return new Refusal('conflict', 'Someone on the staff already has that email.', { field: 'email' });
}

/** Wipes their password, authenticator and sign-ins. Each holder sees only half of the code, so neither can become them. */
export async function issueSetupCode(work: Work, id: string, holders: string[] = []): Promise<string> {
  const code = `${randomCode(HALF_LENGTH)}-${randomCode(HALF_LENGTH)}`;
  await work.db
    .updateTable('staff')
    .set({
      passwordHash: null,
      sealedAuthenticatorKey: null,
      lastCodeStep: null,
      sealedSetupCode: work.context.keys.seal(code),
      setupHolders: holders,
      setupExpiresAt: later(work.now, SETUP_LIFE_MS),
    })
    .where('id', '=', id)
    .execute();
  await endStaffSessions(work, id);
  return code;
}

/** Call before `leaving` stops being an administrator who can sign in. */
export async function requireAdminsRemain(db: Db, leaving: StaffRow): Promise<void> {
  if (leaving.role !== 'admin' || leaving.sealedSetupCode) return;
  const others = await db
    .selectFrom('staff')
    .select('id')
    .where('role', '=', 'admin')
    .where('id', '<>', leaving.id)
    .where('disabledAt', 'is', null)
    .where('sealedSetupCode', 'is', null)
    .limit(FEWEST_ADMINS)
    .execute();
  if (others.length < FEWEST_ADMINS) {
    throw new Refusal(
      'conflict',
      'Two administrators must remain, so that each can approve the other. Add another first.',
    );
  }
}

export function presentColleague({ keys, clock }: Context, member: StaffRow, viewerId: string): Colleague {
  const { id, name, email, role, sealedSetupCode } = member;
  const status = statusOf(member, clock.now());
  const held = member.setupHolders?.indexOf(viewerId) ?? -1;
  const code = status === 'awaiting_setup' && sealedSetupCode && keys.open(sealedSetupCode).split('-')[held];
  return {
    id,
    name,
    email,
    role,
    status,
    hasAuthenticator: member.lastCodeStep !== null,
    setupHalf: code ? { position: held === 0 ? 'first' : 'second', code } : null,
  };
}

export function statusOf({ disabledAt, setupExpiresAt }: StaffRow, now: Date): Colleague['status'] {
  if (disabledAt) return 'removed';
  if (!setupExpiresAt) return 'active';
  return setupExpiresAt > now ? 'awaiting_setup' : 'setup_expired';
}
