import type { ResponseOf } from '@naira/contract';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useApi, useApiPages, useConfig } from '../../api';
import { useNavigator } from '../../navigation';
import { Button, Card, EmptyState, QueryView, Screen, Section, Skeleton, SkeletonRows } from '../../ui';
import { EndedPlanRow, PlanCard } from './plan-card';
import { yearlyRate } from './plan-look';
import { SavingsHero } from './savings-hero';

export function VaultScreen(): ReactNode {
  const navigator = useNavigator();
  const skeleton = (
    <>
      <Skeleton height={170} />
      <SkeletonRows count={3} />
    </>
  );
  return (
    <Screen
      title="Vault"
      canRefresh
      footer={<Button label="New plan" icon={Plus} needsNetwork onPress={() => navigator.open('NewPlan')} />}
    >
      <QueryView query={useApi('GET /v1/vault')} skeleton={skeleton}>
        {(vault) => <ActivePlans {...vault} />}
      </QueryView>
      <EndedPlans />
    </Screen>
  );
}

function ActivePlans({ savedKobo, interestKobo, plans }: ResponseOf<'GET /v1/vault'>): ReactNode {
  const { yearlyInterestBps } = useConfig().vault;
  const rate = yearlyRate(yearlyInterestBps);
  const sharesRate = plans.every((plan) => plan.yearlyInterestBps === yearlyInterestBps);
  return (
    <>
      <SavingsHero
        label="Total saved"
        amountKobo={savedKobo}
        interestLabel={sharesRate ? `Interest so far · ${rate}` : 'Interest so far'}
        interestKobo={interestKobo}
      />
      {plans.map((plan) => (
        <PlanCard key={plan.id} plan={plan} />
      ))}
      {plans.length === 0 && (
        <EmptyState
          icon={PiggyBank}
          title="Save for what matters"
          message={`Set money aside for rent, school fees or stock, and earn ${rate}. Lock it away, or keep it within reach.`}
        />
      )}
    </>
  );
}

function EndedPlans(): ReactNode {
  const { items, query } = useApiPages('GET /v1/vault/ended-plans');
  if (items.length === 0) return null;
  return (
    <Section title="Ended plans">
      <Card isList>
        {items.map((plan) => (
          <EndedPlanRow key={plan.id} plan={plan} />
        ))}
      </Card>
      {query.hasNextPage && (
        <Button label="Show older" variant="plain" needsNetwork onPress={() => query.fetchNextPage()} />
      )}
    </Section>
  );
}
