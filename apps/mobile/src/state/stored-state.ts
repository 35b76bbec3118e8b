import { proxy, subscribe } from 'valtio';
import { eraseEncrypted, readEncrypted, writeEncrypted } from './encrypted-storage';

const resets: (() => void)[] = [];

/** Valtio state that survives a restart, encrypted, until log out. Each change is written before it returns. */
export function storedState<State extends object>(name: string, initial: () => State): State {
  const state = proxy({ ...initial(), ...(readEncrypted('document', name) as Partial<State> | undefined) });
  subscribe(state, () => writeEncrypted('document', name, state), true);
  resets.push(() => Object.assign(state, initial()));
  return state;
}

export function eraseStoredState(): void {
  for (const reset of resets) reset();
  eraseEncrypted();
}
