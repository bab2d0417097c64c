import { LIVE_HEARTBEAT_MS, type LiveMessage, type Role } from '@after-sales/contract';
import type { WebSocket } from 'ws';
import type { Actor } from './context';

/** Everyone in the organisation who matches any of the parts. */
export interface Audience {
  orgId: string;
  userIds?: readonly (string | null)[];
  roles?: readonly Role[];
  customerId?: string;
  sessionId?: string;
}

export interface LiveHub {
  join(actor: Actor, socket: WebSocket): void;
  /** Inside a transaction, the message goes out once it commits. */
  publish(audience: Audience, message: LiveMessage): void;
  /** Closes streams whose sign-in or rights have changed; apps that still may, reconnect. */
  disconnect(audience: Audience): void;
  close(): void;
}

function belongs(actor: Actor, audience: Audience): boolean {
  return (
    actor.orgId === audience.orgId &&
    (audience.userIds?.includes(actor.id) === true ||
      audience.roles?.includes(actor.role) === true ||
      actor.customerId === audience.customerId ||
      actor.sessionId === audience.sessionId)
  );
}

const ALIVE = JSON.stringify({ type: 'alive' } satisfies LiveMessage);

export function createLiveHub(afterCommit: (effect: () => void) => void): LiveHub {
  const listeners = new Map<WebSocket, { actor: Actor; answered: boolean }>();

  const heartbeat = setInterval(() => {
    for (const [socket, listener] of listeners) {
      if (!listener.answered) {
        socket.terminate();
        continue;
      }
      listener.answered = false;
      socket.ping();
      socket.send(ALIVE);
    }
  }, LIVE_HEARTBEAT_MS).unref();

  function forEachIn(audience: Audience, act: (socket: WebSocket) => void): void {
    afterCommit(() => {
      for (const [socket, { actor }] of listeners) if (belongs(actor, audience)) act(socket);
    });
  }

  return {
    join(actor, socket) {
      const listener = { actor, answered: true };
      listeners.set(socket, listener);
      socket.on('pong', () => (listener.answered = true));
      socket.on('close', () => listeners.delete(socket));
      socket.send(ALIVE);
    },
    publish(audience, message) {
      const text = JSON.stringify(message);
      forEachIn(audience, (socket) => socket.send(text));
    },
    disconnect: (audience) => forEachIn(audience, (socket) => socket.close()),
    close() {
      clearInterval(heartbeat);
      for (const socket of listeners.keys()) socket.terminate();
    },
  };
}
