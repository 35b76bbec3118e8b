import { hash, randomBytes } from 'node:crypto';
import type { Tokens } from '@naira/contract';
import { DAY_MS, MINUTE_MS, later } from '@naira/rules';
import { sql } from 'kysely';
import type { Books } from '../ledger/books.ts';
import { withBooks } from '../ledger/locking.ts';
import type { Context } from '../platform/context.ts';
import { type Db, anyOf } from '../platform/database/tables.ts';
import { SIGN_INS_TOPIC } from '../platform/http/live-socket.ts';
import type { SignedInCustomer } from '../platform/http/route.ts';
import { isId, newId } from '../platform/ids.ts';
import type { Work } from '../platform/work.ts';
import { signAccessToken, signedOut } from './access-tokens.ts';
import type { SessionRow } from './schema.ts';

const ACCESS_LIFETIME_MS = 15 * MINUTE_MS;
/** A sign-in that is not used for this long ends. */
const IDLE_LIFETIME_MS = 90 * DAY_MS;

export async function startSession(
  work: Work,
  { userId, deviceId }: Pick<SessionRow, 'userId' | 'deviceId'>,
  accessLifetimeMs = ACCESS_LIFETIME_MS,
): Promise<Tokens> {
  const sessionId = newId(work.now);
  const refreshToken = `${sessionId}.${randomBytes(32).toString('base64url')}`;
  await work.db
    .insertInto('sessions')
    .values({
      id: sessionId,
      userId,
      deviceId,
      refreshHash: hashOf(refreshToken),
      expiresAt: later(new Date(), IDLE_LIFETIME_MS),
      lastUsedAt: work.now,
      createdAt: work.now,
    })
    .execute();
  const claims = { audience: 'customer', subject: userId, sessionId } as const;
  return { refreshToken, accessToken: await signAccessToken(work.context, claims, accessLifetimeMs) };
}

/** A refresh token works until its successor is used, and always gives the same one, so a lost reply signs nobody out. */
export async function refreshSession(context: Context, given: string): Promise<Tokens> {
  const [sessionId = ''] = given.split('.');
  if (!isId(sessionId)) throw signedOut();

  // One for each key, the current one first, since a repeat may reach a node whose current key differs.
  const successors = context.keys
    .allDigests(`refresh:${given}`)
    .map((digest) => `${sessionId}.${hashOf(digest)}`);
  const hashes = successors.map(hashOf);
  const givenHash = hashOf(given);
  const { userId, refreshHash } = await context.db
    .updateTable('sessions')
    .set({
      refreshHash: sql`case when refresh_hash = ${anyOf(hashes)} then refresh_hash else ${hashes[0]} end`,
      previousRefreshHash: givenHash,
      expiresAt: later(new Date(), IDLE_LIFETIME_MS),
      lastUsedAt: context.clock.now(),
    })
    .where('id', '=', sessionId)
    .where('expiresAt', '>', new Date())
    .where((where) => where.or({ refreshHash: givenHash, previousRefreshHash: givenHash }))
    .returning(['userId', 'refreshHash'])
    .executeTakeFirstOrThrow(signedOut);
  const refreshToken = successors[hashes.indexOf(refreshHash)] ?? '';
  const claims = { audience: 'customer', subject: userId, sessionId } as const;
  return { refreshToken, accessToken: await signAccessToken(context, claims, ACCESS_LIFETIME_MS) };
}

export async function confirmSession(db: Db, { userId, sessionId }: SignedInCustomer): Promise<void> {
  await db
    .selectFrom('sessions')
    .select('id')
    .where((where) => where.and({ id: sessionId, userId }))
    .executeTakeFirstOrThrow(signedOut);
}

/** Runs `act` with the wallet locked, unless the sign-in ended while it waited for the lock. */
export function withSession<Result>(
  context: Context,
  customer: SignedInCustomer & { otherWallets?: string[] },
  act: (books: Books) => Promise<Result> | Result,
): Promise<Result> {
  return withBooks(context, [customer.userId, ...(customer.otherWallets ?? [])], async (books) => {
    await confirmSession(books.db, customer);
    return act(books);
  });
}

/** Closes its sockets too. The device stays known. */
export async function endSession(work: Work, { userId, sessionId }: SignedInCustomer): Promise<void> {
  await work.db
    .deleteFrom('sessions')
    .where((where) => where.and({ id: sessionId, userId }))
    .execute();
  work.changed(userId, ['devices', SIGN_INS_TOPIC]);
}

export function hashOf(token: string): string {
  return hash('sha256', token, 'base64url');
}
