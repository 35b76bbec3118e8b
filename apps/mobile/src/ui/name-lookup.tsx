import { Refusal } from '@naira/contract/client';
import type { UseQueryResult } from '@tanstack/react-query';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { messageOf } from '../api';
import { Button } from './button';
import { Notice } from './status';

/** The name on an account or meter, or how the search for it is going. */
export function NameLookup({
  lookup,
  name,
}: {
  lookup: UseQueryResult;
  name: string | undefined;
}): ReactNode {
  const { error } = lookup;
  if (name) return <Notice tone="success" icon={BadgeCheck} title={name} />;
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
