import type { Device, KnownDevice, Tokens } from '@naira/contract';
import type { Db } from '../platform/database/tables.ts';
import { SIGN_INS_TOPIC } from '../platform/http/live-socket.ts';
import { newId } from '../platform/ids.ts';
import { notFound } from '../platform/not-found.ts';
import type { Work } from '../platform/work.ts';
import { hashOf, startSession } from './sessions.ts';

const MOST_LISTED = 100;

export async function findDevice(db: Db, userId: string, { key }: Device): Promise<string | undefined> {
  const known = await db
    .selectFrom('devices')
    .select('id')
    .where((where) => where.and({ userId, keyHash: keyHashOf(key) }))
    .executeTakeFirst();
  return known?.id;
}

/** A device has one sign-in at a time, and under the new-device limit a customer has one device. */
export async function startOnDevice(
  work: Work,
  userId: string,
  device: Device,
  accessLifetimeMs?: number,
): Promise<Tokens> {
  const { db, context } = work;
  const deviceId = (await findDevice(db, userId, device)) ?? (await rememberDevice(work, userId, device));
  await db.deleteFrom('sessions').where('deviceId', '=', deviceId).execute();
  if (context.config.current().levies.newDeviceLimit.on) {
    await db.deleteFrom('devices').where('userId', '=', userId).where('id', '<>', deviceId).execute();
  }
  devicesChanged(work, userId);
  return startSession(work, { userId, deviceId }, accessLifetimeMs);
}

export async function listDevices(db: Db, userId: string, sessionId?: string): Promise<KnownDevice[]> {
  const devices = await db
    .selectFrom('devices')
    .leftJoin('sessions', 'sessions.deviceId', 'devices.id')
    .select(['devices.id', 'name', 'devices.createdAt', 'sessions.id as sessionId', 'lastUsedAt'])
    .where('devices.userId', '=', userId)
    .orderBy('devices.id', 'desc')
    .limit(MOST_LISTED)
    .execute();
  return devices.map((device) => ({
    id: device.id,
    name: device.name,
    isCurrent: device.sessionId === sessionId,
    lastUsedAt: device.lastUsedAt?.toISOString() ?? null,
    createdAt: device.createdAt.toISOString(),
  }));
}

/** Its sign-in goes with it, and it needs a code to come back. */
export async function forgetDevice(work: Work, userId: string, id: string): Promise<void> {
  await work.db
    .deleteFrom('devices')
    .where((where) => where.and({ id, userId }))
    .returning('id')
    .executeTakeFirstOrThrow(notFound('device'));
  devicesChanged(work, userId);
}

/** Forgets every device but the one with this sign-in, and voids the codes that old credentials earned. */
export async function signOutElsewhere(work: Work, userId: string, keptSessionId?: string): Promise<void> {
  const { db } = work;
  const all = db.deleteFrom('devices').where('userId', '=', userId);
  const others = keptSessionId
    ? all.where('id', 'not in', db.selectFrom('sessions').select('deviceId').where('id', '=', keptSessionId))
    : all;
  await others.execute();
  await db.deleteFrom('challenges').where('userId', '=', userId).execute();
  devicesChanged(work, userId);
}

async function rememberDevice({ db, now }: Work, userId: string, { key, name }: Device): Promise<string> {
  const id = newId(now);
  await db
    .insertInto('devices')
    .values({ id, userId, name, keyHash: keyHashOf(key), createdAt: now })
    .execute();
  await db.updateTable('users').set({ newDeviceAt: now }).where('id', '=', userId).execute();
  return id;
}

function keyHashOf(key: string): string {
  return hashOf(key.toLowerCase());
}

function devicesChanged(work: Work, userId: string): void {
  work.changed(userId, ['devices', SIGN_INS_TOPIC]);
}
