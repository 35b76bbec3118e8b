import { afterAll, afterEach, jest } from '@jest/globals';
import type { User } from '@naira/contract';
import NetInfo from '@react-native-community/netinfo';
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { forgetSignIn, signIn } from '../api';
import { queryClient } from '../api/query-client';
import { App } from '../root';
import { connection } from '../state/connection';
import { USER, fakeServer } from './fake-server';

const appStateListeners = new Set<(state: AppStateStatus) => void>();
jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

afterEach(() => {
  cleanup();
  forgetSignIn();
});

// The timers of the cache and of the server probe outlive every screen, and would keep Jest running.
afterAll(() => {
  queryClient.clear();
  connection.hasNetwork = false;
});

/** The whole app, on Home, just signed in. */
export async function openApp(changes: Partial<User> = {}, handlers?: Parameters<typeof fakeServer>[1]) {
  const user = { ...USER, ...changes };
  fakeServer(user, handlers);
  signIn({ accessToken: 'access', refreshToken: 'refresh', user });
  render(<App />);
  await setNetwork(true);
  await screen.findByText('902 144 7813', {}, { timeout: 20_000 });
}

export async function press(name: string | RegExp) {
  const button = await screen.findByRole('button', { name }, { timeout: 20_000 });
  await act(async () => fireEvent.press(button));
}

export async function enterPin(pin: string) {
  for (const digit of pin) await press(new RegExp(`^${digit}$`));
}

export async function leaveFor(awayMs: number) {
  const tell = (state: AppStateStatus) => appStateListeners.forEach((listener) => listener(state));
  await act(async () => {
    tell('background');
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + awayMs);
    tell('active');
    clock.mockRestore();
  });
}

export async function setNetwork(isConnected: boolean) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  await act(async () => listener({ isConnected } as never));
}
