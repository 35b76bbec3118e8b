import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';
import type { Broadcast } from './database/database.ts';

/** An audience is a customer's id, or one of these. */
export const STAFF = 'staff';
export const EVERYONE = 'everyone';

/** Given to listeners in place of topics when this node may have missed events. */
export const ALL_TOPICS = '*';

type Listener = (topics: readonly string[]) => void;

/** Tells listeners on every node what to read again. Inside a transaction, use `work.changed`. */
export interface Live {
  publish(audience: string, topics: readonly string[]): void;
  subscribe(audience: string, listener: Listener): () => void;
  /** Sends what is waiting to the other nodes now. */
  flush(): Promise<void>;
}

interface Bulletin {
  node: string;
  topics: string[];
  audiences: string[];
}

const COALESCE_MS = 25;
/** Keeps a bulletin under PostgreSQL's limit of 8,000 bytes for a notification. */
const AUDIENCES_PER_BULLETIN = 180;

export async function startLive(broadcast: Broadcast, log: Logger): Promise<Live> {
  const node = randomUUID();
  const listeners = new Map<string, Set<Listener>>();
  let unsent = new Map<string, Set<string>>();

  function deliver(audience: string, topics: readonly string[]): void {
    listeners.get(audience)?.forEach((listener) => listener(topics));
  }

  async function flush(): Promise<void> {
    const payloads = [...unsent].flatMap(([topics, audiences]) => bulletins(node, topics, [...audiences]));
    unsent = new Map();
    if (payloads.length === 0) return;
    await broadcast
      .send(payloads)
      .catch((err: unknown) => log.warn({ err }, 'Other nodes missed live events'));
  }

  await broadcast.listen({
    onPayload(payload) {
      const bulletin = JSON.parse(payload) as Bulletin;
      if (bulletin.node !== node)
        bulletin.audiences.forEach((audience) => deliver(audience, bulletin.topics));
    },
    onResumed: () => deliver(EVERYONE, [ALL_TOPICS]),
  });

  return {
    publish(audience, topics) {
      deliver(audience, topics);
      if (unsent.size === 0) setTimeout(() => void flush(), COALESCE_MS).unref();
      const key = topics.join();
      unsent.set(key, (unsent.get(key) ?? new Set<string>()).add(audience));
    },
    subscribe(audience, listener) {
      const group = listeners.get(audience) ?? new Set();
      listeners.set(audience, group.add(listener));
      return () => {
        if (group.delete(listener) && group.size === 0) listeners.delete(audience);
      };
    },
    flush,
  };
}

function bulletins(node: string, topics: string, audiences: string[]): string[] {
  const payloads: string[] = [];
  while (audiences.length > 0) {
    const bulletin = {
      node,
      topics: topics.split(','),
      audiences: audiences.splice(0, AUDIENCES_PER_BULLETIN),
    };
    payloads.push(JSON.stringify(bulletin satisfies Bulletin));
  }
  return payloads;
}
