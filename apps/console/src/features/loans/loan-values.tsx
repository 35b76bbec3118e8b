import type { Loan, StaffLoan } from '@naira/contract';
import { formatNairaShort, formatTenor } from '@naira/rules';
import type { ReactNode } from 'react';
import type { Column } from '../../ui/column.tsx';
import { TextLink } from '../../ui/links.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';

export function describeLoan({ amountKobo, tenorMonths }: Loan): string {
  return `${formatNairaShort(amountKobo)} over ${formatTenor(tenorMonths)}`;
}

export const LOAN_COLUMN: Column<Loan> = { title: 'Loan', cell: (loan) => <LoanLink loan={loan} /> };

export const BORROWER_COLUMN: Column<StaffLoan> = {
  title: 'Borrower',
  customer: (loan) => ({
    id: loan.userId,
    name: loan.borrowerName,
  }),
};

function LoanLink({ loan }: { loan: Loan }): ReactNode {
  const list = loan.status === 'approved' ? 'under_review' : loan.status;
  return <TextLink to={`/loans/${loan.id}?status=${list}`}>{describeLoan(loan)}</TextLink>;
}

export function LoanBadge({ loan }: { loan: Loan }): ReactNode {
  if (loan.status === 'approved') return <StatusBadge status="awaiting_second_approval" />;
  return <StatusBadge status={loan.declinedBy === 'borrower' ? 'cancelled' : loan.status} />;
}
