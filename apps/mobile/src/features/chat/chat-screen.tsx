import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { EmptyState, QueryView, Screen, Stack, Text } from '../../ui';
import { Composer } from './composer';
import { ThreadList } from './thread-list';
import { useThread } from './use-thread';

export function ChatScreen(): ReactNode {
  const { lines, query } = useThread();
  const header = (
    <Stack gap="none">
      <Text variant="heading" role="heading">
        Support
      </Text>
      <Text variant="caption" maxFontSizeMultiplier={1.2}>
        We never ask for your PIN or a code
      </Text>
    </Stack>
  );
  const loadEarlier = (): void => {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  };
  return (
    <Screen header={header} scrolls={false} footer={<Composer />}>
      {lines.length > 0 ? (
        <ThreadList lines={lines} onStartReached={loadEarlier} />
      ) : (
        <Stack grow justify="center" padding="lg">
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon={MessagesSquare}
                title="How can we help?"
                message="Write to us here. For a payment, tap Report issue on its receipt, and we will see its whole story."
              />
            )}
          </QueryView>
        </Stack>
      )}
    </Screen>
  );
}
