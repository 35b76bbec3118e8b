import { SimpleGrid } from '@mantine/core';
import type { ResponseOf } from '@naira/contract';
import { formatDay, fullName } from '@naira/rules';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { useRead } from '../../api/hooks.ts';
import { Figure } from '../../ui/figure.tsx';
import { Page } from '../../ui/page.tsx';
import { Loaded, Notice } from '../../ui/states.tsx';
import { Money } from '../../ui/values.tsx';
import { Adjust, Freeze } from './customer-actions.tsx';
import { CustomerTabs } from './customer-tabs.tsx';
import { Profile } from './profile.tsx';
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
      <CustomerTabs customerId={user.id} />
    </Page>
  );
}
