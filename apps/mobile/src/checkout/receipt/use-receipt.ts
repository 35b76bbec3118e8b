import type { Transaction, TransactionSummary } from '@naira/contract';
import { useMemo } from 'react';
import { listedItems, useApi } from '../../api';
import type { Read } from '../../ui';

export function isWhole(known: Transaction | TransactionSummary | undefined): known is Transaction {
  return known !== undefined && 'verificationCode' in known;
}

/** Until the server answers, whatever a list knows of the payment stands in: all of it, or its summary. */
export function useReceipt(id: string): Read<Transaction | TransactionSummary> {
  const { data, error, isPaused, refetch } = useApi('GET /v1/transactions/:id', { params: { id } });
  const listed = useMemo(
    () => listedItems(id).filter((item): item is TransactionSummary => 'counterparty' in item),
    [id],
  );
  // A kept token is newer than a receipt that was last seen pending.
  const kept = useApi('GET /v1/tokens', {}, { enabled: false }).data?.items.find((item) => item.id === id);
  const own = !data || data.status === 'pending' ? (kept ?? data) : data;
  const [newest] = listed;
  const whole = listed.find((item) => isWhole(item) && item.status === newest?.status);
  return { data: own ?? whole ?? newest, error, isPaused, refetch };
}
