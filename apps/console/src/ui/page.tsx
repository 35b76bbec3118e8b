import { Group, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './kit.module.css';

interface Headed {
  title: ReactNode;
  /** A badge beside the title. */
  status?: ReactNode;
  /** One quiet line under the title. */
  hint?: ReactNode;
  actions?: ReactNode;
  children?: ReactNode;
}

export function Page({ children, ...heading }: Headed): ReactNode {
  return (
    <div className={classes.page}>
      <Heading order={1} {...heading} />
      {children}
    </div>
  );
}

export function Panel({ title, children, ...heading }: Partial<Headed>): ReactNode {
  return (
    <Stack component="section" className={classes.panel} gap="sm">
      {title && <Heading order={2} title={title} {...heading} />}
      {children}
    </Stack>
  );
}

/** Side by side where there is room. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  return <div className={classes.columns}>{children}</div>;
}

function Heading({ order, title, status, hint, actions }: Headed & { order: 1 | 2 }): ReactNode {
  return (
    <Group justify="space-between" align="flex-start" gap="xs">
      <div style={{ flex: '1 1 220px' }}>
        <Group gap="xs">
          <Title order={order}>{title}</Title>
          {status}
        </Group>
        {hint && (
          <Text component="div" c="dimmed" mt={2}>
            {hint}
          </Text>
        )}
      </div>
      {actions && <Group gap="xs">{actions}</Group>}
    </Group>
  );
}
