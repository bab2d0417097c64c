import {
  routeUrl,
  type AnyRouteInput,
  type ErrorReply,
  type Route,
  type RouteInput,
  type RouteReply,
} from '@after-sales/contract';
import sharp from 'sharp';

export interface Reply {
  status: number;
  headers: Headers;
  bytes: Buffer;
  text: string;
  /** The parsed JSON, if it is JSON. */
  body: unknown;
  error: ErrorReply['error'] | undefined;
}

/** Calls a running server over HTTP as one user. */
export interface Client {
  token: string | undefined;
  /** The reply's body; throws if the call is refused. */
  call<R extends Route>(route: R, input?: RouteInput<R>): Promise<RouteReply<R>>;
  /** The whole reply, refused or not. The body may be `FormData`. */
  send(
    route: Pick<Route, 'method' | 'path'>,
    input?: AnyRouteInput,
    headers?: Record<string, string>
  ): Promise<Reply>;
}

export function createClient(url: string, token?: string): Client {
  const send: Client['send'] = async (route, input = {}, headers = {}) => {
    const isJson = input.body !== undefined && !(input.body instanceof FormData);
    const response = await fetch(url + routeUrl(route, input), {
      method: route.method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(input.body) : (input.body as FormData | undefined),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const text = bytes.toString();
    const answersJson = response.headers.get('content-type')?.includes('json');
    const body: unknown = answersJson ? JSON.parse(text) : undefined;
    const error = (body as Partial<ErrorReply> | undefined)?.error;
    return { status: response.status, headers: response.headers, bytes, text, body, error };
  };
  return {
    token,
    send,
    async call<R extends Route>(route: R, input?: RouteInput<R>) {
      const { status, text, body } = await send(route, input as AnyRouteInput | undefined);
      if (status >= 400) throw new Error(`${route.method} ${route.path}: ${status} ${text}`);
      return body as RouteReply<R>;
    },
  };
}

export function formWith(bytes: Uint8Array | string, fileName = 'photo.jpg'): FormData {
  const form = new FormData();
  form.append('file', new Blob([Buffer.from(bytes)]), fileName);
  return form;
}

export function testPhoto(background = 'steelblue', width = 640, height = 480): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}
