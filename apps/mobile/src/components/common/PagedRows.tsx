import type { ReactElement } from 'react';
import { NoData, type QueryProgress } from '@/components/common/QueryState';
import { Button, InlineError, Text } from '@/components/ui';
import { useT } from '@/hooks/useT';

interface PagedRowsProps<Item> {
  list: QueryProgress & {
    data: unknown;
    items: Item[];
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    isFetchNextPageError: boolean;
    fetchNextPage: () => Promise<unknown>;
  };
  empty: string | ReactElement | null;
  row: (item: Item) => ReactElement;
}

/** A list inside a page that scrolls, which grows on request. */
export function PagedRows<Item>({ list, empty, row }: PagedRowsProps<Item>): ReactElement {
  const t = useT();
  if (list.data === undefined) return <NoData rows={2} query={list} />;
  return (
    <>
      {list.items.length === 0 &&
        (typeof empty === 'string' ? (
          <Text variant="small" color="secondary">
            {empty}
          </Text>
        ) : (
          empty
        ))}
      {list.items.map(row)}
      {list.isFetchNextPageError && <InlineError error={list.error} />}
      {list.hasNextPage && (
        <Button
          compact
          variant="ghost"
          label={t('common.loadMore')}
          loading={list.isFetchingNextPage}
          onPress={() => void list.fetchNextPage()}
        />
      )}
    </>
  );
}
