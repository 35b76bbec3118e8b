import { beforeEach, expect, jest, test } from '@jest/globals';
import { MINUTE_MS } from '@naira/rules';
import { fireEvent, screen } from '@testing-library/react-native';
import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';
import { PIN } from '../../testing/fake-server';
import { enterPin, leaveFor, openApp, press, setNetwork } from '../../testing/phone';

const isLocked = () => screen.queryByText('Welcome back, Adaeze') !== null;

beforeEach(() => void jest.mocked(authenticateAsync).mockClear());

test('five minutes away locks the app, and a half-filled form is still there after it', async () => {
  await openApp();
  await press('Send');
  fireEvent.changeText(screen.getByLabelText('Narration'), 'Two crates of eggs');
  await leaveFor(4 * MINUTE_MS);
  expect(isLocked()).toBe(false);

  await leaveFor(5 * MINUTE_MS);
  expect(isLocked()).toBe(true);
  expect(screen.queryByLabelText('Narration')).toBeNull();
  expect(authenticateAsync).not.toHaveBeenCalled();
  await enterPin(PIN);
  expect(await screen.findByDisplayValue('Two crates of eggs')).toBeTruthy();
});

test("biometrics unlock it, and the phone's own passcode is not offered", async () => {
  await openApp({ biometricsEnabled: true });
  jest.mocked(authenticateAsync).mockResolvedValueOnce({ success: true });
  await leaveFor(5 * MINUTE_MS);
  expect(await screen.findByText('Main balance')).toBeTruthy();
  expect(authenticateAsync).toHaveBeenCalledWith(expect.objectContaining({ disableDeviceFallback: true }));
});

test('when biometrics fail or are not enrolled, the PIN unlocks it', async () => {
  await openApp({ biometricsEnabled: true });
  for (const isEnrolled of [true, false]) {
    jest.mocked(isEnrolledAsync).mockResolvedValue(isEnrolled);
    await leaveFor(5 * MINUTE_MS);
    expect(screen.queryByLabelText('Unlock with fingerprint or face') !== null).toBe(isEnrolled);
    await enterPin(PIN);
    expect(await screen.findByText('Main balance')).toBeTruthy();
  }
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
});

test('offline, the PIN opens the last known balance, for five attempts only', async () => {
  await openApp();
  await leaveFor(5 * MINUTE_MS);
  await enterPin(PIN);
  await setNetwork(false);
  await leaveFor(5 * MINUTE_MS);
  await enterPin(PIN);
  expect(await screen.findByText('Last known balance')).toBeTruthy();

  await leaveFor(5 * MINUTE_MS);
  for (let attempt = 0; attempt < 5; attempt++) await enterPin('0000');
  await enterPin(PIN);
  expect(await screen.findByText("Can't sign in right now, retry")).toBeTruthy();
  await setNetwork(true);
  await enterPin(PIN);
  expect(await screen.findByText('Main balance')).toBeTruthy();
});
