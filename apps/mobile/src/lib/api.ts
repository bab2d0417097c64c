import {
  routeUrl,
  type AnyRouteInput,
  type Route,
  type RouteInput,
  type RouteReply,
} from '@after-sales/contract';
import { noteReachable, probeServer } from '@/stores/connection.store';
import { useLanguageStore } from '@/stores/language.store';
import { markExpired, useSessionStore } from '@/stores/session.store';
import { ApiError } from './api-error';
import {
  exchange,
  readJson,
  TRANSFER_TIMEOUT_MS,
  type Connection,
  type HttpRequest,
  type ReadReply,
} from './http';
import { blobOf } from './picked-file';
import type { PickedFile } from './picked-file.types';

export { ApiError, errorText, isUnreachable } from './api-error';

export function currentConnection(): Connection {
  const { serverUrl, session } = useSessionStore.getState();
  return { serverUrl, token: session?.token, language: useLanguageStore.getState().language };
}

/** An exchange whose outcome also tells the app whether it is online and still signed in. */
export async function callServer<Reply>(
  request: HttpRequest,
  read: ReadReply<Reply>,
  connection = currentConnection()
): Promise<Reply> {
  try {
    const reply = await exchange(connection, request, read);
    noteReachable(true);
    return reply;
  } catch (error) {
    const code = error instanceof ApiError && error.code;
    if (code === 'signed_out') markExpired(connection.token);
    // One failing request is not proof, and going offline and back would send it again at once.
    if (code === 'offline' || code === 'timeout' || code === 'bad_reply') void probeServer();
    throw error;
  }
}

export function requestFor<R extends Route>(route: R, input?: RouteInput<R>): HttpRequest {
  const parts = input as AnyRouteInput | undefined;
  return { method: route.method, path: routeUrl(route, parts), body: parts?.body };
}

async function callRoute<R extends Route>(route: R, request: HttpRequest): Promise<RouteReply<R>> {
  const reply = await callServer(request, readJson);
  const parsed = route.reply?.safeParse(reply);
  if (parsed?.error) throw new ApiError(502, 'bad_reply', '');
  return parsed?.data as RouteReply<R>;
}

export function api<R extends Route>(
  route: R,
  input?: RouteInput<R>,
  options?: Pick<HttpRequest, 'signal' | 'timeoutMs'>
): Promise<RouteReply<R>> {
  return callRoute(route, { ...requestFor(route, input), ...options });
}

/** Sends a picker's asset or a Blob as the multipart `file`, after the body's fields. */
export async function apiUpload<R extends Route>(
  route: R,
  input: RouteInput<R>,
  file: PickedFile | Blob
): Promise<RouteReply<R>> {
  const request = requestFor(route, input);
  const form = new FormData();
  for (const [name, value] of Object.entries(request.body ?? {})) {
    if (value != null) form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  form.append('file', 'uri' in file ? await blobOf(file) : file);
  return callRoute(route, { ...request, body: form, timeoutMs: TRANSFER_TIMEOUT_MS });
}
