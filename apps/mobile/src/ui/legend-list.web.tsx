import type { LegendList as List } from '@legendapp/list/react-native';
import { SECOND_MS } from '@naira/rules';
import { queryOptions, useQuery } from '@tanstack/react-query';
import type { ComponentProps, ReactNode } from 'react';
import { queryClient } from '../api/query-client';
import { QueryView } from './states';

const PREFETCH_AFTER_MS = 5 * SECOND_MS;

// A tenth of the app's size and not needed for Home, so it is fetched once the first screen has had its turn.
const library = queryOptions({
  queryKey: ['legend-list'],
  queryFn: () => import('@legendapp/list/react-native'),
  staleTime: 'static',
  structuralSharing: false,
});
setTimeout(() => void queryClient.prefetchQuery(library), PREFETCH_AFTER_MS);

export function LegendList(props: ComponentProps<typeof List>): ReactNode {
  return (
    <QueryView query={useQuery(library)} skeleton={null}>
      {({ LegendList: Loaded }) => <Loaded {...props} />}
    </QueryView>
  );
}
