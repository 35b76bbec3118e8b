import { Anchor } from '@mantine/core';
import type { Loan } from '@naira/contract';
import { formatNairaShort, formatTenor } from '@naira/rules';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { StatusBadge } from '../../ui/status-badge.tsx';

export function describeLoan({ amountKobo, tenorMonths }: Loan): string {
  return `${formatNairaShort(amountKobo)} over ${formatTenor(tenorMonths)}`;
}

export function LoanLink({ loan }: { loan: Loan }): ReactNode {
  const list = loan.status === 'approved' ? 'under_review' : loan.status;
  return (
    <Anchor component={Link} to={`/loans/${loan.id}?status=${list}`}>
      {describeLoan(loan)}
    </Anchor>
  );
}

export function LoanBadge({ loan }: { loan: Loan }): ReactNode {
  if (loan.status === 'approved') return <StatusBadge status="awaiting_second_approval" />;
  return <StatusBadge status={loan.declinedBy === 'borrower' ? 'cancelled' : loan.status} />;
}
