import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconType } from '../icon';
import { Stack } from '../layout';
import { Notice } from '../status';
import { Text } from '../text';
import { CONTROL_HEIGHT, RADIUS, SPACE, useColors } from '../theme';
import { Touchable } from '../touchable';

export interface Labelled {
  label: string;
  /** Under the field, until an error takes its place. */
  hint?: ReactNode;
}

export function Field({
  label,
  hint,
  error,
  children,
}: Partial<Labelled> & { error?: string; children: ReactNode }): ReactNode {
  return (
    <Stack gap="xs">
      {label ? (
        <Text variant="caption" aria-hidden>
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      ) : typeof hint === 'string' ? (
        <Text variant="caption">{hint}</Text>
      ) : (
        hint
      )}
    </Stack>
  );
}

export function FieldBox({
  isFocused,
  hasError,
  children,
}: {
  isFocused?: boolean;
  hasError: boolean;
  children: ReactNode;
}): ReactNode {
  const colors = useColors();
  const borderColor = hasError ? colors.danger : isFocused ? colors.action : colors.fieldLine;
  const boxShadow = isFocused ? `0 0 0 1px ${borderColor}` : undefined;
  return (
    <View
      style={{
        borderColor,
        boxShadow,
        borderWidth: 1,
        borderRadius: RADIUS.field,
        backgroundColor: colors.card,
      }}
    >
      {children}
    </View>
  );
}

export const FIELD_LINE = {
  minHeight: CONTROL_HEIGHT - 2,
  paddingHorizontal: 14,
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACE.sm,
} as const;

interface FieldButtonProps {
  label: string;
  text: string | undefined;
  placeholder: string;
  icon: IconType;
  onPress: () => void;
}

/** The inside of a field whose value is chosen, not typed. */
export function FieldButton({ label, text, placeholder, icon, onPress }: FieldButtonProps): ReactNode {
  return (
    <Touchable aria-label={`${label}: ${text ?? placeholder}`} onPress={onPress} style={FIELD_LINE}>
      <Text grow color={text ? 'text' : 'secondary'} style={{ fontSize: 16 }}>
        {text ?? placeholder}
      </Text>
      <Icon icon={icon} />
    </Touchable>
  );
}

export function FormError({ form }: { form: { error: string | undefined } }): ReactNode {
  return form.error ? <Notice tone="danger" message={form.error} /> : null;
}
