import { LIVE_HEARTBEAT_MS, type LiveMessage, type Role } from '@after-sales/contract';
import type { WebSocket } from 'ws';
import type { Actor } from './context';
import { startRelay } from './live-relay';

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
  close(): Promise<void>;
}

/** With no message, the audience's streams are closed. */
type Delivery = [audience: Audience, message?: LiveMessage];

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

export function createLiveHub(
  afterCommit: (effect: () => void) => void,
  databaseUrl: string | undefined
): LiveHub {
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

  function deliverHere(...[audience, message]: Delivery): void {
    let text: string | undefined;
    for (const [socket, { actor }] of listeners) {
      if (!belongs(actor, audience)) continue;
      if (message) socket.send((text ??= JSON.stringify(message)));
      else socket.close();
    }
  }

  function dropAll(): void {
    for (const socket of listeners.keys()) socket.terminate();
  }

  // After a gap apps reconnect, which checks their sign-in and makes them read again.
  const relay = databaseUrl
    ? startRelay(databaseUrl, {
        onMessage: (text) => deliverHere(...(JSON.parse(text) as Delivery)),
        onGap: dropAll,
      })
    : undefined;

  function deliver(...delivery: Delivery): void {
    afterCommit(() => {
      deliverHere(...delivery);
      relay?.send(JSON.stringify(delivery));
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
    publish: deliver,
    disconnect: deliver,
    async close() {
      clearInterval(heartbeat);
      dropAll();
      await relay?.close();
    },
  };
}
