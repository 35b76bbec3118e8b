import { Group } from '@mantine/core';
import type { ChatThread } from '@naira/contract';
import type { ReactNode } from 'react';
import { usePages } from '../../api/hooks.ts';
import { useFilter } from '../../ui/filters.tsx';
import { QueuePage } from '../../ui/queue-page.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { Age } from '../../ui/values.tsx';
import { Conversation } from './conversation.tsx';

const EMPTY = {
  waiting: 'Nobody is waiting for a reply',
  mine: 'No chat is assigned to you',
  open: 'No chat is open',
  closed: 'No chat has been closed',
};

export function InboxPage(): ReactNode {
  const [view, filter] = useFilter('view', ['waiting', 'mine', 'open', 'closed']);
  return (
    <QueuePage
      title="Chats"
      hint="Replying takes a chat that nobody has."
      filters={filter}
      path="/chats"
      pages={usePages('GET /ops/v1/chats', { query: { view } })}
      empty={EMPTY[view]}
      row={rowOf}
      detail={(id) => <Conversation customerId={id} />}
    />
  );
}

function rowOf(thread: ChatThread): Record<'title' | 'aside' | 'text', ReactNode> {
  return {
    title: thread.customerName,
    aside: (
      <Group gap={6}>
        {thread.hasUnread && <StatusBadge status="unread" tone="waiting" />}
        <Age since={thread.waitingSince ?? thread.lastSentAt} />
      </Group>
    ),
    text: [thread.assignee && `With ${thread.assignee.name}`, thread.lastText].filter(Boolean).join(' · '),
  };
}
