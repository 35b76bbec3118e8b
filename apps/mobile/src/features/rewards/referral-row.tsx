import type { Referral } from '@naira/contract';
import { type Kobo, formatNairaShort } from '@naira/rules';
import type { ReactNode } from 'react';
import { useConfig } from '../../api';
import { Avatar, ListRow, Money, StatusBadge } from '../../ui';

export function ReferralRow({ referral }: { referral: Referral }): ReactNode {
  const { name, commissionKobo, isLapsed, isVerified, hasPaid } = referral;
  const stepsDone = 1 + Number(isVerified) + Number(hasPaid);
  const badge = isLapsed ? (
    <StatusBadge tone="neutral" label="No reward" />
  ) : (
    <StatusBadge tone="pending" label={`${stepsDone} of 3`} />
  );
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={progressOf(referral, useConfig().referrals.qualifyingKobo)}
      trailing={commissionKobo === null ? badge : <Money amountKobo={commissionKobo} direction="in" />}
    />
  );
}

function progressOf({ status, isLapsed, isVerified }: Referral, qualifyingKobo: Kobo): string {
  if (status !== 'pending') return status === 'earned' ? 'Earned' : 'Withdrawn';
  if (isLapsed) return 'Has left, or was invited before';
  return isVerified
    ? `Next: a payment of ${formatNairaShort(qualifyingKobo)}`
    : 'Next: verify their identity';
}
