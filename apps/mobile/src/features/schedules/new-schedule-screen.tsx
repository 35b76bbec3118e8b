import { type Kobo, type Timing, addDays, describeTiming, formatDay } from '@naira/rules';
import type { ReactNode } from 'react';
import { api, primeApi } from '../../api';
import { useCheckout } from '../../checkout';
import { type ScreenProps, useNavigator } from '../../navigation';
import { useToday } from '../../state';
import { toast } from '../../ui';
import { ScheduleForm } from './schedule-form';
import { describeDueDay } from './wording';

export function NewScheduleScreen({ route: { params: subject } }: ScreenProps<'NewSchedule'>): ReactNode {
  const pay = useCheckout();
  const navigator = useNavigator();
  const today = useToday();
  const { order, lastOn = null } = subject;

  async function review(typedKobo: Kobo, timing: Timing): Promise<void> {
    const { name, holderName, detail, amountKobo, feeKobo, charges } = await api(
      'POST /v1/schedules/preview',
      {
        body: { order, amountKobo: typedKobo, dueOn: timing.startOn },
      },
    );
    const rows = [
      { label: 'When', value: describeTiming(timing) },
      { label: 'First payment', value: describeDueDay(timing.startOn, today) },
      { label: 'Until', value: timing.endOn ? formatDay(timing.endOn) : 'You stop it' },
    ];
    pay(
      'POST /v1/schedules',
      () => ({
        body: { order, amountKobo, ...timing, expectedFeeKobo: feeKobo, expectedName: holderName },
        lead: 'You are scheduling',
        amountKobo,
        name,
        detail,
        charges,
        rows: timing.frequency === 'once' ? rows.slice(0, 1) : rows,
        direction: 'none',
      }),
      {
        onDone(schedule) {
          const params = { id: schedule.id };
          primeApi('GET /v1/schedules/:id', { params }, schedule);
          toast(order.saving ? 'Automatic saving is on' : 'Payment scheduled');
          navigator.close();
          // The payment form goes too, so that Back does not invite paying it now as well.
          if (!order.saving) navigator.replace('Schedule', params);
        },
      },
    );
  }

  return (
    <ScheduleForm
      title={order.saving ? 'Save automatically' : 'Schedule payment'}
      subject={subject}
      timing={{ frequency: order.saving ? 'weekly' : 'once', startOn: addDays(today, 1), endOn: lastOn }}
      onContinue={review}
    />
  );
}
