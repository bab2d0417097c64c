import {
  LIVE_HEARTBEAT_MS,
  liveMessageSchema,
  notificationRoutes,
  type LiveMessage,
} from '@after-sales/contract';

export interface PushChannel {
  /** Starts receiving, and gives the token by which the server knows this device. */
  register(): Promise<string>;
  onMessage(handler: (message: LiveMessage) => void): void;
  close(): void;
}

interface LiveOptions {
  serverUrl: string;
  token: string;
  onDropped: () => void;
}

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;
const SILENCE_MS = 2 * LIVE_HEARTBEAT_MS + 5000;

function parse(data: unknown): LiveMessage | undefined {
  try {
    return liveMessageSchema.parse(JSON.parse(String(data)));
  } catch {
    // A newer server may send kinds that this release does not know.
    return undefined;
  }
}

/** The channel with no vendor: the server's own WebSocket, which reaches a running app. */
export function liveChannel({ serverUrl, token, onDropped }: LiveOptions): PushChannel {
  const address = serverUrl.replace(/^http/i, 'ws') + notificationRoutes.live.path;
  const handlers: ((message: LiveMessage) => void)[] = [];
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let drops = 0;

  function close(): void {
    clearTimeout(timer);
    if (!socket) return;
    socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function drop(): void {
    close();
    const wait = Math.min(FIRST_RETRY_MS * 2 ** drops++, LONGEST_RETRY_MS);
    timer = setTimeout(connect, wait * (0.5 + Math.random() / 2));
    onDropped();
  }

  /** A connection that dies in a tunnel never closes; it only goes quiet. */
  function expectHeartbeat(): void {
    clearTimeout(timer);
    timer = setTimeout(drop, SILENCE_MS);
  }

  function connect(): void {
    close();
    socket = new WebSocket(address, ['bearer', token]);
    socket.onclose = drop;
    socket.onmessage = ({ data }) => {
      expectHeartbeat();
      const missed = drops > 0 ? { type: 'changed' as const } : undefined;
      drops = 0;
      for (const message of [missed, parse(data)]) {
        if (message) handlers.forEach((handler) => handler(message));
      }
    };
    expectHeartbeat();
  }

  return {
    register() {
      connect();
      return Promise.resolve(token);
    },
    onMessage: (handler) => void handlers.push(handler),
    close,
  };
}
