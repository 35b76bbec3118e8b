import type { Transaction, TransactionType } from '@naira/contract';
import { lagosDay } from '@naira/rules';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import FileText from 'lucide-react-native/icons/file-text';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useEffect, useState } from 'react';
import { type Pages, primeApi, useApiPages } from '../../api';
import { useNavigator } from '../../navigation';
import { useIsBalanceHidden, useIsOnline, useToday } from '../../state';
import {
  EmptyState,
  IconButton,
  InfiniteList,
  SPACE,
  Screen,
  Stack,
  TextField,
  TransactionRow,
  usePresent,
  useSettled,
  dayHeading,
} from '../../ui';
import { ActiveFilters, TypeChips } from './filter-bar';
import { FilterSheet, type Filters } from './filter-sheet';

const SEARCH_PAUSE_MS = 300;
const ROWS_TO_FILL_A_SCREEN = 12;
const MOST_PAGES_UNASKED = 5;

export function TransactionsScreen(): ReactNode {
  const navigator = useNavigator();
  const present = usePresent();
  const today = useToday();
  const isHidden = useIsBalanceHidden();
  const [text, setText] = useState('');
  const [type, setType] = useState<TransactionType>();
  const [filters, setFilters] = useState<Filters>({});
  const query = { type, ...filters, search: useSettled(text.trim(), SEARCH_PAUSE_MS) || undefined };
  const isNarrowed = Object.values(query).some(Boolean);
  // Offline, the last answer would stay on screen under a filter that it does not match.
  const pages = useApiPages(
    'GET /v1/transactions',
    { query },
    { keepPrevious: useIsOnline(), isSaved: !isNarrowed },
  );
  useReadOn(pages);

  function openReceipt(transaction: Transaction): void {
    const { id } = transaction;
    primeApi('GET /v1/transactions/:id', { params: { id } }, transaction, pages.query.dataUpdatedAt);
    navigator.open('Receipt', { id });
  }

  const chooseFilters = (): void =>
    void present<Filters>((close) => <FilterSheet filters={filters} close={close} />).then(
      (chosen) => chosen && setFilters(chosen),
    );

  return (
    <Screen
      title="Transactions"
      scrolls={false}
      actions={
        <>
          <IconButton
            icon={FileText}
            label="Statement"
            onPress={() => navigator.open('Statement', { from: filters.from, to: filters.to })}
          />
          <IconButton icon={SlidersHorizontal} label="Filter" onPress={chooseFilters} />
        </>
      }
    >
      <Stack gap="sm" style={{ paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs }}>
        <TextField
          label="Search"
          hidesLabel
          kind="search"
          placeholder="Name, reference or amount"
          value={text}
          onChange={setText}
        />
        <TypeChips type={type} onChange={setType} />
        <ActiveFilters filters={filters} onChange={setFilters} />
      </Stack>
      <InfiniteList
        pages={pages}
        headingOf={({ createdAt }) => dayHeading(lagosDay(createdAt), today)}
        renderItem={(transaction) => (
          <TransactionRow
            transaction={transaction}
            isUnderItsDay
            isAmountHidden={isHidden}
            onPress={() => openReceipt(transaction)}
          />
        )}
        empty={<NoTransactions isNarrowed={isNarrowed} hasOlder={pages.query.hasNextPage} />}
      />
    </Screen>
  );
}

/** The server searches a stretch of history at a time, so a short page is not the end. */
function useReadOn({ items, query }: Pages<Transaction>): void {
  const { fetchNextPage } = query;
  const pagesRead = query.data?.pages.length ?? 0;
  const wantsMore =
    query.hasNextPage && query.fetchStatus === 'idle' && !query.error && items.length < ROWS_TO_FILL_A_SCREEN;
  useEffect(() => {
    if (wantsMore && pagesRead < MOST_PAGES_UNASKED) void fetchNextPage();
  }, [wantsMore, pagesRead, fetchNextPage]);
}

function NoTransactions({ isNarrowed, hasOlder }: { isNarrowed: boolean; hasOlder: boolean }): ReactNode {
  if (!isNarrowed)
    return (
      <EmptyState
        icon={ArrowDownLeft}
        title="No transactions yet"
        message="Money that you send and receive will show here."
      />
    );
  return hasOlder ? (
    <EmptyState
      icon={Search}
      tone="neutral"
      title="No match so far"
      message="There are older transactions to look through."
    />
  ) : (
    <EmptyState
      icon={Search}
      tone="neutral"
      title="No match"
      message="Check the spelling, or take a filter off."
    />
  );
}
