import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useContext, useState } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { refreshEverything } from '../api';
import { useIsOnline } from '../state';
import { IconButton } from './button';
import { Icon } from './icon';
import { Row, Stack } from './layout';
import { useConfirm } from './prompts';
import { Text } from './text';
import { SPACE, useColors } from './theme';
import { usePress } from './touchable';

interface ScreenProps {
  title?: string;
  /** In place of the title. */
  header?: ReactNode;
  /** At the header's right, such as `IconButton`s. */
  actions?: ReactNode;
  /** The main action. It stays in view, above the keyboard. */
  footer?: ReactNode;
  /** Pulling down reads again whatever is on screen. */
  canRefresh?: boolean;
  /** Turn it off when the content scrolls by itself, as `InfiniteList` does. */
  scrolls?: boolean;
  /** Going back asks first. */
  hasUnsavedInput?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  header,
  actions,
  footer,
  canRefresh,
  scrolls = true,
  hasUnsavedInput = false,
  children,
}: ScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const [hasBack] = useState(() => !isTab && navigation.canGoBack());
  const refresh = usePress(refreshEverything);
  const [viewHeight, setViewHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const runsUnderFooter = contentHeight > viewHeight + SPACE.lg;
  useDiscardQuestion(hasUnsavedInput);

  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: colors.page, paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <OfflineBanner />
        <Row gap="none" style={[styles.header, hasBack && styles.headerWithBack]}>
          {hasBack && <IconButton icon={ArrowLeft} label="Back" onPress={() => navigation.goBack()} />}
          <View style={styles.fill}>
            {header ??
              (title && (
                <Text variant={isTab ? 'title' : 'heading'} role="heading" numberOfLines={2}>
                  {title}
                </Text>
              ))}
          </View>
          {actions}
        </Row>
        {scrolls ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}
            onContentSizeChange={(_, height) => setContentHeight(height)}
            refreshControl={
              canRefresh ? (
                <RefreshControl
                  refreshing={refresh.isRunning}
                  onRefresh={refresh.press}
                  tintColor={colors.action}
                />
              ) : undefined
            }
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? (
          <Stack
            gap="sm"
            style={[styles.footer, { borderColor: runsUnderFooter || !scrolls ? colors.line : colors.page }]}
          >
            {footer}
          </Stack>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

function OfflineBanner(): ReactNode {
  const { pendingTint } = useColors();
  if (useIsOnline()) return null;
  return (
    <Row role="alert" gap="sm" justify="center" padding="sm" style={{ backgroundColor: pendingTint }}>
      <Icon icon={WifiOff} size={16} color="pending" />
      <Text variant="label" color="pending">
        You're offline. Payments are paused.
      </Text>
    </Row>
  );
}

/** The customer's own Back: a button, a swipe or the browser's. A form that is done moves on by other actions. */
const WAYS_BACK = ['GO_BACK', 'POP', 'RESET'];

function useDiscardQuestion(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (!WAYS_BACK.includes(action.type)) return navigation.dispatch(action);
    void confirm({
      title: 'Leave this form?',
      message: 'What you have typed will be lost.',
      action: 'Leave',
      cancel: 'Keep editing',
      isDanger: true,
    }).then((isSure) => isSure && navigation.dispatch(action));
  });
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { minHeight: 64, paddingLeft: SPACE.lg, paddingRight: SPACE.sm, paddingTop: SPACE.sm },
  headerWithBack: { paddingLeft: SPACE.xs },
  content: { flexGrow: 1, gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.sm },
  footer: { padding: SPACE.lg, paddingTop: SPACE.md, borderTopWidth: 1 },
});
