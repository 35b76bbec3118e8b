import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { Unreachable } from '@naira/contract/client';
import { storedTokens } from '../state/session';
import { USER, fakeServer, refuse } from '../testing/fake-server';
import { api, forgetSignIn, signIn } from './index';

const OLD = { accessToken: 'old', refreshToken: 'first' };
const NEW = { accessToken: 'new', refreshToken: 'second' };

function serveRefresh(refresh: () => unknown) {
  fakeServer(USER, {
    'GET /v1/me': ({ token }) => (token === NEW.accessToken ? USER : refuse('unauthenticated')),
    'POST /v1/auth/refresh': refresh,
  });
}

beforeEach(() => signIn({ ...OLD, user: USER }));
afterEach(forgetSignIn);

test('many refused requests spend the refresh token once, and all go through', async () => {
  const refresh = jest.fn(() => NEW);
  serveRefresh(refresh);
  expect(await Promise.all([1, 2, 3].map(() => api('GET /v1/me')))).toEqual([USER, USER, USER]);
  expect(refresh).toHaveBeenCalledTimes(1);
  expect(storedTokens()).toEqual(NEW);
});

test('a renewal that is lost keeps the sign-in', async () => {
  serveRefresh(() => Promise.reject(new Error('lost')));
  await expect(api('GET /v1/me')).rejects.toBeInstanceOf(Unreachable);
  expect(storedTokens()).toEqual(OLD);
});

test('a renewal that is refused signs out', async () => {
  serveRefresh(() => refuse('unauthenticated'));
  await expect(api('GET /v1/me')).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(storedTokens()).toBeNull();
});

test('a renewal that arrives after logging out does not sign back in', async () => {
  serveRefresh(() => {
    forgetSignIn();
    return NEW;
  });
  await expect(api('GET /v1/me')).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(storedTokens()).toBeNull();
});
