import { settlementRoutes, type UnsettledOrder } from '@after-sales/contract';
import { dotted } from '@after-sales/locales';
import { exceeds, settlementBlockers, settlesUnratedAt, sumMoney } from '@after-sales/rules';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Footer } from '@/components/common/Screen';
import { DataList, type Column } from '@/components/lists';
import {
  Badge,
  Button,
  Card,
  confirm,
  FactRow,
  InlineError,
  Row,
  Text,
  toast,
} from '@/components/ui';
import { sizes } from '@/constants/theme';
import { useApiList } from '@/hooks/useApiList';
import { useFormats } from '@/hooks/useFormats';
import { useNow } from '@/hooks/useNow';
import { useT } from '@/hooks/useT';
import { api } from '@/lib/api';
import { refreshQueries } from '@/lib/query-client';
import { OrderLink } from './OrderLink';
import { QueueHeader, useQueueFilters } from './QueueFrame';
import { Checkbox, SelectionBar, useSelection } from './Selection';

/** What the two queues of orders show alike. */
function useOrderQueue(state: 'ready' | 'waiting') {
  const t = useT();
  const formats = useFormats();
  const { query, filtered } = useQueueFilters();
  const list = useApiList(settlementRoutes.queue, { query: { ...query, state } });
  const columns: Column<UnsettledOrder>[] = [
    { title: t('field.order'), flex: 2, cell: (order) => <OrderLink {...order} /> },
    { title: t('field.engineer'), minor: true, cell: ({ assigneeName }) => assigneeName },
    {
      title: t('cost.completed'),
      width: 100,
      minor: true,
      cell: ({ completedAt }) => formats.day(completedAt),
    },
  ];
  return {
    columns,
    moneyColumn: (field: 'total' | 'customerPays' | 'companyBears'): Column<UnsettledOrder> => ({
      title: t(`cost.${field}`),
      width: 124,
      mono: true,
      right: true,
      minor: field === 'companyBears',
      cell: (order) => formats.money(order[field]),
    }),
    card: (order: UnsettledOrder, lead: ReactElement | null, rest: ReactElement): ReactElement => (
      <Card gap="sm" padding="md">
        <Row gap="none">
          {lead}
          <OrderLink {...order} />
        </Row>
        <Text variant="small" color="secondary">
          {dotted(t(`orderType.${order.type}`), order.assigneeName, formats.day(order.completedAt))}
        </Text>
        <FactRow mono label={t('cost.total')} value={formats.money(order.total)} />
        {rest}
      </Card>
    ),
    shared: {
      list,
      filtered,
      header: <QueueHeader />,
      empty: {
        icon: 'wallet-outline',
        title: t(`settlement.empty.${state}`),
        hint: t(`settlement.empty.${state}Hint`),
        action: { label: t('settlement.seeOrders'), href: '/orders' },
      } as const,
    },
  };
}

export function ReadyOrders(): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { shared, columns, moneyColumn, card } = useOrderQueue('ready');
  const selection = useSelection(shared.list.items, ({ id, total }) => `${id} ${total}`);
  const count = selection.chosen.length;
  const total = sumMoney(selection.chosen.map((order) => order.total));
  const settling = useMutation({
    async mutationFn(workOrderIds: string[]) {
      const title = t('settle.manyTitle', { count, amount: formats.money(total) });
      const uncharged = selection.chosen.filter((order) => !exceeds(order.total, '0')).length;
      const warnings = [
        uncharged > 0 && t('settle.uncharged', { count: uncharged }),
        t('settle.locks'),
        t('settle.rejectsRequests'),
      ];
      const message = warnings.filter(Boolean).join('\n');
      if (!(await confirm({ title, message, confirmLabel: t('order.do.settle') }))) return;
      const { settled, skipped } = await api(settlementRoutes.settleMany, {
        body: { workOrderIds },
      });
      await refreshQueries();
      if (skipped.length > 0) toast(t('settle.skipped', { count: skipped.length }), 'warning');
      else toast(t('settle.done', { count: settled.length }));
    },
  });
  const checkbox = (order: UnsettledOrder): ReactElement => (
    <Checkbox
      label={t('settlement.select', { name: order.number })}
      checked={selection.has(order)}
      onPress={() => selection.toggle(order)}
    />
  );
  return (
    <>
      <DataList
        {...shared}
        card={(order) =>
          card(
            order,
            checkbox(order),
            <FactRow
              mono
              label={t('cost.customerPays')}
              value={formats.money(order.customerPays)}
            />
          )
        }
        columns={[
          { title: '', width: sizes.target, cell: checkbox },
          ...columns,
          ...(['customerPays', 'companyBears', 'total'] as const).map(moneyColumn),
        ]}
      />
      {shared.list.items.length > 0 && (
        <Footer>
          <InlineError error={settling.error} />
          <SelectionBar selection={selection} amount={total}>
            <Button
              compact
              label={count > 0 ? t('settle.count', { count }) : t('order.do.settle')}
              disabled={count === 0}
              loading={settling.isPending}
              onPress={() => settling.mutate(selection.chosen.map(({ id }) => id))}
            />
          </SelectionBar>
        </Footer>
      )}
    </>
  );
}

export function WaitingOrders(): ReactElement {
  const t = useT();
  const formats = useFormats();
  const now = useNow();
  const { shared, columns, moneyColumn, card } = useOrderQueue('waiting');
  function reasons(order: UnsettledOrder): ReactElement {
    const blockers = settlementBlockers(order, now);
    const time = formats.dateTime(settlesUnratedAt(order.completedAt).toISOString());
    return (
      <Row grow wrap gap="xs">
        {blockers.includes('undecided_costs') && (
          <Badge
            tone="warning"
            icon="list-outline"
            label={t('settlement.linesToDecide', { count: order.pendingCostLines })}
          />
        )}
        {blockers.includes('awaiting_rating') && (
          <Badge tone="info" icon="star-outline" label={t('settlement.ratingUntil', { time })} />
        )}
      </Row>
    );
  }
  return (
    <DataList
      {...shared}
      card={(order) => card(order, null, reasons(order))}
      columns={[
        ...columns,
        { title: t('settlement.waitingFor'), flex: 3, cell: reasons },
        moneyColumn('total'),
      ]}
    />
  );
}
