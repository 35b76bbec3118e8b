import { type Day, formatDay } from '@naira/rules';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { DayPicker } from '../../device/day-picker';
import { useEnlarged } from '../../device/text-scale';
import { useToday } from '../../state';
import { FONTS, MOST_TEXT_SCALE, useColors } from '../theme';
import { Field, FieldBox, FieldButton, type Labelled } from './field';
import type { FieldProps } from './use-form';

/** `min` and `max` guide the picker, but a browser lets any date be typed: check them in `rule.day` too. */
export function DateField({
  label,
  hint,
  error,
  value,
  onChange,
  min,
  max,
}: FieldProps<Day> & Labelled & { min?: Day; max?: Day }): ReactNode {
  const colors = useColors();
  const today = useToday();
  const { fontSize } = useEnlarged({ fontSize: 16 }, MOST_TEXT_SCALE);
  return (
    <Field label={label} hint={hint} error={error}>
      <FieldBox hasError={Boolean(error)}>
        <DayPicker
          label={label}
          value={value}
          min={min}
          max={max}
          opensAt={min && today < min ? min : max && today > max ? max : today}
          onChange={onChange}
          look={{
            color: colors.text,
            accentColor: colors.action,
            placeholderColor: colors.secondary,
            fontFamily: FONTS.regular,
            fontSize,
          }}
          renderButton={(open) => (
            <FieldButton
              label={label}
              text={value ? formatDay(value) : undefined}
              placeholder="Choose a date"
              icon={Calendar}
              onPress={open}
            />
          )}
        />
      </FieldBox>
    </Field>
  );
}
