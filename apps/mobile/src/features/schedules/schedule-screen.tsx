import type { Schedule } from '@naira/contract';
import { describeTiming, formatDay, formatNaira, resumeDay } from '@naira/rules';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { change, useApi } from '../../api';
import { type ScreenProps, useNavigator } from '../../navigation';
import { useToday } from '../../state';
import {
  Button,
  Card,
  DetailRows,
  IconButton,
  Money,
  Notice,
  QueryView,
  Row,
  Screen,
  Stack,
  StatusBadge,
  Text,
  toast,
  useConfirm,
} from '../../ui';
import { RunHistory } from './run-history';
import { useRenew } from './use-renew';
import { SCHEDULE_LOOKS, describeDueDay, hasEnded } from './wording';

export function ScheduleScreen({ route }: ScreenProps<'Schedule'>): ReactNode {
  const navigator = useNavigator();
  const query = useApi('GET /v1/schedules/:id', { params: { id: route.params.id } });
  const schedule = query.data && !hasEnded(query.data) ? query.data : undefined;
  return (
    <Screen
      title="Scheduled payment"
      canRefresh
      actions={
        schedule && (
          <IconButton
            icon={Pencil}
            label="Change schedule"
            onPress={() => navigator.open('EditSchedule', { schedule })}
          />
        )
      }
      footer={schedule && <ScheduleActions schedule={schedule} />}
    >
      <QueryView query={query}>{(known) => <ScheduleView schedule={known} />}</QueryView>
    </Screen>
  );
}

function ScheduleView({ schedule }: { schedule: Schedule }): ReactNode {
  const today = useToday();
  const { status, note, nextOn, endOn, feeKobo } = schedule;
  return (
    <>
      <Stack gap="xs" align="center" padding="sm" testID="schedule-head">
        <Money variant="display" amountKobo={schedule.amountKobo} />
        <Text variant="strong" align="center">
          {schedule.name}
        </Text>
        <Text variant="caption" align="center">
          {schedule.detail}
        </Text>
        <StatusBadge {...SCHEDULE_LOOKS[status]} />
      </Stack>
      {note ? (
        <Notice
          tone="pending"
          title={status === 'held' ? 'Nothing is paid until you approve' : undefined}
          message={note}
        />
      ) : null}
      <Card>
        <DetailRows
          rows={[
            { label: 'When', value: describeTiming(schedule) },
            status === 'active' && nextOn && { label: 'Next payment', value: describeDueDay(nextOn, today) },
            endOn && { label: 'Until', value: formatDay(endOn) },
            feeKobo > 0 && { label: 'Fee', value: formatNaira(feeKobo) },
            schedule.order.transfer?.narration && {
              label: 'Narration',
              value: schedule.order.transfer.narration,
            },
          ]}
        />
      </Card>
      <RunHistory id={schedule.id} />
    </>
  );
}

function ScheduleActions({ schedule }: { schedule: Schedule }): ReactNode {
  const navigator = useNavigator();
  const confirm = useConfirm();
  const renew = useRenew(schedule);
  const today = useToday();
  const params = { id: schedule.id };
  const isHeld = schedule.status === 'held';

  async function pause(): Promise<void> {
    await change('POST /v1/schedules/:id/pause', { params });
    toast('Paused until you resume it');
  }
  async function resume(): Promise<void> {
    if (!resumeDay(schedule, schedule, today)) return navigator.open('EditSchedule', { schedule });
    if (await renew(isHeld ? 'Approve these terms' : 'Resume this schedule', schedule.amountKobo, schedule))
      toast('The schedule is active again');
  }
  async function cancel(): Promise<void> {
    const question = {
      title: 'Cancel this schedule?',
      message: `Nothing more will be paid to ${schedule.name}.`,
    };
    if (await confirm({ ...question, action: 'Yes, cancel it', cancel: 'Keep it', isDanger: true }))
      await change('POST /v1/schedules/:id/cancellation', { params });
  }

  return (
    <Row>
      <Button label="Cancel it" variant="danger" grow needsNetwork onPress={cancel} />
      {schedule.status === 'active' ? (
        <Button label="Pause" variant="secondary" grow needsNetwork onPress={pause} />
      ) : (
        <Button label={isHeld ? 'Review' : 'Resume'} grow needsNetwork onPress={resume} />
      )}
    </Row>
  );
}
