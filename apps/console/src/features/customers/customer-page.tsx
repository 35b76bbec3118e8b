import { Group, SimpleGrid, Stack, Tabs } from '@mantine/core';
import type { ResponseOf } from '@naira/contract';
import { hasRole } from '@naira/contract/client';
import { formatDay, formatMoment, formatPhone, fullName } from '@naira/rules';
import type { ReactNode } from 'react';
import { useNavigate, useParams } from 'react-router';
import { useRead } from '../../api/hooks.ts';
import { useStaff } from '../../api/session.ts';
import { useFeatures } from '../../feature.ts';
import { Facts } from '../../ui/facts.tsx';
import { Figure } from '../../ui/figure.tsx';
import { Columns, Page, Panel } from '../../ui/page.tsx';
import { Loaded, Notice } from '../../ui/states.tsx';
import { StatusBadge } from '../../ui/status-badge.tsx';
import { CustomerLink, Money } from '../../ui/values.tsx';
import { Adjust, Freeze } from './customer-actions.tsx';
import { REFRESH_MS } from './refresh.ts';

type Customer = ResponseOf<'GET /ops/v1/customers/:id'>;

const FREEZES = {
  staff: 'Staff have frozen this account. Money can come in but not go out.',
  customer: 'The customer has frozen their own payments, and only they can lift that.',
  deletion: 'The customer has asked for deletion, so the account is frozen.',
};

export function CustomerPage(): ReactNode {
  const { id = '' } = useParams();
  return (
    <Loaded query={useRead('GET /ops/v1/customers/:id', { params: { id } }, { pollMs: REFRESH_MS })}>
      {(customer) => <Story key={id} {...customer} />}
    </Loaded>
  );
}

function Story(customer: Customer): ReactNode {
  const { user, wallet, isDeleted } = customer;
  const actions = (
    <>
      {!user.deletionRequestedAt && <Adjust customerId={user.id} />}
      <Freeze customerId={user.id} isFrozen={customer.isFrozenByStaff} />
    </>
  );
  return (
    <Page title={fullName(user)} hint={`Joined ${formatDay(user.createdAt)}`} actions={!isDeleted && actions}>
      {user.frozenBy && (
        <Notice>
          {isDeleted
            ? 'This account has been deleted. Only its financial records remain.'
            : FREEZES[user.frozenBy]}
        </Notice>
      )}
      <SimpleGrid cols={{ base: 2, lg: 4 }}>
        <Figure label="Balance">
          <Money kobo={wallet.balanceKobo} />
        </Figure>
        <Figure label="Saved">
          <Money kobo={customer.savedKobo} />
        </Figure>
        <Figure label="Pending">
          <Money kobo={customer.pendingKobo} />
        </Figure>
        <Figure label="Transferred today">
          <Money kobo={wallet.sentTodayKobo} />
        </Figure>
      </SimpleGrid>
      {!isDeleted && <Profile {...customer} />}
      <Panels customerId={user.id} />
    </Page>
  );
}

function Profile({ user, wallet, referrer }: Customer): ReactNode {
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

function Panels({ customerId }: { customerId: string }): ReactNode {
  const { tab } = useParams();
  const { role } = useStaff();
  const navigate = useNavigate();
  const panels = useFeatures()
    .flatMap((feature) => feature.customerPanels ?? [])
    .filter((panel) => hasRole(role, panel.role ?? 'support'))
    .map((panel) => ({ ...panel, slug: panel.title.toLowerCase().replaceAll(' ', '-') }));
  const open = panels.find(({ slug }) => slug === tab) ?? panels[0];
  if (!open) return null;
  return (
    <Tabs
      value={open.slug}
      onChange={(slug) => void navigate(`/customers/${customerId}/${slug}`, { replace: true })}
    >
      <Tabs.List>
        {panels.map(({ slug, title }) => (
          <Tabs.Tab key={slug} value={slug}>
            {title}
          </Tabs.Tab>
        ))}
      </Tabs.List>
      <Tabs.Panel value={open.slug} pt="md">
        <Stack>
          <open.Component customerId={customerId} />
        </Stack>
      </Tabs.Panel>
    </Tabs>
  );
}
