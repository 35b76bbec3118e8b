import { formatAccountNumber } from '@naira/rules';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Radio from 'lucide-react-native/icons/radio';
import Volume2 from 'lucide-react-native/icons/volume-2';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { unlockWithPin, useIsSandbox } from '../../api';
import { PinEntry } from '../../checkout';
import { keepAwake } from '../../device/keep-awake';
import { say } from '../../device/speech';
import { counterMode, useIsOnline, useWallet } from '../../state';
import {
  Button,
  COLUMN_WIDTH,
  HeroCard,
  IconButton,
  Notice,
  Row,
  Screen,
  Sheet,
  Stack,
  StatusBadge,
  Text,
} from '../../ui';
import { CreditFeed } from './credit-feed';
import { useListening } from './use-listening';

/** The font size at which a grouped account number fills its card, as a share of the screen's width. */
const NUMBER_SIZE = 0.112;

export function CounterScreen(): ReactNode {
  const listening = useListening();
  const isOnline = useIsOnline();
  const [isLeaving, setLeaving] = useState(false);
  useEffect(keepAwake, []);

  async function leave(pin: string): Promise<void> {
    await unlockWithPin(pin, isOnline);
    counterMode.isOn = false;
  }

  return (
    <Screen
      header={
        <Row gap="sm" wrap>
          <Text variant="heading" role="heading">
            Counter
          </Text>
          {listening === 'listening' && <StatusBadge label="Listening" tone="success" icon={Radio} />}
          {listening === 'connecting' && <StatusBadge label="Connecting" tone="pending" />}
        </Row>
      }
      actions={
        <IconButton icon={Volume2} label="Test the sound" onPress={() => say('The sound is working.')} />
      }
      footer={
        <Button
          label="Leave counter mode"
          variant="plain"
          icon={LockKeyhole}
          onPress={() => setLeaving(true)}
        />
      }
    >
      {listening === 'disconnected' && (
        <Notice
          tone="danger"
          icon={WifiOff}
          title="Not connected"
          message="New transfers cannot be confirmed, so do not hand over goods. Any that arrive will be announced when the connection is back."
        />
      )}
      <PayHere />
      <CreditFeed />
      <Sheet isOpen={isLeaving} title="Leave counter mode" onClose={() => setLeaving(false)}>
        <PinEntry prompt="Enter the owner's PIN" onPin={leave} />
      </Sheet>
    </Screen>
  );
}

function PayHere(): ReactNode {
  const wallet = useWallet();
  const isSandbox = useIsSandbox();
  const fontSize = Math.min(useWindowDimensions().width, COLUMN_WIDTH) * NUMBER_SIZE;
  return (
    <HeroCard>
      <Stack gap="xs" align="center">
        <Text color="secondary" align="center">
          {isSandbox ? 'Sandbox: play money only' : 'Pay by transfer to'}
        </Text>
        <Text
          variant="display"
          allowFontScaling={false}
          testID="counter-account"
          style={{ fontSize, lineHeight: fontSize * 1.3, fontVariant: ['tabular-nums'] }}
        >
          {formatAccountNumber(wallet?.accountNumber ?? '')}
        </Text>
        <Text variant="title" color="earnings" align="center">
          {wallet?.bankName}
        </Text>
        <Text variant="heading" align="center">
          {wallet?.accountName}
        </Text>
      </Stack>
    </HeroCard>
  );
}
