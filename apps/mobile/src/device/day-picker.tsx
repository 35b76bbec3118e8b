import { type Day, HOUR_MS, lagosDay, later, startOfDay } from '@naira/rules';
import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import type { DayPickerProps } from './day-picker-props';

const noonOf = (day: Day): Date => later(startOfDay(day), 12 * HOUR_MS);

/** A dialog on Android, and a calendar under the field on iOS. */
export function DayPicker({
  value,
  opensAt,
  min,
  max,
  onChange,
  look,
  renderButton,
}: DayPickerProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const isDialog = Platform.OS === 'android';
  return (
    <>
      {renderButton(() => {
        Keyboard.dismiss();
        // The calendar shows a day as chosen and reports no tap on it, so choose it for real.
        if (!isDialog && !value) onChange(opensAt);
        setOpen(!isOpen);
      })}
      {isOpen && (
        <DateTimePicker
          mode="date"
          display={isDialog ? 'default' : 'inline'}
          timeZoneName="Africa/Lagos"
          accentColor={look.accentColor}
          value={noonOf(value || opensAt)}
          minimumDate={min ? noonOf(min) : undefined}
          maximumDate={max ? noonOf(max) : undefined}
          onDismiss={() => setOpen(false)}
          onValueChange={(_, date) => {
            if (isDialog) setOpen(false);
            onChange(lagosDay(date));
          }}
        />
      )}
    </>
  );
}
