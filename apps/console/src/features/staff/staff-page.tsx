import { Code, Text } from '@mantine/core';
import type { Colleague } from '@naira/contract';
import type { ReactNode } from 'react';
import { usePages } from '../../api/hooks.ts';
import type { Column } from '../../ui/column.tsx';
import { TextLink } from '../../ui/links.tsx';
import { Page, Panel } from '../../ui/page.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { PagedTable } from '../../ui/table.tsx';
import { Noted, inWords } from '../../ui/values.tsx';
import { AddMember, MemberActions } from './member-actions.tsx';

const COLUMNS: Column<Colleague>[] = [
  {
    title: 'Name',
    cell: ({ id, name, email }) => (
      <Noted note={email}>
        <TextLink to={`/staff-log/${id}`}>{name}</TextLink>
      </Noted>
    ),
  },
  { title: 'Role', cell: ({ role }) => inWords(role) },
  { title: 'Status', cell: ({ status }) => <StatusBadge status={status} /> },
  { title: 'Sign-in', cell: (member) => <SignInState {...member} /> },
  {
    title: 'Actions',
    align: 'right',
    cell: (member) => member.status !== 'removed' && <MemberActions {...member} />,
  },
];

export function StaffPage(): ReactNode {
  return (
    <Page
      title="Staff"
      hint="A new person needs both halves of a setup code: one from the administrator who asked, one from the one who approved."
      actions={<AddMember />}
    >
      <Panel>
        <PagedTable pages={usePages('GET /ops/v1/staff')} columns={COLUMNS} empty="No staff" />
      </Panel>
    </Page>
  );
}

function SignInState({ setupHalf, status, hasAuthenticator }: Colleague): ReactNode {
  if (setupHalf)
    return (
      <>
        Give them the {setupHalf.position} half: <Code>{setupHalf.code}</Code>
      </>
    );
  return (
    status === 'active' && (
      <Text c="dimmed">{hasAuthenticator ? 'With an authenticator' : 'No authenticator yet'}</Text>
    )
  );
}
