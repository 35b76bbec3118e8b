import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

/** Android can blank its preview only by refusing screenshots too. Receipts are shared from the app instead. */
export async function hideFromAppSwitcher(): Promise<void> {
  if (Platform.OS === 'ios') await ScreenCapture.enableAppSwitcherProtectionAsync(1);
  if (Platform.OS === 'android') await ScreenCapture.preventScreenCaptureAsync();
}
