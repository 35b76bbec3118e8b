import { type ReactNode, useEffect } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { useApi } from '../api';
import { useIsCounterMode, useIsLocked, useUser } from '../state';
import { session } from '../state/session';
import { QueryView, Stack } from '../ui';
import { Coverable } from '../ui/sheet-host';
import { StageNavigator } from './stage-navigator';

/** Chooses the stage. The Lock screen covers the main stage without unmounting it, so no form is lost. */
export function Stages(): ReactNode {
  const { tokens, isOnboarding } = useSnapshot(session);
  const user = useUser();
  const isLocked = useIsLocked();
  const isCounterMode = useIsCounterMode();
  if (!tokens) return <StageNavigator key="signedOut" stage="signedOut" />;
  if (!user) return <AwaitingProfile />;
  if (isOnboarding) return <StageNavigator key="onboarding" stage="onboarding" />;
  // In place of the main stage and the lock, so that Back, links, notifications and biometrics have nowhere to lead.
  if (isCounterMode) return <StageNavigator key="counter" stage="counter" />;
  return (
    <>
      <View collapsable={false} style={[styles.fill, isLocked && styles.hidden]}>
        <Coverable isCovered={isLocked}>
          <StageNavigator stage="main" />
        </Coverable>
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <KeysKeptFromMain />
          <StageNavigator stage="locked" />
        </View>
      )}
    </>
  );
}

/** The keychain outlives the app's files, so after a reinstall there are tokens but no profile. */
function AwaitingProfile(): ReactNode {
  return (
    <Stack grow justify="center" padding="lg">
      <QueryView query={useApi('GET /v1/home')} skeleton={null}>
        {() => null}
      </QueryView>
    </Stack>
  );
}

/** Mounted before the lock's own navigator, so Android's Back comes here only when that has no use for it. */
function KeysKeptFromMain(): ReactNode {
  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
  return null;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: Platform.OS === 'web' ? { display: 'none' } : { opacity: 0 },
});
