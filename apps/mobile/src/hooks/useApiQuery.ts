import type { Route, RouteInput, RouteReply } from '@after-sales/contract';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/lib/api';
import { queryKeyOf } from '@/lib/query-client';

export type ApiQueryOptions<R extends Route> = Omit<
  UseQueryOptions<RouteReply<R>>,
  'queryKey' | 'queryFn'
>;

export function useApiQuery<R extends Route>(
  route: R,
  input?: RouteInput<R>,
  options?: ApiQueryOptions<R>
): UseQueryResult<RouteReply<R>> {
  return useQuery<RouteReply<R>>({
    queryKey: queryKeyOf(route, input),
    queryFn: ({ signal }) => api(route, input, { signal }),
    ...options,
  });
}
