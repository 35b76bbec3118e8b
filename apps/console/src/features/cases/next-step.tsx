import { Group } from '@mantine/core';
import type { Case } from '@naira/contract';
import type { ReactNode } from 'react';
import { useHasRole } from '../../api/session.ts';
import { Panel } from '../../ui/page.tsx';

/** Advice and decisions, for as long as a case waits for one. */
export function NextStep({
  item,
  advice,
  children,
}: {
  item: Case;
  advice: string;
  children: ReactNode;
}): ReactNode {
  const mayDecide = useHasRole('operations');
  if (item.resolvedAt || item.approvalId) return null;
  return (
    <Panel title="What to do" hint={mayDecide ? advice : 'Operations staff decide this case.'}>
      {mayDecide && <Group gap="xs">{children}</Group>}
    </Panel>
  );
}
