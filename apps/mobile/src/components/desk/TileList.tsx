import type { OrderStatus } from '@after-sales/contract';
import type { ReactElement, ReactNode } from 'react';
import { NoData } from '@/components/common/QueryState';
import { Button } from '@/components/ui';
import { useT } from '@/hooks/useT';
import { OrderTile } from './OrderTile';
import { useOrdersIn } from './useOrdersIn';

interface TileListProps {
  status: OrderStatus;
  limit?: number;
  empty: ReactNode;
}

export function TileList({ status, limit, empty }: TileListProps): ReactElement {
  const t = useT();
  const list = useOrdersIn(status, limit);
  if (!list.data) return <NoData query={list} rows={2} />;
  return (
    <>
      {list.items.length === 0 && empty}
      {list.items.map((order) => (
        <OrderTile key={order.id} order={order} />
      ))}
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
