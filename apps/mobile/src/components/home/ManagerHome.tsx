import { orderRoutes } from '@after-sales/contract';
import { useState, type ReactElement } from 'react';
import { TodaysAlerts } from '@/components/alerts/TodaysAlerts';
import { NoData } from '@/components/common/QueryState';
import { OrderTile } from '@/components/desk/OrderTile';
import { UnassignedQueue } from '@/components/desk/UnassignedQueue';
import { GettingStartedCard } from '@/components/master-data/GettingStartedCard';
import { DispatchHost } from '@/components/orders/DispatchButton';
import { useAttention } from '@/components/orders/useAttention';
import { Button, Columns, FigureTile, Notice, SectionHeading, Stack } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useT } from '@/hooks/useT';
import { HomeScreen } from './HomeScreen';
import { StatusBars } from './StatusBars';

const SHOWN = 5;

function NeedingAttention(): ReactElement {
  const t = useT();
  const attentionOf = useAttention();
  const [shown, setShown] = useState(SHOWN);
  const query = { sort: 'dueDate', limit: 200 } as const;
  // Read apart, so that long jobs on site cannot crowd out those that nobody has started.
  const sent = useApiQuery(orderRoutes.list, {
    query: { ...query, status: 'dispatched,accepted' },
  });
  const begun = useApiQuery(orderRoutes.list, {
    query: { ...query, status: 'on_site,in_progress' },
  });
  if (!sent.data || !begun.data) return <NoData rows={1} query={sent.data ? begun : sent} />;

  // The two replies can overlap for a moment while an order moves on.
  const byId = new Map([...sent.data.items, ...begun.data.items].map((order) => [order.id, order]));
  const orders = [...byId.values()]
    .filter((order) => attentionOf(order).length > 0)
    .sort((a, b) => Number(b.declinedAt !== null) - Number(a.declinedAt !== null));
  return (
    <>
      {orders.length === 0 && <Notice tone="success" message={t('home.allWell')} />}
      {orders.slice(0, shown).map((order) => (
        <OrderTile key={order.id} order={order} withStatus />
      ))}
      {orders.length > shown && (
        <Button
          compact
          variant="ghost"
          label={t('home.more', { count: orders.length - shown })}
          onPress={() => setShown(shown + 4 * SHOWN)}
        />
      )}
    </>
  );
}

export function ManagerHome(): ReactElement {
  const t = useT();
  const { data: counts } = useApiQuery(orderRoutes.counts);
  return (
    <DispatchHost>
      <HomeScreen>
        <GettingStartedCard />
        <Columns minWidth={136}>
          <FigureTile
            label={t('home.unassigned')}
            value={counts?.byStatus.new}
            icon="file-tray-outline"
            tone="warning"
            href="/orders?status=new"
          />
          <FigureTile
            label={t('orders.open')}
            value={counts?.open}
            icon="construct-outline"
            tone="info"
            href="/orders"
          />
          <FigureTile
            label={t('attention.overdue')}
            value={counts?.overdue}
            icon="alarm-outline"
            tone="error"
            href="/orders?sort=dueDate"
          />
          <FigureTile
            label={t('attention.urgent')}
            value={counts?.urgent}
            icon="flash-outline"
            tone="orange"
            href="/orders?urgency=high"
          />
        </Columns>
        <Columns minWidth={380} gap="xl">
          <UnassignedQueue limit={SHOWN} />
          <Stack>
            <SectionHeading title={t('home.attention')} />
            <NeedingAttention />
            <TodaysAlerts />
            {counts && (
              <>
                <SectionHeading title={t('home.byStatus')} />
                <StatusBars {...counts} />
              </>
            )}
          </Stack>
        </Columns>
      </HomeScreen>
    </DispatchHost>
  );
}
