import { type ReactNode, useRef, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { toastError } from './toast';

/** If it answers a promise, further presses are ignored until that settles, and a failure is shown as a toast. */
export type PressHandler = () => unknown;

export function usePress(onPress: PressHandler | undefined): { press: () => void; isRunning: boolean } {
  const [isRunning, setRunning] = useState(false);
  // State would come too late for a second tap in the same frame.
  const isTaken = useRef(false);
  const press = (): void => {
    if (isTaken.current) return;
    const result = onPress?.();
    if (!(result instanceof Promise)) return;
    isTaken.current = true;
    setRunning(true);
    void result.catch(toastError).finally(() => {
      isTaken.current = false;
      setRunning(false);
    });
  };
  return { press, isRunning };
}

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: PressHandler | undefined;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped. It dims while pressed. */
export function Touchable({ onPress, style, ...props }: TouchableProps): ReactNode {
  const { press } = usePress(onPress);
  return (
    <Pressable
      role="button"
      onPress={press}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }]}
      {...props}
    />
  );
}
