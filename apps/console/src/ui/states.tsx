import { Button, Group, Skeleton, Stack, Text } from '@mantine/core';
import type { StaffRole } from '@naira/contract';
import { CircleAlert, Inbox, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useHasRole } from '../api/session.ts';
import type { Tone } from './theme.ts';

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch(): unknown };
  children: (data: Data) => ReactNode;
}

/** A skeleton, then the content, or else the error with Retry. Content already read stays while it refreshes. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <Loading />;
  return (
    <Empty icon={CircleAlert} title="This could not be loaded" hint={query.error.message}>
      <Button variant="default" size="xs" onClick={() => query.refetch()}>
        Retry
      </Button>
    </Empty>
  );
}

export function Loading(): ReactNode {
  return (
    <Stack role="status" aria-label="Loading" gap="sm" p="md">
      {['40%', '85%', '65%'].map((width) => (
        <Skeleton key={width} h={14} w={width} />
      ))}
    </Stack>
  );
}

interface EmptyProps {
  icon?: LucideIcon;
  title: string;
  hint?: string;
  children?: ReactNode;
}

export function Empty({ icon: Icon = Inbox, title, hint, children }: EmptyProps): ReactNode {
  return (
    <Stack align="center" ta="center" gap={6} px="md" py={40}>
      <Icon size={24} strokeWidth={1.5} color="var(--secondary)" />
      <Text fw={600}>{title}</Text>
      {hint && (
        <Text c="dimmed" maw={380}>
          {hint}
        </Text>
      )}
      {children}
    </Stack>
  );
}

export function Notice({ tone = 'waiting', children }: { tone?: Tone; children: ReactNode }): ReactNode {
  return (
    <Group
      role={tone === 'bad' ? 'alert' : 'status'}
      c={`var(--${tone})`}
      bg={`var(--${tone}-tint)`}
      px="sm"
      py={8}
      gap={8}
      bdrs={8}
      wrap="nowrap"
    >
      <CircleAlert size={16} style={{ flex: 'none' }} />
      <Text component="div" flex={1}>
        {children}
      </Text>
    </Group>
  );
}

export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  return error && <Notice tone="bad">{error.message}</Notice>;
}

/** Shows its children to this role and those above it. */
export function ForRole({ role, children }: { role: StaffRole; children: ReactNode }): ReactNode {
  return useHasRole(role) && children;
}
