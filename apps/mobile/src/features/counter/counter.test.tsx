import { expect, jest, test } from '@jest/globals';
import { MINUTE_MS } from '@naira/rules';
import { fireEvent, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { authenticateAsync } from 'expo-local-authentication';
import { PIN } from '../../testing/fake-server';
import { enterPin, leaveFor, openApp, press } from '../../testing/phone';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

test('the five-minute lock and a willing fingerprint do not leave counter mode, and the PIN does', async () => {
  await openApp(
    { biometricsEnabled: true },
    { 'GET /v1/transactions': () => ({ items: [], nextCursor: null }) },
  );
  fireEvent.press(screen.getByText('Business'));
  await press('Start counter mode');
  await enterPin(PIN);
  expect(await screen.findByText('Listening')).toBeTruthy();
  expect(activateKeepAwakeAsync).toHaveBeenCalled();

  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });
  await leaveFor(5 * MINUTE_MS);
  expect(screen.getByText('Waiting for a transfer')).toBeTruthy();
  expect(screen.queryByText('Main balance', { includeHiddenElements: true })).toBeNull();

  await press('Leave counter mode');
  await enterPin(PIN);
  expect(await screen.findByText('Main balance')).toBeTruthy();
  expect(authenticateAsync).not.toHaveBeenCalled();
});
