import type { OrderStatus } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Text } from '@/components/ui';
import { statusLooks } from '@/constants/order-looks';
import { colors } from '@/constants/theme';
import { useT } from '@/hooks/useT';

const STEPS = 6;

const stepOf: Record<OrderStatus, number> = {
  cancelled: 0,
  new: 1,
  dispatched: 2,
  accepted: 3,
  on_site: 4,
  in_progress: 5,
  completed: STEPS,
  rated: STEPS,
  settled: STEPS,
};

export function OrderProgress({ status }: { status: OrderStatus }): ReactElement | null {
  const t = useT();
  const step = stepOf[status];
  if (step === 0) return null;
  const lit = { backgroundColor: colors[statusLooks[status].tone] };
  return (
    <Row grow accessible role="img" aria-label={t('order.progress', { step, steps: STEPS })}>
      <View style={styles.bar}>
        {Array.from({ length: STEPS }, (_, index) => (
          <View key={index} style={[styles.segment, index < step && lit]} />
        ))}
      </View>
      <Text variant="monoLabel">{`${step}/${STEPS}`}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 5, borderRadius: 3, backgroundColor: colors.border },
});
