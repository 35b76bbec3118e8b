import {
  type Day,
  STATEMENT_FORMATS,
  type StatementFormat,
  type StatementPeriod,
  addDays,
  addMonths,
  objectToStatementPeriod,
  statementFileName,
} from '@naira/rules';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { api } from '../../api';
import { shareFile } from '../../device/share';
import type { ScreenProps } from '../../navigation';
import { useToday } from '../../state';
import { Button, Chips, DateField, FormError, Screen, Segmented, Text, rule, useForm } from '../../ui';

const FORMATS = STATEMENT_FORMATS.map((value) => ({ value, label: value.toUpperCase() }));
const FORMAT_HINTS: Record<StatementFormat, string> = {
  pdf: 'To print, or send to a landlord, lender or embassy.',
  csv: 'To open in Excel, Google Sheets or accounting software.',
};

function periodsUpTo(today: Day): [label: string, period: StatementPeriod][] {
  const firstOfMonth = `${today.slice(0, 8)}01`;
  return [
    ['This month', { from: firstOfMonth, to: today }],
    ['Last month', { from: addMonths(firstOfMonth, -1), to: addDays(firstOfMonth, -1) }],
    ...[3, 6, 12].map((months): [string, StatementPeriod] => [
      `${months} months`,
      { from: addMonths(today, -months), to: today },
    ]),
  ];
}

export function StatementScreen({ route }: ScreenProps<'Statement'>): ReactNode {
  const today = useToday();
  const periods = periodsUpTo(today);
  const lastDay = route.params?.to ?? today;
  const initial: StatementPeriod & { format: StatementFormat } = {
    from: route.params?.from ?? addMonths(lastDay, -3),
    to: lastDay,
    format: 'pdf',
  };
  const ifFuture = (day: Day): string | false => day > today && 'Choose a day that is not in the future.';
  const form = useForm(initial, ({ from }) => ({
    from: rule.day('Choose the first day.', ifFuture),
    to: rule.day('Choose the last day.', (to) => ifFuture(to) || objectToStatementPeriod({ from, to })),
    format: rule.any<StatementFormat>(),
  }));
  const { values } = form;

  const download = form.submit(async (query) =>
    shareFile(
      await api('GET /v1/statement', { query, isLarge: true }),
      statementFileName(query, query.format),
    ),
  );
  const footer = (
    <>
      <FormError form={form} />
      <Button label="Get statement" icon={Download} needsNetwork onPress={download} />
    </>
  );
  return (
    <Screen title="Statement" footer={footer}>
      <Text color="secondary">Every credit, debit, fee and refund, with your balance after each.</Text>
      <Chips
        label="Period"
        options={periods.map(([label], value) => ({ value, label }))}
        value={periods.findIndex(([, { from, to }]) => from === values.from && to === values.to)}
        onChange={(index) => form.fill(periods[index]?.[1] ?? {})}
      />
      <DateField label="From" max={today} {...form.field('from')} />
      <DateField label="To" max={today} {...form.field('to')} />
      <Segmented
        label="Format"
        options={FORMATS}
        hint={FORMAT_HINTS[values.format]}
        {...form.field('format')}
      />
    </Screen>
  );
}
