import { customerRoutes, equipmentRoutes } from '@after-sales/contract';
import { dotted } from '@after-sales/locales';
import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { NoData } from '@/components/common/QueryState';
import { useOrderList } from '@/components/orders/list/useOrderList';
import { orderHref, plateOf } from '@/components/orders/order.utils';
import {
  Button,
  Card,
  EmptyState,
  MenuRow,
  Notice,
  SectionHeading,
  StatusBadge,
} from '@/components/ui';
import { useApiList } from '@/hooks/useApiList';
import { useCan } from '@/hooks/useCan';
import { useT } from '@/hooks/useT';

const SHOWN_ORDERS = 10;

interface Hit {
  href: Href;
  title: string;
  hint: string;
  trailing?: ReactElement;
}

function Hits({
  title,
  hits,
  onOpen,
}: {
  title: string;
  hits: Hit[];
  onOpen: () => void;
}): ReactElement | null {
  if (hits.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      <Card padding="xs" gap="none">
        {hits.map((hit, index) => (
          <MenuRow key={index} onPress={onOpen} {...hit} />
        ))}
      </Card>
    </>
  );
}

export function SearchResults({ q, onOpen }: { q: string; onOpen: () => void }): ReactElement {
  const t = useT();
  const can = useCan();
  const input = { query: { q, limit: 5 } };
  const orders = useOrderList({ q, status: 'all' });
  const machines = useApiList(equipmentRoutes.list, input, { enabled: can('equipment.read') });
  const customers = useApiList(customerRoutes.list, input, { enabled: can('customer.read') });
  if (orders.data === undefined) return <NoData query={orders} />;

  const nothing = [orders, machines, customers].every(
    (list) => list.items.length === 0 && !list.isFetching
  );
  return (
    <>
      {orders.partial && <Notice tone="warning" message={t('orders.onDevice')} />}
      {nothing && (
        <EmptyState
          icon="search-outline"
          title={t('common.noMatches')}
          hint={t('orders.searchHint')}
        />
      )}
      <Hits
        title={t('orders.title')}
        onOpen={onOpen}
        hits={orders.items.slice(0, SHOWN_ORDERS).map((order) => ({
          href: orderHref(order),
          title: order.number,
          hint: dotted(plateOf(order, t), order.customerName, order.description),
          trailing: <StatusBadge status={order.status} />,
        }))}
      />
      {orders.items.length > SHOWN_ORDERS && (
        <Button
          compact
          variant="ghost"
          label={t('orders.seeAll')}
          href={`/orders?status=all&q=${encodeURIComponent(q)}`}
          onPress={onOpen}
        />
      )}
      <Hits
        title={t('search.machines')}
        onOpen={onOpen}
        hits={machines.items.map(({ id, serialNo, model, customerName }) => ({
          href: `/equipment/${id}`,
          title: serialNo,
          hint: dotted(model, customerName),
        }))}
      />
      <Hits
        title={t('search.customers')}
        onOpen={onOpen}
        hits={customers.items.map(({ id, name, contactName, contactPhone }) => ({
          href: `/customers/${id}`,
          title: name,
          hint: dotted(contactName, contactPhone),
        }))}
      />
    </>
  );
}
