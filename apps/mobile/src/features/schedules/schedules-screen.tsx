import type { Schedule } from '@naira/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useApi } from '../../api';
import { useNavigator } from '../../navigation';
import { Button, Card, EmptyState, QueryView, Row, Screen, Section } from '../../ui';
import { ScheduleRow } from './schedule-row';
import { hasEnded } from './wording';

export function SchedulesScreen(): ReactNode {
  const navigator = useNavigator();
  const query = useApi('GET /v1/schedules');
  const footer = (
    <Row>
      <Button label="New bill" variant="secondary" grow onPress={() => navigator.open('Bills')} />
      <Button label="New transfer" grow onPress={() => navigator.open('SendMoney')} />
    </Row>
  );
  return (
    <Screen title="Scheduled payments" canRefresh footer={footer}>
      <QueryView query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={CalendarClock}
              title="Nothing scheduled"
              message="Fill in a transfer or a bill, then choose Schedule or repeat. To save automatically, open a plan in your Vault."
            />
          ) : (
            <>
              <Group title="Waiting for you" schedules={items.filter(({ status }) => status === 'held')} />
              <Group
                title="Coming up"
                schedules={items.filter(({ status }) => status === 'active').sort(soonestFirst)}
              />
              <Group title="Paused" schedules={items.filter(({ status }) => status === 'paused')} />
              <Group title="Ended" schedules={items.filter(hasEnded)} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}

function Group({ title, schedules }: { title: string; schedules: Schedule[] }): ReactNode {
  if (schedules.length === 0) return null;
  return (
    <Section title={title}>
      <Card isList>
        {schedules.map((schedule) => (
          <ScheduleRow key={schedule.id} schedule={schedule} />
        ))}
      </Card>
    </Section>
  );
}

function soonestFirst(one: Schedule, other: Schedule): number {
  return (one.nextOn ?? '').localeCompare(other.nextOn ?? '');
}
