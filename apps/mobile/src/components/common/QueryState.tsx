import type { ReactElement, ReactNode } from 'react';
import { EmptyState, InlineError, Skeleton } from '@/components/ui';
import { useHasLasted } from '@/hooks/useHasLasted';
import { useOnline } from '@/hooks/useOnline';
import { useT } from '@/hooks/useT';
import { ApiError } from '@/lib/api';

const STAND_IN_MS = 1000;

/** The part of a TanStack Query result that says why there is no data yet. */
export interface QueryProgress {
  error: unknown;
  isFetching?: boolean;
  isPlaceholderData?: boolean;
  refetch: () => unknown;
}

interface QueryStateProps<Data> {
  query: QueryProgress & { data: Data | undefined };
  /** How many skeleton cards to show while loading. */
  rows?: number;
  children: (data: Data) => ReactNode;
}

/** The previous filter's data stands in only briefly, so that it never passes for the answer. */
export function useShownData<Data>(query: QueryProgress & { data: Data }): Data | undefined {
  return useHasLasted(query.isPlaceholderData, STAND_IN_MS) ? undefined : query.data;
}

/** Data that is already here stays on screen, even when reading it again fails. */
export function QueryState<Data>({ query, rows, children }: QueryStateProps<Data>): ReactNode {
  const data = useShownData(query);
  return data === undefined ? <NoData query={query} rows={rows} /> : children(data);
}

export function NoData({ query, rows }: { query: QueryProgress; rows?: number }): ReactElement {
  const t = useT();
  const online = useOnline();
  const { error, isFetching, refetch } = query;

  if (error instanceof ApiError && error.status === 404) {
    return (
      <EmptyState
        icon="help-circle-outline"
        title={t('common.notFound')}
        hint={t('error.not_found')}
      />
    );
  }
  if (isFetching) return <Skeleton rows={rows} />;
  if (!online) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.offline')}
        hint={t('common.offlineHint')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: () => void refetch() }}
      />
    );
  }
  return error ? <InlineError error={error} onRetry={refetch} /> : <Skeleton rows={rows} />;
}
