import type { ResponseOf } from '@naira/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { NameLookup, Notice } from '../../ui';

export function PayeeName({
  lookup,
}: {
  lookup: UseQueryResult<ResponseOf<'POST /v1/accounts/resolve'>>;
}): ReactNode {
  const { data } = lookup;
  if (!data || data.isVerified) return <NameLookup lookup={lookup} name={data?.accountName} />;
  return (
    <Notice
      tone="pending"
      title={data.accountName}
      message="We have not verified this customer's name yet."
    />
  );
}
