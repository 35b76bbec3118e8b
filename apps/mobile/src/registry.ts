import { checkout } from './checkout';
import { home } from './features/home';
import { lock } from './features/lock';
import { rewards } from './features/rewards';
import { send } from './features/send';
import { vault } from './features/vault';
import type { Feature } from './navigation';

/** Every feature of the app. Where several draw in one slot, they appear in this order. */
export const FEATURES: readonly Feature[] = [checkout, home, lock, send, rewards, vault];
