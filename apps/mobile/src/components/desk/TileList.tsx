import type { OrderStatus, OrderSummary } from '@after-sales/contract';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedRows } from '@/components/common/PagedRows';
import { Button, Row, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { OrderTile } from './OrderTile';
import { useFreshOrders, useOrdersIn } from './useOrdersIn';

/** Few enough to leave the most overdue order in view below them. */
const PINNED = 2;

interface TileListProps {
  status: OrderStatus;
  limit?: number;
  empty: ReactElement;
}

const tileOf = (order: OrderSummary): ReactElement => <OrderTile key={order.id} order={order} />;

function Caption({ text, children }: { text: string; children?: ReactNode }): ReactElement {
  return (
    <Row gap="none" style={styles.caption}>
      <Text grow variant="monoLabel" heading={3}>
        {text}
      </Text>
      <View style={styles.action}>{children}</View>
    </Row>
  );
}

/** Soonest due first. The latest new orders stand above, or a backlog would bury them. */
export function TileList({ status, limit, empty }: TileListProps): ReactElement {
  const t = useT();
  const list = useOrdersIn(status, limit);
  const fresh = useFreshOrders(status === 'new');
  const [expanded, setExpanded] = useState(false);
  const pinned = expanded ? fresh : fresh.slice(0, PINNED);
  const items = list.items.filter((order) => !pinned.some(({ id }) => id === order.id));
  const hasPinned = pinned.length > 0;
  return (
    <>
      {hasPinned && (
        <Caption text={t('board.justIn')}>
          {fresh.length > PINNED && (
            <Button
              compact
              variant="ghost"
              label={t(expanded ? 'board.fewerFresh' : 'board.moreFresh')}
              onPress={() => setExpanded(!expanded)}
            />
          )}
        </Caption>
      )}
      {pinned.map((order) => (
        <OrderTile key={order.id} order={order} brief />
      ))}
      {hasPinned && items.length > 0 && <Caption text={t('board.soonestDue')} />}
      <PagedRows list={{ ...list, items }} empty={hasPinned ? null : empty} row={tileOf} />
    </>
  );
}

const styles = StyleSheet.create({
  caption: { paddingLeft: space.sm },
  // The button borrows its height from the gaps around it.
  action: { marginVertical: -space.sm },
});
