import { inLagos } from '@naira/rules';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Photo } from '../../device/photo-types';
import { useNavigator } from '../../navigation';
import {
  Button,
  Icon,
  Picture,
  RADIUS,
  Row,
  SPACE,
  SheetFrame,
  Stack,
  Text,
  Touchable,
  useColors,
  usePresent,
} from '../../ui';
import { PaymentCard } from './payment-card';
import { removeFromQueue } from './queue';
import type { Line } from './use-thread';

const STATES = {
  queued: { label: 'Queued', icon: Clock, color: 'pending' },
  sent: { label: 'Sent', icon: Check, color: 'secondary' },
  read: { label: 'Read', icon: CheckCheck, color: 'action' },
  failed: { label: 'Not sent', icon: CircleAlert, color: 'danger' },
} as const;

export function Bubble({ line }: { line: Line }): ReactNode {
  const { senderRole, agentName, text, photo, transaction, sentAt, failure } = line;
  const colors = useColors();
  const navigator = useNavigator();
  const isMine = senderRole === 'user';
  const state = STATES[line.state];
  return (
    <Stack gap="xs" align={isMine ? 'end' : 'start'} testID="chat-message">
      <Stack
        gap="xs"
        style={[
          styles.bubble,
          isMine ? styles.mine : styles.theirs,
          { backgroundColor: isMine ? colors.actionTint : colors.card },
        ]}
      >
        {agentName && (
          <Text variant="label" color="action">
            {agentName}
          </Text>
        )}
        {transaction && (
          <Touchable onPress={() => navigator.open('Receipt', { id: transaction.id })}>
            <PaymentCard transaction={transaction} />
          </Touchable>
        )}
        {photo && <Thumbnail photo={photo} />}
        {text !== '' && <Text selectable>{text}</Text>}
        <Row gap="xs" justify="end">
          <Text variant="caption">{inLagos(sentAt).toFormat('HH:mm')}</Text>
          {isMine && <Icon icon={state.icon} color={state.color} size={14} />}
          {isMine && (
            <Text variant="caption" color={state.color}>
              {state.label}
            </Text>
          )}
        </Row>
      </Stack>
      {failure && (
        <Row>
          <Text variant="caption" color="danger" role="alert">
            {failure}
          </Text>
          <Button
            label="Remove"
            variant="plain"
            isSmall
            onPress={() => removeFromQueue(({ clientId }) => clientId === line.clientId)}
          />
        </Row>
      )}
    </Stack>
  );
}

function Thumbnail({ photo }: { photo: Photo | string }): ReactNode {
  const present = usePresent();
  const { width, height } = useWindowDimensions();
  const enlarge = (): void =>
    void present((close) => (
      <SheetFrame title="Photo" onClose={() => close()}>
        <Stack align="center">
          <Picture
            source={photo}
            label="Photo"
            width={Math.min(width, 480) - SPACE.xxl}
            height={height * 0.6}
            isWhole
          />
        </Stack>
      </SheetFrame>
    ));
  return (
    <Touchable aria-label="Open photo" onPress={enlarge} style={styles.photo}>
      <Picture source={photo} label="Photo" width={220} height={165} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '88%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  mine: { borderBottomRightRadius: SPACE.xs },
  theirs: { borderBottomLeftRadius: SPACE.xs },
  photo: { paddingTop: SPACE.xs },
});
