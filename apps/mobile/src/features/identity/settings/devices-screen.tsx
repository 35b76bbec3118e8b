import type { KnownDevice } from '@naira/contract';
import { formatDay } from '@naira/rules';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { change, useApi } from '../../../api';
import { useToday } from '../../../state';
import { Button, Card, ListRow, QueryView, Screen, Text, formatWhen, toast, useConfirm } from '../../../ui';

export function DevicesScreen(): ReactNode {
  return (
    <Screen title="Devices" canRefresh>
      <Text color="secondary">If you don't know one of these, sign it out and change your password.</Text>
      <QueryView query={useApi('GET /v1/devices')}>
        {({ items }) => (
          <Card isList>
            {[...items]
              .sort((one, other) => Number(other.isCurrent) - Number(one.isCurrent))
              .map((device) => (
                <DeviceRow key={device.id} {...device} />
              ))}
          </Card>
        )}
      </QueryView>
    </Screen>
  );
}

function DeviceRow({ id, name, isCurrent, lastUsedAt, createdAt }: KnownDevice): ReactNode {
  const confirm = useConfirm();
  const today = useToday();
  const action = lastUsedAt ? 'Sign out' : 'Forget';
  const lastSeen = lastUsedAt ? `Last used: ${formatWhen(lastUsedAt, today)}` : 'Logged out';

  async function remove(): Promise<void> {
    const message = 'It will need your password or passkey, and a code, to sign in again.';
    if (!(await confirm({ title: `${action} ${name}?`, message, action, isDanger: true }))) return;
    await change('DELETE /v1/devices/:id', { params: { id } });
    toast('Device removed');
  }

  return (
    <ListRow
      icon={Smartphone}
      tone={isCurrent ? 'success' : 'neutral'}
      title={name}
      subtitle={isCurrent ? `This device, since ${formatDay(createdAt)}` : lastSeen}
      trailing={
        !isCurrent && (
          <Button
            label={action}
            spokenLabel={`${action} ${name}`}
            variant="danger"
            isSmall
            needsNetwork
            onPress={remove}
          />
        )
      }
    />
  );
}
