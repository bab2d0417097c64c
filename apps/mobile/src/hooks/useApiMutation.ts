import type { Route, RouteInput, RouteReply } from '@after-sales/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from '@/lib/api';
import { refreshQueries } from '@/lib/query-client';

export function useApiMutation<R extends Route>(
  route: R
): UseMutationResult<RouteReply<R>, Error, RouteInput<R>> {
  return useMutation({
    mutationFn: (input: RouteInput<R>) => api(route, input),
    onSuccess: () => void refreshQueries(),
  });
}
