import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import Ban from 'lucide-react-native/icons/ban';
import KeyRound from 'lucide-react-native/icons/key-round';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type { ReactNode } from 'react';
import { change } from '../../../api';
import { keepUser, useUser } from '../../../state';
import { Button, Card, ListRow, Screen } from '../../../ui';
import { useCodeRequest } from '../credential-prompt';
import { Statement } from '../parts';

async function freeze(): Promise<void> {
  keepUser(await change('POST /v1/freeze'));
}

export function FreezeScreen(): ReactNode {
  const frozenBy = useUser()?.frozenBy;
  const requestCode = useCodeRequest();
  if (frozenBy && frozenBy !== 'customer') {
    return (
      <Screen>
        <Statement icon={Snowflake} tone="danger" title="Your account is frozen">
          No money can leave it. Chat with support to find out more.
        </Statement>
      </Screen>
    );
  }

  const action = frozenBy ? (
    <Button
      label="Unfreeze"
      needsNetwork
      onPress={() => void requestCode('unfreeze', 'Unfreeze your money')}
    />
  ) : (
    <Button label="Freeze now" icon={Snowflake} needsNetwork onPress={freeze} />
  );
  return (
    <Screen footer={action}>
      <Statement
        icon={Snowflake}
        tone={frozenBy ? 'pending' : 'success'}
        title={frozenBy ? 'Your money is frozen' : 'Freeze your money'}
      >
        {frozenBy
          ? 'Nobody can spend it, even with your PIN.'
          : 'For when someone may know your PIN. It works at once.'}
      </Statement>
      <Card isList>
        <ListRow
          icon={Ban}
          tone="neutral"
          title="Payments stop"
          subtitle="Scheduled ones too. Overdue loans are still collected."
        />
        <ListRow
          icon={ArrowDownLeft}
          tone="neutral"
          title="Money still comes in"
          subtitle="Transfers to you, refunds and matured savings."
        />
        <ListRow
          icon={KeyRound}
          tone="neutral"
          title="Only you can lift it"
          subtitle="With your password or passkey, and a code."
        />
      </Card>
    </Screen>
  );
}
