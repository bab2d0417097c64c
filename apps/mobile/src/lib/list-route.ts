import type { AnyRouteInput, Page, Route, RouteInput, RouteReply } from '@after-sales/contract';
import type { z } from 'zod';
import { api } from './api';

export interface ListRoute extends Route {
  reply: z.ZodType<Page<unknown>>;
}

export type ListItem<R extends ListRoute> = z.output<R['reply']>['items'][number];

export async function fetchPage<R extends ListRoute>(
  route: R,
  input: RouteInput<R> | undefined,
  paging: { cursor: string | null; limit?: number },
  signal?: AbortSignal
): Promise<RouteReply<R> & Page<ListItem<R>>> {
  const parts = input as AnyRouteInput | undefined;
  const paged = { ...parts, query: { ...parts?.query, ...paging } } as RouteInput<R>;
  return await api(route, paged, { signal });
}
