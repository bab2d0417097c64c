import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Row, Stack, StatusBadge, Text } from '@/components/ui';
import { colors, radii, space } from '@/constants/theme';
import { partiesOf, type OrderProps } from '../order.utils';
import { OrderMarks } from '../OrderMarks';
import { OrderProgress } from '../OrderProgress';

export function OrderPlate({ order }: OrderProps): ReactElement {
  return (
    <Card>
      <Row wrap>
        {order.serialNo !== null && (
          <Text variant="plate" selectable style={styles.plate}>
            {order.serialNo}
          </Text>
        )}
        <Text variant="small" color="secondary">
          {partiesOf(order)}
        </Text>
      </Row>
      <Row gap="md">
        <Stack testID="order-status">
          <StatusBadge status={order.status} />
        </Stack>
        <OrderProgress status={order.status} />
      </Row>
      <OrderMarks order={order} />
    </Card>
  );
}

const styles = StyleSheet.create({
  plate: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radii.sm,
    backgroundColor: colors.input,
  },
});
