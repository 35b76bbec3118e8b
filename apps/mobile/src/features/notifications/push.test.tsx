import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { PIN, USER, homeOf } from '../../testing/fake-server';
import { enterPin, leaveFor, openApp, press } from '../../testing/phone';

const OFFER = 'Know the moment money moves';
const registered: unknown[] = [];
const server = {
  'PUT /v1/push-token': ({ body }) => ({ done: registered.push(body.token) > 0 }),
  'GET /v1/notifications': () => ({ items: [], nextCursor: null }),
};

const permit = (granted) =>
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue({ granted, canAskAgain: true });
const tapOn = (data) => ({ notification: { request: { content: { data } } } });
const tap = (data) =>
  act(async () =>
    jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall[0](tapOn(data)),
  );

beforeEach(() => {
  registered.length = 0;
  jest.mocked(Notifications.requestPermissionsAsync).mockClear();
  permit(false);
});

test('the phone asks only after a yes on Home, and the token then reaches the server', async () => {
  await openApp({}, server);
  await screen.findByText(OFFER);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  await press('Turn on alerts');
  await waitFor(() => expect(registered).toEqual(['ExponentPushToken[phone]']));
  expect(screen.queryByText(OFFER)).toBeNull();
  const channels = jest.mocked(Notifications.setNotificationChannelAsync).mock.calls.map(([id]) => id);
  expect(channels.includes('alerts')).toBe(Platform.OS === 'android');
});

test('a no is kept, and permission given later in settings is picked up', async () => {
  await openApp({}, server);
  await press('No thanks');
  await leaveFor(1000);
  expect(screen.queryByText(OFFER)).toBeNull();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  permit(true);
  await leaveFor(1000);
  await waitFor(() => expect(registered).toHaveLength(1));
});

test('nothing is offered before any money has moved', async () => {
  await openApp({}, { ...server, 'GET /v1/home': () => ({ ...homeOf(USER), recent: [] }) });
  await leaveFor(1000);
  expect(screen.queryByText(OFFER)).toBeNull();
});

test('a tap opens its link, but only behind the lock', async () => {
  await openApp({}, server);
  await leaveFor(10 * 60_000);
  await tap({ link: '/transactions/transaction-1' });
  expect(screen.queryByText('9.5 kWh', { exact: false })).toBeNull();
  await enterPin(PIN);
  expect(await screen.findByText('9.5 kWh', { exact: false })).toBeTruthy();
});

test('a tap with no link that the app knows opens the list', async () => {
  await openApp({}, server);
  await tap({ link: '/nowhere' });
  expect(await screen.findByText('Nothing yet')).toBeTruthy();
});
