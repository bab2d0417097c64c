import type { Route, RouteInput, RouteReply } from '@after-sales/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/lib/api';
import { isRefusal } from '@/lib/api-error';
import { replyChange } from '@/lib/offline/order-cache';
import { queryKeyOf } from '@/lib/query-client';
import { useLocalDataRead, useWorksOffline, useWorkspace } from './useLocalData';

/** Like `useApiQuery`, but an engineer gets the device's copy at once, and with no network. */
export function useOfflineQuery<R extends Route>(
  route: R,
  input?: RouteInput<R>,
  { enabled = true }: { enabled?: boolean } = {}
): UseQueryResult<RouteReply<R>> {
  const worksOffline = useWorksOffline();
  const read = useLocalDataRead();
  const workspace = useWorkspace();
  const data = worksOffline ? workspace?.data : undefined;
  const queryKey = queryKeyOf(route, input);
  const [, path] = queryKey;
  const saved = (): RouteReply<R> | undefined =>
    route.reply?.safeParse(data?.now.replies.get(path)?.value).data as RouteReply<R> | undefined;

  return useQuery<RouteReply<R>>({
    queryKey: worksOffline ? [...queryKey, 'kept', read] : queryKey,
    enabled: enabled && (read || !worksOffline),
    initialData: saved,
    initialDataUpdatedAt: 0,
    // The copy on the device may have been renewed since this query last ran.
    ...(worksOffline && { gcTime: 0 }),
    async queryFn({ signal }) {
      try {
        const reply = await api(route, input, { signal });
        await data?.write([replyChange(path, reply)]).catch(() => false);
        return reply;
      } catch (error) {
        const copy = isRefusal(error) ? undefined : saved();
        if (copy === undefined) throw error;
        return copy;
      }
    },
  });
}
