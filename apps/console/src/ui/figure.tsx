import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Panel } from './page.tsx';

/** One headline number. */
export function Figure({
  label,
  note,
  children,
}: {
  label: string;
  note?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <Panel>
      <div>
        <Text c="dimmed">{label}</Text>
        <Text fz={22} fw={600} className="digits">
          {children}
        </Text>
        {note && (
          <Text c="dimmed" size="xs">
            {note}
          </Text>
        )}
      </div>
    </Panel>
  );
}
