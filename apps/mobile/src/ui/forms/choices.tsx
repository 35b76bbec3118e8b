import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconType } from '../icon';
import { Row } from '../layout';
import { SideScroll } from '../side-scroll';
import { Text } from '../text';
import { RADIUS, SPACE, TOUCH_TARGET, useColors } from '../theme';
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
  /** For screen readers, where the label alone is not enough. */
  spokenLabel?: string;
  icon?: IconType;
  /** Leave it out for a chip that is a plain shortcut. */
  isSelected?: boolean;
  onPress: PressHandler;
}

export function Chip({ label, spokenLabel, icon, isSelected, onPress }: ChipProps): ReactNode {
  const colors = useColors();
  const ink = isSelected ? 'action' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={spokenLabel}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View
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
      </View>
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
    <Row role="radiogroup" aria-label={label} gap="sm" wrap={!scrolls} lineGap="none">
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
  // The pill is drawn smaller than what can be tapped.
  target: { maxWidth: '100%', paddingVertical: SPACE.xs },
  chip: {
    minHeight: TOUCH_TARGET - 2 * SPACE.xs,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: SPACE.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderWidth: 1,
    borderRadius: RADIUS.round,
  },
});
