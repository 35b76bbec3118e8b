import type { AppNotification } from '@naira/contract';
import { inLagos, lagosDay } from '@naira/rules';
import Bell from 'lucide-react-native/icons/bell';
import { type ReactNode, useState } from 'react';
import { useApiPages } from '../../api';
import { useMarkRead, useNavigator } from '../../navigation';
import { useToday } from '../../state';
import { EmptyState, InfiniteList, Row, SPACE, Screen, Stack, Text, Touchable, dayHeading } from '../../ui';

export function NotificationsScreen(): ReactNode {
  const pages = useApiPages('GET /v1/notifications');
  const today = useToday();
  const [newest] = pages.items;
  useMarkRead('POST /v1/notifications/read', newest?.isUnread ? newest.id : undefined);

  // What was unread stays marked for this visit, although the server has been told.
  const [firstNewId, setFirstNewId] = useState<string>();
  const firstUnreadId = pages.items.findLast((item) => item.isUnread)?.id;
  if (firstUnreadId && (!firstNewId || firstUnreadId < firstNewId)) setFirstNewId(firstUnreadId);

  return (
    <Screen title="Notifications" scrolls={false}>
      <InfiniteList
        pages={pages}
        headingOf={(item) => dayHeading(lagosDay(item.createdAt), today)}
        renderItem={(item) => (
          <NotificationRow item={item} isNew={firstNewId !== undefined && item.id >= firstNewId} />
        )}
        empty={
          <EmptyState
            icon={Bell}
            title="Nothing yet"
            message="Payments and changes to your account will appear here."
          />
        }
      />
    </Screen>
  );
}

function NotificationRow({ item, isNew }: { item: AppNotification; isNew: boolean }): ReactNode {
  const { title, text, link, createdAt } = item;
  const navigator = useNavigator();
  const content = (
    <Stack gap="xs" style={{ paddingVertical: SPACE.md }} testID="notification">
      <Row gap="xs" justify="between" wrap>
        <Text variant="strong">{title}</Text>
        <Text variant={isNew ? 'label' : 'caption'} color={isNew ? 'action' : 'secondary'}>
          {isNew && 'New · '}
          {inLagos(createdAt).toFormat('HH:mm')}
        </Text>
      </Row>
      <Text variant="caption">{text}</Text>
    </Stack>
  );
  return link ? <Touchable onPress={() => navigator.openLink(link)}>{content}</Touchable> : content;
}
