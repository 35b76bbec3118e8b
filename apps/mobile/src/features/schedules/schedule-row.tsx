import type { Schedule } from '@naira/contract';
import { describeTiming, formatNairaShort } from '@naira/rules';
import type { ReactNode } from 'react';
import { primeApi } from '../../api';
import { useNavigator } from '../../navigation';
import { useToday } from '../../state';
import { ListRow, StatusBadge, Text } from '../../ui';
import { SCHEDULE_LOOKS, describeDueDay, hasEnded, iconOf } from './wording';

export function ScheduleRow({
  schedule,
  title = schedule.name,
}: {
  schedule: Schedule;
  title?: string;
}): ReactNode {
  const navigator = useNavigator();
  const today = useToday();
  const { id, status, nextOn } = schedule;
  return (
    <ListRow
      isCompact
      icon={iconOf(schedule.order)}
      tone={hasEnded(schedule) ? 'neutral' : 'success'}
      title={title}
      subtitle={describeTiming(schedule)}
      trailing={
        <>
          <Text variant="strong">{formatNairaShort(schedule.amountKobo)}</Text>
          {status === 'active' && nextOn ? (
            <Text variant="caption">{describeDueDay(nextOn, today)}</Text>
          ) : (
            <StatusBadge {...SCHEDULE_LOOKS[status]} />
          )}
        </>
      }
      onPress={() => {
        primeApi('GET /v1/schedules/:id', { params: { id } }, schedule);
        navigator.open('Schedule', { id });
      }}
    />
  );
}
