import { calendarDateAt, isOpen } from '@after-sales/rules';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryState } from '@/components/common/QueryState';
import { OrderCard } from '@/components/orders/OrderCard';
import { SyncIndicator } from '@/components/sync/SyncIndicator';
import {
  Button,
  Columns,
  EmptyState,
  FigureTile,
  SectionHeading,
  Stack,
  Text,
} from '@/components/ui';
import { colors, radii } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { useMyOrders } from '@/hooks/useMyOrders';
import { useT } from '@/hooks/useT';
import { useToday } from '@/hooks/useToday';
import type { LocalOrder } from '@/lib/offline/order-preview';
import { Hero } from './Hero';
import { HomeScreen } from './HomeScreen';

const PAGE = 20;
const FIRST_IN_VIEW = 3;

function Figures({ orders }: { orders: LocalOrder[] }): ReactElement {
  const t = useT();
  const today = useToday();
  const { user, organisation } = useAccount();
  const mine = orders.filter((order) => order.assigneeId === user.id);
  const open = mine.filter((order) => isOpen(order.status) && !order.declinedAt);
  const due = open.filter(({ dueDate }) => dueDate !== null && dueDate <= today);
  const toAccept = open.filter(({ status }) => status === 'dispatched');
  const done = mine.filter(
    ({ completedAt }) => completedAt && calendarDateAt(completedAt, organisation.timeZone) === today
  );
  return (
    <Stack>
      <Hero
        figures={[
          { label: t('home.openJobs'), value: open.length },
          { label: t('home.dueToday'), value: due.length },
        ]}
        next={open.find((order) => order.checkedInAt) ?? open[0]}
      />
      <Columns minWidth={120}>
        <FigureTile
          label={t('home.toAccept')}
          value={toAccept.length}
          icon="paper-plane-outline"
          tone="info"
          href="/orders?status=dispatched"
        />
        <FigureTile
          label={t('home.doneToday')}
          value={done.length}
          icon="checkmark-circle-outline"
          tone="success"
        />
      </Columns>
    </Stack>
  );
}

function Queue({ orders }: { orders: LocalOrder[] }): ReactElement {
  const t = useT();
  const [shown, setShown] = useState(PAGE);
  // The cards below the fold are drawn once the screen is up.
  const drawn = useDeferredValue(shown, FIRST_IN_VIEW);
  // Refused work stays in view until it is dealt with, whatever became of its order.
  const queue = orders.filter((order) => isOpen(order.status) || order.refusedSteps > 0);
  return (
    <Stack>
      <SectionHeading title={t('home.queue')} />
      {queue.length === 0 && (
        <EmptyState
          icon="cafe-outline"
          title={t('orders.empty')}
          hint={t('orders.empty.engineer')}
        />
      )}
      {queue.slice(0, drawn).map((order, index) => (
        <OrderCard
          key={order.id}
          order={order}
          leading={
            <View style={[styles.place, index === 0 && styles.first]}>
              <Text variant="plate">{index + 1}</Text>
            </View>
          }
        />
      ))}
      {queue.length > shown && (
        <Button
          variant="ghost"
          label={t('common.loadMore')}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </Stack>
  );
}

export function EngineerHome(): ReactElement {
  const query = useMyOrders();
  return (
    <HomeScreen onRefresh={query.refetch}>
      <SyncIndicator />
      <QueryState query={query}>
        {(orders) => (
          <Columns minWidth={380} gap="xl">
            <Figures orders={orders} />
            <Queue orders={orders} />
          </Columns>
        )}
      </QueryState>
    </HomeScreen>
  );
}

const styles = StyleSheet.create({
  place: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.raised,
  },
  first: { backgroundColor: colors.brand },
});
