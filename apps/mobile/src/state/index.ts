export { serverNow, useCountdown, useNow, useToday } from './clock';
export { useIsOnline } from './connection';
export { counterMode, useIsCounterMode } from './counter-mode';
export { unlock, useIsLocked } from './lock';
export { rememberPin } from './offline-pin';
export { finishOnboarding, keepUser, useUser } from './session';
export { storedState } from './stored-state';
export { toggleBalance, useIsBalanceHidden, useWallet } from './wallet';
