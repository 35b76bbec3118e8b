import { HOUR_MS } from '@naira/rules';
import type { Db } from '../../platform/database/tables.ts';
import { SIGN_INS_TOPIC } from '../../platform/http/live-socket.ts';
import type { StaffMember } from '../../platform/http/route.ts';
import { newId } from '../../platform/ids.ts';
import { STAFF } from '../../platform/live.ts';
import type { Work } from '../../platform/work.ts';
import { signAccessToken, signedOut } from '../access-tokens.ts';

const SHIFT_MS = 12 * HOUR_MS;

export async function startStaffSession(work: Work, staffId: string): Promise<string> {
  const sessionId = newId(work.now);
  await work.db.insertInto('staffSessions').values({ id: sessionId, staffId, createdAt: work.now }).execute();
  return signAccessToken(work.context, { audience: 'staff', subject: staffId, sessionId }, SHIFT_MS);
}

/** Read on every request, so that a new role or a removal takes effect at once. */
export function readStaffSession(db: Db, sessionId: string): Promise<StaffMember> {
  return db
    .selectFrom('staffSessions')
    .innerJoin('staff', 'staff.id', 'staffSessions.staffId')
    .select(['staff.id', 'name', 'role', 'staffSessions.id as sessionId'])
    .where('staffSessions.id', '=', sessionId)
    .where('disabledAt', 'is', null)
    .executeTakeFirstOrThrow(signedOut);
}

export async function endStaffSessions(work: Work, staffId: string, keptSessionId?: string): Promise<void> {
  const sessions = work.db.deleteFrom('staffSessions').where('staffId', '=', staffId);
  await (keptSessionId ? sessions.where('id', '<>', keptSessionId) : sessions).execute();
  work.changed(STAFF, [SIGN_INS_TOPIC]);
}
