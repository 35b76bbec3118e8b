import { Anchor } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { ForRole, Notice } from './states.tsx';

export function WaitingApproval({ id, children }: { id: string; children: ReactNode }): ReactNode {
  return (
    <Notice>
      Waiting for a second approval: {children}{' '}
      <ForRole role="operations">
        <Anchor component={Link} to={`/approvals/${id}`} c="inherit">
          Open the request
        </Anchor>
      </ForRole>
    </Notice>
  );
}
