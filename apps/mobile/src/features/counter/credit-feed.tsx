import { SECOND_MS, lagosDay } from '@naira/rules';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import Check from 'lucide-react-native/icons/check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useSnapshot } from 'valtio';
import { useNow } from '../../state';
import { Card, EmptyState, IconTile, ListRow, Money, Stack, Text, formatWhen } from '../../ui';
import { isFresh } from './announcement';
import { till } from './credits';

/** The newest credit stands large for a minute, and then joins the list, so that it cannot pass for the next one. */
export function CreditFeed(): ReactNode {
  const { credits } = useSnapshot(till);
  const now = useNow(5 * SECOND_MS);
  const latest = credits[0] && isFresh(credits[0], now) ? credits[0] : undefined;
  const earlier = credits.filter((credit) => credit !== latest);
  const today = lagosDay(now);
  return (
    <>
      <Stack aria-live="polite" testID="latest-credit">
        <Card>
          {latest ? (
            <Stack gap="xs" align="center" padding="sm">
              <IconTile icon={Check} size={64} isRound isSolid />
              <Money variant="display" direction="in" amountKobo={latest.amountKobo} />
              <Text variant="heading" align="center" numberOfLines={2}>
                from {latest.senderName}
              </Text>
              <Text color="secondary">
                Confirmed at {formatWhen(latest.createdAt, lagosDay(latest.createdAt))}
              </Text>
            </Stack>
          ) : (
            <EmptyState
              icon={Megaphone}
              title="Waiting for a transfer"
              message="Hand over goods only when the money shows here, never on a receipt or an alert."
            />
          )}
        </Card>
      </Stack>
      {earlier.length > 0 && (
        <Card isList testID="earlier-credits">
          {earlier.map(({ id, senderName, amountKobo, createdAt }) => (
            <ListRow
              key={id}
              icon={ArrowDownLeft}
              title={senderName}
              subtitle={formatWhen(createdAt, today)}
              trailing={<Money direction="in" amountKobo={amountKobo} />}
              isCompact
            />
          ))}
        </Card>
      )}
    </>
  );
}
