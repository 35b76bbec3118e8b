import type { WebSocket } from '@fastify/websocket';

export interface SocketCrowd {
  /** Answers a function that takes the socket out again. Closing does so too. */
  join(group: string, socket: WebSocket): () => void;
}

/** Bounds each group of sockets by dropping its oldest, so that dead or idle ones cannot keep a newcomer out. */
export function socketCrowd(mostInGroup: number): SocketCrowd {
  const groups = new Map<string, Set<WebSocket>>();
  return {
    join(group, socket) {
      const members = groups.get(group) ?? new Set();
      groups.set(group, members.add(socket));
      const leave = (): void => {
        if (members.delete(socket) && members.size === 0) groups.delete(group);
      };
      socket.once('close', leave);

      const [oldest] = members;
      if (oldest && members.size > mostInGroup) {
        members.delete(oldest);
        oldest.terminate();
      }
      return leave;
    },
  };
}
