import { expect, jest, test } from '@jest/globals';
import type { User } from '@naira/contract';
import { render, screen } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';
import { Linking } from 'react-native';
import { openCamera } from 'react-native-image-crop-picker';
import { signIn } from '../../api';
import { App } from '../../root';
import { PIN, USER, fakeServer } from '../../testing/fake-server';
import { enterPin, press, setNetwork } from '../../testing/phone';

async function openOnboarding(changes: Partial<User>) {
  const user = { ...USER, hasPin: false, ...changes };
  fakeServer(user, {
    'POST /v1/pin': () => Object.assign(user, { hasPin: true }),
    'PUT /v1/me/biometrics': ({ body }) => Object.assign(user, { biometricsEnabled: body.enabled }),
  });
  signIn({ accessToken: 'access', refreshToken: 'refresh', user });
  render(<App />);
  await setNetwork(true);
  return user;
}

test('after the PIN, biometrics are turned on only once they have passed', async () => {
  const user = await openOnboarding({});
  await enterPin(PIN + PIN);
  await press('Turn on');
  expect(user.biometricsEnabled).toBe(false);

  jest.mocked(authenticateAsync).mockResolvedValueOnce({ success: true });
  await press('Turn on');
  expect(await screen.findByText('Main balance')).toBeTruthy();
  expect(user.biometricsEnabled).toBe(true);
});

test('a denied camera is explained at the selfie, with a way to Settings', async () => {
  await openOnboarding({ kycStatus: 'pending', kycSubmittedAt: null });
  jest.mocked(openCamera).mockRejectedValueOnce({ code: 'E_NO_CAMERA_PERMISSION' });
  await press('Add Selfie');
  expect(await screen.findByText('Allow access to your camera')).toBeTruthy();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});
