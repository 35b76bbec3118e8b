import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconType } from '../icon';
import { Row } from '../layout';
import { SideScroll } from '../side-scroll';
import { Text } from '../text';
import { RADIUS, TOUCH_TARGET, useColors } from '../theme';
import { type PressHandler, Touchable } from '../touchable';
import { Field, type Labelled } from './field';

export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line, in a picker. */
  detail?: string;
  icon?: IconType;
}

export interface ChoiceProps<Value> extends Labelled {
  options: readonly Option<Value>[];
  value: NoInfer<Value> | '' | undefined;
  onChange: (value: NoInfer<Value>) => void;
  error?: string;
  /** Keeps the label for screen readers only. */
  hidesLabel?: boolean;
}

interface ChipProps {
  label: string;
  icon?: IconType;
  /** Leave it out for a chip that is a plain shortcut. */
  isSelected?: boolean;
  onPress: PressHandler;
}

export function Chip({ label, icon, isSelected, onPress }: ChipProps): ReactNode {
  const colors = useColors();
  const ink = isSelected ? 'action' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        isSelected
          ? { backgroundColor: colors.actionTint, borderColor: colors.action }
          : { backgroundColor: colors.card, borderColor: colors.fieldLine },
      ]}
    >
      {icon && <Icon icon={icon} size={16} color={ink} />}
      <Text variant="label" color={ink}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One choice among a few. They wrap, or with `scrolls` stay on one line, as filters do. */
export function Chips<Value extends string | number>({
  label,
  hint,
  error,
  hidesLabel,
  options,
  value,
  onChange,
  scrolls,
}: ChoiceProps<Value> & { scrolls?: boolean }): ReactNode {
  const chips = (
    <Row role="radiogroup" aria-label={label} gap="sm" wrap={!scrolls}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  return (
    <Field label={hidesLabel ? undefined : label} hint={hint} error={error}>
      {scrolls ? <SideScroll>{chips}</SideScroll> : chips}
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderWidth: 1,
    borderRadius: RADIUS.round,
  },
});
