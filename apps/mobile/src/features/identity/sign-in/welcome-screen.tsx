import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsSandbox } from '../../../api';
import { useNavigator } from '../../../navigation';
import { Button, Row, SPACE, Stack, StatusBadge, Text } from '../../../ui';
import { LIGHT, ON_BRAND, Palette } from '../../../ui/theme';
import { Rosette } from './rosette';

/** The rosette's faint outer band runs on behind the words and off the screen. */
const BLEED = 1.42;

export function WelcomeScreen(): ReactNode {
  const { open } = useNavigator();
  const insets = useSafeAreaInsets();
  const isSandbox = useIsSandbox();
  const isFocused = useIsFocused();
  const [room, setRoom] = useState(0);
  return (
    <Palette value={ON_BRAND}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView
        style={styles.page}
        contentContainerStyle={[styles.content, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Row justify="between" padding="xl" style={styles.front}>
          <Text variant="heading">Naira Wallet</Text>
          {isSandbox && <StatusBadge label="Sandbox" tone="neutral" />}
        </Row>
        <View
          style={styles.picture}
          onLayout={({ nativeEvent: { layout } }) => setRoom(Math.min(layout.width, layout.height))}
        >
          <View style={styles.rosette}>
            <Rosette size={room * BLEED} />
          </View>
        </View>
        <Stack padding="xl">
          <Text variant="display" role="heading">
            Every kobo,{'\n'}
            <Text variant="display" color="earnings">
              accounted for.
            </Text>
          </Text>
          <Text color="secondary">
            Send money, pay bills, save and run your business, with a receipt that anyone can check.
          </Text>
          <Stack gap="sm" style={{ marginTop: SPACE.md }}>
            <Button label="Create account" onPress={() => open('SignUp')} />
            <Button label="Sign in" variant="secondary" onPress={() => open('SignIn')} />
          </Stack>
        </Stack>
      </ScrollView>
    </Palette>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: LIGHT.brand },
  content: { flexGrow: 1, overflow: 'hidden' },
  front: { zIndex: 1 },
  picture: { flex: 1, minHeight: 160, alignItems: 'center', justifyContent: 'center' },
  rosette: { position: 'absolute', pointerEvents: 'none' },
});
