import * as LocalAuthentication from 'expo-local-authentication';

/** False in a browser, and on a phone with no fingerprint or face enrolled. */
export async function hasBiometrics(): Promise<boolean> {
  return (await LocalAuthentication.hasHardwareAsync()) && (await LocalAuthentication.isEnrolledAsync());
}

/** The phone's own passcode is not accepted: the fallback is the wallet's PIN. */
export async function passBiometrics(promptMessage: string): Promise<boolean> {
  if (!(await hasBiometrics())) return false;
  const result = await LocalAuthentication.authenticateAsync({
    promptMessage,
    cancelLabel: 'Use PIN',
    fallbackLabel: '',
    disableDeviceFallback: true,
  });
  return result.success;
}
