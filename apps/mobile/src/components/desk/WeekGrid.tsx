import type { OrderSummary } from '@after-sales/contract';
import { dotted } from '@after-sales/locales';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { orderHref, plateOf } from '@/components/orders/order.utils';
import { attentionLooks } from '@/components/orders/OrderMarks';
import { useAttention } from '@/components/orders/useAttention';
import { Card, Row, Text, Touchable } from '@/components/ui';
import { statusLooks } from '@/constants/order-looks';
import { colors, radii, sizes, space, tint } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import type { EngineerWeek } from './useWeekPlan';

function Entry({ order }: { order: OrderSummary }): ReactElement {
  const t = useT();
  const [pressing] = useAttention()(order);
  const { tone } = statusLooks[order.status];
  const status = t(`status.${order.status}`);
  const warning = pressing && t(`attention.${pressing}`);
  return (
    <Touchable
      href={orderHref(order)}
      aria-label={dotted(order.number, plateOf(order, t), order.customerName, status, warning)}
      style={[styles.entry, { backgroundColor: tint(tone), borderLeftColor: colors[tone] }]}
    >
      <Text variant="caption" numberOfLines={2} style={styles.customer}>
        {order.customerName}
      </Text>
      <Text variant="caption" color="secondary" numberOfLines={1}>
        {plateOf(order, t)}
      </Text>
      <Text variant="caption" color={tone} numberOfLines={1}>
        {status}
      </Text>
      {pressing && (
        <Text variant="caption" color={attentionLooks[pressing].tone} style={styles.customer}>
          {warning}
        </Text>
      )}
    </Touchable>
  );
}

interface WeekGridProps {
  week: string[];
  day: string;
  engineers: EngineerWeek[];
}

export function WeekGrid({ week, day, engineers }: WeekGridProps): ReactElement[] {
  const t = useT();
  return engineers.map(({ id, name, orders }) => (
    <Card key={id} role="group" aria-label={name} padding="none" gap="none" style={styles.card}>
      <Row style={styles.head}>
        <Text grow variant="label" heading={2}>
          {name}
        </Text>
        <Text variant="caption" color="secondary">
          {t('agenda.planned', { count: orders.length })}
        </Text>
      </Row>
      <Row gap="none" align="stretch">
        {week.map((date) => (
          <View key={date} style={[styles.cell, date === day && styles.chosen]}>
            {orders
              .filter((order) => order.plannedDate === date)
              .map((order) => (
                <Entry key={order.id} order={order} />
              ))}
          </View>
        ))}
      </Row>
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  head: { paddingHorizontal: space.md, paddingVertical: space.sm },
  cell: {
    flex: 1,
    gap: space.xs,
    minHeight: sizes.target,
    padding: 3,
    borderTopWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
  },
  chosen: { backgroundColor: colors.hover },
  entry: { padding: space.xs, borderLeftWidth: 3, borderRadius: radii.sm },
  customer: { fontWeight: '600' },
});
