import { dotted } from '@after-sales/locales';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { orderHref, partiesOf, plateOf, type ListedOrder } from '@/components/orders/order.utils';
import { Icon, Row, Stack, Text, Touchable } from '@/components/ui';
import { colors, radii, space } from '@/constants/theme';
import { useT } from '@/hooks/useT';

interface HeroProps {
  figures: { label: string; value: number }[];
  next: ListedOrder | undefined;
}

export function Hero({ figures, next }: HeroProps): ReactElement {
  const t = useT();
  return (
    <LinearGradient colors={[colors.brand, colors.brandShade]} style={styles.hero}>
      <Row align="flex-start">
        {figures.map(({ label, value }) => (
          <Stack key={label} grow gap="none">
            <Text variant="display">{value}</Text>
            <Text variant="monoLabel" color="text">
              {label}
            </Text>
          </Stack>
        ))}
      </Row>
      {next && (
        <Touchable href={orderHref(next)} style={styles.next}>
          <Stack grow gap="none">
            <Text variant="monoLabel" color="text">
              {t(next.checkedInAt ? 'home.currentJob' : 'home.nextJob')}
            </Text>
            <Text variant="label" numberOfLines={2}>
              {dotted(plateOf(next, t), partiesOf(next))}
            </Text>
          </Stack>
          <Icon name="arrow-forward" color="text" />
        </Touchable>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.lg, padding: space.lg, borderRadius: radii.xl },
  next: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radii.md,
    backgroundColor: colors.shadedEdge,
  },
});
