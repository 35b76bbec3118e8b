import type { Loan } from '@naira/contract';
import { type Day, type Instalment, formatDay, formatNaira, formatPhone } from '@naira/rules';
import type { ReactNode } from 'react';
import { useApiPages } from '../../api';
import { useNavigator } from '../../navigation';
import { useToday } from '../../state';
import {
  Avatar,
  Button,
  Card,
  ListRow,
  Money,
  QueryView,
  Section,
  SkeletonRows,
  StatusBadge,
  Text,
  Timeline,
  type TimelineEntry,
  formatWhen,
} from '../../ui';
import { ANSWER_LOOKS, AUTO_DEBIT_TERMS, describeDue } from './wording';

export function Schedule({ loan }: { loan: Loan }): ReactNode {
  const today = useToday();
  const entries = loan.schedule.map((instalment) => ({
    title: formatNaira(instalment.amountKobo),
    time: formatDay(instalment.dueDate),
    ...standingOf(instalment, today),
  }));
  return (
    <Section title={loan.disbursedOn ? 'Schedule' : 'Schedule, if paid out today'}>
      <Card testID="loan-schedule">
        <Timeline entries={entries} />
        {loan.status !== 'repaid' && <Text variant="caption">{AUTO_DEBIT_TERMS}</Text>}
      </Card>
    </Section>
  );
}

function standingOf(
  { paid, dueDate, amountKobo, unpaidKobo }: Instalment,
  today: Day,
): Pick<TimelineEntry, 'tone' | 'note'> {
  const left = `${formatNaira(unpaidKobo)} left`;
  if (paid) return { tone: 'success', note: 'Paid' };
  if (dueDate < today) return { tone: 'danger', note: `${describeDue(dueDate, today)} · ${left}` };
  return unpaidKobo < amountKobo ? { tone: 'pending', note: left } : { tone: 'neutral' };
}

export function Guarantors({ loan }: { loan: Loan }): ReactNode {
  return (
    <Section title="Guarantors">
      <Card isList testID="loan-guarantors">
        {loan.guarantors.map(({ id, guarantorName, guarantorPhone, status }) => (
          <ListRow
            key={id}
            leading={<Avatar name={guarantorName} />}
            title={guarantorName}
            subtitle={formatPhone(guarantorPhone)}
            trailing={<StatusBadge {...ANSWER_LOOKS[status]} />}
          />
        ))}
      </Card>
    </Section>
  );
}

export function Activity({ loanId }: { loanId: string }): ReactNode {
  const navigator = useNavigator();
  const today = useToday();
  const { items, query } = useApiPages('GET /v1/loans/:id/transactions', { params: { id: loanId } });
  return (
    <Section title="Activity">
      <QueryView query={query} skeleton={<SkeletonRows count={1} />}>
        {() => (
          <Card isList>
            {items.map(({ id, direction, narration, amountKobo, createdAt }) => (
              <ListRow
                key={id}
                title={direction === 'in' ? 'Paid out to you' : narration || 'Repayment'}
                subtitle={formatWhen(createdAt, today)}
                trailing={<Money amountKobo={amountKobo} direction={direction} />}
                onPress={() => navigator.open('Receipt', { id })}
              />
            ))}
            {query.hasNextPage && (
              <Button label="Show more" variant="plain" onPress={() => query.fetchNextPage()} />
            )}
          </Card>
        )}
      </QueryView>
    </Section>
  );
}
