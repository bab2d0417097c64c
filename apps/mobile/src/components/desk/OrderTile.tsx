import type { OrderSummary } from '@after-sales/contract';
import { dotted } from '@after-sales/locales';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DispatchButton, useAwaitsDispatch } from '@/components/orders/DispatchButton';
import { ageOf, orderHref, plateOf } from '@/components/orders/order.utils';
import { attentionLooks, OrderMarks } from '@/components/orders/OrderMarks';
import { useAttention } from '@/components/orders/useAttention';
import { Card, Icon, Row, Stack, Text, Touchable } from '@/components/ui';
import { orderTypeIcons } from '@/constants/order-looks';
import { radii, sizes, space } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { useT } from '@/hooks/useT';

interface OrderTileProps {
  order: OrderSummary;
  withStatus?: boolean;
  /** Takes less height: its button is an icon in the corner. */
  brief?: boolean;
}

/** A dispatcher's dense card. It needs a DispatchHost above it. */
export const OrderTile = memo(function OrderTile({
  order,
  withStatus,
  brief,
}: OrderTileProps): ReactElement {
  const t = useT();
  const now = useNow();
  const [pressing] = useAttention()(order);
  const awaitsDispatch = useAwaitsDispatch()(order);
  return (
    <Card padding="none" gap="none" edge={pressing && attentionLooks[pressing].tone}>
      <Touchable href={orderHref(order)} style={styles.link}>
        <Text variant="monoLabel" color="accent" style={styles.number}>
          {order.number}
        </Text>
        <Row gap="xs">
          <Icon name={orderTypeIcons[order.type]} size={16} />
          <Text grow variant="plate" numberOfLines={2} style={styles.number}>
            {plateOf(order, t)}
          </Text>
        </Row>
        <Text variant="small" color="secondary" numberOfLines={1}>
          {order.customerName}
        </Text>
        <Text variant="small" numberOfLines={brief ? 1 : 2}>
          {order.description}
        </Text>
        <Stack gap="xs" justify="flex-end" style={brief && styles.besideCorner}>
          <Text variant="caption" color="muted">
            {dotted(
              t(`orderType.${order.type}`),
              withStatus && t(`status.${order.status}`),
              order.assigneeName,
              ageOf(order.createdAt, now, t)
            )}
          </Text>
          <OrderMarks order={order} />
        </Stack>{' '}
      </Touchable>
      {awaitsDispatch && (
        <View style={brief ? styles.corner : styles.action}>
          <DispatchButton order={order} iconOnly={brief} />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  link: { gap: space.xs, padding: space.md, borderRadius: radii.lg },
  number: { letterSpacing: 0 },
  corner: { position: 'absolute', right: space.sm, bottom: space.sm },
  besideCorner: { minHeight: sizes.target, paddingRight: sizes.target },
  action: { paddingHorizontal: space.md, paddingBottom: space.md },
});
