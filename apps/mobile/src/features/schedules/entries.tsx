import { addDays, formatCustomerId, formatPayeeNumber } from '@naira/rules';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useApi } from '../../api';
import { type Slots, useNavigator } from '../../navigation';
import { useToday } from '../../state';
import { BILL_LOOKS, Button, Card, ListRow } from '../../ui';
import type { Subject } from './schedule-form';
import { ScheduleRow } from './schedule-row';
import { hasEnded } from './wording';

export function ScheduleTransfer({ draft, resolvedName: name }: Slots['sendFormBottom']): ReactNode {
  const { bankCode, accountNumber, amountKobo } = draft;
  if (!bankCode || !accountNumber || !name) return null;
  const order = { transfer: { bankCode, accountNumber, narration: draft.narration } };
  return <ScheduleButton subject={{ order, name, detail: formatPayeeNumber(accountNumber), amountKobo }} />;
}

export function ScheduleBill({ draft, resolvedName, category }: Slots['billFormBottom']): ReactNode {
  const { billerCode, productCode, customerId, quantity, amountKobo } = draft;
  if (!billerCode || !productCode || !customerId) return null;
  const { label } = BILL_LOOKS[category as keyof typeof BILL_LOOKS];
  const order = { bill: { billerCode, productCode, customerId, quantity } };
  const subject = { order, name: resolvedName ?? label, detail: formatCustomerId(customerId), amountKobo };
  return <ScheduleButton subject={subject} />;
}

function ScheduleButton({ subject }: { subject: Subject }): ReactNode {
  const navigator = useNavigator();
  return (
    <Button
      label="Schedule or repeat"
      variant="plain"
      isSmall
      icon={CalendarClock}
      needsNetwork
      onPress={() => navigator.open('NewSchedule', subject)}
    />
  );
}

export function AutomaticSaving({ plan: { id, name, endDate } }: Slots['planSections']): ReactNode {
  const navigator = useNavigator();
  const today = useToday();
  const all = useApi('GET /v1/schedules').data?.items;
  const open = all?.filter((schedule) => schedule.order.saving?.id === id && !hasEnded(schedule));
  const lastOn = addDays(endDate, -1);
  if (!open || (open.length === 0 && lastOn <= today)) return null;
  return (
    <Card isList>
      {open.map((schedule) => (
        <ScheduleRow key={schedule.id} schedule={schedule} title="Automatic saving" />
      ))}
      {open.length === 0 && (
        <ListRow
          icon={CalendarClock}
          title="Save automatically"
          subtitle="Daily, weekly or monthly"
          onPress={() =>
            navigator.open('NewSchedule', {
              order: { saving: { id } },
              name,
              detail: 'From your main balance',
              lastOn,
            })
          }
        />
      )}
    </Card>
  );
}
