import type { Feature } from './navigation';

export const FEATURES: readonly Feature[] = [];
