import type { Day } from '@naira/rules';
import type { ReactNode } from 'react';

export interface DayPickerProps {
  label: string;
  /** Empty while nothing is chosen. */
  value: Day;
  /** Where the calendar opens while nothing is chosen. */
  opensAt: Day;
  min?: Day;
  max?: Day;
  onChange: (day: Day) => void;
  look: {
    color: string;
    placeholderColor: string;
    accentColor: string;
    fontFamily: string;
    fontSize?: number;
  };
  /** Draws the chosen day, on platforms whose picker opens apart from the field. */
  renderButton: (open: () => void) => ReactNode;
}
