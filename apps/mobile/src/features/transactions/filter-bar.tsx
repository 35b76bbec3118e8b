import type { TransactionType } from '@naira/contract';
import { formatDay } from '@naira/rules';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Chip, Chips, type Option, Row, STATUS_LOOKS, TYPE_LOOKS } from '../../ui';
import type { Filters } from './filter-sheet';

const TYPES: Option<TransactionType | 'all'>[] = [
  { value: 'all', label: 'All' },
  ...Object.entries(TYPE_LOOKS).map(([value, { label }]) => ({ value: value as TransactionType, label })),
];

export function TypeChips({
  type,
  onChange,
}: {
  type: TransactionType | undefined;
  onChange: (type: TransactionType | undefined) => void;
}): ReactNode {
  return (
    <Chips
      label="Type"
      hidesLabel
      scrolls
      options={TYPES}
      value={type ?? 'all'}
      onChange={(chosen) => onChange(chosen === 'all' ? undefined : chosen)}
    />
  );
}

/** The filters that are on. Tapping one takes it off. */
export function ActiveFilters({
  filters,
  onChange,
}: {
  filters: Filters;
  onChange: (filters: Filters) => void;
}): ReactNode {
  const { status, from, to } = filters;
  const dates = describeDates(filters);
  if (!status && !dates) return null;
  return (
    <Row gap="sm" wrap>
      {status && <Chip icon={X} label={STATUS_LOOKS[status].label} onPress={() => onChange({ from, to })} />}
      {dates ? <Chip icon={X} label={dates} onPress={() => onChange({ status })} /> : null}
    </Row>
  );
}

function describeDates({ from, to }: Filters): string | undefined {
  if (!from) return to && `Up to ${formatDay(to)}`;
  if (!to) return `From ${formatDay(from)}`;
  return from === to ? formatDay(from) : `${formatDay(from)} to ${formatDay(to)}`;
}
