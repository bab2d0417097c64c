import { routeUrl, type AnyRouteInput, type Route, type RouteInput } from '@after-sales/contract';
import { QueryClient } from '@tanstack/react-query';
import { ApiError } from './api-error';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // With no network a call fails at once, so that screens show their offline state.
      networkMode: 'always',
      staleTime: 30_000,
      retry: (failures, error) => failures < 2 && error instanceof ApiError && error.status >= 500,
      refetchOnWindowFocus: false,
    },
    mutations: { networkMode: 'always' },
  },
});

export function queryKeyOf<R extends Route>(route: R, input?: RouteInput<R>): [string, string] {
  return [route.path, routeUrl(route, input as AnyRouteInput | undefined)];
}

/** Reads again what is on screen, and marks the rest to be read when it is next shown. */
export function refreshQueries(): Promise<void> {
  return queryClient.invalidateQueries();
}
