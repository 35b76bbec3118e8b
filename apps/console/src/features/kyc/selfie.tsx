import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { api } from '../../api/client.ts';
import { useHasRole } from '../../api/session.ts';
import { Panel } from '../../ui/page.tsx';
import { PrivateImage } from '../../ui/private-file.tsx';

export function Selfie({ id, title }: { id: string | null; title: string }): ReactNode {
  const mayLook = useHasRole('operations');
  return (
    <Panel title={title} hint={id && mayLook && 'Each look is recorded in the staff log.'}>
      {id && mayLook ? (
        <PrivateImage
          id={id}
          alt={title}
          height={280}
          load={() => api('GET /ops/v1/selfies/:id', { params: { id } })}
        />
      ) : (
        <Text c="dimmed">{id ? 'Seeing it needs the operations role.' : 'There is none on file.'}</Text>
      )}
    </Panel>
  );
}
