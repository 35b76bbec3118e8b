import type { SignInMethods } from '@naira/contract';
import { formatDay } from '@naira/rules';
import Asterisk from 'lucide-react-native/icons/asterisk';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useEffect, useState } from 'react';
import { api, change, useApi } from '../../../api';
import { hasBiometrics } from '../../../device/biometrics';
import { DEVICE_NAME } from '../../../device/device-name';
import { hasPasskeys, makePasskey } from '../../../device/passkeys';
import { useNavigator } from '../../../navigation';
import { useUser } from '../../../state';
import {
  Button,
  Card,
  ListRow,
  QueryView,
  Screen,
  Section,
  SwitchRow,
  Text,
  toast,
  useConfirm,
} from '../../../ui';
import { useCredentialPrompt } from '../credential-prompt';
import { setBiometrics } from '../set-biometrics';

export function SignInMethodsScreen(): ReactNode {
  const { open } = useNavigator();
  const methods = useApi('GET /v1/credentials');
  return (
    <Screen title="Sign-in and unlock" canRefresh>
      <Card isList>
        <BiometricsSwitch />
        <ListRow
          icon={Asterisk}
          title={methods.data?.hasPassword === false ? 'Set a password' : 'Change password'}
          onPress={() => open('Password')}
        />
      </Card>
      <Section title="Passkeys">
        <QueryView query={methods}>{({ passkeys }) => <Passkeys passkeys={passkeys} />}</QueryView>
      </Section>
    </Screen>
  );
}

function BiometricsSwitch(): ReactNode {
  const isOn = useUser()?.biometricsEnabled === true;
  const [isAvailable, setAvailable] = useState(false);
  useEffect(() => void hasBiometrics().then(setAvailable), []);
  return (
    <SwitchRow
      icon={FingerprintPattern}
      title="Fingerprint or face"
      subtitle={isAvailable ? 'Unlocks the app. Payments still need your PIN.' : 'Not set up on this device'}
      value={isOn}
      disabled={!isAvailable && !isOn}
      onChange={setBiometrics}
    />
  );
}

function Passkeys({ passkeys }: Pick<SignInMethods, 'passkeys'>): ReactNode {
  const prompt = useCredentialPrompt();
  const confirm = useConfirm();

  async function add(): Promise<void> {
    const options = await prompt({
      title: 'Add a passkey',
      message: 'First show that it is you.',
      submit: (credential) => api('POST /v1/credentials/passkey-options', { body: { credential } }),
    });
    const passkey = options && (await makePasskey(options));
    if (!passkey) return;
    await change('POST /v1/credentials/passkeys', { body: { passkey, name: DEVICE_NAME } });
    toast('Passkey added');
  }

  async function remove(id: string, name: string): Promise<void> {
    const message = `The passkey made on ${name} will no longer sign you in.`;
    if (!(await confirm({ title: 'Remove this passkey?', message, action: 'Remove', isDanger: true })))
      return;
    await change('DELETE /v1/credentials/passkeys/:id', { params: { id } });
    toast('Passkey removed');
  }

  return (
    <>
      {passkeys.length === 0 ? (
        <Text color="secondary">
          A passkey signs you in with your fingerprint, face or screen lock. No fake site or caller can get it
          from you.
        </Text>
      ) : (
        <Card isList>
          {passkeys.map(({ id, name, createdAt }) => (
            <ListRow
              key={id}
              icon={KeyRound}
              title={name}
              subtitle={`Added ${formatDay(createdAt)}`}
              trailing={
                <Button
                  label="Remove"
                  spokenLabel={`Remove ${name}`}
                  variant="danger"
                  isSmall
                  needsNetwork
                  onPress={() => remove(id, name)}
                />
              }
            />
          ))}
        </Card>
      )}
      <Button
        label="Add a passkey"
        icon={Plus}
        variant="secondary"
        disabled={!hasPasskeys()}
        needsNetwork
        onPress={add}
      />
    </>
  );
}
