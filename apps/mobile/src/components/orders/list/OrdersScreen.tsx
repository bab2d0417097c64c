import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/common/Screen';
import { DataList, SearchBox } from '@/components/lists';
import { IconButton, Notice, Row, Stack } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useCan } from '@/hooks/useCan';
import { useT } from '@/hooks/useT';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { NewOrderButton } from '../NewOrderButton';
import { orderHref } from '../order.utils';
import { OrderCard } from '../OrderCard';
import { RatingPrompt } from '../RatingPrompt';
import { FilterSheet, useFilterNames } from './FilterSheet';
import { StatusChips } from './StatusChips';
import { useOrderColumns } from './useOrderColumns';
import { orderFilterSchema, useOrderList } from './useOrderList';

export function OrdersScreen(): ReactElement {
  const t = useT();
  const can = useCan();
  const { role } = useAccount().user;
  const [params, setFilters] = useUrlFilters(orderFilterSchema.keyof().options);
  const asked = orderFilterSchema.parse(params);
  const [filtering, setFiltering] = useState(false);
  const filters = {
    ...asked,
    sort: asked.sort ?? (role === 'engineer' && !asked.status ? 'dueDate' : '-createdAt'),
  };
  const list = useOrderList(filters);
  const names = useFilterNames(filters);
  const columns = useOrderColumns();
  const audience = role === 'engineer' || role === 'customer' ? role : 'staff';
  return (
    <Screen
      scroll={false}
      title={t(audience === 'staff' ? 'orders.title' : 'orders.mine')}
      actions={<NewOrderButton />}
    >
      <DataList
        list={list}
        header={
          <>
            <Row>
              <Stack grow>
                <SearchBox
                  label={t('orders.searchHint')}
                  value={filters.q}
                  // What is looked for by name may well be closed.
                  onChange={(q) => setFilters({ q, status: filters.status ?? (q && 'all') })}
                />
              </Stack>
              <IconButton
                filled
                icon="options-outline"
                label={t('orders.filters')}
                onPress={() => setFiltering(true)}
              />
            </Row>
            <StatusChips filters={filters} onChange={(status) => setFilters({ status })} />
            {list.partial && <Notice tone="warning" message={t('orders.onDevice')} />}
            {can('order.rate') && !filters.status && <RatingPrompt limit={1} />}
          </>
        }
        filters={Object.entries(names).map(
          ([name, label]) => label && { label, onRemove: () => setFilters({ [name]: '' }) }
        )}
        filtered={Boolean(filters.q ?? (filters.status && filters.status !== 'all'))}
        card={(order) => <OrderCard order={order} />}
        columns={columns}
        href={orderHref}
        sorting={{ value: filters.sort, onChange: (sort) => setFilters({ sort }) }}
        empty={{
          icon: 'clipboard-outline',
          title: t('orders.empty'),
          hint: t(`orders.empty.${audience}`),
          action: can('order.manage') && {
            label: t('orders.new'),
            icon: 'add',
            href: '/orders/new',
          },
        }}
      />
      {filtering && (
        <FilterSheet
          {...{ filters, names }}
          onChange={setFilters}
          onClose={() => setFiltering(false)}
        />
      )}
    </Screen>
  );
}
