import type { Loan, LoanEligibility } from '@naira/contract';
import { LARGEST_PAGE } from '@naira/contract/client';
import { LONGEST_TENOR_MONTHS, formatNaira, formatNairaShort, sumKobo } from '@naira/rules';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Handshake from 'lucide-react-native/icons/handshake';
import History from 'lucide-react-native/icons/history';
import Percent from 'lucide-react-native/icons/percent';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useApi, useConfig } from '../../api';
import { useBadgeCount, useNavigator } from '../../navigation';
import { useIsBalanceHidden, useToday } from '../../state';
import {
  Button,
  Card,
  ListRow,
  Notice,
  QueryView,
  Screen,
  Section,
  Skeleton,
  StatusBadge,
  Timeline,
} from '../../ui';
import { HeroFigure, HeroNote } from './hero';
import { LoanCard } from './loan-card';
import { describeDue, describeRate, nextInstalment } from './wording';

export function LoansScreen(): ReactNode {
  const navigator = useNavigator();
  const eligibility = useApi('GET /v1/loans/eligibility');
  const open = useApi('GET /v1/loans', { query: { stage: 'open', limit: LARGEST_PAGE } });
  const unanswered = useBadgeCount()('guarantor-requests');

  const apply = eligibility.data?.eligible && (
    <Button
      label="Apply for a loan"
      icon={Plus}
      needsNetwork
      onPress={() => navigator.open('ApplyForLoan')}
    />
  );
  return (
    <Screen title="Loans" canRefresh footer={apply}>
      <QueryView query={eligibility} skeleton={<Skeleton height={156} />}>
        {(power) => (
          <QueryView query={open} skeleton={<Skeleton height={156} />}>
            {({ items }) => <Overview power={power} loans={items} />}
          </QueryView>
        )}
      </QueryView>
      <Card isList>
        <ListRow
          icon={Handshake}
          title="Guarantor requests"
          subtitle="From people you know"
          trailing={unanswered ? <StatusBadge tone="pending" label={`${unanswered} waiting`} /> : undefined}
          onPress={() => navigator.open('GuarantorRequests')}
        />
        <ListRow
          icon={History}
          title="Past loans"
          subtitle="Repaid, declined and cancelled"
          onPress={() => navigator.open('PastLoans')}
        />
      </Card>
    </Screen>
  );
}

function Overview({ power, loans }: { power: LoanEligibility; loans: Loan[] }): ReactNode {
  const today = useToday();
  const isHidden = useIsBalanceHidden();
  const { monthlyInterestBps } = useConfig().loans;
  const owedKobo = sumKobo(loans.map(({ outstandingKobo }) => outstandingKobo));
  const [next] = loans
    .flatMap((loan) => nextInstalment(loan) ?? [])
    .sort((one, other) => one.dueDate.localeCompare(other.dueDate));

  return (
    <>
      {next ? (
        <HeroFigure label="You owe" amountKobo={owedKobo} isHidden={isHidden}>
          <HeroNote
            icon={CalendarClock}
            label={describeDue(next.dueDate, today)}
            value={isHidden ? '₦••••••' : formatNaira(next.unpaidKobo)}
          />
        </HeroFigure>
      ) : (
        <HeroFigure label="You can borrow" amountKobo={power.maxKobo}>
          <HeroNote
            icon={Percent}
            label={`Repay over 1 to ${LONGEST_TENOR_MONTHS} months`}
            value={`${describeRate(monthlyInterestBps)} flat, no fees`}
          />
        </HeroFigure>
      )}
      {loans.map((loan) => (
        <LoanCard key={loan.id} loan={loan} />
      ))}
      {(loans.length === 0 || !power.eligible) && <Checklist power={power} isBorrowing={Boolean(next)} />}
      {next && power.eligible && (
        <Notice tone="success" message={`You can borrow ${formatNairaShort(power.maxKobo)} more`} />
      )}
    </>
  );
}

function Checklist({ power, isBorrowing }: { power: LoanEligibility; isBorrowing: boolean }): ReactNode {
  const ifNot = isBorrowing ? 'Before you can borrow more' : 'Before you can borrow';
  return (
    <Section title={power.eligible ? 'You qualify' : ifNot}>
      <Card>
        <Timeline
          entries={power.checks.map(({ isMet, message }) => ({
            title: message,
            tone: isMet ? 'success' : 'pending',
          }))}
        />
      </Card>
    </Section>
  );
}
