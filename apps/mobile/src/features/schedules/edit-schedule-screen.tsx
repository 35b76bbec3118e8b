import { type Kobo, type Timing, resumeDay } from '@naira/rules';
import type { ReactNode } from 'react';
import { type ScreenProps, useNavigator } from '../../navigation';
import { useToday } from '../../state';
import { toast } from '../../ui';
import { ScheduleForm } from './schedule-form';
import { useRenew } from './use-renew';

export function EditScheduleScreen({ route }: ScreenProps<'EditSchedule'>): ReactNode {
  const { schedule } = route.params;
  const navigator = useNavigator();
  const renew = useRenew(schedule);
  const today = useToday();
  const nextOn = resumeDay(schedule, schedule, today);
  const shownOn = nextOn && nextOn > today ? nextOn : today;

  async function save(amountKobo: Kobo, timing: Timing): Promise<void> {
    // Months count from the first date, so a new amount must not move the 31st to the 28th.
    const keepsDates = nextOn && timing.startOn === shownOn && timing.frequency === schedule.frequency;
    const startOn = keepsDates ? schedule.startOn : timing.startOn;
    if (!(await renew('Change this schedule', amountKobo, { ...timing, startOn }))) return;
    toast('Schedule changed');
    navigator.close();
  }

  return (
    <ScheduleForm
      title="Change schedule"
      subject={schedule}
      timing={{ ...schedule, startOn: shownOn }}
      onContinue={save}
    />
  );
}
