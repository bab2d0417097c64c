import type { Route, RouteInput } from '@after-sales/contract';
import { callServer, requestFor } from '../api';
import { TRANSFER_TIMEOUT_MS } from '../http';

export interface Download {
  bytes: Uint8Array<ArrayBuffer>;
  mimeType: string;
}

export type ServerFileAction = <R extends Route>(
  route: R,
  input: RouteInput<R>,
  fileName: string
) => Promise<void>;

export function download<R extends Route>(route: R, input: RouteInput<R>): Promise<Download> {
  const request = { ...requestFor(route, input), timeoutMs: TRANSFER_TIMEOUT_MS };
  return callServer(request, async (response) => ({
    bytes: new Uint8Array(await response.arrayBuffer()),
    mimeType: response.headers.get('content-type')?.split(';')[0] ?? 'application/octet-stream',
  }));
}
