import { proxy, useSnapshot } from 'valtio';

export const connection = proxy({
  hasNetwork: true,
  reachesServer: true,
  get isOnline(): boolean {
    return this.hasNetwork && this.reachesServer;
  },
});

/** False in airplane mode, and also when there is signal but the server does not answer. */
export function useIsOnline(): boolean {
  return useSnapshot(connection).isOnline;
}
