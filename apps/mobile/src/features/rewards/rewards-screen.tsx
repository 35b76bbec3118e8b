import type { Rewards } from '@naira/contract';
import { type Kobo, ZERO_KOBO, objectToCommissionWithdrawal } from '@naira/rules';
import Gift from 'lucide-react-native/icons/gift';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useApi, useApiPages, useConfig } from '../../api';
import { useCheckout } from '../../checkout';
import { useIsBalanceHidden } from '../../state';
import {
  Button,
  Card,
  EmptyState,
  HeroCard,
  Icon,
  InfiniteList,
  Money,
  QueryView,
  Row,
  Screen,
  Skeleton,
  Stack,
  Text,
} from '../../ui';
import { InviteCard } from './invite-card';
import { ReferralRow } from './referral-row';

export function RewardsScreen(): ReactNode {
  const rewards = useApi('GET /v1/rewards');
  const referrals = useApiPages('GET /v1/rewards/referrals');
  return (
    <Screen
      title="Rewards"
      scrolls={false}
      footer={<Withdraw availableKobo={rewards.data?.availableKobo ?? ZERO_KOBO} />}
    >
      <InfiniteList
        pages={referrals}
        header={
          <QueryView query={rewards} skeleton={<Skeleton height={170} />}>
            {(data) => (
              <>
                <Commission {...data} />
                <InviteCard referralCode={data.referralCode} />
              </>
            )}
          </QueryView>
        }
        headingOf={() => 'Your referrals'}
        renderItem={(referral) => <ReferralRow referral={referral} />}
        empty={
          <EmptyState
            icon={Users}
            title="No referrals yet"
            message="Friends who join with your code appear here."
          />
        }
      />
    </Screen>
  );
}

function Commission({ availableKobo, earnedKobo }: Rewards): ReactNode {
  const isHidden = useIsBalanceHidden();
  return (
    <HeroCard>
      <Stack gap="xs">
        <Text variant="caption">Available to withdraw</Text>
        <Money variant="display" amountKobo={availableKobo} isHidden={isHidden} testID="commission" />
      </Stack>
      <Card isInset>
        <Row>
          <Stack gap="none" grow>
            <Text variant="caption">Earned in all</Text>
            <Money amountKobo={earnedKobo} color="earnings" isHidden={isHidden} />
          </Stack>
          <Icon icon={Gift} />
        </Row>
      </Card>
    </HeroCard>
  );
}

function Withdraw({ availableKobo }: { availableKobo: Kobo }): ReactNode {
  const pay = useCheckout();
  const objection = objectToCommissionWithdrawal(availableKobo, useConfig());
  const withdraw = (isClosingAccount: boolean): void =>
    pay(
      'POST /v1/rewards/withdrawals',
      () => ({
        body: { isClosingAccount },
        lead: 'You are withdrawing',
        amountKobo: availableKobo,
        name: 'Referral rewards',
        detail: 'To your main balance',
        direction: 'in',
      }),
      { keepsScreen: true },
    );
  return (
    <>
      {objection && availableKobo > 0 && (
        <>
          <Text variant="caption" align="center">
            {objection.message}
          </Text>
          <Button
            label="Closing your account? Take it now"
            variant="plain"
            needsNetwork
            onPress={() => withdraw(true)}
          />
        </>
      )}
      <Button
        label="Withdraw to balance"
        needsNetwork
        disabled={objection !== undefined}
        onPress={() => withdraw(false)}
      />
    </>
  );
}
