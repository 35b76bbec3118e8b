import { Group } from '@mantine/core';
import type { ResponseOf } from '@naira/contract';
import { formatMoment, formatPhone } from '@naira/rules';
import type { ReactNode } from 'react';
import { Facts } from '../../ui/facts.tsx';
import { CustomerLink } from '../../ui/links.tsx';
import { Columns, Panel } from '../../ui/page.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { Money } from '../../ui/values.tsx';

export function Profile({ user, wallet, referrer }: ResponseOf<'GET /ops/v1/customers/:id'>): ReactNode {
  const pinState = user.pinLockedUntil ? `Locked until ${formatMoment(user.pinLockedUntil)}` : 'Set';
  return (
    <Panel>
      <Columns>
        <Facts
          of={{
            Phone: formatPhone(user.phone),
            Email: user.email,
            Account: wallet.accountNumber
              ? `${wallet.accountNumber} · ${wallet.bankName}`
              : 'None until verified',
          }}
        />
        <Facts
          of={{
            Identity: (
              <Group gap="xs">
                <StatusBadge status={user.kycStatus} />
                {user.bvnLast4 && `ends in ${user.bvnLast4}`}
              </Group>
            ),
            'Identity note': user.kycNote,
            PIN: user.hasPin ? pinState : 'Not set',
            Biometrics: user.biometricsEnabled ? 'On' : 'Off',
          }}
        />
        <Facts
          of={{
            'Own daily limit':
              wallet.ownDailyLimitKobo === null ? 'None' : <Money kobo={wallet.ownDailyLimitKobo} />,
            'Referral code': user.referralCode,
            'Referred by': referrer && <CustomerLink {...referrer} />,
          }}
        />
      </Columns>
    </Panel>
  );
}
