import type { ReactNode } from 'react';
import type { DayPickerProps } from './day-picker-props';

export function DayPicker({ label, value, min, max, onChange, look }: DayPickerProps): ReactNode {
  return (
    <input
      type="date"
      aria-label={label}
      value={value}
      min={min}
      max={max}
      onChange={(event) => onChange(event.target.value)}
      style={{ ...look, height: 50, padding: '0 14px', border: 0, background: 'none' }}
    />
  );
}
