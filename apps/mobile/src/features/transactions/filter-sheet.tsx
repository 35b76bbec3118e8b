import type { TransactionStatus } from '@naira/contract';
import { type Day, addDays, addMonths } from '@naira/rules';
import type { ReactNode } from 'react';
import { useToday } from '../../state';
import {
  Button,
  Chip,
  Chips,
  DateField,
  Field,
  type Option,
  Row,
  STATUS_LOOKS,
  SheetFrame,
  rule,
  useForm,
} from '../../ui';

export interface Filters {
  status?: TransactionStatus;
  from?: Day;
  to?: Day;
}

type StatusChoice = TransactionStatus | 'any';

const STATUSES: Option<StatusChoice>[] = [
  { value: 'any', label: 'Any' },
  ...Object.entries(STATUS_LOOKS).map(([value, { label }]) => ({ value: value as TransactionStatus, label })),
];

function periodsUpTo(today: Day): Record<string, { from: Day; to: Day }> {
  const firstOfMonth = `${today.slice(0, 8)}01`;
  return {
    Today: { from: today, to: today },
    'Last 7 days': { from: addDays(today, -6), to: today },
    'This month': { from: firstOfMonth, to: today },
    'Last month': { from: addMonths(firstOfMonth, -1), to: addDays(firstOfMonth, -1) },
  };
}

export function FilterSheet({
  filters,
  close,
}: {
  filters: Filters;
  close: (filters?: Filters) => void;
}): ReactNode {
  const today = useToday();
  const initial: { status: StatusChoice; from: Day; to: Day } = {
    status: filters.status ?? 'any',
    from: filters.from ?? '',
    to: filters.to ?? '',
  };
  const form = useForm(initial, (typed) => ({
    status: rule.any<StatusChoice>(),
    from: rule.optional(rule.day('Choose a real date.')),
    to: rule.optional(
      rule.day('Choose a real date.', (to) => to < typed.from && 'Choose a day on or after the first.'),
    ),
  }));
  const apply = form.submit(({ status, from, to }) =>
    close({ status: status === 'any' ? undefined : status, from, to }),
  );
  const footer = (
    <Row gap="sm">
      <Button label="Clear" variant="secondary" grow onPress={() => close({})} />
      <Button label="Apply" grow onPress={apply} />
    </Row>
  );
  return (
    <SheetFrame title="Filter" footer={footer} onClose={() => close()}>
      <Chips label="Status" options={STATUSES} {...form.field('status')} />
      <Field label="Dates">
        <Row gap="sm" lineGap="none" wrap>
          {Object.entries(periodsUpTo(today)).map(([label, period]) => (
            <Chip key={label} label={label} onPress={() => form.fill(period)} />
          ))}
        </Row>
      </Field>
      <DateField label="From" max={today} {...form.field('from')} />
      <DateField label="To" max={today} {...form.field('to')} />
    </SheetFrame>
  );
}
