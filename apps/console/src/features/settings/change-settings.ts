import type { Proposed, ResponseOf } from '@naira/contract';
import type { Config } from '@naira/rules';
import { api } from '../../api/client.ts';

export type Versioned = ResponseOf<'GET /ops/v1/config'>;

/** `base` is what the person was looking at, so the server can tell their edits from a colleague's. */
export function changeSettings(base: Versioned, config: Config, reason: string): Promise<Proposed> {
  return api('POST /ops/v1/config/changes', { body: { baseVersion: base.version, config, reason } });
}
