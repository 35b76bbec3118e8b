import { Refusal } from '@naira/contract';
import { DONE, route } from '../platform/http/route.ts';
import { transact } from '../platform/work.ts';
import { presentUser, readCustomer, updateCustomer } from './customers.ts';
import { forgetDevice, listDevices } from './devices.ts';
import { hashPin, withPin } from './pin.ts';
import { readTyped } from './read-typed.ts';
import { securityAlert } from './security-alert.ts';
import { endSession, refreshSession, withSession } from './sessions.ts';

export const accountRoutes = [
  route('GET /v1/me', async ({ db, clock }, { userId }) =>
    presentUser(await readCustomer(db, userId), clock.now()),
  ),
  route('PUT /v1/me/biometrics', (context, { userId, body }) =>
    transact(context, (work) => updateCustomer(work, userId, { biometricsEnabled: body.enabled })),
  ),
  route('PUT /v1/me/email', (context, { userId, sessionId, body }) => {
    const email = readTyped('email', body.email);
    return withPin(context, { userId, sessionId, pin: body.pin }, (books, user) => {
      // To the old address, since the new one may be a thief's.
      securityAlert(books, userId, 'Email changed', 'Your email address was changed.', { email: user.email });
      return updateCustomer(books, userId, { email });
    });
  }),

  route('POST /v1/auth/refresh', (context, { body }) => refreshSession(context, body.refreshToken)),
  route('POST /v1/auth/log-out', async (context, { userId, sessionId }) => {
    await transact(context, (work) => endSession(work, { userId, sessionId }));
    return DONE;
  }),
  route('GET /v1/devices', async ({ db }, { userId, sessionId }) => ({
    items: await listDevices(db, userId, sessionId),
  })),
  route('DELETE /v1/devices/:id', (context, customer) =>
    withSession(context, customer, (books) =>
      forgetDevice(books, customer.userId, customer.params.id).then(() => DONE),
    ),
  ),

  route('POST /v1/pin', (context, { userId, sessionId, body }) =>
    withSession(context, { userId, sessionId }, async (books) => {
      if ((await readCustomer(books.db, userId)).pinHash) {
        throw new Refusal('conflict', 'You already have a PIN. Change it under Me.');
      }
      return updateCustomer(books, userId, { pinHash: hashPin(context.keys, userId, body.pin) });
    }),
  ),
  route('PUT /v1/pin', (context, { userId, sessionId, body }) =>
    withPin(context, { userId, sessionId, pin: body.pin }, (books) => {
      securityAlert(books, userId, 'PIN changed', 'Your PIN was changed.');
      return updateCustomer(books, userId, { pinHash: hashPin(context.keys, userId, body.newPin) });
    }),
  ),
  route('POST /v1/pin/check', (context, { userId, sessionId, body }) =>
    withPin(context, { userId, sessionId, pin: body.pin }, () => DONE),
  ),
];
