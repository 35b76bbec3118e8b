import { TextInput } from '@mantine/core';
import { type Day, isDay } from '@naira/rules';
import type { ReactNode } from 'react';
import { useSearchParams } from 'react-router';

/** An optional day kept in the address, and the control for it. */
export function useDayFilter(label: string): [Day | undefined, ReactNode] {
  const [params, setParams] = useSearchParams();
  const typed = params.get('day') ?? '';
  const control = (
    <TextInput
      type="date"
      size="xs"
      label={label}
      styles={{ root: { display: 'flex', alignItems: 'center', gap: 8 } }}
      defaultValue={typed}
      onChange={(event) =>
        setParams({ ...Object.fromEntries(params), day: event.target.value }, { replace: true })
      }
    />
  );
  return [isDay(typed) ? typed : undefined, control];
}
