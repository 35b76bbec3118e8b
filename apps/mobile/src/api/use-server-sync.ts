import { connectLive } from '@naira/contract/client';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { subscribe, useSnapshot } from 'valtio';
import { watchNetwork } from '../device/network';
import { connection, useIsOnline } from '../state/connection';
import { keepUser, session } from '../state/session';
import { walletState } from '../state/wallet';
import { clientOptions } from './client';
import { useApi } from './hooks';
import { catchUp } from './launch';
import { refreshTopics } from './query-client';
import { probeServer } from './reachability';
import { keepCacheSaved } from './saved-cache';

/** Keeps the cache, the user and the wallet in step with the server. The app's root calls it once. */
export function useServerSync(): void {
  const isSignedIn = useSnapshot(session).tokens !== null;
  const isOnline = useIsOnline();
  const home = useApi('GET /v1/home', {}, { enabled: isSignedIn }).data;

  useEffect(() => {
    if (!home || !session.tokens) return;
    keepUser(home.user);
    walletState.wallet = { ...home.wallet };
  }, [home]);

  useEffect(followDevice, []);

  useEffect(() => (isSignedIn ? keepCacheSaved() : undefined), [isSignedIn]);

  useEffect(() => {
    if (!isSignedIn || !isOnline) return;
    return connectLive({
      ...clientOptions,
      onConnected: catchUp,
      onChanged: (topics) => void refreshTopics(topics),
    });
  }, [isSignedIn, isOnline]);
}

function followDevice(): () => void {
  const stopTelling = subscribe(connection, () => onlineManager.setOnline(connection.isOnline));
  const stopWatching = watchNetwork((hasNetwork) => {
    connection.hasNetwork = hasNetwork;
    if (!connection.reachesServer) void probeServer();
  });
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    stopTelling();
    stopWatching();
    appState.remove();
  };
}
