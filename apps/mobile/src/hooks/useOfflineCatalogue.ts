import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { ListItem, ListRoute } from '@/lib/list-route';
import { catalogueKey } from '@/lib/offline/cache-sync';
import { openWorkspace } from '@/stores/workspace.store';
import { localResult, type LocalResult } from './local-result';
import { useLocalData } from './useLocalData';

const MAX_AGE_MS = 30_000;

/** A whole list from the device, to be searched there. It is renewed behind the screen. */
export function useOfflineCatalogue<R extends ListRoute>(
  route: R,
  { enabled = true }: { enabled?: boolean } = {}
): LocalResult<ListItem<R>[]> & { items: ListItem<R>[] } {
  const key = catalogueKey(route);
  const saved = useLocalData((shelves) => shelves.replies.get(key)?.value);
  const renewal = useQuery({
    queryKey: [route.path, key],
    enabled,
    async queryFn() {
      const { cache, data } = await openWorkspace();
      const justAddedTo = [...data.now.steps.values()].some(
        ({ path, state }) => path === route.path && state === 'sent'
      );
      await cache.refreshCatalogue(route, justAddedTo ? 0 : MAX_AGE_MS);
      return null;
    },
  });
  const [data, items] = useMemo(() => {
    const parsed = route.reply.safeParse({ items: saved, nextCursor: null }).data?.items;
    return [parsed, parsed ?? []];
  }, [route, saved]);
  return { ...localResult(data, renewal), items };
}
