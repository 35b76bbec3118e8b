import { createClient } from '@naira/contract/client';
import { SECOND_MS } from '@naira/rules';
import { SERVER_URL } from '../device/server-address';
import { connection } from '../state/connection';

const PROBE_TIMEOUT_MS = 8 * SECOND_MS;
const PROBE_EVERY_MS = 3 * SECOND_MS;

const client = createClient({ baseUrl: SERVER_URL });
let isProbing = false;
let nextProbe: ReturnType<typeof setTimeout> | undefined;

/** One lost request does not mean that we are offline. Asks the server, and keeps asking until it answers. */
export async function probeServer(): Promise<void> {
  if (isProbing || !connection.hasNetwork) return;
  isProbing = true;
  clearTimeout(nextProbe);
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), PROBE_TIMEOUT_MS);
  connection.reachesServer = await client('GET /health', { signal: controller.signal }).then(
    () => true,
    () => false,
  );
  clearTimeout(timeout);
  isProbing = false;
  if (!connection.reachesServer) nextProbe = setTimeout(() => void probeServer(), PROBE_EVERY_MS);
}
