import type { ReactNode } from 'react';
import { usePages } from '../../api/hooks.ts';
import { QueuePage } from '../../ui/queue-page.tsx';
import { Age } from '../../ui/values.tsx';
import { CheckDetail } from './check-detail.tsx';

export function KycPage(): ReactNode {
  return (
    <QueuePage
      title="Identity checks"
      hint="Those that a person must decide, oldest first."
      path="/kyc"
      pages={usePages('GET /ops/v1/kyc')}
      row={({ name, note, createdAt }) => ({ title: name, text: note, aside: <Age since={createdAt} /> })}
      detail={(id) => <CheckDetail id={id} />}
      empty="Nobody is waiting"
    />
  );
}
