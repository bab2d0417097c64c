import { once } from 'node:events';
import { liveMessageSchema, type LiveMessage } from '@after-sales/contract';
import { WebSocket } from 'ws';

export interface LiveStream {
  socket: WebSocket;
  messages: LiveMessage[];
}

/** Connects to the live stream as a browser does. */
export async function openLiveStream(url: string, token: string): Promise<LiveStream> {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/live`, ['bearer', token]);
  const messages: LiveMessage[] = [];
  socket.on('message', (data: Buffer) =>
    messages.push(liveMessageSchema.parse(JSON.parse(data.toString())))
  );
  await once(socket, 'message');
  return { socket, messages };
}
