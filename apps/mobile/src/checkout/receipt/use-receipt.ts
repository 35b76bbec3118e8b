import type { Transaction } from '@naira/contract';
import { useApi } from '../../api';
import type { Read } from '../../ui';

/** Offline, the kept tokens stand in for a receipt that was never opened, or was last seen pending. */
export function useReceipt(id: string): Read<Transaction> {
  const { data, error, isPaused, refetch } = useApi('GET /v1/transactions/:id', { params: { id } });
  const kept = useApi('GET /v1/tokens', {}, { enabled: false }).data?.items.find(
    (purchase) => purchase.id === id,
  );
  return { data: !data || data.status === 'pending' ? (kept ?? data) : data, error, isPaused, refetch };
}
