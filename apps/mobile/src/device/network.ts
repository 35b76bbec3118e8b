import NetInfo from '@react-native-community/netinfo';

// NetInfo would probe a Google address. What matters is our own server, which the app asks itself.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports now, and at every change, until the returned function is called. */
export function watchNetwork(onChange: (hasNetwork: boolean) => void): () => void {
  return NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
}
