import { errorReplySchema, type Language, type Route } from '@after-sales/contract';
import { ApiError } from './api-error';

const TIMEOUT_MS = 15_000;
export const TRANSFER_TIMEOUT_MS = 180_000;

export interface Connection {
  serverUrl: string;
  token?: string;
  language?: Language;
}

export interface HttpRequest {
  method: Route['method'];
  /** With its query string. */
  path: string;
  body?: unknown;
  signal?: AbortSignal;
  timeoutMs?: number;
}

export type ReadReply<Reply> = (response: Response) => Promise<Reply>;

export const readJson: ReadReply<unknown> = (response) =>
  response.status === 204 ? Promise.resolve(undefined) : response.json();

export function headersFor({ token, language }: Connection): Record<string, string> {
  return {
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(language && { 'Accept-Language': language }),
  };
}

async function refusalOf(response: Response): Promise<ApiError> {
  const reply = errorReplySchema.safeParse(await response.json().catch(() => null));
  // Any other shape comes from a proxy or a captive portal, which says nothing of the request.
  if (!reply.success) return new ApiError(response.status, 'bad_reply', '');
  const { code, message, fields } = reply.data.error;
  return new ApiError(response.status, code, message, fields);
}

/** One HTTP exchange. The time limit covers reading the reply; every failure is an ApiError. */
export async function exchange<Reply>(
  connection: Connection,
  { method, path, body, signal, timeoutMs = TIMEOUT_MS }: HttpRequest,
  read: ReadReply<Reply>
): Promise<Reply> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, timeoutMs);
  signal?.addEventListener('abort', abort);
  const isJson = body !== undefined && !(body instanceof FormData);
  try {
    const response = await fetch(connection.serverUrl + path, {
      method,
      headers: { ...headersFor(connection), ...(isJson && { 'Content-Type': 'application/json' }) },
      body: isJson ? JSON.stringify(body) : body,
      signal: controller.signal,
    });
    if (!response.ok) throw await refusalOf(response);
    return await read(response);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    if (signal?.aborted) throw new ApiError(0, 'aborted', '');
    if (controller.signal.aborted) throw new ApiError(0, 'timeout', '');
    throw new ApiError(0, error instanceof SyntaxError ? 'bad_reply' : 'offline', '');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}
