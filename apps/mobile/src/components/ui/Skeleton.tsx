import type { ReactElement } from 'react';
import { ActivityIndicator, Animated, StyleSheet, View, type DimensionValue } from 'react-native';
import { colors, radii, space } from '@/constants/theme';
import { useHasLasted } from '@/hooks/useHasLasted';
import { useProgress } from '@/hooks/useMotion';
import { useT } from '@/hooks/useT';
import { Card } from './Card';
import { Row, Stack } from './Layout';
import { Text } from './Text';

const SLOW_MS = 2000;

interface SkeletonProps {
  /** How many cards to hint at. */
  rows?: number;
}

export function Skeleton({ rows = 3 }: SkeletonProps): ReactElement {
  const t = useT();
  const opacity = useProgress(1400, 'loop').interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, 0.45, 1],
  });
  return (
    <View role="progressbar" aria-label={t('common.loading')}>
      <Animated.View style={[styles.list, { opacity }]}>
        {Array.from({ length: rows }, (_, row) => (
          <Card key={row}>
            <Row gap="md">
              <Block width={44} height={44} />
              <Stack grow gap="sm">
                <Block width="45%" height={14} />
                <Block width="80%" height={12} />
              </Stack>
            </Row>
          </Card>
        ))}
      </Animated.View>
      <SlowCallSpinner />
    </View>
  );
}

function SlowCallSpinner(): ReactElement | null {
  const t = useT();
  const slow = useHasLasted(true, SLOW_MS);
  if (!slow) return null;
  return (
    <Row style={styles.spinner}>
      <ActivityIndicator aria-hidden color={colors.secondary} />
      <Text variant="small">{t('common.stillLoading')}</Text>
    </Row>
  );
}

function Block(size: { width: DimensionValue; height: number }): ReactElement {
  return <View style={[styles.block, size]} />;
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  spinner: {
    position: 'absolute',
    top: space.lg,
    alignSelf: 'center',
    padding: space.md,
    borderRadius: radii.sm,
    backgroundColor: colors.page,
  },
  block: { borderRadius: radii.sm, backgroundColor: colors.border },
});
