import type { Schedule } from '@naira/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { Feature } from '../../navigation';
import { AutomaticSaving, ScheduleBill, ScheduleTransfer } from './entries';
import { EditScheduleScreen } from './edit-schedule-screen';
import { NewScheduleScreen } from './new-schedule-screen';
import type { Subject } from './schedule-form';
import { ScheduleScreen } from './schedule-screen';
import { SchedulesScreen } from './schedules-screen';

declare module '../../navigation/screens' {
  interface Screens {
    Schedules: undefined;
    Schedule: { id: string };
    NewSchedule: Subject;
    EditSchedule: { schedule: Schedule };
  }
}

export const schedules: Feature = {
  screens: {
    Schedules: { component: SchedulesScreen, path: 'schedules' },
    Schedule: { component: ScheduleScreen, path: 'schedules/:id' },
    NewSchedule: { component: NewScheduleScreen },
    EditSchedule: { component: EditScheduleScreen },
  },
  shortcuts: {
    meRows: [
      { group: 'Money', label: 'Scheduled payments', icon: CalendarClock, to: ['Schedules'], order: 16 },
    ],
  },
  slots: {
    sendFormBottom: [ScheduleTransfer],
    billFormBottom: [ScheduleBill],
    planSections: [AutomaticSaving],
  },
};
