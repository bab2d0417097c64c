import { dotted } from '@after-sales/locales';
import { isOpen } from '@after-sales/rules';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Dot, IconTile, Row, Stack, Text, Touchable } from '@/components/ui';
import { orderTypeIcons, statusLooks } from '@/constants/order-looks';
import { radii, space } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { useFormats } from '@/hooks/useFormats';
import { useNow } from '@/hooks/useNow';
import { useT } from '@/hooks/useT';
import { ageOf, orderHref, partiesOf, plateOf, type ListedOrder } from './order.utils';
import { OrderMarks } from './OrderMarks';
import { OrderProgress } from './OrderProgress';

interface OrderCardProps {
  order: ListedOrder;
  /** Replaces the type's icon, as a queue's number does. */
  leading?: ReactNode;
  /** A button below the card's link. */
  action?: ReactNode;
  /** Called as the order opens. */
  onOpen?: () => void;
}

export const OrderCard = memo(function OrderCard({
  order,
  leading,
  action,
  onOpen,
}: OrderCardProps): ReactElement {
  const t = useT();
  const now = useNow();
  const formats = useFormats();
  const { user } = useAccount();
  const { tone } = statusLooks[order.status];
  const open = isOpen(order.status);
  const plan = dotted(
    t(`orderType.${order.type}`),
    order.assigneeId !== user.id && order.assigneeName,
    open && order.plannedDate && t('order.planned', { date: formats.date(order.plannedDate) }),
    open && order.dueDate && t('order.due', { date: formats.date(order.dueDate) }),
    order.completedAt && formats.day(order.completedAt)
  );
  return (
    <Card padding="none" gap="none">
      <Touchable href={orderHref(order)} onPress={onOpen} style={styles.link}>
        <Row gap="md" align="flex-start">
          {leading ?? <IconTile name={orderTypeIcons[order.type]} tone={tone} size={48} />}
          <Stack grow gap="none">
            <Row>
              <Text grow variant="plate" numberOfLines={1}>
                {plateOf(order, t)}
              </Text>
              <Text variant="caption" color="muted">
                {ageOf(order.createdAt, now, t)}
              </Text>
            </Row>
            <Text variant="monoLabel" color="accent">
              {order.number}
            </Text>
            <Text variant="small" color="secondary" numberOfLines={1}>
              {partiesOf(order)}
            </Text>
          </Stack>
        </Row>
        <Text variant="small" numberOfLines={2}>
          {order.description}
        </Text>
        <Text variant="caption" color="secondary">
          {plan}
        </Text>
        <OrderMarks order={order} />
        <Row>
          <Dot color={tone} />
          <Text variant="label" color={tone}>
            {t(`status.${order.status}`)}
          </Text>
          <OrderProgress status={order.status} />
        </Row>
      </Touchable>
      {action ? <Stack style={styles.action}>{action}</Stack> : null}
    </Card>
  );
});

const styles = StyleSheet.create({
  link: { gap: space.sm, padding: 14, borderRadius: radii.lg },
  action: { paddingHorizontal: 14, paddingBottom: 14 },
});
