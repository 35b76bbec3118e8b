import type { ConsoleFeature } from '../../feature.ts';
import { CustomerPage } from './customer-page.tsx';
import { CustomerTransactions } from './customer-transactions.tsx';
import { SearchPage } from './search-page.tsx';
import { TransactionPage } from './transaction-page.tsx';

export const customers: ConsoleFeature = {
  pages: [
    { path: 'search', title: 'Search', Component: SearchPage },
    { path: 'customers/:id/:tab?', title: 'Customer', Component: CustomerPage },
    { path: 'transactions/:id', title: 'Transaction', Component: TransactionPage },
  ],
  customerPanels: [{ title: 'Transactions', Component: CustomerTransactions }],
};
