import { Text } from '@mantine/core';
import type { CSSProperties, ReactNode } from 'react';
import classes from './kit.module.css';
import type { Tone } from './theme.ts';
import { Moment } from './values.tsx';

export interface TimelineEvent {
  title: ReactNode;
  at: string;
  note?: ReactNode;
  tone?: Tone;
}

export function Timeline({ events }: { events: TimelineEvent[] }): ReactNode {
  return (
    <ol className={classes.timeline}>
      {events.map(({ title, at, note, tone = 'good' }, index) => (
        <li key={index} style={{ '--dot': `var(--${tone})` } as CSSProperties}>
          <Text fw={600}>{title}</Text>
          {note && <Text>{note}</Text>}
          <Text c="dimmed" size="xs">
            <Moment at={at} />
          </Text>
        </li>
      ))}
    </ol>
  );
}
