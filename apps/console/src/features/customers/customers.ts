import type { ConsoleFeature } from '../../feature.ts';
import { TransactionPage } from './transaction-page.tsx';

export const customers: ConsoleFeature = {
  pages: [{ path: 'transactions/:id', title: 'Transaction', Component: TransactionPage }],
};
