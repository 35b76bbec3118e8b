import { Group, Text } from '@mantine/core';
import type { StaffViewOfNotice } from '@naira/contract';
import type { ReactNode } from 'react';
import type { Column } from '../../ui/column.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';

export const MESSAGE: Column<StaffViewOfNotice> = {
  title: 'Message',
  cell: ({ title, text }) => (
    <>
      <Text fw={600}>{title}</Text>
      <Text c="dimmed" fs={text === null ? 'italic' : undefined}>
        {text ?? 'Hidden, because it holds a code, token or PIN.'}
      </Text>
    </>
  ),
};

export function Delivery({ channels, unsent }: StaffViewOfNotice): ReactNode {
  return (
    <Group gap={4}>
      {channels.map((channel) => {
        const [name, isSent] = [channel === 'sms' ? 'SMS' : channel, !unsent.includes(channel)];
        return (
          <StatusBadge
            key={channel}
            status={`${name} ${isSent ? 'sent' : 'not sent'}`}
            tone={isSent ? 'good' : 'waiting'}
          />
        );
      })}
      {channels.length === 0 && <Text c="dimmed">In the app</Text>}
    </Group>
  );
}
