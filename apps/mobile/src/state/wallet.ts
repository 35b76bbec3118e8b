import type { Wallet } from '@naira/contract';
import { useSnapshot } from 'valtio';
import { storedState } from './stored-state';

export const walletState = storedState<{ wallet: Wallet | null; isBalanceHidden: boolean }>('wallet', () => ({
  wallet: null,
  isBalanceHidden: false,
}));

/** The last known wallet, kept live while online. Null only until the first answer after signing in. */
export function useWallet(): Wallet | null {
  return useSnapshot(walletState).wallet;
}

export function useIsBalanceHidden(): boolean {
  return useSnapshot(walletState).isBalanceHidden;
}

export function toggleBalance(): void {
  walletState.isBalanceHidden = !walletState.isBalanceHidden;
}
