import type { User } from '@naira/contract';
import { fullName, inLagos } from '@naira/rules';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import type { ReactNode } from 'react';
import { useApi } from '../../api';
import { Slot, useBadgeCount, useNavigator, useShortcuts } from '../../navigation';
import { useIsBalanceHidden, useNow, useUser } from '../../state';
import {
  Avatar,
  Button,
  Card,
  EmptyState,
  IconButton,
  QueryView,
  Row,
  Screen,
  Section,
  Stack,
  Text,
  TransactionRow,
} from '../../ui';
import { AccountNotice } from './account-notice';
import { BalanceCard } from './balance-card';
import { QuickActions } from './quick-actions';

export function HomeScreen(): ReactNode {
  const user = useUser();
  const navigator = useNavigator();
  const countOf = useBadgeCount();
  const buttons = useShortcuts('headerButtons').map(({ label, icon, badge, to }) => (
    <IconButton
      key={label}
      label={label}
      icon={icon}
      count={countOf(badge)}
      onPress={() => navigator.open(...to)}
    />
  ));
  if (!user) return null;
  return (
    <Screen header={<Greeting user={user} />} actions={buttons} canRefresh>
      <BalanceCard />
      <AccountNotice user={user} />
      <Slot name="homeNotices" props={{}} />
      <QuickActions />
      <Recent />
      <Slot name="homeSections" props={{}} />
    </Screen>
  );
}

function Greeting({ user }: { user: User }): ReactNode {
  const { hour } = inLagos(useNow());
  return (
    <Row>
      <Avatar name={fullName(user)} />
      <Stack gap="none" grow>
        <Text variant="caption" maxFontSizeMultiplier={1.3}>
          Good {hour < 12 ? 'morning' : hour < 17 ? 'afternoon' : 'evening'}
        </Text>
        <Text variant="heading" role="heading" maxFontSizeMultiplier={1.3} numberOfLines={1}>
          {user.firstName}
        </Text>
      </Stack>
    </Row>
  );
}

function Recent(): ReactNode {
  const navigator = useNavigator();
  const isHidden = useIsBalanceHidden();
  const links = useShortcuts('recentLinks').map(({ label, to }) => (
    <Button key={label} label={label} variant="plain" isSmall onPress={() => navigator.open(...to)} />
  ));
  return (
    <Section title="Recent" action={<Row gap="lg">{links}</Row>}>
      <QueryView query={useApi('GET /v1/home')}>
        {({ recent, wallet }) => (
          <Card isList testID="recent">
            {recent.map((transaction) => (
              <TransactionRow
                key={transaction.id}
                transaction={transaction}
                isAmountHidden={isHidden}
                onPress={() => navigator.open('Receipt', { id: transaction.id })}
              />
            ))}
            {recent.length === 0 && (
              <EmptyState
                icon={ArrowDownLeft}
                title="No transactions yet"
                message={
                  wallet.accountNumber
                    ? 'Fund your account by transferring to your account number.'
                    : 'Other customers can already pay you by your phone number.'
                }
              />
            )}
          </Card>
        )}
      </QueryView>
    </Section>
  );
}
