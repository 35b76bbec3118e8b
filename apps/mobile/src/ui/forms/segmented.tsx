import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, useIsLargeText } from '../layout';
import { Text } from '../text';
import { RADIUS, SPACE, TOUCH_TARGET, useColors } from '../theme';
import { Touchable } from '../touchable';
import type { ChoiceProps } from './choices';
import { Field } from './field';

/** One choice among a few, sharing the width. */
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
  const isLargeText = useIsLargeText();
  return (
    <Field label={hidesLabel ? undefined : label} hint={hint} error={error}>
      <Row
        role="radiogroup"
        aria-label={label}
        gap="none"
        align="stretch"
        wrap={isLargeText}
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
              style={[
                styles.segment,
                isLargeText ? styles.fitted : styles.equal,
                isSelected && { backgroundColor: colors.card },
              ]}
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
  track: { padding: 3, borderRadius: RADIUS.field },
  equal: { flex: 1 },
  fitted: { flexGrow: 1, paddingHorizontal: SPACE.md },
  segment: {
    minHeight: TOUCH_TARGET,
    padding: SPACE.xs,
    justifyContent: 'center',
    borderRadius: RADIUS.field - 3,
  },
});
