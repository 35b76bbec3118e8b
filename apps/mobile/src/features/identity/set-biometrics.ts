import { change } from '../../api';
import { passBiometrics } from '../../device/biometrics';
import { keepUser } from '../../state';

/** Turning it on needs the fingerprint or face to pass once. Answers whether the setting was changed. */
export async function setBiometrics(enabled: boolean): Promise<boolean> {
  if (enabled && !(await passBiometrics('Use this to unlock Naira Wallet'))) return false;
  keepUser(await change('PUT /v1/me/biometrics', { body: { enabled } }));
  return true;
}
