import { formatDay } from '@naira/rules';
import { type ReactNode, useState } from 'react';
import type { DayPickerProps } from './day-picker-props';

const LAST_DAY = '9999-12-31';

/** A browser may write 7 January as 01/07, so the day is spelt out over the field until it is edited. */
export function DayPicker({ label, value, min, max = LAST_DAY, onChange, look }: DayPickerProps): ReactNode {
  const [isEditing, setEditing] = useState(false);
  const { placeholderColor, ...font } = look;
  return (
    <div style={{ display: 'grid', alignItems: 'center', ...font }}>
      <input
        type="date"
        aria-label={label}
        value={value}
        min={min}
        max={max}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setEditing(true)}
        onBlur={() => setEditing(false)}
        style={{ ...LAYER, ...INPUT, color: isEditing ? 'inherit' : 'transparent' }}
      />
      {!isEditing && (
        <span
          aria-hidden
          style={{ ...LAYER, pointerEvents: 'none', color: value ? 'inherit' : placeholderColor }}
        >
          {value ? formatDay(value) : 'Choose a date'}
        </span>
      )}
    </div>
  );
}

const LAYER = { gridArea: '1 / 1', padding: '0 14px' };
const INPUT = { minHeight: 50, minWidth: 0, border: 0, background: 'none', font: 'inherit' };
