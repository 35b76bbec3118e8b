import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsOnline } from '../state';
import { Icon, type IconType } from './icon';
import { type Ink, Text } from './text';
import { CONTROL_HEIGHT, type Colors, RADIUS, SPACE, TOUCH_TARGET, useColors } from './theme';
import { type PressHandler, Touchable, usePress } from './touchable';

const LOOKS = {
  primary: { ink: 'onAction', fill: 'action' },
  secondary: { ink: 'action', fill: 'actionTint' },
  danger: { ink: 'danger', fill: 'dangerTint' },
  plain: { ink: 'action' },
} satisfies Record<string, { ink: Ink; fill?: keyof Colors }>;

interface ButtonProps {
  label: string;
  /** For screen readers, where the label alone is not enough. */
  spokenLabel?: string;
  /** While a promise from it runs, the button shows a spinner. */
  onPress: PressHandler;
  variant?: keyof typeof LOOKS;
  icon?: IconType;
  isSmall?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
  disabled?: boolean;
  isBusy?: boolean;
  /** Disables it while offline. Every button that leads to a payment or a change sets this. */
  needsNetwork?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isSmall,
  grow,
  ...state
}: ButtonProps): ReactNode {
  const colors = useColors();
  const isOnline = useIsOnline();
  const { press, isRunning } = usePress(onPress);
  const isBusy = isRunning || state.isBusy === true;
  const isDisabled = state.disabled === true || (state.needsNetwork === true && !isOnline);
  const look: { ink: Ink; fill?: keyof Colors } = LOOKS[variant];
  const ink = isDisabled ? 'secondary' : look.ink;
  return (
    <Touchable
      aria-label={state.spokenLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={press}
      style={[
        styles.button,
        isSmall && styles.small,
        grow && styles.grow,
        look.fill ? { backgroundColor: colors[isDisabled ? 'line' : look.fill] } : isSmall && styles.link,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon icon={icon} color={ink} size={18} />
      )}
      <Text variant="strong" color={ink} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconType;
  /** What a screen reader says. */
  label: string;
  onPress: PressHandler;
  color?: Ink;
  size?: number;
  /** Shows a dot, and is said to screen readers. */
  count?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = 22,
  count = 0,
  disabled,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      aria-label={count > 0 ? `${label}, ${count} new` : label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.iconButton, disabled && styles.faded]}
    >
      <Icon icon={icon} size={size} color={color} />
      {count > 0 && (
        <View style={[styles.dot, { backgroundColor: colors.danger, borderColor: colors.page }]} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.field,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
  small: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  link: { paddingHorizontal: 0 },
  grow: { flex: 1, alignSelf: 'stretch', paddingHorizontal: SPACE.sm },
  faded: { opacity: 0.4 },
  iconButton: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  dot: {
    position: 'absolute',
    top: 7,
    right: 7,
    width: 12,
    height: 12,
    borderWidth: 2,
    borderRadius: RADIUS.round,
  },
});
