import { Button, Group, NativeSelect, Stack, Text } from '@mantine/core';
import { formatPhone } from '@naira/rules';
import type { ReactNode } from 'react';
import { api } from '../../api/client.ts';
import { useAction, useRead } from '../../api/hooks.ts';
import { CustomerLink } from '../../ui/links.tsx';
import { ErrorNotice } from '../../ui/states.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import classes from './chat.module.css';

/** `upToId` is the newest message on screen, so that closing never buries one that the agent has not seen. */
export function ThreadHead({ id, upToId }: { id: string; upToId: string }): ReactNode {
  const params = { id };
  const thread = useRead('GET /ops/v1/chats/:id', { params }).data;
  const agents = useRead('GET /ops/v1/chat-agents').data?.items ?? [];
  const assign = useAction((staffId: string) =>
    api('POST /ops/v1/chats/:id/assignment', { params, body: { staffId: staffId || null } }),
  );
  const close = useAction(() => api('POST /ops/v1/chats/:id/close', { params, body: { upToId } }));
  if (!thread) return null;

  return (
    <Stack className={classes.head} gap="xs">
      <Group gap="xs">
        <Stack gap={0} flex={1} miw={120}>
          <Text fw={600}>
            <CustomerLink id={id} name={thread.customerName} />
          </Text>
          <Text c="dimmed" size="xs">
            {formatPhone(thread.phone)}
          </Text>
        </Stack>
        <NativeSelect
          aria-label="Assigned to"
          size="xs"
          w={150}
          value={thread.assignee?.id ?? ''}
          data={[
            { value: '', label: 'Unassigned' },
            ...agents.map((agent) => ({ value: agent.id, label: agent.name })),
          ]}
          onChange={(event) => assign.mutate(event.target.value)}
        />
        {thread.isClosed ? (
          <StatusBadge status="closed" />
        ) : (
          <Button variant="default" size="xs" loading={close.isPending} onClick={() => close.mutate()}>
            Close chat
          </Button>
        )}
      </Group>
      <ErrorNotice error={assign.error ?? close.error} />
    </Stack>
  );
}
