import type { Transaction } from '@naira/contract';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { HeroCard, IconButton, Row, SPACE, Stack, Text, copyText } from '../../ui';

const LEAST_WIDTH_FOR_LARGE_TOKEN = 360;

interface Secret {
  label: string;
  value: string;
  kind: 'Token' | 'PIN';
  serial?: string;
}

/** In the order in which to enter them: a meter takes its key-change tokens before the credit. */
export function secretsOf({ token, units, extraTokens, pins }: Transaction): Secret[] {
  const extras = (extraTokens ?? []).map(({ label, token: value }): Secret => ({
    label,
    value,
    kind: 'Token',
  }));
  const main: Secret[] = token
    ? [{ label: units ? `Meter token · ${units}` : 'Meter token', value: token, kind: 'Token' }]
    : [];
  const cards = (pins ?? []).map(({ pin, serial }, index, all): Secret => ({
    label: all.length > 1 ? `PIN ${index + 1}` : 'PIN',
    value: pin,
    kind: 'PIN',
    serial,
  }));
  return [...extras, ...main, ...cards];
}

export function Secrets({
  transaction,
  canCopy,
}: {
  transaction: Transaction;
  canCopy?: boolean;
}): ReactNode {
  const isNarrow = useWindowDimensions().width < LEAST_WIDTH_FOR_LARGE_TOKEN;
  const secrets = secretsOf(transaction);
  if (secrets.length === 0) return null;
  return (
    <HeroCard>
      {Boolean(transaction.extraTokens?.length) && <Text>Enter these on your meter in this order.</Text>}
      {secrets.map(({ label, value, kind, serial }) => (
        <Row key={value} gap="none">
          <Stack gap="none" grow>
            <Text variant="caption">{label}</Text>
            <Text
              variant={isNarrow ? 'strong' : 'heading'}
              selectable
              testID={kind === 'Token' ? 'token' : 'exam-pin'}
            >
              {value.replace(/(\d{4})(?=\d)/g, '$1 ')}
            </Text>
            {serial ? (
              <Text variant="caption" selectable>
                Serial {serial}
              </Text>
            ) : null}
          </Stack>
          {canCopy && (
            <Stack style={{ marginRight: -SPACE.md }}>
              <IconButton
                icon={Copy}
                size={20}
                label={`Copy ${label}`}
                onPress={() => copyText(value, kind)}
              />
            </Stack>
          )}
        </Row>
      ))}
    </HeroCard>
  );
}
