import type { FoundCustomer, ResponseOf } from '@naira/contract';
import { formatPhone } from '@naira/rules';
import { Search, SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { Navigate, useSearchParams } from 'react-router';
import { useRead } from '../../api/hooks.ts';
import type { Column } from '../../ui/column.tsx';
import { TextLink } from '../../ui/links.tsx';
import { Page, Panel } from '../../ui/page.tsx';
import { Empty, Loaded } from '../../ui/states.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { DataTable } from '../../ui/table.tsx';
import { TRANSACTION_COLUMNS } from '../../ui/transaction-columns.tsx';

const HINT =
  'Use a whole phone number, account number, email, reference or receipt code, or the start of a name.';

const COLUMNS: Column<FoundCustomer>[] = [
  { title: 'Name', customer: (customer) => customer },
  { title: 'Phone', cell: ({ phone }) => formatPhone(phone) },
  { title: 'Account', cell: ({ accountNumber }) => accountNumber },
  { title: 'Identity', cell: ({ kycStatus }) => <StatusBadge status={kycStatus} /> },
  { title: 'Balance', money: ({ balanceKobo }) => balanceKobo },
];

export function SearchPage(): ReactNode {
  const q = useSearchParams()[0].get('q')?.trim() ?? '';
  const query = useRead('GET /ops/v1/search', { query: { q } }, { enabled: q !== '' });
  return (
    <Page title="Search" hint={q && `Results for “${q}”`}>
      {q ? (
        <Loaded query={query}>{(found) => <Results {...found} />}</Loaded>
      ) : (
        <Empty icon={Search} title="Type in the search box" hint={HINT} />
      )}
    </Page>
  );
}

/** A lone result opens at once. */
function Results({
  customers,
  hasMoreCustomers,
  transactions,
  cases,
}: ResponseOf<'GET /ops/v1/search'>): ReactNode {
  const [first, second] = Object.entries({ customers, transactions, cases }).flatMap(([page, found]) =>
    found.map(({ id }) => `/${page}/${id}`),
  );
  if (!first) return <Empty icon={SearchX} title="Nothing matches" hint={HINT} />;
  if (!second) return <Navigate to={first} replace />;
  return (
    <>
      {customers.length > 0 && (
        <Panel
          title="Customers"
          hint={hasMoreCustomers && 'There are more. Add another name, or use a phone number.'}
        >
          <DataTable rows={customers} columns={COLUMNS} />
        </Panel>
      )}
      {transactions.length > 0 && (
        <Panel title="Transactions">
          <DataTable rows={transactions} columns={TRANSACTION_COLUMNS} />
        </Panel>
      )}
      {cases.length > 0 && (
        <Panel title="Cases">
          {cases.map(({ id, summary }) => (
            <TextLink key={id} to={`/cases/${id}`}>
              {summary}
            </TextLink>
          ))}
        </Panel>
      )}
    </>
  );
}
