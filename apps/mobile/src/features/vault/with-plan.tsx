import type { VaultPlan } from '@naira/contract';
import type { ReactNode } from 'react';
import { useApi } from '../../api';
import { QueryView, Screen } from '../../ui';

/** Draws a screen that needs a plan, and the loading, error or offline state until there is one. */
export function WithPlan({
  id,
  children,
}: {
  id: string;
  children: (plan: VaultPlan) => ReactNode;
}): ReactNode {
  const query = useApi('GET /v1/vault/plans/:id', { params: { id } });
  if (query.data) return children(query.data);
  return (
    <Screen title="Plan">
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}
