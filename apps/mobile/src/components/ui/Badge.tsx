import type { OrderStatus } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { statusLooks } from '@/constants/order-looks';
import { colors, radii, space, tint, type ColorName, type Tone } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  dot?: boolean;
}

export function Badge({ label, tone = 'slate', icon, dot }: BadgeProps): ReactElement {
  return (
    // The outer row keeps the pill from stretching across a column.
    <View style={styles.holder}>
      <View style={[styles.badge, { backgroundColor: tint(tone), borderColor: tint(tone, 0.2) }]}>
        {dot && <Dot color={tone} />}
        {icon && <Icon name={icon} size={13} color={tone} />}
        <Text variant="caption" color={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export function StatusBadge({ status }: { status: OrderStatus }): ReactElement {
  const t = useT();
  return <Badge dot label={t(`status.${status}`)} tone={statusLooks[status].tone} />;
}

export function Dot({ color, size = 6 }: { color: ColorName; size?: number }): ReactElement {
  return (
    <View
      style={{ width: size, height: size, borderRadius: size, backgroundColor: colors[color] }}
    />
  );
}

const styles = StyleSheet.create({
  holder: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  label: { fontWeight: '600' },
});
