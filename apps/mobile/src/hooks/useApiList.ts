import type { Page, RouteInput, RouteReply } from '@after-sales/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchPage, type ListItem, type ListRoute } from '@/lib/list-route';
import { queryKeyOf } from '@/lib/query-client';

export type { ListItem, ListRoute };

export type ApiList<R extends ListRoute> = UseInfiniteQueryResult<
  InfiniteData<RouteReply<R> & Page<ListItem<R>>>
> & { items: ListItem<R>[] };

/** A list, page by page. The previous rows stay on screen while a changed filter loads. */
export function useApiList<R extends ListRoute>(
  route: R,
  input?: RouteInput<R>,
  options?: { enabled?: boolean; staleTime?: number }
): ApiList<R> {
  const query = useInfiniteQuery({
    queryKey: [...queryKeyOf(route, input), 'pages'],
    queryFn: ({ pageParam, signal }) => fetchPage(route, input, { cursor: pageParam }, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    ...options,
  });
  const pages: Page<ListItem<R>>[] | undefined = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  return { ...query, items };
}
