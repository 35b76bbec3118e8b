import { PIN_LENGTH } from '@naira/rules';
import Delete from 'lucide-react-native/icons/delete';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ActivityIndicator, Platform, StyleSheet, View, useWindowDimensions } from 'react-native';
import { vibrate } from '../device/haptics';
import { Icon } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { RADIUS, TOUCH_TARGET, useColors } from './theme';
import { Touchable, usePress } from './touchable';

const ERASE = 'Backspace';
const KEYS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '', '0', ERASE];

interface PinPadProps {
  prompt?: string;
  /** Shown in place of the prompt. */
  error?: string;
  /** Called at the last digit, and the pad empties. It takes no keys while a promise from this runs. */
  onComplete: (pin: string) => unknown;
  disabled?: boolean;
  /** For the free corner, such as a biometrics button. */
  cornerKey?: ReactNode;
}

export function PinPad({
  prompt = 'Enter your PIN',
  error,
  onComplete,
  disabled,
  cornerKey,
}: PinPadProps): ReactNode {
  const colors = useColors();
  const keyHeight = useWindowDimensions().height < 700 ? TOUCH_TARGET + 2 : 60;
  const pad = useRef<View>(null);
  // Quick fingers land several keys between two renders.
  const digits = useRef('');
  const [count, setCount] = useState(0);
  const submission = usePress(() => onComplete(digits.current));
  const isDisabled = disabled === true || submission.isRunning;

  const type = (key: string): void => {
    if (isDisabled) return;
    vibrate('tap');
    digits.current = key === ERASE ? digits.current.slice(0, -1) : digits.current + key;
    if (digits.current.length === PIN_LENGTH) {
      submission.press();
      digits.current = '';
    }
    setCount(digits.current.length);
  };

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const onKey = ({ key }: KeyboardEvent): void => {
      const element = pad.current as unknown as HTMLElement | null;
      const isInFront = element?.offsetParent && !element.closest('[inert]');
      if (isInFront && key && KEYS.includes(key)) type(key);
    };
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  });

  return (
    <View ref={pad} testID="pin-pad">
      <Stack gap="sm" align="center" style={styles.display}>
        <Text
          variant={error ? 'label' : 'caption'}
          color={error ? 'danger' : 'secondary'}
          align="center"
          role={error ? 'alert' : undefined}
          aria-live="polite"
        >
          {error ?? prompt}
        </Text>
        <Row
          gap="lg"
          accessible
          role="img"
          aria-label={`${count} of ${PIN_LENGTH} digits entered`}
          style={styles.dots}
        >
          {submission.isRunning ? (
            <ActivityIndicator color={colors.action} />
          ) : (
            Array.from({ length: PIN_LENGTH }, (_, index) => (
              <View
                key={index}
                style={[
                  styles.dot,
                  index < count
                    ? { borderColor: colors.action, backgroundColor: colors.action }
                    : { borderColor: colors.secondary },
                ]}
              />
            ))
          )}
        </Row>
      </Stack>
      <View style={[styles.keys, isDisabled && styles.faded]}>
        {KEYS.map((key) =>
          key ? (
            <Touchable
              key={key}
              aria-label={key === ERASE ? 'Delete' : key}
              disabled={isDisabled}
              onPress={() => type(key)}
              style={[styles.key, { height: keyHeight }]}
            >
              {key === ERASE ? (
                <Icon icon={Delete} size={24} />
              ) : (
                <Text variant="title" maxFontSizeMultiplier={1.4}>
                  {key}
                </Text>
              )}
            </Touchable>
          ) : (
            <View key="corner" style={styles.key}>
              {cornerKey}
            </View>
          ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  display: { paddingVertical: 8 },
  dots: { height: 24 },
  dot: { width: 14, height: 14, borderRadius: RADIUS.round, borderWidth: 1.5 },
  keys: { flexDirection: 'row', flexWrap: 'wrap' },
  key: { width: '33.33%', alignItems: 'center', justifyContent: 'center' },
  faded: { opacity: 0.4 },
});
