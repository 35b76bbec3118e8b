import type { LegendListRef } from '@legendapp/list/react-native';
import { lagosDay } from '@naira/rules';
import { type ReactNode, useEffect, useRef } from 'react';
import { useIsLocked, useToday } from '../../state';
import { LegendList, SPACE, Stack, Text, dayHeading } from '../../ui';
import { Bubble } from './bubble';
import type { Line } from './use-thread';

export function ThreadList({
  lines,
  onStartReached,
}: {
  lines: Line[];
  onStartReached: () => void;
}): ReactNode {
  const today = useToday();
  const list = useRef<LegendListRef>(null);
  const newestQueuedId = lines.findLast((line) => line.state === 'queued')?.clientId;
  useEffect(() => {
    if (newestQueuedId) void list.current?.scrollToEnd();
  }, [newestQueuedId]);

  // Behind the Lock screen it may have no size, and so could not find its end.
  if (useIsLocked()) return null;
  return (
    <LegendList
      ref={list}
      style={{ flex: 1 }}
      data={lines}
      extraData={today}
      keyExtractor={(line) => `${line.senderRole} ${line.clientId}`}
      estimatedItemSize={76}
      recycleItems={false}
      alignItemsAtEnd
      initialScrollAtEnd
      maintainScrollAtEnd
      maintainVisibleContentPosition
      keyboardShouldPersistTaps="handled"
      onStartReached={onStartReached}
      renderItem={({ item, index, data }) => {
        const day = lagosDay(item.sentAt);
        const before = data[index - 1];
        return (
          <Stack gap="sm" style={{ paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm }}>
            {(!before || lagosDay(before.sentAt) !== day) && (
              <Text variant="label" color="secondary" align="center">
                {dayHeading(day, today)}
              </Text>
            )}
            <Bubble line={item} />
          </Stack>
        );
      }}
    />
  );
}
