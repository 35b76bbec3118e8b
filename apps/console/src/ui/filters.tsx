import { SegmentedControl, TextInput } from '@mantine/core';
import { type Day, isDay } from '@naira/rules';
import type { ReactNode } from 'react';
import { useSearchParams } from 'react-router';
import { inWords } from './values.tsx';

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

/** A choice kept in the address, such as `?status=open`, and the control for it. The first option is the default. */
export function useFilter<const Value extends string>(
  name: string,
  options: readonly [Value, ...Value[]],
): [Value, ReactNode] {
  const [params, setParams] = useSearchParams();
  const value = options.find((option) => option === params.get(name)) ?? options[0];
  const control = (
    <SegmentedControl
      aria-label={inWords(name)}
      size="xs"
      bg="var(--neutral-tint)"
      value={value}
      data={options.map((option: string) => ({ value: option, label: inWords(option) }))}
      onChange={(chosen) => setParams({ ...Object.fromEntries(params), [name]: chosen })}
    />
  );
  return [value, control];
}
