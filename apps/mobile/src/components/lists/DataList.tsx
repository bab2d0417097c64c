import { FlashList } from '@shopify/flash-list';
import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePageLayout } from '@/components/common/page-layout';
import { NoData, useShownData, type QueryProgress } from '@/components/common/QueryState';
import {
  Chip,
  ChipRow,
  EmptyState,
  InlineError,
  Skeleton,
  Stack,
  type EmptyStateProps,
} from '@/components/ui';
import { space } from '@/constants/theme';
import { useIsDesk } from '@/hooks/useIsDesk';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useT } from '@/hooks/useT';
import { TableHead, TableRow, type Column, type Sorting } from './Table';

/** Narrower windows leave out a table's minor columns. */
const ROOMY_WIDTH = 1180;

/** What `useApiList` returns, or any query with `items`. With no `data` it is still loading. */
export interface ListSource<Item> extends QueryProgress {
  data: unknown;
  items: readonly Item[];
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => unknown;
}

export interface ActiveFilter {
  label: string;
  onRemove: () => void;
}

export interface DataListProps<Item> {
  list: ListSource<Item>;
  /** An item on a phone, and on a desk if there are no columns. */
  card: (item: Item) => ReactElement;
  columns?: Column<Item>[];
  /** Where a table's row leads. Leave both out if its cells hold controls. */
  href?: (item: Item) => Href;
  onPress?: (item: Item) => void;
  sorting?: Sorting;
  /** Scrolls with the list: search box, chips, notices. */
  header?: ReactNode;
  filters?: (ActiveFilter | false | undefined | '')[];
  /** A search or filter is on, so an empty list means that nothing matches. */
  filtered?: boolean;
  empty: EmptyStateProps;
}

/** Cards on a phone and a sortable table on a desk. It scrolls itself: use `<Screen scroll={false}>`. */
export function DataList<Item extends { id: string }>(props: DataListProps<Item>): ReactElement {
  const { list, card, href, onPress, sorting, header, empty } = props;
  const t = useT();
  const { column, end } = usePageLayout();
  const pull = usePullToRefresh(list.refetch);
  const loaded = useShownData(list) !== undefined;
  const items = loaded ? list.items : [];
  const roomy = useWindowDimensions().width >= ROOMY_WIDTH;
  const columns = useIsDesk() ? props.columns?.filter(({ minor }) => roomy || !minor) : undefined;
  const filters = props.filters?.filter((filter) => typeof filter === 'object') ?? [];
  const noMatches = {
    icon: 'search-outline',
    title: t('common.noMatches'),
    hint: t('common.noMatchesHint'),
  } as const;
  const shownEmpty = props.filtered || filters.length > 0 ? noMatches : empty;

  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={[column, !columns && styles.spaced]}>
          {columns ? (
            <TableRow
              item={item}
              columns={columns}
              href={href?.(item)}
              onPress={onPress && (() => onPress(item))}
            />
          ) : (
            card(item)
          )}
        </View>
      )}
      ListHeaderComponent={
        <Stack gap="sm" style={[column, styles.header, !columns && styles.spaced]}>
          {header}
          {filters.length > 0 && (
            <ChipRow wrap label={t('common.activeFilters')}>
              {filters.map(({ label, onRemove }) => (
                <Chip key={label} removable label={label} onPress={onRemove} />
              ))}
            </ChipRow>
          )}
          {columns && items.length > 0 && <TableHead columns={columns} sorting={sorting} />}
        </Stack>
      }
      ListFooterComponent={
        <View style={[column, styles.footer, { paddingBottom: end }]}>
          {!loaded && <NoData query={list} />}
          {loaded && items.length === 0 && <EmptyState {...shownEmpty} />}
          {list.isFetchingNextPage && <Skeleton rows={1} />}
          {list.isFetchNextPageError && (
            <InlineError error={list.error} onRetry={list.fetchNextPage} />
          )}
        </View>
      }
      onEndReached={() => list.hasNextPage && !list.isFetchingNextPage && list.fetchNextPage?.()}
      onEndReachedThreshold={2}
      // A new order must show at the top, not push in above the edge of the screen.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshing={pull?.refreshing}
      onRefresh={pull?.onRefresh}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.xs },
  spaced: { paddingBottom: space.md },
  footer: { paddingTop: space.sm },
});
