import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useId, useLayoutEffect, useState } from 'react';
import {
  Animated,
  BackHandler,
  Easing,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Row, Stack } from './layout';
import { usePlaceSheet } from './sheet-host';
import { Text } from './text';
import { RADIUS, SPACE, useColors } from './theme';

const DOUBLE_TAP_MS = 300;

interface SheetFrameProps {
  title: string;
  /** Keeps the title for screen readers only, where the content has its own. */
  hidesTitle?: boolean;
  /** Leave it out while the sheet must stay, as when a payment is on its way. */
  onClose?: () => void;
  footer?: ReactNode;
  /** Fills the screen's height and leaves scrolling to the content: for long lists. */
  isTall?: boolean;
  /** Names what is shown, in a sheet whose buttons give way to others. */
  step?: string;
  children?: ReactNode;
}

/** A sheet's look, for `usePresent`. */
export function SheetFrame({
  title,
  hidesTitle,
  onClose,
  footer,
  isTall,
  step,
  children,
}: SheetFrameProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [shown] = useState(() => new Animated.Value(0));
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    Animated.timing(shown, {
      toValue: 1,
      duration: 200,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [shown]);
  useDismissKey(onClose);

  const rise = {
    transform: [{ translateY: shown.interpolate({ inputRange: [0, 1], outputRange: [120, 0] }) }],
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop: insets.top + SPACE.md }]}>
      <Animated.View style={[StyleSheet.absoluteFill, { opacity: shown, backgroundColor: colors.scrim }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.fill} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          rise,
          isTall && styles.fill,
          { backgroundColor: colors.card, paddingBottom: insets.bottom + SPACE.lg },
        ]}
      >
        {!hidesTitle && (
          <Row style={styles.header}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
          </Row>
        )}
        {isTall ? (
          <View style={[styles.content, styles.fill]}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, hidesTitle && styles.untitled]}
          >
            {children}
          </ScrollView>
        )}
        {footer ? (
          <Stack gap="sm" style={styles.footer}>
            {footer}
          </Stack>
        ) : null}
        <View style={styles.close}>
          {onClose && <IconButton icon={X} label="Close" color="secondary" onPress={onClose} />}
        </View>
      </Animated.View>
      <TapShield key={step} />
    </KeyboardAvoidingView>
  );
}

/** The second half of a double tap must not press whatever has just appeared under the finger. */
function TapShield(): ReactNode {
  const [isUp, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isUp && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

/** Android's Back and a keyboard's Escape close the sheet, and never reach the screen under it. */
function useDismissKey(onClose: (() => void) | undefined): void {
  useEffect(() => {
    if (Platform.OS === 'web') {
      const onKey = (event: KeyboardEvent): void => (event.key === 'Escape' ? onClose?.() : undefined);
      document.addEventListener('keyup', onKey);
      return () => document.removeEventListener('keyup', onKey);
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose?.();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);
}

/** A bottom sheet. Its content is drawn above the navigator, so it gets no context from its screen. */
export function Sheet({ isOpen, ...frame }: SheetFrameProps & { isOpen: boolean }): ReactNode {
  const place = usePlaceSheet();
  const key = useId();
  useLayoutEffect(() => {
    if (isOpen) place(key, <SheetFrame {...frame} />);
  });
  useLayoutEffect(() => (isOpen ? () => place(key) : undefined), [isOpen, key, place]);
  return null;
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end' },
  fill: { flex: 1 },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  header: { minHeight: 60, paddingLeft: SPACE.lg, paddingRight: 56, paddingVertical: SPACE.sm },
  content: { paddingHorizontal: SPACE.lg, gap: SPACE.md },
  untitled: { paddingTop: SPACE.xl },
  footer: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg },
  close: { position: 'absolute', top: SPACE.sm, right: SPACE.sm },
});
