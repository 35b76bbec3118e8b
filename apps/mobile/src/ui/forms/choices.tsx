import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Icon, type IconType } from '../icon';
import { Row } from '../layout';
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

interface ChoiceProps<Value> extends Labelled {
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

/** One line that scrolls sideways, out to the screen's edges. */
export function SideScroll({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.sideScroll}
      contentContainerStyle={styles.sideContent}
    >
      {children}
    </ScrollView>
  );
}

/** One choice among two or three, sharing the width. */
export function Segmented<Value extends string | number>({
  label,
  hint,
  error,
  hidesLabel,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <Field label={hidesLabel ? undefined : label} hint={hint} error={error}>
      <Row
        role="radiogroup"
        aria-label={label}
        gap="none"
        align="stretch"
        style={[styles.track, { backgroundColor: colors.line }]}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.segment, isSelected && { backgroundColor: colors.card }]}
            >
              <Text
                variant={isSelected ? 'strong' : 'body'}
                color={isSelected ? 'action' : 'text'}
                align="center"
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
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
  sideScroll: { flexGrow: 0, marginHorizontal: -SPACE.lg },
  sideContent: { paddingHorizontal: SPACE.lg, gap: SPACE.sm },
  track: { padding: 3, borderRadius: RADIUS.field },
  segment: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    padding: SPACE.xs,
    justifyContent: 'center',
    borderRadius: RADIUS.field - 3,
  },
});
