import type { ResponseOf } from '@naira/contract';
import { DEFAULT_CONFIG } from '@naira/rules';
import { api } from './client';
import { primeApi, useApi } from './hooks';

export type AppConfig = ResponseOf<'GET /v1/config'>;

/** Says `live`, so that no sandbox aid shows until the server has said that it is one. */
const BUNDLED_CONFIG: AppConfig = { ...DEFAULT_CONFIG, mode: 'live', wholeNairaOnly: false };

/** The server's config, else the last one seen, else the bundled one. */
export function useConfig(): AppConfig {
  return useApi('GET /v1/config').data ?? BUNDLED_CONFIG;
}

export function useIsSandbox(): boolean {
  return useConfig().mode === 'sandbox';
}

export async function fetchConfig(): Promise<AppConfig> {
  const config = await api('GET /v1/config');
  primeApi('GET /v1/config', {}, config);
  return config;
}
