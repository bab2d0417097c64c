import { openStatuses, orderRoutes } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { QueryState } from '@/components/common/QueryState';
import { OrderCard } from '@/components/orders/OrderCard';
import { RatingPrompt } from '@/components/orders/RatingPrompt';
import { Button, EmptyState, SectionHeading } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useT } from '@/hooks/useT';
import { HomeScreen } from './HomeScreen';

export function CustomerHome(): ReactElement {
  const t = useT();
  const open = useApiQuery(orderRoutes.list, { query: { status: openStatuses.join(), limit: 20 } });
  return (
    <HomeScreen>
      <RatingPrompt limit={3} />
      <SectionHeading
        title={t('home.byStatus')}
        action={
          <Button compact variant="ghost" label={t('orders.seeAll')} href="/orders?status=all" />
        }
      />
      <QueryState query={open}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="qr-code-outline"
              title={t('orders.empty')}
              hint={t('orders.empty.customer')}
            />
          ) : (
            items.map((order) => <OrderCard key={order.id} order={order} />)
          )
        }
      </QueryState>
    </HomeScreen>
  );
}
