import type { ResponseOf } from '@naira/contract';
import { Refusal } from '@naira/contract/client';
import type { UseQueryResult } from '@tanstack/react-query';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { messageOf } from '../../api';
import { Button, Notice } from '../../ui';

export function PayeeName({
  lookup,
}: {
  lookup: UseQueryResult<ResponseOf<'POST /v1/accounts/resolve'>>;
}): ReactNode {
  const { data, error } = lookup;
  if (data?.isVerified) return <Notice tone="success" icon={BadgeCheck} title={data.accountName} />;
  if (data)
    return (
      <Notice
        tone="pending"
        title={data.accountName}
        message="We have not verified this customer's name yet."
      />
    );
  if (lookup.isFetching) return <Notice icon={Search} message="Finding the account name…" />;
  if (!error) return null;
  const isFinal = error instanceof Refusal && (error.code === 'not_found' || error.code === 'invalid_input');
  return (
    <Notice tone="danger" message={messageOf(error)}>
      {!isFinal && (
        <Button label="Retry" variant="plain" isSmall needsNetwork onPress={() => lookup.refetch()} />
      )}
    </Notice>
  );
}
