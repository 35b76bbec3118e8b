import { expect, jest, test } from '@jest/globals';
import DateTimePicker from '@react-native-community/datetimepicker';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import * as ScreenCapture from 'expo-screen-capture';
import { shareAsync } from 'expo-sharing';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { logOut } from '../api';
import { PIN } from '../testing/fake-server';
import { enterPin, leaveFor, openApp, press } from '../testing/phone';
import { files, keychain } from '../testing/phone-storage';
import { Button, DateField, usePhotoPicker } from '../ui';
import { SheetHost } from '../ui/sheet-host';

function renderAlone(children: ReactNode) {
  render(
    <SafeAreaProvider>
      <SheetHost>{children}</SheetHost>
    </SafeAreaProvider>,
  );
}

function PhotoButton({ onPhoto }: { onPhoto: (photo: unknown) => void }) {
  const pick = usePhotoPicker();
  return <Button label="Add photo" onPress={() => pick().then(onPhoto)} />;
}

test('the app switcher is given nothing to show', async () => {
  await openApp();
  const { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } = ScreenCapture;
  expect(
    Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync,
  ).toHaveBeenCalled();
});

test('nothing on the phone is readable or holds the PIN, and logging out erases it all', async () => {
  await openApp();
  await leaveFor(3_600_000);
  await enterPin(PIN);
  await waitFor(() => expect([...files.keys()]).toContain('file:///cache/wallet/reads-1'), {
    timeout: 20_000,
  });
  expect(Buffer.from([...files.values()].join(''), 'hex').toString()).not.toMatch(/Adaeze|9021447813/);
  expect(Object.values(JSON.parse(keychain.get('pin-check')!))).not.toContain(PIN);

  await act(logOut);
  expect([...files.keys()]).toEqual([]);
  expect([...keychain.values()].join('')).toBe('');
});

test('a receipt goes to the share sheet as a picture, without its token', async () => {
  await openApp();
  await press(/Ikeja Electric/);
  expect(await screen.findByText('4821 0937 5516 2084 7733')).toBeTruthy();
  await press('Share');
  expect(screen.getByTestId('shared-receipt')).not.toHaveTextContent(/4821/);
  await press('Share image');
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/wallet/receipt-K7QM2XHD9P4T.png',
    expect.objectContaining({ mimeType: 'image/png' }),
  );
});

test.each([
  ['Take a photo', ImagePicker.openCamera, 'E_NO_CAMERA_PERMISSION', 'camera'],
  ['Choose from your photos', ImagePicker.openPicker, 'E_NO_LIBRARY_PERMISSION', 'photos'],
])('"%s" without permission explains, and links to settings', async (choice, open, code, what) => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockClear().mockResolvedValue();
  const onPhoto = jest.fn();
  renderAlone(<PhotoButton onPhoto={onPhoto} />);
  jest.mocked(open).mockRejectedValueOnce({ code });
  await press('Add photo');
  await press(choice);
  expect(await screen.findByText(`Allow access to your ${what}`)).toBeTruthy();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);

  jest.mocked(open).mockResolvedValueOnce({ path: '/tmp/photo.jpg' } as never);
  await press('Add photo');
  await press(choice);
  expect(onPhoto.mock.calls).toEqual([[undefined], [{ uri: 'file:///tmp/photo.jpg' }]]);
});

test("the platform's date picker answers a Lagos day", async () => {
  const onChange = jest.fn();
  renderAlone(<DateField label="End date" value="2027-03-01" onChange={onChange} />);
  await press('End date: 1 Mar 2027');
  act(() =>
    screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, new Date('2027-06-29T23:30:00Z')),
  );
  expect(onChange).toHaveBeenCalledWith('2027-06-30');
});
