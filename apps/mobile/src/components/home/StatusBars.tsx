import { openStatuses, type orderRoutes, type RouteReply } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Text, Touchable } from '@/components/ui';
import { statusLooks } from '@/constants/order-looks';
import { colors, radii, sizes, space } from '@/constants/theme';
import { useT } from '@/hooks/useT';

export function StatusBars({ byStatus }: RouteReply<typeof orderRoutes.counts>): ReactElement {
  const t = useT();
  const most = Math.max(1, ...Object.values(byStatus));
  return (
    <Card gap="none" padding="sm">
      {openStatuses.map((status) => (
        <Touchable key={status} href={`/orders?status=${status}`} style={styles.row}>
          <Text variant="small" style={styles.name}>
            {t(`status.${status}`)}
          </Text>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                {
                  width: `${(byStatus[status] / most) * 100}%`,
                  backgroundColor: colors[statusLooks[status].tone],
                },
              ]}
            />
          </View>
          <Text variant="mono" align="right" style={styles.count}>
            {byStatus[status]}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.target,
    paddingHorizontal: space.sm,
  },
  name: { width: 88 },
  track: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.divider },
  bar: { height: 8, borderRadius: radii.pill },
  count: { minWidth: 32 },
});
